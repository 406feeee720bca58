import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Journal } from '../journal.ts';
import { INJECTED_FAULT } from './faulty-services.ts';
import type { Report, StartMessage } from './process.ts';

const CUT_CONNECTION = /terminating connection|Connection terminated|CONNECTION_CLOSED|ECONNRESET|EPIPE/;
const COMPILE_CACHE = join(import.meta.dirname, '../../../node_modules/.cache/soak');
const ERROR_LEVEL = 50;

interface LogLine {
  level: number;
  msg: string;
  err?: { message: string; stack: string };
  orderId?: string;
  event?: string;
}

/** One child process. An error in its log that no injected fault explains is a violation, as is its dying unasked. */
export class Server {
  /** Set while it takes requests. */
  url: string | undefined;
  readonly #child = fork(join(import.meta.dirname, 'process.ts'), {
    execArgv: [],
    env: { ...process.env, NODE_COMPILE_CACHE: COMPILE_CACHE },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    // Out of Ctrl-C's reach: it ends when its parent says so, or is gone.
    detached: true,
  });
  readonly #exit = once(this.#child, 'exit');
  readonly #listening = Promise.withResolvers<string>();

  constructor(journal: Journal) {
    this.#child.on('message', (report: Report) => {
      if ('url' in report) this.#listening.resolve(report.url);
      else journal.countFault(report.fault);
    });
    this.#child.on('exit', (code, signal) => {
      this.url = undefined;
      if (!this.#child.killed) journal.report([`a server ended by itself, with ${code ?? signal}`]);
    });
    createInterface(this.#child.stdout!).on('line', (line) => {
      // A kill can cut the last line short.
      if (!line.endsWith('"}')) return;
      const { level, msg, err, orderId, event } = JSON.parse(line) as LogLine;
      if (msg === 'gave up on a notification') journal.givenUp.push(`${orderId} ${event}`);
      if (level < ERROR_LEVEL) return;
      const isExplained = err && (err.message === INJECTED_FAULT || CUT_CONNECTION.test(err.message));
      if (!isExplained) journal.report([`a server logged "${msg}": ${err?.stack}`]);
    });
  }

  async start(message: StartMessage) {
    this.#child.send(message);
    const failure = this.#exit.then(() => Promise.reject(new Error('A server could not start')));
    this.url = await Promise.race([this.#listening.promise, failure]);
  }

  cutSockets() {
    if (this.url) this.#child.send('cut sockets');
  }

  async kill(signal: NodeJS.Signals = 'SIGKILL') {
    this.url = undefined;
    this.#child.kill(signal);
    await this.#exit;
  }
}

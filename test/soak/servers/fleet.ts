import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR } from '@butcher/server/platform/time/durations';
import type { World } from '../../support/world.ts';
import type { Dice } from '../dice.ts';
import type { Journal } from '../journal.ts';
import { timeBy, type ClockSetting } from './clock.ts';
import { Server } from './server.ts';

/** A second is a minute, so that leases and held places run out while their requests are still alive. */
const SPEED = 60;
/** Longer than a payment may be repeated for, so that those in flight must be looked up instead. */
const NIGHT = 23 * HOUR;
/** Longer than any back-off, challenge or held place. */
const LULL = 2 * HOUR;

interface Post {
  /** Names its connections to PostgreSQL, so that only they are cut. */
  name: string;
  onDuty?: Server;
  relief: Server;
}

/** The two servers, and all that is done to them. Call one method at a time. */
export class Fleet {
  day = 1;
  readonly outboxFile: string;
  readonly #world: World;
  readonly #dice: Dice;
  readonly #journal: Journal;
  readonly #posts: Post[];
  #clockSetting: ClockSetting;
  #isFaulty = true;
  #isStopped = false;

  constructor(world: World, dice: Dice, journal: Journal, outboxFile: string) {
    this.outboxFile = outboxFile;
    this.#world = world;
    this.#dice = dice;
    this.#journal = journal;
    this.#clockSetting = { shown: world.clock.now().getTime(), real: Date.now(), speed: SPEED };
    this.#posts = ['soak-a', 'soak-b'].map((name) => ({ name, relief: new Server(journal) }));
  }

  now() {
    return timeBy(this.#clockSetting);
  }

  async start() {
    await Promise.all(this.#posts.map((post) => this.#relieve(post)));
  }

  /** The servers that are up, in a random order, as soon as there is one. */
  async urls(): Promise<string[]> {
    while (!this.#isStopped) {
      const urls = this.#posts.flatMap(({ onDuty }) => onDuty?.url ?? []);
      if (urls.length > 0) return this.#dice.chance(0.5) ? urls : urls.reverse();
      await sleep(20);
    }
    throw new Error('The servers are stopped');
  }

  async killOne() {
    const post = this.#dice.pick(this.#posts);
    await this.#kill(post);
    await this.#relieve(post);
  }

  cutSockets() {
    this.#journal.countFault('sockets cut');
    this.#dice.pick(this.#posts).onDuty?.cutSockets();
  }

  async cutDatabase() {
    this.#journal.countFault('database connections cut');
    await this.#world.sql(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = $1`,
      [this.#dice.pick(this.#posts).name],
    );
  }

  /** Both die in mid-trade and come back the next day. No call outlives them, so none takes a night to arrive. */
  async passNight() {
    await this.#restartAfter(NIGHT);
    this.day++;
  }

  async endFaults() {
    if (!this.#isFaulty) for (const post of this.#posts) post.relief = new Server(this.#journal);
    this.#isFaulty = false;
    await this.#restartAfter(LULL);
  }

  async stop(signal?: NodeJS.Signals) {
    this.#isStopped = true;
    const servers = new Set(this.#posts.flatMap(({ onDuty, relief }) => [onDuty, relief]));
    await Promise.all(servers.values().map((server) => server?.kill(signal)));
  }

  async #restartAfter(ms: number) {
    const from = +this.now();
    await Promise.all(this.#posts.map((post) => this.#kill(post)));
    // Time stands still during recovery, so that no new timer falls due between its end and the checks.
    const speed = this.#isFaulty ? SPEED : 0;
    this.#clockSetting = { shown: this.now().getTime() + ms, real: Date.now(), speed };
    await this.start();
    this.#journal.outages.push([from, +this.now()]);
  }

  async #kill({ onDuty }: Post) {
    this.#journal.kills++;
    await onDuty?.kill();
  }

  async #relieve(post: Post) {
    const { settings, gateway } = this.#world;
    const databaseUrl = new URL(settings.databaseUrl);
    databaseUrl.searchParams.set('application_name', post.name);
    post.onDuty = post.relief;
    await post.onDuty.start({
      settings: { ...settings, databaseUrl: databaseUrl.href, logLevel: 'warn' },
      gateway: { databaseUrl: settings.databaseUrl, pageOrigin: gateway.pageOrigin },
      clock: this.#clockSetting,
      outboxFile: this.outboxFile,
      faultSeed: this.#isFaulty ? this.#dice.between(0, 2 ** 31) : null,
    });
    if (this.#isFaulty && !this.#isStopped) post.relief = new Server(this.#journal);
  }
}

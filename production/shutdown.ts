import { SECOND } from '@butcher/server/platform/time/durations';
import type { FastifyInstance } from 'fastify';

/** Under the 30 seconds after which process managers commonly kill. Whatever is cut short is picked up later. */
const GRACE = 25 * SECOND;

/** Calls `close` once, on SIGTERM or Ctrl-C. The process then ends because nothing is left to do. */
export function closeOnSignal({ log, server }: FastifyInstance, close: () => Promise<void>): void {
  const signalled = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  void signalled.then(async (signal) => {
    log.info({ signal }, 'finishing the work in hand');
    setTimeout(() => {
      log.error('stopped with work still in hand');
      process.exit(1);
    }, GRACE).unref();
    // A connection that is busy now would be kept alive for a minute after its answer.
    setInterval(() => server.closeIdleConnections(), 100).unref();
    await close();
    log.info('stopped');
  });
}

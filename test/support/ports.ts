import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';

interface ReservedPort {
  url: string;
  giveTo: (http: Pick<FastifyInstance, 'ready' | 'listen'>) => Promise<void>;
}

/** A server must know its address before it is made. Held meanwhile, the port can go to no other test. */
export async function reservePort(): Promise<ReservedPort> {
  const keeper = createServer((socket) => socket.destroy()).unref();
  await once(keeper.listen(0, '127.0.0.1'), 'listening');
  const { port } = keeper.address() as AddressInfo;
  return {
    url: `http://localhost:${port}`,
    async giveTo(http) {
      await http.ready();
      await once(keeper.close(), 'close');
      // By its number, since the port would be anybody's while a name is looked up.
      await http.listen({ port, host: '127.0.0.1' });
    },
  };
}

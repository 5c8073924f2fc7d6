import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

const SWEEP_MS = 500;
const REQUEST_GRACE_MS = 10_000;

/**
 * Node waits at shutdown for a sleeping phone's socket, a browser's spare connection and a stalled
 * upload. This ends them, and gives only requests that are under way time to finish.
 */
export function endConnectionsOnClose(fastify: FastifyInstance): void {
  const open = new Set<Socket>();
  const busy = new WeakSet<Socket>();
  fastify.server.on('connection', (socket) => {
    open.add(socket.once('close', () => open.delete(socket)));
  });
  fastify.server.on('request', ({ socket }, response) => {
    busy.add(socket);
    response.once('close', () => busy.delete(socket));
  });

  fastify.addHook('preClose', async () => {
    const deadline = Date.now() + REQUEST_GRACE_MS;
    const sweeper = setInterval(() => {
      for (const socket of open) if (!busy.has(socket) || Date.now() > deadline) socket.destroy();
    }, SWEEP_MS);
    fastify.server.once('close', () => clearInterval(sweeper));
  });
}

import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Stands in front of PostgreSQL, so that a test can take it away without stopping the real one. */
export async function proxyDatabase(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  const open = new Set<Socket>();
  let isUp = true;
  let onSent: ((bytes: Buffer) => void) | null = null;

  const server = createServer({ noDelay: true }, (socket) => {
    if (!isUp) return void socket.resetAndDestroy();
    const upstream = connect(target);
    open.add(socket);
    socket.on('data', (bytes) => {
      onSent?.(bytes);
      if (socket.destroyed) upstream.destroy();
    });
    pipeline(socket, upstream, socket, () => {
      open.delete(socket);
      upstream.destroy();
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  /** Drops every connection and refuses new ones. */
  function cut() {
    isUp = false;
    for (const socket of open) socket.destroy();
  }

  return {
    url: url.href,
    cut,
    /** Cuts when a statement that matches is sent, which PostgreSQL then never gets. */
    cutAt: (statement: RegExp) =>
      new Promise<void>((resolve) => {
        onSent = (bytes) => {
          if (!statement.test(bytes.toString())) return;
          onSent = null;
          cut();
          resolve();
        };
      }),
    restore: () => void (isUp = true),
    close() {
      cut();
      server.close();
    },
  };
}

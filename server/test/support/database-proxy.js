import { once } from 'node:events';
import net from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

/** A TCP proxy in front of the test database. While stopped, the database appears to be down. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const server = net.createServer((client) => {
    const upstream = net.connect(target.port || DEFAULT_POSTGRES_PORT, target.hostname);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket.setNoDelay());
      socket.on('error', () => peer.destroy()).on('close', () => sockets.delete(socket));
      socket.pipe(peer);
    }
  });
  const listen = (port) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);

  const { port } = server.address();
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;
  return {
    url: url.href,
    start: () => listen(port),
    stop() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

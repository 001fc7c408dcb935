import { once } from 'node:events';
import net from 'node:net';

/** Resolves with `port` if it is free, or with any free port for 0. Rejects with EADDRINUSE. */
export async function probePort(port) {
  const server = net.createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const freePort = server.address().port;
  await once(server.close(), 'close');
  return freePort;
}

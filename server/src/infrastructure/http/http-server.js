import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

const IDLE_SOCKET_TIMEOUT_MS = 120_000;
// Longer than the 60 s for which common proxies keep an idle upstream connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 25_000;
const DRAIN_POLL_INTERVAL_MS = 25;

/**
 * A request has no overall timeout, so a slow upload finishes for as long as it advances.
 * @returns {{ httpServer: import('node:http').Server, drainConnections: () => Promise<void> }}
 *   `drainConnections` waits for the requests in progress, up to a timeout, and then closes every
 *   connection
 */
export function createHttpServer(app) {
  let activeRequestCount = 0;
  const httpServer = createServer((request, response) => {
    activeRequestCount += 1;
    response.once('close', () => {
      activeRequestCount -= 1;
    });
    app(request, response);
  });
  httpServer.requestTimeout = 0;
  httpServer.timeout = IDLE_SOCKET_TIMEOUT_MS;
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;

  async function drainConnections() {
    const deadlineMs = performance.now() + DRAIN_TIMEOUT_MS;
    do {
      await sleep(DRAIN_POLL_INTERVAL_MS);
      httpServer.closeIdleConnections();
    } while (activeRequestCount > 0 && performance.now() < deadlineMs);
    httpServer.closeAllConnections();
  }

  return { httpServer, drainConnections };
}

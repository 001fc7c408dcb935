import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import selfsigned from 'selfsigned';

const IP_ADDRESS_NAME_TYPE = 7;

/**
 * A reverse proxy on loopback that terminates TLS and sends the headers that the deployment guide
 * requires. Call `forwardTo` before the first request, and trust `certificate` in the client.
 */
export async function startTlsProxy() {
  const { private: key, cert: certificate } = selfsigned.generate(undefined, {
    keySize: 2048,
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
    ],
  });
  const server = https.createServer({ key, cert: certificate });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function forwardTo(targetUrl) {
    server.on('request', (request, response) => {
      const addresses = [request.headers['x-forwarded-for'], request.socket.remoteAddress];
      const headers = {
        ...request.headers,
        'x-forwarded-for': addresses.filter(Boolean).join(', '),
        'x-forwarded-proto': 'https',
      };
      const options = { method: request.method, headers };
      const upstream = http.request(targetUrl + request.url, options, (reply) => {
        reply.pipe(response.writeHead(reply.statusCode, reply.headers));
      });
      request.pipe(upstream);
    });
  }

  return {
    url: `https://127.0.0.1:${server.address().port}`,
    certificate,
    forwardTo,
    close: () => server.close().closeAllConnections(),
  };
}

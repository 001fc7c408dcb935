import { once } from 'node:events';
import http from 'node:http';

const LISTED_DEVICE_COUNT = 4;

/**
 * Serves the stand-in's state to the preview's panel. `POST /?silent=true` silences the devices that
 * are commissioned from now on, and with `&device=ID` one device.
 * @param {ReturnType<import('./standIn.js').startStandInPlatform>} platform
 * @param {string[]} previewOrigins
 */
export async function servePlatformControls(platform, previewOrigins) {
  const server = http.createServer(({ method, url, headers: { origin } }, response) => {
    if (!previewOrigins.includes(origin)) {
      response.writeHead(403).end();
      return;
    }
    if (method === 'POST') {
      const { searchParams } = new URL(url, origin);
      const isSilent = searchParams.get('silent') === 'true';
      if (searchParams.has('device'))
        platform.setDeviceSilent(searchParams.get('device'), isSilent);
      else platform.setNewDevicesSilent(isSilent);
    }
    response
      .writeHead(200, { 'Content-Type': 'application/json', 'Access-Control-Allow-Origin': origin })
      .end(JSON.stringify(platform.getState(LISTED_DEVICE_COUNT)));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server;
}

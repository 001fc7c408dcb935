import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';

import { exportStaticPreview } from '../../dev/support/expo.js';
import { resolveProjectPath } from '../../dev/support/paths.js';

// The bundler inlines the server's address, but each test's server has its own port.
const API_URL_PLACEHOLDER = 'http://api-url-placeholder.invalid';

const CONTENT_TYPES = {
  '.bundle': 'text/javascript; charset=utf-8',
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.woff2': 'font/woff2',
};

const PREVIEW_DIRECTORY = resolveProjectPath(process.env.PREVIEW_DIRECTORY ?? 'dist/preview');

export function buildPreview({
  entryFile = 'dev/index.js',
  outputDirectory = PREVIEW_DIRECTORY,
  isMinified,
} = {}) {
  return exportStaticPreview({
    entryFile,
    outputDirectory,
    apiUrl: API_URL_PLACEHOLDER,
    isMinified,
  });
}

/** Latin-1 keeps each byte as it is, which is much faster than decoding and encoding UTF-8. */
function replaceApiUrl(bundle, apiUrl) {
  return Buffer.from(bundle.toString('latin1').replaceAll(API_URL_PLACEHOLDER, apiUrl), 'latin1');
}

/** Serves a built preview on a free loopback port, with `apiUrl` as its server's address. */
export async function servePreview({
  directory = PREVIEW_DIRECTORY,
  apiUrl = API_URL_PLACEHOLDER,
}) {
  const server = http.createServer(async (request, response) => {
    const filePath = path.join(directory, new URL(request.url, 'http://localhost').pathname);
    const extension = path.extname(filePath);
    const content = await readFile(filePath).catch(() => null);
    if (!content) {
      response.writeHead(404).end();
      return;
    }
    response.setHeader('Content-Type', CONTENT_TYPES[extension] ?? 'application/octet-stream');
    response.end(extension === '.bundle' ? replaceApiUrl(content, apiUrl) : content);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

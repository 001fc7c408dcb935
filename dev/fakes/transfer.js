/**
 * Creates a transfer adapter over the fake files. It sends real multipart requests through `fetch`,
 * so it reaches a test server, or returns canned responses when a test passes its own `fetch`.
 */
export function createFakeTransfer({ files, fetch = globalThis.fetch }) {
  return {
    async upload({ url, path, fieldName, mimeType, fields, headers, onProgress, signal }) {
      const bytes = files.readBytes(path);
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append(fieldName, new Blob([bytes], { type: mimeType }), path.split('/').pop());

      onProgress?.({ sentBytes: 0, totalBytes: bytes.length });
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      onProgress?.({ sentBytes: bytes.length, totalBytes: bytes.length });
      return { status: response.status, body: await response.text() };
    },

    async download({ url, path, headers, signal }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) {
        const error = new Error(`GET ${url} returned status ${response.status}`);
        throw Object.assign(error, { status: response.status });
      }
      const bytes = new Uint8Array(await response.arrayBuffer());
      files.contents.set(path, bytes);
      return { bytes: bytes.length };
    },
  };
}

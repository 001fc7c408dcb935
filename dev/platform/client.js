const MAX_ITEM_COUNT = 500;

/** Creates a client of the operations in docs/platform.md. A failure has the API's error `code`. */
export function createPlatformClient({ serverUrl, apiKey }) {
  async function sendRequest(path, body) {
    const response = await fetch(`${serverUrl}/platform${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${apiKey}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    const result = await response.json();
    if (!response.ok) throw Object.assign(new Error(result.message), { code: result.code });
    return result;
  }

  return {
    listChanges: (cursor) =>
      sendRequest(`/changes?limit=${MAX_ITEM_COUNT}${cursor ? `&cursor=${cursor}` : ''}`),

    async sendCheckIns(items) {
      for (let start = 0; start < items.length; start += MAX_ITEM_COUNT) {
        await sendRequest('/check-ins', { items: items.slice(start, start + MAX_ITEM_COUNT) });
      }
    },
  };
}

const HEARTBEAT_INTERVAL_MS = 10_000;

/**
 * Tells the server that this page is open while it is visible, and shows in `region` who else has the
 * install open. A failed request empties the region, which could be out of date.
 */
export function reportPresence(region) {
  const { presenceUrl, csrfToken } = region.dataset;
  let shownHtml = null;

  async function sendHeartbeat(method) {
    const headers = { 'X-CSRF-Token': csrfToken };
    const options = { method, headers, redirect: 'error', keepalive: true };
    const response = await fetch(presenceUrl, options).catch(() => null);
    if (method === 'DELETE') return;
    const html = response?.ok ? await response.text() : '';
    if (html !== shownHtml) region.innerHTML = html;
    shownHtml = html;
  }

  const sendIfVisible = () => !document.hidden && sendHeartbeat('PUT');
  sendIfVisible();
  setInterval(sendIfVisible, HEARTBEAT_INTERVAL_MS);
  // Leaving the page hides it too.
  document.addEventListener('visibilitychange', () =>
    sendHeartbeat(document.hidden ? 'DELETE' : 'PUT'),
  );
}

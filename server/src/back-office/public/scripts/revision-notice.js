const POLL_INTERVAL_MS = 10_000;

async function fetchRevision(url) {
  try {
    const response = await fetch(url, { redirect: 'error' });
    return response.ok ? (await response.json()).revision : null;
  } catch {
    return null;
  }
}

/**
 * Shows the notice inside `region` once the install has a newer revision. The page is not reloaded
 * automatically, which would discard comments that are being typed. A failed poll is retried.
 */
export function watchRevision(region) {
  const timer = setInterval(async () => {
    if (document.hidden) return;
    const revision = await fetchRevision(region.dataset.revisionUrl);
    if (revision === null || revision === Number(region.dataset.revision)) return;
    clearInterval(timer);
    region.firstElementChild.hidden = false;
  }, POLL_INTERVAL_MS);
}

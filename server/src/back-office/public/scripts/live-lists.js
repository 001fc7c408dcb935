import { localizeTimes } from './local-time.js';

// Keeps the menu's counts and the tab's title current on every page. A page's [data-live-list]
// follows the server too. Each of its children has an id and a `data-version`; of a changed child
// only the [data-live-part] elements are replaced, if it has any, so a form keeps what was typed.

const POLL_INTERVAL_MS = 5_000;
const TITLE_COUNT_PATTERN = /^\(\d+\+?\) /;

async function fetchPage(url) {
  const response = await fetch(url, { redirect: 'error' });
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
  return response;
}

function showCounts({ badges, titlePrefix }) {
  for (const badge of document.querySelectorAll('[data-badge]')) {
    const count = badges[badge.dataset.badge];
    badge.hidden = !count;
    badge.firstElementChild.textContent = count;
  }
  document.title = titlePrefix + document.title.replace(TITLE_COUNT_PATTERN, '');
}

function isBeingEdited(item) {
  const fields = [...item.querySelectorAll('textarea, [data-ring-list] input')];
  return item.contains(document.activeElement) || fields.some(({ value }) => value.trim() !== '');
}

function updateItem(item, freshItem) {
  const parts = item.querySelectorAll('[data-live-part]');
  if (parts.length === 0) return item.replaceWith(freshItem);
  const freshParts = freshItem.querySelectorAll('[data-live-part]');
  parts.forEach((part, index) => part.replaceWith(freshParts[index]));
  item.className = freshItem.className;
  item.dataset.version = freshItem.dataset.version;
}

function updateList(list, freshList) {
  const freshItems = [...freshList.children];
  for (const item of [...list.children]) {
    if (!freshItems.some(({ id }) => id === item.id) && !isBeingEdited(item)) item.remove();
  }
  let previousId = null;
  for (const freshItem of freshItems) {
    const item = document.getElementById(freshItem.id);
    if (!item && previousId) document.getElementById(previousId).after(freshItem);
    else if (!item) list.prepend(freshItem);
    else if (item.dataset.version !== freshItem.dataset.version) updateItem(item, freshItem);
    previousId = freshItem.id;
  }
}

async function refreshPage() {
  showCounts(await (await fetchPage('/office/counts')).json());
  const list = document.querySelector('[data-live-list]');
  if (!list || document.hidden) return;
  const html = await (await fetchPage(location.href)).text();
  const freshPage = new DOMParser().parseFromString(html, 'text/html');
  const focusedId = document.activeElement.id;
  updateList(list, freshPage.querySelector('[data-live-list]'));
  // A replaced item hands the focus to its successor.
  if (focusedId) document.getElementById(focusedId)?.focus({ preventScroll: true });
  localizeTimes();
}

/** Polls until the page is left. While polls fail, a live list says that it is out of date. */
export function startLiveUpdates() {
  setTimeout(async () => {
    const isCurrent = await refreshPage().then(
      () => true,
      () => false,
    );
    document.querySelector('[data-stale-notice]')?.toggleAttribute('hidden', isCurrent);
    startLiveUpdates();
  }, POLL_INTERVAL_MS);
}

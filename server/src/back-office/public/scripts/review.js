import { attachDraft } from './review-draft.js';
import { enableFlags } from './review-flags.js';
import { enableShortcuts } from './review-keys.js';

/** Opens the fold that holds the URL's target, and gives the target the focus. */
function revealTarget() {
  const target = location.hash && document.getElementById(location.hash.slice(1));
  if (!target) return;
  target.closest('.fold')?.setAttribute('open', '');
  target.scrollIntoView();
  target.focus({ preventScroll: true });
}

/** A device cannot be cleared while one of its photos is still loading, or has failed to. */
function requireLoadedPhotos({ target }) {
  const button = target.closest('[data-clears-device]');
  if (!button) return;
  const images = [...button.closest('.device').querySelectorAll('img')];
  const isLoaded = images.every(({ naturalWidth }) => naturalWidth > 0);
  button.setCustomValidity(isLoaded ? '' : 'Look at all of its photos first. Some haven’t loaded.');
}

export function attachReviewForm(form) {
  document.addEventListener('click', requireLoadedPhotos);
  enableFlags(form);
  attachDraft(form);
  enableShortcuts(form);
  revealTarget();
  window.addEventListener('hashchange', revealTarget);
}

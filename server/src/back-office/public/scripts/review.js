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

export function attachReviewForm(form) {
  enableFlags(form);
  attachDraft(form);
  enableShortcuts(form);
  revealTarget();
  window.addEventListener('hashchange', revealTarget);
}

import { readFlags, renderFlags, showFlags } from './review-flags.js';

// The browser stores the review form until it is sent, for each reviewer and install. So unsent flags
// survive paging, Back, a reload and a closed tab.

const EMPTY_DRAFT = { flags: [], comment: '', isFollowUpDeclined: false };

const getStorageKey = (draftKey) => `review-draft:${draftKey}`;

const readDraft = (storageKey) => JSON.parse(localStorage.getItem(storageKey)) ?? EMPTY_DRAFT;

/**
 * The page that follows a successful post names the draft that it sent. A sign-in can lead to that URL
 * again, so a draft that has not been posted is kept.
 */
export function removeSentDraft() {
  const url = new URL(location.href);
  if (!url.searchParams.has('sent')) return;
  const storageKey = getStorageKey(url.searchParams.get('sent'));
  if ('postedFor' in readDraft(storageKey)) localStorage.removeItem(storageKey);
  url.searchParams.delete('sent');
  history.replaceState(null, '', url);
}

/** Reminds the reviewer of unsent text when a link or a form leads away from the install. */
function confirmLeaving(form) {
  let destinationUrl = null;
  document.addEventListener('click', ({ target }) => {
    destinationUrl =
      target.closest('a:not([target])')?.href ?? target.closest('button')?.form?.action;
  });
  window.addEventListener('beforeunload', (event) => {
    const isLeaving = destinationUrl && !destinationUrl.includes(form.dataset.installUrl);
    if (isLeaving && form.classList.contains('has-text')) event.preventDefault();
    destinationUrl = null;
  });
}

export function attachDraft(form) {
  const storageKey = getStorageKey(form.dataset.draftKey);
  const { submission } = form.dataset;
  const { comment: commentField, hasFollowUp: followUpBox } = form.elements;

  function saveDraft(postedFor) {
    const draft = {
      flags: readFlags(form),
      comment: commentField?.value ?? '',
      isFollowUpDeclined: followUpBox?.checked === false,
      postedFor,
    };
    const isEmpty = draft.flags.length === 0 && !draft.comment && !draft.isFollowUpDeclined;
    if (isEmpty) localStorage.removeItem(storageKey);
    else localStorage.setItem(storageKey, JSON.stringify(draft));
  }

  /** Stores nothing, because a second tab's write would replace what is being typed in the first. */
  function showDraft({ flags, comment, isFollowUpDeclined }) {
    showFlags(form, flags);
    if (commentField) commentField.value = comment;
    if (followUpBox) followUpBox.checked = !isFollowUpDeclined;
    renderFlags(form);
  }

  /** A posted draft can outlive `removeSentDraft`, and must not return with the next submission. */
  function loadDraft() {
    const draft = readDraft(storageKey);
    const isOutdated = draft.postedFor !== undefined && draft.postedFor !== submission;
    showDraft(isOutdated ? EMPTY_DRAFT : draft);
  }

  form.addEventListener('input', () => saveDraft());
  form.addEventListener('submit', () => saveDraft(submission));
  form.querySelector('[data-discard-draft]')?.addEventListener('click', () => {
    showDraft(EMPTY_DRAFT);
    saveDraft();
  });
  window.addEventListener('storage', ({ key }) => key === storageKey && loadDraft());
  window.addEventListener('pageshow', ({ persisted }) => persisted && loadDraft());
  confirmLeaving(form);
  // The page of a rejected post already holds the draft, with its errors.
  if (!('isRejected' in form.dataset)) loadDraft();
  form.dispatchEvent(new Event('input'));
}

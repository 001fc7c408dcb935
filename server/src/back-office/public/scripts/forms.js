/** After this long, a submission may have been stopped, or answered with a download. */
const SUBMIT_TIMEOUT_MS = 10_000;

/** Long text, and the fields of a rejected form, which neither Back nor a reload restores. */
const GUARDED_FIELDS = `textarea:not([data-is-stored]),
  .page:has(.notice-error, [aria-invalid="true"]) input[data-unsent]`;

function hasUnsentText(field) {
  const isEdited = field.value !== field.defaultValue || field.hasAttribute('data-unsent');
  return isEdited && field.value.trim() !== '';
}

/** Asks before a navigation, or the submission of another form, discards typed text. */
function guardUnsentText() {
  let submittedForm = null;
  document.addEventListener('submit', (event) => {
    submittedForm = event.target;
  });
  window.addEventListener('beforeunload', (event) => {
    const fields = [...document.querySelectorAll(GUARDED_FIELDS)];
    if (fields.some((field) => field.form !== submittedForm && hasUnsentText(field))) {
      event.preventDefault();
    }
    submittedForm = null;
  });
}

/** Asks before a navigation discards a change to any field of an editor, except `ignoredNames`. */
export function guardUnsavedForm(form, ignoredNames = []) {
  function serializeValues() {
    const values = new URLSearchParams(new FormData(form));
    ignoredNames.forEach((name) => values.delete(name));
    return values.toString();
  }

  const savedValues = form.hasAttribute('data-unsent') ? null : serializeValues();
  let isSaving = false;
  form.addEventListener('submit', () => {
    isSaving = true;
  });
  window.addEventListener('beforeunload', (event) => {
    if (!isSaving && serializeValues() !== savedValues) event.preventDefault();
  });
}

/** Prevents a second submit, whose error (such as "already used") would replace the first result. */
function ignoreDoubleClicks() {
  document.addEventListener('click', (event) => {
    if (event.detail > 1 && event.target.closest('button')?.form) event.preventDefault();
  });
}

/** Does the same for a second Enter or a later click, while the first response is awaited. */
function ignoreRepeatedSubmits() {
  const pendingForms = new Set();
  document.addEventListener('submit', (event) => {
    const form = event.target;
    if (event.defaultPrevented || form.getAttribute('method') !== 'post') return;
    if (pendingForms.has(form)) return event.preventDefault();
    pendingForms.add(form);
    setTimeout(() => pendingForms.delete(form), SUBMIT_TIMEOUT_MS);
  });
  window.addEventListener('pageshow', ({ persisted }) => persisted && pendingForms.clear());
}

function attachCopyButton(button) {
  button.addEventListener('click', async () => {
    const input = document.getElementById(button.dataset.copy);
    input.select();
    await navigator.clipboard.writeText(input.value);
    button.querySelector('span').textContent = 'Copied';
  });
}

export function enhanceForms() {
  guardUnsentText();
  ignoreDoubleClicks();
  ignoreRepeatedSubmits();
  document.querySelector('[data-reload]')?.addEventListener('click', () => location.reload());
  document.querySelectorAll('[data-copy]').forEach(attachCopyButton);
  document.querySelector('[aria-invalid="true"]')?.focus();
}

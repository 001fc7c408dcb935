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
    const fields = [...document.querySelectorAll('textarea:not([data-is-stored])')];
    if (fields.some((field) => field.form !== submittedForm && hasUnsentText(field))) {
      event.preventDefault();
    }
    submittedForm = null;
  });
}

/** Prevents a second submit, whose error (such as "already used") would replace the first result. */
function ignoreDoubleClicks() {
  document.addEventListener('click', (event) => {
    if (event.detail > 1 && event.target.closest('button')?.form) event.preventDefault();
  });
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
  document.querySelectorAll('[data-copy]').forEach(attachCopyButton);
  document.querySelector('[aria-invalid="true"]')?.focus();
}

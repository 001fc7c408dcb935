import { postWithCsrfToken, uploadPicture } from './editor-requests.js';
import { guardUnsavedForm } from './forms.js';

const PREVIEW_DELAY_MS = 200;
const TRIAL_FIELDS = ['language', 'sampleLabel'];

const ROW_ACTIONS = {
  add(button) {
    const fieldset = button.closest('fieldset');
    const list = fieldset.querySelector('ul');
    list.append(fieldset.querySelector('template').content.cloneNode(true));
    list.lastElementChild.querySelector('input:not([type="hidden"])').focus();
  },
  raise(button) {
    const row = button.closest('li');
    if (row.previousElementSibling) row.after(row.previousElementSibling);
  },
  remove(button) {
    button.closest('fieldset').querySelector('[data-row-action="add"]').focus();
    button.closest('li').remove();
  },
};

/** `data-shown-when` is `name`, for any value of that field, or `name=value`. */
function updateVisibility(form) {
  const values = new FormData(form);
  for (const element of form.querySelectorAll('[data-shown-when]')) {
    const [name, expectedValue] = element.dataset.shownWhen.split('=');
    element.hidden = expectedValue ? values.get(name) !== expectedValue : !values.get(name);
  }
}

function attachPreview(root, form) {
  let timer;

  async function updatePreview() {
    const requestTimer = timer;
    const body = new URLSearchParams(new FormData(form));
    const response = await postWithCsrfToken(`${form.getAttribute('action')}/preview`, form, body);
    const html = response?.ok && (await response.text());
    if (requestTimer !== timer) return;
    root.classList.toggle('has-stale-preview', !html);
    // The server escapes the step's texts.
    if (html) root.querySelector('.step-preview').outerHTML = html;
    const labelTest = html ? root.querySelector('.step-preview > template').content : '';
    form.querySelector('[data-label-test]')?.replaceChildren(labelTest);
  }

  form.addEventListener('input', () => {
    clearTimeout(timer);
    timer = setTimeout(updatePreview, PREVIEW_DELAY_MS);
  });
}

function attachExamplePhoto(form) {
  const input = form.querySelector('input[type="file"]');
  if (!input) return;
  const status = form.querySelector('[data-photo-status]');

  function setPhoto(key) {
    form.elements.examplePhoto.value = key;
    form.dispatchEvent(new Event('input'));
  }

  input.addEventListener('change', async () => {
    const [file] = input.files;
    if (!file) return;
    Object.assign(status, { className: 'field-hint', textContent: `Adding ${file.name}…` });
    const { key, message } = await uploadPicture(form, file);
    Object.assign(status, { className: 'field-error', textContent: message ?? '' });
    if (key) setPhoto(key);
    else input.value = '';
  });
  form.querySelector('[data-remove-photo]').addEventListener('click', () => {
    input.value = '';
    input.focus();
    setPhoto('');
  });
}

export function attachStepEditor(root) {
  const form = root.querySelector('#step-form');
  form.addEventListener('click', ({ target }) => {
    const button = target.closest('[data-row-action]');
    if (!button) return;
    ROW_ACTIONS[button.dataset.rowAction](button);
    form.dispatchEvent(new Event('input'));
  });
  form.addEventListener('input', () => updateVisibility(form));
  updateVisibility(form);
  attachPreview(root, form);
  attachExamplePhoto(form);
  guardUnsavedForm(form, TRIAL_FIELDS);
  if (form.elements.language.value === 'es') form.dispatchEvent(new Event('input'));
}

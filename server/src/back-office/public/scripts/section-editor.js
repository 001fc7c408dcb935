import { describeFailure, postWithCsrfToken, uploadPicture } from './editor-requests.js';
import { guardUnsavedForm } from './forms.js';
import { getSelectedText, insertBlock, insertText, TEXT_FORMATS } from './text-formats.js';

const PREVIEW_DELAY_MS = 200;

function describeTextFailure(response) {
  return response?.status === 400 ? 'The text is too long.' : describeFailure(response);
}

function showMessages(messages, className = 'field-error') {
  const paragraphs = messages.map((textContent) =>
    Object.assign(document.createElement('p'), { className, textContent }),
  );
  document.getElementById('body-messages').replaceChildren(...paragraphs);
}

/** The chosen option stays, even when its passage has since been edited. */
function updatePassageOptions(select, passageOptions) {
  const chosenOption = select.selectedOptions[0];
  const options = passageOptions
    .filter(({ value }) => value !== chosenOption.value)
    .map(({ label, value }) => new Option(label, value));
  select.replaceChildren(chosenOption, ...options);
  chosenOption.selected = true;
}

function attachPreview(root, form) {
  const { title, chapter, body } = form.elements;
  let timer;

  async function updatePreview() {
    const text = body.value;
    const response = await postWithCsrfToken(
      `${root.dataset.sectionEditor}/preview`,
      form,
      new URLSearchParams({ body: text }),
    );
    const preview = response?.ok && (await response.json());
    if (text !== body.value) return;
    if (!preview) {
      showMessages([`The preview is out of date. ${describeTextFailure(response)}`]);
      return;
    }
    // The server escapes any HTML in the text.
    root.querySelector('[data-preview-body]').innerHTML = preview.html;
    showMessages(preview.problems.map(({ line, message }) => `Line ${line}: ${message}`));
    for (const parent of [form, form.querySelector('template').content]) {
      for (const select of parent.querySelectorAll('[name="examplePassage"]')) {
        updatePassageOptions(select, preview.passageOptions);
      }
    }
  }

  form.addEventListener('input', ({ target }) => {
    root.querySelector('[data-preview-title]').textContent = title.value;
    root.querySelector('[data-preview-chapter]').textContent = chapter.value;
    if (target !== body) return;
    clearTimeout(timer);
    timer = setTimeout(updatePreview, PREVIEW_DELAY_MS);
  });
}

function attachPictures(form) {
  const { body } = form.elements;
  const input = form.querySelector('input[type="file"]');

  async function addPicture(file) {
    showMessages([`Adding ${file.name}…`], 'field-hint');
    const { key, message } = await uploadPicture(form, file);
    if (key) insertBlock(body, '![', 'Describe the picture', `](${key})`);
    else showMessages([message]);
  }

  form.querySelector('[data-add-picture]').addEventListener('click', () => input.click());
  input.addEventListener('change', () => {
    addPicture(input.files[0]);
    input.value = '';
  });
  body.addEventListener('paste', (event) => {
    // Word puts a picture of the copied text on the clipboard too.
    const { files, types } = event.clipboardData;
    if (files.length === 0 || types.includes('text/plain')) return;
    event.preventDefault();
    addPicture(files[0]);
  });
}

function attachTools(form) {
  const { body } = form.elements;
  for (const button of form.querySelectorAll('[data-format]')) {
    button.addEventListener('click', () => TEXT_FORMATS[button.dataset.format](body));
  }
  form.querySelector('[data-section-link]').addEventListener('change', ({ target: select }) => {
    const text = getSelectedText(body) || select.selectedOptions[0].text.replace(/[[\]]/g, '\\$&');
    insertText(body, `[${text}](#${select.value})`);
    select.value = '';
  });
  form.querySelector('[data-add-example]').addEventListener('click', () => {
    const template = form.querySelector('template');
    template.before(template.content.cloneNode(true));
    template.previousElementSibling.querySelector('select').focus();
  });
}

export function attachSectionEditor(root) {
  const form = root.querySelector('#section-form');
  attachPreview(root, form);
  attachPictures(form);
  attachTools(form);
  guardUnsavedForm(form);
}

export function attachDraftQuestion(form) {
  const output = form.querySelector('[role="status"]');
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    // The page stays, so the guard for unsent text must not see a submission.
    event.stopPropagation();
    const sectionForm = document.getElementById('section-form') ?? undefined;
    const body = new URLSearchParams([...new FormData(sectionForm), ...new FormData(form)]);
    body.delete('_csrf');
    output.textContent = 'Looking in the draft…';
    const response = await postWithCsrfToken(form.action, form, body);
    if (response?.ok) output.innerHTML = await response.text();
    else output.textContent = `The question wasn’t tried. ${describeTextFailure(response)}`;
  });
}

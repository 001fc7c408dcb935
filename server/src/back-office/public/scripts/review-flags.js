import { drawRing, getClickPoint, getPointAfterKey } from './rings.js';

// The review form holds one editor (views/reviews/_flag-editor.ejs) for each unsent flag. Its fields
// are the state. Every change dispatches `input` on the form, which redraws the page and stores it.

const CENTER_POINT = [0.5, 0.5];
const MAX_RING_COUNT = 6;

const listEditors = (form) => [...form.querySelectorAll('.flag-editor')];
const getField = (editor, prefix) => editor.querySelector(`[name^="${prefix}:"]`);
const notifyChange = (form) => form.dispatchEvent(new Event('input'));
const readRings = (editor) => JSON.parse(getField(editor, 'rings').value);

function writeRings(editor, rings) {
  getField(editor, 'rings').value = JSON.stringify(rings);
}

/** @returns {{ key, label, scope, comment, reasonId, rings }[]} */
export function readFlags(form) {
  return listEditors(form).map((editor) => ({
    ...editor.dataset,
    label: editor.ariaLabel,
    comment: getField(editor, 'flag').value,
    reasonId: getField(editor, 'reason').value,
    rings: readRings(editor),
  }));
}

function createEditor({ key, label, scope, comment = '', reasonId = '', rings = [] }) {
  const editor = document.getElementById('flag-editor').content.firstElementChild.cloneNode(true);
  for (const element of [editor, ...editor.querySelectorAll('[name], [for]')]) {
    for (const attribute of element.attributes) {
      attribute.value = attribute.value.replace('{key}', key);
    }
  }
  editor.dataset.scope = scope;
  editor.ariaLabel = label;
  editor.querySelector('[data-title]').textContent = label;
  getField(editor, 'flag').value = comment;
  getField(editor, 'reason').value = reasonId;
  writeRings(editor, rings);
  return editor;
}

export function showFlags(form, flags) {
  form.querySelector('[data-flag-list]').replaceChildren(...flags.map(createEditor));
}

/** Only the active editor lists the saved reasons. */
function activateEditor(form, editor) {
  listEditors(form).forEach((other) => other.classList.toggle('is-active', other === editor));
}

/** Returns the editor of the step that holds `element`, which it adds when there is none. */
function openEditor(form, element) {
  const button = element.closest('.step').querySelector('.flag-button');
  const { flagKey: key, flagLabel: label, flagScope: scope } = button.dataset;
  const editor =
    listEditors(form).find(({ dataset }) => dataset.key === key) ??
    form.querySelector('[data-flag-list]').appendChild(createEditor({ key, label, scope }));
  activateEditor(form, editor);
  notifyChange(form);
  editor.scrollIntoView({ block: 'nearest' });
  return editor;
}

function findRingPoint(form, frame) {
  const { mediaId } = frame.parentElement.dataset;
  const ring = listEditors(form)
    .flatMap(readRings)
    .find((entry) => entry.mediaId === mediaId);
  return ring ? [ring.x, ring.y] : null;
}

function placeRing(form, frame, [x, y]) {
  const { mediaId } = frame.parentElement.dataset;
  const editor = openEditor(form, frame);
  const otherRings = readRings(editor).filter((ring) => ring.mediaId !== mediaId);
  writeRings(editor, [...otherRings, { mediaId, x, y }].slice(-MAX_RING_COUNT));
  notifyChange(form);
  return editor;
}

/** Puts a reason's text in place of the previous reason's, before anything that was typed. */
function toggleReason(editor, button) {
  const previousButton = editor.querySelector('[aria-pressed="true"]');
  const field = getField(editor, 'flag');
  const typedText = field.value.replace(previousButton?.dataset.comment ?? '', '').trim();
  const { reasonId = '', comment = '' } = button === previousButton ? {} : button.dataset;
  field.value = `${comment} ${typedText}`.trim();
  getField(editor, 'reason').value = reasonId;
}

export function renderFlags(form) {
  const flags = readFlags(form);
  for (const editor of listEditors(form)) {
    editor.classList.toggle('has-rings', readRings(editor).length > 0);
    for (const button of editor.querySelectorAll('[data-reason-id]')) {
      button.ariaPressed = button.dataset.reasonId === getField(editor, 'reason').value;
    }
  }
  for (const button of document.querySelectorAll('.flag-button')) {
    const isFlagged = flags.some(({ key }) => key === button.dataset.flagKey);
    button.classList.toggle('is-flagged', isFlagged);
  }
  const rings = flags.flatMap((flag) => flag.rings);
  for (const svg of document.querySelectorAll('[data-unsent-ring]')) {
    const ring = rings.find(({ mediaId }) => mediaId === svg.closest('li').dataset.mediaId);
    svg.toggleAttribute('hidden', !ring);
    if (ring) drawRing(svg, [ring.x, ring.y]);
  }
  form.classList.toggle('has-text', flags.length > 0 || Boolean(form.elements.comment?.value));
  form.querySelector('[data-flag-count]').textContent =
    flags.length > 0 ? `${flags.length} ${flags.length === 1 ? 'step' : 'steps'} flagged` : '';
}

export function findFlagButton(editor) {
  return document.querySelector(`[data-flag-key="${CSS.escape(editor.dataset.key)}"]`);
}

function handlePageClick(form, event) {
  const button = event.target.closest('.flag-button');
  if (button) getField(openEditor(form, button), 'flag').focus();

  const frame = event.target.closest('.review-photo > button');
  if (!frame) return;
  const isKeyboard = event.detail === 0;
  const point = isKeyboard ? findRingPoint(form, frame) : getClickPoint(frame, event);
  const editor = placeRing(form, frame, point ?? CENTER_POINT);
  frame.scrollIntoView({ block: 'nearest' });
  // With a keyboard the photo keeps the focus, for the arrow keys. A tablet's keyboard stays down.
  if (event.pointerType === 'mouse') getField(editor, 'flag').focus();
}

function handleEditorClick(form, { target }) {
  const editor = target.closest('.flag-editor');
  if (!editor) return;
  const reasonButton = target.closest('[data-reason-id]');
  if (reasonButton) toggleReason(editor, reasonButton);
  if (target.closest('[data-remove-rings]')) writeRings(editor, []);
  if (target.closest('.flag-remove')) {
    // The step can be on another page, or removed.
    (findFlagButton(editor) ?? document.getElementById('content')).focus({ preventScroll: true });
    editor.remove();
  }
  notifyChange(form);
}

function moveRing(form, event) {
  const frame = event.target.closest('.review-photo > button');
  const point = frame && findRingPoint(form, frame);
  const nextPoint = point && getPointAfterKey(point, event.key);
  if (!nextPoint) return;
  event.preventDefault();
  placeRing(form, frame, nextPoint);
}

/** Lets the reviewer flag steps and ring photos into `form`. */
export function enableFlags(form) {
  form.addEventListener('input', () => renderFlags(form));
  form.addEventListener('click', (event) => handleEditorClick(form, event));
  form.addEventListener('focusin', ({ target }) => {
    if (target.matches('.flag-editor textarea'))
      activateEditor(form, target.closest('.flag-editor'));
  });
  document.addEventListener('click', (event) => handlePageClick(form, event));
  document.addEventListener('keydown', (event) => moveRing(form, event));
}

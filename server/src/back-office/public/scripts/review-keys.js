import { findFlagButton } from './review-flags.js';

// views/reviews/_shortcuts.ejs lists these keys. No single key decides an install.

const listStops = () =>
  [...document.querySelectorAll('.device, .fold > summary, #signature')].filter((element) =>
    element.checkVisibility(),
  );

const findInDevice = (selector) =>
  document.activeElement.closest('.device')?.querySelector(selector);

/** Prefers the photo that has the focus, and then the device's first. */
const findPhoto = () =>
  document.activeElement.closest('.review-photo') ?? findInDevice('.review-photo');

/** Moves from the focused device, or else from the first one in view, and on to another page. */
function moveFocus(offset) {
  const stops = listStops();
  const focusedIndex = stops.findIndex((stop) => stop.contains(document.activeElement));
  const stop =
    focusedIndex === -1
      ? stops.find((element) => element.getBoundingClientRect().bottom > window.innerHeight / 4)
      : stops[focusedIndex + offset];
  if (!stop) return document.querySelector(`a[rel="${offset > 0 ? 'next' : 'prev'}"]`)?.click();
  stop.focus({ preventScroll: true });
  return stop.scrollIntoView({ block: 'start' });
}

function flagFocusedItem() {
  const stepButton = document.activeElement.closest('.step:not(:has(.review-photo)) .flag-button');
  const button = stepButton ?? findPhoto()?.querySelector('button') ?? findInDevice('.flag-button');
  button?.focus();
  button?.click();
}

function pickReason(form, number) {
  const buttons = [...form.querySelectorAll('.is-active [data-reason-id]')];
  buttons.filter((button) => button.checkVisibility())[number - 1]?.click();
}

function sendForm(form) {
  const hasFlags = form.querySelector('.flag-editor') !== null;
  const button = form.querySelector(hasFlags ? '[data-sends-flags]' : '[data-sends-nothing]');
  if (button?.checkVisibility()) form.requestSubmit(button);
}

function leaveField(field) {
  const editor = field.closest('.flag-editor');
  field.blur();
  if (editor) findFlagButton(editor)?.focus();
}

const ACTIONS_BY_KEY = {
  j: () => moveFocus(1),
  k: () => moveFocus(-1),
  g: () => findInDevice('.device:not(:has(.is-flagged)) [data-clears-device]')?.click(),
  f: flagFocusedItem,
  z: () => findPhoto()?.querySelector('a').click(),
  c: (form) => (form.querySelector('.is-active textarea') ?? form.elements.comment)?.focus(),
};

function findAction({ key, target, ctrlKey, metaKey, altKey }) {
  if (ctrlKey || metaKey) return key === 'Enter' ? sendForm : null;
  if (target.matches('textarea')) return key === 'Escape' ? () => leaveField(target) : null;
  if (altKey) return null;
  return /^[1-9]$/.test(key)
    ? (form) => pickReason(form, Number(key))
    : ACTIONS_BY_KEY[key.toLowerCase()];
}

export function enableShortcuts(form) {
  document.addEventListener('keydown', (event) => {
    // A held key must not clear or approve what the next page shows.
    if (event.repeat || document.querySelector('dialog[open]')) return;
    const action = findAction(event);
    if (!action) return;
    event.preventDefault();
    action(form);
  });
}

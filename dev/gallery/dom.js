const WAIT_TIMEOUT_MS = 10_000;

const waitForFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

/** Resolves to the first truthy result of `getResult`, which it calls once a frame. */
export async function waitUntil(getResult, description) {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const result = getResult();
    if (result) return result;
    await waitForFrame();
  }
  throw new Error(`Timed out after ${WAIT_TIMEOUT_MS} ms waiting for ${description}`);
}

/** Excludes the closed drawer and the screens below the open one. */
export function findVisibleElements(selector) {
  return [...document.querySelectorAll(`#root :is(${selector})`)].filter(
    (element) =>
      element.checkVisibility() &&
      element.getBoundingClientRect().right > 0 &&
      !element.closest('[aria-hidden=true]'),
  );
}

/** Every pressable has a tabindex, whether or not it has a role. */
export const findControls = () => findVisibleElements('[tabindex], button, input, textarea');

export const getAccessibleName = (element) => (element.ariaLabel ?? element.textContent).trim();

/** Prefers the last match, because sheets and dialogs come last in the document. */
export function waitForControl(name) {
  return waitUntil(() => {
    const controls = findControls();
    return (
      controls.findLast((control) => getAccessibleName(control) === name) ??
      controls.findLast((control) => getAccessibleName(control).startsWith(name))
    );
  }, `the control "${name}"`);
}

/** React ignores an input event unless the value went through the prototype's setter. */
export function setInputValue(input, text) {
  Reflect.set(Object.getPrototypeOf(input), 'value', text, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

export function scrollListsToEnd() {
  findVisibleElements('div')
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .forEach((element) => {
      element.scrollTop = element.scrollHeight;
    });
}

function loadImage(image) {
  // A lazy image outside the viewport would never decode.
  image.loading = 'eager';
  return image.decode();
}

/** Resolves once the document has not changed or scrolled for `durationMs`, and its images have loaded. */
export async function waitForStableDocument(durationMs) {
  let changedAtMs = Date.now();
  const handleChange = () => {
    changedAtMs = Date.now();
  };
  const observer = new MutationObserver(handleChange);
  addEventListener('scroll', handleChange, true);
  observer.observe(document.body, { childList: true, characterData: true, subtree: true });
  await waitForFrame();
  await waitForFrame();
  await waitUntil(() => Date.now() - changedAtMs >= durationMs, 'a stable document');
  observer.disconnect();
  removeEventListener('scroll', handleChange, true);
  await Promise.allSettled([document.fonts.ready, ...[...document.images].map(loadImage)]);
}

// A form's [data-ring-list] holds the photos that it will send: photos of the install with a new
// ring, and chosen files. Each has a hidden field `ring:<media id>` with the value `x,y`.

const KEY_STEP = 0.02;
const OFFSETS_BY_KEY = {
  ArrowLeft: [-KEY_STEP, 0],
  ArrowRight: [KEY_STEP, 0],
  ArrowUp: [0, -KEY_STEP],
  ArrowDown: [0, KEY_STEP],
};
const UPLOAD_PREFIX = 'upload-';

const clampFraction = (value) => Number(Math.min(Math.max(value, 0), 1).toFixed(4));

/** Returns the point of a click, as fractions of `frame`. */
export function getClickPoint(frame, { clientX, clientY }) {
  const { left, top, width, height } = frame.getBoundingClientRect();
  return [(clientX - left) / width, (clientY - top) / height].map(clampFraction);
}

/** Returns a point moved by an arrow key, or null for any other key. */
export function getPointAfterKey([x, y], key) {
  const offset = OFFSETS_BY_KEY[key];
  return offset ? [x + offset[0], y + offset[1]].map(clampFraction) : null;
}

export function drawRing(container, [x, y]) {
  for (const circle of container.querySelectorAll('circle')) {
    circle.setAttribute('cx', `${x * 100}%`);
    circle.setAttribute('cy', `${y * 100}%`);
  }
}

/** Returns the form's item for a photo, which it adds when there is none. */
function getItem(form, mediaId, source) {
  const list = form.querySelector('[data-ring-list]');
  const existingItem = [...list.children].find((item) => item.dataset.mediaId === mediaId);
  if (existingItem) return existingItem;
  const item = document.getElementById('ring-item').content.firstElementChild.cloneNode(true);
  item.dataset.mediaId = mediaId;
  item.querySelector('img').src = source;
  item.querySelector('input').name = `ring:${mediaId}`;
  item.querySelector('[data-ring-form]').dataset.ringForm = form.id;
  return list.appendChild(item);
}

function setItemRing(item, point) {
  item.querySelector('input').value = point.join(',');
  drawRing(item, point);
}

/** Resolves with the chosen `[x, y]`, or with null when the dialog is cancelled. */
function choosePoint(dialog, source) {
  const frame = dialog.querySelector('.ring-frame');
  const listeners = new AbortController();
  const options = { signal: listeners.signal };
  let point;
  function movePoint(nextPoint) {
    point = nextPoint;
    drawRing(frame, point);
  }

  frame.addEventListener('click', (event) => movePoint(getClickPoint(frame, event)), options);
  frame.addEventListener(
    'keydown',
    (event) => {
      const nextPoint = getPointAfterKey(point, event.key);
      if (!nextPoint && event.key !== 'Enter') return;
      event.preventDefault();
      if (nextPoint) movePoint(nextPoint);
      else dialog.close('add');
    },
    options,
  );
  movePoint([0.5, 0.5]);
  frame.querySelector('img').src = source;
  dialog.returnValue = '';
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener(
      'close',
      () => {
        listeners.abort();
        resolve(dialog.returnValue ? point : null);
      },
      options,
    );
  });
}

async function placeRing(dialog, button) {
  const figure = button.closest('[data-media-id]');
  const source = figure.querySelector('img').src;
  const point = await choosePoint(dialog, figure.querySelector('a')?.href ?? source);
  if (!point) return;
  const form = document.getElementById(button.dataset.ringForm);
  setItemRing(getItem(form, figure.dataset.mediaId, source), point);
  form.querySelector('textarea')?.focus();
}

const listUploadItems = (form) => [...form.querySelectorAll(`[data-media-id^="${UPLOAD_PREFIX}"]`)];

/** Previews the chosen files. The page's content security policy allows `data:` images. */
function showChosenFiles({ form, files }) {
  listUploadItems(form).forEach((item) => item.remove());
  [...files].forEach((file, index) => {
    const image = getItem(form, `${UPLOAD_PREFIX}${index}`, 'data:,').querySelector('img');
    const reader = new FileReader();
    reader.addEventListener('load', () => image.setAttribute('src', reader.result));
    reader.readAsDataURL(file);
  });
}

/** Removes an item, and its file. The other files keep their rings under their new indexes. */
function removeItem(item) {
  const form = item.closest('form');
  const fileIndex = listUploadItems(form).indexOf(item);
  item.remove();
  form.querySelector('textarea').focus();
  if (fileIndex === -1) return;
  const input = form.querySelector('[type="file"]');
  const transfer = new DataTransfer();
  [...input.files]
    .filter((_, index) => index !== fileIndex)
    .forEach((file) => transfer.items.add(file));
  input.files = transfer.files;
  listUploadItems(form).forEach((uploadItem, index) => {
    uploadItem.dataset.mediaId = `${UPLOAD_PREFIX}${index}`;
    uploadItem.querySelector('input').name = `ring:${uploadItem.dataset.mediaId}`;
  });
}

/** Lets the page's forms point at photos. `dialog` is that of `partials/ring-dialog`. */
export function enableRings(dialog) {
  document.addEventListener('click', ({ target }) => {
    const ringButton = target.closest('[data-ring-form]');
    if (ringButton) placeRing(dialog, ringButton);
    if (target.closest('[data-remove-photo]')) removeItem(target.closest('[data-media-id]'));
  });
  document.addEventListener('change', ({ target }) => {
    if (target.matches('[data-photo-input]')) showChosenFiles(target);
  });
  // The rings of a rejected post.
  for (const field of document.querySelectorAll('[data-typed-ring]')) {
    const { mediaId, source, typedRing } = field.dataset;
    setItemRing(getItem(field.closest('form'), mediaId, source), typedRing.split(',').map(Number));
  }
}

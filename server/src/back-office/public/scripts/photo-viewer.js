const OFFSETS_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

/** Opens the page's photo links in `dialog`, with zoom and previous and next. */
export function attachPhotoViewer(dialog) {
  const links = [...document.querySelectorAll('.photos a')];
  const stage = dialog.querySelector('.viewer-stage');
  const image = stage.appendChild(new Image());
  const zoomButton = dialog.querySelector('[data-zoom]');
  let photoIndex = 0;

  const isZoomed = () => stage.classList.contains('is-zoomed');

  /** `x` and `y` are the point to centre, as fractions of the stage. */
  function setZoom(shouldZoom, { x, y } = { x: 0.5, y: 0.5 }) {
    stage.classList.toggle('is-zoomed', shouldZoom);
    zoomButton.setAttribute('aria-pressed', String(shouldZoom));
    stage.scrollTo(
      stage.scrollWidth * x - stage.clientWidth / 2,
      stage.scrollHeight * y - stage.clientHeight / 2,
    );
  }

  function showPhoto(index) {
    photoIndex = (index + links.length) % links.length;
    image.src = links[photoIndex].href;
    image.alt = links[photoIndex].closest('li').querySelector('img').alt;
    dialog.querySelector('h2').textContent = image.alt;
    setZoom(false);
  }

  links.forEach((link, index) => {
    link.addEventListener('click', (event) => {
      event.preventDefault();
      showPhoto(index);
      dialog.showModal();
    });
  });
  for (const button of dialog.querySelectorAll('[data-offset]')) {
    button.addEventListener('click', () => showPhoto(photoIndex + Number(button.dataset.offset)));
  }
  zoomButton.addEventListener('click', () => setZoom(!isZoomed()));
  image.addEventListener('click', ({ offsetX, offsetY }) => {
    setZoom(!isZoomed(), { x: offsetX / stage.clientWidth, y: offsetY / stage.clientHeight });
  });
  dialog.addEventListener('keydown', ({ key }) => {
    if (key in OFFSETS_BY_KEY && !isZoomed()) showPhoto(photoIndex + OFFSETS_BY_KEY[key]);
  });
}

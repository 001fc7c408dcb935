.photos {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px;
  padding: 4px 0 0;
  list-style: none;
}
/* Photos that are compared with the wiring get the column's full width. */
.device-body:has(.wiring) .step:first-child .photos li:nth-child(-n + 2) {
  grid-column: 1 / -1;
}

.attachments a {
  position: relative;
  display: block;
  border-radius: var(--radius-small);
  cursor: zoom-in;
}
.attachments img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border: 1px solid var(--border);
  border-radius: inherit;
  background: var(--neutral-container);
  object-fit: cover;
}
/* The cell reserves the space, and the uncropped photo is centred in it. */
.review-photo {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 4 / 3;
  border-radius: var(--radius-small);
  background: var(--neutral-container);
  container-type: size;
}
.review-photo .ring-frame img {
  max-width: 100cqw;
  max-height: 100cqh;
}
.review-photo > button {
  padding: 0;
  border: 0;
  cursor: crosshair;
}
.photo-zoom {
  position: absolute;
  right: 4px;
  bottom: 4px;
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: var(--radius-small);
  background: rgb(17 24 39 / 70%);
  color: #ffffff;
  font-size: 0.875rem;
}
.table td a.photo-zoom {
  position: absolute;
}
.photo-zoom:hover {
  background: rgb(17 24 39);
}
.new-photos {
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
}
.photos .chip {
  position: absolute;
  bottom: 8px;
  left: 8px;
}
.photos > li:has(.damaged-image) {
  grid-column: 1 / -1;
}
.damaged-image {
  display: grid;
  gap: 4px;
  place-content: center;
  justify-items: center;
  min-height: 130px;
  height: 100%;
  padding: 12px;
  border-radius: var(--radius-small);
  background: var(--tone-container);
  color: var(--tone);
  text-align: center;
}
.signature {
  width: 280px;
  height: 130px;
  padding: 8px;
  border: 1px solid var(--border);
  border-radius: var(--radius-small);
  background: #ffffff;
  object-fit: contain;
}
.viewer {
  width: 100vw;
  max-width: none;
  height: 100dvh;
  max-height: none;
  padding: 0;
  border: 0;
  background: var(--background);
  color: var(--text);
  color-scheme: dark;
}
.viewer[open] {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
}
.viewer header {
  padding: 12px 20px;
}
.viewer-stage {
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  overflow: auto;
}
.viewer-stage img {
  width: 100%;
  height: 100%;
  object-fit: contain;
  cursor: zoom-in;
}
.viewer-stage.is-zoomed img {
  width: auto;
  min-width: 150%;
  max-width: none;
  height: auto;
  cursor: zoom-out;
}

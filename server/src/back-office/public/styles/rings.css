.photo-row {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 8px;
}
.photo-row:not(:has(*)) {
  display: none;
}
.ringed-photo {
  display: grid;
  justify-items: start;
  max-width: 100%;
  margin: 0;
}
.ringed-photo .row {
  gap: 0;
}

/* The frame has exactly its image's size, so a ring's percentages are fractions of the image. */
.ring-frame {
  position: relative;
  display: block;
  width: fit-content;
  overflow: hidden;
  border-radius: var(--radius-small);
  background: var(--neutral-container);
}
.ring-frame img {
  display: block;
  max-width: 100%;
  max-height: 240px;
}
.ring {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  fill: none;
}
.ring circle {
  stroke: #ffffff;
  stroke-width: 7;
}
.ring circle + circle {
  stroke: #f03a2d;
  stroke-width: 3.5;
}
.ring circle:not([cx]) {
  display: none;
}

.ring-dialog {
  max-width: min(1000px, 94vw);
  padding: 0;
  color: var(--text);
}
.ring-dialog::backdrop {
  background: rgb(0 0 0 / 60%);
}
.ring-dialog .ring-frame {
  cursor: crosshair;
}
.ring-dialog img {
  max-height: 68dvh;
}

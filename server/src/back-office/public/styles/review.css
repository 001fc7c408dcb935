.review-panel {
  position: sticky;
  top: 16px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}
.review-panel > * {
  flex: none;
}
.device-index {
  display: grid;
  padding: 8px;
  list-style: none;
}
.device-index a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 36px;
  padding: 4px 12px;
  border-radius: var(--radius-small);
  color: inherit;
  font-size: 0.875rem;
  text-decoration: none;
}
.device-index a:hover {
  background: var(--background);
}
.device-index .icon {
  color: var(--tone);
}
.device-index .toned {
  margin-left: auto;
  font-size: 0.8125rem;
  white-space: nowrap;
}
.device {
  container-type: inline-size;
}
.device-body {
  display: grid;
  gap: 0 32px;
  padding: 4px 20px 12px;
}
.device-body > div {
  min-width: 0;
}
.step {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 10px 0;
}
.step + .step {
  border-top: 1px solid var(--border);
}
.step-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 12px;
  overflow-wrap: anywhere;
}
.step:has(.flag) .step-heading {
  padding-right: 40px;
}
.step-heading h3 {
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 500;
}
.step .notice {
  gap: 8px;
  padding: 8px 12px;
  border-radius: var(--radius-small);
  font-size: 0.875rem;
}
.notice-action {
  flex: none;
  margin: -8px -8px -8px auto;
}
.flag:not([open]) {
  margin-top: -8px;
}
.flag > summary {
  position: absolute;
  top: 3px;
  right: -6px;
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: var(--radius-small);
  color: var(--input-border);
  font-size: 0.875rem;
  list-style: none;
  cursor: pointer;
}
.flag > summary::-webkit-details-marker {
  display: none;
}
.flag > summary:hover,
.flag[open] > summary,
.flag.has-comment > summary {
  background: var(--error-container);
  color: var(--error);
}
.wiring {
  display: grid;
  gap: 8px;
  padding: 4px 0;
  list-style: none;
}
.wiring li {
  display: flex;
  align-items: center;
  font-size: 0.875rem;
  line-height: 1.3;
}
.terminal {
  z-index: 1;
  display: grid;
  flex: none;
  place-items: center;
  width: 52px;
  min-height: 36px;
  border-radius: var(--radius-small);
  background: var(--terminal);
  color: #ffffff;
  font-size: 0.8125rem;
  font-weight: 700;
  text-align: center;
  overflow-wrap: anywhere;
}
.wire {
  flex: none;
  width: 88px;
  height: 12px;
  margin: 0 12px 0 -6px;
  overflow: visible;
}
.wire rect {
  stroke: var(--input-border);
  stroke-width: 0.75;
}
.wire-unnamed rect {
  fill: var(--neutral-container);
  stroke-dasharray: 3 2;
}
.wiring small {
  display: block;
  color: var(--text-muted);
  font-size: 0.8125rem;
}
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

.photos a {
  position: relative;
  display: block;
  border-radius: var(--radius-small);
  cursor: zoom-in;
}
.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border: 1px solid var(--border);
  border-radius: inherit;
  background: var(--neutral-container);
  object-fit: cover;
}
.photos .chip {
  position: absolute;
  bottom: 8px;
  left: 8px;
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

@container (width > 620px) {
  .device-body {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

@media (width < 1180px) {
  .review-panel {
    position: static;
    max-height: none;
  }
}

.device-error {
  width: 100%;
}

.decision-buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

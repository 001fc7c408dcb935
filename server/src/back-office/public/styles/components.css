.card {
  min-width: 0;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface);
}
.card-body {
  padding: 20px;
}
.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 12px;
  min-height: 60px;
  padding: 8px 20px;
  border-bottom: 1px solid var(--border);
}
.card-header:has(.tile, p) {
  padding-block: 12px;
}
.card-header > .media {
  flex: 1 1 160px;
  overflow-wrap: anywhere;
}
.card-footer {
  padding: 16px 20px;
  border-top: 1px solid var(--border);
}
.card-striped {
  border-left: 5px solid var(--tone);
}
.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 4px 10px;
  border-radius: 16px;
  background: var(--tone-container);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 10px;
  background: var(--tone-container);
  color: var(--tone);
  font-size: 1.125rem;
}
.media {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 0;
}
.notice {
  display: flex;
  align-items: baseline;
  gap: 12px;
  padding: 12px 16px;
  border-radius: var(--radius);
  background: var(--tone-container);
  color: var(--tone);
  font-size: 0.9375rem;
  overflow-wrap: anywhere;
}
.notice > .icon {
  translate: 0 0.125em;
}
.notice a {
  color: inherit;
  font-weight: 600;
}
.notice-floating {
  position: fixed;
  z-index: 5;
  bottom: 24px;
  left: 50%;
  translate: -50%;
  border: 1px solid var(--tone);
  box-shadow: 0 8px 24px rgb(0 0 0 / 20%);
}
.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  max-width: 100%;
  padding: 4px;
  width: fit-content;
  border-radius: var(--radius);
  background: var(--neutral-container);
}
.tabs a {
  display: grid;
  place-items: center;
  min-height: 36px;
  padding: 0 14px;
  border-radius: var(--radius-small);
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
  outline-offset: 0;
}
.tabs a:hover {
  color: var(--text);
}
.tabs a[aria-current] {
  background: var(--primary);
  color: var(--on-primary);
}
.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 56px 24px;
  text-align: center;
}
.empty .tile {
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  border-radius: 50%;
  font-size: 1.5rem;
}
.empty p {
  max-width: 48ch;
  color: var(--text-muted);
}
.empty .button {
  margin-top: 8px;
}
.facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 16px;
}
.facts-stacked {
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}
.facts dt {
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.facts dd {
  overflow-wrap: anywhere;
}
progress {
  min-width: 0;
  width: 88px;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--neutral-container);
  vertical-align: middle;
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--neutral-container);
}
progress::-webkit-progress-value {
  border-radius: 4px;
  background: var(--tone);
}
progress::-moz-progress-bar {
  border-radius: 4px;
  background: var(--tone);
}
.timeline {
  display: grid;
  padding: 0;
  list-style: none;
}
.timeline li {
  position: relative;
  padding: 0 0 16px 28px;
  overflow-wrap: anywhere;
}
.timeline li:last-child {
  padding-bottom: 0;
}
.timeline li::before {
  position: absolute;
  top: 6px;
  left: 0;
  width: 11px;
  height: 11px;
  border-radius: 50%;
  background: var(--tone);
  content: '';
}
.timeline li:not(:last-child)::after {
  position: absolute;
  top: 22px;
  bottom: -1px;
  left: 5px;
  width: 1px;
  background: var(--border);
  content: '';
}
.plain-list {
  display: grid;
  gap: 8px;
  padding: 0;
  list-style: none;
}
.quote {
  padding: 12px 16px;
  border-radius: var(--radius);
  background: var(--background);
}
.disclosure > summary {
  list-style: none;
}
.disclosure > summary::-webkit-details-marker {
  display: none;
}
.disclosure[open] > summary {
  margin-bottom: 16px;
}

.progress {
  max-width: 100%;
  display: inline-flex;
  align-items: center;
  gap: 8px;
  white-space: nowrap;
}
td .progress {
  flex-direction: column-reverse;
  align-items: flex-start;
  gap: 4px;
}

.live-region {
  position: absolute;
}

.facts-wide {
  grid-column: 1 / -1;
}

.summary-title {
  display: block;
  font-size: 1.0625rem;
  font-weight: 600;
}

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
  padding: 7px 0;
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
.step:has(.flag-button) .step-heading {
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
@container (width > 620px) {
  .device-body {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

.device-error {
  width: 100%;
}

/* A keyboard shortcut moves the focus here. */
.device:focus-visible,
.step:focus-visible,
#signature:focus-visible {
  outline-width: 2px;
}
.device .card-header {
  padding-block: 8px;
}

.fold > summary {
  padding: 12px 20px;
  list-style: none;
  cursor: pointer;
}
.fold > summary::-webkit-details-marker {
  display: none;
}
.fold > summary small {
  display: block;
  font-size: 0.875rem;
}
.fold > summary > .icon,
.shortcuts summary > :last-child {
  margin-left: auto;
}
.fold[open] > summary {
  margin-bottom: 16px;
}
.fold[open] > summary > .icon,
.shortcuts[open] summary > :last-child {
  rotate: 180deg;
}

.changes-table td {
  width: 50%;
  vertical-align: top;
}
.flag-reply {
  margin-top: 4px;
  padding: 8px 12px;
  border-radius: var(--radius-small);
  background: var(--neutral-container);
}

.queue-site {
  width: 26%;
}
.queue-technician {
  width: 24%;
}
.queue-reviewer {
  width: 16%;
}
.queue-chevron {
  width: 48px;
}

.presence {
  margin-left: 4px;
  font-size: 0.875rem;
}
.phone-state {
  color: var(--text-muted);
  white-space: nowrap;
}
.phone-state::before {
  display: inline-block;
  width: 6px;
  height: 6px;
  margin-right: 6px;
  border: 1.5px solid;
  border-radius: 50%;
  content: '';
}
.phone-state.is-online {
  color: var(--success);
  font-weight: 500;
}
.phone-state.is-online::before {
  background: currentcolor;
}

/* The preview imitates the app's survey page. */
.step-preview .phone-screen {
  background: var(--background);
  overflow-wrap: anywhere;
}
.step-preview .phone-screen > * {
  flex: none;
}
.step-preview .toned > .icon {
  margin-right: 4px;
}
.has-stale-preview .step-preview::after {
  position: absolute;
  inset: auto 0 0;
  padding: 24px 16px;
  background: var(--warning-container);
  color: var(--warning);
  content: 'This preview is out of date. The server may be failing, or you may be offline or signed out.';
}
.preview-progress {
  display: flex;
  gap: 4px;
  padding: 0 16px 12px;
  background: var(--header);
}
.preview-progress span {
  flex: 1;
  height: 5px;
  border-radius: 3px;
  background: rgb(255 255 255 / 24%);
}
.preview-progress .is-done {
  background: var(--on-header);
}
.preview-progress .is-current {
  background: var(--accent);
}
.preview-prompt {
  font-size: 1.375rem;
  font-weight: 700;
  line-height: 1.25;
}
.preview-box,
.preview-action,
.preview-dock span {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--surface);
}
.preview-action {
  justify-content: center;
  border-color: transparent;
  background: var(--primary-container);
  color: var(--primary);
  font-weight: 600;
}
.preview-number {
  justify-content: center;
  min-height: 96px;
  font-size: 2rem;
  font-weight: 600;
}
.preview-note {
  align-items: flex-start;
  min-height: 140px;
}
.preview-radio {
  flex: none;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  background: var(--border);
}
.preview-terminal {
  flex: none;
  min-width: 48px;
  padding: 6px;
  border-radius: var(--radius-small);
  background: var(--terminal);
  color: var(--on-header);
  text-align: center;
}
.preview-photo {
  max-height: 240px;
  border-radius: var(--radius);
  object-fit: contain;
}
.preview-dock {
  display: grid;
  grid-template-columns: 1fr 2fr;
  gap: 12px;
  padding: 12px 16px 20px;
  border-top: 1px solid var(--border);
}
.preview-dock span {
  justify-content: center;
  font-weight: 600;
}
.preview-dock span:last-child {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-primary);
}

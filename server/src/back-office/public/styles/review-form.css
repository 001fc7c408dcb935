.review-panel {
  position: sticky;
  top: 16px;
  gap: 12px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  overflow-wrap: anywhere;
}
.review-panel > * {
  flex: none;
}
.review-form {
  display: flex;
  flex-direction: column;
  max-height: calc(100vh - 32px);
}
.review-form:not(.is-deciding, .has-text, [data-is-rejected]),
.review-form:has(.flag-editor) .review-form-hint,
.review-form [data-flag-list]:empty {
  display: none;
}
.review-form-title {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
  padding: 16px 16px 4px;
}
.review-form-title > span {
  white-space: nowrap;
}
.review-form-fields {
  gap: 12px;
  padding: 4px 16px;
  overflow-y: auto;
}
.review-form textarea {
  max-height: 160px;
  font-size: 0.9375rem;
  field-sizing: content;
}
.review-form .follow-up {
  font-size: 0.875rem;
}
.device:has(.is-flagged) [data-clears-device] {
  visibility: hidden;
}
.review-form-actions {
  display: grid;
  gap: 8px;
  padding: 8px 16px 16px;
}
.link-button {
  min-height: 24px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 500;
  text-decoration: underline;
  text-underline-offset: 3px;
  cursor: pointer;
}

.flag-editor {
  padding-bottom: 12px;
  border-bottom: 1px solid var(--border);
}
.flag-editor-title {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.flag-editor h3 {
  font-size: 0.9375rem;
  overflow-wrap: anywhere;
}
.flag-editor h3 .icon {
  margin-right: 4px;
  color: var(--error);
}
.flag-editor .field > label {
  color: var(--text-muted);
  font-weight: 500;
}
.flag-button,
.flag-remove {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  padding: 0;
  border: 0;
  border-radius: var(--radius-small);
  background: none;
  color: var(--input-border);
  font-size: 0.875rem;
  cursor: pointer;
}
.flag-remove {
  margin: -4px -8px -4px 0;
}
.flag-button {
  position: absolute;
  top: 0;
  right: -6px;
}
.flag-remove:hover,
.flag-button:hover,
.flag-button.is-flagged {
  background: var(--error-container);
  color: var(--error);
}
.flag-reasons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  counter-reset: reason;
}
.flag-reasons button {
  min-height: 36px;
  padding: 0 12px;
  border: 1px solid transparent;
  border-radius: 18px;
  background: var(--neutral-container);
  color: var(--text-muted);
  font: 500 0.875rem var(--font);
  cursor: pointer;
  counter-increment: reason;
}
.flag-reasons button:hover {
  color: var(--text);
}
.flag-reasons button[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primary-container);
  color: var(--primary);
}
/* The number keys are shown to a reviewer who is using the keyboard. */
body:has(button:focus-visible) .flag-reasons button::before {
  margin-right: 6px;
  font-weight: 700;
  content: counter(reason) / '';
}
.flag-editor:not(.is-active) :is(.flag-reasons, .flag-ring-hint, .flag-ring-note),
.flag-editor:is(.has-rings, [data-scope='answer']) .flag-ring-hint,
.flag-editor:not(.has-rings) .flag-ring-note,
.flag-editor[data-scope='photo'] [data-scope='answer'],
.flag-editor[data-scope='answer'] [data-scope='photo'] {
  display: none;
}

.shortcuts {
  color: var(--text-muted);
  font-size: 0.875rem;
}
.shortcuts summary {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  padding: 0 16px;
  border-radius: inherit;
  outline-offset: -3px;
  cursor: pointer;
}
.shortcuts dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 8px 12px;
  padding: 0 16px 16px;
}
.shortcuts kbd {
  padding: 1px 5px;
  border: 1px solid var(--border);
  border-radius: 4px;
  background: var(--background);
  color: var(--text);
  font: 600 0.75rem var(--font);
}

/* On an upright tablet the form is a sheet that stays at the bottom of the window. */
@media (width < 960px) {
  /* Scroll padding on the page would count the sheet as hidden, and scroll at each key typed in it. */
  .page:has(.review-form) :not(.review-form, .review-form *) {
    scroll-margin-bottom: calc(45vh + 16px);
  }
  .columns:has(.review-panel) {
    display: flex;
    flex-direction: column;
    align-items: stretch;
  }
  .review-panel {
    display: contents;
  }
  .review-status {
    order: -1;
  }
  .review-form {
    position: sticky;
    z-index: 4;
    bottom: 8px;
    order: 1;
    max-height: 45vh;
    box-shadow: 0 4px 24px rgb(0 0 0 / 22%);
  }
  .review-form-hint {
    display: none;
  }
  .review-form .field {
    display: grid;
    grid-template-columns: 150px minmax(0, 1fr);
    align-items: center;
    column-gap: 12px;
  }
  .review-form .field-error {
    grid-column: 2;
  }
  .review-form-actions {
    grid-template-columns: repeat(auto-fit, minmax(45%, 1fr));
    padding-bottom: 8px;
  }
  .review-form-actions > p {
    grid-column: 1 / -1;
  }
}

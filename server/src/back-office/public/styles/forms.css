.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
  font: 500 0.9375rem var(--font);
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  background-image: linear-gradient(rgb(128 144 168 / 14%) 0 0);
}
.button:active {
  background-image: linear-gradient(rgb(128 144 168 / 28%) 0 0);
}
.button-primary {
  border-color: transparent;
  background-color: var(--primary);
  color: var(--on-primary);
}
.button-tonal {
  border-color: transparent;
  background-color: var(--primary-container);
  color: var(--primary);
}
.button-danger {
  border-color: transparent;
  background-color: var(--error-container);
  color: var(--error);
}
.button-quiet {
  padding: 0 12px;
  border-color: transparent;
  background-color: transparent;
  color: var(--primary);
  font-size: 0.875rem;
}
.button-large {
  min-height: 56px;
  border-radius: var(--radius);
  font-size: 1.0625rem;
}
input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 9px 12px;
  border: 1px solid var(--input-border);
  border-radius: var(--radius-small);
  background: var(--surface);
  color: inherit;
  font: inherit;
}
select,
input[type='date'] {
  height: 44px;
}
textarea {
  display: block;
  resize: vertical;
}
:is(input, select, textarea):focus-visible {
  border-color: var(--primary);
  outline-width: 2px;
  outline-offset: -1px;
}
::placeholder {
  color: var(--text-muted);
  opacity: 1;
}
input:is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 20px;
  height: 20px;
  min-height: 0;
  margin: 2px 0 0;
  accent-color: var(--primary);
}
input[readonly] {
  background: var(--background);
}
input[aria-invalid='true'],
select[aria-invalid='true'],
textarea[aria-invalid='true'] {
  border-color: var(--error);
  box-shadow: 0 0 0 1px var(--error);
  outline-color: var(--error);
}
::file-selector-button {
  margin-right: 12px;
  padding: 6px 12px;
  border: 0;
  border-radius: var(--radius-small);
  background: var(--primary-container);
  color: var(--primary);
  font: 500 0.875rem var(--font);
  cursor: pointer;
}
fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 8px;
  padding: 0;
}
.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}
.field > label,
legend {
  font-size: 0.875rem;
  font-weight: 600;
}
.field > label .muted {
  font-weight: 400;
}
.field-hint {
  color: var(--text-muted);
  font-size: 0.875rem;
}
.field-error {
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 500;
}
.field-pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 16px;
}
.option {
  display: flex;
  gap: 12px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: var(--radius-small);
  cursor: pointer;
}
.option:has(:checked) {
  border-color: var(--primary);
  background: var(--primary-container);
}
.option small {
  display: block;
  color: var(--text-muted);
  font-size: 0.875rem;
}
.planned-devices {
  display: grid;
  grid-template-columns: 44px 150px minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}
.planned-devices textarea {
  max-height: 240px;
  field-sizing: content;
}
.planned-devices .tile {
  margin-top: 24px;
}
.search {
  position: relative;
  flex: 0 1 360px;
}
.search .icon {
  position: absolute;
  top: 14px;
  left: 14px;
  color: var(--text-muted);
}
.search input {
  padding-left: 40px;
  border-radius: 10px;
}
.copy-field {
  display: flex;
  gap: 8px;
}

@media (width < 860px) {
  .search {
    flex-grow: 1;
  }
}

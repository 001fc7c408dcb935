.survey-row {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 16px;
}
.survey-steps {
  overflow: hidden auto;
}
.survey-steps a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 6px 16px;
  color: inherit;
  font-size: 0.9375rem;
  text-decoration: none;
  outline-offset: -3px;
  overflow-wrap: anywhere;
}
.survey-steps a + a {
  border-top: 1px solid var(--border);
}
.survey-steps a:hover {
  background: var(--background);
}
.survey-steps a[aria-current] {
  background: var(--primary-container);
}
.survey-steps :is(a[aria-current], .survey-add-step) {
  color: var(--primary);
  font-weight: 600;
}
.survey-steps small {
  display: block;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 400;
}
.survey-kind {
  color: inherit;
  text-decoration: none;
}
.survey-kind:hover {
  border-color: var(--primary);
}
.step-actions {
  display: flex;
  flex-wrap: wrap;
}
.language-switch {
  display: flex;
  width: fit-content;
  padding: 4px;
  border-radius: var(--radius);
  background: var(--neutral-container);
}
.language-switch label {
  position: relative;
  padding: 8px 24px;
  border-radius: var(--radius-small);
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}
.language-switch label:has(:checked) {
  background: var(--primary);
  color: var(--on-primary);
}
.language-switch label:has(:focus-visible) {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}
.step-form:has([name='language'][value='en']:checked) .spanish-text,
.step-form [data-label-test]:not(:has(p)) {
  display: none;
}
div.spanish-text {
  padding-left: 12px;
  border-left: 3px solid var(--accent);
}
.editor-row {
  display: flex;
  align-items: flex-start;
  padding: 8px 0 8px 8px;
  border-radius: var(--radius-small);
  background: var(--background);
}
.editor-row:first-child [data-row-action='raise'] {
  visibility: hidden;
}
.editor-row-fields {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 8px;
  min-width: 0;
}
.editor-row-fields > * {
  flex: 3 1 150px;
  min-width: 0;
}
.editor-row-fields > [name='option'] {
  flex-basis: 240px;
}
.editor-row-fields > select {
  flex-basis: 130px;
}
.editor-row-fields > .narrow-control {
  flex: 0 1 96px;
}
.editor-row-fields > select.narrow-control {
  flex-basis: 148px;
}
.editor-row-fields > :is(.spanish-text, [name='ruleMessage']) {
  flex-basis: 100%;
}
.editor-row-fields > .spanish-text {
  border-left: 3px solid var(--accent);
}

@media (width < 960px) {
  .editor > .survey-steps {
    display: flex;
    overflow: auto hidden;
  }
  .survey-steps a {
    flex: none;
  }
  .survey-steps a + a {
    border-top: 0;
  }
}

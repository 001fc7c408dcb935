.icon-button {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: var(--radius-small);
  background: none;
  color: var(--text-muted);
  font-size: 0.9375rem;
  cursor: pointer;
  scroll-margin-top: 40vh;
}
.icon-button:hover:not(:disabled) {
  background: var(--primary-container);
  color: var(--primary);
}
.icon-button:disabled {
  opacity: 0.3;
  cursor: default;
}
.outline-row {
  display: flex;
  align-items: center;
  padding: 2px 8px 2px 20px;
  overflow-wrap: anywhere;
}
.outline-row:first-child {
  padding-block: 8px;
}
.outline-row + .outline-row {
  border-top: 1px solid var(--border);
}
.outline-row > :first-child {
  flex: 1;
  padding-block: 10px;
  color: inherit;
  text-decoration: none;
}
.outline-row > a:first-child:hover {
  color: var(--primary);
  text-decoration: underline;
}
.outline-row .chip {
  margin-inline: 8px;
}
.upload-progress progress {
  width: 100%;
}
.upload-progress progress:indeterminate {
  background: var(--primary);
  animation: pulse 1s ease-in-out infinite alternate;
}
.upload-progress progress:indeterminate::-webkit-progress-bar {
  background: none;
}
@keyframes pulse {
  to {
    opacity: 0.25;
  }
}
.text-tools {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: 2px 4px;
  border-radius: var(--radius-small);
  background: var(--background);
}
.text-tools .icon-button {
  width: 36px;
}
.text-tools select {
  flex: 1 1 140px;
  width: 0;
  border-color: transparent;
  background-color: var(--background);
  color: var(--primary);
  font-size: 0.875rem;
  font-weight: 500;
}
.equipment-field .option {
  gap: 8px;
  padding: 9px 12px;
  font-size: 0.9375rem;
}
.equipment-field:not(:has([value='some']:checked)) .equipment-types,
.draft-answer:empty {
  display: none;
}
.example {
  padding: 12px;
  border-radius: var(--radius);
  background: var(--background);
}
.example textarea {
  min-height: 68px;
  field-sizing: content;
}
html:has(.editor-actions:not(:focus-within)) {
  scroll-padding-bottom: 160px;
}
.editor-actions {
  position: sticky;
  bottom: 0;
  border-radius: 0 0 var(--radius) var(--radius);
  background: var(--surface);
}

/* The preview follows the app's guide screen. */
.phone-title {
  margin-bottom: 16px;
  font-size: 1.375rem;
  font-weight: 700;
  line-height: 1.25;
}
.phone .prose {
  padding: 0;
  line-height: 1.5;
}
.phone .prose img {
  width: auto;
}
.phone .prose .web-link::after {
  content: ' (needs signal)';
}
.phone .prose table {
  overflow-wrap: anywhere;
}
.phone .is-wide thead,
.phone .is-wide td:empty {
  display: none;
}
.phone .is-wide :is(tbody, tr, td) {
  display: block;
  border: 0;
}
.phone .is-wide tr {
  margin-top: -1px;
  padding-block: 6px;
  border: 1px solid var(--border);
}
.phone .is-wide td {
  padding-block: 4px;
}
.phone .is-wide td::before {
  display: block;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
  content: attr(data-heading);
}

.guide {
  display: grid;
  grid-template-columns: 300px minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}
.guide-contents {
  position: sticky;
  top: 16px;
  max-height: calc(100vh - 176px);
  overflow-y: auto;
  padding: 8px;
}
.guide-contents h2 {
  padding: 12px 12px 4px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}
.guide-contents a {
  display: block;
  padding: 8px 12px;
  border-radius: var(--radius-small);
  color: inherit;
  font-size: 0.875rem;
  text-decoration: none;
}
.guide-contents a:hover,
.guide-contents a[aria-current] {
  background: var(--primary-container);
  color: var(--primary);
}
.prose {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 32px;
  line-height: 1.55;
  overflow-wrap: anywhere;
}
.prose > * {
  max-width: 700px;
}
.prose > h2:first-child {
  font-size: 1.25rem;
}
.prose img {
  display: block;
  max-width: min(520px, 100%);
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: #ffffff;
}
.prose img + small {
  display: block;
  margin-top: 8px;
  color: var(--text-muted);
  font-size: 0.875rem;
}
.prose :is(li, blockquote) > * + *,
.prose li + li {
  margin-top: 8px;
}
.prose :is(ul, ol) {
  padding-left: 28px;
}
.prose pre {
  margin-block: 0;
  padding: 12px;
  border-radius: var(--radius-small);
  background: var(--neutral-container);
  color: var(--text);
  font-size: 0.875rem;
  white-space: pre-wrap;
}
.prose hr {
  width: 100%;
  margin: 0;
  border: 0;
  border-top: 1px solid var(--border);
}
.prose .web-link::after {
  display: inline-block;
  color: var(--text-muted);
  font-size: 0.875rem;
  white-space: pre;
  content: ' ↗';
}
.prose blockquote {
  padding: 12px 16px;
  border-radius: var(--radius);
  background: var(--warning-container);
  color: var(--warning);
}
.prose .is-note {
  background: var(--neutral-container);
  color: var(--text);
}
.prose table {
  border-collapse: collapse;
  font-size: 0.9375rem;
}
.prose :is(th, td) {
  padding: 8px 12px;
  border: 1px solid var(--border);
  text-align: left;
  vertical-align: top;
  white-space: pre-line;
}
.prose thead:not(:has(th:not(:empty))) {
  display: none;
}
.prose th {
  background: var(--background);
}

@media (width < 860px) {
  .guide {
    grid-template-columns: minmax(0, 1fr);
  }
  .guide > nav {
    position: relative;
    top: 0;
    order: 1;
  }
  .prose {
    padding: 20px;
  }
}

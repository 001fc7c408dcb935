/* An editor has three columns: the items, the form and a preview. */
.page:has(.editor) {
  max-width: 1680px;
}
.editor {
  display: grid;
  grid-template-columns: 240px minmax(0, 1fr) 390px;
  align-items: start;
  gap: 16px;
}
.phone {
  position: sticky;
  top: 16px;
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: 390px;
  height: min(760px, calc(100vh - 32px));
  overflow: hidden;
  border: 4px solid var(--terminal);
  border-radius: 28px;
  background: var(--surface);
}
.phone-header {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 24px 16px 12px;
  background: var(--header);
  color: var(--on-header);
}
.phone-header small {
  display: block;
  color: var(--on-header-muted);
}
.phone-screen {
  flex: 1;
  min-height: 0;
  padding: 16px;
  overflow-y: auto;
}
.draft-list {
  padding: 0;
  font-size: 0.9375rem;
  list-style: none;
  overflow-wrap: anywhere;
}
.draft-list > li {
  padding: 12px 20px;
}
.draft-list > li + li {
  border-top: 1px solid var(--border);
}
.draft-list a {
  text-decoration: none;
}
.draft-messages {
  max-height: 380px;
  overflow-y: auto;
}
.draft-publish {
  position: sticky;
  top: 16px;
}
.button:disabled {
  background: var(--neutral-container);
  color: var(--text-muted);
  cursor: not-allowed;
}
.diff {
  max-height: 320px;
  margin-top: 8px;
  padding: 12px;
  overflow-y: auto;
  border-radius: var(--radius-small);
  background: var(--background);
  color: var(--text);
  font-size: 0.875rem;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.diff ins {
  background: var(--success-container);
  color: var(--success);
}
.diff del {
  background: var(--error-container);
  color: var(--error);
}

@media (width < 1500px) {
  .editor {
    grid-template-columns: 180px minmax(0, 1fr) 300px;
  }
  .phone {
    height: min(640px, calc(100vh - 32px));
    font-size: 0.875rem;
  }
}

@media (width < 960px) {
  .editor {
    grid-template-columns: minmax(0, 1fr);
  }
  .editor > nav {
    position: relative;
    top: 0;
    max-height: 200px;
  }
  .phone {
    position: relative;
    top: 0;
  }
}

.shell {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  min-height: 100vh;
}
.sidebar {
  border-right: 1px solid light-dark(transparent, var(--border));
  background: var(--header);
  color: var(--on-header);
}
.sidebar :focus-visible {
  outline-color: var(--accent);
}
.sidebar-content {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 24px 12px 12px;
  overflow-y: auto;
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 12px;
  color: inherit;
  line-height: 1.2;
  text-decoration: none;
}
.brand strong {
  display: block;
  font-size: 1.25rem;
}
.brand small,
.current-account small {
  color: var(--on-header-muted);
  font-size: 0.8125rem;
}
.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px;
}
.navigation a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: var(--radius-small);
  color: var(--on-header-muted);
  font-size: 0.9375rem;
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}
.navigation a:hover,
.navigation a[aria-current],
.current-account button:hover {
  background: var(--on-header-container);
  color: var(--on-header);
}
.navigation a[aria-current] .icon {
  color: var(--accent);
}
.badge {
  min-width: 24px;
  margin-left: auto;
  padding: 2px 7px;
  border-radius: 12px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.8125rem;
  font-weight: 700;
  text-align: center;
}
.current-account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px 0 0 12px;
  border-top: 1px solid var(--on-header-container);
  font-size: 0.875rem;
  overflow-wrap: anywhere;
}
.current-account small {
  display: block;
}
.current-account button {
  flex: none;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: var(--radius-small);
  background: none;
  color: var(--on-header-muted);
  font: inherit;
  cursor: pointer;
}
.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 1360px;
  margin: 0 auto;
  padding: 32px;
  outline: none;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 16px;
  margin-bottom: 8px;
}
.page-header > :first-child {
  display: grid;
  flex: 1 1 320px;
  gap: 4px;
  min-width: 0;
  overflow-wrap: anywhere;
}
.back-link {
  display: flex;
  align-items: center;
  gap: 6px;
  justify-self: start;
  margin-bottom: 4px;
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 320px;
  align-items: start;
  gap: 16px;
}
.narrow {
  max-width: 720px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.stack-tight {
  display: flex;
  flex-direction: column;
  gap: 8px;
  min-width: 0;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.spread {
  justify-content: space-between;
}
.auth {
  display: grid;
  place-items: center;
  min-height: 100vh;
  padding: 16px;
  background: var(--header);
}
.auth-card {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 420px;
  padding: 32px;
  border: 1px solid light-dark(transparent, var(--border));
  border-radius: 24px;
  background: var(--surface);
}
.auth-brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 8px;
  font-size: 1.5rem;
  font-weight: 700;
}
.auth-card h1 {
  font-size: 1.25rem;
}
.auth-card h1 + p {
  margin-top: -12px;
}

/* On a tablet the menu is above the page, which keeps a desktop's columns in landscape. */
@media (width < 1200px) {
  .shell {
    grid-template: auto 1fr / minmax(0, 1fr);
  }
  .sidebar-content {
    position: static;
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 8px;
    height: auto;
    padding: 8px 4px 6px;
  }
  .navigation {
    flex: 1 0 100%;
    flex-flow: row wrap;
    gap: 0 2px;
    order: 1;
    padding-inline: 4px;
  }
  .navigation a {
    gap: 6px;
    padding: 0 8px;
    font-size: 0.875rem;
  }
  .navigation .icon {
    display: none;
  }
  .current-account {
    padding: 0;
    border: 0;
  }
  .page {
    padding: 16px;
  }
}

@media (width < 960px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
  .auth-card {
    padding: 24px;
  }
}

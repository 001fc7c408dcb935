.tabs a:has(.tab-count) {
  display: flex;
  gap: 6px;
}

.tab-count {
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 8px;
}

.filters .field {
  flex: 1 1 96px;
}

.filters .field:has([type='date']) {
  flex: 0 0 146px;
}

.filters .filters-search {
  flex: 2 1 180px;
}

.filters :is(input, select) {
  font-size: 0.9375rem;
}

.selection {
  min-width: 0;
}

html:has(.selection-bar:not(:focus-within)) {
  scroll-padding-top: 76px;
}

.selection-bar {
  position: sticky;
  z-index: 3;
  top: 0;
  min-height: 60px;
  margin-top: -8px;
  padding: 8px 0;
  background: var(--background);
}

.selection:not(:has([name='installId']:checked)) .selection-active,
.selection:has([name='installId']:checked) .selection-idle {
  display: none;
}

.selection tr:has([name='installId']:checked) {
  background: var(--primary-container);
}

.check {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 8px;
  cursor: pointer;
}

.table :is(th, td).select-cell {
  width: 52px;
  min-width: 0;
  padding: 0;
}

/* The label is above the link that covers the row. */
.select-cell label {
  position: relative;
  z-index: 1;
  display: grid;
  place-items: center;
  width: 52px;
  min-height: 44px;
  cursor: pointer;
}

.table .select-cell + * {
  min-width: 140px;
  padding-left: 0;
}

.sort-link {
  display: inline-block;
  margin: -12px 0;
  padding: 12px 0;
  color: inherit;
  text-decoration: none;
}

[aria-sort] .sort-link,
.sort-link:hover {
  color: var(--text);
}

.menu {
  position: relative;
}

.menu > summary {
  list-style: none;
}

.menu > .card {
  position: absolute;
  z-index: 4;
  top: calc(100% + 4px);
  right: 0;
  width: 280px;
  padding: 4px;
  box-shadow: 0 8px 24px rgb(0 0 0 / 20%);
}

.menu a {
  display: block;
  padding: 8px 12px;
  border-radius: var(--radius-small);
  color: inherit;
  text-decoration: none;
}

.menu a:hover {
  background: var(--primary-container);
}

.menu small {
  display: block;
  color: var(--text-muted);
}

.move-modes:has([value='days']:checked) .move-date,
.move-modes:has([value='date']:checked) .move-days {
  display: none;
}

@media (width < 860px) {
  .table :is(th, td).select-cell,
  .select-cell label {
    width: 44px;
  }

  .table .select-cell + * {
    min-width: 120px;
  }

  .filters .filters-search {
    flex-basis: 100%;
  }

  .filters .field:has([type='date']) {
    flex-grow: 1;
  }
}

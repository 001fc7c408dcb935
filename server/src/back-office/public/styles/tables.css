.table-scroll {
  position: relative;
  overflow-x: auto;
  border-radius: inherit;
}
.table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
}
.table :is(th, td) {
  padding: 12px;
  text-align: left;
}
.table :is(th, td):first-child {
  padding-left: 20px;
}
.table :is(th, td):last-child {
  padding-right: 20px;
}
.table thead th {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.table tbody tr {
  position: relative;
  border-top: 1px solid var(--border);
}
/* A name with no spaces wraps, and ordinary words keep enough width not to. */
.table td:where(:not(.nowrap, .align-end, :has(> .chip, > .button))) {
  min-width: 6rem;
  overflow-wrap: anywhere;
}
.table small {
  display: block;
  color: var(--text-muted);
  font-size: 0.875rem;
}
.table .align-end {
  text-align: right;
}

/* The link covers its row, so that the row has one tab stop and a large target. */
.row-link {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}
.table tr:has(.row-link):hover {
  background: color-mix(in srgb, var(--primary-container) 45%, transparent);
}
.table td a:not(.row-link) {
  position: relative;
  z-index: 1;
}
.pagination {
  display: flex;
  justify-content: flex-end;
  gap: 8px;
}

@media (width < 860px) {
  .table :is(th, td) {
    padding-inline: 6px;
  }
  .table :is(th, td):last-child {
    padding-right: 12px;
  }
  .table td:first-child {
    min-width: 180px;
  }
}

.table td.email-cell {
  min-width: 15rem;
}

.table-fixed {
  min-width: 600px;
  table-layout: fixed;
}

.import-group > summary {
  list-style: none;
  cursor: pointer;
}
.import-group > summary::-webkit-details-marker {
  display: none;
}
.import-group:not([open]) > summary {
  border-bottom: 0;
}
.import-group > summary h2 {
  flex: 1;
}
.import-group > summary::after {
  width: 8px;
  height: 8px;
  margin: 0 4px;
  border: solid var(--text-muted);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
  content: '';
}
.import-group[open] > summary::after {
  rotate: 225deg;
}
.import-result {
  width: 28%;
  min-width: 240px;
}
.import-group td:first-child {
  min-width: 200px;
}
.import-summary > .media {
  flex: 1 1 360px;
}

@media (width < 860px) {
  .import-group td:first-child {
    min-width: 136px;
  }
  .import-result {
    min-width: 220px;
  }
}

.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(132px, 1fr));
  gap: 12px;
}

.figure {
  display: grid;
  align-content: space-between;
  padding: 14px clamp(12px, 1.6vw, 20px);
  color: inherit;
  text-decoration: none;
}

.figure:hover {
  border-color: var(--primary);
}

.figure strong {
  color: var(--tone, inherit);
  font-size: 1.875rem;
  font-weight: 700;
  line-height: 1.3;
}

.figure-empty {
  line-height: 2.4375rem;
}

.overview-row,
.overview-pair {
  display: grid;
  gap: 16px;
}

.overview-row {
  grid-template-columns: minmax(0, 5fr) minmax(0, 3fr);
}

.overview-pair {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}

.overview-row {
  --bar-scheduled: light-dark(#b4cbe6, #36506e);
}

.legend::before {
  display: inline-block;
  width: 11px;
  height: 11px;
  margin-right: 6px;
  border-radius: 2px;
  background: var(--bar-scheduled);
  content: '';
}

.legend-approved::before {
  background: var(--primary);
}

.chart {
  display: flex;
  gap: clamp(2px, 0.8vw, 10px);
  padding: 0;
  list-style: none;
}

.chart-dense {
  gap: 2px;
}

.chart li {
  flex: 1 1 0;
  min-width: 0;
}

.chart a {
  display: block;
  border-radius: 5px;
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
  text-decoration: none;
  white-space: nowrap;
  outline-offset: -3px;
}

.chart-dense a {
  font-size: 0.6875rem;
}

.chart a:hover {
  background: var(--background);
}

.chart a[aria-current] {
  color: var(--text);
  font-weight: 700;
}

.chart svg {
  display: block;
  width: 100%;
  height: 200px;
  margin-bottom: 6px;
  border-bottom: 1px solid var(--border);
  fill: currentcolor;
  text-anchor: middle;
}

.bar-scheduled {
  fill: var(--bar-scheduled);
}

.bar-approved {
  fill: var(--primary);
}

.chart-table summary {
  width: fit-content;
  margin-bottom: -8px;
  padding: 8px 0;
  color: var(--primary);
  cursor: pointer;
}

.need {
  padding: 12px 20px;
  color: inherit;
  text-decoration: none;
}

.need + .need {
  border-top: 1px solid var(--border);
}

.need > :nth-child(2) {
  flex: 1;
}

.need small {
  display: block;
  font-size: 0.875rem;
}

.need > .icon {
  color: var(--text-muted);
}

.need:hover,
.ranking a:hover {
  background: var(--background);
}

.ranking {
  max-height: 440px;
  margin: 0 -8px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.ranking a {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 26% 88px;
  align-items: center;
  gap: 12px;
  min-height: 36px;
  padding: 4px 8px;
  border-radius: var(--radius-small);
  color: inherit;
  font-size: 0.9375rem;
  text-decoration: none;
  outline-offset: -3px;
}

.ranking progress {
  width: 100%;
}

.ranking strong {
  text-align: right;
  white-space: nowrap;
}

@media (width < 960px) {
  .overview-row,
  .overview-pair {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media (width < 560px) {
  .chart a {
    font-size: 0.6875rem;
    white-space: normal;
    overflow-wrap: normal;
  }
}

.question {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 300px;
}

.question > dl {
  align-content: start;
  border-left: 1px solid var(--border);
}

@media (width < 1180px) {
  .question {
    grid-template-columns: minmax(0, 1fr);
  }

  .question > dl {
    border-top: 1px solid var(--border);
    border-left: 0;
  }
}

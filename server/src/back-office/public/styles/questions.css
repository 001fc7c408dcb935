.question {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 300px;
}

.question > dl {
  align-content: start;
  border-left: 1px solid var(--border);
}

@media (width < 960px) {
  .question {
    grid-template-columns: minmax(0, 1fr);
  }

  .question > dl {
    border-top: 1px solid var(--border);
    border-left: 0;
  }
}

.message {
  display: grid;
  gap: 6px;
  align-self: flex-start;
  max-width: 85%;
  border-bottom-left-radius: 4px;
}
.message-team {
  align-self: flex-end;
  border-radius: var(--radius) var(--radius) 4px;
  background: var(--primary-container);
}

.photo-input:has(:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.lesson {
  margin-block: 8px;
}
.lesson-choices {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 8px;
}
.lesson:not(:has([value='passage']:checked)) .lesson-passage,
.lesson:not(:has([value='reply']:checked)) .lesson-reply,
.lesson:has([type='radio'][value='']:checked) .lesson-example {
  display: none;
}

.gap-question {
  display: flex;
  align-items: flex-start;
  justify-content: space-between;
  gap: 16px;
}
.gap-question small {
  display: block;
}

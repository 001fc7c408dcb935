.exceptions {
  padding: 0;
  list-style: none;
}

.exceptions > li {
  position: relative;
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  gap: 12px;
  padding: 12px 20px;
}

.exceptions > li > .icon {
  margin-top: 14px;
  color: var(--text-muted);
}

.exceptions > li + li {
  border-top: 1px solid var(--border);
}

.exceptions h3 {
  color: var(--text);
  font-size: 1rem;
}

.exceptions h3 a {
  color: inherit;
  text-decoration: none;
}

.exceptions h3 a:hover {
  text-decoration: underline;
}

.photos.attachments {
  grid-template-columns: repeat(auto-fill, 120px);
}

.check.follow-up {
  padding: 0;
}

.follow-up input {
  flex: none;
}

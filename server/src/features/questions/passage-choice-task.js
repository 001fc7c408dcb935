import { listPassageExcerpts, splitPassages } from '../../../domain/guide-search/index.js';

// This parses every section of the guide, so it runs in a worker.

export function getPassageChoices(sections) {
  return sections.map(({ id, title, body }) => {
    const passages = splitPassages(body);
    const excerpts = listPassageExcerpts(passages);
    const choices = passages.flatMap(({ kind, text }, index) =>
      kind === 'heading' || text === '' ? [] : { text, excerpt: excerpts[index] },
    );
    return { id, title, passages: choices };
  });
}

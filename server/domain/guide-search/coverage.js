/** Whether `terms` contains a query term or one of its alternatives. */
export function hasTerm(terms, { term, alternatives }) {
  return terms.has(term) || alternatives.some((alternative) => terms.has(alternative));
}

/**
 * Returns the share of the query's weight that `terms` contains, from 0 to 1.
 * @param {import('./query.js').Query} query
 * @param {{ has: (term: string) => boolean }} terms
 */
export function measureCoverage(query, terms) {
  let coveredWeight = 0;
  for (const queryTerm of query.terms) {
    const { term, weight, alternativeShare } = queryTerm;
    if (hasTerm(terms, queryTerm))
      coveredWeight += weight * (terms.has(term) ? 1 : alternativeShare);
  }
  return coveredWeight / query.totalWeight;
}

/** Collects the values of a statement that is built from optional parts. */
export function createParameters() {
  const values = [];
  return {
    values,
    /** Appends `value`, and returns its placeholder, such as `$3`. */
    add: (value) => `$${values.push(value)}`,
  };
}

/** Joins the conditions that are not falsy with AND. */
export function joinConditions(conditions) {
  return (
    conditions
      .filter(Boolean)
      .map((condition) => `(${condition})`)
      .join(' AND ') || 'true'
  );
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats a count with its noun, such as "1 device" or "1,200 serials". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
  return `${count.toLocaleString('en')} ${count === 1 ? singularNoun : pluralNoun}`;
}

export function formatMegabytes(bytes) {
  return `${bytes / 1024 / 1024} MB`;
}

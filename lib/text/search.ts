function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.,]/g, '')
    .toLowerCase();
}

/** Whether every word of `query` occurs in `fields`, ignoring case, accents and punctuation. */
export function matchesSearch(query: string, fields: string[]): boolean {
  // "St" and "Saint" find each other.
  const text = normalizeText(fields.join(' ')).replace(/\b(st|saint) /g, 'st saint ');
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => text.includes(word));
}

import { ABBREVIATIONS, listPlainWords } from './address';

/** `word`, its postal abbreviation, and every word that has the same one. */
function listSpellings(word: string): string[] {
  const abbreviation = ABBREVIATIONS.get(word) ?? word;
  const fullWords = [...ABBREVIATIONS.keys()].filter(
    (key) => ABBREVIATIONS.get(key) === abbreviation,
  );
  return [word, abbreviation, ...fullWords];
}

/**
 * Whether every word of `query` occurs in `fields`, ignoring case, accents and punctuation.
 * A word and its postal abbreviation, such as "Street" and "St", find each other.
 */
export function matchesSearch(query: string, fields: string[]): boolean {
  const text = listPlainWords(fields.join(' ')).flatMap(listSpellings).join(' ');
  return listPlainWords(query).every((word) => text.includes(word));
}

import { ABBREVIATIONS, listPlainWords } from './address';
import { getStateName } from './states';

const MUNICIPAL_PREFIX = /^\s*(the\s+)?(city|town|village)\s+of\b/i;
const COUNTRY = /\b(usa|united states( of america)?)\s*$/i;
/** Whole or partly typed. It follows a city or state, because alone it identifies no city here. */
const ZIP_CODE = /(\D)[\s,]+\d[\d-]*[\s,]*$/;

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

/** Like `matchesSearch`, and also accepts a city as it is written on a letter or a form. */
export function matchesCitySearch(query: string, city: { name: string; state: string }): boolean {
  const cityQuery = query
    .trim()
    .replace(/(\w\w)\./g, '$1 ')
    .replace(MUNICIPAL_PREFIX, '')
    .replace(COUNTRY, '')
    .replace(ZIP_CODE, '$1');
  return matchesSearch(cityQuery, [city.name, city.state, getStateName(city.state)]);
}

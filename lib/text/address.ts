import { z } from 'zod';

/** The Census geocoder's limit, which the server enforces too. */
const MAX_ADDRESS_LENGTH = 100;

/** Puts a typed or pasted address on one line. */
export const addressSchema = z
  .string()
  .trim()
  .overwrite((text) =>
    text
      .replace(/[\r\n]+/g, ', ')
      .replace(/\s+/g, ' ')
      .replace(/( ?,)+/g, ','),
  )
  .min(1, 'Enter the street address, city and state.')
  .max(MAX_ADDRESS_LENGTH, `An address can have up to ${MAX_ADDRESS_LENGTH} characters.`);

/** The comma-separated parts of `address`, without empty ones. */
export function listAddressLines(address: string): string[] {
  return address
    .split(',')
    .map((line) => line.trim())
    .filter(Boolean);
}

/** "100 Sample St" of "100 Sample St, Sampleton, MI". Empty for an empty `address`. */
export function getStreetLine(address: string): string {
  return listAddressLines(address).at(0) ?? '';
}

const STREET_TYPES = {
  street: 'st',
  avenue: 'ave',
  road: 'rd',
  drive: 'dr',
  lane: 'ln',
  court: 'ct',
  boulevard: 'blvd',
  place: 'pl',
  circle: 'cir',
  terrace: 'ter',
  trail: 'trl',
  parkway: 'pkwy',
  highway: 'hwy',
  square: 'sq',
  way: 'way',
};
const DIRECTIONS = {
  north: 'n',
  south: 's',
  east: 'e',
  west: 'w',
  northeast: 'ne',
  northwest: 'nw',
  southeast: 'se',
  southwest: 'sw',
};

/** The postal abbreviation of each word that has one, in lower case. */
export const ABBREVIATIONS: ReadonlyMap<string, string> = new Map(
  Object.entries({ ...STREET_TYPES, ...DIRECTIONS, saint: 'st', mount: 'mt', fort: 'ft' }),
);

/** The words of `text` in lower case, without accents or punctuation. */
export function listPlainWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);
}

export function listAddressWords(address: string): string[] {
  return listPlainWords(address).map((word) => ABBREVIATIONS.get(word) ?? word);
}

/** Whether the two spell one address. One may stop short of the other's city, state or ZIP code. */
export function isSameAddress(a: string, b: string): boolean {
  const [shorter, longer] = [a, b].map(listAddressWords).sort((x, y) => x.length - y.length);
  const streetWordCounts = [a, b].map((address) => listAddressWords(getStreetLine(address)).length);
  const hasCommas = a.includes(',') && b.includes(',');
  if (hasCommas && streetWordCounts[0] !== streetWordCounts[1]) return false;
  return shorter.length > 1 && shorter.every((word, index) => word === longer[index]);
}

/** A number that starts a text, unless it is a fence's height, as in "6 ft" or "4'". */
const HOUSE_NUMBER_PATTERN = /^(?!\d{1,2}(\.\d+)?[\s-]*(ft\b|foot\b|feet\b|['’]))\d/i;

/** Whether `text` is only a house number and a street, such as "100 Sample St" or "8 Elm Avenue NW". */
export function isStreetAddress(text: string): boolean {
  const words = listAddressWords(text);
  if (Object.values(DIRECTIONS).includes(words.at(-1) ?? '')) words.pop();
  return (
    HOUSE_NUMBER_PATTERN.test(text) && Object.values(STREET_TYPES).includes(words.at(-1) ?? '')
  );
}

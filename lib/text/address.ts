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

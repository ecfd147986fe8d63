import { customAlphabet } from 'nanoid/non-secure';

/** Returns a random id that is safe in a route, a storage key and a file name. */
export const createId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 10);

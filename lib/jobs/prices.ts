import { z } from 'zod';

import { EMPTY_PRICES, type Prices } from '@/lib/materials/pricing';
import { type Preference, updatePreference } from '@/lib/storage/preferences';
import { roundNumber } from '@/lib/utils/numbers';

/** Version 1 held dollars. */
function convertToCents(value: unknown): Prices {
  const entries = Object.entries(z.record(z.string(), z.number()).parse(value));
  return Object.fromEntries(entries.map(([id, dollars]) => [id, roundNumber(dollars * 100, 0)]));
}

export const PRICES: Preference<Prices> = {
  name: 'prices',
  schema: z.record(z.string(), z.int().nonnegative()),
  defaultValue: EMPTY_PRICES,
  migrations: [convertToCents],
};

/** Saves cents by product id. Null removes the stored price. */
export function savePrices(changes: Partial<Record<string, number | null>>): void {
  const entries = Object.entries(changes).map(([id, unitCents]) => [id, unitCents ?? undefined]);
  updatePreference(PRICES, (prices) => ({ ...prices, ...Object.fromEntries(entries) }));
}

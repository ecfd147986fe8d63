import { EMPTY_PRICES, type Prices, pricesSchema } from '@/lib/materials/pricing';
import { type Preference, updatePreference } from '@/lib/storage/preferences';

export const PRICES: Preference<Prices> = {
  name: 'prices',
  schema: pricesSchema,
  defaultValue: EMPTY_PRICES,
};

/** A null `price` removes the stored one. */
export function savePrice(productId: string, price: number | null): void {
  updatePreference(PRICES, (prices) => ({ ...prices, [productId]: price ?? undefined }));
}

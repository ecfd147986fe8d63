import DollarSign from 'lucide-react-native/icons/dollar-sign';

import type { FieldProps } from '@/components/ui/Field';
import { savePrice } from '@/lib/jobs/prices';
import { type FieldSchema, priceFieldSchema } from '@/lib/materials/fieldSchemas';
import type { Prices } from '@/lib/materials/pricing';
import { formatNumber } from '@/lib/text/format';

/** One field of a `NumberFormSheet`. */
export type NumberField<Value = number | null> = {
  props: FieldProps;
  initialText: string;
  schema: FieldSchema<Value>;
  /** Shares a row with its neighbor when there is room. */
  isHalfWidth?: boolean;
  onSave(value: Value): void;
};

export function createPriceField(
  productId: string,
  prices: Prices,
  props: FieldProps,
): NumberField {
  const price = prices[productId];
  return {
    props: { icon: DollarSign, placeholder: 'No price', ...props },
    initialText: price === undefined ? '' : formatNumber(price, 2),
    schema: priceFieldSchema,
    onSave: (value) => savePrice(productId, value),
  };
}

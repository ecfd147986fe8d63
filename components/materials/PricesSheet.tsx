import DollarSign from 'lucide-react-native/icons/dollar-sign';
import type { ReactElement } from 'react';

import type { FieldProps } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { savePrices } from '@/lib/jobs/prices';
import { priceFieldSchema } from '@/lib/materials/fieldSchemas';
import { listPriceEntries, type Prices } from '@/lib/materials/pricing';
import type { Takeoff } from '@/lib/materials/takeoff';
import { formatCents } from '@/lib/text/format';

import { type NumberField, NumberFormSheet } from './NumberFormSheet';

/** Without the dollar sign, which the field shows as its icon. */
export function formatPriceInput(cents: number): string {
  return formatCents(cents).replace('$', '');
}

export function createPriceField(unitCents: number | undefined, props: FieldProps): NumberField {
  return {
    props: { icon: DollarSign, ...props },
    initialText: unitCents === undefined ? '' : formatPriceInput(unitCents),
    schema: priceFieldSchema,
  };
}

type Props = { takeoff: Takeoff; prices: Prices; onClose: () => void };

export function PricesSheet({ takeoff, prices, onClose }: Props): ReactElement {
  const fields = listPriceEntries(takeoff).map(({ productId, label, styleName, isOptional }) => [
    productId,
    {
      ...createPriceField(prices[productId], {
        label,
        placeholder: isOptional ? 'Optional' : 'Each',
      }),
      detail: styleName,
    },
  ]);
  return (
    <NumberFormSheet<Record<string, number | null>>
      title="Prices"
      layout="list"
      fields={Object.fromEntries(fields)}
      onSave={savePrices}
      onClose={onClose}
      header={<Text color="textMuted">Biggest costs first. Kept for all your jobs.</Text>}
    />
  );
}

import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { getLaborProductId, type Prices } from '@/lib/materials/pricing';
import type { Takeoff } from '@/lib/materials/takeoff';
import { getMaterial } from '@/lib/model/catalog';

import { createPriceField } from './numberField';
import { NumberFormSheet } from './NumberFormSheet';

type Props = { takeoff: Takeoff; prices: Prices; onClose: () => void };

export function PricesSheet({ takeoff, prices, onClose }: Props): ReactElement {
  const namesByProductId = new Map(takeoff.lines.map(({ productId, name }) => [productId, name]));
  const fields = [
    createPriceField(getLaborProductId(takeoff.materialId), prices, {
      label: 'Labor',
      suffix: 'per foot',
    }),
    ...[...namesByProductId].map(([productId, label]) =>
      createPriceField(productId, prices, { label, suffix: 'each' }),
    ),
  ];
  return (
    <NumberFormSheet
      title={`${getMaterial(takeoff.materialId).name} prices`}
      fields={fields}
      onClose={onClose}
    >
      <Text color="textMuted">
        Fill in the ones you know. They stay on this device and apply to all your jobs.
      </Text>
    </NumberFormSheet>
  );
}

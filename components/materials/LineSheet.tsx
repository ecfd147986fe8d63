import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { savePrices } from '@/lib/jobs/prices';
import { saveQuantity } from '@/lib/jobs/takeoffEdits';
import { quantityFieldSchema } from '@/lib/materials/fieldSchemas';
import { isOverrideStale } from '@/lib/materials/overrides';
import type { Prices } from '@/lib/materials/pricing';
import type { TakeoffLine } from '@/lib/materials/takeoff';
import { formatNumber } from '@/lib/text/format';
import { joinUnits } from '@/lib/text/joinUnits';

import { NumberFormSheet } from './NumberFormSheet';
import { createPriceField } from './PricesSheet';

type Props = { jobId: string; line: TakeoffLine; prices: Prices; onClose: () => void };
type Values = { quantity: number; unitCents: number | null };

export function LineSheet({ jobId, line, prices, onClose }: Props): ReactElement {
  const isStale = isOverrideStale(line);
  const saveLine = ({ quantity, unitCents }: Partial<Values>): void => {
    if (quantity !== undefined || isStale) saveQuantity(jobId, line, quantity ?? line.quantity);
    if (unitCents !== undefined) savePrices({ [line.productId]: unitCents });
  };
  const hint = `The plan needs ${formatNumber(line.computedQuantity, 0)}`;
  return (
    <NumberFormSheet<Values>
      title={joinUnits(line.name)}
      fields={{
        quantity: {
          props: { label: 'Quantity', hint, inputMode: 'numeric' },
          initialText: String(line.quantity),
          schema: quantityFieldSchema,
        },
        unitCents: createPriceField(prices[line.productId], {
          label: 'Price each',
          hint: 'Kept for all your jobs',
        }),
      }}
      onSave={saveLine}
      onClose={onClose}
      header={
        <>
          <Text color="textMuted">{line.detail}</Text>
          {isStale && (
            <Notice
              tone="check"
              icon={TriangleAlert}
              title="The plan has changed"
              message="Save to keep your quantity, or enter a new one."
            />
          )}
        </>
      }
    />
  );
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { saveQuantity } from '@/lib/jobs/takeoffEdits';
import { quantityFieldSchema } from '@/lib/materials/fieldSchemas';
import type { Prices } from '@/lib/materials/pricing';
import { describeOverride, isOverrideStale, type TakeoffLine } from '@/lib/materials/takeoff';
import { formatNumber } from '@/lib/text/format';

import { createPriceField, type NumberField } from './numberField';
import { NumberFormSheet } from './NumberFormSheet';

type Props = { jobId: string; line: TakeoffLine; prices: Prices; onClose: () => void };

export function LineSheet({ jobId, line, prices, onClose }: Props): ReactElement {
  const computedText = formatNumber(line.computedQuantity, 0);
  const quantityField: NumberField<number> = {
    props: { label: 'Quantity', hint: `The plan needs ${computedText}`, inputMode: 'numeric' },
    initialText: String(line.quantity),
    schema: quantityFieldSchema,
    onSave: (quantity) => saveQuantity(jobId, line, quantity),
  };
  const priceField = createPriceField(line.productId, prices, {
    label: 'Price each',
    hint: 'Kept for all your jobs',
  });
  const resetAction = {
    label: `Reset to ${computedText}`,
    onPress: () => saveQuantity(jobId, line, line.computedQuantity),
  };
  return (
    <NumberFormSheet
      title={line.name}
      fields={[quantityField, priceField].map((field) => ({ ...field, isHalfWidth: true }))}
      onClose={onClose}
      secondaryAction={line.override ? resetAction : undefined}
    >
      <Text color="textMuted">{line.detail}</Text>
      {isOverrideStale(line) && (
        <Notice
          tone="check"
          icon={TriangleAlert}
          title="The plan has changed"
          message={`${describeOverride(line)}.`}
        >
          <TextLink
            label={`Keep ${formatNumber(line.quantity, 0)}`}
            onPress={() => saveQuantity(jobId, line, line.quantity)}
          />
        </Notice>
      )}
    </NumberFormSheet>
  );
}

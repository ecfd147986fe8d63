import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { NumberFormSheet } from '@/components/materials/NumberFormSheet';
import { createPriceField, formatPriceInput } from '@/components/materials/PricesSheet';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { priceFieldSchema, shareFieldSchema } from '@/lib/materials/fieldSchemas';
import { type Discount, MAX_EXTRA_LINE_LENGTH } from '@/lib/model/quote';
import { cleanText } from '@/lib/text/cleanText';
import { createId } from '@/lib/utils/createId';

import type { QuoteSheetProps } from '../useQuoteEditor';
import { createPercentField } from './createPercentField';

const extraLineFormSchema = z.object({
  description: z
    .string()
    .transform(cleanText)
    .pipe(
      z
        .string()
        .min(1, 'Say what the line is for.')
        .max(MAX_EXTRA_LINE_LENGTH, `Use up to ${MAX_EXTRA_LINE_LENGTH} characters.`),
    ),
  amountCents: priceFieldSchema,
});

export function ExtraLineSheet({
  editor: { quote, save },
  lineId,
  onClose,
}: QuoteSheetProps & { lineId?: string }): ReactElement {
  const { extraLines } = quote;
  const line = extraLines.find(({ id }) => id === lineId);
  const amountField = createPriceField(line?.amountCents ?? undefined, {
    label: 'Amount',
    hint: '0 prints as “Included”.',
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(extraLineFormSchema),
    defaultValues: { description: line?.description ?? '', amountCents: amountField.initialText },
  });
  const submitForm = handleSubmit((values) => {
    const lines = line
      ? extraLines.map((other) => (other === line ? { ...line, ...values } : other))
      : [...extraLines, { id: createId(), ...values }];
    save({ ...quote, extraLines: lines });
    onClose();
  });
  const deleteLine = (): void => {
    save({ ...quote, extraLines: extraLines.filter((other) => other !== line) }, 'Line deleted');
    onClose();
  };
  return (
    <Sheet
      title={line ? 'Line' : 'Add a line'}
      onSave={submitForm}
      onClose={onClose}
      footer={line && <Button label="Delete line" variant="destructive" onPress={deleteLine} />}
    >
      <FormField
        control={control}
        name="description"
        label="Description"
        placeholder="Clear brush"
        returnKeyType="next"
      />
      <FormField
        {...amountField.props}
        control={control}
        name="amountCents"
        inputMode="decimal"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}

export function PermitFeeSheet({
  editor: { quote, save },
  onClose,
}: QuoteSheetProps): ReactElement {
  const oldCents = quote.permitFee?.amountCents ?? null;
  const { cityFeeCents } = quote.options[0];
  const fieldProps =
    cityFeeCents === null
      ? { label: 'Fee', hint: 'The city’s fee is not on file.' }
      : {
          label: 'Fee',
          placeholder: formatPriceInput(cityFeeCents),
          hint: 'Leave it empty for the city’s fee.',
        };
  const removeFee = (): void => {
    save({ ...quote, permitFee: null }, 'Permit fee removed');
    onClose();
  };
  return (
    <NumberFormSheet<{ amountCents: number | null }>
      title={quote.permitFee ? 'Permit fee' : 'Add the permit fee'}
      fields={{ amountCents: createPriceField(oldCents ?? undefined, fieldProps) }}
      onSave={({ amountCents = oldCents }) => save({ ...quote, permitFee: { amountCents } })}
      onClose={onClose}
    >
      {quote.permitFee && (
        <Button label="Remove from the quote" variant="destructive" onPress={removeFee} />
      )}
    </NumberFormSheet>
  );
}

type DiscountValues = { amountCents: number | null; percent: number };

function createDiscount({ amountCents, percent }: DiscountValues): Discount | null {
  if (amountCents) return { kind: 'amount', amountCents };
  return percent > 0 ? { kind: 'percent', percent } : null;
}

export function DiscountSheet({ editor: { quote, save }, onClose }: QuoteSheetProps): ReactElement {
  const { discount } = quote;
  const values: DiscountValues = {
    amountCents: discount?.kind === 'amount' ? discount.amountCents : null,
    percent: discount?.kind === 'percent' ? discount.percent : 0,
  };
  return (
    <NumberFormSheet<DiscountValues>
      title="Discount"
      fields={{
        amountCents: createPriceField(values.amountCents ?? undefined, {
          label: 'Amount',
          placeholder: '0',
        }),
        percent: createPercentField('Or percent', values.percent, shareFieldSchema),
      }}
      validate={({ amountCents, percent }) =>
        amountCents && percent > 0
          ? { key: 'percent', message: 'Enter an amount or a percent, not both.' }
          : null
      }
      onSave={(changes) => save({ ...quote, discount: createDiscount({ ...values, ...changes }) })}
      onClose={onClose}
    >
      <Text variant="caption" color="textMuted">
        Before tax. Not on the permit fee.
      </Text>
    </NumberFormSheet>
  );
}

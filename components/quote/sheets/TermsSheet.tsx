import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { z } from 'zod';

import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { QUOTE_DEFAULTS } from '@/lib/jobs/company';
import {
  shareFieldSchema,
  taxFieldSchema,
  validDaysFieldSchema,
} from '@/lib/materials/fieldSchemas';
import { INITIAL_QUOTE_DEFAULTS, MAX_TERMS_LENGTH, MAX_TERMS_LINE_COUNT } from '@/lib/model/quote';
import { getPreference, updatePreference } from '@/lib/storage/preferences';
import { formatNumber } from '@/lib/text/format';

import type { QuoteSheetProps } from '../useQuoteEditor';
import { createPercentField } from './createPercentField';

// At the default text size.
const MIN_FIELD_WIDTH = 100;
const MIN_TERMS_HEIGHT = 124;

const formSchema = z.object({
  taxPercent: taxFieldSchema,
  depositPercent: shareFieldSchema,
  validDays: validDaysFieldSchema,
  text: z
    .string()
    .trim()
    .max(MAX_TERMS_LENGTH, `Use up to ${formatNumber(MAX_TERMS_LENGTH, 0)} characters.`)
    .refine(
      (text) => text.split('\n').length <= MAX_TERMS_LINE_COUNT,
      `Use up to ${MAX_TERMS_LINE_COUNT} lines.`,
    ),
});

function hasSavedTerms(): boolean {
  const { terms } = getPreference(QUOTE_DEFAULTS);
  return JSON.stringify(terms) !== JSON.stringify(INITIAL_QUOTE_DEFAULTS.terms);
}

export function TermsSheet({ editor: { quote, save }, onClose }: QuoteSheetProps): ReactElement {
  const { taxPercent, depositPercent, validDays, text } = quote.terms;
  const { fontScale } = useWindowDimensions();
  // One client's terms must not replace the usual ones unasked.
  const [isRemembered, setIsRemembered] = useState(() => !hasSavedTerms());
  const tax = createPercentField('Tax', taxPercent, taxFieldSchema);
  const deposit = createPercentField('Deposit', depositPercent, shareFieldSchema);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      taxPercent: tax.initialText,
      depositPercent: deposit.initialText,
      validDays: String(validDays),
      text,
    },
  });
  const submitForm = handleSubmit((terms) => {
    save({ ...quote, terms });
    if (isRemembered) updatePreference(QUOTE_DEFAULTS, (defaults) => ({ ...defaults, terms }));
    onClose();
  });
  const numberFields = [
    { name: 'taxPercent', ...tax.props },
    { name: 'depositPercent', ...deposit.props },
    { name: 'validDays', label: 'Valid for', suffix: 'days' },
  ] as const;
  return (
    <Sheet title="Tax and terms" onSave={submitForm} onClose={onClose}>
      <Row gap="md" isWrapping style={styles.fields}>
        {numberFields.map((field) => (
          <View key={field.name} style={[styles.field, { width: MIN_FIELD_WIDTH * fontScale }]}>
            <FormField
              {...field}
              control={control}
              inputMode="decimal"
              returnKeyType="next"
              selectTextOnFocus
            />
          </View>
        ))}
      </Row>
      <FormField
        control={control}
        name="text"
        label="Terms"
        placeholder="Payment, warranty, schedule"
        multiline
        style={{ minHeight: MIN_TERMS_HEIGHT * fontScale }}
      />
      <SwitchRow title="Use for my next quotes" value={isRemembered} onChange={setIsRemembered} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, maxWidth: '100%' },
});

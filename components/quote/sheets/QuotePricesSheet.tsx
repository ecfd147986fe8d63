import type { ReactElement } from 'react';

import { NumberFormSheet } from '@/components/materials/NumberFormSheet';
import { createPriceField } from '@/components/materials/PricesSheet';
import { Text } from '@/components/ui/Text';
import { QUOTE_DEFAULTS } from '@/lib/jobs/company';
import { PRICES, savePrices } from '@/lib/jobs/prices';
import { markupFieldSchema } from '@/lib/materials/fieldSchemas';
import {
  changeQuotePrices,
  getQuoteRates,
  listQuotePriceEntries,
} from '@/lib/materials/quote/pricing';
import { getPreference, updatePreference } from '@/lib/storage/preferences';

import type { QuoteSheetProps } from '../useQuoteEditor';
import { createPercentField } from './createPercentField';

const HINTS = {
  per_foot: 'What your client pays, installed. Kept for your next quotes.',
  materials: 'Your client never sees these costs. Kept for your next quotes.',
};

export function QuotePricesSheet({ editor, onClose }: QuoteSheetProps): ReactElement {
  const { job, quote, rates, save } = editor;
  const { pricingMethod } = quote;
  const priceFields = listQuotePriceEntries(job, quote, rates).map(
    ({ productId, label, styleName, unit, unitCents }) => [
      productId,
      {
        ...createPriceField(unitCents, {
          label,
          placeholder: unit === 'foot' ? 'Per foot' : 'Each',
        }),
        detail: styleName,
      },
    ],
  );
  const markupField = createPercentField(
    'Markup',
    getQuoteRates(quote, rates).markupPercent,
    markupFieldSchema,
  );

  const saveChanges = ({ markup, ...prices }: Partial<Record<string, number | null>>): void => {
    const markupPercent = markup ?? undefined;
    savePrices(prices);
    updatePreference(QUOTE_DEFAULTS, (defaults) => ({
      ...defaults,
      pricingMethod,
      markupPercent: markupPercent ?? defaults.markupPercent,
    }));
    const savedRates = { ...rates, prices: getPreference(PRICES) };
    const undoMessage = quote.costs ? undefined : 'Priced again with your prices';
    save(changeQuotePrices(job, quote, { prices, markupPercent }, savedRates), undoMessage);
  };
  return (
    <NumberFormSheet<Record<string, number | null>>
      title="Prices"
      layout="list"
      fields={{
        ...(pricingMethod === 'materials' && {
          markup: { ...markupField, detail: 'On materials and labor' },
        }),
        ...Object.fromEntries(priceFields),
      }}
      onSave={saveChanges}
      onClose={onClose}
      header={<Text color="textMuted">{HINTS[pricingMethod]}</Text>}
    />
  );
}

import type { ReactElement } from 'react';

import type { QuoteRow } from '@/lib/materials/quote/totals';

import type { QuoteSheetProps } from '../useQuoteEditor';
import { DiscountSheet, ExtraLineSheet, PermitFeeSheet } from './lineSheets';
import { OptionSheet } from './OptionSheet';
import { ClientSheet, CompanySheet } from './peopleSheets';
import { QuotePricesSheet } from './QuotePricesSheet';
import { StatusSheet } from './StatusSheet';
import { TermsSheet } from './TermsSheet';

/** Without an id, `option` and `extra` add one. */
export type OpenSheet =
  | { kind: keyof typeof SIMPLE_SHEETS }
  | { kind: 'option'; optionId?: string }
  | { kind: 'extra'; lineId?: string };

const SIMPLE_SHEETS = {
  prices: QuotePricesSheet,
  permit: PermitFeeSheet,
  discount: DiscountSheet,
  terms: TermsSheet,
  status: StatusSheet,
  client: ClientSheet,
  company: CompanySheet,
};

/** The sheet that sets the amount of `row`. */
export function getRowSheet({ kind, key }: QuoteRow): OpenSheet {
  if (kind === 'extra') return { kind, lineId: key };
  if (kind === 'permit' || kind === 'discount') return { kind };
  return { kind: kind === 'tax' ? 'terms' : 'prices' };
}

type Props = QuoteSheetProps & { sheet: OpenSheet; onSelectOption: (optionId: string) => void };

export function SheetHost({ sheet, onSelectOption, ...props }: Props): ReactElement {
  if (sheet.kind === 'option')
    return <OptionSheet {...props} optionId={sheet.optionId} onSaved={onSelectOption} />;
  if (sheet.kind === 'extra') return <ExtraLineSheet {...props} lineId={sheet.lineId} />;
  const SimpleSheet = SIMPLE_SHEETS[sheet.kind];
  return <SimpleSheet {...props} />;
}

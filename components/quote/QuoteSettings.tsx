import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Building2 from 'lucide-react-native/icons/building-2';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Stamp from 'lucide-react-native/icons/stamp';
import Tag from 'lucide-react-native/icons/tag';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getQuoteRates, repriceQuote } from '@/lib/materials/quote/pricing';
import type { Contractor } from '@/lib/model/people';
import type { PricingMethod, Quote, QuoteTerms } from '@/lib/model/quote';
import { getClient } from '@/lib/permit/contacts';
import { cleanText } from '@/lib/text/cleanText';
import { formatCents, formatCount, formatPercent } from '@/lib/text/format';

import type { OpenSheet } from './sheets/SheetHost';
import type { QuoteEditor } from './useQuoteEditor';

const METHODS = [
  { label: 'Per foot', value: 'per_foot' },
  { label: 'Cost plus markup', value: 'materials' },
] as const;

function describeDiscount({ discount }: Quote): string {
  if (!discount) return 'None';
  return discount.kind === 'amount'
    ? formatCents(discount.amountCents)
    : formatPercent(discount.percent);
}

function describeTerms({ taxPercent, depositPercent, validDays }: QuoteTerms): string {
  return [
    taxPercent > 0 ? `${formatPercent(taxPercent)} tax` : 'No tax',
    depositPercent > 0 ? `${formatPercent(depositPercent)} deposit` : 'no deposit',
    formatCount(validDays, 'day'),
  ].join(', ');
}

type Props = { editor: QuoteEditor; company: Contractor; onOpenSheet: (sheet: OpenSheet) => void };

export function QuoteSettings({ editor, company, onOpenSheet }: Props): ReactElement {
  const { job, quote, rates, save } = editor;
  const changeMethod = (pricingMethod: PricingMethod): void => {
    if (pricingMethod === quote.pricingMethod) return;
    const undoMessage = quote.costs ? undefined : 'Priced again with your prices';
    save(repriceQuote(job, { ...quote, pricingMethod }, rates), undoMessage);
  };
  const pricesText =
    quote.pricingMethod === 'materials'
      ? `Materials and labor, plus ${formatPercent(getQuoteRates(quote, rates).markupPercent)}`
      : 'Each foot and gate, installed';
  return (
    <>
      <Section title="Pricing">
        <SegmentedControl
          label="Pricing"
          options={METHODS}
          value={quote.pricingMethod}
          onChange={changeMethod}
        />
        <ListCard>
          <ListRow
            title="Prices"
            detail={pricesText}
            icon={Tag}
            onPress={() => onOpenSheet({ kind: 'prices' })}
          />
          <ListRow
            title="Permit fee"
            detail={quote.permitFee ? 'On the quote' : 'Not on the quote'}
            icon={Stamp}
            onPress={() => onOpenSheet({ kind: 'permit' })}
          />
          <ListRow
            title="Discount"
            detail={describeDiscount(quote)}
            icon={BadgePercent}
            onPress={() => onOpenSheet({ kind: 'discount' })}
          />
          <ListRow
            title="Tax and terms"
            detail={describeTerms(quote.terms)}
            icon={ScrollText}
            onPress={() => onOpenSheet({ kind: 'terms' })}
          />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          title="Client"
          detail={getClient(job).name || 'Add a name'}
          icon={User}
          onPress={() => onOpenSheet({ kind: 'client' })}
        />
        <ListRow
          title="Your company"
          detail={cleanText(company.name) || 'Name, contacts and logo'}
          icon={Building2}
          onPress={() => onOpenSheet({ kind: 'company' })}
        />
      </ListCard>
    </>
  );
}

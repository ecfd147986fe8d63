import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { TextLink } from '@/components/ui/TextLink';
import { changeQuotePrices, listNewerPrices, updateQuotePlan } from '@/lib/materials/quote/pricing';
import { hasPlanChanged } from '@/lib/materials/quote/snapshot';
import { formatCount } from '@/lib/text/format';

import type { QuoteEditor } from './useQuoteEditor';

/** What has changed since the quote was priced. None of it changes the quote by itself. */
export function QuoteNotices({ editor }: { editor: QuoteEditor }): ReactElement {
  const { job, quote, rates, save } = editor;
  const prices = listNewerPrices(job, quote, rates);
  const priceCount = Object.keys(prices).length;
  return (
    <>
      {hasPlanChanged(job, quote) && (
        <Notice
          tone="check"
          icon={TriangleAlert}
          title="The plan has changed"
          message="This quote is for the plan as it was."
        >
          <TextLink
            label="Update the quote"
            onPress={() => save(updateQuotePlan(job, quote, rates), 'Updated to the current plan')}
          />
        </Notice>
      )}
      {priceCount > 0 && (
        <Notice
          tone="neutral"
          icon={Info}
          title={`${formatCount(priceCount, 'price has', 'prices have')} changed since this quote`}
        >
          <TextLink
            label="Use my current prices"
            onPress={() => save(changeQuotePrices(job, quote, { prices }, rates), 'Prices updated')}
          />
        </Notice>
      )}
      {quote.costs === null && (
        <Notice
          tone="neutral"
          icon={Info}
          title="This quote came without its costs"
          message="Whatever you price again uses your own prices."
        />
      )}
    </>
  );
}

import { useMemo } from 'react';

import { changeJobWithUndo } from '@/components/ui/undoToast';
import { QUOTE_DEFAULTS } from '@/lib/jobs/company';
import { PRICES } from '@/lib/jobs/prices';
import { saveQuote } from '@/lib/jobs/quoteEdits';
import { createQuote, type Rates } from '@/lib/materials/quote/pricing';
import { isSameOffer } from '@/lib/materials/quote/status';
import type { Job } from '@/lib/model/job';
import type { Quote } from '@/lib/model/quote';
import { usePreference } from '@/lib/storage/preferences';

export type QuoteEditor = {
  job: Job;
  /** The job's quote, or a new one that the first `save` stores. */
  quote: Quote;
  rates: Rates;
  /** With `undoMessage`, or when the quote becomes a draft again, it offers Undo. */
  save: (quote: Quote, undoMessage?: string) => void;
};

export type QuoteSheetProps = { editor: QuoteEditor; onClose: () => void };

/** Looking at Quote stores nothing, so a job has a quote only once the user has worked on one. */
export function useQuoteEditor(job: Job): QuoteEditor {
  const prices = usePreference(PRICES);
  const defaults = usePreference(QUOTE_DEFAULTS);
  const quote = useMemo(
    () => job.documents.quote ?? createQuote(job, prices, defaults),
    [job, prices, defaults],
  );
  const save = (nextQuote: Quote, undoMessage?: string): void => {
    const isRevised = quote.status !== 'draft' && !isSameOffer(quote, nextQuote);
    const message = [undoMessage, isRevised && 'The quote is a draft again']
      .filter(Boolean)
      .join('. ');
    if (message) changeJobWithUndo(job.id, message, () => saveQuote(job.id, nextQuote));
    else saveQuote(job.id, nextQuote);
  };
  return { job, quote, rates: { prices, markupPercent: defaults.markupPercent }, save };
}

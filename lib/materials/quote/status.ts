import type { Quote, QuoteStatus } from '@/lib/model/quote';
import { addDays, formatIsoDate, parseIsoDate } from '@/lib/text/dates';

import { calculateTotals } from './totals';

export type DisplayedStatus = QuoteStatus | 'expired';

export const STATUS_LABELS: Record<DisplayedStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  accepted: 'Accepted',
  declined: 'Declined',
  expired: 'Expired',
};

/** A draft is dated `today`. */
export function getIssueDate({ issueDate }: Quote, today: Date): Date {
  return parseIsoDate(issueDate ?? formatIsoDate(today));
}

/** The last day on which the quote is valid. */
export function getExpiryDate(quote: Quote, today: Date): Date {
  return addDays(getIssueDate(quote, today), quote.terms.validDays);
}

export function getDisplayedStatus(quote: Quote, today: Date): DisplayedStatus {
  const isExpired = formatIsoDate(today) > formatIsoDate(getExpiryDate(quote, today));
  return quote.status === 'sent' && isExpired ? 'expired' : quote.status;
}

/** `acceptedOptionId` applies to the status `accepted`. */
export function setStatus(
  quote: Quote,
  status: QuoteStatus,
  today: Date,
  acceptedOptionId = quote.options[0].id,
): Quote {
  return {
    ...quote,
    status,
    issueDate: status === 'draft' ? null : (quote.issueDate ?? formatIsoDate(today)),
    acceptedOptionId: status === 'accepted' ? acceptedOptionId : null,
  };
}

/** Whether the client would read the same address, options, lines, amounts and terms in both. */
export function isSameOffer(a: Quote, b: Quote): boolean {
  const serializeOffer = (quote: Quote): string =>
    JSON.stringify([
      quote.snapshot.addressText,
      quote.terms.text,
      quote.options.map((option) => [option.id, option.title, calculateTotals(quote, option)]),
    ]);
  return serializeOffer(a) === serializeOffer(b);
}

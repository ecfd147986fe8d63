import { z } from 'zod';

import { originSchema } from '@/lib/geometry/projection';

import { fenceSchema } from './fence';
import { fenceStyleSchema } from './fenceStyle';
import { siteSchema } from './site';

export const MAX_OPTION_COUNT = 3;
export const MAX_EXTRA_LINE_COUNT = 8;
export const MAX_EXTRA_LINE_LENGTH = 80;
export const MAX_TERMS_LENGTH = 1500;
export const MAX_TERMS_LINE_COUNT = 20;
export const MAX_VALID_DAYS = 365;

const QUOTE_STATUSES = ['draft', 'sent', 'accepted', 'declined'] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

const centsSchema = z.int().nonnegative();
const percentSchema = z.number().nonnegative();

const pricingMethodSchema = z.enum(['materials', 'per_foot']);
export type PricingMethod = z.infer<typeof pricingMethodSchema>;

/** A line as the client sees it. Its amount includes labor and markup. */
const quoteLineSchema = z.object({
  kind: z.enum(['fence', 'gates', 'tear_out']),
  /** Empty for tear-out. Lines with the same kind and style share a row across options. */
  styleId: z.string(),
  /** "6 ft white vinyl". Empty for tear-out. */
  styleName: z.string().default(''),
  /** How much: "66.0 ft" or "4 ft single gate". */
  description: z.string(),
  /** Null while `missingPriceLabels` is not empty. */
  amountCents: centsSchema.nullable(),
  missingPriceLabels: z.array(z.string()),
});

/** Replaces the plan's style that has the id of `style`. A null `heightFt` keeps the heights. */
const substitutionSchema = z.object({
  style: fenceStyleSchema,
  heightFt: z.number().positive().nullable(),
});

const quoteOptionSchema = z.object({
  id: z.string(),
  /** Null for the fence as drawn. */
  substitution: substitutionSchema.nullable(),
  title: z.string(),
  /** Stored, so that neither a later price nor a later takeoff changes the quote. */
  lines: z.array(quoteLineSchema),
  /** By the city's formula. Null when it is not on file. */
  cityFeeCents: centsSchema.nullable(),
});

/** Everything in a quote that the client must not see. */
const quoteCostsSchema = z.object({
  /** The price list's entries that the lines were computed from. */
  prices: z.record(z.string(), centsSchema),
  markupPercent: percentSchema,
});

const quoteTermsSchema = z.object({
  taxPercent: percentSchema,
  depositPercent: percentSchema,
  validDays: z.int().positive(),
  text: z.string(),
});

const extraLineSchema = z.object({
  id: z.string(),
  description: z.string(),
  /** Null blocks the total. */
  amountCents: centsSchema.nullable(),
});

const discountSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('amount'), amountCents: centsSchema }),
  z.object({ kind: z.literal('percent'), percent: percentSchema }),
]);

/** The plan that was priced, and the property that it is on. The pictures come from it too. */
const snapshotSchema = z.object({
  fence: fenceSchema,
  site: siteSchema.omit({ survey: true }),
  addressText: z.string().default(''),
  /** Identifies the county lot. Null without one. */
  origin: originSchema.nullable().default(null),
});

export const quoteSchema = z.object({
  status: z.enum(QUOTE_STATUSES),
  /** The local date on which it stopped being a draft. Null for a draft. */
  issueDate: z.iso.date().nullable(),
  acceptedOptionId: z.string().nullable(),
  snapshot: snapshotSchema,
  pricingMethod: pricingMethodSchema,
  /** Null in a job that was sent without its costs. */
  costs: quoteCostsSchema.nullable(),
  options: z.array(quoteOptionSchema).min(1).max(MAX_OPTION_COUNT),
  /** Null leaves the fee out. A null `amountCents` takes each option's `cityFeeCents`. */
  permitFee: z.object({ amountCents: centsSchema.nullable() }).nullable(),
  extraLines: z.array(extraLineSchema),
  discount: discountSchema.nullable(),
  terms: quoteTermsSchema,
});

/** What a new quote starts with. It is remembered across jobs. */
export const quoteDefaultsSchema = z.object({
  pricingMethod: pricingMethodSchema,
  markupPercent: percentSchema,
  terms: quoteTermsSchema,
});

export type Quote = z.infer<typeof quoteSchema>;
export type QuoteLine = z.infer<typeof quoteLineSchema>;
export type QuoteOption = z.infer<typeof quoteOptionSchema>;
export type QuoteCosts = z.infer<typeof quoteCostsSchema>;
export type QuoteTerms = z.infer<typeof quoteTermsSchema>;
export type QuoteDefaults = z.infer<typeof quoteDefaultsSchema>;
export type Substitution = z.infer<typeof substitutionSchema>;
export type Discount = z.infer<typeof discountSchema>;

export const INITIAL_QUOTE_DEFAULTS: QuoteDefaults = {
  pricingMethod: 'per_foot',
  markupPercent: 0,
  terms: { taxPercent: 0, depositPercent: 0, validDays: 30, text: '' },
};

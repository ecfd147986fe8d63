import { z } from 'zod';

import type { EnteredLimits } from '@/lib/model/property';
import { formatDollars, formatFeet } from '@/lib/text/format';
import { parseLength } from '@/lib/text/parseLength';
import { parsePrice } from '@/lib/text/parsePrice';
import { roundNumber } from '@/lib/utils/numbers';

import type { RuleCheck } from './types';

export type LimitKind = 'height' | 'setback' | 'fee';

const MAX_VALUES: Record<LimitKind, number> = { height: 20, setback: 100, fee: 10_000 };

export function getLimitKind({ category }: RuleCheck): LimitKind {
  return category === 'fee' || category === 'setback' ? category : 'height';
}

export function formatLimitValue(kind: LimitKind, value: number): string {
  return kind === 'fee' ? formatDollars(value) : formatFeet(value);
}

/** Parses a typed limit into feet, or a typed fee into dollars. */
export function createLimitSchema(kind: LimitKind): z.ZodType<number, string> {
  const isFee = kind === 'fee';
  const formatError = isFee
    ? 'Enter an amount, such as 45 or 62.50'
    : 'Enter feet, such as 4 or 3.5';
  const maximumText = formatLimitValue(kind, MAX_VALUES[kind]);
  const rangeError = `Enter at most ${maximumText}${kind === 'height' ? '. For 42 inches, enter 3.5' : ''}`;
  return z
    .string()
    .transform(isFee ? parsePrice : parseLength)
    .pipe(z.number(formatError).max(MAX_VALUES[kind], rangeError))
    .transform((value) => roundNumber(value, 2));
}

/** A null `value` removes the limit. */
export function setLimitValue(
  limits: EnteredLimits,
  limitKey: string,
  value: number | null,
): EnteredLimits {
  const { [limitKey]: previousValue, ...otherLimits } = limits;
  return value === null ? otherLimits : { ...otherLimits, [limitKey]: value };
}

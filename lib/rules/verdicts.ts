import type { Verdict } from './types';

export const VERDICT_LABELS: Record<Verdict, string> = {
  pass: 'Pass',
  check: 'Check',
  fail: 'Fail',
};

export const VERDICT_SEVERITY: Record<Verdict, number> = { pass: 0, check: 1, fail: 2 };

import { useState } from 'react';

import type { RuleCheck } from '@/lib/rules/types';

/**
 * Keeps `checks` in the order they had when the screen opened, with new ones last, so that a
 * card does not move away from the user's finger when its verdict changes.
 */
export function useStableOrder(checks: readonly RuleCheck[]): RuleCheck[] {
  const [initialIds] = useState(() => checks.map((check) => check.id));
  return [
    ...initialIds.flatMap((id) => checks.filter((check) => check.id === id)),
    ...checks.filter((check) => !initialIds.includes(check.id)),
  ];
}

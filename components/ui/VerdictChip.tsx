import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import type { Verdict } from '@/lib/rules/types';
import { VERDICT_LABELS } from '@/lib/rules/verdicts';

import { Chip } from './Chip';

const ICONS = { pass: Check, check: CircleQuestionMark, fail: X };

type Props = { verdict: Verdict; maxFontScale?: number };

export function VerdictChip({ verdict, maxFontScale }: Props): ReactElement {
  return (
    <Chip
      label={VERDICT_LABELS[verdict]}
      tone={verdict}
      icon={ICONS[verdict]}
      maxFontScale={maxFontScale}
    />
  );
}

import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import type { Verdict } from '@/lib/rules/types';
import { VERDICT_LABELS } from '@/lib/rules/verdicts';

const ICONS = { pass: Check, check: CircleQuestionMark, fail: X };

export function VerdictChip({ verdict }: { verdict: Verdict }): ReactElement {
  return <Chip label={VERDICT_LABELS[verdict]} tone={verdict} icon={ICONS[verdict]} />;
}

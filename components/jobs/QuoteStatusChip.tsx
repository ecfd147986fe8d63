import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { type DisplayedStatus, STATUS_LABELS } from '@/lib/materials/quote/status';
import type { Tone } from '@/lib/theme/colors';

const STATUS_TONES: Record<DisplayedStatus, Tone> = {
  draft: 'neutral',
  sent: 'primary',
  accepted: 'pass',
  declined: 'neutral',
  expired: 'check',
};

export function QuoteStatusChip({ status }: { status: DisplayedStatus }): ReactElement {
  return <Chip label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}

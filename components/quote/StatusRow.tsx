import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { QuoteStatusChip } from '@/components/jobs/QuoteStatusChip';
import { useToday } from '@/components/jobs/useToday';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getDisplayedStatus, getExpiryDate, STATUS_LABELS } from '@/lib/materials/quote/status';
import { getOptionName } from '@/lib/materials/quote/totals';
import type { Quote } from '@/lib/model/quote';
import { formatLongDate } from '@/lib/text/dates';
import { useColors } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/tokens';

function describeStatus(quote: Quote, today: Date): string {
  const { options, acceptedOptionId, status } = quote;
  if (status === 'accepted' && options.length > 1)
    return getOptionName(options.findIndex(({ id }) => id === acceptedOptionId));
  if (status === 'accepted' || status === 'declined') return '';
  const verb = getDisplayedStatus(quote, today) === 'expired' ? 'Was valid' : 'Valid';
  return `${verb} through ${formatLongDate(getExpiryDate(quote, today))}`;
}

export function StatusRow({ quote, onPress }: { quote: Quote; onPress: () => void }): ReactElement {
  const colors = useColors();
  const today = new Date(useToday());
  const status = getDisplayedStatus(quote, today);
  const detail = describeStatus(quote, today);
  return (
    <Touchable
      aria-label={`Status: ${STATUS_LABELS[status]}. ${detail}`}
      onPress={onPress}
      style={styles.row}
    >
      <Row gap="xs">
        <QuoteStatusChip status={status} />
        <ChevronDown size={18} color={colors.textMuted} />
      </Row>
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
    marginBottom: -SPACING.sm,
  },
});

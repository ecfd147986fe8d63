import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { VerdictChip } from '@/components/ui/VerdictChip';
import { summarizeCheck } from '@/lib/rules/summary';
import { VERDICT_LABELS } from '@/lib/rules/verdicts';
import { joinUnits } from '@/lib/text/joinUnits';
import { useColors } from '@/lib/theme/hooks';
import { BUTTON_HEIGHT, SPACING } from '@/lib/theme/tokens';

import { CheckInputs, type CheckProps, CheckReason, CheckValues, RuleText } from './CheckDetails';
import { FixButtons } from './FixButtons';
import { CheckLinks } from './RuleLinks';

type Props = CheckProps & { isExpanded: boolean; onToggle: () => void };

const MAX_ROW_FONT_SCALE = 1.3;

/** A check or a pass in two lines, which expand to the rule, its source and its actions. */
export function CheckRow({ isExpanded, onToggle, ...props }: Props): ReactElement {
  const { job, check } = props;
  const colors = useColors();
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const summary = summarizeCheck(check);
  const chip = <VerdictChip verdict={check.verdict} />;
  return (
    <View testID="rule-row">
      <Touchable
        aria-label={`${check.title}, ${VERDICT_LABELS[check.verdict]}, ${summary}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}
      >
        <Column isFlexible gap={isStacked ? 'xs' : undefined} style={styles.title}>
          <Text variant="label">{check.title}</Text>
          {!isExpanded && (
            <Text variant="caption" color="textMuted" numberOfLines={check.limitText ? 4 : 2}>
              {joinUnits(summary)}
            </Text>
          )}
          {isStacked && chip}
        </Column>
        {!isStacked && chip}
        <Chevron size={18} color={colors.textMuted} />
      </Touchable>
      {isExpanded && (
        <Column gap="md" style={styles.details}>
          <CheckValues check={check} />
          <CheckReason check={check} />
          <RuleText check={check} />
          <CheckInputs {...props} />
          <FixButtons job={job} check={check} />
          {(check.link !== null || check.highlights.length > 0) && (
            <CheckLinks jobId={job.id} check={check} />
          )}
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  title: { alignItems: 'flex-start' },
  details: { paddingBottom: SPACING.lg },
});

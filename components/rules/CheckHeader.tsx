import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { VerdictChip } from '@/components/ui/VerdictChip';
import { summarizeCheck } from '@/lib/rules/summary';
import type { RuleCheck } from '@/lib/rules/types';
import { VERDICT_LABELS } from '@/lib/rules/verdicts';
import { joinUnits } from '@/lib/text/joinUnits';
import { useColors } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/tokens';

type Props = { check: RuleCheck; isExpanded: boolean; hasSummary: boolean; onToggle: () => void };

const MAX_ROW_FONT_SCALE = 1.3;
/** Lines of the rule's own text that a row with no limit or reason shows, at font scale 1. */
const MAX_EXCERPT_LINE_COUNT = 2;

/** A row's title and verdict, which expand and collapse the row. */
export function CheckHeader({ check, isExpanded, hasSummary, onToggle }: Props): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const isStacked = fontScale > MAX_ROW_FONT_SCALE;
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const summary = summarizeCheck(check);
  const isExcerpt = summary === check.ruleText;
  const chip = <VerdictChip verdict={check.verdict} />;
  return (
    <Touchable
      aria-label={`${check.title}, ${VERDICT_LABELS[check.verdict]}, ${summary}`}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.header}
    >
      <Row gap="sm">
        <Column isFlexible gap="xs" style={styles.title}>
          <Text variant="label">{check.title}</Text>
          {isStacked && chip}
        </Column>
        {!isStacked && chip}
        <Chevron size={18} color={colors.textMuted} />
      </Row>
      {hasSummary && (
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={isExcerpt ? Math.ceil(MAX_EXCERPT_LINE_COUNT * fontScale) : undefined}
        >
          {joinUnits(summary)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, gap: 2, paddingVertical: SPACING.md },
  title: { alignItems: 'flex-start' },
});

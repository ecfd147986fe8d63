import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { describeEstimate, type Estimate } from '@/lib/materials/pricing';
import type { Takeoff } from '@/lib/materials/takeoff';
import { formatCents, formatLength } from '@/lib/text/format';
import { createStylesHook } from '@/lib/theme/hooks';
import { SPACING } from '@/lib/theme/tokens';
import { sumNumbers } from '@/lib/utils/numbers';

type Props = { takeoff: Takeoff; estimate: Estimate; onPress: () => void };

/** At the default text size. With less room, the button moves below the total. */
const MIN_TOTAL_WIDTH = 160;

function describeTotal(estimate: Estimate): string {
  const { hasPrices, totalCents, materialsCents, laborCosts } = estimate;
  if (!hasPrices) return 'Add prices for a total';
  if (totalCents === null || materialsCents === null || laborCosts.length === 0) {
    return describeEstimate(estimate);
  }
  return `With ${formatCents(totalCents - materialsCents)} labor, before tax`;
}

/** The job's cost once every price is in, and its length until then. */
export function TotalRow({ takeoff, estimate, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const lengthText = formatLength(sumNumbers(takeoff.styles.map(({ lengthFt }) => lengthFt)));
  const hasGates = takeoff.styles.some(({ model }) => model.gates.length > 0);
  return (
    <Row gap="sm" isJustified isWrapping style={styles.row}>
      <Column accessible style={[styles.total, { flexBasis: MIN_TOTAL_WIDTH * fontScale }]}>
        <Row isWrapping style={[styles.figure, { columnGap: SPACING.xs * fontScale }]}>
          <Text variant="figure" isTabular>
            {estimate.totalCents === null ? lengthText : formatCents(estimate.totalCents)}
          </Text>
          {estimate.totalCents === null && hasGates && (
            <Text variant="caption" color="textMuted">
              with gates
            </Text>
          )}
        </Row>
        <Text variant="caption" color="textMuted">
          {describeTotal(estimate)}
        </Text>
      </Column>
      <Button
        label="Prices"
        variant="secondary"
        isCompact
        onPress={onPress}
        style={styles.button}
      />
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingTop: SPACING.md, borderTopWidth: 1, borderColor: colors.border },
  total: { flexGrow: 1, maxWidth: '100%' },
  figure: { alignItems: 'baseline' },
  button: { paddingHorizontal: SPACING.lg },
}));

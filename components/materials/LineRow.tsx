import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { Touchable } from '@/components/ui/Touchable';
import { describeLineCost } from '@/lib/materials/listText';
import type { LineCost } from '@/lib/materials/pricing';
import { describeOverride, isOverrideStale, type TakeoffLine } from '@/lib/materials/takeoff';
import { formatNumber } from '@/lib/text/format';
import { joinUnits } from '@/lib/text/joinUnits';
import { TONES } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

type Props = { line: TakeoffLine; cost?: LineCost; onEdit: () => void; onReset: () => void };

const COMPUTED_TONE = { foreground: 'text', background: 'background' } as const;

export function LineRow({ line, cost, onEdit, onReset }: Props): ReactElement {
  const colors = useColors();
  const isStale = isOverrideStale(line);
  const overrideTone = isStale ? TONES.check : TONES.primary;
  const { foreground, background } = line.override ? overrideTone : COMPUTED_TONE;
  const quantityText = formatNumber(line.quantity, 0);
  const costText = cost && describeLineCost(cost);
  return (
    <View>
      <Touchable
        aria-label={`${line.name}: ${quantityText}`}
        accessibilityHint={[line.detail, costText].filter(Boolean).join('. ')}
        onPress={onEdit}
        style={styles.row}
      >
        <Column isFlexible>
          <Text variant="item">{joinUnits(line.name)}</Text>
          <Text variant="caption" color="textMuted">
            {joinUnits(line.detail)}
          </Text>
          {costText !== undefined && <Text variant="captionStrong">{costText}</Text>}
        </Column>
        <View style={[styles.quantity, { backgroundColor: colors[background] }]}>
          <Text variant="heading" color={foreground} isTabular isCentered>
            {quantityText}
          </Text>
        </View>
      </Touchable>
      {line.override && (
        <Row gap="md" isJustified style={styles.override}>
          <Text variant={isStale ? 'captionStrong' : 'caption'} color={isStale ? 'check' : 'text'}>
            {describeOverride(line)}
          </Text>
          <View style={styles.reset}>
            <TextLink label="Reset" accessibilityLabel={`Reset ${line.name}`} onPress={onReset} />
          </View>
        </Row>
      )}
    </View>
  );
}

const ROW_PADDING = 11;
const QUANTITY_WIDTH = 56;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: ROW_PADDING,
  },
  quantity: { minWidth: QUANTITY_WIDTH, padding: SPACING.sm, borderRadius: RADIUS.control },
  override: { marginTop: -SPACING.xs, paddingBottom: ROW_PADDING },
  reset: { minWidth: QUANTITY_WIDTH, alignItems: 'center' },
});

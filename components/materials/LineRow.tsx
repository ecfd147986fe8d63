import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { Touchable } from '@/components/ui/Touchable';
import { describeOverride, isOverrideStale } from '@/lib/materials/overrides';
import type { LineCost } from '@/lib/materials/pricing';
import { sumQuantities, type TakeoffLine } from '@/lib/materials/takeoff';
import { formatCents, formatNumber } from '@/lib/text/format';
import { joinUnits } from '@/lib/text/joinUnits';
import { TONES } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

const COMPUTED_TONE = { foreground: 'text', background: 'background' } as const;

/** The sum of `lines`, tinted if any of them has an override. */
function Quantity({ lines }: { lines: TakeoffLine[] }): ReactElement {
  const colors = useColors();
  const overrideTone = lines.some(isOverrideStale) ? TONES.check : TONES.primary;
  const hasOverride = lines.some(({ override }) => override);
  const { foreground, background } = hasOverride ? overrideTone : COMPUTED_TONE;
  return (
    <View style={[styles.quantity, { backgroundColor: colors[background] }]}>
      <Text variant="heading" color={foreground} isTabular isCentered>
        {formatNumber(sumQuantities({ lines }, lines[0].kind), 0)}
      </Text>
    </View>
  );
}

function describeCost({ amountCents, unitCents }: LineCost): string {
  const amountText = formatCents(amountCents);
  return amountCents === unitCents ? amountText : `${amountText} at ${formatCents(unitCents)} each`;
}

type Props = { line: TakeoffLine; cost?: LineCost; onOpen: () => void; onReset: () => void };

export function LineRow({ line, cost, onOpen, onReset }: Props): ReactElement {
  const isStale = isOverrideStale(line);
  const costText = cost && describeCost(cost);
  return (
    <View>
      <Touchable
        aria-label={`${line.name}: ${formatNumber(line.quantity, 0)}`}
        accessibilityHint={[line.detail, costText].filter(Boolean).join('. ')}
        onPress={onOpen}
        style={styles.row}
      >
        <Column isFlexible>
          <Text variant="item">{joinUnits(line.name)}</Text>
          {costText !== undefined && (
            <Text variant="caption" color="textMuted">
              {costText}
            </Text>
          )}
        </Column>
        <Quantity lines={[line]} />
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

type PostsProps = { lines: TakeoffLine[]; children: ReactNode };

/** One row for several kinds of post. It opens to show `children`, a row for each. */
export function PostsRow({ lines, children }: PostsProps): ReactElement {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(lines.some(isOverrideStale));
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View>
      <Touchable
        aria-label={`Posts: ${formatNumber(sumQuantities({ lines }, 'post'), 0)}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <Row gap="sm" isFlexible>
          <Text variant="item">Posts</Text>
          <Text variant="caption" color="textMuted">
            {lines.length} kinds
          </Text>
          <Chevron size={18} color={colors.textMuted} />
        </Row>
        <Quantity lines={lines} />
      </Touchable>
      {isExpanded && <View style={[styles.posts, { borderColor: colors.border }]}>{children}</View>}
    </View>
  );
}

const QUANTITY_WIDTH = 56;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  quantity: { minWidth: QUANTITY_WIDTH, padding: SPACING.sm, borderRadius: RADIUS.control },
  override: { paddingBottom: SPACING.md },
  reset: { minWidth: QUANTITY_WIDTH, alignItems: 'center' },
  posts: { marginBottom: SPACING.sm, paddingLeft: SPACING.md, borderLeftWidth: 2 },
});

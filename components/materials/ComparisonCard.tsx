import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { VerdictChip } from '@/components/rules/VerdictChip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { MaterialComparison } from '@/lib/materials/comparison';
import { describeEstimate } from '@/lib/materials/pricing';
import { VERDICT_LABELS } from '@/lib/rules/verdicts';
import { formatCount, formatDollars, formatFeet, formatNumber } from '@/lib/text/format';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

import { MaterialSwatch } from './MaterialSwatch';

type Props = { comparison: MaterialComparison; isSelected: boolean; onSelect: () => void };

/** `minWidth` is at the default text size. It aligns the columns of all cards. */
type Figure = { label: string; value: string; minWidth: number };

function listFigures({ postCount, infillText, bagCount }: MaterialComparison): Figure[] {
  return [
    { label: 'Posts', value: formatNumber(postCount, 0), minWidth: 44 },
    { label: 'Fencing', value: infillText, minWidth: 104 },
    { label: 'Concrete', value: formatCount(bagCount, 'bag'), minWidth: 76 },
  ];
}

function describeComparison(comparison: MaterialComparison): string {
  const { material, estimate, ruleChecks } = comparison;
  const totalText = `${describeEstimate(estimate).label}: ${formatDollars(estimate.totalAmount)}`;
  return [
    material.name,
    ...listFigures(comparison).map(({ label, value }) => `${label}: ${value}`),
    ...(estimate.hasPrices ? [totalText] : []),
    ...ruleChecks.map(({ verdict, title }) => `${VERDICT_LABELS[verdict]}: ${title}`),
  ].join('. ');
}

export function ComparisonCard({ comparison, isSelected, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { material, spacingFt, hasOverrides, estimate, ruleChecks } = comparison;
  const total = describeEstimate(estimate);
  const isPartial = estimate.unpricedLineCount > 0;
  const RadioIcon = isSelected ? CircleCheck : Circle;
  return (
    <Touchable
      role="radio"
      aria-label={describeComparison(comparison)}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row gap="md">
        <MaterialSwatch materialId={material.id} size={48} />
        <Column isFlexible>
          <Text variant="heading">{material.name}</Text>
          <Text variant="caption" color="textMuted">
            {formatFeet(spacingFt)} sections{hasOverrides && ' · with your changes'}
          </Text>
        </Column>
        <RadioIcon size={24} color={isSelected ? colors.primary : colors.outline} />
      </Row>
      <Row gap="sm" isWrapping>
        {listFigures(comparison).map(({ label, value, minWidth }) => (
          <Column key={label} style={[styles.figure, { width: minWidth * fontScale }]}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text variant="label" isTabular>
              {value}
            </Text>
          </Column>
        ))}
      </Row>
      {estimate.hasPrices && (
        <Column style={styles.divided}>
          <Row gap="xs" isJustified isWrapping>
            <Text variant="captionStrong" color={isPartial ? 'check' : 'text'}>
              {total.label}
            </Text>
            <Text
              variant={isPartial ? 'item' : 'heading'}
              color={isPartial ? 'textMuted' : 'text'}
              isTabular
            >
              {formatDollars(estimate.totalAmount)}
            </Text>
          </Row>
          <Text variant="caption" color="textMuted">
            {total.note}
          </Text>
        </Column>
      )}
      {ruleChecks.length > 0 && (
        <Column gap="sm" style={styles.divided}>
          {ruleChecks.map(({ id, verdict, title, reason }) => (
            <Column key={id} gap="xs">
              <Row gap="sm" isWrapping>
                <VerdictChip verdict={verdict} />
                <Text variant="captionStrong">{title}</Text>
              </Row>
              {reason !== '' && (
                <Text variant="caption" color="textMuted">
                  {reason}
                </Text>
              )}
            </Column>
          ))}
        </Column>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  figure: { flexGrow: 1 },
  divided: { paddingTop: SPACING.sm, borderTopWidth: 1, borderColor: colors.border },
}));

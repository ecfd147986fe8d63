import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { VerdictChip } from '@/components/ui/VerdictChip';
import type { MaterialComparison } from '@/lib/materials/comparison';
import { describeEstimate } from '@/lib/materials/pricing';
import { describeStyle } from '@/lib/model/catalog';
import type { RuleCheck } from '@/lib/rules/types';
import { VERDICT_LABELS } from '@/lib/rules/verdicts';
import { formatCents, formatCount, formatNumber } from '@/lib/text/format';
import { formatSpacing } from '@/lib/text/sizes';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

import { MaterialSwatch } from './MaterialSwatch';

type Props = {
  comparison: MaterialComparison;
  isSelected: boolean;
  /** Set when the card is one of several columns, which stacks its content. */
  columnWidth?: number;
  onSelect: () => void;
};

/** `minWidth` is at the default text size. It aligns the columns of all cards. */
type Figure = { label: string; value: string; minWidth: number };

const OVERRIDES_LABEL = 'With your quantities';

function listFigures({ postCount, infillText, bagCount }: MaterialComparison): Figure[] {
  return [
    { label: 'Posts', value: formatNumber(postCount, 0), minWidth: 44 },
    { label: 'Fencing', value: infillText, minWidth: 104 },
    { label: 'Concrete', value: formatCount(bagCount, 'bag'), minWidth: 76 },
  ];
}

/** Null while the material lacks a price, so that no part of a cost passes for the whole. */
function formatMaterialsCost({ estimate }: MaterialComparison): string | null {
  return estimate.materialsCents === null ? null : formatCents(estimate.materialsCents);
}

/** Labor is stated apart, since it may be known for some materials only. */
function describeCost({ estimate }: MaterialComparison): string {
  const { materialsCents, totalCents, laborCosts } = estimate;
  if (materialsCents === null) return describeEstimate(estimate);
  const hasLabor = totalCents !== null && laborCosts.length > 0;
  return hasLabor ? `${formatCents(totalCents)} with labor` : 'Before labor and tax';
}

function describeComparison(comparison: MaterialComparison): string {
  const { style, estimate, hasOverrides, ruleChecks } = comparison;
  return [
    describeStyle(style),
    ...listFigures(comparison).map(({ label, value }) => `${label}: ${value}`),
    ...(estimate.hasPrices ? [formatMaterialsCost(comparison), describeCost(comparison)] : []),
    hasOverrides && OVERRIDES_LABEL,
    ...ruleChecks.map(({ verdict, title }) => `${VERDICT_LABELS[verdict]}: ${title}`),
  ]
    .filter(Boolean)
    .join('. ');
}

function Cost({ comparison }: { comparison: MaterialComparison }): ReactElement {
  const styles = useStyles();
  const costText = formatMaterialsCost(comparison);
  return (
    <Row isJustified isWrapping style={[styles.divided, styles.cost]}>
      {costText !== null && (
        <Text variant="heading" isTabular>
          {costText}
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        {describeCost(comparison)}
      </Text>
    </Row>
  );
}

function RuleFinding({ check }: { check: RuleCheck }): ReactElement {
  return (
    <Column gap="xs">
      <Row gap="sm" isWrapping>
        <VerdictChip verdict={check.verdict} />
        <Text variant="captionStrong">{check.title}</Text>
      </Row>
      {check.reason !== '' && (
        <Text variant="caption" color="textMuted">
          {check.reason}
        </Text>
      )}
    </Column>
  );
}

export function ComparisonCard({
  comparison,
  isSelected,
  columnWidth,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { style, hasOverrides, estimate, ruleChecks } = comparison;
  const isColumn = columnWidth !== undefined;
  const RadioIcon = isSelected ? CircleCheck : Circle;
  const heading = (
    <Column isFlexible={!isColumn}>
      <Text variant="heading">{describeStyle(style)}</Text>
      <Text variant="caption" color="textMuted">
        {formatSpacing(style.postSpacingFt)} sections
      </Text>
    </Column>
  );
  return (
    <Touchable
      role="radio"
      aria-label={describeComparison(comparison)}
      accessibilityHint={ruleChecks.map(({ reason }) => reason).join(' ')}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[
        styles.card,
        isColumn && [styles.column, { width: columnWidth }],
        isSelected && styles.selected,
      ]}
    >
      <Row gap="md" isJustified style={isColumn && styles.columnHeader}>
        <MaterialSwatch {...style} size={isColumn ? 80 : 48} />
        {!isColumn && heading}
        <RadioIcon size={24} color={isSelected ? colors.primary : colors.outline} />
      </Row>
      {isColumn && heading}
      <Row gap="sm" isWrapping>
        {listFigures(comparison).map(({ label, value, minWidth }) => (
          <Column
            key={label}
            style={
              isColumn
                ? [styles.divided, styles.columnFigure]
                : [styles.figure, { width: minWidth * Math.min(fontScale, 2) }]
            }
          >
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text variant="label" isTabular>
              {value}
            </Text>
          </Column>
        ))}
      </Row>
      {estimate.hasPrices && <Cost comparison={comparison} />}
      {hasOverrides && (
        <Text variant="caption" color="primary">
          {OVERRIDES_LABEL}
        </Text>
      )}
      {ruleChecks.length > 0 && (
        <Column gap="sm" style={styles.divided}>
          {ruleChecks.map((check) => (
            <RuleFinding key={check.id} check={check} />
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
  column: { paddingHorizontal: SPACING.md },
  columnHeader: { alignItems: 'flex-start' },
  columnFigure: { width: '100%' },
  figure: { flexGrow: 1 },
  cost: { columnGap: SPACING.sm },
  divided: { paddingTop: SPACING.sm, borderTopWidth: 1, borderColor: colors.border },
}));

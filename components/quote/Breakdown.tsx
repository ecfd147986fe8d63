import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeFailedRule, listFailedRules } from '@/lib/materials/quote/snapshot';
import {
  calculateTotals,
  describeRow,
  formatRowAmount,
  getOptionName,
  lacksPrice,
  type QuoteRow,
} from '@/lib/materials/quote/totals';
import { MAX_EXTRA_LINE_COUNT, type QuoteOption } from '@/lib/model/quote';
import { formatCents, formatPercent } from '@/lib/text/format';
import { joinUnits } from '@/lib/text/joinUnits';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/tokens';

import { getRowSheet, type OpenSheet } from './sheets/SheetHost';
import type { QuoteEditor } from './useQuoteEditor';

/** At the default text size. With less room, the amount moves below the label. */
const MIN_LABEL_WIDTH = 130;

type RowProps = {
  label: string;
  description?: string;
  amountText: string;
  isMissing?: boolean;
  isTotal?: boolean;
  onPress?: () => void;
};

function AmountRow({
  label,
  description,
  amountText,
  isMissing,
  isTotal,
  onPress,
}: RowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      <Column style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        <Text variant={isTotal ? 'heading' : 'item'}>{label}</Text>
        {description ? (
          <Text variant="caption" color="textMuted">
            {joinUnits(description)}
          </Text>
        ) : null}
      </Column>
      <Text variant={isTotal ? 'title' : 'item'} color={isMissing ? 'check' : 'text'} isTabular>
        {amountText}
      </Text>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable
      aria-label={[label, description, amountText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

type Props = { editor: QuoteEditor; option: QuoteOption; onOpenSheet: (sheet: OpenSheet) => void };

/** One option's rows, as the client will read them. Each opens the sheet that sets it. */
export function Breakdown({ editor, option, onOpenSheet }: Props): ReactElement {
  const { job, quote, save } = editor;
  const { rows, taxRows, totalCents, depositCents, problem } = calculateTotals(quote, option);
  const name = getOptionName(quote.options.indexOf(option));
  const removeOption = (): void =>
    save(
      { ...quote, options: quote.options.filter((other) => other !== option) },
      `${name} removed`,
    );
  const renderRow = (row: QuoteRow): ReactElement => (
    <AmountRow
      key={row.key}
      label={row.label}
      description={describeRow(row)}
      amountText={formatRowAmount(row)}
      isMissing={lacksPrice(row)}
      onPress={row.kind === 'subtotal' ? undefined : () => onOpenSheet(getRowSheet(row))}
    />
  );
  return (
    <>
      {listFailedRules(job, quote, option).map((check) => (
        <Notice
          key={check.id}
          tone="fail"
          icon={CircleX}
          title="Fails a city rule"
          message={describeFailedRule(check)}
        />
      ))}
      <ListCard>
        {(quote.options.length > 1 || option.substitution !== null) && (
          <Row style={styles.heading}>
            <Column isFlexible style={styles.name}>
              <Text role="heading" variant="heading">
                {name}
              </Text>
            </Column>
            {option.substitution !== null && (
              <IconButton
                icon={Pencil}
                color="textMuted"
                accessibilityLabel={`Change ${name}`}
                onPress={() => onOpenSheet({ kind: 'option', optionId: option.id })}
              />
            )}
            {quote.options.length > 1 && (
              <IconButton
                icon={Trash2}
                color="textMuted"
                accessibilityLabel={`Remove ${name}`}
                onPress={removeOption}
              />
            )}
          </Row>
        )}
        {rows.map(renderRow)}
        {quote.extraLines.length < MAX_EXTRA_LINE_COUNT ? (
          <ListRow
            title="Add a line"
            icon={Plus}
            trailing={null}
            onPress={() => onOpenSheet({ kind: 'extra' })}
          />
        ) : (
          <ListRow
            title="Add a line"
            icon={Plus}
            detail={`A quote has up to ${MAX_EXTRA_LINE_COUNT} added lines`}
          />
        )}
        {taxRows.map(renderRow)}
        <AmountRow
          label="Total"
          description={problem && !rows.some(lacksPrice) ? problem : undefined}
          amountText={totalCents === null ? '–' : formatCents(totalCents)}
          isTotal
        />
        {depositCents !== null && (
          <AmountRow
            label={`Deposit, ${formatPercent(quote.terms.depositPercent)}`}
            amountText={formatCents(depositCents)}
            onPress={() => onOpenSheet({ kind: 'terms' })}
          />
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: MIN_TOUCH_SIZE, marginRight: -SPACING.md },
  name: { paddingVertical: SPACING.sm },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingVertical: 10,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});

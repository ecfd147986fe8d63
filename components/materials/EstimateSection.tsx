import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { describeLabor } from '@/lib/materials/listText';
import { describeEstimate, type Estimate } from '@/lib/materials/pricing';
import { formatNumber } from '@/lib/text/format';
import { SPACING } from '@/lib/theme/tokens';

type AmountProps = { label: string; note?: string; amount: number; isTotal?: boolean };

function AmountRow({ label, note, amount, isTotal }: AmountProps): ReactElement {
  return (
    <Column accessible style={styles.row}>
      <Row gap="xs" isJustified isWrapping>
        <Text variant={isTotal ? 'label' : 'item'}>{label}</Text>
        <Text variant={isTotal ? 'title' : 'item'} isTabular>
          ${formatNumber(amount, 2)}
        </Text>
      </Row>
      {note !== undefined && (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      )}
    </Column>
  );
}

type Props = { estimate: Estimate; onEditPrices: () => void };

export function EstimateSection({ estimate, onEditPrices }: Props): ReactElement {
  const { hasPrices, materialsAmount, labor, totalAmount } = estimate;
  if (!hasPrices) {
    return (
      <Section title="Cost">
        <ListCard>
          <ListRow
            icon={Tag}
            title="Add your prices"
            detail="Get a total from your store’s prices and your labor rate"
            onPress={onEditPrices}
          />
        </ListCard>
      </Section>
    );
  }
  return (
    <Section title="Cost" action={<TextLink label="Edit prices" onPress={onEditPrices} />}>
      <ListCard>
        <AmountRow label="Materials" amount={materialsAmount} />
        {labor && <AmountRow label="Labor" note={describeLabor(labor)} amount={labor.amount} />}
        <AmountRow {...describeEstimate(estimate)} amount={totalAmount} isTotal />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});

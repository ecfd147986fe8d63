import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { changeJobWithUndo } from '@/components/ui/undoToast';
import { saveQuantity } from '@/lib/jobs/takeoffEdits';
import { listStyleNotes } from '@/lib/materials/notes';
import type { Estimate } from '@/lib/materials/pricing';
import type { StyleTakeoff, TakeoffLine } from '@/lib/materials/takeoff';
import type { TakeoffInputs } from '@/lib/model/takeoffInputs';
import { formatNumber } from '@/lib/text/format';
import { joinUnits } from '@/lib/text/joinUnits';
import { useColors } from '@/lib/theme/hooks';
import { SPACING } from '@/lib/theme/tokens';

import { LineRow, PostsRow } from './LineRow';
import { MaterialSwatch } from './MaterialSwatch';

type Props = {
  jobId: string;
  takeoff: StyleTakeoff;
  inputs: TakeoffInputs;
  estimate: Estimate;
  onOpenSizes: () => void;
  onOpenLine: (lineId: string) => void;
};

/** One style's heading, lines and notes. */
export function StyleList({
  jobId,
  takeoff,
  inputs,
  estimate,
  onOpenSizes,
  onOpenLine,
}: Props): ReactElement {
  const colors = useColors();
  const { style, model, title, summaryText, lines } = takeoff;
  const resetLine = (line: TakeoffLine): void =>
    changeJobWithUndo(jobId, `Your ${formatNumber(line.quantity, 0)} was reset`, () =>
      saveQuantity(jobId, line, line.computedQuantity),
    );
  const renderLine = (line: TakeoffLine): ReactElement => (
    <LineRow
      key={line.id}
      line={line}
      cost={estimate.costByLineId[line.id]}
      onOpen={() => onOpenLine(line.id)}
      onReset={() => resetLine(line)}
    />
  );
  const postLines = lines.filter(({ kind }) => kind === 'post');
  return (
    <ListCard>
      <Touchable
        aria-label={`${title}, ${summaryText}. Change sizes`}
        onPress={onOpenSizes}
        style={styles.header}
      >
        <MaterialSwatch {...style} size={44} />
        <Column isFlexible>
          <Text variant="heading">{joinUnits(title)}</Text>
          <Text variant="caption" color="textMuted">
            {joinUnits(summaryText)}
          </Text>
        </Column>
        <Text variant="captionStrong" color="primary" style={styles.action}>
          Sizes
        </Text>
      </Touchable>
      {postLines.length > 1 ? (
        <PostsRow lines={postLines}>{postLines.map(renderLine)}</PostsRow>
      ) : (
        postLines.map(renderLine)
      )}
      {lines.filter(({ kind }) => kind !== 'post').map(renderLine)}
      {listStyleNotes(model, inputs).map((note) => (
        <Row key={note} gap="sm" style={styles.note}>
          <Info size={18} color={colors.textMuted} />
          <Text variant="caption">{joinUnits(note)}</Text>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  action: { flexShrink: 0 },
  note: { paddingVertical: SPACING.md },
});

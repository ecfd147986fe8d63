import { closeSheet, fitToPlan, openJobScreen } from '@/components/plan/editor';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { PlanThumbnail } from '@/components/plan/PlanThumbnail';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { savePlanWithUndo } from '@/components/ui/undoToast';
import type { YardProposal } from '@/lib/plan/backYard';
import { listFenceHeights } from '@/lib/plan/fenceSummary';
import { computeTotals } from '@/lib/plan/layout';
import { describeYardLimit } from '@/lib/rules/limits';
import { getFrontFrame } from '@/lib/site/lotLines';
import { formatCount, formatLength } from '@/lib/text/format';
import { formatHeights } from '@/lib/text/sizes';
import { createStylesHook } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

import { applyEdit, selectTool } from '../editor/commands';
import type { EditorProps } from '../editor/store';

const TITLES: Record<YardProposal['kind'], string> = {
  rear_corners: 'From the back of the house',
  front_corners: 'From the front of the house',
  whole_lot: 'The whole lot',
};
const UNKNOWN_LIMIT_CAUTION = 'Ask the city how tall it can be in front';
const MAX_ROW_FONT_SCALE = 1.3;

function ProposalCard({
  editor,
  proposal,
}: EditorProps & { proposal: YardProposal }): ReactElement {
  const styles = useStyles();
  const isStacked = useWindowDimensions().fontScale > MAX_ROW_FONT_SCALE;
  const { kind, plan, replacedLengthFt } = proposal;
  const { lengthFt, gateCount } = computeTotals(plan);
  const details = [
    `${formatLength(lengthFt)} · ${formatCount(gateCount, 'gate')}`,
    `${formatHeights(listFenceHeights(plan))} high`,
  ];
  const replacedText =
    replacedLengthFt > 0 ? `the ${formatLength(replacedLengthFt)} you drew` : null;
  const cautions = [
    kind === 'whole_lot' && !describeYardLimit(editor.job, 'front') && UNKNOWN_LIMIT_CAUTION,
    replacedText && `Replaces ${replacedText}`,
  ].flatMap((caution) => caution || []);
  const acceptProposal = (): void => {
    if (replacedText) savePlanWithUndo(editor.job.id, plan, `Replaced ${replacedText}`);
    else applyEdit(editor, plan);
    closeSheet(editor);
    selectTool(editor, 'post');
    fitToPlan(editor, plan);
  };
  return (
    <Touchable
      aria-label={[TITLES[kind], ...details, ...cautions].join(', ')}
      onPress={acceptProposal}
      style={[styles.card, !isStacked && styles.row]}
    >
      <PlanThumbnail plan={plan} size={124} />
      <Column gap="xs" isFlexible={!isStacked}>
        <Text variant="item">{TITLES[kind]}</Text>
        <Text variant="caption" color="textMuted">
          {details.join('\n')}
        </Text>
        {cautions.map((caution) => (
          <Text key={caution} variant="captionStrong" color="check">
            {caution}
          </Text>
        ))}
      </Column>
    </Touchable>
  );
}

export function ProposalSheet({
  editor,
  proposals,
}: EditorProps & { proposals: YardProposal[] }): ReactElement {
  const { lot } = editor.job.property.site;
  const hasFront = lot !== null && getFrontFrame(lot) !== null;
  const hasBackYard = proposals.some(({ kind }) => kind !== 'whole_lot');
  const isPlanEmpty = editor.job.fence.design.runs.length === 0;
  return (
    <Sheet title="Where does it go?" onClose={() => closeSheet(editor)}>
      {hasFront && !hasBackYard && isPlanEmpty && (
        <Text color="textMuted">There isn’t room for a fence behind the house.</Text>
      )}
      <Column gap="sm">
        {proposals.map((proposal) => (
          <ProposalCard key={proposal.kind} editor={editor} proposal={proposal} />
        ))}
      </Column>
      {!hasFront && (
        <Column gap="sm">
          <Text color="textMuted">To fence only the back yard, mark which side is the front.</Text>
          <Button
            label="Mark the front"
            variant="secondary"
            onPress={() => openJobScreen(editor, 'lot')}
          />
        </Column>
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
}));

import { openJobScreen, openSheet } from '@/components/plan/editor';
import type { ActionBarProps } from '@/components/ui/ActionBar';
import { getPlan } from '@/lib/model/job';
import { computeLayout } from '@/lib/plan/layout';
import { listSegments } from '@/lib/plan/segments';
import { getClearOffset } from '@/lib/rules/limits';
import { getFrontFrame } from '@/lib/site/lotLines';
import { getLotLineName } from '@/lib/site/sideNames';
import { getStreetLine } from '@/lib/text/address';
import { formatCount, formatFeet } from '@/lib/text/format';

import { dismissDrawingHint } from '../preferences';
import { openLotLine, selectTool } from './commands';
import { createSelectionActions } from './selectionActions';
import type { Editor, EditorState } from './store';

type PromptState = Pick<EditorState, 'tool' | 'selection' | 'lotLineOffsetFt'> & {
  hasHint: boolean;
  siteCheckPrompt: ActionBarProps | undefined;
};

/** The first thing in the plan that needs the user's answer. */
function createProblemPrompt(editor: Editor): ActionBarProps | undefined {
  const plan = getPlan(editor.job);
  const { invalidGates } = computeLayout(plan);
  if (invalidGates.length > 0) {
    const openGate = (): void => openSheet(editor, { kind: 'gate', gate: invalidGates[0] });
    return {
      tone: 'fail',
      message: formatCount(invalidGates.length, 'gate no longer fits', 'gates no longer fit'),
      actions: [{ label: 'Fix', onPress: openGate }],
    };
  }
  const { lot } = plan.site;
  if (!lot) return undefined;
  const lotLineIndex = lot.lotLines.findIndex(({ role }) => role === 'unknown');
  if (lotLineIndex >= 0) {
    return {
      tone: 'check',
      message: `Is the ${getLotLineName(lot, lotLineIndex).toLowerCase()} side on a street?`,
      actions: [{ label: 'Answer', onPress: () => openLotLine(editor, lotLineIndex) }],
    };
  }
  if (getFrontFrame(lot)) return undefined;
  return {
    tone: 'check',
    message: 'Which side is the front?',
    actions: [{ label: 'Mark it', onPress: () => openJobScreen(editor, 'lot') }],
  };
}

/** Names the lot that the lookup found, so that the user can tell whether it is theirs. */
function createEmptyPlanPrompt(editor: Editor): ActionBarProps {
  const { parcel, addressText } = editor.job.property;
  const message = 'Tap the plan to place a post';
  if (!parcel) {
    const addSegment = (): void => openSheet(editor, { kind: 'addSegment' });
    return { message, actions: [{ label: 'Type a side', onPress: addSegment }] };
  }
  const chooseLot = (): void => openJobScreen(editor, 'lookup', { action: 'choose-lot' });
  return {
    title: getStreetLine(addressText),
    message,
    actions: [{ label: 'Not my lot', onPress: chooseLot }],
  };
}

function createPostToolPrompt(editor: Editor, hasHint: boolean): ActionBarProps | undefined {
  if (listSegments(getPlan(editor.job)).length === 0) return createEmptyPlanPrompt(editor);
  if (!hasHint) return undefined;
  return {
    message: 'Drag a post, or hold to delete it.\nTap a length to type it.',
    onDismiss: dismissDrawingHint,
  };
}

function createRunToolPrompt(editor: Editor): ActionBarProps {
  const action = { label: 'Along a lot line', onPress: () => selectTool(editor, 'lotLine') };
  return { message: 'Tap where it starts', actions: editor.job.property.site.lot ? [action] : [] };
}

function createLotLineToolPrompt(editor: Editor, chosenOffsetFt: number | null): ActionBarProps {
  const offsetFt = chosenOffsetFt ?? getClearOffset(editor.job, 'side_rear');
  const label = offsetFt === 0 ? 'On the line' : `${formatFeet(offsetFt)} inside`;
  return {
    message: 'Tap a lot line to fence it',
    actions: [{ label, onPress: () => openSheet(editor, { kind: 'offset' }) }],
  };
}

/** The one prompt to show: the selection's, else the tool's. The default tool yields to a problem. */
export function createPrompt(editor: Editor, state: PromptState): ActionBarProps | undefined {
  const selectionPrompt = state.selection && createSelectionActions(editor, state.selection);
  if (selectionPrompt) return selectionPrompt;
  switch (state.tool) {
    case 'post':
      return (
        createProblemPrompt(editor) ??
        state.siteCheckPrompt ??
        createPostToolPrompt(editor, state.hasHint)
      );
    case 'gate':
      return listSegments(getPlan(editor.job)).length > 0
        ? { message: 'Tap the fence where the gate goes' }
        : { message: 'Draw a fence first, then add its gate' };
    case 'run':
      return createRunToolPrompt(editor);
    case 'lotLine':
      return createLotLineToolPrompt(editor, state.lotLineOffsetFt);
    case 'style':
      return undefined;
  }
}

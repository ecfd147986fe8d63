import ListIcon from 'lucide-react-native/icons/list';

import { getPlan } from '@/lib/model/job';
import { listSegments } from '@/lib/plan/segments';
import { getClearOffset } from '@/lib/rules/limits';
import { formatFeet } from '@/lib/text/format';

import type { Action, ActionBarProps } from '../chrome/ActionBar';
import { dismissDrawingHint } from '../preferences';
import { openJobScreen, openSheet } from './commands';
import type { Editor, EditorState } from './store';

type PromptState = Pick<EditorState, 'tool' | 'lotLineOffsetFt'> & { hasHint: boolean };

function createLotSizeAction(editor: Editor): Action {
  return { label: 'Type lot size', onPress: () => openSheet(editor, { kind: 'lotSize' }) };
}

function createPostToolActions(editor: Editor, hasHint: boolean): ActionBarProps {
  const plan = getPlan(editor.job);
  const { parcel } = editor.job.property;
  if (listSegments(plan).length === 0) {
    const chooseLot = (): void => openJobScreen(editor, 'lookup', { action: 'choose-lot' });
    const action = parcel
      ? { label: 'Not my lot', onPress: chooseLot }
      : { label: 'Type a side', onPress: () => openSheet(editor, { kind: 'addSegment' }) };
    return { message: 'Tap the plan to place a post', actions: [action] };
  }
  if (!hasHint) return { message: 'Tap to add a post or edit the fence' };
  return {
    message: 'Drag a post, or hold to delete it.\nTap a length to type it.',
    tone: 'primary',
    onDismiss: dismissDrawingHint,
  };
}

function createLotLineToolActions(editor: Editor, chosenOffsetFt: number | null): ActionBarProps {
  if (!editor.job.property.site.lot) {
    return { message: 'No lot lines yet', actions: [createLotSizeAction(editor)] };
  }
  const offsetFt = chosenOffsetFt ?? getClearOffset(editor.job, 'side_rear');
  const label = offsetFt === 0 ? 'On the line' : `${formatFeet(offsetFt)} inside`;
  return {
    message: 'Tap a lot line to fence it',
    actions: [{ label, onPress: () => openSheet(editor, { kind: 'offset' }) }],
  };
}

function createSiteToolActions(editor: Editor): ActionBarProps {
  const openStructures = (): void => openSheet(editor, { kind: 'addStructure' });
  if (!editor.job.property.site.lot) {
    return {
      actions: [createLotSizeAction(editor), { label: 'Add a building', onPress: openStructures }],
    };
  }
  const openList = (): void => openSheet(editor, { kind: 'site' });
  return {
    message: 'Tap a lot line or a building',
    actions: [
      { label: 'Add', onPress: openStructures },
      { label: 'Lot and buildings', icon: ListIcon, onPress: openList },
    ],
  };
}

/** What the active tool does, shown while nothing is selected. */
export function createToolActions(editor: Editor, state: PromptState): ActionBarProps {
  switch (state.tool) {
    case 'post':
      return createPostToolActions(editor, state.hasHint);
    case 'gate':
      return listSegments(getPlan(editor.job)).length > 0
        ? { message: 'Tap the fence where the gate goes' }
        : { message: 'Draw a fence first, then add its gate' };
    case 'run':
      return { message: 'Tap where the new run starts' };
    case 'lotLine':
      return createLotLineToolActions(editor, state.lotLineOffsetFt);
    case 'site':
      return createSiteToolActions(editor);
  }
}

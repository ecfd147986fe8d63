import Trash from 'lucide-react-native/icons/trash-2';

import type { ActionBarProps } from '@/components/ui/ActionBar';
import { getPlan } from '@/lib/model/job';
import { describeOutsideItems } from '@/lib/rules/outsideLot';
import { getNorthDirection } from '@/lib/site/lotSource';
import { findHouse } from '@/lib/site/structures';

import {
  addCorner,
  deleteCorner,
  deleteItem,
  findItem,
  openJobScreen,
  placeStructure,
  setSelection,
} from './commands';
import { openSheet } from '@/components/plan/editor';
import type { LotEditor, Selection } from './store';

function getSelectionPrompt(editor: LotEditor, selection: Selection): ActionBarProps | null {
  switch (selection.kind) {
    case 'lotLine': {
      const { lotLineIndex, point } = selection;
      return {
        actions: [
          {
            label: 'Length and street',
            onPress: () => openSheet(editor, { kind: 'lotLine', lotLineIndex }),
          },
          {
            label: 'Add a corner',
            onPress: () => addCorner(editor, { index: lotLineIndex }, point),
          },
        ],
      };
    }
    case 'corner':
      return {
        actions: [
          {
            label: 'Move by a distance',
            onPress: () => openSheet(editor, { kind: 'corner', corner: selection }),
          },
          {
            label: 'Remove corner',
            icon: Trash,
            isDestructive: true,
            onPress: () => deleteCorner(editor, selection),
          },
        ],
      };
    case 'outline':
      return {
        message: 'Drag a corner. Tap a wall to add one.',
        actions: [
          {
            label: 'Corners',
            onPress: () => openSheet(editor, { kind: 'corners', structureId: selection.id }),
          },
        ],
        onDismiss: () => setSelection(editor, null),
      };
    case 'item': {
      const { id } = selection;
      const item = findItem(editor.job.property.site, id);
      if (!item) return null;
      const isStructure = item.sheet.kind === 'structure';
      const outlineAction = {
        label: 'Outline',
        onPress: () => setSelection(editor, { kind: 'outline', id }),
      };
      return {
        actions: [
          {
            label: isStructure ? 'Size and position' : `Edit ${item.name.toLowerCase()}`,
            onPress: () => openSheet(editor, item.sheet),
          },
          ...(isStructure ? [outlineAction] : []),
          {
            label: `Remove ${item.name.toLowerCase()}`,
            icon: Trash,
            isDestructive: true,
            onPress: () => deleteItem(editor, id),
          },
        ],
      };
    }
  }
}

/** The one prompt over the canvas: the selection's actions, a problem, or the next step. */
export function getPrompt(editor: LotEditor, selection: Selection | null): ActionBarProps | null {
  if (selection) return getSelectionPrompt(editor, selection);
  const plan = getPlan(editor.job);
  const { lot, survey } = plan.site;
  if (!lot) return null;
  if (survey?.checkErrorFt === null) {
    const action = { label: 'Match it', onPress: () => openJobScreen(editor, 'survey') };
    return { message: 'Your survey isn’t matched.', tone: 'check', actions: [action] };
  }
  const outsideMessage = describeOutsideItems(plan);
  if (outsideMessage) return { message: outsideMessage, tone: 'fail' };
  if (!lot.lotLines.some(({ role }) => role === 'front')) {
    return { message: 'Tap the label of the side on your street.', tone: 'check' };
  }
  if (findHouse(plan.site)) {
    if (getNorthDirection(editor.job.property))
      return { message: 'Drag a corner, or tap a length to type it.' };
    const action = { label: 'Set north', onPress: () => openSheet(editor, { kind: 'north' }) };
    return { message: 'A plot plan should show north.', actions: [action] };
  }
  const addHouse = (): void =>
    survey ? openJobScreen(editor, 'trace', { kind: 'house' }) : placeStructure(editor, 'house');
  return { actions: [{ label: survey ? 'Trace the house' : 'Add the house', onPress: addHouse }] };
}

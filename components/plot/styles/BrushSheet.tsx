import { closeSheet } from '@/components/plan/editor';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { describeStyle, MATERIALS } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { getPlan } from '@/lib/model/job';
import { findStyle, getDefaultStyle, type Plan } from '@/lib/model/plan';
import { type EditResult, isRefusal } from '@/lib/plan/editResult';
import { changeSegments, setPlanHeight } from '@/lib/plan/segmentEdits';
import { findSegment, listNewSegments } from '@/lib/plan/segments';
import { createStyle, deleteStyle, isSameStyle, saveStyle } from '@/lib/plan/styleEdits';

import { applyDeletion, applyEdit } from '../editor/commands';
import type { EditorProps } from '../editor/store';
import { createStyleBrush, listPaintedSegments, type StyleBrush } from './brushes';
import { StyleFormSheet } from './StyleFormSheet';

/** Without `brush` the sheet adds a style, and gives it to the segment `segmentId` if there is one. */
type Props = EditorProps & { brush?: StyleBrush; segmentId?: string };

function proposeStyle({ styles }: Plan): FenceStyle {
  const unusedMaterial = MATERIALS.find(({ id }) =>
    styles.every(({ materialId }) => materialId !== id),
  );
  return createStyle((unusedMaterial ?? MATERIALS[0]).id);
}

/** Gives `heightFt` to the segments that `brush` painted. Other styles keep theirs. */
function setBrushHeight(plan: Plan, brush: StyleBrush, heightFt: number): EditResult {
  const segmentIds = listPaintedSegments(plan, brush).map(({ id }) => id);
  const isDefault = brush.styleId === getDefaultStyle(plan).id && brush.heightFt === plan.heightFt;
  const isHeightShared = listNewSegments(plan).some(
    (segment) => segment.heightFt === plan.heightFt && !segmentIds.includes(segment.id),
  );
  return isDefault && !isHeightShared
    ? setPlanHeight(plan, heightFt)
    : changeSegments(plan, segmentIds, { heightFt });
}

export function BrushSheet({ editor, brush, segmentId }: Props): ReactElement {
  const plan = getPlan(editor.job);
  const savedStyle = findStyle(plan, brush?.styleId);
  const [initialStyle] = useState(() => savedStyle ?? proposeStyle(plan));
  const segment = segmentId === undefined ? undefined : findSegment(plan, segmentId);

  const handleSave = (
    draft: FenceStyle,
    heightFt: number,
    showError: (message: string) => void,
  ): void => {
    // A second height of a style that the plan has needs no second style.
    const style = (!savedStyle && plan.styles.find((other) => isSameStyle(other, draft))) || draft;
    let result = saveStyle(plan, style);
    if (brush && !isRefusal(result)) result = setBrushHeight(result, brush, heightFt);
    if (segment && !isRefusal(result))
      result = changeSegments(result, [segment.id], { styleId: style.id, heightFt });
    if (!applyEdit(editor, result, showError)) return;
    editor.store.setState({ brush: createStyleBrush(style.id, heightFt), sheet: null });
  };
  const handleDelete = (style: FenceStyle): void => {
    applyDeletion(
      editor,
      deleteStyle(plan, style.id),
      `${describeStyle(style)} removed. Its sides are now ${describeStyle(getDefaultStyle(plan)).toLowerCase()}.`,
    );
    editor.store.setState({ brush: null });
  };
  return (
    <StyleFormSheet
      title={savedStyle ? 'Edit style' : 'New style'}
      style={initialStyle}
      heightFt={(brush ?? segment ?? plan).heightFt}
      onSave={handleSave}
      onClose={() => closeSheet(editor)}
      footer={
        savedStyle &&
        savedStyle !== getDefaultStyle(plan) && (
          <Button
            label="Remove style"
            variant="destructive"
            onPress={() => handleDelete(savedStyle)}
          />
        )
      }
    />
  );
}

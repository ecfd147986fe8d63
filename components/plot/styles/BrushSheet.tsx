import { closeSheet } from '@/components/plan/editor';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { describeStyle } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { getPlan } from '@/lib/model/job';
import { findStyle, getDefaultStyle, type Plan } from '@/lib/model/plan';
import { type EditResult, isRefusal } from '@/lib/plan/editResult';
import { changeSegments, setPlanHeight } from '@/lib/plan/segmentEdits';
import { listNewSegments } from '@/lib/plan/segments';
import { deleteStyle, saveStyle } from '@/lib/plan/styleEdits';

import { applyDeletion, applyEdit } from '../editor/commands';
import type { EditorProps } from '../editor/store';
import { createStyleBrush, listPaintedSegments, type StyleBrush } from './brushes';
import { NewStyleSheet } from './NewStyleSheet';
import { StyleFormSheet } from './StyleFormSheet';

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

/** Edits the style and the height of `brush` or, without one, adds a style. Save selects the brush. */
export function BrushSheet({ editor, brush }: EditorProps & { brush?: StyleBrush }): ReactElement {
  const plan = getPlan(editor.job);
  const savedStyle = findStyle(plan, brush?.styleId);
  const handleSave = (
    style: FenceStyle,
    heightFt: number,
    showError?: (message: string) => void,
  ): void => {
    const styledPlan = saveStyle(plan, style);
    const result =
      brush && !isRefusal(styledPlan) ? setBrushHeight(styledPlan, brush, heightFt) : styledPlan;
    if (!applyEdit(editor, result, showError)) return;
    editor.store.setState({ brush: createStyleBrush(style.id, heightFt), sheet: null });
  };
  const sheetProps = {
    heightFt: (brush ?? plan).heightFt,
    onSave: handleSave,
    onClose: () => closeSheet(editor),
  };
  if (!savedStyle) return <NewStyleSheet plan={plan} {...sheetProps} />;

  const defaultStyle = getDefaultStyle(plan);
  const handleDelete = (): void => {
    applyDeletion(
      editor,
      deleteStyle(plan, savedStyle.id),
      `${describeStyle(savedStyle)} removed. Its sides are now ${describeStyle(defaultStyle).toLowerCase()}.`,
    );
    editor.store.setState({ brush: null });
  };
  return (
    <StyleFormSheet
      title="Edit style"
      style={savedStyle}
      {...sheetProps}
      footer={
        savedStyle !== defaultStyle && (
          <Button label="Remove style" variant="destructive" onPress={handleDelete} />
        )
      }
    />
  );
}

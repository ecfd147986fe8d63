import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { formatLengthInput, formatMeasuredInput } from '@/components/ui/LengthField';
import { Sheet } from '@/components/ui/Sheet';
import { addPoints } from '@/lib/geometry/point';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import { getPlan } from '@/lib/model/job';
import type { Note, Structure, Tree } from '@/lib/model/site';
import { listOutlineCorners } from '@/lib/plan/cornerEdits';
import { isRefusal } from '@/lib/plan/editResult';
import { CANOPY_WIDTH_RANGE, saveNote, saveTree } from '@/lib/plan/markerEdits';
import {
  moveStructure,
  rotateStructure,
  setStructureSize,
  STRUCTURE_SIZE_RANGE,
} from '@/lib/plan/structureEdits';
import { getStructureAngle, getStructureBox, STRUCTURE_NAMES } from '@/lib/site/structures';
import { normalizeMeasurement } from '@/lib/text/parseLength';

import { applyEdit, deleteItem, findItem, setSelection } from '../editor/commands';
import { closeSheet } from '@/components/plan/editor';
import type { LotEditorProps } from '../editor/store';
import { createSizeSchema, FieldPair, PrefilledField } from './fields';
import { usePlacementFields } from './usePlacementFields';

function RemoveButton({
  editor,
  itemId,
}: LotEditorProps & { itemId: string }): ReactElement | null {
  const item = findItem(editor.job.property.site, itemId);
  return (
    item && (
      <Button
        label={`Remove the ${item.name.toLowerCase()}`}
        variant="destructive"
        onPress={() => deleteItem(editor, itemId)}
      />
    )
  );
}

const ANGLE_MESSAGE = 'Enter degrees from -360 to 360.';

const structureSchema = z.object({
  width: createSizeSchema('a width', STRUCTURE_SIZE_RANGE).optional(),
  depth: createSizeSchema('a depth', STRUCTURE_SIZE_RANGE).optional(),
  angle: z
    .string()
    .transform((text) =>
      Number(
        normalizeMeasurement(text)
          .replace(/°|deg\w*/, '')
          .replace('−', '-'),
      ),
    )
    .pipe(z.number(ANGLE_MESSAGE).min(-360, ANGLE_MESSAGE).max(360, ANGLE_MESSAGE))
    .optional(),
});

export function StructureSheet({
  editor,
  structure,
}: LotEditorProps & { structure: Structure }): ReactElement {
  const plan = getPlan(editor.job);
  const { id } = structure;
  const { widthFt, depthFt } = getStructureBox(structure);
  const angleDeg = getStructureAngle(structure);
  const placement = usePlacementFields(plan.site.lot, structure.ring);
  const { control, handleSubmit, setError } = useForm({ resolver: zodResolver(structureSchema) });
  const submitForm = handleSubmit(({ width = widthFt, depth = depthFt, angle = angleDeg }) => {
    // A county's building can be of any size, so the range applies only to a changed one.
    const isResized = width !== widthFt || depth !== depthFt;
    const resized = isResized ? setStructureSize(plan, id, width, depth) : plan;
    if (isRefusal(resized)) return setError('width', resized);
    const turned = rotateStructure(resized, id, (angleDeg - angle) * RADIANS_PER_DEGREE);
    const offset = placement.resolveOffset(listOutlineCorners(turned.site, id));
    if (offset) applyEdit(editor, moveStructure(turned, id, offset));
  });
  return (
    <Sheet
      title={STRUCTURE_NAMES[structure.kind]}
      onClose={() => closeSheet(editor)}
      onSave={submitForm}
      footer={
        <>
          <Button
            label="Change its outline"
            variant="plain"
            onPress={() => setSelection(editor, { kind: 'outline', id })}
          />
          <RemoveButton editor={editor} itemId={id} />
        </>
      }
    >
      <FieldPair>
        <PrefilledField
          control={control}
          name="width"
          label="Width"
          prefill={formatMeasuredInput(widthFt)}
        />
        <PrefilledField
          control={control}
          name="depth"
          label="Depth"
          prefill={formatMeasuredInput(depthFt)}
        />
      </FieldPair>
      {placement.fields}
      <PrefilledField
        control={control}
        name="angle"
        label="Turned clockwise"
        prefill={formatMeasuredInput(angleDeg)}
        suffix="°"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}

const treeSchema = z.object({ width: createSizeSchema('a width', CANOPY_WIDTH_RANGE).optional() });

/** `tree` is on the plan, or new. */
export function TreeSheet({ editor, tree }: LotEditorProps & { tree: Tree }): ReactElement {
  const plan = getPlan(editor.job);
  const placement = usePlacementFields(plan.site.lot, [tree.point]);
  const { control, handleSubmit, setError } = useForm({ resolver: zodResolver(treeSchema) });
  const submitForm = handleSubmit(({ width = tree.canopyWidthFt }) => {
    const offset = placement.resolveOffset([tree.point]);
    if (!offset) return;
    const result = saveTree(plan, {
      ...tree,
      canopyWidthFt: width,
      point: addPoints(tree.point, offset),
    });
    if (applyEdit(editor, result, (message) => setError('width', { message }))) {
      setSelection(editor, { kind: 'item', id: tree.id });
    }
  });
  return (
    <Sheet
      title="Tree"
      onClose={() => closeSheet(editor)}
      onSave={submitForm}
      footer={<RemoveButton editor={editor} itemId={tree.id} />}
    >
      <PrefilledField
        control={control}
        name="width"
        label="Width of its branches"
        prefill={formatLengthInput(tree.canopyWidthFt)}
      />
      {placement.fields}
    </Sheet>
  );
}

/** `note` is on the plan, or new. */
export function NoteSheet({ editor, note }: LotEditorProps & { note: Note }): ReactElement {
  const plan = getPlan(editor.job);
  const placement = usePlacementFields(plan.site.lot, [note.point]);
  const [text, setText] = useState(note.text);
  const [error, setError] = useState<string>();
  const handleSave = (): void => {
    const offset = placement.resolveOffset([note.point]);
    if (!offset) return;
    const result = saveNote(plan, { ...note, text, point: addPoints(note.point, offset) });
    if (applyEdit(editor, result, setError)) setSelection(editor, { kind: 'item', id: note.id });
  };
  return (
    <Sheet
      title="Note"
      onClose={() => closeSheet(editor)}
      onSave={handleSave}
      footer={<RemoveButton editor={editor} itemId={note.id} />}
    >
      <Field
        label="Text"
        value={text}
        placeholder="Gas meter"
        hint="It prints on the plot plan."
        error={error}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={handleSave}
      />
      {placement.fields}
    </Sheet>
  );
}

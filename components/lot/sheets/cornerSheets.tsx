import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { LengthField } from '@/components/ui/LengthField';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { getDistance, translatePoint } from '@/lib/geometry/point';
import { getPlan } from '@/lib/model/job';
import {
  type CornerReference,
  getCornerName,
  listOutlineCorners,
  moveCorner,
} from '@/lib/plan/cornerEdits';
import { SIDE_LENGTH_RANGE } from '@/lib/site/outline';
import { formatLength } from '@/lib/text/format';

import { addCorner, applyEdit, deleteCorner } from '../editor/commands';
import { closeSheet, openSheet } from '@/components/plan/editor';
import type { LotEditorProps } from '../editor/store';
import { OutlineDrawing } from '../OutlineDrawing';
import { createSizeSchema } from './fields';

const DIRECTION_OPTIONS = [
  { label: 'Left', value: { x: -1, y: 0 } },
  { label: 'Right', value: { x: 1, y: 0 } },
  { label: 'Up', value: { x: 0, y: 1 } },
  { label: 'Down', value: { x: 0, y: -1 } },
];

const formSchema = z.object({
  distance: createSizeSchema('a distance', { ...SIDE_LENGTH_RANGE, minFt: 0 }),
});

export function CornerSheet({
  editor,
  corner,
}: LotEditorProps & { corner: CornerReference }): ReactElement {
  const plan = getPlan(editor.job);
  const corners = listOutlineCorners(plan.site, corner.structureId);
  const ring = corner.structureId ? corners : (plan.site.lot?.ring ?? corners);
  const point = corners[corner.index];
  const [direction, setDirection] = useState(DIRECTION_OPTIONS[0].value);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { distance: '' },
  });
  const submitForm = handleSubmit(({ distance }) => {
    const result = moveCorner(plan, corner, translatePoint(point, direction, distance));
    applyEdit(editor, result, (message) => setError('distance', { message }));
  });
  return (
    <Sheet
      title={getCornerName(plan.site, corner)}
      onClose={() => closeSheet(editor)}
      onSave={submitForm}
      footer={
        <>
          <Button
            label="Add a corner after it"
            variant="plain"
            onPress={() => addCorner(editor, corner)}
          />
          <Button
            label="Remove this corner"
            variant="destructive"
            onPress={() => deleteCorner(editor, corner)}
          />
        </>
      }
    >
      <View style={styles.preview}>
        <OutlineDrawing
          paths={[{ path: [...ring, ring[0]] }]}
          marker={point}
          margin={8}
          accessibilityLabel="The corner on its outline"
        />
      </View>
      <ChoiceGroup
        label="Move it on the plan"
        options={DIRECTION_OPTIONS}
        value={direction}
        onChange={setDirection}
      />
      <LengthField
        control={control}
        name="distance"
        label="Distance"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}

/** The corners of a structure, or without `structureId` of the lot. */
export function CornerListSheet({
  editor,
  structureId,
}: LotEditorProps & { structureId?: string }): ReactElement {
  const { site } = editor.job.property;
  const corners = listOutlineCorners(site, structureId);
  return (
    <Sheet title="Corners" onClose={() => closeSheet(editor)}>
      <List>
        {corners.map((point, index) => (
          <ListRow
            key={index}
            title={getCornerName(site, { structureId, index })}
            detail={`${formatLength(getDistance(point, corners[(index + 1) % corners.length]))} to the next`}
            onPress={() => openSheet(editor, { kind: 'corner', corner: { structureId, index } })}
          />
        ))}
      </List>
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { height: 96 } });

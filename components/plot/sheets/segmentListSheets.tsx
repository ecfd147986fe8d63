import { zodResolver } from '@hookform/resolvers/zod';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getPointAtFraction } from '@/lib/geometry/segment';
import { addSegment, describeBearing, getSegmentBearing } from '@/lib/plan/directions';
import { proposeGate } from '@/lib/plan/gates';
import { listGateSummaries } from '@/lib/plan/gateSummaries';
import { listSegments, type PlanSegment } from '@/lib/plan/segments';
import { formatFeet, formatLength } from '@/lib/text/format';

import { applyEdit, closeSheet, fitToPlan, openSheet } from '../editor/commands';
import { getActivePost } from '../editor/selection';
import type { EditorProps } from '../editor/store';
import { DirectionChoice } from './DirectionChoice';
import { LengthField, lengthSchema } from './LengthField';
import { getSegmentTitle } from './SegmentSheet';

const formSchema = z.object({ lengthFt: lengthSchema });

const START_OPTIONS = [
  { label: 'The last post', value: true },
  { label: 'A new run', value: false },
];

function SegmentRow({ editor, segment }: EditorProps & { segment: PlanSegment }): ReactElement {
  const title = getSegmentTitle(segment);
  const openNewGate = (): void => {
    const gate = proposeGate(editor.job.plan, segment, getPointAtFraction(segment, 0.5));
    openSheet(editor, { kind: 'gate', gate });
  };
  const direction = describeBearing(getSegmentBearing(segment));
  return (
    <Row gap="sm">
      <Column isFlexible>
        <ListRow
          title={title}
          detail={`${formatLength(segment.lengthFt)} · ${direction} · ${formatFeet(segment.heightFt)} high`}
          onPress={() =>
            openSheet(editor, { kind: 'segment', segmentId: segment.id, isFromList: true })
          }
        />
      </Column>
      <IconButton
        icon={DoorOpen}
        color="primary"
        accessibilityLabel={`Add a gate to ${title}`}
        onPress={openNewGate}
      />
    </Row>
  );
}

/** Everything on the canvas as a list, so that a fence can be drawn without touching the plan. */
export function SegmentListSheet({ editor }: EditorProps): ReactElement {
  const { plan } = editor.job;
  const segments = listSegments(plan);
  return (
    <Sheet title="Segments and gates" onClose={() => closeSheet(editor)}>
      {segments.length === 0 ? (
        <Text color="textMuted">No fence yet. Add each side by its length and direction.</Text>
      ) : (
        <List>
          {segments.map((segment) => (
            <SegmentRow key={segment.id} editor={editor} segment={segment} />
          ))}
          {listGateSummaries(plan).map(({ gate, label, segment, swingText }) => (
            <ListRow
              key={gate.id}
              title={`Gate ${label}`}
              detail={`${formatFeet(gate.widthFt)} ${gate.kind} on segment ${segment.label}, ${swingText}`}
              onPress={() => openSheet(editor, { kind: 'gate', gate })}
            />
          ))}
        </List>
      )}
      <Button
        label="Add a segment"
        icon={Plus}
        onPress={() => openSheet(editor, { kind: 'addSegment' })}
      />
    </Sheet>
  );
}

export function AddSegmentSheet({ editor }: EditorProps): ReactElement {
  const { plan } = editor.job;
  const lastPost = getActivePost(plan, 'post', null);
  const [isContinuing, setIsContinuing] = useState(true);
  const [bearingDeg, setBearingDeg] = useState(0);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { lengthFt: '' },
  });
  const returnToList = (): void => openSheet(editor, { kind: 'segments' });
  const submitForm = handleSubmit(({ lengthFt }) => {
    const fromPostId = isContinuing && lastPost ? lastPost.id : null;
    const result = addSegment(plan, fromPostId, { lengthFt, bearingDeg });
    if (!applyEdit(editor, result, (message) => setError('lengthFt', { message }))) return;
    fitToPlan(editor, result);
    returnToList();
  });
  return (
    <Sheet title="New segment" onClose={returnToList}>
      <LengthField control={control} name="lengthFt" label="Length" />
      <DirectionChoice value={bearingDeg} onChange={setBearingDeg} />
      {lastPost && (
        <ChoiceGroup
          label="Start from"
          options={START_OPTIONS}
          value={isContinuing}
          onChange={setIsContinuing}
        />
      )}
      <Button label="Add segment" onPress={submitForm} />
    </Sheet>
  );
}

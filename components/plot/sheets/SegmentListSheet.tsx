import { closeSheet, openSheet } from '@/components/plan/editor';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getPointAtFraction } from '@/lib/geometry/segment';
import { describeStyle } from '@/lib/model/catalog';
import { getPlan } from '@/lib/model/job';
import { describeBearing, getSegmentBearing } from '@/lib/plan/directions';
import { proposeGate } from '@/lib/plan/gates';
import { listGateSummaries } from '@/lib/plan/gateSummaries';
import { listSegments, type PlanSegment } from '@/lib/plan/segments';
import { formatFeet, formatLength } from '@/lib/text/format';
import { joinUnits } from '@/lib/text/joinUnits';
import { groupValues } from '@/lib/utils/groupValues';

import type { EditorProps } from '../editor/store';
import { PagedList } from './PagedList';
import { getSegmentTitle } from './SegmentSheet';

function SegmentRow({ editor, segment }: EditorProps & { segment: PlanSegment }): ReactElement {
  const title = getSegmentTitle(segment);
  const openNewGate = (): void => {
    const gate = proposeGate(getPlan(editor.job), segment, getPointAtFraction(segment, 0.5));
    openSheet(editor, { kind: 'gate', gate });
  };
  const hasSeveralStyles = getPlan(editor.job).styles.length > 1;
  const styleText = hasSeveralStyles ? ` · ${describeStyle(segment.style)}` : '';
  const direction = `going ${describeBearing(getSegmentBearing(segment)).toLowerCase()}`;
  return (
    <Row gap="sm">
      <Column isFlexible>
        <ListRow
          title={title}
          detail={joinUnits(
            `${formatLength(segment.lengthFt)} ${direction} · ${formatFeet(segment.heightFt)} high${styleText}`,
          )}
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

/** `segments` are those of one run. */
function RunRow({ editor, segments }: EditorProps & { segments: PlanSegment[] }): ReactElement {
  const endTitles = new Set([segments[0], segments[segments.length - 1]].map(getSegmentTitle));
  return (
    <ListRow
      title="Move the whole run"
      detail={[...endTitles].join(' to ')}
      onPress={() => openSheet(editor, { kind: 'moveRun', runId: segments[0].runId })}
    />
  );
}

/** The list opens on the page that has `segmentId`. */
type Props = EditorProps & { segmentId?: string };

/** Everything on the canvas as a list, so that a fence can be drawn without touching the plan. */
export function SegmentListSheet({ editor, segmentId }: Props): ReactElement {
  const plan = getPlan(editor.job);
  const segments = listSegments(plan);
  const segmentIndex = segments.findIndex(({ id }) => id === segmentId);
  const segmentRows = segments.map((segment) => (
    <SegmentRow key={segment.id} editor={editor} segment={segment} />
  ));
  const gateRows = listGateSummaries(plan).map(({ gate, label, segment, swingText }) => (
    <ListRow
      key={gate.id}
      title={`Gate ${label}`}
      detail={joinUnits(
        `${formatFeet(gate.widthFt)} ${gate.kind} on ${segment.isNew ? `segment ${segment.label}` : 'existing fence'}, ${swingText}`,
      )}
      onPress={() => openSheet(editor, { kind: 'gate', gate })}
    />
  ));
  const runRows = groupValues(segments, ({ runId }) => runId).map((runSegments) => (
    <RunRow key={runSegments[0].runId} editor={editor} segments={runSegments} />
  ));
  return (
    <Sheet title="Segments and gates" onClose={() => closeSheet(editor)}>
      {segments.length === 0 ? (
        <Text color="textMuted">No fence yet. Add each side by its length and direction.</Text>
      ) : (
        <PagedList
          rows={[...segmentRows, ...gateRows, ...runRows]}
          initialRowIndex={Math.max(0, segmentIndex)}
        />
      )}
      <Button
        label="Add a segment"
        icon={Plus}
        onPress={() => openSheet(editor, { kind: 'addSegment' })}
      />
    </Sheet>
  );
}

import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { Dialog } from '@/components/ui/Dialog';
import { navigateBack } from '@/components/ui/navigateBack';
import { showToast } from '@/components/ui/Toast';
import { savePlanWithUndo } from '@/components/ui/undoToast';
import { expandBounds, getBounds } from '@/lib/geometry/bounds';
import { getPathLength } from '@/lib/geometry/path';
import type { Point } from '@/lib/geometry/point';
import { editPlan } from '@/lib/jobs/history';
import { getPlan, type Job } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import type { Structure, Survey } from '@/lib/model/site';
import { isRefusal } from '@/lib/plan/editResult';
import { setTracedLot } from '@/lib/plan/lotReplacement';
import { addTracedStructure, MAX_STRUCTURE_CORNER_COUNT } from '@/lib/plan/structureEdits';
import { useServices } from '@/lib/services/context';
import { createTracedSides, getRing, MAX_SIDE_COUNT, type TracedCorner } from '@/lib/site/outline';
import { STRUCTURE_KINDS, STRUCTURE_NAMES } from '@/lib/site/structures';
import { listPageCorners } from '@/lib/site/survey';
import { formatCount, formatLength } from '@/lib/text/format';

import { saveLot } from '../editor/commands';
import { MarkingScreen } from './MarkingScreen';

const LOT_MARGIN_FT = 20;

/** Without `kind`, the lot is traced. */
type Props = { job: Job; survey: Survey; kind?: Structure['kind'] };

function describeNextMark(corners: TracedCorner[], { kind }: Props): string {
  const last = corners.at(-1);
  if (!last) {
    return kind
      ? `Tap a corner of the ${STRUCTURE_NAMES[kind].toLowerCase()}.`
      : 'Tap a corner of your lot on the street.';
  }
  if (last.curvePoint) return 'Tap the corner where the curve ends.';
  if (corners.length === 1) {
    return `Tap the next corner${kind ? '' : ' along the street'}. If the side curves, tap its middle first.`;
  }
  const lengthFt = getPathLength(createTracedSides(corners)[corners.length - 2].path);
  const ending = corners.length > 2 ? ', or finish' : '';
  return `That side is ${formatLength(lengthFt)}. Tap the next corner${ending}.`;
}

function Tracing(props: Props): ReactElement {
  const { job, survey, kind } = props;
  const { files } = useServices();
  const plan = getPlan(job);
  const { lot } = plan.site;
  const [corners, setCorners] = useState<TracedCorner[]>([]);
  const [isLeaving, setIsLeaving] = useState(false);
  const [fitBounds] = useState(() =>
    lot ? expandBounds(getBounds(lot.ring), LOT_MARGIN_FT) : getBounds(listPageCorners(survey)),
  );
  const last = corners.at(-1);
  const sides = createTracedSides(corners);
  const maxCount = kind ? MAX_STRUCTURE_CORNER_COUNT : MAX_SIDE_COUNT;

  const addCorner = (point: Point): void =>
    corners.length < maxCount
      ? setCorners([...corners, { point }])
      : showToast(`An outline can have up to ${maxCount} corners.`);
  const setCurvePoint = (curvePoint?: Point): void =>
    setCorners(corners.map((corner) => (corner === last ? { ...corner, curvePoint } : corner)));
  const handleFinish = (): void => {
    const result = kind
      ? addTracedStructure(plan, kind, getRing(sides))
      : setTracedLot(plan, sides);
    if (isRefusal(result)) return showToast(result.message);
    if (!kind) saveLot(job, result);
    else if (result.site.structures.length > plan.site.structures.length)
      editPlan(job.id, () => result);
    else savePlanWithUndo(job.id, result, 'House replaced');
    navigateBack();
  };

  return (
    <MarkingScreen
      title={`Trace the ${kind ? STRUCTURE_NAMES[kind].toLowerCase() : 'lot'}`}
      survey={survey}
      uri={files.getUri(getJobFilePath(job.id, survey.fileName))}
      fitBounds={fitBounds}
      marks={corners.flatMap(({ point, curvePoint }) =>
        curvePoint ? [point, curvePoint] : [point],
      )}
      path={sides.slice(0, corners.length > 2 ? undefined : -1).flatMap(({ path }) => path)}
      prompt={describeNextMark(corners, props)}
      actions={[
        {
          label: 'Mark curve',
          isDisabled: !last || last.curvePoint !== undefined,
          onMark: setCurvePoint,
        },
        { label: 'Mark corner', onMark: addCorner },
      ]}
      finishAction={{
        isDisabled: corners.length < (kind && getRing(sides).length > 2 ? 2 : 3),
        onPress: handleFinish,
      }}
      onUndo={() =>
        last?.curvePoint ? setCurvePoint(undefined) : setCorners(corners.slice(0, -1))
      }
      onBack={() => (corners.length > 0 ? setIsLeaving(true) : navigateBack())}
    >
      {isLeaving && (
        <Dialog
          title="Discard the tracing?"
          message={`You have marked ${formatCount(corners.length, 'corner')}.`}
          confirmLabel="Discard"
          isDestructive
          onConfirm={navigateBack}
          onCancel={() => setIsLeaving(false)}
        />
      )}
    </MarkingScreen>
  );
}

/** Traces the lot, or the route's `kind` of structure, over the survey. */
export function TraceScreen({ job }: { job: Job }): ReactElement {
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  const { survey } = job.property.site;
  if (!survey || survey.checkErrorFt === null)
    return <Redirect href={getJobHref(job.id, 'survey')} />;
  return (
    <Tracing job={job} survey={survey} kind={STRUCTURE_KINDS.find((other) => other === kind)} />
  );
}

import { type Detail, listFenceDetails, listGateDetails } from '@/lib/materials/construction';
import { getTakeoffSettings } from '@/lib/materials/postDepth';
import { getGrade, isStepped } from '@/lib/materials/slope';
import { describeStyle } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { getPlan, type Job } from '@/lib/model/job';
import { getGateStyle } from '@/lib/plan/gates';
import { type GateSummary, listGateSummaries } from '@/lib/plan/gateSummaries';
import { sumDisplayedLengths } from '@/lib/plan/layout';
import { listNewSegments, type PlanSegment } from '@/lib/plan/segments';
import { formatCount, formatFeet, formatLength, formatList } from '@/lib/text/format';
import { findMinimum } from '@/lib/utils/findMinimum';
import { groupValues } from '@/lib/utils/groupValues';

import type { Drawing } from '../shapes';
import { drawFenceElevation, drawGateElevation, type ElevationOptions } from './draw';

export type { ElevationOptions } from './draw';
export { type ElevationPalette, PRINT_ELEVATION_PALETTE } from './palette';

/** One distinct kind of fence or gate in a job. */
export type Elevation = {
  id: string;
  /** "6 ft white vinyl fence, stepped" or "Black aluminum gate, 4 ft wide". */
  title: string;
  /** As short as the job allows: "6 ft fence" or "4 ft wide gate". */
  label: string;
  style: FenceStyle;
  /** Where the plot plan shows it: "A and B: 70.0 ft". */
  locationText: string;
  details: Detail[];
  draw(options: ElevationOptions): Drawing;
};

const MAX_LISTED_LABEL_COUNT = 12;

function formatLabels(labels: string[], noun: string): string {
  return labels.length > MAX_LISTED_LABEL_COUNT
    ? formatCount(labels.length, noun)
    : formatList(labels);
}

function describeSlopeKind(segment: PlanSegment): string {
  if (segment.elevationChangeFt === 0) return '';
  return isStepped(segment) ? ', stepped' : ', on a slope';
}

/** `segments` share a style, a height and a kind of slope. The tallest or steepest is drawn. */
function createFenceElevation(job: Job, segments: PlanSegment[], isMixed: boolean): Elevation {
  const settings = getTakeoffSettings(job);
  const getSeverity = (other: PlanSegment): number =>
    isStepped(other) ? other.testedHeightFt : getGrade(other);
  const segment = findMinimum(segments, (other) => -getSeverity(other)) ?? segments[0];
  const heightText = formatFeet(segment.heightFt);
  const styleText = describeStyle(segment.style).toLowerCase();
  const labelsText = formatLabels(
    segments.map(({ label }) => label),
    'segment',
  );
  return {
    id: segments[0].id,
    title: `${heightText} ${styleText} fence${describeSlopeKind(segment)}`,
    label: `${heightText} ${isMixed ? styleText : 'fence'}${describeSlopeKind(segment)}`,
    style: segment.style,
    locationText: `${labelsText}: ${formatLength(sumDisplayedLengths(segments))}`,
    details: listFenceDetails(segment, settings),
    draw: (options) => drawFenceElevation(segment, settings, options),
  };
}

function describeGateLocation({ label, segment, swingText }: GateSummary): string {
  return `${label} in ${segment.isNew ? segment.label : 'existing fence'}, ${swingText}`;
}

function listGateElevations(job: Job): Elevation[] {
  const plan = getPlan(job);
  const settings = getTakeoffSettings(job);
  const gates = listGateSummaries(plan).map((summary) => {
    const { gate, segment } = summary;
    const sizedGate = { gate, segment, style: getGateStyle(plan, gate, segment) };
    return { summary, sizedGate, details: listGateDetails(sizedGate, settings) };
  });
  const groups = groupValues(gates, ({ sizedGate: { gate, style, segment }, details }) =>
    JSON.stringify([gate.kind, style.id, segment.style.id, details]),
  );
  return groups.map((group): Elevation => {
    const [{ summary, sizedGate, details }] = group;
    const { gate, style } = sizedGate;
    const noun = gate.kind === 'double' ? 'double gate' : 'gate';
    const widthText = formatFeet(gate.widthFt);
    const summaries = group.map((member) => member.summary);
    return {
      id: gate.id,
      title: `${describeStyle(style)} ${noun}, ${widthText} wide`,
      label: `${widthText} wide ${noun}${groups.length > 1 ? ` (${summary.label})` : ''}`,
      style,
      locationText:
        group.length <= 2
          ? summaries.map(describeGateLocation).join('; ')
          : formatLabels(
              summaries.map(({ label }) => label),
              'gate',
            ),
      details,
      draw: (options) => drawGateElevation(sizedGate, settings, options),
    };
  });
}

/** One elevation for each style, height and kind of slope, then one for each distinct gate. */
export function listElevations(job: Job): Elevation[] {
  const plan = getPlan(job);
  const groups = groupValues(
    listNewSegments(plan),
    (segment) => `${segment.style.id}:${segment.heightFt}:${describeSlopeKind(segment)}`,
  ).sort(
    ([a], [b]) =>
      plan.styles.indexOf(a.style) - plan.styles.indexOf(b.style) ||
      b.heightFt - a.heightFt ||
      getGrade(a) - getGrade(b),
  );
  const isMixed = groups.some(([{ style }]) => style !== groups[0][0].style);
  return [
    ...groups.map((segments) => createFenceElevation(job, segments, isMixed)),
    ...listGateElevations(job),
  ];
}

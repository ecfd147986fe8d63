import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { Gate } from '@/lib/model/plan';
import { getRaisedHeight, type PlanSegment } from '@/lib/plan/segments';

/** The ground's rise or drop per horizontal foot, without its sign. */
export function getGrade({ elevationChangeFt, lengthFt }: PlanSegment): number {
  return Math.abs(elevationChangeFt) / lengthFt;
}

export function isStepped({ slopeMethod, elevationChangeFt }: PlanSegment): boolean {
  return slopeMethod === 'stepped' && elevationChangeFt !== 0;
}

/** The drop from one full bay to the next. Zero unless the segment is stepped. */
export function getStepHeight(segment: PlanSegment): number {
  const { testedHeightFt, heightFt, style } = segment;
  return isStepped(segment) ? testedHeightFt - heightFt - getRaisedHeight(style) : 0;
}

/** A gate hangs level, so its downhill post stands taller by the drop across the opening. */
export function getDownhillPostHeight(gate: Gate, style: FenceStyle, segment: PlanSegment): number {
  return segment.heightFt + getRaisedHeight(style) + getGrade(segment) * gate.widthFt;
}

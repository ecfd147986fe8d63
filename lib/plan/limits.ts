import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import type { Plan } from '@/lib/model/plan';
import { formatNumber } from '@/lib/text/format';
import { roundNumber, sumNumbers } from '@/lib/utils/numbers';

import { listPosts, listSegments } from './segments';

export const MIN_HEIGHT_FT = 2;
const MAX_HEIGHT_FT = 12;
export const MIN_GATE_WIDTH_FT = 2;
export const MAX_GATE_WIDTH_FT = 16;
export const MIN_DRIVE_GATE_WIDTH_FT = 6;
/** A shorter segment would be displayed as 0.0 ft. */
export const MIN_SEGMENT_LENGTH_FT = 0.05;

export const MAX_STYLE_COUNT = 6;
const POST_SPACING_RANGE = { minFt: 2, maxFt: 12 };
const MAX_GROUND_GAP_IN = 12;
const MAX_ELEVATION_CHANGE_FT = 100;
const MAX_POST_COUNT = 500;
const MAX_FENCE_LENGTH_FT = 20000;

/** The message for a `valueFt` out of range, or null. `noun` includes its article: "a width". */
export function validateSize(
  noun: string,
  valueFt: number,
  { minFt, maxFt }: { minFt: number; maxFt: number },
): string | null {
  if (valueFt >= minFt && valueFt <= maxFt) return null;
  return `Enter ${noun} from ${minFt} to ${formatNumber(maxFt, 0)} ft.`;
}

export function validateHeight(heightFt: number): string | null {
  return validateSize('a height', heightFt, { minFt: MIN_HEIGHT_FT, maxFt: MAX_HEIGHT_FT });
}

export function validateLotLineOffset(offsetFt: number): string | null {
  return validateSize('a distance', offsetFt, { minFt: 0, maxFt: 200 });
}

export function validatePostSpacing(postSpacingFt: number): string | null {
  const { minFt, maxFt } = POST_SPACING_RANGE;
  if (postSpacingFt >= minFt && postSpacingFt <= maxFt) return null;
  return `Enter ${minFt} to ${maxFt} ft, or ${minFt * INCHES_PER_FOOT} to ${maxFt * INCHES_PER_FOOT} in.`;
}

export function validateGroundGap(gapFt: number): string | null {
  const isInRange = gapFt >= 0 && gapFt * INCHES_PER_FOOT <= MAX_GROUND_GAP_IN;
  return isInRange ? null : `Enter a gap from 0 to ${MAX_GROUND_GAP_IN} in.`;
}

export function validateElevationChange(elevationChangeFt: number): string | null {
  const range = { minFt: 0, maxFt: MAX_ELEVATION_CHANGE_FT };
  return validateSize('a drop', Math.abs(elevationChangeFt), range);
}

/** The message for a typed length that is too short, or null. */
export function validateSegmentLength(lengthFt: number): string | null {
  return lengthFt > MIN_SEGMENT_LENGTH_FT ? null : 'Enter a length of at least 1 inch.';
}

/** The message for a plan with too many posts or too much fence, or null. Existing fence counts too. */
export function validatePlanSize(plan: Plan): string | null {
  const posts = listPosts(plan);
  if (posts.length > MAX_POST_COUNT) {
    return `A plan can have up to ${MAX_POST_COUNT} posts. Line posts are added for you, so place only the corners and ends.`;
  }
  const lengths = listSegments(plan).map((segment) => segment.lengthFt);
  const isWithinRange =
    roundNumber(sumNumbers(lengths), 1) <= MAX_FENCE_LENGTH_FT &&
    posts.every(({ x, y }) => Number.isFinite(x + y));
  return isWithinRange
    ? null
    : `A plan can have up to ${formatNumber(MAX_FENCE_LENGTH_FT, 0)} ft of fence.`;
}

/** The message for the first limit that the runs break, or null. */
export function validateRuns(plan: Plan): string | null {
  const sizeMessage = validatePlanSize(plan);
  if (sizeMessage) return sizeMessage;
  const hasShortSegment = listSegments(plan).some(
    ({ lengthFt }) => lengthFt < MIN_SEGMENT_LENGTH_FT,
  );
  return hasShortSegment ? 'There’s already a post here.' : null;
}

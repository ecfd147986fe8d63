import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import { getMaterial, getPicketLayout, getStyleColor } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { TakeoffInputs } from '@/lib/model/takeoffInputs';
import { getRaisedHeight } from '@/lib/plan/segments';
import { formatFeet } from '@/lib/text/format';
import { formatInches, roundUpToMultiple } from '@/lib/text/sizes';
import { roundNumber } from '@/lib/utils/numbers';

import type { StyleModel } from './fenceModel';
import { selectPicketLength } from './lines/woodItems';
import { countBoardRows, getBoardedHeight } from './rails';
import { getGrade, getStepHeight, isStepped } from './slope';

/** Ordinary panels rack by about 12 in over 6 ft. */
const MAX_RACKING_GRADE = 1 / 6;

/** Rounded up to a quarter inch. */
export function formatSmallLength(lengthFt: number): string {
  return formatInches(roundUpToMultiple(lengthFt * INCHES_PER_FOOT, 0.25));
}

function describeTrim(model: StyleModel, inputs: TakeoffInputs, heightFt: number): string | null {
  const { style } = model;
  const layout = getPicketLayout(style, inputs);
  if (!layout) return null;
  const boardedFt = getBoardedHeight(style, heightFt);
  const reasonText = `to stay within ${formatFeet(heightFt)}`;
  if (style.variantId === 'horizontal') {
    const rowsIn = countBoardRows(style, layout, heightFt) * (layout.widthIn + layout.gapIn);
    const excessFt = roundNumber((rowsIn - layout.gapIn) / INCHES_PER_FOOT - boardedFt, 6);
    return excessFt > 0
      ? `Rip ${formatSmallLength(excessFt)} off the bottom boards ${reasonText}.`
      : null;
  }
  const { lengthFt } = selectPicketLength(style, heightFt);
  if (roundNumber(lengthFt - boardedFt, 6) <= 0) return null;
  const trimText = formatSmallLength(lengthFt - boardedFt);
  return `Trim ${trimText} off the ${formatFeet(lengthFt)} pickets ${reasonText}.`;
}

function listSlopeNotes({ style, heightGroups }: StyleModel): (string | false)[] {
  const segments = heightGroups.flatMap(({ sides }) => sides.map(({ segment }) => segment));
  const stepFt = Math.max(0, ...segments.map(getStepHeight));
  const grade = Math.max(0, ...segments.filter((segment) => !isStepped(segment)).map(getGrade));
  const steepText = grade > MAX_RACKING_GRADE ? ' Most can’t slope that much.' : '';
  const dropText = formatSmallLength(grade * style.postSpacingFt);
  return [
    stepFt > 0 &&
      `Sections step down by up to ${formatSmallLength(stepFt)}, and leave that gap below.`,
    grade > 0 &&
      getMaterial(style.materialId).isPanel &&
      `Order panels that can slope by ${dropText} each.${steepText}`,
  ];
}

/** Null unless the style's color is a stain or paint, which no list or quote includes. */
export function describeFinish(style: FenceStyle): string | null {
  const color = getStyleColor(style);
  const needsFinish = getMaterial(style.materialId).isColoredOnSite && color.id !== 'natural';
  return needsFinish ? `${color.name} stain or paint is extra.` : null;
}

/** What the buyer or builder of one style must know beyond its quantities. */
export function listStyleNotes(model: StyleModel, inputs: TakeoffInputs): string[] {
  const { style, heightGroups } = model;
  return [
    ...heightGroups.map(({ heightFt }) => describeTrim(model, inputs, heightFt)),
    getRaisedHeight(style) > 0 &&
      `The gap below raises the top by ${formatInches(style.groundGapIn)}.`,
    ...listSlopeNotes(model),
    describeFinish(style),
  ].filter((note) => typeof note === 'string');
}

import { describeStyle, getMaterial, getPicketLayout } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { PlanSegment } from '@/lib/plan/segments';
import { formatFeet, formatList } from '@/lib/text/format';
import { formatHeights, formatInches, formatSpacing } from '@/lib/text/sizes';
import { roundNumber } from '@/lib/utils/numbers';

import type { SizedGate } from './fenceModel';
import { formatSmallLength } from './notes';
import { describeDepthSource, type TakeoffSettings } from './postDepth';
import { getPostSpecification, type PostRole, type PostSpecification } from './posts';
import { getGatePostStyle } from './postSets';
import { countBoardRows, countRailsPerBay } from './rails';
import { getDownhillPostHeight, getGrade, getStepHeight, isStepped } from './slope';

/** A fact that a permit clerk reads beside an elevation. */
export type Detail = { label: string; value: string };

/** The tallest post with `role` that `segment` needs. */
export function getSegmentPost(
  { style, heightFt, testedHeightFt }: PlanSegment,
  role: PostRole,
  settings: TakeoffSettings,
): PostSpecification {
  return getPostSpecification({ style, role, heightFt, exposedFt: testedHeightFt }, settings);
}

/** The taller of a gate's two posts, and the style that supplies it. */
export function getGatePost(
  { gate, style: gateStyle, segment }: SizedGate,
  settings: TakeoffSettings,
): PostSpecification & { style: FenceStyle } {
  const { heightFt } = segment;
  const style = segment.isNew ? getGatePostStyle(gateStyle, segment.style, heightFt) : gateStyle;
  const exposedFt = getDownhillPostHeight(gate, gateStyle, segment);
  return { ...getPostSpecification({ style, role: 'gate', heightFt, exposedFt }, settings), style };
}

function describeInfill(style: FenceStyle, settings: TakeoffSettings, heightFt: number): string {
  const railCount = countRailsPerBay(style, settings, heightFt);
  const layout = getPicketLayout(style, settings);
  if (!layout) {
    if (getMaterial(style.materialId).isPanel) {
      return `${describeStyle(style)} panels, ${formatSpacing(style.postSpacingFt)} wide`;
    }
    if (style.materialId === 'split_rail') return `${railCount} split rails`;
    return `${describeStyle(style)} fabric with a top rail`;
  }
  const widthText = formatInches(layout.widthIn);
  const gapText = layout.gapIn > 0 ? `${formatInches(layout.gapIn)} gaps` : 'no gaps';
  const railsText = `on ${railCount} rails (2×4)`;
  switch (style.variantId) {
    case 'horizontal':
      return `${countBoardRows(style, layout, heightFt)} rows of ${widthText} boards, ${gapText}`;
    case 'board_on_board':
      return `${widthText} pickets that overlap by ${formatInches(-layout.gapIn)}, ${railsText}`;
    case 'shadowbox':
      return `${widthText} pickets on alternate sides, ${gapText}, ${railsText}`;
    default:
      return `${widthText} pickets, ${gapText}, ${railsText}`;
  }
}

function describeDepth(settings: TakeoffSettings, heightFt: number, depthIn: number): string {
  const isEstimate =
    describeDepthSource(settings, heightFt) !== null && settings.localPostDepth?.source === 'frost';
  return `${formatInches(depthIn)} deep${isEstimate ? ' (estimated for frost)' : ''}`;
}

function describeSlope(segment: PlanSegment): string {
  if (isStepped(segment)) return `Steps of up to ${formatSmallLength(getStepHeight(segment))}`;
  const dropText = formatSmallLength(getGrade(segment) * segment.style.postSpacingFt);
  return `Follows the ground, up to ${dropText} per section`;
}

/** "6 ft", or "6 ft (6.5 ft at most)". */
export function describeHeight(heightsFt: number[], highestFt: number): string {
  const heightsText = formatHeights(heightsFt);
  const isHigher = roundNumber(highestFt - Math.max(...heightsFt), 2) > 0;
  return isHigher ? `${heightsText} (${formatFeet(highestFt)} at most)` : heightsText;
}

function listDetails(valuesByLabel: Record<string, string | false>): Detail[] {
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value ? [{ label, value }] : [],
  );
}

export function listFenceDetails(segment: PlanSegment, settings: TakeoffSettings): Detail[] {
  const { style, heightFt, testedHeightFt } = segment;
  const linePost = getSegmentPost(segment, 'line', settings);
  const endPost = getSegmentPost(segment, 'end', settings);
  const joinSizes = (lineText: string, endText: string): string =>
    lineText === endText ? lineText : `${lineText} (${endText} at ends and corners)`;
  const sizeText = joinSizes(linePost.sizeText, endPost.sizeText);
  const holeText = joinSizes(
    `${formatInches(linePost.holeDiameterIn)} wide`,
    `${formatInches(endPost.holeDiameterIn)} wide`,
  );
  const backfillText = linePost.hasFooting ? 'Concrete' : joinSizes('Tamped earth', 'concrete');
  return listDetails({
    Height: describeHeight([heightFt], testedHeightFt),
    Slope: segment.elevationChangeFt !== 0 && describeSlope(segment),
    Infill: describeInfill(style, settings, heightFt),
    'Gap below': style.groundGapIn > 0 && formatInches(style.groundGapIn),
    Posts: `${sizeText}, ${formatFeet(linePost.lengthFt)} long`,
    Spacing: `Up to ${formatSpacing(style.postSpacingFt)} on center`,
    Footing: `${backfillText}, ${describeDepth(settings, heightFt, linePost.depthIn)}, ${holeText}`,
  });
}

export function listGateDetails(sizedGate: SizedGate, settings: TakeoffSettings): Detail[] {
  const { gate, style, segment } = sizedGate;
  const { heightFt } = segment;
  const post = getGatePost(sizedGate, settings);
  const features = [gate.isSelfClosing && 'closes', gate.isSelfLatching && 'latches'].filter(
    (text) => text !== false,
  );
  const postStyleText = post.style === style ? '' : ` ${describeStyle(post.style).toLowerCase()}`;
  const highestFt = getDownhillPostHeight(gate, style, segment);
  return listDetails({
    Opening: `${formatFeet(gate.widthFt)} wide`,
    Height: describeHeight([heightFt], highestFt),
    Hardware: features.length > 0 && `It ${formatList(features)} by itself`,
    Posts: `${post.sizeText}${postStyleText}, ${formatFeet(post.lengthFt)} long`,
    Footing: `Concrete, ${describeDepth(settings, heightFt, post.depthIn)}, ${formatInches(post.holeDiameterIn)} wide`,
  });
}

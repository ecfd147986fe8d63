import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import { getGatePost, getSegmentPost } from '@/lib/materials/construction';
import type { SizedGate } from '@/lib/materials/fenceModel';
import { getPostDepth, type TakeoffSettings } from '@/lib/materials/postDepth';
import type { PostSpecification } from '@/lib/materials/posts';
import { getGrade, getStepHeight, isStepped } from '@/lib/materials/slope';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { PlanSegment } from '@/lib/plan/segments';
import { formatFeet } from '@/lib/text/format';
import { formatInches, formatSpacing } from '@/lib/text/sizes';

import type { Drawing } from '../shapes';
import { drawGate } from './gate';
import { drawInfill } from './infill';
import { type ElevationPalette, getStyleColors } from './palette';
import { type ElevationStyle, listIndexes } from './primitives';
import { type Bay, drawScene, getBayHeight, SCENE_MARGINS, type Slope } from './scene';

/** In drawing units, in which text is 11 high. The caption needs a `width` of 280 or more. */
export type ElevationOptions = { width: number; maxHeight: number; palette: ElevationPalette };

/** The fence beside a gate is left out when less than this would show. */
const MIN_FLANK_WIDTH_FT = 2;
const LEVEL: Slope = { grade: 0, isStepped: false };

function getContentWidth({ width }: ElevationOptions): number {
  return width - SCENE_MARGINS.minX - SCENE_MARGINS.maxX;
}

/** `fenceStyle` at the largest scale that fits `widthFt` of it on `slope`, with the post depth. */
function fitStyle(
  fenceStyle: FenceStyle,
  settings: TakeoffSettings,
  { widthFt, heightFt, slope }: { widthFt: number; heightFt: number; slope: Slope },
  options: ElevationOptions,
): ElevationStyle {
  const style = { ...fenceStyle, inputs: settings, heightFt };
  const depthFt = getPostDepth(settings, heightFt) / INCHES_PER_FOOT;
  const sceneHeightFt = getBayHeight(style) + widthFt * slope.grade + depthFt;
  const contentHeight = options.maxHeight - SCENE_MARGINS.minY - SCENE_MARGINS.maxY;
  const scale = Math.min(getContentWidth(options) / widthFt, contentHeight / sceneHeightFt);
  return { ...style, scale, colors: getStyleColors(style, options.palette.background) };
}

function describePosts(post: PostSpecification, noun: string): string {
  const holeText = post.hasFooting ? 'concrete footings' : 'tamped holes';
  return `${post.sizeText} ${noun} in ${formatInches(post.holeDiameterIn)} ${holeText}`;
}

/** Typical bays of `segment`, seen from the finished side, with any slope falling to the right. */
export function drawFenceElevation(
  segment: PlanSegment,
  settings: TakeoffSettings,
  options: ElevationOptions,
): Drawing {
  const { heightFt } = segment;
  const spacingFt = segment.style.postSpacingFt;
  const slope = isStepped(segment)
    ? { grade: getStepHeight(segment) / spacingFt, isStepped: true }
    : { grade: getGrade(segment), isStepped: false };
  const size = { widthFt: 2 * spacingFt, heightFt, slope };
  const style = fitStyle(segment.style, settings, size, options);
  const fittingCount = Math.floor(getContentWidth(options) / style.scale / spacingFt);
  const bayCount = slope.grade > 0 ? 2 : Math.max(2, fittingCount);
  const linePost = getSegmentPost(segment, 'line', settings);
  const endPost = getSegmentPost(segment, 'end', settings);
  const isUniform =
    linePost.sizeText === endPost.sizeText && linePost.hasFooting === endPost.hasFooting;
  return drawScene({
    ...options,
    style,
    slope,
    bays: listIndexes(bayCount).map((index) => ({
      widthFt: spacingFt,
      label: index === 0 ? `${formatSpacing(spacingFt)} max` : undefined,
      draw: (box) => drawInfill(style, box),
    })),
    posts: [endPost, ...listIndexes(bayCount - 1).map(() => linePost), endPost].map(
      (specification) => ({ style, specification }),
    ),
    caption: describePosts(linePost, isUniform ? 'posts' : 'line posts'),
  });
}

/** A gate between its posts, with as much of the adjoining new fence as fits. */
export function drawGateElevation(
  sizedGate: SizedGate,
  settings: TakeoffSettings,
  options: ElevationOptions,
): Drawing {
  const { gate, segment } = sizedGate;
  const specification = getGatePost(sizedGate, settings);
  const widthFt = gate.widthFt + specification.widthIn / INCHES_PER_FOOT;
  const size = { widthFt, heightFt: segment.heightFt, slope: LEVEL };
  const style = fitStyle(sizedGate.style, settings, size, options);
  const restyle = (fenceStyle: FenceStyle): ElevationStyle => ({
    ...style,
    ...fenceStyle,
    colors: getStyleColors(fenceStyle, options.palette.background),
  });
  const flankStyle = restyle(segment.style);
  const gatePost = { style: restyle(specification.style), specification };
  const linePost = { style: flankStyle, specification: getSegmentPost(segment, 'line', settings) };
  const opening: Bay = {
    widthFt,
    label: `${formatFeet(gate.widthFt)} opening`,
    isOpening: true,
    draw: (box) => drawGate(style, gate, box),
  };
  const spareWidthFt = getContentWidth(options) / style.scale - widthFt;
  const flank: Bay = {
    widthFt: Math.min(flankStyle.postSpacingFt, spareWidthFt / 2),
    draw: (box) => drawInfill(flankStyle, box).map((shape) => ({ ...shape, opacity: 0.45 })),
  };
  const hasFlanks = segment.isNew && flank.widthFt >= MIN_FLANK_WIDTH_FT;
  return drawScene({
    ...options,
    style,
    slope: LEVEL,
    bays: hasFlanks ? [flank, opening, flank] : [opening],
    posts: hasFlanks ? [linePost, gatePost, gatePost, linePost] : [gatePost, gatePost],
    caption: describePosts(specification, 'gate posts'),
  });
}

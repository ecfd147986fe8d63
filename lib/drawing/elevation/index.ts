import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import type { SizedGate } from '@/lib/materials/fenceModel';
import { getPostSpecification, type PostSpecification } from '@/lib/materials/posts';
import { getDefaultStyle, type Plan } from '@/lib/model/plan';
import type { TakeoffInputs } from '@/lib/model/takeoffInputs';
import { formatFeet } from '@/lib/text/format';
import { formatInches } from '@/lib/text/sizes';

import type { Drawing } from '../shapes';
import { drawGate } from './gate';
import { drawInfill } from './infill';
import { type ElevationPalette, getMaterialColors } from './palette';
import { type ElevationStyle, listIndexes } from './primitives';
import { type Bay, drawScene, SCENE_MARGINS } from './scene';

export { type ElevationPalette, PRINT_ELEVATION_PALETTE } from './palette';

/** In drawing units, in which text is 11 high. The caption needs a `width` of 280 or more. */
export type ElevationOptions = { width: number; maxHeight: number; palette: ElevationPalette };

/** The fence beside a gate is left out when less than this would show. */
const MIN_FLANK_WIDTH_FT = 2;

function getContentWidth({ width }: ElevationOptions): number {
  return width - SCENE_MARGINS.minX - SCENE_MARGINS.maxX;
}

/** The style at the largest scale that fits `widthFt`, `heightFt` and the post depth. */
function fitStyle(
  plan: Plan,
  inputs: TakeoffInputs,
  { widthFt, heightFt }: { widthFt: number; heightFt: number },
  options: ElevationOptions,
): ElevationStyle {
  const { materialId } = getDefaultStyle(plan);
  const depthFt = getPostSpecification({ materialId }, inputs, heightFt).depthIn / INCHES_PER_FOOT;
  const contentHeight = options.maxHeight - SCENE_MARGINS.minY - SCENE_MARGINS.maxY;
  const scale = Math.min(getContentWidth(options) / widthFt, contentHeight / (heightFt + depthFt));
  const colors = getMaterialColors(materialId, options.palette.background);
  return { materialId, inputs, heightFt, scale, colors };
}

function describePosts(post: PostSpecification, noun: string): string {
  const holeText = post.hasFooting ? 'concrete footings' : 'tamped holes';
  return `${post.sizeText} ${noun} in ${formatInches(post.holeDiameterIn)} ${holeText}`;
}

/** Typical bays of the fence at `heightFt`, seen from the finished side. */
export function drawFenceElevation(
  plan: Plan,
  inputs: TakeoffInputs,
  heightFt: number,
  options: ElevationOptions,
): Drawing {
  const spacingFt = getDefaultStyle(plan).postSpacingFt;
  const style = fitStyle(plan, inputs, { widthFt: 2 * spacingFt, heightFt }, options);
  const bayCount = Math.max(2, Math.floor(getContentWidth(options) / style.scale / spacingFt));
  const linePost = getPostSpecification(getDefaultStyle(plan), inputs, heightFt);
  const endPost = getPostSpecification(getDefaultStyle(plan), inputs, heightFt, 'end');
  const isUniform =
    linePost.sizeText === endPost.sizeText && linePost.hasFooting === endPost.hasFooting;
  return drawScene({
    ...options,
    style,
    bays: listIndexes(bayCount).map((index) => ({
      widthFt: spacingFt,
      label: index === 0 ? `${formatFeet(spacingFt)} max` : undefined,
      draw: (box) => drawInfill(style, box),
    })),
    posts: [endPost, ...listIndexes(bayCount - 1).map(() => linePost), endPost],
    caption: describePosts(linePost, isUniform ? 'posts' : 'line posts'),
  });
}

/** A gate between its posts, with as much of the adjoining fence as fits. */
export function drawGateElevation(
  plan: Plan,
  inputs: TakeoffInputs,
  { gate, heightFt }: SizedGate,
  options: ElevationOptions,
): Drawing {
  const gatePost = getPostSpecification(getDefaultStyle(plan), inputs, heightFt, 'gate');
  const linePost = getPostSpecification(getDefaultStyle(plan), inputs, heightFt);
  const widthFt = gate.widthFt + gatePost.widthIn / INCHES_PER_FOOT;
  const style = fitStyle(plan, inputs, { widthFt, heightFt }, options);
  const opening: Bay = {
    widthFt,
    label: `${formatFeet(gate.widthFt)} opening`,
    isOpening: true,
    draw: (box) => drawGate(style, gate, box),
  };
  const flank: Bay = {
    widthFt: Math.min(
      getDefaultStyle(plan).postSpacingFt,
      (getContentWidth(options) / style.scale - widthFt) / 2,
    ),
    draw: (box) => drawInfill(style, box).map((shape) => ({ ...shape, opacity: 0.45 })),
  };
  const hasFlanks = flank.widthFt >= MIN_FLANK_WIDTH_FT;
  return drawScene({
    ...options,
    style,
    bays: hasFlanks ? [flank, opening, flank] : [opening],
    posts: hasFlanks ? [linePost, gatePost, gatePost, linePost] : [gatePost, gatePost],
    caption: describePosts(gatePost, 'gate posts'),
  });
}

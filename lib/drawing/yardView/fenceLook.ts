import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import { getPicketLayout, getStyleColor } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { TakeoffInputs } from '@/lib/model/takeoffInputs';

import { listChannels, shadeColor } from '../colors';
import type { Paint } from '../shapes';

type Infill = 'verticalBoards' | 'horizontalBoards' | 'pickets' | 'mesh' | 'none';

/** How a style is built, as far as it shows from across a yard. Sizes are in inches. */
type Construction = {
  infill: Infill;
  /** Of a board, a picket or a mesh diamond, on center. */
  pitchIn: number;
  picketWidthIn?: number;
  /** The visible part of a board that stands behind its neighbors, in shade. */
  recessWidthIn?: number;
  postWidthIn: number;
  railWidthIn: number;
  /** As fractions of the height. */
  railLevels: number[];
};

/** A style at one scale. Paints are shared, so that its parts merge into few paths. */
export type FenceLook = Pick<Construction, 'infill' | 'railLevels'> & {
  pitchFt: number;
  /** Null for an open fence that is large enough to be drawn part by part. */
  faces: [lit: Paint, shaded: Paint] | null;
  /** The strokes of each part, from the bottom up. */
  infillStrokes: Paint[];
  railStrokes: Paint[];
  postStrokes: Paint[];
  gateStrokes: Paint[];
};

/** Closer lines would blur into a tint, so the pitch is widened to this many drawing units. */
const MIN_PITCHES = { verticalBoards: 3, horizontalBoards: 2.5, pickets: 2.4, mesh: 3.5, none: 1 };
/** Below this many drawing units a foot, boards, pickets and rails are too small to see. */
const MIN_DETAIL_SCALE = 1.6;
const OUTLINE_WIDTH = 0.7;
const MIN_LIGHT_CHANNEL = 0x80;

const RECESSED_BOARDS: Partial<Record<FenceStyle['variantId'], Partial<Construction>>> = {
  board_on_board: { pitchIn: 9, recessWidthIn: 3.5 },
  shadowbox: { pitchIn: 12, recessWidthIn: 6 },
};

function getConstruction(style: FenceStyle, inputs: TakeoffInputs): Construction {
  const { materialId, variantId } = style;
  const { widthIn, gapIn } = getPicketLayout(style, inputs) ?? { widthIn: 5.5, gapIn: 0 };
  const wood = { postWidthIn: 4, railWidthIn: 3.5, pitchIn: widthIn + Math.max(gapIn, 0) };
  const vinyl = { postWidthIn: 5, railWidthIn: 4, pitchIn: 7 };
  switch (materialId) {
    case 'wood_privacy':
    case 'wood_panel':
      return {
        ...wood,
        infill: variantId === 'horizontal' ? 'horizontalBoards' : 'verticalBoards',
        railLevels: [],
        ...RECESSED_BOARDS[variantId],
      };
    case 'wood_picket':
      return { ...wood, infill: 'pickets', picketWidthIn: widthIn, railLevels: [0.22, 0.75] };
    case 'vinyl':
      return variantId === 'picket'
        ? { ...vinyl, infill: 'pickets', picketWidthIn: 3, railLevels: [0.18, 0.78] }
        : { ...vinyl, infill: 'verticalBoards', railLevels: [0.05, 0.96] };
    case 'aluminum':
      return {
        infill: 'pickets',
        pitchIn: 4.5,
        picketWidthIn: 0.9,
        postWidthIn: 2.5,
        railWidthIn: 1.5,
        railLevels: [0.1, 0.84, 0.98],
      };
    case 'chain_link':
      return { infill: 'mesh', pitchIn: 4, postWidthIn: 2.4, railWidthIn: 1.6, railLevels: [0.98] };
    case 'split_rail':
      return {
        infill: 'none',
        pitchIn: 1,
        postWidthIn: 5.5,
        railWidthIn: 4,
        railLevels: [0.3, 0.6, 0.9],
      };
  }
}

/** `mutedColor` replaces the style's own color, for an existing fence. */
export function createFenceLook(
  style: FenceStyle,
  inputs: TakeoffInputs,
  scale: number,
  mutedColor?: string,
): FenceLook {
  const construction = getConstruction(style, inputs);
  const { infill, pitchIn, picketWidthIn = 0, recessWidthIn = 0, railLevels } = construction;
  const color = mutedColor ?? getStyleColor(style).hex;
  const edgeColor = shadeColor(color, mutedColor ? -0.2 : -0.4);
  const getWidth = (widthIn: number, minWidth: number): number =>
    Math.max(minWidth, (widthIn / INCHES_PER_FOOT) * scale);
  // A light part needs an outline to stand out on the lawn, above all in black and white.
  const createOutlinedStrokes = (width: number, stroke: string): Paint[] =>
    Math.max(...listChannels(color)) >= MIN_LIGHT_CHANNEL
      ? [
          { stroke: edgeColor, strokeWidth: width + OUTLINE_WIDTH / 2 },
          { stroke, strokeWidth: width - OUTLINE_WIDTH / 2 },
        ]
      : [{ stroke, strokeWidth: width }];

  const isSolid = infill === 'verticalBoards' || infill === 'horizontalBoards';
  const hasDetail = scale >= MIN_DETAIL_SCALE;
  const pitch = getWidth(pitchIn, MIN_PITCHES[infill]);
  const faceOutline = {
    stroke: edgeColor,
    strokeWidth: OUTLINE_WIDTH,
    strokeLinejoin: 'round',
  } as const;
  const translucentFace = { fill: edgeColor, opacity: hasDetail ? 0.14 : 0.5 };
  const solidFaces: FenceLook['faces'] = [
    { ...faceOutline, fill: color },
    { ...faceOutline, fill: shadeColor(color, -0.13) },
  ];
  const openFaces: FenceLook['faces'] =
    infill === 'mesh' || !hasDetail ? [translucentFace, translucentFace] : null;
  const lineStrokes = [
    {
      stroke: shadeColor(color, infill === 'mesh' ? -0.3 : -0.24),
      strokeWidth: Math.max(0.5, (pitch * recessWidthIn) / pitchIn),
    },
  ];
  const picketWidth = Math.max(0.5, (pitch * picketWidthIn) / pitchIn);
  return {
    infill: hasDetail ? infill : 'none',
    railLevels: hasDetail ? railLevels : railLevels.slice(-1),
    pitchFt: pitch / scale,
    faces: isSolid ? solidFaces : openFaces,
    infillStrokes: infill === 'pickets' ? createOutlinedStrokes(picketWidth, color) : lineStrokes,
    railStrokes: createOutlinedStrokes(getWidth(construction.railWidthIn, 0.8), color),
    postStrokes: createOutlinedStrokes(
      getWidth(construction.postWidthIn, 1.4),
      shadeColor(color, style.materialId === 'vinyl' ? 0 : -0.2),
    ),
    gateStrokes: [
      { stroke: shadeColor(color, -0.55), strokeWidth: getWidth(2.5, 1), strokeLinejoin: 'round' },
    ],
  };
}

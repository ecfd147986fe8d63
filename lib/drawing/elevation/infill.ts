import type { Bounds } from '@/lib/geometry/bounds';
import { countBoardRows, countRailsPerBay } from '@/lib/materials/rails';
import { getPicketLayout } from '@/lib/model/catalog';
import type { PicketLayout } from '@/lib/model/takeoffInputs';

import { shadeColor } from '../colors';
import type { Shape } from '../shapes';
import {
  distributeEvenly,
  drawBoards,
  drawLines,
  drawSolid,
  type ElevationStyle,
  formatBox,
  formatChamferedBox,
  formatPolygon,
  formatPolyline,
  formatRail,
  getCenterX,
  listIndexes,
  scaleInches,
} from './primitives';

/** Below these pitches, in drawing units, a pattern blurs into a flat tone. */
const MIN_BOARD_PITCH = 3.5;
const MIN_MESH_PITCH = 6;
/** How much darker the boards behind others are. */
const REAR_SHADE = -0.2;

/** Divides `box` into a whole number of boards with about the pitch of `layout`. */
function layOutBoards(
  style: ElevationStyle,
  box: Bounds,
  { widthIn, gapIn }: PicketLayout,
): Bounds[] {
  const width = box.maxX - box.minX;
  const nominalPitch = scaleInches(style, widthIn + gapIn, MIN_BOARD_PITCH);
  const boardCount = Math.max(1, Math.round(width / nominalPitch));
  const pitch = width / boardCount;
  const inset = (pitch * gapIn) / (widthIn + gapIn) / 2;
  return listIndexes(boardCount).map((index) => ({
    ...box,
    minX: box.minX + index * pitch + inset,
    maxX: box.minX + (index + 1) * pitch - inset,
  }));
}

/** The centerline of each wooden rail, from the top. */
export function listRailPositions(style: ElevationStyle, { minY, maxY }: Bounds): number[] {
  const inset = Math.min(scaleInches(style, 10), (maxY - minY) * 0.24);
  const railCount = countRailsPerBay(style, style.inputs, style.heightFt);
  const topInset = style.materialId === 'split_rail' ? scaleInches(style, 4) : inset;
  return distributeEvenly(minY + topInset, maxY - inset, railCount);
}

function formatPointedPicket(board: Bounds): string {
  const width = board.maxX - board.minX;
  return formatChamferedBox(board, width / 2, width * 0.8);
}

function formatDogEarPicket(board: Bounds): string {
  const width = board.maxX - board.minX;
  return formatChamferedBox(board, width / 4, width / 4);
}

/** The boards behind the gaps between `frontBoards`, cut off at the ends of `box`. */
function drawRearBoards(style: ElevationStyle, box: Bounds, frontBoards: Bounds[]): Shape {
  const pitch = (box.maxX - box.minX) / frontBoards.length;
  const halfWidth = (frontBoards[0].maxX - frontBoards[0].minX) / 2;
  const boards = listIndexes(frontBoards.length + 1).map((index) =>
    formatBox({
      ...box,
      minX: Math.max(box.minX, box.minX + index * pitch - halfWidth),
      maxX: Math.min(box.maxX, box.minX + index * pitch + halfWidth),
      minY: box.minY + halfWidth / 2,
    }),
  );
  return drawSolid(style, shadeColor(style.colors.boards[0], REAR_SHADE), ...boards);
}

function drawPickets(style: ElevationStyle, box: Bounds, layout: PicketLayout): Shape[] {
  const { materialId, variantId, colors } = style;
  const isOverlapped = variantId === 'board_on_board';
  // Every second board of an overlapped fence is in front.
  const gapIn = isOverlapped ? layout.widthIn + 2 * layout.gapIn : layout.gapIn;
  const boards = layOutBoards(style, box, { ...layout, gapIn });
  const railPositions = listRailPositions(style, box);
  const rails = drawSolid(
    style,
    colors.rail,
    ...railPositions.map((y) => formatRail(box, y, scaleInches(style, 3.5))),
  );
  const screwHeads = boards
    .map(getCenterX)
    .flatMap((x) => railPositions.map((y) => formatPolyline([x, y - 0.1], [x, y + 0.1])));
  const formatPicket = materialId === 'wood_picket' ? formatPointedPicket : formatDogEarPicket;
  return [
    ...(isOverlapped || variantId === 'shadowbox' ? [drawRearBoards(style, box, boards)] : []),
    ...(isOverlapped ? [] : [rails]),
    ...drawBoards(style, boards.map(formatPicket)),
    drawLines(colors.edge, 0.9, ...screwHeads),
  ];
}

function drawHorizontalBoards(style: ElevationStyle, box: Bounds, layout: PicketLayout): Shape[] {
  const rowCount = countBoardRows(style, layout, style.heightFt);
  const pitch = (box.maxY - box.minY) / rowCount;
  const boardHeight = (pitch * layout.widthIn) / (layout.widthIn + layout.gapIn);
  const boards = listIndexes(rowCount).map((index) =>
    formatRail(box, box.minY + index * pitch + boardHeight / 2, boardHeight),
  );
  return drawBoards(style, boards);
}

function drawVinylPickets(style: ElevationStyle, box: Bounds): Shape[] {
  const inset = Math.min(scaleInches(style, 9), (box.maxY - box.minY) * 0.24);
  const rails = [box.minY + inset, box.maxY - inset].map((y) =>
    formatRail(box, y, scaleInches(style, 3.5)),
  );
  const pickets = layOutBoards(style, box, { widthIn: 3, gapIn: 3 }).map(formatPointedPicket);
  return [drawSolid(style, style.colors.rail, ...rails), ...drawBoards(style, pickets)];
}

/** Boards between a top and a bottom rail. A wood panel also shows a middle rail. */
function drawFramedPanel(style: ElevationStyle, box: Bounds): Shape[] {
  const isVinyl = style.materialId === 'vinyl';
  const thickness = scaleInches(style, isVinyl ? 5.5 : 3.5);
  const boards = layOutBoards(style, box, { widthIn: isVinyl ? 7 : 4, gapIn: 0 });
  const rails = distributeEvenly(
    box.minY + thickness / 2,
    box.maxY - thickness / 2,
    isVinyl ? 2 : 3,
  ).map((y) => formatRail(box, y, thickness));
  return [
    ...drawBoards(style, boards.map(formatBox)),
    drawSolid(style, style.colors.rail, ...rails),
  ];
}

function drawAluminumPanel(style: ElevationStyle, box: Bounds): Shape[] {
  const thickness = scaleInches(style, 1.1, 1.3);
  const pickets = layOutBoards(style, box, { widthIn: 0.4, gapIn: 4.2 });
  const rails = [
    box.minY + thickness / 2,
    box.minY + scaleInches(style, 7),
    box.maxY - scaleInches(style, 4),
  ].map((y) => formatRail(box, y, thickness));
  return [
    ...drawBoards(style, pickets.map(formatBox)),
    drawSolid(style, style.colors.rail, ...rails),
  ];
}

function drawChainLink(style: ElevationStyle, box: Bounds): Shape[] {
  const { minX, maxX, minY, maxY } = box;
  const [width, height] = [maxX - minX, maxY - minY];
  const pitch = scaleInches(style, 5, MIN_MESH_PITCH);
  // Each wire is the line x + y = offset clipped to the box, and its mirror image.
  const wires = listIndexes(Math.floor((width + height) / pitch)).flatMap((index) => {
    const offset = (index + 1) * pitch;
    const [startX, endX] = [Math.min(offset, width), Math.max(0, offset - height)];
    const [startY, endY] = [minY + offset - startX, minY + offset - endX];
    return [
      formatPolyline([minX + startX, startY], [minX + endX, endY]),
      formatPolyline([maxX - startX, startY], [maxX - endX, endY]),
    ];
  });
  const thickness = scaleInches(style, 1.4, 2);
  return [
    drawLines(style.colors.boards[0], 0.6, ...wires, formatPolyline([minX, maxY], [maxX, maxY])),
    drawSolid(style, style.colors.rail, formatRail(box, minY + thickness / 2, thickness)),
  ];
}

function drawSplitRails(style: ElevationStyle, box: Bounds): Shape[] {
  const radius = scaleInches(style, 2.3, 1.8);
  const getX = (fraction: number): number => box.minX + (box.maxX - box.minX) * fraction;
  const railPositions = listRailPositions(style, box);
  const rails = railPositions.map((y, index) => {
    const skew = index % 2 === 0 ? 0.2 : -0.2;
    return formatPolygon(
      [box.minX, y - radius * 0.5],
      [getX(0.12), y - radius * (1 + skew)],
      [getX(0.55), y - radius * 0.85],
      [getX(0.88), y - radius * (1 - skew)],
      [box.maxX, y - radius * 0.5],
      [box.maxX, y + radius * 0.5],
      [getX(0.86), y + radius],
      [getX(0.42), y + radius * (1 + skew)],
      [getX(0.12), y + radius * 0.9],
      [box.minX, y + radius * 0.5],
    );
  });
  const grain = railPositions.map((y, index) => {
    const shift = (index % 2) * 0.2;
    return formatPolyline(
      [getX(0.14 + shift), y],
      [getX(0.4 + shift), y + radius * 0.25],
      [getX(0.66 + shift), y - radius * 0.1],
    );
  });
  return [...drawBoards(style, rails), drawLines(style.colors.edge, 0.35, ...grain)];
}

/** Fills `box`, the space between two posts, with the material of `style`. */
export function drawInfill(style: ElevationStyle, box: Bounds): Shape[] {
  const layout = getPicketLayout(style, style.inputs);
  if (layout && style.variantId === 'horizontal') return drawHorizontalBoards(style, box, layout);
  if (layout) return drawPickets(style, box, layout);
  if (style.variantId === 'picket') return drawVinylPickets(style, box);
  if (style.materialId === 'aluminum') return drawAluminumPanel(style, box);
  if (style.materialId === 'chain_link') return drawChainLink(style, box);
  if (style.materialId === 'split_rail') return drawSplitRails(style, box);
  return drawFramedPanel(style, box);
}

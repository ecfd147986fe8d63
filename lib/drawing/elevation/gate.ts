import type { Bounds } from '@/lib/geometry/bounds';
import type { Gate } from '@/lib/model/plan';

import type { Shape } from '../shapes';
import { drawInfill, listRailPositions } from './infill';
import {
  drawLines,
  drawSolid,
  type ElevationStyle,
  formatBox,
  formatPolygon,
  formatPolyline,
  formatRail,
  getCenterX,
  scaleInches,
} from './primitives';

/** `direction` is 1 when the hinges are on the left edge of `box`, and -1 on the right. */
type Leaf = { box: Bounds; hingeX: number; latchX: number; direction: number };

function createLeaf(box: Bounds, isHingedOnLeft: boolean): Leaf {
  return isHingedOnLeft
    ? { box, hingeX: box.minX, latchX: box.maxX, direction: 1 }
    : { box, hingeX: box.maxX, latchX: box.minX, direction: -1 };
}

function isMetal({ materialId }: ElevationStyle): boolean {
  return materialId === 'aluminum' || materialId === 'chain_link';
}

function getHingePositions(style: ElevationStyle, box: Bounds): [topY: number, bottomY: number] {
  const railPositions = listRailPositions(style, box);
  return [railPositions[0], railPositions[railPositions.length - 1]];
}

function formatStiles(box: Bounds, thickness: number): string[] {
  return [
    formatBox({ ...box, maxX: box.minX + thickness }),
    formatBox({ ...box, minX: box.maxX - thickness }),
  ];
}

/** A wooden or vinyl brace rises from the lower hinge, so that it is in compression. */
function formatBrace(leaf: Leaf, topY: number, bottomY: number, thickness: number): string {
  const run = leaf.direction * thickness * 1.2;
  return formatPolygon(
    [leaf.hingeX, bottomY],
    [leaf.hingeX + run, bottomY],
    [leaf.latchX, topY],
    [leaf.latchX - run, topY],
  );
}

/** The members of a leaf's frame, back to front. */
function formatFrame(style: ElevationStyle, leaf: Leaf): string[] {
  const { box } = leaf;
  const thickness = scaleInches(style, isMetal(style) ? 1.5 : 3.5, 2);
  const edgePositions = [box.minY + thickness / 2, box.maxY - thickness / 2] as const;
  const hingePositions = getHingePositions(style, box);
  const formatRails = (positions: readonly number[]): string[] =>
    positions.map((y) => formatRail(box, y, thickness));
  const stiles = formatStiles(box, thickness);
  if (style.variantId === 'picket')
    return [formatBrace(leaf, ...hingePositions, thickness), ...stiles];
  switch (style.materialId) {
    case 'aluminum':
    case 'chain_link':
      return [...formatRails(edgePositions), ...stiles];
    case 'wood_panel':
    case 'vinyl':
      return [
        formatBrace(leaf, ...edgePositions, thickness),
        ...formatRails(edgePositions),
        ...stiles,
      ];
    case 'split_rail':
      return [formatBrace(leaf, ...hingePositions, thickness), ...stiles];
    default:
      return [formatBrace(leaf, ...hingePositions, thickness), ...formatRails(hingePositions)];
  }
}

function drawLeaf(style: ElevationStyle, leaf: Leaf): Shape[] {
  const { box, hingeX, direction } = leaf;
  const postX = hingeX - direction * scaleInches(style, 2, 2.5);
  const strapX = hingeX + direction * scaleInches(style, isMetal(style) ? 1 : 7);
  const hinges = getHingePositions(style, box).map((y) => formatPolyline([postX, y], [strapX, y]));
  return [
    ...drawInfill(style, box),
    ...formatFrame(style, leaf).map((member) => drawSolid(style, style.colors.rail, member)),
    drawLines(style.colors.hardware, scaleInches(style, 1.6, 2), ...hinges),
  ];
}

/** The leaves and hardware of `gate` in the `opening` between its posts. */
export function drawGate(style: ElevationStyle, gate: Gate, opening: Bounds): Shape[] {
  const clearance = scaleInches(style, 1, 1.4);
  const box = { ...opening, minX: opening.minX + clearance, maxX: opening.maxX - clearance };
  const centerX = getCenterX(box);
  const leaves =
    gate.kind === 'double'
      ? [
          createLeaf({ ...box, maxX: centerX - clearance / 2 }, true),
          createLeaf({ ...box, minX: centerX + clearance / 2 }, false),
        ]
      : [createLeaf(box, gate.hingeEdge === 'start')];

  const { latchX } = leaves[0];
  const latchY = box.minY + (box.maxY - box.minY) * 0.38;
  const reach = scaleInches(style, 3, 3);
  const hardware = [formatPolyline([latchX - reach, latchY], [latchX + reach, latchY])];
  if (gate.kind === 'double') {
    const [rodX, rodY] = [centerX + reach, box.maxY - scaleInches(style, 14)];
    hardware.push(formatPolyline([rodX + reach, rodY], [rodX, rodY], [rodX, box.maxY + 2 * reach]));
  }
  return [
    ...leaves.flatMap((leaf) => drawLeaf(style, leaf)),
    drawLines(style.colors.hardware, scaleInches(style, 1.2, 1.5), ...hardware),
  ];
}

import type { Gate } from '@/lib/plan/schema';

import type { Shape } from '../shapes';
import { drawInfill, listRailPositions } from './infill';
import {
  type Box,
  drawLines,
  drawSolid,
  type FenceStyle,
  formatBox,
  formatPolygon,
  formatPolyline,
  getCenterX,
  formatRail,
  scaleInches,
} from './primitives';

/** `direction` is 1 when the hinges are on the left edge of `box`, and -1 on the right. */
type Leaf = { box: Box; hingeX: number; latchX: number; direction: number };

function createLeaf(box: Box, isHingedOnLeft: boolean): Leaf {
  return isHingedOnLeft
    ? { box, hingeX: box.left, latchX: box.right, direction: 1 }
    : { box, hingeX: box.right, latchX: box.left, direction: -1 };
}

function isMetal({ materialId }: FenceStyle): boolean {
  return materialId === 'aluminum' || materialId === 'chain_link';
}

function getHingePositions(style: FenceStyle, box: Box): [topY: number, bottomY: number] {
  const railPositions = listRailPositions(style, box);
  return [railPositions[0], railPositions[railPositions.length - 1]];
}

function formatStiles(box: Box, thickness: number): string[] {
  return [
    formatBox({ ...box, right: box.left + thickness }),
    formatBox({ ...box, left: box.right - thickness }),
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
function formatFrame(style: FenceStyle, leaf: Leaf): string[] {
  const { box } = leaf;
  const thickness = scaleInches(style, isMetal(style) ? 1.5 : 3.5, 2);
  const edgePositions = [box.top + thickness / 2, box.bottom - thickness / 2] as const;
  const hingePositions = getHingePositions(style, box);
  const formatRails = (positions: readonly number[]): string[] =>
    positions.map((y) => formatRail(box, y, thickness));
  const stiles = formatStiles(box, thickness);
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

function drawLeaf(style: FenceStyle, leaf: Leaf): Shape[] {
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
export function drawGate(style: FenceStyle, gate: Gate, opening: Box): Shape[] {
  const clearance = scaleInches(style, 1, 1.4);
  const box = { ...opening, left: opening.left + clearance, right: opening.right - clearance };
  const centerX = getCenterX(box);
  const leaves =
    gate.kind === 'double'
      ? [
          createLeaf({ ...box, right: centerX - clearance / 2 }, true),
          createLeaf({ ...box, left: centerX + clearance / 2 }, false),
        ]
      : [createLeaf(box, gate.hingeEdge === 'start')];

  const { latchX } = leaves[0];
  const latchY = box.top + (box.bottom - box.top) * 0.38;
  const reach = scaleInches(style, 3, 3);
  const hardware = [formatPolyline([latchX - reach, latchY], [latchX + reach, latchY])];
  if (gate.kind === 'double') {
    const [rodX, rodY] = [centerX + reach, box.bottom - scaleInches(style, 14)];
    hardware.push(
      formatPolyline([rodX + reach, rodY], [rodX, rodY], [rodX, box.bottom + 2 * reach]),
    );
  }
  return [
    ...leaves.flatMap((leaf) => drawLeaf(style, leaf)),
    drawLines(style.colors.hardware, scaleInches(style, 1.2, 1.5), ...hardware),
  ];
}

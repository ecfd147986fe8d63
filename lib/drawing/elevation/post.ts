import type { Bounds } from '@/lib/geometry/bounds';

import type { Shape } from '../shapes';
import {
  drawSolid,
  type ElevationStyle,
  formatBox,
  formatChamferedBox,
  scaleInches,
} from './primitives';

/** A post that fills `box`, with the cap of its material just above it. */
export function drawPost(style: ElevationStyle, box: Bounds): Shape[] {
  const width = box.maxX - box.minX;
  const drawPart = (path: string): Shape => drawSolid(style, style.colors.post, path);
  const capHeight = scaleInches(style, 2, 2.5);
  const cap = {
    minX: box.minX - 0.7,
    maxX: box.maxX + 0.7,
    minY: box.minY - capHeight,
    maxY: box.minY,
  };
  switch (style.materialId) {
    case 'vinyl':
    case 'aluminum':
      return [formatBox(box), formatChamferedBox(cap, width / 2, capHeight / 2)].map(drawPart);
    case 'chain_link':
      return [formatBox(box), formatChamferedBox(cap, width / 3, capHeight / 2)].map(drawPart);
    default:
      return [drawPart(formatChamferedBox({ ...box, minY: cap.minY }, width / 5, width / 5))];
  }
}

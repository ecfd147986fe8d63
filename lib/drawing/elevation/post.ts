import type { Shape } from '../shapes';
import {
  type Box,
  drawSolid,
  type FenceStyle,
  formatBox,
  formatChamferedBox,
  scaleInches,
} from './primitives';

/** A post that fills `box`, with the cap of its material just above it. */
export function drawPost(style: FenceStyle, box: Box): Shape[] {
  const width = box.right - box.left;
  const drawPart = (path: string): Shape => drawSolid(style, style.colors.post, path);
  const capHeight = scaleInches(style, 2, 2.5);
  const cap = {
    left: box.left - 0.7,
    right: box.right + 0.7,
    top: box.top - capHeight,
    bottom: box.top,
  };
  switch (style.materialId) {
    case 'vinyl':
    case 'aluminum':
      return [formatBox(box), formatChamferedBox(cap, width / 2, capHeight / 2)].map(drawPart);
    case 'chain_link':
      return [formatBox(box), formatChamferedBox(cap, width / 3, capHeight / 2)].map(drawPart);
    default:
      return [drawPart(formatChamferedBox({ ...box, top: cap.top }, width / 5, width / 5))];
  }
}

import { fromFrame } from '@/lib/geometry/frame';
import type { CanvasPoint } from '@/lib/geometry/point';
import { formatNumber } from '@/lib/text/format';

import { formatPath } from '../paths';
import { PRINT_COLORS } from '../printColors';
import type { Shape } from '../shapes';
import { POINTS_PER_INCH, SIDEBAR_LEFT, TITLE_BLOCK_TOP } from './sheetLayout';
import { drawText, TEXT } from './text';

const { ink, paper, faint } = PRINT_COLORS;

const SCALE_BAR = { x: 18, y: TITLE_BLOCK_TOP - 16, height: 4.5 };
const SCALE_BAR_MARKS_IN = [0, 0.5, 1, 2];

export function drawScaleBar(feetPerInch: number): Shape[] {
  const { x, y, height } = SCALE_BAR;
  const marksIn = SCALE_BAR_MARKS_IN.filter((inches) => Number.isInteger(inches * feetPerInch));
  const lastIndex = marksIn.length - 1;
  const marks = marksIn.flatMap((inches, index): Shape[] => {
    const feet = inches * feetPerInch;
    const markX = x + inches * POINTS_PER_INCH;
    const text = formatNumber(feet, 0) + (index === lastIndex ? ' ft' : '');
    const label = drawText(
      text,
      { x: markX, y: y - 4 },
      { ...TEXT.body, fontSize: 7, textAnchor: 'middle' },
    );
    if (index === lastIndex) return [label];
    const width = (marksIn[index + 1] - inches) * POINTS_PER_INCH;
    const fill = index % 2 === 0 ? ink : paper;
    return [
      label,
      { kind: 'rect', x: markX, y, width, height, fill, stroke: ink, strokeWidth: 0.5 },
    ];
  });
  const backdrop = {
    x: x - 10,
    y: y - 16,
    width: marksIn[lastIndex] * POINTS_PER_INCH + 30,
    height: 26,
  };
  return [{ kind: 'rect', ...backdrop, fill: paper }, ...marks];
}

const COMPASS_RADIUS = 9;
/** With the letter, which can be on any side. */
const COMPASS_EXTENT = 16.5;
const COMPASS_CENTER = {
  x: SIDEBAR_LEFT - COMPASS_EXTENT - 8,
  y: TITLE_BLOCK_TOP - COMPASS_EXTENT - 3,
};

/** `north` is a unit vector on the sheet. */
export function drawNorthArrow(north: CanvasPoint): Shape[] {
  const center: CanvasPoint = COMPASS_CENTER;
  const toSheet = (point: CanvasPoint): CanvasPoint =>
    fromFrame({ origin: center, xAxis: north }, point);
  const drawHalf = (y: number, fill: string): Shape => ({
    kind: 'path',
    d: formatPath(
      [
        { x: COMPASS_RADIUS, y: 0 },
        { x: -7.2, y },
        { x: -3.6, y: 0 },
      ],
      toSheet,
      true,
    ),
    fill,
    stroke: ink,
    strokeWidth: 0.7,
    strokeLinejoin: 'round',
  });
  const { x, y } = toSheet({ x: COMPASS_RADIUS + 4.2, y: 0 });
  return [
    { kind: 'circle', cx: center.x, cy: center.y, r: COMPASS_EXTENT, fill: paper },
    {
      kind: 'circle',
      cx: center.x,
      cy: center.y,
      r: COMPASS_RADIUS,
      stroke: faint,
      strokeWidth: 0.5,
    },
    drawHalf(4.5, ink),
    drawHalf(-4.5, paper),
    drawText('N', { x, y: y + 2.9 }, { ...TEXT.strong, textAnchor: 'middle' }),
  ];
}

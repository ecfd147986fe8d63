import type { Bounds } from '@/lib/geometry/bounds';

const GRID_SPACINGS_FT = [
  { minorFt: 1, majorFt: 5 },
  { minorFt: 2, majorFt: 10 },
  { minorFt: 5, majorFt: 20 },
  { minorFt: 10, majorFt: 50 },
  { minorFt: 20, majorFt: 100 },
  { minorFt: 50, majorFt: 200 },
  { minorFt: 100, majorFt: 500 },
  { minorFt: 200, majorFt: 1000 },
  { minorFt: 500, majorFt: 2000 },
  { minorFt: 1000, majorFt: 5000 },
];
const MIN_CELL_SIZE = 11;
const MAX_SCALE_BAR_WIDTH = 70;

/** SVG path data for the grid lines inside the canvas-space `bounds`. */
export function formatGridPaths(scale: number, bounds: Bounds): { minor: string; major: string } {
  const { minorFt, majorFt } =
    GRID_SPACINGS_FT.find((spacing) => spacing.minorFt * scale >= MIN_CELL_SIZE) ??
    GRID_SPACINGS_FT[GRID_SPACINGS_FT.length - 1];
  const { minX, minY, maxX, maxY } = bounds;
  const formatLines = (step: number): string => {
    let path = '';
    for (let index = Math.ceil(minX / step); index * step <= maxX; index++) {
      path += `M${(index * step).toFixed(1)} ${Math.floor(minY)}V${Math.ceil(maxY)}`;
    }
    for (let index = Math.ceil(minY / step); index * step <= maxY; index++) {
      path += `M${Math.floor(minX)} ${(index * step).toFixed(1)}H${Math.ceil(maxX)}`;
    }
    return path;
  };
  return { minor: formatLines(minorFt * scale), major: formatLines(majorFt * scale) };
}

/** The longest round length that fits in the scale bar. */
export function getScaleBarLengthFt(scale: number): number {
  const lengthsFt = GRID_SPACINGS_FT.map((spacing) => spacing.minorFt);
  return Math.max(1, ...lengthsFt.filter((lengthFt) => lengthFt * scale <= MAX_SCALE_BAR_WIDTH));
}

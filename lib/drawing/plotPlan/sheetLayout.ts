import type { Bounds } from '@/lib/geometry/bounds';

/** One unit is one PDF point. The height stays short of the page, which avoids a blank page. */
export const SHEET = { width: 540, height: 700 };
export const POINTS_PER_INCH = 72;

export const SIDEBAR_LEFT = 394;
export const TITLE_BLOCK_TOP = 616;
export const CELL_PADDING = 12;

/** The part of the sheet that shows the site. The scale bar and the north arrow are below it. */
export const VIEWPORT: Bounds = {
  minX: 6,
  minY: 6,
  maxX: SIDEBAR_LEFT - 6,
  maxY: TITLE_BLOCK_TOP - 36,
};

import type { Site } from '@/lib/model/site';

import { buildSiteGeometry, type LotLineGeometry } from '../siteGeometry';

/** A sheet has no room to dimension more lot lines, as along a shore or a creek. */
const MAX_LOT_LINE_COUNT = 16;

export function hasManyLotLines({ lot }: Site): boolean {
  return (lot?.lotLines.length ?? 0) > MAX_LOT_LINE_COUNT;
}

/** Longest first, divided into those that the sheet labels and those that it only counts. */
export function rankLotLines(site: Site): { main: LotLineGeometry[]; minor: LotLineGeometry[] } {
  const lotLines = [...buildSiteGeometry(site).lotLines].sort((a, b) => b.lengthFt - a.lengthFt);
  return { main: lotLines.slice(0, MAX_LOT_LINE_COUNT), minor: lotLines.slice(MAX_LOT_LINE_COUNT) };
}

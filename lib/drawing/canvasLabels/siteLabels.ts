import { getBounds } from '@/lib/geometry/bounds';
import { addPoints, type Point, subtractPoints, translatePoint } from '@/lib/geometry/point';
import { getClosestPoint, getLeftNormal, getPointAtFraction } from '@/lib/geometry/segment';
import { getPlan, type Job } from '@/lib/model/job';
import type { LotLineRole, Site } from '@/lib/model/site';
import { getFrontHeightLimit, listLimits } from '@/lib/rules/limits';
import { computeYardZones } from '@/lib/site/yardZones';
import { formatFeet } from '@/lib/text/format';

import { buildSiteGeometry, type LotLineGeometry } from '../siteGeometry';
import { createToCanvas } from '../viewport';
import {
  alignLabel,
  type CanvasLabelRequest,
  type LabelContent,
  type LabelKind,
  measureLabel,
  offsetBox,
} from './label';

type Options = { scale: number; fontScale: number; hasLotLineLabels?: boolean };

export const ROLE_NAMES: Record<LotLineRole, string> = {
  front: 'Front',
  street_side: 'Side street',
  side_rear: 'Neighbor',
  alley: 'Alley',
  unknown: 'Street?',
};

/** Room for a fence along each side of the yard. */
const FRONT_YARD_CAPTION_MARGIN = 16;
/** A structure narrower than this share of its name is not labeled. */
const MIN_STRUCTURE_WIDTH_RATIO = 0.4;
const YARD_FRACTIONS = [0.5, 0.4, 0.6, 0.3, 0.7, 0.15, 0.85];
const OUTER_GAPS = [6, 13, 38];
const INNER_GAPS = [14, 40];

function describeLimit(limitFt: number): string {
  return limitFt === 0 ? 'No fence' : `Up to ${formatFeet(limitFt)}`;
}

/** The caption of the front yard `area`; only its limit if the whole caption is too wide. */
function describeFrontYard(job: Job, area: Point[], { scale, fontScale }: Options): string {
  const limitFt = getFrontHeightLimit(job);
  if (limitFt === null) return 'Front yard';
  const limitText = describeLimit(limitFt);
  const caption = `Front yard · ${limitText.toLowerCase()}`;
  const { minX, maxX } = getBounds(area);
  const { width } = measureLabel('', 'zone', caption, fontScale);
  return width + FRONT_YARD_CAPTION_MARGIN <= (maxX - minX) * scale ? caption : limitText;
}

function requestOutsideLabel(
  { index, midpoint, outwardNormal, lengthFt }: LotLineGeometry,
  kind: LabelKind,
  text: string,
  { scale, fontScale }: Options,
): CanvasLabelRequest {
  const content = alignLabel(
    measureLabel(`${kind}-${index}`, kind, text, fontScale),
    outwardNormal,
  );
  const normal = { x: outwardNormal.x, y: -outwardNormal.y };
  const tangent = { x: -normal.y, y: normal.x };
  const center = createToCanvas(scale)(midpoint);
  const candidates = [0, 0.33, -0.33].flatMap((fraction) => {
    const anchor = translatePoint(center, tangent, fraction * lengthFt * scale);
    return OUTER_GAPS.map((gap) => offsetBox(anchor, normal, content, gap));
  });
  // A lot line's own label may also go inside the lot, where a street's name would mislead.
  if (kind !== 'street') {
    candidates.push(...INNER_GAPS.map((gap) => offsetBox(center, normal, content, -gap)));
  }
  return { ...content, candidates };
}

/** Tappable labels: every lot line's with `hasLotLineLabels`, else only those of unknown role. */
export function listLotLineLabels(job: Job, options: Options): CanvasLabelRequest[] {
  return buildSiteGeometry(job.property.site)
    .lotLines.filter(({ lotLine }) => options.hasLotLineLabels || lotLine.role === 'unknown')
    .map((geometry) => {
      const { role } = geometry.lotLine;
      const kind = role === 'unknown' ? 'question' : 'lotLine';
      const request = requestOutsideLabel(geometry, kind, ROLE_NAMES[role], options);
      return { ...request, lotLineIndex: geometry.index };
    });
}

/** A request centered on `anchor`, which is in feet, or else moved down by one of `offsets`. */
function requestCaption(
  content: LabelContent,
  anchor: Point,
  offsets: number[],
  scale: number,
): CanvasLabelRequest {
  const { x, y } = createToCanvas(scale)(anchor);
  return { ...content, candidates: [0, ...offsets].map((offset) => ({ x, y: y + offset })) };
}

function listFrontYardCaptions(job: Job, options: Options): CanvasLabelRequest[] {
  return computeYardZones(job.property.site).frontYards.map(({ area, labelPoint }, index) => {
    const text = describeFrontYard(job, area, options);
    const content = measureLabel(`front-yard-${index}`, 'zone', text, options.fontScale);
    return requestCaption(content, labelPoint, [content.height, -content.height], options.scale);
  });
}

/** The height limit of each street-side yard, on the yard's center line. */
function listStreetSideCaptions(job: Job, { scale, fontScale }: Options): CanvasLabelRequest[] {
  const limitsFt = listLimits(job, 'height_street_side', 'street_side').flatMap(
    ({ value }) => value ?? [],
  );
  if (limitsFt.length === 0) return [];
  const text = describeLimit(Math.min(...limitsFt));
  return computeYardZones(job.property.site).streetSideYards.flatMap((yard, index) => {
    const content = measureLabel(`street-side-${index}`, 'zone', text, fontScale);
    if (yard.area.length === 0 || yard.depthFt * scale < content.height) return [];
    const line = { start: yard.line[0], end: yard.line[yard.line.length - 1] };
    const offset = subtractPoints(yard.labelPoint, getClosestPoint(line, yard.labelPoint));
    const candidates = YARD_FRACTIONS.map((fraction) =>
      createToCanvas(scale)(addPoints(getPointAtFraction(line, fraction), offset)),
    );
    return { ...alignLabel(content, getLeftNormal(line)), candidates };
  });
}

/** A name goes inside its structure, or else just above or below it. */
function listStructureCaptions(site: Site, { scale, fontScale }: Options): CanvasLabelRequest[] {
  return buildSiteGeometry(site).structures.flatMap(({ structure, name, labelPoint }) => {
    const content = measureLabel(structure.id, 'note', name, fontScale);
    const { width, height } = content;
    const { minX, minY, maxX, maxY } = getBounds(structure.ring);
    if ((maxX - minX) * scale < width * MIN_STRUCTURE_WIDTH_RATIO) return [];
    const aboveOffset = (labelPoint.y - maxY) * scale - height * 0.7;
    const belowOffset = (labelPoint.y - minY) * scale + height * 0.7;
    return requestCaption(content, labelPoint, [height, -height, aboveOffset, belowOffset], scale);
  });
}

function listEasementCaptions(site: Site, { scale, fontScale }: Options): CanvasLabelRequest[] {
  const { easements, lotLines } = buildSiteGeometry(site);
  return easements.map(({ easement, labelPoint }) => {
    const { index, outwardNormal } = lotLines[easement.lotLineIndex];
    const text = `${formatFeet(easement.widthFt)} easement`;
    const content = measureLabel(`easement-${index}`, 'note', text, fontScale);
    return requestCaption(alignLabel(content, outwardNormal), labelPoint, [], scale);
  });
}

function listStreetNames(site: Site, options: Options): CanvasLabelRequest[] {
  return buildSiteGeometry(site).lotLines.flatMap((geometry) => {
    const { role, streetName } = geometry.lotLine;
    if (role === 'side_rear' || role === 'unknown') return [];
    const name = role === 'alley' ? 'Alley' : (streetName ?? 'Street');
    return requestOutsideLabel(geometry, 'street', name.toUpperCase(), options);
  });
}

/** The names of yards, structures, easements and streets. */
export function listSiteCaptions(job: Job, options: Options): CanvasLabelRequest[] {
  const { site } = getPlan(job);
  return [
    ...listFrontYardCaptions(job, options),
    ...listStructureCaptions(site, options),
    ...listEasementCaptions(site, options),
    ...listStreetSideCaptions(job, options),
    ...(options.hasLotLineLabels ? [] : listStreetNames(site, options)),
  ];
}

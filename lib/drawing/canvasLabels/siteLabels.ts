import { getBounds } from '@/lib/geometry/bounds';
import { type Point, translatePoint } from '@/lib/geometry/point';
import type { Job } from '@/lib/jobs/schema';
import { getFrontHeightLimit } from '@/lib/rules/limits';
import type { LotLineRole } from '@/lib/site/schema';
import { computeYardZones } from '@/lib/site/yardZones';
import { formatFeet } from '@/lib/text/format';

import { buildSiteGeometry, type LotLineGeometry } from '../siteGeometry';
import { createToCanvas } from '../viewport';
import {
  alignLabel,
  type CanvasLabelRequest,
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

const UP = { x: 0, y: 1 };
/** Room for a fence along each side of the yard. */
const FRONT_YARD_CAPTION_MARGIN = 16;
/** A structure narrower than this share of its name is not labeled. */
const MIN_STRUCTURE_WIDTH_RATIO = 0.4;
const ROW_OFFSETS = [0, 1, -1];
const OUTER_GAPS = [6, 13, 38];
const INNER_GAPS = [14, 40];

/** The caption of the front yard `area`; only its limit if the whole caption is too wide. */
function describeFrontYard(job: Job, area: Point[], { scale, fontScale }: Options): string {
  const limitFt = getFrontHeightLimit(job);
  if (limitFt === null) return 'Front yard';
  const limitText = limitFt === 0 ? 'No fence' : `Up to ${formatFeet(limitFt)}`;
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
  return buildSiteGeometry(job.plan.site)
    .lotLines.filter(({ lotLine }) => options.hasLotLineLabels || lotLine.role === 'unknown')
    .map((geometry) => {
      const { role } = geometry.lotLine;
      const kind = role === 'unknown' ? 'question' : 'lotLine';
      const request = requestOutsideLabel(geometry, kind, ROLE_NAMES[role], options);
      return { ...request, lotLineIndex: geometry.index };
    });
}

/** The names of structures, yards, easements and streets. */
export function listSiteCaptions(job: Job, options: Options): CanvasLabelRequest[] {
  const { site } = job.plan;
  const { lotLines, easements, structures } = buildSiteGeometry(site);
  const requestAt = (
    id: string,
    kind: LabelKind,
    text: string,
    at: Point,
    lineNormal = UP,
  ): CanvasLabelRequest => {
    const content = alignLabel(measureLabel(id, kind, text, options.fontScale), lineNormal);
    const { x, y } = createToCanvas(options.scale)(at);
    return {
      ...content,
      candidates: ROW_OFFSETS.map((row) => ({ x, y: y + row * content.height })),
    };
  };

  const requests = computeYardZones(site).frontYards.map((yard, index) =>
    requestAt(
      `front-yard-${index}`,
      'zone',
      describeFrontYard(job, yard.area, options),
      yard.labelPoint,
    ),
  );
  for (const { structure, name, labelPoint } of structures) {
    const request = requestAt(structure.id, 'note', name, labelPoint);
    const { minX, maxX } = getBounds(structure.ring);
    if ((maxX - minX) * options.scale >= request.width * MIN_STRUCTURE_WIDTH_RATIO)
      requests.push(request);
  }
  for (const { easement, labelPoint } of easements) {
    const text = `${formatFeet(easement.widthFt)} easement`;
    const { index, outwardNormal } = lotLines[easement.lotLineIndex];
    const request = requestAt(`easement-${index}`, 'note', text, labelPoint, outwardNormal);
    // Another row would be outside the strip.
    requests.push({ ...request, candidates: request.candidates.slice(0, 1) });
  }
  for (const geometry of lotLines) {
    const { role, streetName } = geometry.lotLine;
    if (options.hasLotLineLabels || role === 'side_rear' || role === 'unknown') continue;
    const name = role === 'alley' ? 'Alley' : (streetName ?? 'Street');
    requests.push(requestOutsideLabel(geometry, 'street', name.toUpperCase(), options));
  }
  return requests;
}

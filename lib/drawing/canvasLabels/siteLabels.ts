import { getBounds } from '@/lib/geometry/bounds';
import {
  addPoints,
  type CanvasPoint,
  type Point,
  rotatePoint,
  subtractPoints,
  translatePoint,
} from '@/lib/geometry/point';
import { isPointInRing } from '@/lib/geometry/polygon';
import { getClosestPoint, getDirection, getPointAtFraction } from '@/lib/geometry/segment';
import type { Job } from '@/lib/model/job';
import type { LotLineRole, Note, Site, Structure } from '@/lib/model/site';
import { describeYardLimit } from '@/lib/rules/limits';
import { isPointInLot } from '@/lib/site/lotLines';
import { getStructureBox, isBuilding } from '@/lib/site/structures';
import { computeYardZones } from '@/lib/site/yardZones';
import { formatFeet, formatLength } from '@/lib/text/format';
import { memoizeLatestCall } from '@/lib/utils/memoize';

import {
  buildSiteGeometry,
  isLandlockedFront,
  type LotLineGeometry,
  type StructureGeometry,
} from '../siteGeometry';
import { createToCanvas } from '../viewport';
import {
  getTextRotation,
  type LabelContent,
  type LabelRequest,
  listCentersAlong,
  measureLabel,
} from './label';

export type SiteLabelOptions = {
  scale: number;
  fontScale: number;
  /** Labels every lot line with its name, length and street, in place of the street names. */
  hasLotLineLabels?: boolean;
};

export const ROLE_NAMES: Record<LotLineRole, string> = {
  front: 'Front',
  street_side: 'Side street',
  side_rear: 'Neighbor',
  alley: 'Alley',
  unknown: 'Street?',
};

/** Room for a fence along each side of the yard. */
const FRONT_YARD_CAPTION_MARGIN = 16;
/** A building narrower than this share of its name is not labeled. */
const MIN_STRUCTURE_WIDTH_RATIO = 0.4;
const FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];
/** The last gap clears a fence's label. */
const OUTER_GAPS = [6, 13, 38];
const NOTE_GAP = 3;
const SHORT_NOTE_LENGTH = 12;
const INNER_GAPS = [14, 40];

/** Canvas space mirrors the plane's y axis. */
function getPlaneTextRotation({ x, y }: Point): number {
  return getTextRotation({ x, y: -y });
}

/** Of `texts`, only the last may be longer than the lot line. */
function* requestLotLineLabel(
  { index, midpoint, outwardNormal, lengthFt }: LotLineGeometry,
  identity: Pick<LabelContent, 'kind' | 'lotLineIndex'>,
  texts: string[],
  { scale, fontScale }: SiteLabelOptions,
): LabelRequest {
  // A positive gap from this tangent is outside the lot.
  const direction = rotatePoint(outwardNormal, Math.PI / 2);
  const [start, end] = [-0.5, 0.5].map((share) =>
    createToCanvas(scale)(translatePoint(midpoint, direction, share * lengthFt)),
  );
  // Inside the lot, a street's name would mislead.
  const innerGaps = identity.kind === 'street' ? [] : INNER_GAPS.map((gap) => -gap);
  const id = `${identity.kind}-${index}`;
  for (const text of texts) {
    const rotationRad = getPlaneTextRotation(direction);
    const content = measureLabel({ ...identity, id }, text, fontScale, rotationRad);
    if (content.width > lengthFt * scale && text !== texts.at(-1)) continue;
    for (const gap of [...OUTER_GAPS, ...innerGaps]) {
      yield { content, centers: listCentersAlong({ start, end }, content, gap, FRACTIONS) };
    }
  }
}

/** From the fullest text to the shortest. */
function listLotLineTexts(
  { name, lengthFt, lotLine }: LotLineGeometry,
  options: SiteLabelOptions,
): string[] {
  const text = `${name}${/\d$/.test(name) ? ':' : ''} ${formatLength(lengthFt)}`;
  if (lotLine.role === 'unknown') {
    return [
      ...(options.hasLotLineLabels ? [`${text} · street?`] : []),
      `${name} · street?`,
      `${name}?`,
    ];
  }
  const roleName = ['street_side', 'alley'].includes(lotLine.role) && ROLE_NAMES[lotLine.role];
  const detail = lotLine.streetName ?? roleName;
  return [...(detail ? [`${text} · ${detail}`] : []), text, formatLength(lengthFt)];
}

/** Tappable labels: every lot line's with `hasLotLineLabels`, else only those of unknown role. */
export function listLotLineLabels(site: Site, options: SiteLabelOptions): LabelRequest[] {
  return buildSiteGeometry(site)
    .lotLines.filter(({ lotLine }) => options.hasLotLineLabels || lotLine.role === 'unknown')
    .map((geometry) => {
      const kind = geometry.lotLine.role === 'unknown' ? 'question' : 'lotLine';
      const identity = { kind, lotLineIndex: geometry.index } as const;
      const texts = listLotLineTexts(geometry, options);
      return requestLotLineLabel(geometry, identity, texts, options);
    });
}

function listStreetNames(site: Site, options: SiteLabelOptions): LabelRequest[] {
  return buildSiteGeometry(site).lotLines.flatMap((geometry) => {
    const { role, streetName } = geometry.lotLine;
    if (role === 'side_rear' || role === 'unknown') return [];
    const defaultName = isLandlockedFront(geometry.lotLine) ? 'Front' : 'Street';
    const name = (role === 'alley' ? 'Alley' : (streetName ?? defaultName)).toUpperCase();
    const texts = [`${name} · ${formatLength(geometry.lengthFt)}`, name];
    return [requestLotLineLabel(geometry, { kind: 'street' }, texts, options)];
  });
}

/** Whether level text of `widthFt` would lie on a structure, such as a driveway. */
function isOnAnyStructure(structures: Structure[], { x, y }: Point, widthFt: number): boolean {
  return structures.some(({ ring }) =>
    [-0.5, -0.25, 0, 0.25, 0.5].some((share) => isPointInRing(ring, { x: x + share * widthFt, y })),
  );
}

/** Cached, because a drag of the fence leaves them unchanged on every frame. */
const listFrontYardCaptions = memoizeLatestCall(
  (site: Site, limitText: string | null, scale: number, fontScale: number): LabelRequest[] => {
    const texts = limitText
      ? [`Front yard · ${limitText.toLowerCase()}`, limitText]
      : ['Front yard'];
    return computeYardZones(site).frontYards.map(({ area, labelPoint }, index) => {
      if (area.length === 0) return [];
      const { minX, maxX } = getBounds(area);
      const maxWidth = (maxX - minX) * scale - FRONT_YARD_CAPTION_MARGIN;
      const listCenters = ({ width, height }: LabelContent): CanvasPoint[] =>
        [0, -0.15, 0.15]
          .flatMap((share) =>
            [0, -height, height].map((offset) => ({
              x: labelPoint.x + share * (maxX - minX),
              y: labelPoint.y + offset / scale,
            })),
          )
          .filter(({ x, y }) =>
            // A caption that is wider than the yard needs only its center there.
            (width <= maxWidth ? [-0.5, 0.5] : [0]).every((share) =>
              isPointInRing(area, { x: x + (share * width) / scale, y }),
            ),
          )
          .filter((center) => !isOnAnyStructure(site.structures, center, width / scale))
          .map(createToCanvas(scale));
      return texts
        .map((text) => measureLabel({ id: `front-yard-${index}`, kind: 'zone' }, text, fontScale))
        .filter((content) => content.width <= maxWidth || content.text === texts.at(-1))
        .map((content) => ({ content, centers: listCenters(content) }));
    });
  },
);

/** The height limit of each street-side yard, on the yard's center line. */
function listStreetSideCaptions(job: Job, { scale, fontScale }: SiteLabelOptions): LabelRequest[] {
  const text = describeYardLimit(job, 'street_side');
  if (text === null) return [];
  return computeYardZones(job.property.site).streetSideYards.map((yard, index) => {
    if (yard.area.length === 0) return [];
    const line = { start: yard.line[0], end: yard.line[yard.line.length - 1] };
    const rotationRad = getPlaneTextRotation(getDirection(line));
    const identity = { id: `street-side-${index}`, kind: 'zone' } as const;
    const content = measureLabel(identity, text, fontScale, rotationRad);
    if (yard.depthFt * scale < content.height) return [];
    const offset = subtractPoints(yard.labelPoint, getClosestPoint(line, yard.labelPoint));
    const centers = FRACTIONS.map((fraction) =>
      createToCanvas(scale)(addPoints(getPointAtFraction(line, fraction), offset)),
    );
    return [{ content, centers }];
  });
}

/** A name goes on its structure, level or lengthwise. An outbuilding's may go beside it, in the lot. */
function* requestStructureCaption(
  { lot }: Site,
  { structure, name, labelPoint }: StructureGeometry,
  { scale, fontScale }: SiteLabelOptions,
): LabelRequest {
  const toCanvas = createToCanvas(scale);
  const level = measureLabel({ id: structure.id, kind: 'note' }, name, fontScale);
  const { frame, widthFt, depthFt } = getStructureBox(structure);
  const longAxis = widthFt >= depthFt ? frame.xAxis : rotatePoint(frame.xAxis, Math.PI / 2);
  const lengthFt = Math.max(widthFt, depthFt);
  const isOnStructure = (point: Point): boolean => isPointInRing(structure.ring, point);
  const anchors = FRACTIONS.map((fraction) =>
    translatePoint(labelPoint, longAxis, (fraction - 0.5) * lengthFt),
  );
  const halfWidthFt = level.width / 2 / scale;
  for (const axis of [{ x: 1, y: 0 }, longAxis]) {
    const fittingAnchors = anchors.filter((anchor) =>
      [-1, 1].every((sign) => isOnStructure(translatePoint(anchor, axis, sign * halfWidthFt))),
    );
    const content = { ...level, rotationRad: getPlaneTextRotation(axis) };
    yield { content, centers: fittingAnchors.map(toCanvas) };
  }
  const isOutbuilding = isBuilding(structure) && structure.kind !== 'house';
  if (!isOutbuilding || lengthFt * scale < level.width * MIN_STRUCTURE_WIDTH_RATIO) return;
  const { minY, maxY } = getBounds(structure.ring);
  const marginFt = (level.height * 0.7) / scale;
  const outerAnchors = [minY - marginFt, maxY + marginFt]
    .map((y) => ({ x: labelPoint.x, y }))
    .filter((anchor) => !lot || isPointInLot(lot, anchor));
  yield { content: level, centers: outerAnchors.map(toCanvas) };
}

function listEasementCaptions(site: Site, { scale, fontScale }: SiteLabelOptions): LabelRequest[] {
  const { easements, lotLines } = buildSiteGeometry(site);
  return easements.map(({ easement, labelPoint }) => {
    const { index, outwardNormal } = lotLines[easement.lotLineIndex];
    const content = measureLabel(
      { id: `easement-${index}`, kind: 'note' },
      `${formatFeet(easement.widthFt)} easement`,
      fontScale,
      getPlaneTextRotation(rotatePoint(outwardNormal, Math.PI / 2)),
    );
    return [{ content, centers: [createToCanvas(scale)(labelPoint)] }];
  });
}

/** A note's text goes beside its dot, and is shortened where the whole has no room. */
function requestNoteCaption({ id, point, text }: Note, options: SiteLabelOptions): LabelRequest {
  const { x, y } = createToCanvas(options.scale)(point);
  const shortText =
    text.length > SHORT_NOTE_LENGTH ? [`${[...text].slice(0, SHORT_NOTE_LENGTH).join('')}…`] : [];
  return [text, ...shortText].map((caption) => {
    const content = measureLabel({ id, kind: 'note' }, caption, options.fontScale);
    const [dx, dy] = [content.width / 2 + NOTE_GAP, content.height / 2 + NOTE_GAP];
    return {
      content,
      centers: [
        { x: x + dx, y },
        { x: x - dx, y },
        { x, y: y - dy },
        { x, y: y + dy },
      ],
    };
  });
}

/** The notes, and the names of structures, yards, easements and streets. */
export function listSiteCaptions(job: Job, options: SiteLabelOptions): LabelRequest[] {
  const { site } = job.property;
  const listStructureCaptions = (areBuildings: boolean): LabelRequest[] =>
    buildSiteGeometry(site)
      .structures.filter(({ structure }) => isBuilding(structure) === areBuildings)
      .map((geometry) => requestStructureCaption(site, geometry, options));
  return [
    // A driveway crosses the front yard, and its name has fewer positions than the yard's.
    ...listStructureCaptions(false),
    ...site.notes.map((note) => requestNoteCaption(note, options)),
    ...listFrontYardCaptions(
      site,
      describeYardLimit(job, 'front'),
      options.scale,
      options.fontScale,
    ),
    ...listStructureCaptions(true),
    ...listEasementCaptions(site, options),
    ...listStreetSideCaptions(job, options),
    ...(options.hasLotLineLabels ? [] : listStreetNames(site, options)),
  ];
}

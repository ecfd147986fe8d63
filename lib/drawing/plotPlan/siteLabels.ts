import { createBox, getBounds, getBoundsCenter, listBoundsCorners } from '@/lib/geometry/bounds';
import { addPoints } from '@/lib/geometry/point';
import { isPointInRing } from '@/lib/geometry/polygon';
import type { Site } from '@/lib/site/schema';
import { isBuilding } from '@/lib/site/structures';
import { computeYardZones } from '@/lib/site/yardZones';
import { formatCount, formatFeet, formatLength } from '@/lib/text/format';
import { clampNumber } from '@/lib/utils/numbers';

import type { CanvasPoint, ToCanvas } from '../paths';
import { buildSiteGeometry } from '../siteGeometry';
import { type Annotator, isInViewport, type Label, type Placement } from './annotator';
import {
  addFlippedAnchors,
  createTextLabel,
  listAnchors,
  listLeaderPlacements,
  listPlacementsAlong,
  type TextLine,
} from './placements';
import { VIEWPORT } from './sheetLayout';
import { TEXT } from './text';

const SHIFTS = [0, -8, 8, -18, 18, -32, 32, -50, 50];
const AREA_OFFSETS = SHIFTS.flatMap((y) => SHIFTS.map((x) => ({ x, y })));
const MAX_LISTED_ADDRESS_COUNT = 2;

/** Positions near `center` at which `label` lies inside `ring`. */
function listPlacementsInside(label: Label, center: CanvasPoint, ring: CanvasPoint[]): Placement[] {
  return AREA_OFFSETS.map((offset) => ({ label, center: addPoints(center, offset) })).filter(
    (placement) =>
      listBoundsCorners(createBox(placement.center, label.width, label.height)).every((corner) =>
        isPointInRing(ring, corner),
      ),
  );
}

function getVisibleCenter(ring: CanvasPoint[]): CanvasPoint {
  const { minX, minY, maxX, maxY } = VIEWPORT;
  return getBoundsCenter(
    getBounds(
      ring.map(({ x, y }) => ({ x: clampNumber(x, minX, maxX), y: clampNumber(y, minY, maxY) })),
    ),
  );
}

export function labelStructures(site: Site, toCanvas: ToCanvas, annotator: Annotator): void {
  for (const { structure, name, labelPoint } of buildSiteGeometry(site).structures) {
    const ring = structure.ring.map(toCanvas);
    const center = ring.every(isInViewport) ? toCanvas(labelPoint) : getVisibleCenter(ring);
    const style = isBuilding(structure) ? TEXT.strong : TEXT.note;
    const smallLine: TextLine = [name.toUpperCase(), { ...style, fontSize: 6.2 }];
    const smallLabel = createTextLabel([smallLine]);
    const labels = [
      createTextLabel([[name.toUpperCase(), style]]),
      smallLabel,
      createTextLabel([smallLine], -90),
    ];
    annotator.placeLabel([
      ...labels.flatMap((label) =>
        listPlacementsInside({ ...label, width: label.width + 2 }, center, ring),
      ),
      ...listLeaderPlacements(smallLabel, listAnchors([...ring, ring[0]])),
    ]);
  }
  for (const { ring } of site.structures.filter(isBuilding))
    annotator.avoidBox(getBounds(ring.map(toCanvas)));
}

export function labelLotLines(site: Site, toCanvas: ToCanvas, annotator: Annotator): void {
  const longestFirst = [...buildSiteGeometry(site).lotLines].sort(
    (a, b) => b.lengthFt - a.lengthFt,
  );
  for (const { path, lengthFt } of longestFirst) {
    const anchors = listAnchors(path.map(toCanvas));
    const fullText: TextLine[] = [[`${formatLength(lengthFt)} lot line`, TEXT.body]];
    annotator.placeLabel([
      ...listPlacementsAlong(fullText, anchors, [4]),
      ...listPlacementsAlong(
        [[formatLength(lengthFt), TEXT.body]],
        addFlippedAnchors(anchors),
        [4, 9],
      ),
      ...listLeaderPlacements(createTextLabel(fullText), addFlippedAnchors(anchors)),
    ]);
  }
}

export function labelEasements(site: Site, toCanvas: ToCanvas, annotator: Annotator): void {
  for (const { easement, innerPath } of buildSiteGeometry(site).easements) {
    const anchors = addFlippedAnchors(listAnchors(innerPath.map(toCanvas)));
    const text: TextLine[] = [[`${formatFeet(easement.widthFt)} easement`, TEXT.note]];
    annotator.placeLabel([
      ...listPlacementsAlong(text, anchors, [1.5]),
      ...listLeaderPlacements(createTextLabel(text), anchors),
    ]);
  }
}

/** Names the front yard and the adjoining lots, where there is room left. */
export function labelSurroundings(site: Site, toCanvas: ToCanvas, annotator: Annotator): void {
  const yardLabel = createTextLabel([['FRONT YARD', TEXT.note]]);
  const paddedLabel = { ...yardLabel, width: yardLabel.width + 6 };
  for (const { area, labelPoint } of computeYardZones(site).frontYards) {
    annotator.placeLabel(
      listPlacementsInside(paddedLabel, toCanvas(labelPoint), area.map(toCanvas)),
    );
  }
  for (const { lotLine, path } of buildSiteGeometry(site).lotLines) {
    const addresses = lotLine.adjoiningAddresses;
    if (addresses.length === 0) continue;
    const text =
      addresses.length > MAX_LISTED_ADDRESS_COUNT
        ? formatCount(addresses.length, 'adjoining lot')
        : addresses.join(' and ');
    annotator.placeLabel(
      listPlacementsAlong([[text, TEXT.note]], listAnchors(path.map(toCanvas)), [17, 28]),
    );
  }
}

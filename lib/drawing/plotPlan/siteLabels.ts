import { createBox, getBounds, getBoundsCenter, listBoundsCorners } from '@/lib/geometry/bounds';
import { addPoints, type CanvasPoint, rotatePoint } from '@/lib/geometry/point';
import { isPointInRing } from '@/lib/geometry/polygon';
import type { Site } from '@/lib/model/site';
import { isBuilding } from '@/lib/site/structures';
import { computeYardZones } from '@/lib/site/yardZones';
import { formatCount, formatFeet, formatLength } from '@/lib/text/format';
import { clampNumber } from '@/lib/utils/numbers';

import type { ToCanvas } from '../paths';
import { buildSiteGeometry } from '../siteGeometry';
import { type Annotator, isInViewport, type Label, type Placement } from './annotator';
import { describeLotLine } from './clearances';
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
  const corners = listBoundsCorners(createBox({ x: 0, y: 0 }, label.width, label.height)).map(
    (corner) => rotatePoint(corner, label.rotationRad ?? 0),
  );
  return AREA_OFFSETS.map((offset) => ({ label, center: addPoints(center, offset) })).filter(
    (placement) =>
      corners.every((corner) => isPointInRing(ring, addPoints(placement.center, corner))),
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

/** Returns the names that found no room. */
export function labelStructures(site: Site, toCanvas: ToCanvas, annotator: Annotator): string[] {
  const omissions: string[] = [];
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
    const isPlaced = annotator.placeLabel([
      ...labels.flatMap((label) =>
        listPlacementsInside({ ...label, width: label.width + 2 }, center, ring),
      ),
      ...listLeaderPlacements(smallLabel, listAnchors([...ring, ring[0]])),
    ]);
    if (!isPlaced) omissions.push(name);
  }
  for (const { ring } of site.structures.filter(isBuilding))
    annotator.avoidBox(getBounds(ring.map(toCanvas)));
  return omissions;
}

/** Returns a description of each lot line whose length found no room. */
export function labelLotLines(site: Site, toCanvas: ToCanvas, annotator: Annotator): string[] {
  const { lot } = site;
  if (!lot) return [];
  const longestFirst = [...buildSiteGeometry(site).lotLines].sort(
    (a, b) => b.lengthFt - a.lengthFt,
  );
  return longestFirst.flatMap((lotLine) => {
    const outerAnchors = listAnchors(lotLine.path.map(toCanvas));
    const anchors = addFlippedAnchors(outerAnchors);
    const lengthText = formatLength(lotLine.lengthFt);
    const fullText: TextLine[] = [[`${lengthText} lot line`, TEXT.body]];
    const isPlaced =
      annotator.placeLabel(listPlacementsAlong(fullText, outerAnchors, [4])) ||
      annotator.placeLabel(listPlacementsAlong([[lengthText, TEXT.body]], outerAnchors, [4, 9])) ||
      annotator.placeLabel(listLeaderPlacements(createTextLabel(fullText), anchors));
    return isPlaced ? [] : describeLotLine(lot, lotLine);
  });
}

/** Returns a description of each easement whose width found no room. */
export function labelEasements(site: Site, toCanvas: ToCanvas, annotator: Annotator): string[] {
  const { lot } = site;
  if (!lot) return [];
  const { easements, lotLines } = buildSiteGeometry(site);
  return easements.flatMap(({ easement, innerPath }) => {
    const anchors = addFlippedAnchors(listAnchors(innerPath.map(toCanvas)));
    const name = `${formatFeet(easement.widthFt)} easement`;
    const text: TextLine[] = [[name, TEXT.note]];
    const isPlaced = annotator.placeLabel([
      ...listPlacementsAlong(text, anchors, [1.5]),
      ...listLeaderPlacements(createTextLabel(text), anchors),
    ]);
    return isPlaced
      ? []
      : `${name} along the ${describeLotLine(lot, lotLines[easement.lotLineIndex])}`;
  });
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

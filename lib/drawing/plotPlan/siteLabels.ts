import { createBox, getBounds, getBoundsCenter, listBoundsCorners } from '@/lib/geometry/bounds';
import { simplifyPath } from '@/lib/geometry/path';
import { addPoints, type CanvasPoint, rotatePoint } from '@/lib/geometry/point';
import { isPointInRing } from '@/lib/geometry/polygon';
import type { Site } from '@/lib/model/site';
import { isBuilding } from '@/lib/site/structures';
import { formatCount, formatFeet, formatLength, formatNumber } from '@/lib/text/format';
import { clampNumber, sumNumbers } from '@/lib/utils/numbers';

import type { ToCanvas } from '../paths';
import { buildSiteGeometry } from '../siteGeometry';
import { type Annotator, isInViewport, type Label, type Placement } from './annotator';
import { describeLotLine } from './clearances';
import { rankLotLines } from './mainLotLines';
import {
  addFlippedAnchors,
  createTextLabel,
  listAnchors,
  listLeaderPlacements,
  listPlacementsAlong,
  type TextLine,
} from './placements';
import { VIEWPORT } from './sheetLayout';
import { listYards } from './siteLayer';
import { TEXT, wrapStyledText } from './text';

/** In points. */
const OUTLINE_TOLERANCE = 1;
const SHIFTS = [0, -8, 8, -18, 18, -32, 32, -50, 50];
const AREA_OFFSETS = SHIFTS.flatMap((y) => SHIFTS.map((x) => ({ x, y })));
const ADDRESS_GAPS = [17, 28, 40];
const MAX_ADDRESS_WIDTH = 64;
const MAX_NOTE_WIDTH = 84;
const LEADER_NORMALS = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
  { x: 0, y: 1 },
];
const MAX_LISTED_ADDRESS_COUNT = 2;

/** Positions near `center` at which `label` lies inside `ring`. */
function listPlacementsInside(label: Label, center: CanvasPoint, ring: CanvasPoint[]): Placement[] {
  const corners = listBoundsCorners(createBox({ x: 0, y: 0 }, label.width, label.height)).map(
    (corner) => rotatePoint(corner, label.rotationRad ?? 0),
  );
  const outline = simplifyPath(ring, OUTLINE_TOLERANCE);
  return AREA_OFFSETS.map((offset) => ({ label, center: addPoints(center, offset) })).filter(
    (placement) =>
      corners.every((corner) => isPointInRing(outline, addPoints(placement.center, corner))),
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
    annotator.avoidArea(ring.map(toCanvas));
  return omissions;
}

/** Returns a description of each lot line whose length found no room. */
export function labelLotLines(site: Site, toCanvas: ToCanvas, annotator: Annotator): string[] {
  const { lot } = site;
  if (!lot) return [];
  const { main, minor } = rankLotLines(site);
  const omitted = main.filter((lotLine) => {
    const outerAnchors = listAnchors(lotLine.path.map(toCanvas));
    const anchors = addFlippedAnchors(outerAnchors);
    const { radiusFt } = lotLine.lotLine;
    const lengthText = radiusFt
      ? `R=${formatNumber(radiusFt, 1)} L=${formatLength(lotLine.lengthFt)}`
      : formatLength(lotLine.lengthFt);
    const fullText: TextLine[] = [[`${lengthText} lot line`, TEXT.body]];
    const isPlaced =
      annotator.placeLabel(listPlacementsAlong(fullText, outerAnchors, [4])) ||
      annotator.placeLabel(listPlacementsAlong([[lengthText, TEXT.body]], outerAnchors, [4, 9])) ||
      (minor.length === 0 &&
        annotator.placeLabel(listLeaderPlacements(createTextLabel(fullText), anchors)));
    return !isPlaced;
  });
  if (minor.length === 0) return omitted.map((lotLine) => describeLotLine(lot, lotLine));
  const unlabeled = [...omitted, ...minor];
  const totalFt = sumNumbers(unlabeled.map(({ lengthFt }) => lengthFt));
  return [`${formatCount(unlabeled.length, 'lot line')}, ${formatLength(totalFt)} in all`];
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

/** Returns the text of each note that found no room. */
export function labelNotes({ notes }: Site, toCanvas: ToCanvas, annotator: Annotator): string[] {
  return notes.flatMap(({ point, text }) => {
    const lines = wrapStyledText(text, MAX_NOTE_WIDTH, TEXT.body);
    const label = createTextLabel(lines.map((line) => [line, TEXT.body]));
    const anchors = LEADER_NORMALS.map((normal) => ({ point: toCanvas(point), normal }));
    const isPlaced =
      isInViewport(toCanvas(point)) && annotator.placeLabel(listLeaderPlacements(label, anchors));
    return isPlaced ? [] : `Note: ${text}`;
  });
}

/** Names the front and street-side yards, where there is room left. */
export function labelYards(site: Site, toCanvas: ToCanvas, annotator: Annotator): void {
  for (const { name, area, labelPoint } of listYards(site)) {
    const labels = [0, -90].map((angleDeg) => createTextLabel([[name, TEXT.note]], angleDeg));
    const ring = area.map(toCanvas);
    const center = toCanvas(labelPoint);
    const anchors = LEADER_NORMALS.map((normal) => ({ point: center, normal }));
    annotator.placeLabel([
      ...labels.flatMap((label) =>
        listPlacementsInside({ ...label, width: label.width + 6 }, center, ring),
      ),
      ...(isInViewport(center) ? listLeaderPlacements(labels[0], anchors) : []),
    ]);
  }
}

/** Names the adjoining lots. Returns a description of those that found no room. */
export function labelAdjoiningLots(site: Site, toCanvas: ToCanvas, annotator: Annotator): string[] {
  const labeledTexts = new Set<string>();
  const omittedTexts: string[] = [];
  for (const { lotLine, path } of rankLotLines(site).main) {
    const addresses = lotLine.adjoiningAddresses;
    if (addresses.length === 0) continue;
    const text =
      addresses.length > MAX_LISTED_ADDRESS_COUNT
        ? formatCount(addresses.length, 'adjoining lot')
        : addresses.join(' and ');
    // An address is written once. A count of lots is repeated, since it may mean other lots.
    if (labeledTexts.has(text) && addresses.length <= MAX_LISTED_ADDRESS_COUNT) continue;
    const lines: TextLine[] = [[text, TEXT.note]];
    const stackedLabel = createTextLabel(
      wrapStyledText(text, MAX_ADDRESS_WIDTH, TEXT.note).map((line) => [line, TEXT.note]),
    );
    const anchors = listAnchors(path.map(toCanvas));
    const isPlaced =
      annotator.placeLabel(listPlacementsAlong(lines, anchors, ADDRESS_GAPS)) ||
      (!labeledTexts.has(text) &&
        [createTextLabel(lines), stackedLabel].some((label) =>
          annotator.placeLabel(listLeaderPlacements(label, anchors)),
        ));
    if (isPlaced) labeledTexts.add(text);
    else omittedTexts.push(text);
  }
  return omittedTexts.filter((text) => !labeledTexts.has(text)).map((text) => `Next door: ${text}`);
}

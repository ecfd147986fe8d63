import type { LookupResponse, ParcelCandidate } from '@/lib/api/types';
import { createCenteredToCanvas, getFitScale } from '@/lib/drawing/fit';
import { type LabelPlacement, LabelPlacer } from '@/lib/drawing/labelPlacer';
import { measureText } from '@/lib/drawing/measureText';
import { getBounds, getBoundsCenter } from '@/lib/geometry/bounds';
import { type CanvasPoint, getDistance, type Point } from '@/lib/geometry/point';
import { listPathEdges } from '@/lib/geometry/polygon';
import { getDirection, getPointAtOffset, getSegmentLength } from '@/lib/geometry/segment';
import { getNorthUpOrigin, projectRing } from '@/lib/jobs/parcelSite';

import { getCandidateName } from './candidateNames';

export const MAP_SIZE = { width: 360, height: 300 };
export const LABEL_FONT_SIZE = 10;
export const LABEL_HEIGHT = 12;

const MARGIN = 24;
const STREET_LABEL_STEP = 12;
/** A lot with the same number on another street can be blocks away, and would shrink the rest. */
const MAX_FITTED_DISTANCE_FT = 220;

export type Streets = LookupResponse['streets'];
export type MapLabel = LabelPlacement & { text: string };
type MapLayout = {
  /** `label` is null where it would cover another. */
  lots: { candidate: ParcelCandidate; ring: CanvasPoint[]; label: MapLabel | null }[];
  streetPaths: CanvasPoint[][];
  streetLabels: MapLabel[];
};

function createLabel(text: string, center: CanvasPoint, rotationRad = 0): MapLabel {
  const width = measureText(text, LABEL_FONT_SIZE, true);
  return { text, center, label: { width, height: LABEL_HEIGHT, rotationRad } };
}

/** The rings around the likeliest lot, or around the selected one if that is not among them. */
function listFittedRings(rings: Point[][], selectedIndex: number): Point[][] {
  const centers = rings.map((ring) => getBoundsCenter(getBounds(ring)));
  const isNear = (a: number, b: number): boolean =>
    getDistance(centers[a], centers[b]) <= MAX_FITTED_DISTANCE_FT;
  const focusIndex = selectedIndex < 0 || isNear(0, selectedIndex) ? 0 : selectedIndex;
  return rings.filter((_, index) => isNear(focusIndex, index));
}

/** Positions along `paths` for the street's `name`, nearest to the middle of the map first. */
function listStreetPlacements(name: string, paths: CanvasPoint[][]): MapLabel[] {
  const middle = { x: MAP_SIZE.width / 2, y: MAP_SIZE.height / 2 };
  return paths
    .flatMap((path) => listPathEdges(path))
    .flatMap((edge) => {
      const { x, y } = getDirection(edge);
      const length = Math.floor(getSegmentLength(edge) / STREET_LABEL_STEP);
      return Array.from({ length }, (_, index) =>
        createLabel(
          name,
          getPointAtOffset(edge, (index + 0.5) * STREET_LABEL_STEP),
          Math.atan(y / x),
        ),
      );
    })
    .sort((a, b) => getDistance(a.center, middle) - getDistance(b.center, middle));
}

export function layOutCandidates(
  candidates: ParcelCandidate[],
  streets: Streets,
  selection: ParcelCandidate | null,
): MapLayout {
  const { width, height } = MAP_SIZE;
  const origin = getNorthUpOrigin(candidates[0].polygon);
  const rings = candidates.map(({ polygon }) => projectRing(origin, polygon));
  const selectedIndex = candidates.findIndex((candidate) => candidate === selection);
  const bounds = getBounds(listFittedRings(rings, selectedIndex).flat());
  const scale = getFitScale(bounds, { width: width - 2 * MARGIN, height: height - 2 * MARGIN });
  const toCanvas = createCenteredToCanvas(bounds, scale, { x: width / 2, y: height / 2 });

  const placer = new LabelPlacer({ minX: 0, minY: 0, maxX: width, maxY: height });
  // Of two colliding house numbers, the selected one stays, else the likelier.
  const lots = candidates
    .map((candidate, index) => ({ candidate, ring: rings[index].map(toCanvas) }))
    .sort((a, b) => Number(b.candidate === selection) - Number(a.candidate === selection))
    .map(({ candidate, ring }) => {
      const label = createLabel(
        getCandidateName(candidate, candidates).mapLabel,
        getBoundsCenter(getBounds(ring)),
      );
      return { candidate, ring, label: (label.text && placer.reservePlacement([label])) || null };
    });

  const streetPaths = streets.map(({ path }) => projectRing(origin, path).map(toCanvas));
  const streetLabels = [...new Set(streets.flatMap(({ name }) => name ?? []))].flatMap((name) => {
    const paths = streetPaths.filter((_, index) => streets[index].name === name);
    return placer.reservePlacement(listStreetPlacements(name, paths)) ?? [];
  });
  return { lots, streetPaths, streetLabels };
}

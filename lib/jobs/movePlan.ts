import type { Parcel } from '@/lib/api/types';
import { getBounds, getBoundsCenter } from '@/lib/geometry/bounds';
import {
  addPoints,
  getDistance,
  type Point,
  subtractPoints,
  TOLERANCE_FT,
} from '@/lib/geometry/point';
import { type Origin, projectToLatLon, projectToPlane } from '@/lib/geometry/projection';
import { getPlan, type Job } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import type { Easement, Lot, Site, Structure } from '@/lib/model/site';
import { getLotLinePath, isPointInLot } from '@/lib/site/lotLines';
import { transformSite } from '@/lib/site/transformSite';

import { getParcelOrigin, projectBuildings, projectLot } from './parcelSite';

type Transform = (point: Point) => Point;

function getCenter(points: Point[]): Point {
  return getBoundsCenter(getBounds(points));
}

function isSameRing(a: Point[], b: Point[]): boolean {
  return (
    a.length === b.length && a.every((point, index) => getDistance(point, b[index]) < TOLERANCE_FT)
  );
}

/** A fence that already stands on the new lot keeps its position on the ground. Any other moves onto it. */
function chooseTransform(job: Job, origin: Origin, lot: Lot): Transform {
  const plan = getPlan(job);
  const { origin: previousOrigin } = job.property;
  const posts = plan.runs.flatMap((run) => run.posts);
  if (previousOrigin && posts.length > 0) {
    const reprojectPoint: Transform = (point) =>
      projectToPlane(origin, projectToLatLon(previousOrigin, point));
    if (isPointInLot(lot, reprojectPoint(getCenter(posts)))) return reprojectPoint;
  }
  const anchorPoints = plan.site.lot?.ring ?? [
    ...posts,
    ...plan.site.structures.flatMap(({ ring }) => ring),
  ];
  if (anchorPoints.length === 0) return (point) => point;
  const offset = subtractPoints(getCenter(lot.ring), getCenter(anchorPoints));
  return (point) => addPoints(point, offset);
}

/** Attaches each easement to the side of `lot` nearest to its previous side. */
function moveEasements(
  { lot: previousLot, easements }: Site,
  lot: Lot,
  transform: Transform,
): Easement[] {
  if (!previousLot) return [];
  return easements.map((easement) => {
    const center = transform(
      getCenter(getLotLinePath(previousLot, previousLot.lotLines[easement.lotLineIndex])),
    );
    const distances = lot.lotLines.map((lotLine) =>
      getDistance(center, getCenter(getLotLinePath(lot, lotLine))),
    );
    return { ...easement, lotLineIndex: distances.indexOf(Math.min(...distances)) };
  });
}

/** Adds the recorded buildings of each kind that `structures` lacks. */
function mergeStructures(structures: Structure[], buildings: Structure[]): Structure[] {
  const kinds = new Set(structures.map(({ kind }) => kind));
  return [...structures, ...buildings.filter(({ kind }) => !kinds.has(kind))];
}

/** For an unchanged lot: keeps the user's corrections, and adds what the earlier lookup lacked. */
function refreshSite(site: Site, lot: Lot, buildings: Structure[]): Site {
  const structures = mergeStructures(site.structures, buildings);
  const hasRoles = site.lot?.lotLines.some(({ role }) => role !== 'unknown');
  if (hasRoles) return { ...site, structures };
  return { ...site, structures, lot, easements: moveEasements(site, lot, (point) => point) };
}

/** Puts the job's fence, and everything else that the user drew, on `parcel`. */
export function movePlanToParcel(job: Job, parcel: Parcel): { origin: Origin; plan: Plan } {
  const plan = getPlan(job);
  if (job.property.origin && plan.site.lot) {
    const lot = projectLot(job.property.origin, parcel);
    if (isSameRing(lot.ring, plan.site.lot.ring)) {
      const site = refreshSite(plan.site, lot, projectBuildings(job.property.origin, parcel));
      return { origin: job.property.origin, plan: { ...plan, site } };
    }
  }

  const origin = getParcelOrigin(parcel);
  const lot = projectLot(origin, parcel);
  const transform = chooseTransform(job, origin, lot);
  const userStructures = plan.site.structures
    .filter(({ source }) => source === 'user')
    .map((structure) => ({ ...structure, ring: structure.ring.map(transform) }));
  const site: Site = {
    ...transformSite(plan.site, transform),
    lot,
    structures: mergeStructures(userStructures, projectBuildings(origin, parcel)),
    easements: moveEasements(plan.site, lot, transform),
    frontYardDepthFt: null,
  };
  const runs = plan.runs.map((run) => ({
    ...run,
    posts: run.posts.map((post) => ({ ...post, ...transform(post) })),
  }));
  const gates = plan.gates.map((gate) => ({ ...gate, lastCenter: transform(gate.lastCenter) }));
  return { origin, plan: { ...plan, runs, gates, site } };
}

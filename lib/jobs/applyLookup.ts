import { PLANE_FRAME } from '@/lib/geometry/frame';
import { getPlan, type Job, replacePlan } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import { EMPTY_PROPERTY, MISSING_DATA_KINDS, type Property } from '@/lib/model/property';
import { listPosts } from '@/lib/plan/segments';
import { isPointInLot } from '@/lib/site/lotLines';
import { isSameAddress } from '@/lib/text/address';
import { findMinimum } from '@/lib/utils/findMinimum';

import {
  completeSite,
  type CountySite,
  finishPlacement,
  getCountyOnlySite,
  getGroundPlacement,
  isSameCountyLot,
  movePlanToCountyLot,
  removeCountySite,
} from './countyLot';
import type { FoundOutcome, LookupOutcome } from './lookupOutcome';
import { getParcelOrigin, projectCountySite } from './parcelSite';
import { getCenter, listDrawnPoints, listMisplacedSegments, listPlacements } from './placement';

/** `needsPlacement`: the drawing is on a new lot, at a position that the user must confirm. */
export type LookupChange = { job: Job; needsPlacement: boolean };

function hasCountyLot({ origin, site: { lot } }: Property, outcome: FoundOutcome): boolean {
  return !!origin && !!lot && isSameCountyLot(lot, projectCountySite(origin, outcome).lot);
}

/** Whether `outcome` is about the job's property. Null if only the user can say. */
export function isSameProperty({ property }: Job, outcome: LookupOutcome): boolean | null {
  const { addressText, parcel } = property;
  const addresses = [outcome.typedAddress, outcome.addressText];
  if (addressText === '' || addresses.some((other) => isSameAddress(addressText, other)))
    return true;
  return parcel && outcome.status === 'found' && !hasCountyLot(property, outcome) ? false : null;
}

function placePlan(job: Job, county: CountySite): { plan: Plan; isCertain: boolean } {
  const plan = getPlan(job);
  const { origin } = job.property;
  if (origin && listPosts(plan).length > 0) {
    const placed = movePlanToCountyLot(plan, county, getGroundPlacement(origin, county.origin));
    // The user drew over the imagery of the true lot, beside the one that had been loaded.
    if (isPointInLot(county.lot, getCenter(listPosts(placed))))
      return { plan: placed, isCertain: true };
  }
  const { placements, isAligned } = listPlacements(plan, getCountyOnlySite(county));
  const plans = placements.map((placement) => movePlanToCountyLot(plan, county, placement));
  const placed =
    findMinimum(plans, (candidate) => listMisplacedSegments(candidate).length) ??
    movePlanToCountyLot(plan, county, PLANE_FRAME);
  return { plan: placed, isCertain: isAligned && listMisplacedSegments(placed).length === 0 };
}

function createParcelRecord(outcome: FoundOutcome): NonNullable<Property['parcel']> {
  const { parcel, streetCredit, chosenLotRequest } = outcome;
  return {
    parcelId: parcel.parcelId,
    siteAddress: parcel.siteAddress,
    sourceOfficeId: parcel.sourceOfficeId,
    sourceOfficeName: parcel.sourceOfficeName,
    credit: parcel.credit,
    buildingCredit: parcel.buildingCredit,
    streetCredit,
    hasBuildings: parcel.buildings.length > 0,
    chosenLotRequest,
    fetchedAt: new Date().toISOString(),
  };
}

function listMissingData({ parcel }: FoundOutcome): Property['missingData'] {
  return MISSING_DATA_KINDS.filter((kind) => parcel.missingData.includes(kind));
}

/** The neighbors' names and their consent belong to the lot that they adjoin. */
function clearNeighbors(property: Property): Property {
  return property.parcel ? { ...property, recipientEdits: [], isLetterConfirmed: false } : property;
}

/** Buildings are added once, so that one the user removed or corrected does not come back. */
function repeatCountyLot(property: Property, outcome: FoundOutcome): Property {
  const { origin, parcel: saved, site } = property;
  if (!origin || !saved || !site.lot) return property;
  const county = projectCountySite(origin, outcome);
  const record = createParcelRecord(outcome);
  return {
    ...property,
    site: completeSite(site, site.lot, saved.hasBuildings ? { ...county, buildings: [] } : county),
    parcel: {
      ...record,
      ...(saved.hasBuildings && { hasBuildings: true, buildingCredit: saved.buildingCredit }),
      streetCredit: record.streetCredit ?? saved.streetCredit,
    },
    missingData: listMissingData(outcome).filter((kind) => property.missingData.includes(kind)),
  };
}

function applyCountyLot(job: Job, outcome: FoundOutcome): LookupChange {
  if (hasCountyLot(job.property, outcome)) {
    return {
      job: { ...job, property: repeatCountyLot(job.property, outcome) },
      needsPlacement: false,
    };
  }
  const county = projectCountySite(getParcelOrigin(outcome.parcel), outcome);
  const { plan, isCertain } = placePlan(job, county);
  const property = {
    ...clearNeighbors(job.property),
    origin: county.origin,
    parcel: createParcelRecord(outcome),
    missingData: listMissingData(outcome),
  };
  return {
    job: replacePlan({ ...job, property }, isCertain ? finishPlacement(plan) : plan),
    needsPlacement: !isCertain && listDrawnPoints(plan).length > 0,
  };
}

function removeCountyLot(property: Property): Property {
  if (!property.parcel) return property;
  return {
    ...clearNeighbors(property),
    origin: null,
    parcel: null,
    site: removeCountySite(property.site),
  };
}

/** Applies `outcome` to the job's own property. What the lookup did not obtain is kept. */
export function applyLookup(job: Job, outcome: LookupOutcome): LookupChange {
  const city = outcome.status === 'uncovered' ? null : (outcome.city ?? job.property.city);
  const property = { ...job.property, addressText: outcome.addressText, city };
  if (outcome.status === 'found') return applyCountyLot({ ...job, property }, outcome);

  const isLotWrong = outcome.status === 'rejected' || outcome.status === 'uncovered';
  const result = isLotWrong ? removeCountyLot(property) : property;
  const pendingData: Property['missingData'] = outcome.status === 'failed' ? ['lot'] : [];
  const missingData = result.parcel ? result.missingData : pendingData;
  return { job: { ...job, property: { ...result, missingData } }, needsPlacement: false };
}

/** Replaces the whole property with that of `outcome`. The fence is kept, for the user to place. */
export function applyLookupAtAnotherProperty(job: Job, outcome: LookupOutcome): LookupChange {
  const { lot, structures } = job.property.site;
  // The previous lot and house only position the fence. The new lot's own take their place.
  const guide = { ...EMPTY_PROPERTY, site: { ...EMPTY_PROPERTY.site, lot, structures } };
  const { fence } = applyLookup({ ...job, property: guide }, outcome).job;
  const { property } = applyLookup({ ...job, property: EMPTY_PROPERTY }, outcome).job;
  const movedJob = { ...job, fence, property };
  return {
    job: movedJob,
    needsPlacement: outcome.status === 'found' && listPosts(getPlan(movedJob)).length > 0,
  };
}

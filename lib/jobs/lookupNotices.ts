// What the user is told before and after a lookup changes a saved job.
import type { LookupRequest } from '@/lib/api/types';
import { getPlan, type Job } from '@/lib/model/job';
import type { Property } from '@/lib/model/property';
import { listPosts } from '@/lib/plan/segments';
import { findHouse, STRUCTURE_NAMES } from '@/lib/site/structures';
import { formatCount, formatList } from '@/lib/text/format';

import { clearClient } from './copies';

function countLost<Item>(
  items: readonly Item[],
  keptItems: readonly Item[],
  noun: string,
): string | false {
  const lostCount = items.length - keptItems.length;
  return lostCount > 0 && formatCount(lostCount, noun);
}

function listPropertyAnswers(property: Property): unknown[] {
  const { isReplacement, isRemovingFence, isFenceOwnershipKnown, isNextToWater } = property;
  return [
    isReplacement,
    isRemovingFence,
    isFenceOwnershipKnown,
    isNextToWater,
    ...Object.values(property.answers),
  ].filter((answer) => answer !== null);
}

/** Names what `before` holds and `after` does not, in the user's words. */
export function listPropertyLosses(before: Property, after: Property): string[] {
  const { site } = before;
  const keptIds = new Set(after.site.structures.map(({ id }) => id));
  const lostKinds = new Set(
    site.structures.filter(({ id }) => !keptIds.has(id)).map(({ kind }) => kind),
  );
  const isLotLost =
    site.lot &&
    (!after.site.lot || (after.origin !== before.origin && after.site.lot.source === 'county'));
  return [
    isLotLost && 'the lot lines',
    ...[...lostKinds].map((kind) => `the ${STRUCTURE_NAMES[kind].toLowerCase()}`),
    countLost(site.easements, after.site.easements, 'easement'),
    countLost(site.trees, after.site.trees, 'tree'),
    countLost(site.notes, after.site.notes, 'note'),
    site.survey && !after.site.survey && 'your survey',
    before.city && before.city.id !== after.city?.id && `the rules of ${before.city.name}`,
    countLost(Object.keys(before.limits), Object.keys(after.limits), 'entered limit'),
    countLost(before.recipientEdits, after.recipientEdits, 'neighbor'),
    before.isLetterConfirmed && !after.isLetterConfirmed && 'the neighbors’ consent',
    countLost(listPropertyAnswers(before), listPropertyAnswers(after), 'answer'),
  ].filter((loss) => typeof loss === 'string');
}

/** Names what `clearClient` would remove. Empty only if it would remove nothing. */
export function listClientData(job: Job): string[] {
  const { name, people, documents } = job;
  const cleared = clearClient(job);
  const names = [
    ...[people.owner, people.tenant].map(
      (person) => person.name.trim() && `${person.name.trim()}’s details`,
    ),
    name.trim() && `the name “${name.trim()}”`,
    documents.editedLetter && 'your letter',
    countLost(documents.photos, [], 'photo'),
    countLost(documents.attachments, [], 'attachment'),
    documents.cityForm && 'the filled-in form',
    documents.quote && 'the quote',
  ].filter((item): item is string => typeof item === 'string' && item !== '');
  const isUnchanged =
    JSON.stringify([people, documents]) === JSON.stringify([cleared.people, cleared.documents]);
  return names.length > 0 || isUnchanged ? names : ['the applicant’s details'];
}

/** Says what a lookup did to the job's plan. */
export function describeLookupChange(before: Job, after: Job): string {
  const [previousHouse, house] = [before, after].map((job) => findHouse(job.property.site));
  const isHouseReplaced =
    previousHouse?.source === 'user' && house && house.id !== previousHouse.id;
  const houseNote = isHouseReplaced ? ' The house on file replaces yours.' : '';
  if (after.property.origin && after.property.origin !== before.property.origin) {
    const hasFence = listPosts(getPlan(after)).length > 0;
    return (hasFence ? 'Your fence is placed.' : 'The lot is loaded.') + houseNote;
  }
  if (before.property.parcel && !after.property.parcel) return 'The lot lines are removed.';
  const missingText = describeMissingData(after.property);
  if (missingText) return missingText + houseNote;
  return (after.property.parcel ? 'The lot is up to date.' : 'The address is saved.') + houseNote;
}

/** Says what the last lookup failed to load, or null if nothing is missing. */
export function describeMissingData({ missingData }: Property): string | null {
  if (missingData.length === 0) return null;
  if (missingData.includes('lot')) return 'Your lot isn’t loaded yet.';
  return `The ${formatList(missingData)} didn’t load.`;
}

/** The request that gives the job's lot again. */
export function getRepeatRequest({ addressText, parcel }: Property): LookupRequest {
  return parcel?.chosenLotRequest ?? { address: addressText };
}

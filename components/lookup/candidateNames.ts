import type { ParcelCandidate } from '@/lib/api/types';
import { listPlainWords } from '@/lib/text/address';
import { formatNumber } from '@/lib/text/format';

export type CandidateName = { title: string; detail?: string; mapLabel: string };

function getHouseNumber({ siteAddress }: ParcelCandidate): string {
  return siteAddress?.match(/^\d+/)?.[0] ?? '';
}

/** The house number and the first word of the street. */
function getAddressKey({ siteAddress }: ParcelCandidate): string {
  return listPlainWords(siteAddress ?? '')
    .slice(0, 2)
    .join(' ');
}

/** Lots that share a house number on one street are numbered, and show their parcel number and area. */
export function getCandidateName(
  candidate: ParcelCandidate,
  candidates: ParcelCandidate[],
): CandidateName {
  const { siteAddress, parcelId, areaSquareFeet } = candidate;
  const houseNumber = getHouseNumber(candidate);
  const title = siteAddress ?? 'No address on file';
  const sameAddressCandidates = candidates.filter(
    (other) => getAddressKey(other) === getAddressKey(candidate),
  );
  if (sameAddressCandidates.length === 1) return { title, mapLabel: houseNumber };
  const suffix = `(${sameAddressCandidates.indexOf(candidate) + 1})`;
  const facts = [
    parcelId && `Parcel ${parcelId}`,
    areaSquareFeet && `${formatNumber(areaSquareFeet, 0)} sq ft`,
  ];
  return {
    title: `${title} ${suffix}`,
    detail: facts.filter(Boolean).join(' · ') || undefined,
    mapLabel: `${houseNumber} ${suffix}`.trim(),
  };
}

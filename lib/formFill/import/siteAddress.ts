// Which blank asks for the site's address, when none says so.
import type { FormKind } from './formKind';
import type { Reading } from './meanings';
import { hasNamed } from './parties';
import { parseLabel } from './vocabulary';

/** Whether a label that is not an address's, or that has no blank, may ask for the site. */
function mayAskForSite(
  { page }: Reading,
  readings: Reading[],
  { isAssociation }: FormKind,
): boolean {
  return (
    page.headings.some(
      ({ text }) => /address.*:$/i.test(text) && parseLabel(text)?.party === 'site',
    ) ||
    readings.some(({ blank, attribute, valueKey }) =>
      attribute
        ? attribute === 'location' && !isAssociation
        : !valueKey && /(?<!mail )address|site\b/i.test(blank.label?.text ?? ''),
    )
  );
}

/** Where the form asks for one address apart from the contractor's, it needs the site's. */
function assignOnlyAddress(readings: Reading[], formKind: FormKind): Reading[] {
  const [first, ...others] = readings.filter(
    ({ party, attribute }) =>
      attribute?.endsWith('address') && party !== 'contractor' && party !== 'other',
  );
  if (first?.attribute !== 'address' || !first.partySource) return readings;
  const isOnlyAddress = others.every(
    ({ party, page }) => party === first.party && page !== first.page,
  );
  if (!isOnlyAddress || mayAskForSite(first, readings, formKind)) return readings;
  return readings.map((reading) =>
    reading.party === first.party && /^(address|city|state|zip)/.test(reading.attribute ?? '')
      ? { ...reading, party: 'site' }
      : reading,
  );
}

/** A location means where on the lot only if another blank takes the site's address. */
function assignLocations(readings: Reading[]): Reading[] {
  const hasSiteAddress = hasNamed(readings, 'site', 'address');
  return readings.map((reading) => {
    const { blank, page, section, attribute, valueKey } = reading;
    if (attribute === 'location')
      return hasSiteAddress
        ? { blank, page, section, valueKey: 'fence_location', isBare: true }
        : { ...reading, attribute: 'address' };
    return valueKey === 'fence_location' && !hasSiteAddress ? { blank, page, section } : reading;
  });
}

export function assignSiteAddress(readings: Reading[], formKind: FormKind): Reading[] {
  return assignLocations(assignOnlyAddress(readings, formKind));
}

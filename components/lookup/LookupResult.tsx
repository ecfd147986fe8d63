import CloudOff from 'lucide-react-native/icons/cloud-off';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Signpost from 'lucide-react-native/icons/signpost';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import type { LookupRequest, LookupResponse } from '@/lib/api/types';
import type { LookupLocation } from '@/lib/jobs/lookupOutcome';

import { AddressChooser } from './AddressChooser';
import { FoundLot } from './FoundLot';
import { LookupMessage, useLookupFrame } from './LookupStep';
import { LotChooser } from './LotChooser';

export const UNAVAILABLE_TITLE = 'Lot lines and city rules aren’t available here';

type Props = {
  request: LookupRequest;
  response: LookupResponse;
  /** `location` is what is already known if `request` fails. */
  onRequest: (request: LookupRequest, location?: LookupLocation) => void;
  onRetry: () => void;
};

export function getLocation(
  typedAddress: string,
  request: LookupRequest,
  response: LookupResponse,
): LookupLocation {
  const { city, matchedAddress } = response;
  const isMatchPrinted = city && matchedAddress && request.address === typedAddress;
  return { typedAddress, addressText: isMatchPrinted ? matchedAddress : typedAddress, city };
}

/** Why the match may not be the address that was typed, or null if there is no doubt. */
function describeDoubt({
  city,
  addressChanged,
  localityDifference,
}: LookupResponse): string | null {
  if (localityDifference && localityDifference.kind !== 'postal_city') {
    return `That’s not in ${localityDifference.typedLocality}, and each city has its own rules.`;
  }
  return city && addressChanged ? 'Its number or street isn’t what you typed.' : null;
}

/** Explains a mailing address that names another city than the one that holds the lot. */
function describePostalCity({ localityDifference }: LookupResponse): string | undefined {
  if (localityDifference?.kind !== 'postal_city') return undefined;
  const { typedLocality, municipality } = localityDifference;
  return municipality
    ? `Your mail says ${typedLocality}, but the lot is in ${municipality}.`
    : `Your mail says ${typedLocality}, but the lot is outside its city limits.`;
}

export function LookupResult({ request, response, onRequest, onRetry }: Props): ReactElement {
  const { address: typedAddress, onEditAddress, onComplete, hasLot } = useLookupFrame();
  const { status, city, parcel, matchedAddress, localityDifference } = response;
  const { address } = request;
  // A lot is chosen only after its address has been confirmed.
  const [isConfirmed, setIsConfirmed] = useState(
    Boolean(request.candidateId || request.listCandidates),
  );
  const location = getLocation(typedAddress, request, response);
  const note = describePostalCity(response);
  const doubt = describeDoubt(response);

  if (doubt && matchedAddress && !isConfirmed) {
    const isOtherCity = localityDifference && localityDifference.kind !== 'postal_city';
    const typedLocation = {
      ...location,
      addressText: typedAddress,
      city: isOtherCity ? null : city,
    };
    return (
      <LookupMessage icon={Signpost} title={`Did you mean ${matchedAddress}?`} message={doubt}>
        <Button label="Yes, that’s it" onPress={() => setIsConfirmed(true)} />
        <Button label="No, fix the address" variant="secondary" onPress={onEditAddress} />
        <Button
          label="Keep mine and use the grid"
          variant="plain"
          onPress={() => onComplete({ ...typedLocation, status: 'no_lot' })}
        />
      </LookupMessage>
    );
  }

  if (status === 'matched' && parcel) {
    const { streets, streetCredit } = response;
    const chosenLotRequest = request.candidateId
      ? { address, candidateId: request.candidateId }
      : null;
    return (
      <FoundLot
        outcome={{ ...location, status: 'found', parcel, streets, streetCredit, chosenLotRequest }}
        note={note}
      />
    );
  }
  if (status === 'choose_address') {
    return (
      <AddressChooser
        candidates={response.addressCandidates}
        onChoose={(chosenAddress) => onRequest({ address: chosenAddress })}
      />
    );
  }
  if (status === 'choose_parcel' && response.parcelCandidates.length > 0) {
    return (
      <LotChooser
        candidates={response.parcelCandidates}
        streets={response.streets}
        onChoose={(candidateId) => onRequest({ address, candidateId }, location)}
        onSkip={() => onComplete({ ...location, status: 'rejected' }, { note })}
      />
    );
  }
  if (status === 'no_parcel' || status === 'uncovered') {
    const outcome = { ...location, status: status === 'uncovered' ? status : 'no_lot' } as const;
    const message = city
      ? `You still get the rules of ${city.name}.`
      : 'You still get a plan to scale, a materials list and a packet.';
    return (
      <LookupMessage
        icon={city ? MapPinOff : Grid3x3}
        title={city ? 'No lot lines on file here' : UNAVAILABLE_TITLE}
        message={note ? `${note} ${message}` : message}
      >
        {!hasLot && (
          <Button label="Enter my lot" onPress={() => onComplete(outcome, { entersLot: true })} />
        )}
        <Button
          label="Continue in grid mode"
          variant={hasLot ? 'primary' : 'plain'}
          onPress={() => onComplete(outcome)}
        />
      </LookupMessage>
    );
  }
  return (
    <LookupMessage
      icon={CloudOff}
      title={
        status === 'parcel_unavailable' ? 'The lot map isn’t answering' : 'Couldn’t load the lot'
      }
      message={`${city ? `You still get the rules of ${city.name}. ` : ''}Draw now, and load the lot later.`}
    >
      <Button label="Retry" onPress={onRetry} />
      <Button
        label="Continue in grid mode"
        variant="secondary"
        onPress={() => onComplete({ ...location, status: 'failed' }, { note })}
      />
    </LookupMessage>
  );
}

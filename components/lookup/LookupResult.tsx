import CloudOff from 'lucide-react-native/icons/cloud-off';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Signpost from 'lucide-react-native/icons/signpost';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/EmptyState';
import type { LookupRequest, LookupResponse } from '@/lib/api/types';
import type { LookupOutcome } from '@/lib/jobs/applyLookup';

import { AddressChooser } from './AddressChooser';
import { LookupMessage, LookupStep, useLookupFrame } from './LookupStep';
import { LotChooser } from './LotChooser';

export const UNAVAILABLE_TITLE = 'Lot lines and city rules aren’t available here';

type Props = {
  request: LookupRequest;
  response: LookupResponse;
  onRequest: (request: LookupRequest) => void;
  onRetry: () => void;
  onComplete: (outcome: LookupOutcome) => void;
};

function MatchedLot({ onOpen }: { onOpen: () => void }): ReactElement {
  const openLot = useEffectEvent(onOpen);
  useEffect(() => openLot(), []);
  return (
    <LookupStep>
      <LoadingState message="Opening the lot…" />
    </LookupStep>
  );
}

export function LookupResult({
  request,
  response,
  onRequest,
  onRetry,
  onComplete,
}: Props): ReactElement {
  const { onEditAddress } = useLookupFrame();
  const { status, city, parcel, matchedAddress, addressChanged } = response;
  const { address } = request;
  const isLotChosen = Boolean(request.candidateId);
  // A lot is chosen only after the changed address has been confirmed.
  const [isAddressConfirmed, setIsAddressConfirmed] = useState(isLotChosen);
  const outcome = { addressText: city && matchedAddress ? matchedAddress : address, city, parcel };
  const acceptResult = (): void => onComplete({ ...outcome, isLotChosen });

  if (city && addressChanged && !isAddressConfirmed) {
    return (
      <LookupMessage
        icon={Signpost}
        title={`Did you mean ${matchedAddress}?`}
        message="That’s the closest match, but its number or street isn’t what you typed. It could be another house."
      >
        <Button label="Yes, that’s the address" onPress={() => setIsAddressConfirmed(true)} />
        <Button label="No, fix the address" variant="secondary" onPress={onEditAddress} />
        <Button
          label="Keep mine and use the grid"
          variant="plain"
          onPress={() => onComplete({ addressText: address, city, parcel: null })}
        />
      </LookupMessage>
    );
  }

  switch (status) {
    case 'matched':
      return <MatchedLot onOpen={acceptResult} />;
    case 'choose_address':
      return (
        <AddressChooser
          candidates={response.addressCandidates}
          onChoose={(chosenAddress) => onRequest({ address: chosenAddress })}
        />
      );
    case 'choose_parcel':
      return (
        <LotChooser
          candidates={response.parcelCandidates}
          onChoose={(candidateId) => onRequest({ address, candidateId })}
          onSkip={() => onComplete({ ...outcome, isLotRejected: true })}
        />
      );
    case 'parcel_unavailable':
      return (
        <LookupMessage
          icon={CloudOff}
          title="The lot map isn’t answering"
          message={`${city?.name} is covered, but the office that keeps its lot lines can’t be reached right now.`}
        >
          <Button label="Retry" onPress={onRetry} />
          <Button
            label="Use the grid, with city rules"
            variant="secondary"
            onPress={acceptResult}
          />
        </LookupMessage>
      );
    case 'no_parcel':
      return (
        <LookupMessage
          icon={MapPinOff}
          title="No lot lines on file here"
          message={`You still get the rules on file for ${city?.name}, and you can type the lot’s width and depth.`}
        >
          <Button label="Use the grid, with city rules" onPress={acceptResult} />
        </LookupMessage>
      );
    case 'unknown':
      return (
        <LookupMessage
          icon={CloudOff}
          title="Couldn’t read the answer"
          message="A newer Cornerpost may be needed. You can go on without the lot."
        >
          <Button
            label="Continue in grid mode"
            onPress={() => onComplete({ addressText: address, city, parcel: null })}
          />
        </LookupMessage>
      );
    case 'uncovered':
      return (
        <LookupMessage
          icon={Grid3x3}
          title={UNAVAILABLE_TITLE}
          message="You can still draw to scale on the grid, get a materials list and build a packet."
        >
          <Button label="Continue in grid mode" onPress={acceptResult} />
        </LookupMessage>
      );
  }
}

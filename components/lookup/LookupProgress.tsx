import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/EmptyState';
import { useLookupQuery } from '@/lib/api/queries';
import type { LookupRequest } from '@/lib/api/types';
import type { LookupLocation } from '@/lib/jobs/lookupOutcome';
import type { City } from '@/lib/model/city';
import { useIsOnline } from '@/lib/services/useIsOnline';

import { LookupFailure } from './LookupFailure';
import { getLocation, LookupResult, UNAVAILABLE_TITLE } from './LookupResult';
import { LookupMessage, LookupStep, useLookupFrame } from './LookupStep';

type Props = {
  request: LookupRequest;
  /** What an earlier request of this lookup found. */
  knownLocation?: LookupLocation;
  onRequest: (request: LookupRequest, location?: LookupLocation) => void;
};

/** Sends `request` and shows its progress, failure or result. */
export function LookupProgress({ request, knownLocation, onRequest }: Props): ReactElement {
  const { address, onEditAddress, onComplete } = useLookupFrame();
  const isOnline = useIsOnline();
  const { data, error, isFetching, refetch } = useLookupQuery(request, isOnline);
  const retryLookup = (): void => void refetch();
  const location = (data && getLocation(address, request, data)) ??
    knownLocation ?? { typedAddress: address, addressText: address, city: null };
  const continueOnGrid = (city: City | null): void =>
    onComplete({ ...location, city, status: error?.kind === 'not_found' ? 'no_lot' : 'failed' });

  if (isFetching) {
    return (
      <LookupStep footer={<Button label="Cancel" variant="secondary" onPress={onEditAddress} />}>
        <LoadingState message="Finding the lot…" />
      </LookupStep>
    );
  }
  if (error && isOnline)
    return (
      <LookupFailure
        error={error}
        knownCity={location.city}
        onRetry={retryLookup}
        onContinue={continueOnGrid}
      />
    );
  if (data) {
    return (
      <LookupResult request={request} response={data} onRequest={onRequest} onRetry={retryLookup} />
    );
  }
  return (
    <LookupMessage
      icon={WifiOff}
      title={UNAVAILABLE_TITLE}
      message="You’re offline. Draw now, and load the lot later."
    >
      <Button label="Continue in grid mode" onPress={() => continueOnGrid(location.city)} />
      <Button label="Retry" variant="plain" onPress={retryLookup} />
    </LookupMessage>
  );
}

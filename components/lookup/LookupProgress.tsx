import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/EmptyState';
import { useLookupQuery } from '@/lib/api/queries';
import type { LookupRequest } from '@/lib/api/types';
import type { LookupOutcome } from '@/lib/jobs/applyLookup';
import type { City } from '@/lib/model/city';
import { useIsOnline } from '@/lib/services/useIsOnline';

import { LookupFailure } from './LookupFailure';
import { LookupResult, UNAVAILABLE_TITLE } from './LookupResult';
import { LookupMessage, LookupStep, useLookupFrame } from './LookupStep';

type Props = {
  request: LookupRequest;
  onRequest: (request: LookupRequest) => void;
  onComplete: (outcome: LookupOutcome) => void;
};

/** Sends `request` and shows its progress, failure or result. */
export function LookupProgress({ request, onRequest, onComplete }: Props): ReactElement {
  const { onEditAddress } = useLookupFrame();
  const isOnline = useIsOnline();
  const { data, error, isFetching, refetch } = useLookupQuery(request, isOnline);
  const retryLookup = (): void => void refetch();
  const continueOnGrid = (city: City | null): void =>
    onComplete({ addressText: request.address, city, parcel: null });

  if (isFetching) {
    return (
      <LookupStep footer={<Button label="Cancel" variant="secondary" onPress={onEditAddress} />}>
        <LoadingState message="Finding the lot and the city’s rules…" />
      </LookupStep>
    );
  }
  if (error && isOnline)
    return <LookupFailure error={error} onRetry={retryLookup} onContinue={continueOnGrid} />;
  if (data) {
    return (
      <LookupResult
        request={request}
        response={data}
        onRequest={onRequest}
        onRetry={retryLookup}
        onComplete={onComplete}
      />
    );
  }
  return (
    <LookupMessage
      icon={WifiOff}
      title={UNAVAILABLE_TITLE}
      message="You’re offline. Draw on the grid now, and look the address up later. Your fence will be kept."
    >
      <Button label="Continue in grid mode" onPress={() => continueOnGrid(null)} />
      <Button label="Retry" variant="plain" onPress={retryLookup} />
    </LookupMessage>
  );
}

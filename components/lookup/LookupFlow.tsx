import { Stack } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';

import { navigateBack } from '@/components/ui/navigateBack';
import { useBackHandler } from '@/components/ui/useBackHandler';
import type { LookupRequest } from '@/lib/api/types';
import type { LookupLocation } from '@/lib/jobs/lookupOutcome';

import { AddressForm } from './AddressForm';
import { LookupProgress } from './LookupProgress';
import { type CompleteLookup, LookupFrameContext } from './LookupStep';

type Props = {
  screenTitle: string;
  initialAddress?: string;
  /** Skips the address form. */
  initialRequest?: LookupRequest;
  /** Sent when `initialAddress` is submitted unchanged. */
  repeatRequest?: LookupRequest;
  hasLot?: boolean;
  onComplete: CompleteLookup;
  /** Shown under the address form. */
  children: ReactNode;
};

/** From a typed address to a `LookupOutcome`, for a new job and for a saved one. */
export function LookupFlow({
  screenTitle,
  initialAddress = '',
  initialRequest,
  repeatRequest,
  hasLot = false,
  onComplete,
  children,
}: Props): ReactElement {
  const [typedAddress, setTypedAddress] = useState(initialAddress);
  const [request, setRequest] = useState(initialRequest);
  const [knownLocation, setKnownLocation] = useState<LookupLocation>();
  const sendRequest = (nextRequest: LookupRequest, location?: LookupLocation): void => {
    setRequest(nextRequest);
    setKnownLocation(location);
    if (!location) setTypedAddress(nextRequest.address);
  };
  const [hasShownForm, setHasShownForm] = useState(!initialRequest);
  const editAddress = (): void => {
    setRequest(undefined);
    setHasShownForm(true);
  };
  const submitAddress = (address: string): void => {
    sendRequest((address === initialAddress && repeatRequest) || { address });
    setTypedAddress(address);
  };
  const canReturnToForm = hasShownForm && request !== undefined;
  useBackHandler(canReturnToForm, editAddress);

  return (
    <>
      {/* The iOS back swipe would skip the form and discard the typed address. */}
      <Stack.Screen options={{ gestureEnabled: !canReturnToForm }} />
      {request ? (
        <LookupFrameContext
          value={{
            screenTitle,
            address: typedAddress,
            isRepeat:
              request.candidateId !== undefined &&
              request.candidateId === repeatRequest?.candidateId,
            onEditAddress: editAddress,
            onBack: canReturnToForm ? editAddress : navigateBack,
            onComplete,
            hasLot,
          }}
        >
          <LookupProgress
            key={JSON.stringify(request)}
            request={request}
            knownLocation={knownLocation}
            onRequest={sendRequest}
          />
        </LookupFrameContext>
      ) : (
        <AddressForm
          screenTitle={screenTitle}
          initialAddress={typedAddress}
          onSubmit={submitAddress}
        >
          {children}
        </AddressForm>
      )}
    </>
  );
}

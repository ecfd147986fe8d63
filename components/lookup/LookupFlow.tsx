import { Stack } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';

import { navigateBack } from '@/components/ui/navigateBack';
import { useBackHandler } from '@/components/ui/useBackHandler';
import type { LookupRequest } from '@/lib/api/types';
import type { LookupOutcome } from '@/lib/jobs/applyLookup';

import { AddressForm } from './AddressForm';
import { LookupProgress } from './LookupProgress';
import { LookupFrameContext } from './LookupStep';

type Props = {
  screenTitle: string;
  initialAddress?: string;
  /** Skips the address form. */
  initialRequest?: LookupRequest;
  onComplete: (outcome: LookupOutcome) => void;
  /** Shown under the address form. */
  children: ReactNode;
};

/** From a typed address to a `LookupOutcome`, for a new job and for a saved one. */
export function LookupFlow({
  screenTitle,
  initialAddress = '',
  initialRequest,
  onComplete,
  children,
}: Props): ReactElement {
  const [typedAddress, setTypedAddress] = useState(initialAddress);
  const [request, setRequest] = useState(initialRequest);
  const [hasShownForm, setHasShownForm] = useState(!initialRequest);
  const editAddress = (): void => {
    setRequest(undefined);
    setHasShownForm(true);
  };
  const submitAddress = (address: string): void => {
    setTypedAddress(address);
    setRequest({ address });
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
            address: request.address,
            onEditAddress: editAddress,
            onBack: canReturnToForm ? editAddress : navigateBack,
          }}
        >
          <LookupProgress
            key={JSON.stringify(request)}
            request={request}
            onRequest={setRequest}
            onComplete={onComplete}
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

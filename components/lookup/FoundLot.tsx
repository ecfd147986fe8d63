import Mailbox from 'lucide-react-native/icons/mailbox';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/EmptyState';
import { findOtherLotAddress, type FoundOutcome } from '@/lib/jobs/lookupOutcome';
import { getStreetLine } from '@/lib/text/address';

import { LookupMessage, LookupStep, useLookupFrame } from './LookupStep';

/** Opens the lot with no further tap, unless the county lists it under another address. */
export function FoundLot({
  outcome,
  note,
}: {
  outcome: FoundOutcome;
  note?: string;
}): ReactElement {
  const { onComplete, isRepeat } = useLookupFrame();
  const lotAddress = isRepeat ? null : findOtherLotAddress(outcome);
  const openLot = (addressText: string): void => onComplete({ ...outcome, addressText }, { note });
  const openUnambiguousLot = useEffectEvent(() => lotAddress || openLot(outcome.addressText));
  useEffect(() => void openUnambiguousLot(), []);

  if (!lotAddress) {
    return (
      <LookupStep>
        <LoadingState message="Opening the lot…" />
      </LookupStep>
    );
  }
  return (
    <LookupMessage
      icon={Mailbox}
      title="Which address goes on the packet?"
      message={`The county lists this lot as ${getStreetLine(lotAddress)}.`}
    >
      {[lotAddress, outcome.addressText].map((address) => (
        <Button
          key={address}
          label={getStreetLine(address)}
          variant="secondary"
          onPress={() => openLot(address)}
        />
      ))}
    </LookupMessage>
  );
}

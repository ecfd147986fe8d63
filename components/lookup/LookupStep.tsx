import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';

import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextLink } from '@/components/ui/TextLink';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { LookupOutcome } from '@/lib/jobs/lookupOutcome';
import { useIsShort } from '@/lib/theme/hooks';

export type CompletionOptions = {
  /** A sentence to show over the plan. */
  note?: string;
  /** Goes on to the screen where the user enters the lot. */
  entersLot?: boolean;
};

export type CompleteLookup = (outcome: LookupOutcome, options?: CompletionOptions) => void;

type LookupFrame = {
  screenTitle: string;
  /** What the user typed, which a repeated request for a chosen lot need not carry. */
  address: string;
  /** The request is the one that gave the job its lot. */
  isRepeat: boolean;
  onEditAddress: () => void;
  onBack: () => void;
  onComplete: CompleteLookup;
  /** The user has already entered the job's lot. */
  hasLot: boolean;
};

/** What every step of one lookup shows around its own content. */
export const LookupFrameContext = createContext<LookupFrame | null>(null);

export function useLookupFrame(): LookupFrame {
  const frame = useContext(LookupFrameContext);
  if (!frame) throw new Error('useLookupFrame requires a LookupFrameContext provider.');
  return frame;
}

/** A step of the lookup, under the address that is being looked up. */
export function LookupStep({
  footer,
  aside,
  children,
}: {
  footer?: ReactNode;
  aside?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { screenTitle, address, onEditAddress, onBack } = useLookupFrame();
  return (
    <Screen
      header={<ScreenHeader title={screenTitle} onBack={onBack} />}
      footer={footer}
      aside={aside}
    >
      <ListCard>
        <ListRow
          icon={MapPin}
          title={address}
          trailing={
            <TextLink label="Edit" accessibilityLabel="Edit the address" onPress={onEditAddress} />
          }
        />
      </ListCard>
      {children}
    </Screen>
  );
}

type MessageProps = { icon: LucideIcon; title: string; message: string; children: ReactNode };

/** A step that explains a result. `children` are the ways to go on. */
export function LookupMessage({ icon, title, message, children }: MessageProps): ReactElement {
  // In a short window a footer of three buttons would cover the message, so they scroll with it.
  const isShort = useIsShort();
  useAnnouncement(title);
  return (
    <LookupStep footer={!isShort && children}>
      <EmptyState icon={icon} title={title} message={message}>
        {isShort && children}
      </EmptyState>
    </LookupStep>
  );
}

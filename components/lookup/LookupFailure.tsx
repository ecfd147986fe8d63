import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import type { ApiError, FailureKind } from '@/lib/api/client';
import type { City } from '@/lib/model/city';

import { CityChooser } from './CityChooser';
import { LookupMessage, useLookupFrame } from './LookupStep';

const MESSAGES: Record<FailureKind, { icon: LucideIcon; title: string; message?: string }> = {
  not_found: {
    icon: SearchX,
    title: 'Address not found',
    message: 'Some real homes aren’t listed.',
  },
  timeout: {
    icon: Hourglass,
    title: 'The lookup is taking too long',
    message: 'A second try often works.',
  },
  unreachable: {
    icon: CloudOff,
    title: 'The lookup isn’t answering',
    message: 'Check your connection, or try again in a moment.',
  },
  unreadable: {
    icon: CircleAlert,
    title: 'The lookup didn’t work',
    message: 'If this keeps happening, update Cornerpost.',
  },
  refused: { icon: CircleAlert, title: 'Couldn’t look that up' },
};

type Props = {
  error: ApiError;
  knownCity: City | null;
  onRetry: () => void;
  onContinue: (city: City | null) => void;
};

export function LookupFailure({ error, knownCity, onRetry, onContinue }: Props): ReactElement {
  const { onEditAddress } = useLookupFrame();
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  if (isChoosingCity)
    return <CityChooser onChoose={onContinue} onBack={() => setIsChoosingCity(false)} />;

  const { icon, title, message } = MESSAGES[error.kind];
  const hasServerCause = error.kind === 'not_found' || error.kind === 'refused';
  const sentences = [hasServerCause && error.userMessage, message].filter(Boolean);
  return (
    <LookupMessage icon={icon} title={title} message={sentences.join(' ')}>
      {error.kind === 'not_found' ? (
        <Button label="Fix the address" onPress={onEditAddress} />
      ) : (
        <Button label="Retry" onPress={onRetry} />
      )}
      {!knownCity && (
        <Button
          label="Choose my city"
          variant="secondary"
          onPress={() => setIsChoosingCity(true)}
        />
      )}
      <Button label="Continue in grid mode" variant="plain" onPress={() => onContinue(knownCity)} />
    </LookupMessage>
  );
}

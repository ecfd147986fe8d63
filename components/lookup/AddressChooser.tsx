import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { LookupResponse } from '@/lib/api/types';
import { getStreetLine, listAddressLines } from '@/lib/text/address';

import { LookupStep } from './LookupStep';

const TITLE = 'Which address is yours?';

type Props = {
  candidates: LookupResponse['addressCandidates'];
  onChoose: (address: string) => void;
};

function describeCandidate(address: string, cityName: string | null): string {
  const locality = listAddressLines(address).slice(1).join(', ');
  return `${locality}\n${cityName ? `Rules of ${cityName}` : 'No lot lines or rules'}`;
}

export function AddressChooser({ candidates, onChoose }: Props): ReactElement {
  useAnnouncement(TITLE);
  return (
    <LookupStep>
      <Text role="heading" variant="title">
        {TITLE}
      </Text>
      <ListCard>
        {candidates.map(({ matchedAddress, cityName }) => (
          <ListRow
            key={matchedAddress}
            title={getStreetLine(matchedAddress)}
            detail={describeCandidate(matchedAddress, cityName)}
            onPress={() => onChoose(matchedAddress)}
          />
        ))}
      </ListCard>
    </LookupStep>
  );
}

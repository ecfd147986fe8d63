import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { LookupResponse } from '@/lib/api/types';
import { SPACING } from '@/lib/theme/tokens';

import { LookupStep } from './LookupStep';

const TITLE = 'Which address is yours?';

type Props = {
  candidates: LookupResponse['addressCandidates'];
  onChoose: (address: string) => void;
};

export function AddressChooser({ candidates, onChoose }: Props): ReactElement {
  useAnnouncement(TITLE);
  return (
    <LookupStep>
      <Column gap="xs" style={{ paddingTop: SPACING.md }}>
        <Text role="heading" variant="title">
          {TITLE}
        </Text>
        <Text color="textMuted">More than one place matches what you typed.</Text>
      </Column>
      <ListCard>
        {candidates.map(({ matchedAddress, cityName }) => (
          <ListRow
            key={matchedAddress}
            title={matchedAddress}
            detail={cityName ? `Lot lines and rules of ${cityName}` : 'No lot lines or rules'}
            onPress={() => onChoose(matchedAddress)}
          />
        ))}
      </ListCard>
    </LookupStep>
  );
}

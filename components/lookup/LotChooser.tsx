import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { LookupResponse, ParcelCandidate } from '@/lib/api/types';
import { useIsWide } from '@/lib/theme/hooks';

import { CandidateMap } from './CandidateMap';
import { getCandidateName } from './candidateNames';
import { LookupStep } from './LookupStep';

const TITLE = 'Which lot is yours?';

type Props = {
  candidates: ParcelCandidate[];
  streets: LookupResponse['streets'];
  onChoose: (candidateId: string) => void;
  onSkip: () => void;
};

export function LotChooser({ candidates, streets, onChoose, onSkip }: Props): ReactElement {
  const isWide = useIsWide();
  const [selection, setSelection] = useState<ParcelCandidate | null>(null);
  const selectionName = selection?.siteAddress
    ? getCandidateName(selection, candidates).title
    : 'this lot';
  useAnnouncement(selection ? `Selected ${selectionName}` : TITLE);
  const map = (
    <CandidateMap
      candidates={candidates}
      streets={streets}
      selection={selection}
      onSelect={setSelection}
    />
  );
  const footer = (
    <Row gap="sm" isWrapping>
      <Button
        label={`Use ${selectionName}`}
        isDisabled={!selection}
        onPress={() => selection && onChoose(selection.candidateId)}
        style={styles.action}
      />
      <Button label="None of these" variant="plain" onPress={onSkip} style={styles.action} />
    </Row>
  );
  return (
    <LookupStep footer={footer} aside={map}>
      <Text role="heading" variant="title">
        {TITLE}
      </Text>
      {!isWide && map}
      <ListCard>
        {candidates.map((candidate) => (
          <ListRow
            key={candidate.candidateId}
            icon={candidate === selection ? CircleCheck : Circle}
            title={getCandidateName(candidate, candidates).title}
            detail={getCandidateName(candidate, candidates).detail}
            trailing={null}
            isSelected={candidate === selection}
            onPress={() => setSelection(candidate)}
          />
        ))}
      </ListCard>
    </LookupStep>
  );
}

// The actions share a row in landscape, where height is scarce.
const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 260 } });

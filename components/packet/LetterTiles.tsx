import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { ListCard } from '@/components/ui/Card';
import { DrawingView } from '@/components/ui/DrawingView';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getPlan, type Job } from '@/lib/model/job';
import { drawLetterPlan } from '@/lib/packet/letter/letterPlan';
import { getRecipientTitle, listLetterCopies } from '@/lib/packet/letter/recipients';
import { useColors } from '@/lib/theme/hooks';

import { TextLines } from './SectionIllustration';
import { Tile, TileGrid } from './Tile';

const PLAN_SIZE = { width: 130, height: 136 };

type Props = { job: Job; selectedId: string; onSelect: (recipientId: string) => void };

export function LetterTiles({ job, selectedId, onSelect }: Props): ReactElement {
  const colors = useColors();
  return (
    <>
      <Text variant="caption" color="textMuted">
        Each letter is its own PDF, about the fence along that lot.
      </Text>
      <Column role="radiogroup" aria-label="The letter to build">
        <TileGrid>
          {listLetterCopies(job).map((recipient) => (
            <Tile
              key={recipient.id}
              role="radio"
              title={getRecipientTitle(recipient)}
              label={getRecipientTitle(recipient)}
              isChecked={recipient.id === selectedId}
              onPress={() => onSelect(recipient.id)}
            >
              <TextLines count={2} />
              <DrawingView
                drawing={drawLetterPlan(getPlan(job), recipient.lot, {
                  ...PLAN_SIZE,
                  palette: colors,
                })}
              />
            </Tile>
          ))}
        </TileGrid>
      </Column>
      <ListCard>
        <ListRow
          title="Message and neighbors"
          icon={Pencil}
          onPress={() => router.navigate(getJobHref(job.id, 'letter'))}
        />
      </ListCard>
    </>
  );
}

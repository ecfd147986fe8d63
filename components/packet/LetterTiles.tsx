import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { ListCard } from '@/components/ui/Card';
import { DrawingView } from '@/components/ui/DrawingView';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Drawing } from '@/lib/drawing/shapes';
import { getPlan, type Job } from '@/lib/model/job';
import { drawLetterPlan } from '@/lib/packet/letter/letterPlan';
import {
  getRecipientTitle,
  listLetterCopies,
  type Recipient,
} from '@/lib/packet/letter/recipients';
import { useColors } from '@/lib/theme/hooks';

import { TextLines } from './SectionIllustration';
import { Tile, TileGrid } from './Tile';

const PLAN_SIZE = { width: 130, height: 148 };

type Props = { job: Job; selectedId: string; onSelect: (recipientId: string) => void };

export function LetterTiles({ job, selectedId, onSelect }: Props): ReactElement {
  const colors = useColors();
  // The plan's labels address the neighbor, and are too small to read here.
  const drawThumbnail = ({ lot }: Recipient): Drawing => {
    const drawing = drawLetterPlan(getPlan(job), lot, { ...PLAN_SIZE, palette: colors });
    return { ...drawing, shapes: drawing.shapes.filter(({ kind }) => kind !== 'text') };
  };
  return (
    <>
      <Text variant="caption" color="textMuted">
        Each letter is its own PDF.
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
              <TextLines count={1} />
              <DrawingView drawing={drawThumbnail(recipient)} />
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

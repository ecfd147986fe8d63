import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { saveQuantity } from '@/lib/jobs/takeoffEdits';
import { type Prices, priceTakeoff } from '@/lib/materials/pricing';
import type { Takeoff } from '@/lib/materials/takeoff';
import type { Job } from '@/lib/model/job';

import { ElevationCard } from './ElevationCard';
import { EstimateSection } from './EstimateSection';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';
import { SettingsSheet } from './SettingsSheet';

type Props = { job: Job; takeoff: Takeoff; prices: Prices; onEditPrices: () => void };
type OpenSheet = { kind: 'settings' } | { kind: 'line'; lineId: string };

export function MaterialList({ job, takeoff, prices, onEditPrices }: Props): ReactElement {
  const [sheet, setSheet] = useState<OpenSheet>();
  const closeSheet = (): void => setSheet(undefined);
  const estimate = priceTakeoff(takeoff, prices);
  const editedLine = sheet?.kind === 'line' && takeoff.lines.find(({ id }) => id === sheet.lineId);
  return (
    <>
      <ElevationCard job={job} summaryText={takeoff.summaryText} />
      <Row gap="sm" isWrapping>
        <Button
          label="Settings"
          icon={SlidersHorizontal}
          variant="secondary"
          isCompact
          onPress={() => setSheet({ kind: 'settings' })}
          style={styles.button}
        />
        <Button
          label="Prices"
          icon={Tag}
          variant="secondary"
          isCompact
          onPress={onEditPrices}
          style={styles.button}
        />
      </Row>
      {takeoff.groups.map(({ title, lines }) => (
        <Section key={title} title={title}>
          <ListCard>
            {lines.map((line) => (
              <LineRow
                key={line.id}
                line={line}
                cost={estimate.costByLineId[line.id]}
                onEdit={() => setSheet({ kind: 'line', lineId: line.id })}
                onReset={() => saveQuantity(job.id, line, line.computedQuantity)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      <EstimateSection estimate={estimate} onEditPrices={onEditPrices} />
      <Text variant="caption" color="textMuted" isCentered>
        Assumes level ground. Measure before you order.
      </Text>

      {sheet?.kind === 'settings' && <SettingsSheet job={job} onClose={closeSheet} />}
      {editedLine && (
        <LineSheet jobId={job.id} line={editedLine} prices={prices} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });

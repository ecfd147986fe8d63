import Contact from 'lucide-react-native/icons/contact';
import Fence from 'lucide-react-native/icons/fence';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Receipt from 'lucide-react-native/icons/receipt';
import Share from 'lucide-react-native/icons/share';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactElement, useState } from 'react';

import { PlanThumbnail } from '@/components/plan/PlanThumbnail';
import { Button } from '@/components/ui/Button';
import { Card, ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { getJobContents } from '@/lib/jobs/archive/writeArchive';
import { getJobSubtitle } from '@/lib/jobs/listing';
import { getJobTitle, getPlan, type Job } from '@/lib/model/job';
import { computeTotals } from '@/lib/plan/layout';
import { formatCount, formatLength } from '@/lib/text/format';

import { ExportScreen } from './ExportScreen';

const TEXTS = {
  progressTitle: 'Packing your job',
  readyTitle: 'Ready to send',
  readyMessage: 'To open it, choose Import in Cornerpost.',
};

function describeFiles({ property, documents: { photos, attachments, cityForm } }: Job): string {
  return [
    property.site.survey && 'Survey',
    cityForm && 'City form',
    photos.length > 0 && formatCount(photos.length, 'photo'),
    attachments.length > 0 && formatCount(attachments.length, 'attachment'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function SendJobScreen({ job }: { job: Job }): ReactElement {
  const [includesCosts, setIncludesCosts] = useState(false);
  const { quote } = job.documents;
  const filesText = describeFiles(job);
  return (
    <ExportScreen
      title="Send job"
      texts={TEXTS}
      getContents={() => getJobContents(job, { includesCosts })}
      renderFooter={(startExport) => <Button label="Send" icon={Share} onPress={startExport} />}
    >
      <Card>
        <Row gap="md">
          <PlanThumbnail plan={getPlan(job)} size={88} />
          <Column gap="xs" isFlexible>
            <Text role="heading" variant="heading">
              {getJobTitle(job)}
            </Text>
            <Text variant="caption" color="textMuted">
              {getJobSubtitle(job)}
            </Text>
          </Column>
        </Row>
      </Card>
      <Section title="For Cornerpost on another device">
        <ListCard>
          <ListRow
            icon={Fence}
            title="Plan and lot"
            detail={`${formatLength(computeTotals(getPlan(job)).lengthFt)} of fence`}
          />
          <ListRow icon={Contact} title="Names and contacts" />
          {filesText !== '' && <ListRow icon={Paperclip} title="Files" detail={filesText} />}
          {quote && <ListRow icon={Receipt} title="Quote" detail="What the client pays" />}
          {quote?.costs && (
            <SwitchRow
              icon={Wallet}
              title="Costs and markup"
              detail={includesCosts ? 'Anyone with the file can see them' : 'Left out'}
              value={includesCosts}
              onChange={setIncludesCosts}
            />
          )}
        </ListCard>
      </Section>
    </ExportScreen>
  );
}

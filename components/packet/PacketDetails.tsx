import { router } from 'expo-router';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Eye from 'lucide-react-native/icons/eye';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { ApplicantRow } from '@/components/permit/applicant/ApplicantRow';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { setFinishedSideOut, setPricesIncluded } from '@/lib/jobs/documentEdits';
import { hasFinishedSide } from '@/lib/model/catalog';
import { getPlan, type Job } from '@/lib/model/job';
import { isSectionEnabled } from '@/lib/model/sections';
import type { DocumentKind } from '@/lib/packet/documentKinds';
import { listNewStyles } from '@/lib/plan/segments';

type Props = { job: Job; kind: DocumentKind };

export function PacketDetails({ job, kind }: Props): ReactElement {
  const showsRails = listNewStyles(getPlan(job)).some(hasFinishedSide);
  return (
    <Section title="Details">
      <ListCard>
        <ApplicantRow job={job} />
        {kind !== 'neighbor' && job.documents.attachments.length === 0 && (
          <ListRow
            title="Attach a file"
            icon={Paperclip}
            onPress={() => router.navigate(getJobHref(job.id, 'attachments'))}
          />
        )}
        {showsRails && (
          <SwitchRow
            title="Finished side out"
            icon={Eye}
            detail="Toward the neighbors"
            value={job.fence.isFinishedSideOut}
            onChange={(isFinishedSideOut) => setFinishedSideOut(job.id, isFinishedSideOut)}
          />
        )}
        {kind === 'everything' && isSectionEnabled(job, 'materials') && (
          <SwitchRow
            title="Show prices"
            icon={DollarSign}
            detail="On the materials list"
            value={job.documents.includesPrices}
            onChange={(includesPrices) => setPricesIncluded(job.id, includesPrices)}
          />
        )}
      </ListCard>
    </Section>
  );
}

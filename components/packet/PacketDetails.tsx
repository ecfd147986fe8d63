import { router } from 'expo-router';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Eye from 'lucide-react-native/icons/eye';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { PRICES } from '@/lib/jobs/prices';
import { updateJobPart } from '@/lib/jobs/store';
import { priceTakeoff } from '@/lib/materials/pricing';
import { calculateTakeoff } from '@/lib/materials/takeoff';
import { getMaterial } from '@/lib/model/catalog';
import { getPlan, type Job } from '@/lib/model/job';
import { getDefaultStyle } from '@/lib/model/plan';
import { isSectionEnabled } from '@/lib/model/sections';
import { listParties } from '@/lib/permit/parties';
import { usePreference } from '@/lib/storage/preferences';

export function PacketDetails({ job }: { job: Job }): ReactElement {
  const { hasPrices } = priceTakeoff(
    calculateTakeoff(getPlan(job), job.fence.takeoffInputs),
    usePreference(PRICES),
  );
  const names = listParties(job).map(({ contact }) => contact.name);
  return (
    <Section title="Details">
      <ListCard>
        <ListRow
          title="Owner and contractor"
          icon={UserRound}
          detail={names.join(' · ') || 'For the cover, plot plan and letter'}
          onPress={() => router.navigate(getJobHref(job.id, 'applicant'))}
        />
        {getMaterial(getDefaultStyle(getPlan(job)).materialId).hasFinishedSide &&
          isSectionEnabled(job, 'elevations') && (
            <SwitchRow
              title="Finished side faces out"
              icon={Eye}
              detail="Stated on the elevations"
              value={job.fence.isFinishedSideOut}
              onChange={(isFinishedSideOut) =>
                updateJobPart(job.id, 'fence', () => ({ isFinishedSideOut }))
              }
            />
          )}
        {isSectionEnabled(job, 'materials') && (
          <SwitchRow
            title="Show prices"
            icon={DollarSign}
            detail={hasPrices ? 'On the materials list' : 'None entered yet'}
            value={job.documents.includesPrices}
            onChange={(includesPrices) =>
              updateJobPart(job.id, 'documents', () => ({ includesPrices }))
            }
          />
        )}
      </ListCard>
    </Section>
  );
}

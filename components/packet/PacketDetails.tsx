import { router } from 'expo-router';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import Eye from 'lucide-react-native/icons/eye';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { PRICES } from '@/components/materials/pricePreference';
import { getJobHref } from '@/components/navigation/routes';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import type { Job } from '@/lib/jobs/schema';
import { getMaterial } from '@/lib/materials/catalog';
import { priceTakeoff } from '@/lib/materials/pricing';
import { calculateTakeoff } from '@/lib/materials/takeoff';
import { updatePacket } from '@/lib/packet/packetEdits';
import { listParties } from '@/lib/packet/parties';
import { isSectionEnabled } from '@/lib/packet/sectionList';
import { usePreference } from '@/lib/storage/preferences';

import { SwitchRow } from './SwitchRow';

export function PacketDetails({ job }: { job: Job }): ReactElement {
  const { hasPrices } = priceTakeoff(
    calculateTakeoff(job.plan, job.takeoffInputs),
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
        {getMaterial(job.plan.materialId).hasFinishedSide &&
          isSectionEnabled(job, 'elevations') && (
            <SwitchRow
              title="Finished side faces out"
              icon={Eye}
              detail="Stated on the elevations"
              value={job.packet.isFinishedSideOut}
              onChange={(isFinishedSideOut) => updatePacket(job.id, () => ({ isFinishedSideOut }))}
            />
          )}
        {isSectionEnabled(job, 'materials') && (
          <SwitchRow
            title="Show prices"
            icon={DollarSign}
            detail={hasPrices ? 'On the materials list' : 'None entered yet'}
            value={job.packet.includesPrices}
            onChange={(includesPrices) => updatePacket(job.id, () => ({ includesPrices }))}
          />
        )}
      </ListCard>
    </Section>
  );
}

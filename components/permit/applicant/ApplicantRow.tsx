import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { ListRow } from '@/components/ui/ListRow';
import type { Job } from '@/lib/model/job';
import { listParties } from '@/lib/permit/contacts';

/** Names the people on `job`, and opens their screen. */
export function ApplicantRow({ job }: { job: Job }): ReactElement {
  const names = listParties(job).map(({ contact }) => contact.name);
  return (
    <ListRow
      title="Owner and contractor"
      icon={UserRound}
      detail={names.join(' · ') || 'Not entered yet'}
      onPress={() => router.navigate(getJobHref(job.id, 'applicant'))}
    />
  );
}

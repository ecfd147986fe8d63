import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Fence from 'lucide-react-native/icons/fence';
import FileIcon from 'lucide-react-native/icons/file';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import Package from 'lucide-react-native/icons/package';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';

import { getJobHref, type JobScreenName } from '@/components/navigation/routes';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { setSectionEnabled } from '@/lib/jobs/documentEdits';
import type { SectionId } from '@/lib/model/documents';
import type { Job } from '@/lib/model/job';
import { isSectionEnabled, SECTION_TITLES } from '@/lib/model/sections';
import { listRecipients } from '@/lib/packet/letter/recipients';
import { getSelectedCityForm } from '@/lib/permit/formSelection';
import { formatCount } from '@/lib/text/format';

const ICONS: Record<SectionId, LucideIcon> = {
  cover: FileIcon,
  permitForm: ClipboardPen,
  plotPlan: MapIcon,
  elevations: Fence,
  ordinanceCheck: ListChecks,
  materials: Package,
  neighborLetter: Mail,
  photos: Camera,
  attachments: Paperclip,
};

type SectionSummary = { detail?: string; screenName?: JobScreenName; actionLabel?: string };

function summarizeFiles(count: number, noun: string): SectionSummary {
  return count === 0
    ? { detail: 'None yet', actionLabel: 'Add' }
    : { detail: formatCount(count, noun) };
}

function summarizeSection(job: Job, sectionId: SectionId): SectionSummary {
  switch (sectionId) {
    case 'permitForm':
      return {
        detail: getSelectedCityForm(job) ? 'The city’s own form' : 'Our application page',
        screenName: 'permit-form',
      };
    case 'plotPlan':
      return { detail: 'Drawn to scale' };
    case 'neighborLetter': {
      const count = listRecipients(job).filter((recipient) => recipient.isIncluded).length;
      return {
        detail: count === 0 ? 'One blank copy' : formatCount(count, 'neighbor'),
        screenName: 'letter',
      };
    }
    case 'photos':
      return { ...summarizeFiles(job.documents.photos.length, 'photo'), screenName: 'photos' };
    case 'attachments':
      return {
        ...summarizeFiles(job.documents.attachments.length, 'PDF'),
        screenName: 'attachments',
      };
    default:
      return {};
  }
}

export function SectionRow({ job, sectionId }: { job: Job; sectionId: SectionId }): ReactElement {
  const { detail, screenName, actionLabel = 'Edit' } = summarizeSection(job, sectionId);
  return (
    <SwitchRow
      title={SECTION_TITLES[sectionId]}
      icon={ICONS[sectionId]}
      detail={detail}
      action={
        screenName && {
          label: actionLabel,
          onPress: () => router.navigate(getJobHref(job.id, screenName)),
        }
      }
      value={isSectionEnabled(job, sectionId)}
      onChange={(isEnabled) => setSectionEnabled(job.id, sectionId, isEnabled)}
    />
  );
}

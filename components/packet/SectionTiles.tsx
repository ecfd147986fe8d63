import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';

import { getJobHref, type JobScreenName } from '@/components/navigation/routes';
import { setSectionEnabled } from '@/lib/jobs/documentEdits';
import type { SectionId } from '@/lib/model/documents';
import type { Job } from '@/lib/model/job';
import { isSectionEnabled, SECTION_TITLES } from '@/lib/model/sections';
import { listLetterCopies } from '@/lib/packet/letter/recipients';
import { getSelectedCityForm } from '@/lib/permit/formSelection';
import { formatCount } from '@/lib/text/format';

import { SectionIllustration } from './SectionIllustration';
import { AddTile, Tile, TileGrid } from './Tile';

function summarizeSection(job: Job, id: SectionId): { label: string; screenName?: JobScreenName } {
  const { photos, attachments } = job.documents;
  switch (id) {
    case 'permitForm':
      return {
        label: getSelectedCityForm(job) ? 'City’s form' : 'Permit form',
        screenName: 'permit-form',
      };
    case 'markedSurvey':
      return { label: 'Survey' };
    case 'elevations':
      return { label: 'Elevations' };
    case 'materials':
      return { label: 'Materials' };
    case 'neighborLetter':
      return { label: formatCount(listLetterCopies(job).length, 'letter'), screenName: 'letter' };
    case 'photos':
      return { label: formatCount(photos.length, 'photo'), screenName: 'photos' };
    case 'attachments':
      return { label: formatCount(attachments.length, 'file'), screenName: 'attachments' };
    default:
      return { label: SECTION_TITLES[id] };
  }
}

/** A switch for each of `sectionIds` that has pages, then a way to add what the job lacks. */
export function SectionTiles({
  job,
  sectionIds,
}: {
  job: Job;
  sectionIds: SectionId[];
}): ReactElement {
  const { site } = job.property;
  const isEmpty = (id: SectionId): boolean =>
    (id === 'photos' || id === 'attachments') && job.documents[id].length === 0;
  const openScreen = (screenName: JobScreenName, params?: Record<string, string>): void =>
    router.navigate(getJobHref(job.id, screenName, params));
  return (
    <TileGrid>
      {sectionIds
        .filter((id) => !isEmpty(id))
        .map((id) => {
          const { label, screenName } = summarizeSection(job, id);
          const isEnabled = isSectionEnabled(job, id);
          return (
            <Tile
              key={id}
              role="switch"
              title={SECTION_TITLES[id]}
              label={label}
              isChecked={isEnabled}
              onPress={() => setSectionEnabled(job.id, id, !isEnabled)}
              onEdit={screenName && (() => openScreen(screenName))}
            >
              <SectionIllustration job={job} id={id} />
            </Tile>
          );
        })}
      {!site.survey && (
        <AddTile
          label="Add survey"
          icon={MapIcon}
          onPress={() => openScreen('lot', { action: 'survey' })}
        />
      )}
      {isEmpty('photos') && (
        <AddTile label="Add photos" icon={Camera} onPress={() => openScreen('photos')} />
      )}
    </TileGrid>
  );
}

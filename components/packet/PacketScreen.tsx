import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import { type ReactElement, useState } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { PlanView } from '@/components/plan/PlanView';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { Job } from '@/lib/model/job';
import { listAvailableSections, listIncludedSections } from '@/lib/model/sections';
import { listAvailableCitySections, listIncludedCitySections } from '@/lib/packet/citySections';
import { listLetterCopies } from '@/lib/packet/letter/recipients';

import { Checklist } from './Checklist';
import { LetterTiles } from './LetterTiles';
import { PacketDetails } from './PacketDetails';
import { SectionTiles } from './SectionTiles';
import { useOpenItems } from './useOpenItems';

const KIND_OPTIONS = [
  { label: 'Everything', value: 'everything' },
  { label: 'For the city', value: 'city' },
  { label: 'Neighbors', value: 'neighbor' },
] as const;

type PacketKind = (typeof KIND_OPTIONS)[number]['value'];

export function PacketScreen({ job }: { job: Job }): ReactElement {
  const [kind, setKind] = useState<PacketKind>('everything');
  const [chosenRecipientId, setChosenRecipientId] = useState<string>();
  const openItems = useOpenItems(job, kind);
  const copies = listLetterCopies(job);
  const recipientId = (copies.find(({ id }) => id === chosenRecipientId) ?? copies[0]).id;
  const includedIds = kind === 'city' ? listIncludedCitySections(job) : listIncludedSections(job);
  const isEmpty = kind !== 'neighbor' && includedIds.length === 0;

  const openPreview = (): void =>
    router.navigate(
      getJobHref(job.id, 'preview', kind === 'neighbor' ? { kind, recipientId } : { kind }),
    );
  const footer = (
    <>
      {isEmpty && (
        <Text variant="caption" color="fail" isCentered>
          The packet has no pages. Turn on a section.
        </Text>
      )}
      <Button label="Build PDF" icon={FileText} isDisabled={isEmpty} onPress={openPreview} />
    </>
  );
  return (
    <Screen header={<ScreenHeader title="Packet" />} aside={<PlanView job={job} />} footer={footer}>
      <SegmentedControl
        label="Who it is for"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      {openItems.items.length > 0 && <Checklist jobId={job.id} {...openItems} />}
      {openItems.items.length === 0 && kind !== 'neighbor' && (
        <Notice tone="pass" icon={CircleCheck} title="We see nothing missing" />
      )}
      {kind === 'neighbor' ? (
        <LetterTiles job={job} selectedId={recipientId} onSelect={setChosenRecipientId} />
      ) : (
        <SectionTiles
          job={job}
          sectionIds={kind === 'city' ? listAvailableCitySections(job) : listAvailableSections(job)}
        />
      )}
      {kind === 'city' && (
        <ListCard>
          <ListRow
            title="Separate files"
            detail="For one upload per document"
            icon={Files}
            onPress={() => router.navigate(getJobHref(job.id, 'files'))}
          />
        </ListCard>
      )}
      <PacketDetails job={job} kind={kind} />
    </Screen>
  );
}

import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { PlanView } from '@/components/plan/PlanView';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { PRICES } from '@/lib/jobs/prices';
import type { Job } from '@/lib/model/job';
import { listAvailableSections, listIncludedSections } from '@/lib/model/sections';
import { type ChecklistItem, listChecklistItems } from '@/lib/packet/checklist';
import { useServices } from '@/lib/services/context';
import { usePreference } from '@/lib/storage/preferences';

import { Checklist } from './Checklist';
import { PacketDetails } from './PacketDetails';
import { SectionRow } from './SectionRow';

export function PacketScreen({ job }: { job: Job }): ReactElement {
  const checklistItems = listChecklistItems(job, useServices().files, usePreference(PRICES));
  const isEmpty = listIncludedSections(job).length === 0;
  const openItem = ({ screenName, params }: ChecklistItem): void => {
    const href = getJobHref(job.id, screenName, params);
    // The plot screen is already on the stack, below this one.
    if (screenName === 'plot') router.dismissTo(href);
    else router.navigate(href);
  };
  const footer = (
    <>
      <Button
        label="Build PDF"
        icon={FileText}
        isDisabled={isEmpty}
        onPress={() => router.navigate(getJobHref(job.id, 'preview'))}
      />
      <Text variant="caption" color={isEmpty ? 'fail' : 'textMuted'} isCentered>
        {isEmpty
          ? 'The packet has no pages. Turn on a section.'
          : 'Nothing is submitted for you. You take it to\u00a0the\u00a0city.'}
      </Text>
    </>
  );
  return (
    <Screen header={<ScreenHeader title="Packet" />} aside={<PlanView job={job} />} footer={footer}>
      {checklistItems.length > 0 ? (
        <Checklist title="Before you file" items={checklistItems} onOpen={openItem} />
      ) : (
        <Notice
          tone="pass"
          icon={CircleCheck}
          title="Nothing missing that we can see"
          message="The permit office may still ask for more."
        />
      )}
      <Section title="In this packet">
        <ListCard>
          {listAvailableSections(job).map((sectionId) => (
            <SectionRow key={sectionId} job={job} sectionId={sectionId} />
          ))}
        </ListCard>
      </Section>
      <PacketDetails job={job} />
    </Screen>
  );
}

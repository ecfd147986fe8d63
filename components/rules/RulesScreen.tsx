import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getJobHref } from '@/components/navigation/routes';
import { PlanView } from '@/components/plan/PlanView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import type { City } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';
import { hasLimitsOnFile, isOnCallSheet } from '@/lib/rules/callSheet';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { getCityCodeLink, summarizePermit, summarizeVerdicts } from '@/lib/rules/summary';
import { RADIUS } from '@/lib/theme/tokens';

import { AnswerList } from './AnswerList';
import { CallCard, SavedAnswersCard } from './CallCard';
import { CallSheet } from './CallSheet';
import { CheckSections } from './CheckSections';
import { OtherRules } from './OtherRules';
import { PermitCard } from './PermitCard';
import { QuestionCard } from './QuestionCard';
import { QuestionSheet } from './QuestionSheet';
import type { SheetRequest } from './sheetRequest';

type Props = { job: Job; city: City };

function CityHeading({ job, city }: Props): ReactElement {
  const openUrl = useOpenUrl();
  const { label, url } = getCityCodeLink(city);
  return (
    <Row gap="sm" isJustified isWrapping>
      <Column style={styles.title}>
        <Text role="heading" variant="title">
          {city.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {summarizePermit(job)}
        </Text>
      </Column>
      <Button
        label={label}
        variant="secondary"
        icon={BookOpen}
        style={styles.codeButton}
        isCompact
        onPress={() => openUrl(url)}
      />
    </Row>
  );
}

function CityRules({ job, city }: Props): ReactElement {
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const closeSheet = (): void => setSheet(null);
  const allChecks = evaluateRules(job);
  useAnnouncement(summarizeVerdicts(allChecks));
  const needsCall = !hasLimitsOnFile(city);
  const checks = needsCall ? allChecks.filter((check) => !isOnCallSheet(check)) : allChecks;
  const highlights = checks.flatMap((check) => (check.verdict === 'fail' ? check.highlights : []));
  const props = { job, city, onOpenSheet: setSheet };
  return (
    <>
      <Screen
        header={<ScreenHeader title="Rules" />}
        aside={<PlanView job={job} highlights={highlights} />}
      >
        <CityHeading job={job} city={city} />
        <QuestionCard {...props} />
        <SavedAnswersCard {...props} />
        <CheckSections {...props} checks={checks}>
          {needsCall && <CallCard {...props} />}
        </CheckSections>
        <AnswerList {...props} />
        <Section title="Permit">
          <PermitCard job={job} city={city} />
        </Section>
        <OtherRules job={job} />
        <Text variant="caption" color="textMuted" isCentered>
          These are summaries, and rules change. Confirm with {city.name} before you build.
        </Text>
      </Screen>
      {sheet?.kind === 'call' && (
        <CallSheet job={job} city={city} limitKey={sheet.limitKey} onClose={closeSheet} />
      )}
      {sheet?.kind === 'question' && (
        <QuestionSheet job={job} question={sheet.question} onClose={closeSheet} />
      )}
    </>
  );
}

export function RulesScreen({ job }: { job: Job }): ReactElement {
  if (job.property.city) return <CityRules job={job} city={job.property.city} />;
  return (
    <Screen header={<ScreenHeader title="Rules" />}>
      <EmptyState
        icon={MapPinOff}
        title="No city rules for this job"
        message="Rules come with an address in a covered city. You can still finish your plan, materials and packet."
      >
        <Button
          label="Look up an address"
          onPress={() => router.replace(getJobHref(job.id, 'lookup'))}
        />
      </EmptyState>
    </Screen>
  );
}

// The button keeps its own width beside the title, and fills the row once it wraps.
const styles = StyleSheet.create({
  title: { flexGrow: 1000, flexShrink: 1, flexBasis: 120 },
  codeButton: { flexGrow: 1, borderRadius: RADIUS.pill },
});

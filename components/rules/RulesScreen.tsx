import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getJobHref } from '@/components/navigation/routes';
import { PlanView } from '@/components/plan/PlanView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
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
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { getCityCodeLink, summarizeVerdicts, UNCHECKED_ITEMS } from '@/lib/rules/summary';

import { BulletList } from './BulletList';
import { InapplicableRules } from './InapplicableRules';
import { MissingLimitsNotice } from './MissingLimitsNotice';
import { PermitCard } from './PermitCard';
import { RuleCard } from './RuleCard';
import { useStableOrder } from './useStableOrder';

function CityHeading({ city, summary }: { city: City; summary: string }): ReactElement {
  const openUrl = useOpenUrl();
  const { label, url } = getCityCodeLink(city);
  useAnnouncement(summary);
  return (
    <Row gap="sm" isJustified isWrapping>
      <Column style={styles.title}>
        <Text role="heading" variant="figure">
          {city.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {summary}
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

function CityRules({ job, city }: { job: Job; city: City }): ReactElement {
  const checks = useStableOrder(evaluateRules(job));
  const highlights = checks.flatMap((check) => (check.verdict === 'fail' ? check.highlights : []));
  return (
    <Screen
      header={<ScreenHeader title="Rules" />}
      aside={<PlanView job={job} highlights={highlights} />}
    >
      <CityHeading city={city} summary={summarizeVerdicts(checks)} />
      <PermitCard job={job} city={city} />
      <MissingLimitsNotice job={job} city={city} checks={checks} />
      {checks.map((check) => (
        <RuleCard key={check.id} job={job} city={city} check={check} />
      ))}
      <InapplicableRules job={job} />
      <Section title="What Cornerpost doesn’t check">
        <Card>
          <BulletList items={UNCHECKED_ITEMS} />
        </Card>
      </Section>
      <Text variant="caption" color="textMuted" isCentered>
        These are summaries, and rules change. Confirm with {city.name} before you build.
      </Text>
    </Screen>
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
  title: { flexGrow: 1000, flexShrink: 1, flexBasis: 180 },
  codeButton: { flexGrow: 1 },
});

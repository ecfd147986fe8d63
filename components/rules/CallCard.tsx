import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { VerdictChip } from '@/components/ui/VerdictChip';
import { REMEMBERED_LIMITS } from '@/lib/jobs/ruleEdits';
import { describeEntry, formatEntryValue } from '@/lib/rules/callSheet';
import { listLimitEntries } from '@/lib/rules/userLimits';
import { usePreference } from '@/lib/storage/preferences';
import { formatCount } from '@/lib/text/format';
import { joinUnits } from '@/lib/text/joinUnits';

import { BulletList } from './BulletList';
import { PromptCard } from './PromptCard';
import { forgetLimits, saveLimits } from './ruleActions';
import { OfficeButton } from './RuleLinks';
import type { RulesProps } from './sheetRequest';

/** The questions that are left for a city with no limits on file. */
export function CallCard({ job, city, onOpenSheet }: RulesProps): ReactElement | null {
  const entries = listLimitEntries(job);
  const openEntries = entries.filter(({ value }) => value === undefined);
  if (openEntries.length === 0) return null;
  const isStarted = openEntries.length < entries.length;
  return (
    <Card>
      <Column gap="xs">
        <Row gap="sm" isJustified isWrapping>
          <Text role="heading" variant="heading">
            Ask the city {formatCount(openEntries.length, 'thing')}
          </Text>
          <VerdictChip verdict="check" />
        </Row>
        {!isStarted && (
          <Text variant="caption" color="textMuted">
            Its limits aren’t on file. Enter the answers, and your plan is checked against them.
          </Text>
        )}
      </Column>
      <BulletList items={openEntries.map((entry) => describeEntry(entry).question)} />
      <Row gap="sm" isWrapping>
        <OfficeButton city={city} style={styles.button} />
        <Button
          label="Enter answers"
          isCompact
          style={styles.button}
          onPress={() => onOpenSheet({ kind: 'call' })}
        />
      </Row>
    </Card>
  );
}

/** Offers the answers that were saved on an earlier job in this city. */
export function SavedAnswersCard({ job }: RulesProps): ReactElement | null {
  const rememberedLimits = usePreference(REMEMBERED_LIMITS);
  const offers = listLimitEntries(job, Object.keys(rememberedLimits))
    .filter(({ key, value }) => value === undefined && key in rememberedLimits)
    .map((entry) => ({ ...entry, value: rememberedLimits[entry.key] }));
  if (offers.length === 0) return null;
  const lines = offers.map((offer) => `${describeEntry(offer).title}: ${formatEntryValue(offer)}`);
  const changes = Object.fromEntries(offers.map(({ key, value }) => [key, value]));
  const choices = [
    { label: 'Forget them', onPress: () => forgetLimits(offers.map(({ key }) => key)) },
    { label: 'Use them here', onPress: () => saveLimits(job.id, changes) },
  ];
  return (
    <PromptCard choices={choices}>
      <Text role="heading" variant="heading">
        Your saved answers
      </Text>
      <Text variant="caption">{joinUnits(lines.join('\n'))}</Text>
    </PromptCard>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });

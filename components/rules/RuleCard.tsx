import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { VerdictChip } from '@/components/ui/VerdictChip';
import type { City } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';
import type { RuleCheck } from '@/lib/rules/types';
import { USER_LIMIT_LABEL } from '@/lib/rules/wording';
import { joinUnits } from '@/lib/text/joinUnits';

import { LimitEntry } from './LimitEntry';
import { PlanActions } from './PlanActions';
import { setLetterConfirmation } from './ruleActions';
import { OfficeLink, SourceLink } from './RuleLinks';

const LETTER_LABEL = 'The neighbor letter is in my packet';

const MIN_VALUE_WIDTH = 120;

type ValueProps = { label: string; value: string; isFailing?: boolean };

function LabeledValue({ label, value, isFailing }: ValueProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Column accessible style={[styles.value, { width: MIN_VALUE_WIDTH * Math.min(fontScale, 2) }]}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="label" color={isFailing ? 'fail' : 'text'}>
        {value}
      </Text>
    </Column>
  );
}

function formatCitation({ section, ruleText, sourceDate }: RuleCheck): string {
  const citation = [section, ruleText].filter(Boolean).join(' · ');
  return sourceDate ? `${citation} Source dated ${sourceDate}.` : citation;
}

type Props = { job: Job; city: City; check: RuleCheck };

export function RuleCard({ job, city, check }: Props): ReactElement {
  const { title, verdict, limitText, planText, reason, limitKey } = check;
  const hasValues = limitText !== '';
  return (
    <Card testID="rule-card">
      <Column gap="sm">
        <Row gap="sm" isJustified>
          <Text role="heading" variant="label">
            {title}
          </Text>
          <VerdictChip verdict={verdict} />
        </Row>
        {hasValues && (
          <Row gap="sm" isWrapping style={styles.values}>
            <LabeledValue
              label={check.isUserLimit ? USER_LIMIT_LABEL : 'Code limit'}
              value={limitText}
            />
            <LabeledValue label="Your plan" value={planText} isFailing={verdict === 'fail'} />
          </Row>
        )}
        {reason !== '' && <Text variant="caption">{joinUnits(reason)}</Text>}
        {check.ruleText !== null && (
          <Text variant="caption" color={hasValues ? 'textMuted' : 'text'}>
            {joinUnits(formatCitation(check))}
          </Text>
        )}
        {(check.link !== null || limitKey === null) && (
          <Row>
            {check.link ? (
              <SourceLink link={check.link} topic={title} />
            ) : (
              <OfficeLink city={city} topic={title} />
            )}
          </Row>
        )}
      </Column>
      {limitKey !== null && <LimitEntry job={job} city={city} check={check} limitKey={limitKey} />}
      {check.category === 'neighbor_consent' && (
        <Row gap="md" isJustified>
          <Text variant="captionStrong" aria-hidden>
            {LETTER_LABEL}
          </Text>
          <Switch
            accessibilityLabel={LETTER_LABEL}
            value={verdict === 'pass'}
            onChange={(isConfirmed) => setLetterConfirmation(job.id, isConfirmed)}
          />
        </Row>
      )}
      <PlanActions job={job} check={check} />
    </Card>
  );
}

const styles = StyleSheet.create({
  values: { alignItems: 'flex-start' },
  value: { flexGrow: 1 },
});

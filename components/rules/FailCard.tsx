import { type ReactElement, useState } from 'react';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { VerdictChip } from '@/components/ui/VerdictChip';

import { CheckInputs, type CheckProps, CheckReason, CheckValues, RuleText } from './CheckDetails';
import { FixButtons } from './FixButtons';
import { CheckLinks } from './RuleLinks';

export function FailCard(props: CheckProps): ReactElement {
  const { job, check } = props;
  const [isExpanded, setIsExpanded] = useState(false);
  const needsReason = check.isSetbackAssumed || check.limitText === '';
  const label = isExpanded ? 'Less' : 'More';
  return (
    <Card testID="rule-row">
      <Column gap="sm">
        <Row gap="sm" isJustified isWrapping>
          <Text role="heading" variant="label">
            {check.title}
          </Text>
          <VerdictChip verdict="fail" />
        </Row>
        <CheckValues check={check} />
        {(needsReason || isExpanded) && <CheckReason check={check} />}
        {isExpanded && <RuleText check={check} />}
      </Column>
      <FixButtons job={job} check={check} />
      {(check.isSetbackAssumed || isExpanded) && <CheckInputs {...props} />}
      <CheckLinks jobId={job.id} check={check}>
        <TextLink
          label={label}
          accessibilityLabel={`${label} about ${check.title}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </CheckLinks>
    </Card>
  );
}

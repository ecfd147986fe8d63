import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Job } from '@/lib/model/job';
import { getRuleLink } from '@/lib/rules/checks/createCheck';
import { listInapplicableRules } from '@/lib/rules/evaluateRules';
import { formatCount } from '@/lib/text/format';
import { joinUnits } from '@/lib/text/joinUnits';

import { Disclosure } from './Disclosure';
import { SourceLink } from './RuleLinks';

export function InapplicableRules({ job }: { job: Job }): ReactElement | null {
  const rules = listInapplicableRules(job);
  if (rules.length === 0) return null;
  return (
    <ListCard>
      <Disclosure title={`${formatCount(rules.length, 'rule')} for places you aren’t fencing`}>
        {rules.map((rule) => (
          <Column key={rule.id} gap="xs">
            <Text variant="caption" color="textMuted">
              {joinUnits(rule.text)}
            </Text>
            <Row>
              <SourceLink link={getRuleLink(rule)} topic={rule.text} />
            </Row>
          </Column>
        ))}
      </Disclosure>
    </ListCard>
  );
}

import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Job } from '@/lib/model/job';
import { getRuleLink } from '@/lib/rules/checks/createCheck';
import { listInapplicableRules } from '@/lib/rules/evaluateRules';
import { UNCHECKED_ITEMS } from '@/lib/rules/summary';
import { formatCount } from '@/lib/text/format';
import { joinUnits } from '@/lib/text/joinUnits';

import { BulletList } from './BulletList';
import { Disclosure } from './Disclosure';
import { SourceLink } from './RuleLinks';

/** The rules on file that have no row, and what the app does not check. */
export function OtherRules({ job }: { job: Job }): ReactElement {
  const rules = listInapplicableRules(job);
  return (
    <ListCard>
      {rules.length > 0 && (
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
      )}
      <Disclosure title="What Cornerpost doesn’t check">
        <BulletList items={UNCHECKED_ITEMS} />
      </Disclosure>
    </ListCard>
  );
}

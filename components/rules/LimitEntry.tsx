import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { TextLink } from '@/components/ui/TextLink';
import { REMEMBERED_LIMITS } from '@/lib/jobs/rememberedLimits';
import type { City } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';
import { getEnteredNumber } from '@/lib/rules/ruleLimits';
import type { RuleCheck } from '@/lib/rules/types';
import { formatLimitValue, getLimitKind } from '@/lib/rules/userLimits';
import { usePreference } from '@/lib/storage/preferences';

import { LimitSheet } from './LimitSheet';
import { saveUserLimit } from './ruleActions';
import { OfficeLink } from './RuleLinks';

type Props = { job: Job; city: City; check: RuleCheck; limitKey: string };

/** Enters, reuses, changes or removes a limit that is not on file. */
export function LimitEntry({ job, city, check, limitKey }: Props): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const rememberedValue = usePreference(REMEMBERED_LIMITS)[limitKey];
  const hasEntry = limitKey in job.property.limits;
  const kind = getLimitKind(check);
  const noun = kind === 'fee' ? 'fee' : 'limit';
  const label = hasEntry ? `Change the ${noun}` : `Enter the ${noun} the city gave you`;
  const saveValue = (value: number | null): void => {
    setIsEditing(false);
    saveUserLimit(job.id, limitKey, value);
  };
  return (
    <>
      <Row gap="xl" isJustified>
        <TextLink
          label={label}
          accessibilityLabel={`${label}: ${check.title}`}
          onPress={() => setIsEditing(true)}
        />
        <Row>
          <OfficeLink city={city} topic={check.title} />
        </Row>
      </Row>
      {!hasEntry && typeof rememberedValue === 'number' && (
        <Button
          label={`Use ${formatLimitValue(kind, rememberedValue)}, as you entered before`}
          variant="secondary"
          icon={RotateCcw}
          isCompact
          onPress={() => saveValue(rememberedValue)}
        />
      )}
      {isEditing && (
        <LimitSheet
          title={check.title}
          kind={kind}
          cityName={city.name}
          value={getEnteredNumber(job, limitKey) ?? undefined}
          onSave={saveValue}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

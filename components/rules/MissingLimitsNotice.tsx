import Phone from 'lucide-react-native/icons/phone';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { REMEMBERED_LIMITS } from '@/lib/jobs/rememberedLimits';
import type { City } from '@/lib/model/city';
import type { Job } from '@/lib/model/job';
import type { RuleCheck } from '@/lib/rules/types';
import { formatLimitValue, getLimitKind } from '@/lib/rules/userLimits';
import { usePreference } from '@/lib/storage/preferences';
import { joinUnits } from '@/lib/text/joinUnits';

import { saveUserLimit } from './ruleActions';

type Props = { job: Job; city: City; checks: readonly RuleCheck[] };

/** Offers all limits entered on earlier jobs at once, or else says how to get the first ones. */
export function MissingLimitsNotice({ job, city, checks }: Props): ReactElement | null {
  const rememberedLimits = usePreference(REMEMBERED_LIMITS);
  const incompleteChecks = checks.filter(
    ({ limitKey }) => limitKey !== null && !(limitKey in job.property.limits),
  );
  const offers = incompleteChecks.flatMap((check) => {
    const { limitKey, title } = check;
    const value = limitKey === null ? undefined : rememberedLimits[limitKey];
    if (limitKey === null || typeof value !== 'number') return [];
    return [{ limitKey, value, text: `${title}: ${formatLimitValue(getLimitKind(check), value)}` }];
  });

  if (offers.length > 1) {
    return (
      <Notice
        tone="primary"
        icon={RotateCcw}
        title="You entered these on an earlier job"
        message={offers.map(({ text }) => joinUnits(text)).join('\n')}
      >
        <Button
          label="Use them here"
          isCompact
          onPress={() =>
            offers.forEach(({ limitKey, value }) => saveUserLimit(job.id, limitKey, value))
          }
        />
      </Notice>
    );
  }
  const hasLimitsOnFile = city.rules.some(
    ({ unit, limitValue }) => unit === 'ft' && limitValue !== null,
  );
  if (hasLimitsOnFile || incompleteChecks.length === 0) return null;
  return (
    <Notice
      tone="primary"
      icon={Phone}
      title="Get the limits from the city"
      message="None are on file. Ask, then enter them below."
    />
  );
}

import type { Job } from '@/lib/model/job';
import { isSectionEnabled } from '@/lib/model/sections';
import { formatDollars } from '@/lib/text/format';

import type { RuleContext } from '../context';
import { listLimits } from '../limits';
import type { RuleCheck } from '../types';
import { NOT_ON_FILE } from '../wording';
import { createCheck, type Finding, getRuleSubject } from './createCheck';

/** The confirmation counts only while the packet still has the letter. */
function isLetterIncluded(job: Job): boolean {
  return job.property.isLetterConfirmed && isSectionEnabled(job, 'neighborLetter');
}

export function checkConsent({ job, city }: RuleContext): RuleCheck[] {
  const title = 'Neighbor consent';
  const finding: Finding = isLetterIncluded(job)
    ? {
        verdict: 'pass',
        planText: 'Letter included',
        reason: 'Your neighbors still need to sign it.',
      }
    : { verdict: 'check', planText: 'Not confirmed' };
  const rules = city.rules.filter(({ category }) => category === 'neighbor_consent');
  if (rules.length > 0) {
    return rules.map((rule) =>
      createCheck(getRuleSubject(rule), title, { ...finding, limitText: 'In writing' }),
    );
  }
  const subject = { id: 'neighbor_consent', category: 'neighbor_consent' } as const;
  const reason = 'Ask the city whether your neighbors have to agree.';
  return [createCheck(subject, title, { reason, ...finding, limitText: NOT_ON_FILE })];
}

export function checkFees({ job, city }: RuleContext): RuleCheck[] {
  const zonesOnFile = city.rules
    .filter(({ category }) => category === 'fee')
    .map(({ zone }) => zone);
  const zones = zonesOnFile.length > 0 ? [...new Set(zonesOnFile)] : (['any'] as const);
  const question = city.permitRequired
    ? 'Ask the city what the permit costs.'
    : 'If you need a permit, ask the city what it costs.';
  return zones
    .flatMap((zone) => listLimits(job, 'fee', zone))
    .map((limit) =>
      createCheck(limit, 'Permit fee', {
        verdict: 'check',
        limitText: limit.value === null ? NOT_ON_FILE : formatDollars(limit.value),
        planText: city.permitRequired ? 'Pay at filing' : 'Pay if you file',
        reason: limit.rule || limit.value !== null ? '' : question,
      }),
    );
}

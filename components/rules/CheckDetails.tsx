import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getJobHref } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { setLetterConfirmation } from '@/lib/jobs/ruleEdits';
import { isLetterIncluded } from '@/lib/rules/checks/consentAndFees';
import { FRONT_SETBACK_QUESTION_ID } from '@/lib/rules/context';
import { listOpenQuestions } from '@/lib/rules/questions';
import { describeLimitScope } from '@/lib/rules/summary';
import type { RuleCheck, SiteInput } from '@/lib/rules/types';
import { joinUnits } from '@/lib/text/joinUnits';
import { SPACING } from '@/lib/theme/tokens';

import type { RulesProps } from './sheetRequest';

export type CheckProps = RulesProps & { check: RuleCheck };

const LETTER_LABEL = 'The neighbor letter is in my packet';

const SITE_INPUT_ACTIONS: Record<SiteInput, { label: string; params: Record<string, string> }> = {
  lot: { label: 'Add your lot', params: { action: 'enterLot' } },
  lotLineRoles: { label: 'Mark your lot’s sides', params: {} },
  house: { label: 'Add your house', params: { action: 'addHouse' } },
};

type ValueProps = { label: string; value: string; isFailing?: boolean };

function LabeledValue({ label, value, isFailing }: ValueProps): ReactElement {
  return (
    <Column accessible style={styles.value}>
      <Text variant="caption" color="textMuted">
        {joinUnits(label)}
      </Text>
      <Text variant="label" color={isFailing ? 'fail' : 'text'}>
        {joinUnits(value)}
      </Text>
    </Column>
  );
}

/** The limit under its deciding clause, beside the segment that is compared with it. */
export function CheckValues({ check }: { check: RuleCheck }): ReactElement | null {
  const { limitText, planText, segmentText, verdict } = check;
  if (limitText === '') return null;
  return (
    <Row isWrapping style={styles.values}>
      <LabeledValue label={describeLimitScope(check)} value={limitText} />
      {planText !== '' && (
        <LabeledValue
          label={segmentText || 'Your plan'}
          value={planText}
          isFailing={verdict === 'fail'}
        />
      )}
    </Row>
  );
}

export function CheckReason({ check }: { check: RuleCheck }): ReactElement | null {
  return check.reason === '' ? null : <Text variant="caption">{joinUnits(check.reason)}</Text>;
}

export function RuleText({ check }: { check: RuleCheck }): ReactElement | null {
  const { section, ruleText, sourceDate } = check;
  if (ruleText === null) return null;
  const citation = [section, ruleText].filter(Boolean).join(' · ');
  return (
    <Text variant="caption" color="textMuted">
      {joinUnits(sourceDate ? `${citation} Source dated ${sourceDate}.` : citation)}
    </Text>
  );
}

/** What the user can tell the app about the row: answers, the city's figure, the site, consent. */
export function CheckInputs({ job, check, onOpenSheet }: CheckProps): ReactElement {
  const { title, category, verdict, limitKey, isUserLimit, missingSiteInput, questionIds } = check;
  const siteAction = missingSiteInput && SITE_INPUT_ACTIONS[missingSiteInput];
  const question = listOpenQuestions(job).find(({ id }) => questionIds.includes(id));
  const isConsentUnknown = category === 'neighbor_consent' && check.ruleText === null;
  const actions = [
    question && {
      label:
        question.id === FRONT_SETBACK_QUESTION_ID
          ? 'Enter the front setback'
          : 'Answer the question',
      onPress: () => onOpenSheet({ kind: 'question', question }),
    },
    (limitKey !== null || isUserLimit || isConsentUnknown) && {
      label: isUserLimit ? 'Change the city’s answer' : 'Enter the city’s answer',
      onPress: () => onOpenSheet({ kind: 'call', limitKey: limitKey ?? undefined }),
    },
    siteAction && {
      label: siteAction.label,
      onPress: () => router.navigate(getJobHref(job.id, 'lot', siteAction.params)),
    },
  ].filter((action) => !!action);
  return (
    <>
      {actions.map((action) => (
        <Button
          key={action.label}
          {...action}
          accessibilityLabel={`${action.label}: ${title}`}
          variant="secondary"
          isCompact
        />
      ))}
      {category === 'neighbor_consent' &&
        (verdict !== 'pass' || job.property.isLetterConfirmed) && (
          <Row gap="md" isJustified>
            <Text variant="captionStrong" aria-hidden>
              {LETTER_LABEL}
            </Text>
            <Switch
              accessibilityLabel={LETTER_LABEL}
              value={isLetterIncluded(job)}
              onChange={(isConfirmed) => setLetterConfirmation(job.id, isConfirmed)}
            />
          </Row>
        )}
    </>
  );
}

const styles = StyleSheet.create({
  values: { rowGap: SPACING.sm, columnGap: SPACING.lg },
  value: { minWidth: '40%', maxWidth: '100%' },
});

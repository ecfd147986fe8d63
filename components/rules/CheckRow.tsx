import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { SPACING } from '@/lib/theme/tokens';

import { CheckInputs, type CheckProps, CheckReason, CheckValues, RuleText } from './CheckDetails';
import { CheckHeader } from './CheckHeader';
import { FixButtons } from './FixButtons';
import { CheckLinks, SourceLink } from './RuleLinks';

type Props = CheckProps & { isExpanded: boolean; onToggle: () => void };

/** A fail always shows its values and fixes. Any other row shows its summary and source until it is expanded. */
export function CheckRow({ isExpanded, onToggle, ...props }: Props): ReactElement {
  const { job, check } = props;
  const isFail = check.verdict === 'fail';
  const isOpen = isExpanded || isFail;
  const hasReason = isExpanded || check.isSetbackAssumed || check.limitText === '';
  return (
    <View testID="rule-row">
      <CheckHeader check={check} isExpanded={isExpanded} hasSummary={!isOpen} onToggle={onToggle} />
      {!isOpen && check.link && check.ruleText !== null && (
        <Row style={styles.link}>
          <SourceLink link={check.link} topic={check.title} />
        </Row>
      )}
      {isOpen && (
        <Column gap="md" style={styles.details}>
          <CheckValues check={check} />
          {hasReason && <CheckReason check={check} />}
          {isExpanded && <RuleText check={check} />}
          <FixButtons job={job} check={check} />
          {(isExpanded || check.isSetbackAssumed) && <CheckInputs {...props} />}
          <CheckLinks jobId={job.id} check={check} />
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: -SPACING.xs, paddingBottom: SPACING.lg },
  link: { marginTop: -SPACING.sm, paddingBottom: SPACING.md },
});

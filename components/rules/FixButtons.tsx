import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Job } from '@/lib/model/job';
import { listFixes } from '@/lib/rules/fixes/listFixes';
import type { RuleCheck } from '@/lib/rules/types';
import { joinUnits } from '@/lib/text/joinUnits';
import { useColors } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

import { applyFix } from './ruleActions';

type Props = { job: Job; check: RuleCheck };

/** Each fix is verified on the whole plan, so the verdicts are shown first and the fixes follow. */
export function FixButtons({ job, check }: Props): ReactElement | null {
  const colors = useColors();
  const input = useMemo(() => ({ job, check }), [job, check]);
  const deferredInput = useDeferredValue<Props | null>(input, null);
  if (!deferredInput) {
    return check.verdict === 'fail' ? (
      <ActivityIndicator aria-label="Finding fixes" color={colors.primary} style={styles.spinner} />
    ) : null;
  }
  const { fixes, reason } = listFixes(deferredInput.job, deferredInput.check);
  if (fixes.length === 0 && reason === null) return null;
  const isCurrent = deferredInput === input;
  return (
    <Column gap="sm">
      {reason !== null && <Text variant="caption">{joinUnits(reason)}</Text>}
      {fixes.length > 0 && (
        <Row gap="sm" isWrapping>
          {fixes.map((fix) => (
            <Button
              key={fix.kind}
              label={fix.label}
              variant="secondary"
              isCompact
              style={styles.button}
              onPress={() => isCurrent && applyFix(job.id, fix)}
            />
          ))}
        </Row>
      )}
      {fixes
        .filter(({ warnings }) => warnings.length > 0)
        .map(({ kind, label, warnings }) => (
          <Text key={kind} variant="caption" color="check">
            <Text variant="captionStrong" color="check">
              {label}:
            </Text>{' '}
            {joinUnits(warnings.join(' '))}
          </Text>
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  spinner: { height: MIN_TOUCH_SIZE },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});

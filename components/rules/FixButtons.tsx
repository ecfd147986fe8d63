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
            <Column
              key={fix.kind}
              gap="xs"
              style={fix.warnings.length > 0 ? styles.fullRow : styles.fix}
            >
              <Button
                label={fix.label}
                accessibilityLabel={[fix.label, ...fix.warnings].join('. ')}
                variant="secondary"
                isCompact
                onPress={() => isCurrent && applyFix(job.id, fix)}
              />
              {fix.warnings.length > 0 && (
                <Text variant="caption" color="check" isCentered aria-hidden>
                  {joinUnits(fix.warnings.join(' '))}
                </Text>
              )}
            </Column>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  spinner: { height: MIN_TOUCH_SIZE },
  fix: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  fullRow: { width: '100%' },
});

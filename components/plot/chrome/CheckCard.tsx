import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FloatingSurface, OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { VerdictChip } from '@/components/ui/VerdictChip';
import type { RuleCheck } from '@/lib/rules/types';
import { SPACING } from '@/lib/theme/tokens';

type Props = { check: RuleCheck; onDismiss: () => void };

/** The highlighted rule check. Its verdict follows each edit. */
export function CheckCard({ check, onDismiss }: Props): ReactElement {
  const message = check.reason || `Limit: ${check.limitText}. Your plan: ${check.planText}.`;
  useAnnouncement(message);
  return (
    <FloatingSurface style={styles.card}>
      <Column gap="xs" isFlexible style={styles.content}>
        <Row gap="sm" isWrapping>
          <Text variant="label" maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
            {check.title}
          </Text>
          <VerdictChip verdict={check.verdict} maxFontScale={OVERLAY_FONT_SCALE} />
        </Row>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
          {message}
        </Text>
      </Column>
      <IconButton icon={X} color="textMuted" accessibilityLabel="Dismiss" onPress={onDismiss} />
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  card: { width: 420, alignItems: 'flex-start' },
  content: { paddingVertical: SPACING.md, paddingLeft: SPACING.lg },
});

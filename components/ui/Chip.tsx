import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Tone, TONES } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/hooks';
import { MAX_FONT_SCALE, RADIUS } from '@/lib/theme/tokens';

import { Row } from './Stack';
import { Text } from './Text';

type Props = { label: string; tone: Tone; icon?: LucideIcon; maxFontScale?: number };

export function Chip({
  label,
  tone,
  icon: Icon,
  maxFontScale = MAX_FONT_SCALE,
}: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: colors[background] }]}>
      {Icon && <Icon size={14} color={colors[foreground]} />}
      <Text variant="captionStrong" color={foreground} maxFontSizeMultiplier={maxFontScale}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADIUS.pill },
});

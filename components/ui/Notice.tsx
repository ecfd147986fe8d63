import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { type Tone, TONES } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/hooks';
import { MAX_FONT_SCALE, RADIUS, SPACING, TEXT_STYLES } from '@/lib/theme/tokens';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type Props = {
  tone: Tone;
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** The notice answers an action, so screen readers speak it when it appears. */
  isAnnounced?: boolean;
  children?: ReactNode;
};

export function Notice({
  tone,
  title,
  message,
  icon: Icon,
  isAnnounced,
  children,
}: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const { fontScale } = useWindowDimensions();
  const titleLineHeight = TEXT_STYLES.label.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  useAnnouncement(isAnnounced ? `${title}. ${message ?? ''}` : undefined);
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors[background] }]}>
      {Icon && (
        <Row style={{ height: titleLineHeight }}>
          <Icon size={21} color={colors[foreground]} />
        </Row>
      )}
      <Column gap="sm" isFlexible>
        <Column gap="xs">
          <Text variant="label" color={foreground}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color={foreground}>
              {message}
            </Text>
          )}
        </Column>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: SPACING.lg, borderRadius: RADIUS.card },
});

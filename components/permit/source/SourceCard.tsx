import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { SPACING } from '@/lib/theme/tokens';

type Props = {
  title: string;
  fileName?: string;
  description: string;
  illustration: ReactNode;
  isSelected: boolean;
  onSelect: () => void;
  children?: ReactNode;
};

const MIN_ILLUSTRATED_WIDTH = 340;

export function SourceCard({
  title,
  fileName,
  description,
  illustration,
  isSelected,
  onSelect,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Card style={isSelected && styles.selected}>
      <Touchable
        role="radio"
        aria-label={title}
        accessibilityHint={fileName ? `${fileName}, ${description}` : description}
        aria-checked={isSelected}
        onPress={onSelect}
        style={styles.header}
      >
        {width / fontScale >= MIN_ILLUSTRATED_WIDTH && illustration}
        <Column gap="xs" isFlexible>
          <Text variant="heading">{title}</Text>
          {fileName !== undefined && (
            <Text variant="captionStrong" numberOfLines={1} ellipsizeMode="middle">
              {fileName}
            </Text>
          )}
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </Column>
        {isSelected ? (
          <CircleCheck size={24} color={colors.primary} />
        ) : (
          <Circle size={24} color={colors.outline} strokeWidth={1.5} />
        )}
      </Touchable>
      {children}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  selected: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
}));

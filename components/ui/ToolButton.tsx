import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { RADIUS } from '@/lib/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

export const TOOL_BUTTON_HEIGHT = 50;

type Props = { label: string; icon: LucideIcon; isActive?: boolean; onPress: () => void };

/** An icon over its label, sharing a tool bar's width equally. */
export function ToolButton({ label, icon: Icon, isActive, onPress }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const color = isActive ? 'onPrimary' : 'textMuted';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      onPress={() => onPress()}
      style={[styles.tool, isActive && styles.activeTool]}
    >
      <Icon size={20} color={colors[color]} />
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tool: {
    flex: 1,
    minHeight: TOOL_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.control,
  },
  activeTool: { backgroundColor: colors.primary },
  label: { fontSize: 12, lineHeight: 15 },
}));

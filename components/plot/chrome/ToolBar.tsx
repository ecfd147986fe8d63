import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import DoorOpen from 'lucide-react-native/icons/door-open';
import House from 'lucide-react-native/icons/house';
import Spline from 'lucide-react-native/icons/spline';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

import { selectTool } from '../editor/commands';
import type { EditorProps, Tool } from '../editor/store';

const TOOLS: { tool: Tool; label: string; icon: LucideIcon }[] = [
  { tool: 'post', label: 'Post', icon: CircleDot },
  { tool: 'gate', label: 'Gate', icon: DoorOpen },
  { tool: 'run', label: 'New run', icon: Spline },
  { tool: 'lotLine', label: 'Lot line', icon: SquareDashed },
  { tool: 'site', label: 'Site', icon: House },
];

export const ToolBar = memo(function ToolBar({ editor }: EditorProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const activeTool = useStore(editor.store, (state) => state.tool);
  return (
    <FloatingSurface role="toolbar" style={styles.bar}>
      {TOOLS.map(({ tool, label, icon: Icon }) => {
        const isActive = tool === activeTool;
        const color = isActive ? 'onPrimary' : 'textMuted';
        return (
          <Touchable
            key={tool}
            aria-label={label}
            aria-selected={isActive}
            onPress={() => selectTool(editor, tool)}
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
      })}
    </FloatingSurface>
  );
});

const useStyles = createStylesHook((colors) => ({
  bar: { width: 332, marginTop: SPACING.sm, padding: SPACING.xs },
  tool: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.control,
  },
  activeTool: { backgroundColor: colors.primary },
  label: { fontSize: 11.5, lineHeight: 15 },
}));

import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Fence from 'lucide-react-native/icons/fence';
import House from 'lucide-react-native/icons/house';
import Spline from 'lucide-react-native/icons/spline';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { RADIUS } from '@/lib/theme/tokens';

import { openJobScreen, selectTool } from '../editor/commands';
import type { EditorProps, Tool } from '../editor/store';

export const TOOL_BAR_HEIGHT = 50;

/** A button is active for each of its `tools`, and selects the first. Lot has its own screen. */
const BUTTONS: { label: string; icon: LucideIcon; tools: Tool[] }[] = [
  { label: 'Post', icon: CircleDot, tools: ['post'] },
  { label: 'Gate', icon: DoorOpen, tools: ['gate'] },
  { label: 'New run', icon: Spline, tools: ['run', 'lotLine'] },
  { label: 'Lot', icon: House, tools: [] },
  { label: 'Style', icon: Fence, tools: ['style'] },
];

export const ToolBar = memo(function ToolBar({ editor }: EditorProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const activeTool = useStore(editor.store, (state) => state.tool);
  return (
    <Row role="toolbar">
      {BUTTONS.map(({ label, icon: Icon, tools }) => {
        const isActive = tools.includes(activeTool);
        const color = isActive ? 'onPrimary' : 'textMuted';
        return (
          <Touchable
            key={label}
            aria-label={label}
            aria-selected={isActive}
            onPress={() =>
              tools.length > 0 ? selectTool(editor, tools[0]) : openJobScreen(editor, 'lot')
            }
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
    </Row>
  );
});

const useStyles = createStylesHook((colors) => ({
  tool: {
    flex: 1,
    minHeight: TOOL_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.control,
  },
  activeTool: { backgroundColor: colors.primary },
  label: { fontSize: 12, lineHeight: 15 },
}));

import { openJobScreen } from '@/components/plan/editor';
import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Fence from 'lucide-react-native/icons/fence';
import House from 'lucide-react-native/icons/house';
import Spline from 'lucide-react-native/icons/spline';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Row } from '@/components/ui/Stack';
import { TOOL_BUTTON_HEIGHT, ToolButton } from '@/components/ui/ToolButton';

import { selectTool } from '../editor/commands';
import type { EditorProps, Tool } from '../editor/store';

export const TOOL_BAR_HEIGHT = TOOL_BUTTON_HEIGHT;

/** A button is active for each of its `tools`, and selects the first. Lot has its own screen. */
const BUTTONS: { label: string; icon: LucideIcon; tools: Tool[] }[] = [
  { label: 'Post', icon: CircleDot, tools: ['post'] },
  { label: 'Gate', icon: DoorOpen, tools: ['gate'] },
  { label: 'New run', icon: Spline, tools: ['run', 'lotLine'] },
  { label: 'Lot', icon: House, tools: [] },
  { label: 'Style', icon: Fence, tools: ['style'] },
];

export const ToolBar = memo(function ToolBar({ editor }: EditorProps): ReactElement {
  const activeTool = useStore(editor.store, (state) => state.tool);
  return (
    <Row role="toolbar">
      {BUTTONS.map(({ label, icon, tools }) => (
        <ToolButton
          key={label}
          label={label}
          icon={icon}
          isActive={tools.includes(activeTool)}
          onPress={() =>
            tools.length > 0 ? selectTool(editor, tools[0]) : openJobScreen(editor, 'lot')
          }
        />
      ))}
    </Row>
  );
});

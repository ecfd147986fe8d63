import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import FileImage from 'lucide-react-native/icons/file-image';
import Grid from 'lucide-react-native/icons/grid-3x3';
import MapIcon from 'lucide-react-native/icons/map';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, RADIUS } from '@/lib/theme/tokens';

import type { Basemap } from '../canvas/useImagery';
import { selectViewMode } from '../editor/commands';
import type { EditorProps, ViewMode } from '../editor/store';

const PADDING = 3;
export const VIEW_SWITCH_WIDTH = MIN_TOUCH_SIZE + 2 * PADDING;

const VIEW_MODES: { mode: ViewMode; label: string; icon: LucideIcon }[] = [
  { mode: 'plan', label: 'Plan view', icon: MapIcon },
  { mode: 'yard', label: 'Yard view', icon: Box },
];

/** Chooses the plan or the yard view and, on the plan, its `basemap`. */
export function ViewSwitch({ editor, basemap }: EditorProps & { basemap?: Basemap }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const viewMode = useStore(editor.store, (state) => state.viewMode);
  return (
    <FloatingSurface style={styles.group}>
      {VIEW_MODES.map(({ mode, label, icon: Icon }) => (
        <Touchable
          key={mode}
          aria-label={label}
          aria-selected={mode === viewMode}
          onPress={() => selectViewMode(editor, mode)}
          style={[styles.button, mode === viewMode && styles.selected]}
        >
          <Icon size={22} color={mode === viewMode ? colors.primary : colors.text} />
        </Touchable>
      ))}
      {(basemap?.toggleImagery || basemap?.toggleSurvey) && <View style={styles.divider} />}
      {basemap?.toggleSurvey && (
        <IconButton
          icon={basemap.surveyUri ? Grid : FileImage}
          accessibilityLabel={basemap.surveyUri ? 'Hide the survey' : 'Show the survey'}
          onPress={basemap.toggleSurvey}
        />
      )}
      {basemap?.toggleImagery && (
        <IconButton
          icon={basemap.isImageryVisible ? Grid : Satellite}
          accessibilityLabel={basemap.isImageryVisible ? 'Show the grid' : 'Show satellite imagery'}
          onPress={basemap.toggleImagery}
        />
      )}
    </FloatingSurface>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'column', padding: PADDING },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card - PADDING,
  },
  selected: { backgroundColor: colors.primaryContainer },
  divider: { width: 28, height: 1, marginTop: PADDING, backgroundColor: colors.border },
}));

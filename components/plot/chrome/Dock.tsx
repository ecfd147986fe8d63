import { openSheet } from '@/components/plan/editor';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { getPlan } from '@/lib/model/job';
import { describeFence } from '@/lib/plan/fenceSummary';
import { createStylesHook } from '@/lib/theme/hooks';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/lib/theme/tokens';

import type { EditorProps } from '../editor/store';
import { FenceSettings } from '../sheets/FenceSettings';
import { NEXT_STEPS_HEIGHT, NextSteps } from './NextSteps';
import { StyleLegend } from './StyleLegend';
import { TOOL_BAR_HEIGHT, ToolBar } from './ToolBar';

export const SIDE_DOCK_WIDTH = 360;
const HANDLE_HEIGHT = 16;
/** The bottom dock's rounded corners overlap the canvas by this much. */
export const DOCK_OVERLAP = RADIUS.sheet;
/** At the default text size, without the bottom padding. */
export const BOTTOM_DOCK_HEIGHT = HANDLE_HEIGHT + TOOL_BAR_HEIGHT + SPACING.sm + NEXT_STEPS_HEIGHT;

export function useDockPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

function ToolsOrLegend({ editor }: EditorProps): ReactElement {
  const isYardView = useStore(editor.store, (state) => state.viewMode === 'yard');
  return isYardView ? <StyleLegend plan={getPlan(editor.job)} /> : <ToolBar editor={editor} />;
}

/** The tools and the next steps. A tap on its handle, or an upward fling, opens the settings. */
export function BottomDock({ editor }: EditorProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useDockPadding();
  const openSettings = (): void => openSheet(editor, { kind: 'settings' });
  const fling = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(openSettings);
  return (
    <GestureDetector gesture={fling}>
      <View testID="dock" collapsable={false} style={[styles.bottomDock, { paddingBottom }]}>
        <Touchable
          aria-label={`Fence settings, ${describeFence(getPlan(editor.job))}`}
          onPress={openSettings}
          style={styles.handleArea}
        >
          <View style={styles.handle} />
        </Touchable>
        <Column gap="sm">
          <ToolsOrLegend editor={editor} />
          <NextSteps editor={editor} />
        </Column>
      </View>
    </GestureDetector>
  );
}

/** In a wide window the dock is a second pane, with room for the settings. They save at once. */
export function SideDock({ editor }: EditorProps): ReactElement {
  const styles = useStyles();
  const { right } = useSafeAreaInsets();
  const paddingBottom = useDockPadding();
  const safeArea = { width: SIDE_DOCK_WIDTH + right, paddingRight: right, paddingBottom };
  return (
    <View style={[styles.sideDock, safeArea]}>
      <View style={styles.sideTools}>
        <ToolsOrLegend editor={editor} />
      </View>
      <KeyboardAwareScrollView
        bottomOffset={SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.sideContent}
      >
        <FenceSettings editor={editor} />
      </KeyboardAwareScrollView>
      <View style={styles.sideFooter}>
        <NextSteps editor={editor} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bottomDock: {
    marginTop: -DOCK_OVERLAP,
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  handleArea: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 36, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  sideDock: { borderLeftWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  sideTools: { padding: SPACING.md, borderBottomWidth: 1, borderColor: colors.border },
  sideContent: { gap: SPACING.lg, padding: SPACING.lg },
  sideFooter: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));

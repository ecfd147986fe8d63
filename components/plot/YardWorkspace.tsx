import Box from 'lucide-react-native/icons/box';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { YardView } from '@/components/plan/YardView';
import { EmptyState } from '@/components/ui/EmptyState';
import { getPlanBounds } from '@/lib/drawing/fenceGeometry';
import { getPlan } from '@/lib/model/job';
import { useIsWide } from '@/lib/theme/hooks';
import { SPACING } from '@/lib/theme/tokens';

import { DOCK_OVERLAP } from './chrome/Dock';
import { ViewSwitch } from './chrome/ViewSwitch';
import type { EditorProps } from './editor/store';

/** The yard view and the view switch. */
export function YardWorkspace({ editor }: EditorProps): ReactElement {
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <View style={styles.workspace}>
      {getPlanBounds(getPlan(editor.job)) ? (
        <YardView job={editor.job} coveredHeight={isWide ? safeArea.bottom : DOCK_OVERLAP} />
      ) : (
        <EmptyState icon={Box} title="Your yard in 3D" message="Draw a fence to see it here." />
      )}
      <View style={[styles.viewSwitch, { right: SPACING.sm + (isWide ? 0 : safeArea.right) }]}>
        <ViewSwitch editor={editor} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  workspace: { flex: 1 },
  viewSwitch: { position: 'absolute', top: SPACING.sm },
});

import { fitToPlan } from '@/components/plan/editor';
import { Stack } from 'expo-router';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useBackHandler } from '@/components/ui/useBackHandler';
import { getPlan, type Job } from '@/lib/model/job';
import { useIsWide } from '@/lib/theme/hooks';

import { BottomDock, SideDock } from './chrome/Dock';
import { TopBar } from './chrome/TopBar';
import { selectTool, setSelection } from './editor/commands';
import { createEditorStore, type Editor, type EditorProps } from './editor/store';
import { useRouteRequests } from './editor/useRouteRequests';
import { PlanWorkspace } from './PlanWorkspace';
import { SheetHost } from './sheets/SheetHost';
import { YardWorkspace } from './YardWorkspace';

/** The iOS back swipe would compete with panning and dragging on the canvas. */
const SCREEN_OPTIONS = { gestureEnabled: false };

/** Android's back action clears the selection, then the tool or view, before it leaves the screen. */
function EditorBackHandler({ editor }: EditorProps): null {
  const hasSelection = useStore(editor.store, (state) => state.selection !== null);
  const hasMode = useStore(
    editor.store,
    (state) => state.tool !== 'post' || state.checkId !== null || state.viewMode !== 'plan',
  );
  useBackHandler(hasSelection || hasMode, () =>
    hasSelection ? setSelection(editor, null) : selectTool(editor, 'post'),
  );
  return null;
}

/** The Lot screen changes the lot while this screen stays mounted under it. */
function useRefitOnNewLot(editor: Editor): void {
  const ring = editor.job.property.site.lot?.ring;
  const fittedRing = useRef(ring);
  useEffect(() => {
    if (ring !== fittedRing.current) fitToPlan(editor);
    fittedRing.current = ring;
  }, [editor, ring]);
}

function PlotEditor({ job }: { job: Job }): ReactElement {
  const isWide = useIsWide();
  const [store] = useState(() => createEditorStore(getPlan(job)));
  const editor = useMemo(() => ({ job, store }), [job, store]);
  const Workspace =
    useStore(store, (state) => state.viewMode) === 'plan' ? PlanWorkspace : YardWorkspace;
  useRefitOnNewLot(editor);
  useRouteRequests(editor);
  return (
    <View style={styles.screen}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <EditorBackHandler editor={editor} />
      <TopBar editor={editor} />
      <View style={[styles.screen, isWide && styles.twoPanes]}>
        <Workspace editor={editor} />
        {isWide ? <SideDock editor={editor} /> : <BottomDock editor={editor} />}
      </View>
      <SheetHost editor={editor} />
    </View>
  );
}

export function PlotScreen({ job }: { job: Job }): ReactElement {
  // A new origin is a new plane, in which the viewport and the selection mean nothing.
  return <PlotEditor key={JSON.stringify(job.property.origin)} job={job} />;
}

const styles = StyleSheet.create({ screen: { flex: 1 }, twoPanes: { flexDirection: 'row' } });

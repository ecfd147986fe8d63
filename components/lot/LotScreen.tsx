import { Stack, useLocalSearchParams, useNavigation } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import FileImage from 'lucide-react-native/icons/file-image';
import LandPlot from 'lucide-react-native/icons/land-plot';
import ListIcon from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { HistoryButtons } from '@/components/plan/HistoryButtons';
import { Button } from '@/components/ui/Button';
import { OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/components/ui/navigateBack';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { ToolButton } from '@/components/ui/ToolButton';
import { useBackHandler } from '@/components/ui/useBackHandler';
import type { Job } from '@/lib/model/job';
import { describeLotSource } from '@/lib/site/lotSource';
import { formatArea } from '@/lib/site/outline';
import { findHouse } from '@/lib/site/structures';
import { createStylesHook, useIsWide } from '@/lib/theme/hooks';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/lib/theme/tokens';

import { openJobScreen, placeStructure, setSelection } from './editor/commands';
import { fitToPlan, openSheet } from '@/components/plan/editor';
import { createLotEditorStore, type LotEditor, type LotEditorProps } from './editor/store';
import { LotWorkspace } from './LotWorkspace';
import { SheetHost } from './sheets/SheetHost';
import { SiteList } from './SiteList';

/** The iOS back swipe would compete with panning and dragging on the canvas. */
const SCREEN_OPTIONS = { gestureEnabled: false };
const SIDE_DOCK_WIDTH = 360;

type RouteParams = { action?: string; lotLineIndex?: string; structureId?: string };

function openSurvey(editor: LotEditor): void {
  if (editor.job.property.site.survey) openSheet(editor, { kind: 'survey' });
  else openJobScreen(editor, 'survey');
}

/**
 * Opens what the route asks for, then clears it so that the same request can recur.
 * An empty site starts with the ways to enter a lot.
 */
function useRouteRequests(editor: LotEditor): void {
  const navigation = useNavigation<{ setParams: (params: RouteParams) => void }>();
  const { action, lotLineIndex, structureId } = useLocalSearchParams<RouteParams>();
  const applyRequest = useEffectEvent(() => {
    navigation.setParams({ action: undefined, lotLineIndex: undefined, structureId: undefined });
    if (lotLineIndex) openSheet(editor, { kind: 'lotLine', lotLineIndex: Number(lotLineIndex) });
    else if (structureId) setSelection(editor, { kind: 'item', id: structureId });
    else if (action === 'enterLot') openSheet(editor, { kind: 'lotLines' });
    else if (action === 'frontYard') openSheet(editor, { kind: 'frontYard' });
    else if (action === 'survey') openSurvey(editor);
    else if (action === 'addHouse' && !findHouse(editor.job.property.site))
      placeStructure(editor, 'house');
  });
  useEffect(() => {
    if (action || lotLineIndex || structureId) applyRequest();
  }, [action, lotLineIndex, structureId]);

  const offerLotEntry = useEffectEvent(() => {
    const { lot, survey, structures } = editor.job.property.site;
    if (!action && !lot && !survey && structures.length === 0)
      openSheet(editor, { kind: 'lotLines' });
  });
  useEffect(() => offerLotEntry(), []);
}

function LotTopBar({ editor }: LotEditorProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { lot } = editor.job.property.site;
  const lineProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: OVERLAY_FONT_SCALE,
  };
  const source = lot && describeLotSource(lot);
  return (
    <Row
      style={[
        styles.topBar,
        { paddingTop: top + SPACING.sm, paddingLeft: left, paddingRight: right },
      ]}
    >
      <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={navigateBack} />
      <Column isFlexible>
        <Text role="heading" variant="title" {...lineProps}>
          Lot
          {lot && (
            <Text variant="captionStrong" color="textMuted" isTabular {...lineProps}>
              {`  ${formatArea(lot.ring)}`}
            </Text>
          )}
        </Text>
        <Text variant="footnote" color="textMuted" {...lineProps}>
          {source ? source[0].toUpperCase() + source.slice(1) : 'No lot lines yet'}
        </Text>
      </Column>
      <HistoryButtons jobId={editor.job.id} onStep={() => setSelection(editor, null)} />
    </Row>
  );
}

/** The tools and the main action. In a wide window it is a second pane, with the list. */
function LotDock({ editor }: LotEditorProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const { bottom, right } = useSafeAreaInsets();
  const { lot, survey } = editor.job.property.site;
  const openLotLines = (): void => openSheet(editor, { kind: 'lotLines' });
  return (
    <Column
      gap="sm"
      style={[
        styles.dock,
        isWide
          ? [styles.sideDock, { width: SIDE_DOCK_WIDTH + right, paddingRight: SPACING.md + right }]
          : styles.bottomDock,
        { paddingBottom: Math.max(bottom, SPACING.md) },
      ]}
    >
      <Row role="toolbar">
        <ToolButton label="Lot lines" icon={LandPlot} onPress={openLotLines} />
        <ToolButton label="Survey" icon={FileImage} onPress={() => openSurvey(editor)} />
        <ToolButton label="Add" icon={Plus} onPress={() => openSheet(editor, { kind: 'add' })} />
        {!isWide && (
          <ToolButton
            label="List"
            icon={ListIcon}
            onPress={() => openSheet(editor, { kind: 'list' })}
          />
        )}
      </Row>
      {isWide && (
        <ScrollView contentContainerStyle={styles.list}>
          <SiteList editor={editor} />
        </ScrollView>
      )}
      {lot ? (
        <Button label="Done" maxFontScale={OVERLAY_FONT_SCALE} onPress={navigateBack} />
      ) : (
        <Button
          label={survey ? 'Trace your lot' : 'Enter your lot'}
          maxFontScale={OVERLAY_FONT_SCALE}
          onPress={() => (survey ? openJobScreen(editor, 'trace') : openLotLines())}
        />
      )}
    </Column>
  );
}

/** Edits the lot, its structures, trees and notes, and the survey under them. */
export function LotScreen({ job }: { job: Job }): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const [store] = useState(() => createLotEditorStore(job));
  const editor = useMemo(() => ({ job, store }), [job, store]);
  useRouteRequests(editor);
  useBackHandler(
    useStore(store, (state) => state.selection !== null),
    () => setSelection(editor, null),
  );

  // A view that shows the whole plan goes on doing so, whichever screen or undo changes it.
  const refitView = useEffectEvent(() => {
    if (store.getState().view.kind === 'fitted') fitToPlan(editor);
  });
  const { lot, survey } = job.property.site;
  useEffect(() => refitView(), [lot?.ring, survey]);

  return (
    <View style={styles.screen}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <LotTopBar editor={editor} />
      <View style={[styles.screen, isWide && styles.twoPanes]}>
        <LotWorkspace editor={editor} />
        <LotDock editor={editor} />
      </View>
      <SheetHost editor={editor} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1 },
  twoPanes: { flexDirection: 'row' },
  topBar: {
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  dock: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.md, backgroundColor: colors.surface },
  bottomDock: {
    marginTop: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  sideDock: { borderLeftWidth: 1, borderColor: colors.border },
  list: { paddingHorizontal: SPACING.xs },
}));

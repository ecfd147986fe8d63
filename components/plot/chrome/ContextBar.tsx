import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getPlan } from '@/lib/model/job';
import { computeLayout } from '@/lib/plan/layout';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { usePreference } from '@/lib/storage/preferences';
import { formatCount } from '@/lib/text/format';
import { SPACING } from '@/lib/theme/tokens';

import { openSheet } from '../editor/commands';
import { createToolActions } from '../editor/prompts';
import { createSelectionActions } from '../editor/selectionActions';
import type { Editor, EditorProps } from '../editor/store';
import { IS_DRAWING_HINT_DISMISSED } from '../preferences';
import { ActionBar, type ActionBarProps } from './ActionBar';
import { CheckCard } from './CheckCard';

/** The first thing in the plan that needs the user's answer. */
function createProblemActions(editor: Editor): ActionBarProps | undefined {
  const plan = getPlan(editor.job);
  const { invalidGates } = computeLayout(plan);
  if (invalidGates.length > 0) {
    const openGate = (): void => openSheet(editor, { kind: 'gate', gate: invalidGates[0] });
    return {
      tone: 'fail',
      message: formatCount(invalidGates.length, 'gate no longer fits', 'gates no longer fit'),
      actions: [{ label: 'Fix', onPress: openGate }],
    };
  }
  const lotLineIndex = plan.site.lot?.lotLines.findIndex(({ role }) => role === 'unknown') ?? -1;
  if (lotLineIndex < 0) return undefined;
  const openLotLine = (): void => openSheet(editor, { kind: 'lotLine', lotLineIndex });
  return {
    tone: 'check',
    message: 'Is the marked side on a street?',
    actions: [{ label: 'Answer', onPress: openLotLine }],
  };
}

/** The selection's actions or the tool's prompt, under any open problem or highlighted check. */
export const ContextBar = memo(function ContextBar({ editor }: EditorProps): ReactElement {
  const { job, store } = editor;
  const tool = useStore(store, (state) => state.tool);
  const selection = useStore(store, (state) => state.selection);
  const checkId = useStore(store, (state) => state.checkId);
  const lotLineOffsetFt = useStore(store, (state) => state.lotLineOffsetFt);
  const isHintDismissed = usePreference(IS_DRAWING_HINT_DISMISSED);

  const check = checkId === null ? undefined : evaluateRules(job).find(({ id }) => id === checkId);
  const problem = check ? undefined : createProblemActions(editor);
  const hasToolPrompt = !check && !(problem && tool === 'post');
  const toolState = { tool, lotLineOffsetFt, hasHint: !isHintDismissed };
  const prompt =
    (selection && createSelectionActions(editor, selection)) ??
    (hasToolPrompt ? createToolActions(editor, toolState) : undefined);
  return (
    <View style={styles.bar}>
      {check && <CheckCard check={check} onDismiss={() => store.setState({ checkId: null })} />}
      {problem && <ActionBar {...problem} />}
      {prompt && <ActionBar {...prompt} />}
    </View>
  );
});

const styles = StyleSheet.create({
  // The minimum height fits any one prompt, so changing the tool does not move a fitted plan.
  bar: {
    minHeight: 48,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});

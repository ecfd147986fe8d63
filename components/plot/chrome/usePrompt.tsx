import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ActionBar } from '@/components/ui/ActionBar';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { usePreference } from '@/lib/storage/preferences';

import { createPrompt } from '../editor/prompts';
import type { Editor } from '../editor/store';
import { IS_DRAWING_HINT_DISMISSED } from '../preferences';
import { CheckCard } from './CheckCard';

/** The one card over the canvas, or null when there is nothing to say. */
export function usePrompt(editor: Editor): ReactElement | null {
  const { job, store } = editor;
  const { checkId, ...state } = useStore(
    store,
    useShallow(({ tool, selection, checkId, lotLineOffsetFt }) => ({
      tool,
      selection,
      checkId,
      lotLineOffsetFt,
    })),
  );
  const hasHint = !usePreference(IS_DRAWING_HINT_DISMISSED);
  const check = checkId === null ? undefined : evaluateRules(job).find(({ id }) => id === checkId);
  // Dragging a post selects it, and the check's verdict stays in view meanwhile.
  if (check && (state.selection?.kind ?? 'post') === 'post') {
    return <CheckCard check={check} onDismiss={() => store.setState({ checkId: null })} />;
  }
  const prompt = createPrompt(editor, { ...state, hasHint });
  return prompt ? <ActionBar {...prompt} /> : null;
}

import { openJobScreen } from '@/components/plan/editor';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ActionBar } from '@/components/ui/ActionBar';
import { describeMissingData } from '@/lib/jobs/lookupNotices';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { useIsOnline } from '@/lib/services/useIsOnline';
import { usePreference } from '@/lib/storage/preferences';

import { createPrompt } from '../editor/prompts';
import type { Editor } from '../editor/store';
import { IS_DRAWING_HINT_DISMISSED } from '../preferences';
import { StylePalette } from '../styles/StylePalette';
import { CheckCard } from './CheckCard';
import { useSiteCheckPrompt } from './useSiteCheckPrompt';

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
  const isOnline = useIsOnline();
  const [isLookupDeclined, setIsLookupDeclined] = useState(false);
  const siteCheckPrompt = useSiteCheckPrompt(editor, { ...state, checkId });
  const check = checkId === null ? undefined : evaluateRules(job).find(({ id }) => id === checkId);
  // Dragging a post selects it, and the check's verdict stays in view meanwhile.
  if (check && (state.selection?.kind ?? 'post') === 'post') {
    return <CheckCard check={check} onDismiss={() => store.setState({ checkId: null })} />;
  }
  const missingDataMessage = describeMissingData(job.property);
  const isIdle = state.tool === 'post' && state.selection === null;
  if (missingDataMessage !== null && isIdle && isOnline && !isLookupDeclined) {
    const repeatLookup = (): void => openJobScreen(editor, 'lookup', { action: 'repeat' });
    return (
      <ActionBar
        tone="check"
        message={missingDataMessage}
        actions={[{ label: 'Load', onPress: repeatLookup }]}
        onDismiss={() => setIsLookupDeclined(true)}
      />
    );
  }
  if (state.tool === 'style') return <StylePalette editor={editor} />;
  const prompt = createPrompt(editor, { ...state, hasHint, siteCheckPrompt });
  return prompt ? <ActionBar {...prompt} /> : null;
}

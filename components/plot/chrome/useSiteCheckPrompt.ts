import { openSheet } from '@/components/plan/editor';
import { useState } from 'react';

import type { ActionBarProps } from '@/components/ui/ActionBar';
import { getPlan } from '@/lib/model/job';
import { findSiteCheck, listSiteChecks } from '@/lib/plan/siteChecks/listSiteChecks';
import { describeSiteCheck } from '@/lib/plan/siteChecks/siteCheck';

import type { Editor, EditorState } from '../editor/store';

/**
 * The highlighted site check with its advice, else the first that the user has not dismissed or
 * checked off. A dismissed check stays in the packet's checklist.
 */
export function useSiteCheckPrompt(
  editor: Editor,
  { tool, selection, checkId }: Pick<EditorState, 'tool' | 'selection' | 'checkId'>,
): ActionBarProps | undefined {
  const { job, store } = editor;
  const [dismissedMessages, setDismissedMessages] = useState<string[]>([]);
  if (tool !== 'post' || selection !== null) return undefined;
  const shownCheck = findSiteCheck(getPlan(job), checkId);
  const check =
    shownCheck ??
    listSiteChecks(getPlan(job)).find(
      (other) =>
        !other.isReminder &&
        !dismissedMessages.includes(other.message) &&
        !job.property.checkedItemMessages.includes(describeSiteCheck(other)),
    );
  if (!check) return undefined;

  const { id, message, gate } = check;
  const onDismiss = (): void => {
    setDismissedMessages([...dismissedMessages, message]);
    store.setState({ checkId: null });
  };
  if (!shownCheck) {
    const actions = [{ label: 'Show', onPress: () => store.setState({ checkId: id }) }];
    return { tone: 'check', message, actions, onDismiss };
  }
  const actions = gate && [
    { label: 'Edit gate', onPress: () => openSheet(editor, { kind: 'gate', gate }) },
  ];
  return { tone: 'check', message: describeSiteCheck(check), actions, onDismiss };
}

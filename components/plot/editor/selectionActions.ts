import { openSheet } from '@/components/plan/editor';
import Trash from 'lucide-react-native/icons/trash';

import type { Action, ActionBarProps } from '@/components/ui/ActionBar';
import type { Point } from '@/lib/geometry/point';
import { getPointAtFraction } from '@/lib/geometry/segment';
import { getPlan } from '@/lib/model/job';
import type { Post, Run } from '@/lib/model/plan';
import { createPost, deletePost, insertPost, isRunEnd } from '@/lib/plan/postEdits';
import { canCloseRun, closeRun, deleteRun } from '@/lib/plan/runEdits';
import { deleteSegment, setRunStatus } from '@/lib/plan/segmentEdits';
import {
  findPost,
  findSegment,
  listNewSegments,
  listRunSegments,
  type PlanSegment,
} from '@/lib/plan/segments';
import { snapToSegment } from '@/lib/plan/snapping';

import { applyDeletion, applyEdit, setSelection } from './commands';
import type { Editor, Selection } from './store';

function createDeleteAction(label: string, onPress: () => void): Action {
  return { label, icon: Trash, isDestructive: true, onPress };
}

function createPostActions(editor: Editor, run: Run, post: Post): ActionBarProps {
  const plan = getPlan(editor.job);
  const isEnd = isRunEnd(plan, post.id);
  const closeAction: Action = {
    label: 'Close loop',
    onPress: () => {
      if (applyEdit(editor, closeRun(plan, run.id))) setSelection(editor, null);
    },
  };
  const endMessage =
    listNewSegments(plan).length === 0 && run.posts.length === 1
      ? 'A fence needs 2 posts. Tap to add the next.'
      : 'Tap to add the next post';
  return {
    message: isEnd ? endMessage : 'Drag to move this post',
    actions: [
      ...(isEnd && canCloseRun(run) ? [closeAction] : []),
      createDeleteAction('Delete post', () =>
        applyDeletion(editor, deletePost(plan, post.id), 'Post deleted'),
      ),
    ],
  };
}

function splitSegment(editor: Editor, segment: PlanSegment, point: Point): void {
  const plan = getPlan(editor.job);
  const post = createPost(snapToSegment(segment, point));
  if (applyEdit(editor, insertPost(plan, segment.id, post))) {
    setSelection(editor, { kind: 'post', id: post.id });
  }
}

function createSegmentActions(
  editor: Editor,
  segment: PlanSegment,
  point = getPointAtFraction(segment, 0.5),
): ActionBarProps {
  const segmentId = segment.id;
  return {
    actions: [
      { label: 'Edit', onPress: () => openSheet(editor, { kind: 'segment', segmentId }) },
      { label: 'Add post', onPress: () => splitSegment(editor, segment, point) },
      {
        label: 'Whole run',
        onPress: () => setSelection(editor, { kind: 'run', id: segment.runId }),
      },
      createDeleteAction('Delete segment', () =>
        applyDeletion(editor, deleteSegment(getPlan(editor.job), segmentId), 'Segment deleted'),
      ),
    ],
  };
}

function createRunActions(editor: Editor, run: Run): ActionBarProps {
  const plan = getPlan(editor.job);
  const isNew = listRunSegments(plan, run.id).some((segment) => segment.isNew);
  return {
    message: 'Drag to move',
    actions: [
      {
        label: isNew ? 'Mark as existing' : 'Mark as new',
        onPress: () => applyEdit(editor, setRunStatus(plan, run.id, isNew ? 'existing' : 'new')),
      },
      createDeleteAction('Delete run', () =>
        applyDeletion(editor, deleteRun(plan, run.id), 'Run deleted'),
      ),
    ],
  };
}

/** The prompt and the actions for `selection`; undefined if its item is gone. */
export function createSelectionActions(
  editor: Editor,
  selection: Selection,
): ActionBarProps | undefined {
  const plan = getPlan(editor.job);
  switch (selection.kind) {
    case 'post': {
      const location = findPost(plan, selection.id);
      return location && createPostActions(editor, location.run, location.post);
    }
    case 'segment': {
      const segment = findSegment(plan, selection.id);
      return segment && createSegmentActions(editor, segment, selection.point);
    }
    case 'run': {
      const run = plan.runs.find(({ id }) => id === selection.id);
      return run && createRunActions(editor, run);
    }
    case 'gate':
      return {
        message: 'Tap the gate’s new spot',
        actions: [{ label: 'Cancel', onPress: () => setSelection(editor, null) }],
      };
  }
}

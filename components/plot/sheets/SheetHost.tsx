import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { getPlan } from '@/lib/model/job';
import { findSegment } from '@/lib/plan/segments';

import type { EditorProps } from '../editor/store';
import { BrushSheet } from '../styles/BrushSheet';
import { AddSegmentSheet } from './AddSegmentSheet';
import { GateSheet } from './GateSheet';
import { MenuSheet } from './MenuSheet';
import { MoveRunSheet } from './MoveRunSheet';
import { ProposalSheet } from './ProposalSheet';
import { SegmentListSheet } from './SegmentListSheet';
import { SegmentSheet } from './SegmentSheet';
import { OffsetSheet, SettingsSheet } from './settingsSheets';

const PARAMETERLESS_SHEETS = {
  menu: MenuSheet,
  settings: SettingsSheet,
  addSegment: AddSegmentSheet,
  offset: OffsetSheet,
};

export function SheetHost({ editor }: EditorProps): ReactNode {
  const sheet = useStore(editor.store, (state) => state.sheet);
  const plan = getPlan(editor.job);
  if (!sheet) return null;
  switch (sheet.kind) {
    case 'gate':
      return <GateSheet editor={editor} gate={sheet.gate} />;
    case 'proposals':
      return <ProposalSheet editor={editor} proposals={sheet.proposals} />;
    case 'style':
      return <BrushSheet editor={editor} brush={sheet.brush} />;
    case 'segments':
      return <SegmentListSheet editor={editor} segmentId={sheet.segmentId} />;
    case 'segment': {
      const segment = findSegment(plan, sheet.segmentId);
      return (
        segment && <SegmentSheet editor={editor} segment={segment} isFromList={sheet.isFromList} />
      );
    }
    case 'moveRun': {
      const run = plan.runs.find(({ id }) => id === sheet.runId);
      return run && <MoveRunSheet editor={editor} run={run} />;
    }
    default: {
      const RequestedSheet = PARAMETERLESS_SHEETS[sheet.kind];
      return <RequestedSheet editor={editor} />;
    }
  }
}

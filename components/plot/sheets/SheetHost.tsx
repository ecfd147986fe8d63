import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { getPlan } from '@/lib/model/job';
import { findSegment } from '@/lib/plan/segments';

import type { EditorProps } from '../editor/store';
import { AddSegmentSheet } from './AddSegmentSheet';
import { GateSheet } from './GateSheet';
import { EasementSheet, LotLineSheet } from './lotLineSheets';
import { MenuSheet } from './MenuSheet';
import { SegmentListSheet } from './SegmentListSheet';
import { SegmentSheet } from './SegmentSheet';
import { HeightSheet, OffsetSheet, SettingsSheet } from './settingsSheets';
import { FrontYardSheet, LotSizeSheet, SiteSheet } from './siteSheets';
import { AddHouseDialog, AddStructureSheet, StructureSheet } from './structureSheets';

const PARAMETERLESS_SHEETS = {
  menu: MenuSheet,
  settings: SettingsSheet,
  height: HeightSheet,
  addSegment: AddSegmentSheet,
  offset: OffsetSheet,
  site: SiteSheet,
  addStructure: AddStructureSheet,
  addHouse: AddHouseDialog,
  frontYard: FrontYardSheet,
};

export function SheetHost({ editor }: EditorProps): ReactNode {
  const sheet = useStore(editor.store, (state) => state.sheet);
  const plan = getPlan(editor.job);
  if (!sheet) return null;
  switch (sheet.kind) {
    case 'gate':
      return <GateSheet editor={editor} gate={sheet.gate} />;
    case 'lotSize':
      return <LotSizeSheet editor={editor} isForBackYard={sheet.isForBackYard} />;
    case 'lotLine':
      return <LotLineSheet editor={editor} lotLineIndex={sheet.lotLineIndex} />;
    case 'easement':
      return <EasementSheet editor={editor} lotLineIndex={sheet.lotLineIndex} />;
    case 'segments':
      return <SegmentListSheet editor={editor} segmentId={sheet.segmentId} />;
    case 'segment': {
      const segment = findSegment(plan, sheet.segmentId);
      return (
        segment && <SegmentSheet editor={editor} segment={segment} isFromList={sheet.isFromList} />
      );
    }
    case 'structure': {
      const structure = plan.site.structures.find(({ id }) => id === sheet.structureId);
      return structure && <StructureSheet editor={editor} structure={structure} />;
    }
    default: {
      const RequestedSheet = PARAMETERLESS_SHEETS[sheet.kind];
      return <RequestedSheet editor={editor} />;
    }
  }
}

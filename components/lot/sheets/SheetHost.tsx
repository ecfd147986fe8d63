import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Sheet } from '@/components/ui/Sheet';
import { listOutlineCorners } from '@/lib/plan/cornerEdits';

import { closeSheet } from '@/components/plan/editor';
import type { LotEditorProps } from '../editor/store';
import { SiteList } from '../SiteList';
import { CornerListSheet, CornerSheet } from './cornerSheets';
import { FrontYardSheet } from './FrontYardSheet';
import { NoteSheet, StructureSheet, TreeSheet } from './itemSheets';
import { LotLineSheet } from './LotLineSheet';
import { AddSheet, LotLinesSheet, SurveySheet, TraceStructureSheet } from './menuSheets';
import { NorthSheet } from './NorthSheet';
import { ShapeSheet } from './ShapeSheet';

/** The open sheet. An undo can remove what it edits, and then there is none. */
export function SheetHost({ editor }: LotEditorProps): ReactElement | null {
  const sheet = useStore(editor.store, (state) => state.sheet);
  const { site } = editor.job.property;
  switch (sheet?.kind) {
    case undefined:
      return null;
    case 'lotLines':
      return <LotLinesSheet editor={editor} />;
    case 'add':
      return <AddSheet editor={editor} />;
    case 'survey':
      return <SurveySheet editor={editor} />;
    case 'traceStructure':
      return <TraceStructureSheet editor={editor} />;
    case 'frontYard':
      return <FrontYardSheet editor={editor} />;
    case 'north':
      return <NorthSheet editor={editor} />;
    case 'shape':
      return <ShapeSheet editor={editor} shape={sheet.shape} />;
    case 'corners':
      return <CornerListSheet editor={editor} structureId={sheet.structureId} />;
    case 'tree':
      return <TreeSheet editor={editor} tree={sheet.tree} />;
    case 'note':
      return <NoteSheet editor={editor} note={sheet.note} />;
    case 'list':
      return (
        <Sheet title="On the lot" onClose={() => closeSheet(editor)}>
          <SiteList editor={editor} />
        </Sheet>
      );
    case 'lotLine':
      return site.lot?.lotLines[sheet.lotLineIndex] ? (
        <LotLineSheet editor={editor} lot={site.lot} lotLineIndex={sheet.lotLineIndex} />
      ) : null;
    case 'corner':
      return listOutlineCorners(site, sheet.corner.structureId)[sheet.corner.index] ? (
        <CornerSheet editor={editor} corner={sheet.corner} />
      ) : null;
    case 'structure': {
      const structure = site.structures.find(({ id }) => id === sheet.structureId);
      return structure ? <StructureSheet editor={editor} structure={structure} /> : null;
    }
  }
}

import type { PDFDocument, PDFPage } from '@cantoo/pdf-lib';

import type { Services } from '@/lib/services/types';
import type { Html } from '@/lib/text/html';

import type { ChecklistItem } from '../checklist';
import type { DocumentRequest } from '../documentKinds';
import type { PacketContent } from './content';

export type SectionContext = PacketContent &
  Pick<Services, 'files' | 'cache' | 'fonts'> & {
    request: DocumentRequest;
    /** The JPEG in `files` that heads a quote. */
    logoPath?: string;
    /** Reports something that had to be left out of the document. */
    addWarning: (warning: ChecklistItem) => void;
  };

export type ContentsEntry = { title: string; pageNumber: number };

/** HTML that starts on a new page. Its text may flow onto further pages. */
export type PrintedPart = {
  /** `contents` lists the document's sections. A part that shows it must keep its page count. */
  renderHtml: (contents: ContentsEntry[]) => Html;
  /** Draws on the part's first page after printing. */
  decoratePage?: (page: PDFPage) => Promise<void>;
};

/** Pages that the app did not lay out. They keep their size, and get the small footer. */
export type InsertedPart = {
  pageCount: number;
  /** Called in turn for each part, so that only one source file is in memory at a time. */
  loadDocument: () => Promise<PDFDocument>;
};

export type SectionPart = PrintedPart | InsertedPart;

/** Plain `Html` is short for a `PrintedPart`. A section with no parts is left out. */
type SectionOutput = Html | (Html | SectionPart)[];

export type SectionRenderer = (context: SectionContext) => SectionOutput | Promise<SectionOutput>;

export type Section = { title: string; render: SectionRenderer };

export type RenderedSection = { title: string; parts: SectionPart[] };

export async function renderSection(
  { title, render }: Section,
  context: SectionContext,
): Promise<RenderedSection> {
  const parts = [await render(context)]
    .flat()
    .map((part) => ('markup' in part ? { renderHtml: () => part } : part));
  return { title, parts };
}

import type { SectionId } from '@/lib/model/documents';
import type { Html } from '@/lib/text/html';

import type { PacketContent, PacketSection } from './sections/content';
import { renderCover } from './sections/cover';
import { renderElevations } from './sections/elevations';
import { renderMaterials } from './sections/materials';
import { renderNeighborLetters } from './sections/neighborLetter';
import { renderOrdinanceCheck } from './sections/ordinanceCheck';
import { renderPermitForm } from './sections/permitForm';
import { renderPhotos } from './sections/photos';
import { renderPlotPlan } from './sections/plotPlan';
import { type EmbeddedFonts, renderDocument } from './styles/page';

type HtmlSectionId = Exclude<SectionId, 'cover' | 'attachments'>;

const RENDERERS: Record<HtmlSectionId, (content: PacketContent) => Html | Html[]> = {
  permitForm: renderPermitForm,
  plotPlan: renderPlotPlan,
  elevations: renderElevations,
  ordinanceCheck: renderOrdinanceCheck,
  materials: renderMaterials,
  neighborLetter: renderNeighborLetters,
  photos: renderPhotos,
};

/** The result's `pageCount` assumes that no text flows onto a further page. */
export function renderSection(id: SectionId, content: PacketContent): PacketSection {
  if (id === 'cover' || id === 'attachments') return { id, pages: [], pageCount: 1 };
  const pages = [RENDERERS[id](content)].flat();
  return { id, pages, pageCount: pages.length };
}

/** One self-contained document. The cover is rendered here because it lists the page numbers. */
export function renderPacketHtml(
  content: PacketContent,
  sections: readonly PacketSection[],
  fonts: EmbeddedFonts,
): string {
  return renderDocument(
    sections.flatMap(({ id, pages }) => (id === 'cover' ? renderCover(content, sections) : pages)),
    fonts,
  );
}

import type { Html } from './html';
import type { SectionId } from './schema';
import type { PacketContent } from './sections/content';
import { renderCover } from './sections/cover';
import { renderElevations } from './sections/elevations';
import { renderMaterials } from './sections/materials';
import { renderNeighborLetters } from './sections/neighborLetter';
import { renderOrdinanceCheck } from './sections/ordinanceCheck';
import { renderPermitForm } from './sections/permitForm';
import { renderPhotos } from './sections/photos';
import { renderPlotPlan } from './sections/plotPlan';
import { type EmbeddedFonts, renderDocument } from './styles/page';

export type HtmlSectionId = Exclude<SectionId, 'attachments'>;

const RENDERERS: Record<HtmlSectionId, (content: PacketContent) => Html | Html[]> = {
  cover: renderCover,
  permitForm: renderPermitForm,
  plotPlan: renderPlotPlan,
  elevations: renderElevations,
  ordinanceCheck: renderOrdinanceCheck,
  materials: renderMaterials,
  neighborLetter: renderNeighborLetters,
  photos: renderPhotos,
};

/** One self-contained document with the pages of `sectionIds`. */
export function renderPacketHtml(
  content: PacketContent,
  sectionIds: readonly HtmlSectionId[],
  fonts: EmbeddedFonts,
): string {
  return renderDocument(
    sectionIds.flatMap((id) => RENDERERS[id](content)),
    fonts,
  );
}

import type { SectionId } from '@/lib/model/documents';
import type { Job } from '@/lib/model/job';
import { listIncludedSections, SECTION_TITLES } from '@/lib/model/sections';

import { listIncludedCitySections } from './citySections';
import { listLetterCopies } from './letter/recipients';
import { renderAttachments } from './sections/attachments';
import { renderCover } from './sections/cover';
import { renderElevations } from './sections/elevations';
import { renderLayoutSheet } from './sections/layoutSheet';
import { renderMarkedSurvey } from './sections/markedSurvey';
import { renderMaterials } from './sections/materials';
import { renderNeighborLetters } from './sections/neighborLetter';
import { renderOrder } from './sections/order';
import { renderOrdinanceCheck } from './sections/ordinanceCheck';
import { renderPermitForm } from './sections/permitForm';
import { renderPhotos } from './sections/photos';
import { renderPlotPlan } from './sections/plotPlan';
import { renderQuote } from './sections/quote';
import type { Section, SectionRenderer } from './sections/section';

export type DocumentKind = 'everything' | 'city' | 'neighbor' | 'quote' | 'order' | 'layout';

export type DocumentRequest = {
  kind: DocumentKind;
  /** Limits a packet to one section, for an office that takes an upload per document. */
  sectionId?: SectionId;
  /** Limits the letters to one recipient's. */
  recipientId?: string;
  /** Limits the attachments to one. */
  attachmentId?: string;
};

type DocumentDefinition = {
  /** The PDF's title, and the end of its file name. */
  title: string;
  listSections: (job: Job) => Section[];
};

const SECTION_RENDERERS: Record<SectionId, SectionRenderer> = {
  cover: renderCover,
  permitForm: renderPermitForm,
  plotPlan: renderPlotPlan,
  markedSurvey: renderMarkedSurvey,
  elevations: renderElevations,
  ordinanceCheck: renderOrdinanceCheck,
  materials: renderMaterials,
  neighborLetter: renderNeighborLetters,
  photos: renderPhotos,
  attachments: renderAttachments,
};

function getPacketSection(id: SectionId): Section {
  return { title: SECTION_TITLES[id], render: SECTION_RENDERERS[id] };
}

function defineSingleSection(title: string, render: SectionRenderer): DocumentDefinition {
  return { title, listSections: () => [{ title, render }] };
}

const DOCUMENTS: Record<DocumentKind, DocumentDefinition> = {
  everything: {
    title: 'Fence packet',
    listSections: (job) => listIncludedSections(job).map(getPacketSection),
  },
  city: {
    title: 'Fence permit application',
    listSections: (job) => listIncludedCitySections(job).map(getPacketSection),
  },
  neighbor: { title: 'Neighbor letter', listSections: () => [getPacketSection('neighborLetter')] },
  quote: defineSingleSection('Quote', renderQuote),
  order: defineSingleSection('Supplier order', renderOrder),
  layout: defineSingleSection('Layout sheet', renderLayoutSheet),
};

export function isDocumentKind(value: unknown): value is DocumentKind {
  return Object.keys(DOCUMENTS).some((kind) => kind === value);
}

export function getDocumentDefinition({ kind, sectionId }: DocumentRequest): DocumentDefinition {
  if (!sectionId) return DOCUMENTS[kind];
  return { title: SECTION_TITLES[sectionId], listSections: () => [getPacketSection(sectionId)] };
}

/** Names the recipient too, so that two letters never share a file name. */
export function getDocumentTitle(job: Job, request: DocumentRequest): string {
  const { title } = getDocumentDefinition(request);
  const attachment = job.documents.attachments.find(({ id }) => id === request.attachmentId);
  if (attachment) return `Filled in ${attachment.name.replace(/\.pdf$/i, '')}`;
  const recipient =
    request.recipientId && listLetterCopies(job).find(({ id }) => id === request.recipientId);
  return recipient ? `${title} to ${recipient.address || recipient.name}` : title;
}

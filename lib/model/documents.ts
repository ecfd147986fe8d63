import { z } from 'zod';

/** In the order of the packet's pages. */
export const SECTION_IDS = [
  'cover',
  'permitForm',
  'plotPlan',
  'elevations',
  'ordinanceCheck',
  'materials',
  'neighborLetter',
  'photos',
  'attachments',
] as const;

/** `fileName` is relative to the job's directory. */
const jobFileSchema = z.object({ id: z.string(), fileName: z.string() });

const photoSchema = jobFileSchema.extend({ caption: z.string() });

const attachmentSchema = jobFileSchema.extend({
  /** The name of the file that the user picked. */
  name: z.string(),
  pageCount: z.int(),
  sizeBytes: z.int(),
});

const editedLetterSchema = z.object({
  text: z.string(),
  /** The plan's figures as `text` quotes them, by figure id. */
  quotedFigures: z.record(z.string(), z.string()),
});

/** A neighbor that the user added, or a change to the proposed neighbor with the same id. */
const recipientEditSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  isIncluded: z.boolean(),
});

export const packetInputsSchema = z.object({
  excludedSectionIds: z.array(z.enum(SECTION_IDS)),
  includesPrices: z.boolean(),
  isFinishedSideOut: z.boolean(),
  /** Null while the letter follows the plan. */
  editedLetter: editedLetterSchema.nullable(),
  recipientEdits: z.array(recipientEditSchema),
  photos: z.array(photoSchema),
  attachments: z.array(attachmentSchema),
});

export type SectionId = (typeof SECTION_IDS)[number];
export type Photo = z.infer<typeof photoSchema>;
export type Attachment = z.infer<typeof attachmentSchema>;
export type EditedLetter = z.infer<typeof editedLetterSchema>;
export type RecipientEdit = z.infer<typeof recipientEditSchema>;
export type PacketInputs = z.infer<typeof packetInputsSchema>;

export const DEFAULT_PACKET_INPUTS: PacketInputs = {
  excludedSectionIds: [],
  includesPrices: false,
  isFinishedSideOut: true,
  editedLetter: null,
  recipientEdits: [],
  photos: [],
  attachments: [],
};

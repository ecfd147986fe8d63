import { z } from 'zod';

const sectionIdSchema = z.enum([
  'cover',
  'permitForm',
  'plotPlan',
  'elevations',
  'ordinanceCheck',
  'materials',
  'neighborLetter',
  'photos',
  'attachments',
]);

/** `fileName` is relative to the job's directory. */
const photoSchema = z.object({ id: z.string(), fileName: z.string(), caption: z.string() });

export const packetInputsSchema = z.object({
  excludedSectionIds: z.array(sectionIdSchema),
  photos: z.array(photoSchema),
});

export type SectionId = z.infer<typeof sectionIdSchema>;
export type Photo = z.infer<typeof photoSchema>;
export type PacketInputs = z.infer<typeof packetInputsSchema>;

export const DEFAULT_PACKET_INPUTS: PacketInputs = { excludedSectionIds: [], photos: [] };

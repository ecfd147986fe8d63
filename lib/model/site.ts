import { z } from 'zod';

import { pointSchema } from '@/lib/geometry/point';

/** Counterclockwise, with the first point not repeated at the end. */
const ringSchema = z.array(pointSchema).min(3);

/** One side of the lot: `ring[startIndex]` forward to `ring[endIndex]`, wrapping. */
const lotLineSchema = z.object({
  startIndex: z.int(),
  endIndex: z.int(),
  role: z.enum(['front', 'street_side', 'side_rear', 'alley', 'unknown']),
  streetName: z.string().nullable(),
  adjoiningAddresses: z.array(z.string()),
});

const lotSchema = z.object({
  source: z.enum(['recorded', 'user']),
  ring: ringSchema,
  holes: z.array(ringSchema),
  /** Detached parts of the same parcel. They have no lot lines. */
  otherParts: z.array(ringSchema),
  /** In ring order, covering each edge once. */
  lotLines: z.array(lotLineSchema),
  neighbors: z.array(z.object({ siteAddress: z.string().nullable(), ring: ringSchema })),
});

const structureSchema = z.object({
  id: z.string(),
  kind: z.enum(['house', 'garage', 'shed', 'driveway', 'pool']),
  /** A recorded structure becomes the user's once it is moved or resized. */
  source: z.enum(['recorded', 'user']),
  ring: ringSchema,
});

/** A strip inside the lot along `lot.lotLines[lotLineIndex]`. */
const easementSchema = z.object({ lotLineIndex: z.int(), widthFt: z.number() });

export const siteSchema = z.object({
  lot: lotSchema.nullable(),
  structures: z.array(structureSchema),
  easements: z.array(easementSchema),
  /** The user's distance from the front lot line to the front yard line; null follows the house. */
  frontYardDepthFt: z.number().nullable(),
});

export type LotLine = z.infer<typeof lotLineSchema>;
export type LotLineRole = LotLine['role'];
export type Lot = z.infer<typeof lotSchema>;
export type Structure = z.infer<typeof structureSchema>;
export type Easement = z.infer<typeof easementSchema>;
export type Site = z.infer<typeof siteSchema>;

export const EMPTY_SITE: Site = {
  lot: null,
  structures: [],
  easements: [],
  frontYardDepthFt: null,
};

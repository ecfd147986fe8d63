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
  /** The name that returns when the side faces a street again. Never displayed. */
  formerStreetName: z.string().optional(),
  adjoiningAddresses: z.array(z.string()),
  /** Present when the side is a circular arc, which the ring's vertices follow. */
  radiusFt: z.number().positive().optional(),
});

const outlineSchema = z.object({
  ring: ringSchema,
  holes: z.array(ringSchema),
  /** Detached parts of the same parcel. They have no lot lines. */
  otherParts: z.array(ringSchema),
  /** In ring order, covering each edge once. */
  lotLines: z.array(lotLineSchema),
});

const centerlineSchema = z.object({
  name: z.string().nullable(),
  path: z.array(pointSchema).min(2),
});

/** The calls of a plat or a deed, as typed. */
const platSchema = z.object({
  /** `bow` is whether a curve bulges into the lot or out of it. */
  rows: z.array(z.object({ text: z.string(), bow: z.enum(['in', 'out']).nullable() })),
  /** Which of the lots that the calls describe equally well was chosen. */
  variantIndex: z.int().nonnegative(),
});

const lotSchema = outlineSchema.extend({
  source: z.enum(['county', 'survey', 'applicant']),
  /** The county's outline, once the user has corrected or replaced it. */
  countyOutline: outlineSchema.optional(),
  /** The compass bearing of the plane's +y axis, from the county's map, a plat or the user. */
  headingDeg: z.number().optional(),
  plat: platSchema.optional(),
  neighbors: z.array(z.object({ siteAddress: z.string().nullable(), ring: ringSchema })),
  /** The centerlines of nearby streets. */
  streets: z.array(centerlineSchema),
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

const treeSchema = z.object({ id: z.string(), point: pointSchema, canopyWidthFt: z.number() });

const noteSchema = z.object({ id: z.string(), point: pointSchema, text: z.string() });

/** One lot corner, on the survey's page and in the plane. */
const controlPointSchema = z.object({
  pagePoint: z.object({ x: z.number(), y: z.number() }),
  point: pointSchema,
});

/** A photo or a one-page PDF under the plan. Page units are pixels or PDF points. */
const surveySchema = z.object({
  kind: z.enum(['photo', 'pdf']),
  /** Relative to the job's directory. */
  fileName: z.string(),
  width: z.number().positive(),
  height: z.number().positive(),
  /** They determine the page's position, rotation and scale. */
  controlPoints: z.tuple([controlPointSchema, controlPointSchema]),
  /** How far a third corner was from its expected position. Null until it is matched to a new lot. */
  checkErrorFt: z.number().nullable(),
});

export const siteSchema = z.object({
  lot: lotSchema.nullable(),
  structures: z.array(structureSchema),
  easements: z.array(easementSchema),
  /** The user's distance from the front lot line to the front yard line; null follows the house. */
  frontYardDepthFt: z.number().nullable(),
  trees: z.array(treeSchema),
  notes: z.array(noteSchema),
  survey: surveySchema.nullable(),
});

export type LotLine = z.infer<typeof lotLineSchema>;
export type LotLineRole = LotLine['role'];
export type LotOutline = z.infer<typeof outlineSchema>;
export type Plat = z.infer<typeof platSchema>;
export type Lot = z.infer<typeof lotSchema>;
export type Structure = z.infer<typeof structureSchema>;
export type Easement = z.infer<typeof easementSchema>;
export type Tree = z.infer<typeof treeSchema>;
export type Note = z.infer<typeof noteSchema>;
export type Survey = z.infer<typeof surveySchema>;
export type Site = z.infer<typeof siteSchema>;

export const EMPTY_SITE: Site = {
  lot: null,
  structures: [],
  easements: [],
  frontYardDepthFt: null,
  trees: [],
  notes: [],
  survey: null,
};

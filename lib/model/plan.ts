import { z } from 'zod';

import { type Point, pointSchema } from '@/lib/geometry/point';

import { EMPTY_SITE, type Site } from './site';
import { materialIdSchema } from './takeoffInputs';

const postSchema = z.object({
  x: z.number(),
  y: z.number(),
  id: z.string(),
  /** Overrides the plan's height for the segment that starts at this post. */
  segmentHeightFt: z.number().optional(),
});

const runSchema = z.object({
  id: z.string(),
  posts: z.array(postSchema),
  /** A closed run has one more segment, from its last post to its first. */
  isClosed: z.boolean(),
  /** An existing fence is drawn but not counted. */
  isExisting: z.boolean(),
});

const gateSchema = z.object({
  id: z.string(),
  startPostId: z.string(),
  endPostId: z.string(),
  /** From the start post to the near edge of the opening. */
  offsetFt: z.number(),
  widthFt: z.number(),
  kind: z.enum(['single', 'double']),
  /** The side that the leaves open toward, looking from the start post to the end post. */
  swingSide: z.enum(['left', 'right']),
  /** The edge of the opening that carries a single gate's hinges. */
  hingeEdge: z.enum(['start', 'end']),
  /** The opening's last known center, where the gate is marked after it loses its segment. */
  lastCenter: pointSchema,
});

export const fenceDesignSchema = z.object({
  runs: z.array(runSchema),
  gates: z.array(gateSchema),
  heightFt: z.number().positive(),
  materialId: materialIdSchema,
  /** For panel materials this is the panel width. */
  postSpacingFt: z.number().positive(),
});

export type Post = z.infer<typeof postSchema> & Point;
export type Run = z.infer<typeof runSchema>;
export type Gate = z.infer<typeof gateSchema>;
export type FenceDesign = z.infer<typeof fenceDesignSchema>;
/** A fence on its site: what the editor changes and undo restores. An edit returns a new one. */
export type Plan = FenceDesign & { site: Site };

export const EMPTY_FENCE_DESIGN: FenceDesign = {
  runs: [],
  gates: [],
  heightFt: 6,
  materialId: 'wood_privacy',
  postSpacingFt: 8,
};

export const EMPTY_PLAN: Plan = { ...EMPTY_FENCE_DESIGN, site: EMPTY_SITE };

import { z } from 'zod';

import { type Point, pointSchema } from '@/lib/geometry/point';

import { DEFAULT_STYLE, type FenceStyle, fenceStyleSchema } from './fenceStyle';
import type { Site } from './site';

export const CONSTRUCTION_STATUSES = ['new', 'existing', 'neighbor', 'to_remove'] as const;
/** `existing` is the owner's fence and `neighbor` a neighbor's; both stay. Only `new` is counted. */
export type ConstructionStatus = (typeof CONSTRUCTION_STATUSES)[number];

const slopeMethodSchema = z.enum(['follow_ground', 'stepped']);
export type SlopeMethod = z.infer<typeof slopeMethodSchema>;

/** How one segment differs from the plan's defaults. `listSegments` resolves absent fields. */
const segmentSettingsSchema = z
  .object({
    styleId: z.string(),
    heightFt: z.number().positive(),
    constructionStatus: z.enum(CONSTRUCTION_STATUSES),
    /** The ground at the end post minus the ground at the start post: negative for a drop. */
    elevationChangeFt: z.number(),
    slopeMethod: slopeMethodSchema,
    /** The length that the user typed. */
    fixedLengthFt: z.number().positive(),
  })
  .partial();
export type SegmentSettings = z.infer<typeof segmentSettingsSchema>;

const postSchema = z.object({
  x: z.number(),
  y: z.number(),
  id: z.string(),
  /** Of the segment that starts at this post. */
  segmentSettings: segmentSettingsSchema.optional(),
});

const runSchema = z.object({
  id: z.string(),
  posts: z.array(postSchema),
  /** A closed run has one more segment, from its last post to its first. */
  isClosed: z.boolean(),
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
  /** Null takes the segment's style. */
  styleId: z.string().nullable(),
  isSelfClosing: z.boolean(),
  isSelfLatching: z.boolean(),
  /** True for a gate that already stands in existing fence. A gate in new fence is always new. */
  isExisting: z.boolean(),
  /** The opening's last known center, where the gate is marked after it loses its segment. */
  lastCenter: pointSchema,
});

export const fenceDesignSchema = z.object({
  runs: z.array(runSchema),
  gates: z.array(gateSchema),
  heightFt: z.number().positive(),
  /** The first is the default, for segments without a `styleId`. */
  styles: z.array(fenceStyleSchema).min(1),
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
  styles: [DEFAULT_STYLE],
};

export function getDefaultStyle({ styles }: Pick<FenceDesign, 'styles'>): FenceStyle {
  return styles[0];
}

export function findStyle(
  { styles }: Pick<FenceDesign, 'styles'>,
  styleId: string | null | undefined,
): FenceStyle | undefined {
  return styles.find(({ id }) => id === styleId);
}

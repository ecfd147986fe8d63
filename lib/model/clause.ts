import { z } from 'zod';

import { variantIdSchema } from './fenceStyle';
import { materialIdSchema } from './takeoffInputs';

/** `left`, `right` and `rear` are shared with a neighbor, as seen from the street. */
const lotLineKindSchema = z.enum([
  'front',
  'street_side',
  'rear_street',
  'alley',
  'left',
  'right',
  'rear',
]);

const featureSchema = z.enum([
  'front_line',
  'street_side_line',
  'rear_street_line',
  'alley',
  'side_line',
  'rear_line',
  'street_corner',
  'alley_corner',
  'rear_corner',
  'driveway',
  'pool',
]);

const proximitySchema = z.strictObject({
  features: z.array(featureSchema),
  distanceFt: z.number(),
});

/** Strict, so that a condition from a newer server is noticed. docs/rules.md defines each key. */
const conditionsSchema = z
  .strictObject({
    yards: z.array(z.enum(['front', 'street_side', 'rear_street', 'side', 'rear'])),
    lotLines: z.array(lotLineKindSchema),
    within: proximitySchema,
    beyond: proximitySchema,
    inSightTriangle: proximitySchema,
    inEasement: z.literal(true),
    isOutsideLot: z.literal(true),
    alongBuildingWithinFt: z.number(),
    isAlongSideLine: z.literal(true),
    housePosition: z.enum(['ahead_of_midpoint', 'ahead_of_rear', 'behind_rear']),
    minBehindHouseFrontFt: z.number(),
    clearOfSetbacks: z.array(z.enum(['front', 'street_side', 'side', 'rear'])),
    isTallerThanNeighborDistance: z.literal(true),
    lotHas: z.array(featureSchema),
    minLotAreaAcres: z.number(),
    heightAboveFt: z.number(),
    maxPanelHeightFt: z.number(),
    groundGapBelowIn: z.number(),
    materials: z.array(materialIdSchema),
    variants: z.array(variantIdSchema),
    openPercentBelow: z.number(),
    minOpenPercent: z.number(),
    isFinishedSideIn: z.literal(true),
    isDrivewayGate: z.literal(true),
    maxGateWidthFt: z.number(),
    lengthAboveFt: z.number(),
    straightLengthAboveFt: z.number(),
    maxFrontLengthPercent: z.number(),
    isMixed: z.literal(true),
    answeredYes: z.string(),
    answeredNo: z.string(),
  })
  .partial();

export const outcomeSchema = z.enum(['allowed', 'requires_review', 'prohibited']);

/** With neither a limit nor an outcome of its own, a clause would change nothing. */
export const clauseSchema = z.strictObject({
  when: conditionsSchema,
  /** Completes a sentence about the limit: "on a lakeshore lot". */
  label: z.string(),
  limitValue: z.number().nullable(),
  outcome: outcomeSchema.nullable(),
});

export const permitClauseSchema = z.strictObject({
  when: conditionsSchema,
  label: z.string(),
  /** Null when the office decides. */
  isRequired: z.boolean().nullable(),
});

export const questionSchema = z.object({
  id: z.string(),
  kind: z.enum(['yes_no', 'distance']),
  text: z.string(),
});

export type LotLineKind = z.infer<typeof lotLineKindSchema>;
export type Feature = z.infer<typeof featureSchema>;
export type Proximity = z.infer<typeof proximitySchema>;
export type Conditions = z.infer<typeof conditionsSchema>;
export type Outcome = z.infer<typeof outcomeSchema>;
export type Clause = z.infer<typeof clauseSchema>;
export type Question = z.infer<typeof questionSchema>;

// The released job format 1. Never change it, and import no current schema into it.
import { z } from 'zod';

const pointSchema = z.object({ x: z.number(), y: z.number() });

const originSchema = z.object({ lat: z.number(), lon: z.number(), headingDeg: z.number() });

const ringSchema = z.array(pointSchema).min(3);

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
  otherParts: z.array(ringSchema),
  lotLines: z.array(lotLineSchema),
  neighbors: z.array(z.object({ siteAddress: z.string().nullable(), ring: ringSchema })),
});

const structureSchema = z.object({
  id: z.string(),
  kind: z.enum(['house', 'garage', 'shed', 'driveway', 'pool']),
  source: z.enum(['recorded', 'user']),
  ring: ringSchema,
});

const easementSchema = z.object({ lotLineIndex: z.int(), widthFt: z.number() });

const siteSchema = z.object({
  lot: lotSchema.nullable(),
  structures: z.array(structureSchema),
  easements: z.array(easementSchema),
  frontYardDepthFt: z.number().nullable(),
});

const materialIdSchema = z.enum([
  'wood_privacy',
  'wood_picket',
  'wood_panel',
  'vinyl',
  'aluminum',
  'chain_link',
  'split_rail',
]);

const BAG_SIZES_LB = [50, 60, 80] as const;

const picketLayoutSchema = z.object({
  widthIn: z.number().positive(),
  gapIn: z.number().nonnegative(),
  railCount: z.int().min(2).optional(),
});

const quantityOverrideSchema = z.object({
  quantity: z.int().nonnegative(),
  computedQuantity: z.int().nonnegative(),
});

const takeoffInputsSchema = z.object({
  postDepthIn: z.number().positive().nullable(),
  holeDiameterIn: z.number().positive().nullable(),
  bagSizeLb: z.literal(BAG_SIZES_LB),
  concreteWastePercent: z.number().nonnegative(),
  wastePercent: z.number().nonnegative(),
  hasSplitRailFootings: z.boolean(),
  picketLayouts: z.partialRecord(materialIdSchema, picketLayoutSchema),
  overrides: z.record(z.string(), quantityOverrideSchema),
});

const postSchema = pointSchema.extend({
  id: z.string(),
  segmentHeightFt: z.number().optional(),
});

const runSchema = z.object({
  id: z.string(),
  posts: z.array(postSchema),
  isClosed: z.boolean(),
  isExisting: z.boolean(),
});

const gateSchema = z.object({
  id: z.string(),
  startPostId: z.string(),
  endPostId: z.string(),
  offsetFt: z.number(),
  widthFt: z.number(),
  kind: z.enum(['single', 'double']),
  swingSide: z.enum(['left', 'right']),
  hingeEdge: z.enum(['start', 'end']),
  lastCenter: pointSchema,
});

const planSchema = z.object({
  runs: z.array(runSchema),
  gates: z.array(gateSchema),
  heightFt: z.number().positive(),
  materialId: materialIdSchema,
  postSpacingFt: z.number().positive(),
  site: siteSchema,
});

const ruleSchema = z.object({
  id: z.string(),
  category: z.enum([
    'height_front',
    'height_side_rear',
    'height_street_side',
    'setback',
    'neighbor_consent',
    'fee',
    'corner_visibility',
    'material',
    'finished_side',
    'other',
  ]),
  zone: z.enum(['front', 'street_side', 'side_rear', 'any']),
  limitValue: z.number().nullable(),
  unit: z.enum(['ft', 'usd']).nullable(),
  conditionalLimitValue: z.number().nullable(),
  requiresOpen: z.boolean(),
  minOpenPercent: z.number().nullable(),
  rearYardOnly: z.boolean(),
  frontDepthFt: z.number().nullable(),
  prohibitedMaterials: z.array(z.string()),
  section: z.string().nullable(),
  codeSectionUrl: z.string(),
  sourceKind: z.enum(['code', 'city_page', 'secondary']),
  sourceDate: z.string().nullable(),
  text: z.string(),
});

const formFieldSchema = z.object({
  label: z.string(),
  kind: z.enum(['text', 'checkbox', 'signature']),
  valueKey: z.string().nullable(),
  columnSpan: z.int(),
});

const formTemplateSchema = z.object({
  id: z.string(),
  title: z.string(),
  blocks: z.array(
    z.object({ title: z.string(), fields: z.array(formFieldSchema), notices: z.array(z.string()) }),
  ),
});

const citySchema = z.object({
  id: z.string(),
  name: z.string(),
  state: z.string(),
  codeUrl: z.string(),
  codeUrlKind: z.enum(['code', 'city_page', 'home_page']),
  permitRequired: z.boolean().nullable(),
  permitNote: z.string().nullable(),
  permitOffice: z.object({
    name: z.string().nullable(),
    url: z.string().nullable(),
    phone: z.string().nullable(),
    address: z.string().nullable(),
  }),
  submittals: z.array(z.string()),
  rules: z.array(ruleSchema),
  formTemplateId: z.string().nullable(),
  formTemplate: formTemplateSchema.nullable(),
  cityForm: z.object({ title: z.string().nullable(), pageUrl: z.string() }).nullable(),
});

const ruleInputsSchema = z.object({
  limits: z.record(z.string(), z.number().nonnegative()),
  isLetterConfirmed: z.boolean(),
});

const SECTION_IDS = [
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

const jobFileSchema = z.object({ id: z.string(), fileName: z.string() });

const photoSchema = jobFileSchema.extend({ caption: z.string() });

const attachmentSchema = jobFileSchema.extend({
  name: z.string(),
  pageCount: z.int(),
  sizeBytes: z.int(),
});

const editedLetterSchema = z.object({
  text: z.string(),
  quotedFigures: z.record(z.string(), z.string()),
});

const recipientEditSchema = z.object({
  id: z.string(),
  name: z.string(),
  address: z.string(),
  isIncluded: z.boolean(),
});

const packetInputsSchema = z.object({
  excludedSectionIds: z.array(z.enum(SECTION_IDS)),
  includesPrices: z.boolean(),
  isFinishedSideOut: z.boolean(),
  editedLetter: editedLetterSchema.nullable(),
  recipientEdits: z.array(recipientEditSchema),
  photos: z.array(photoSchema),
  attachments: z.array(attachmentSchema),
});

const personSchema = z.object({ name: z.string(), phone: z.string(), email: z.string() });

const contractorSchema = personSchema.extend({
  address: z.string(),
  licenseNumber: z.string(),
  licenseExpiry: z.string(),
  insurer: z.string(),
});

const answerSchema = z.boolean().nullable();

const applicantInputsSchema = z.object({
  applicantRole: z.enum(['owner', 'tenant', 'contractor']).nullable(),
  owner: personSchema.extend({ address: z.string(), isAtSite: z.boolean() }),
  tenant: personSchema,
  contractor: contractorSchema,
  isSelfBuilt: z.boolean(),
  parcelNumber: z.string(),
  workValue: z.string(),
  isReplacement: answerSchema,
  isRemovingFence: answerSchema,
  isFenceOwnershipKnown: answerSchema,
  isNextToWater: answerSchema,
});

const sizeSchema = z.object({ width: z.number(), height: z.number() });

const boxSchema = sizeSchema.extend({ x: z.number(), y: z.number() });

const entryContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('value'), valueKey: z.string() }),
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({ kind: z.literal('check') }),
]);

const formEntrySchema = z.object({
  id: z.string(),
  pageIndex: z.int(),
  box: boxSchema,
  content: entryContentSchema,
});

const cityFormSchema = z.object({
  cityId: z.string(),
  directoryName: z.string(),
  displayName: z.string(),
  entries: z.array(formEntrySchema),
});

const permitInputsSchema = applicantInputsSchema.extend({
  cityForm: cityFormSchema.nullable(),
  isCityFormSelected: z.boolean(),
});

const parcelRecordSchema = z.object({
  parcelId: z.string().nullable(),
  siteAddress: z.string().nullable(),
  sourceOfficeId: z.string(),
  sourceOfficeName: z.string(),
  credit: z.string().nullable(),
  buildingCredit: z.string().nullable(),
  fetchedAt: z.iso.datetime(),
});

export const format1JobSchema = z.object({
  schemaVersion: z.literal(1),
  id: z.string(),
  name: z.string(),
  addressText: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  city: citySchema.nullable(),
  origin: originSchema.nullable(),
  parcel: parcelRecordSchema.nullable(),
  plan: planSchema,
  ruleInputs: ruleInputsSchema,
  takeoffInputs: takeoffInputsSchema,
  packet: packetInputsSchema,
  permit: permitInputsSchema,
});

export type Format1Job = z.infer<typeof format1JobSchema>;

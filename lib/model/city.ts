import { z } from 'zod';

import { clauseSchema, outcomeSchema, permitClauseSchema, questionSchema } from './clause';

const categorySchema = z.enum([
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
]);
const zoneSchema = z.enum(['front', 'street_side', 'side_rear', 'any']);

const citationSchema = z.object({
  id: z.string(),
  /** Names a rule that its category does not: "Shoreline". */
  title: z.string().nullable().catch(null),
  section: z.string().nullable(),
  codeSectionUrl: z.string(),
  sourceKind: z.enum(['code', 'city_page', 'secondary']).catch('secondary'),
  sourceDate: z.string().nullable(),
  text: z.string(),
});

const knownRuleSchema = citationSchema.extend({
  category: categorySchema,
  zone: zoneSchema,
  /** The limit where no clause holds. */
  limitValue: z.number().nullable(),
  unit: z.enum(['ft', 'usd']).nullable(),
  /** The city states this rule's heights in inches. `limitValue` is in feet regardless. */
  isStatedInInches: z.boolean(),
  /** The outcome where no clause holds. With neither this nor a limit, the rule is check. */
  outcome: outcomeSchema.nullable(),
  clauses: z.array(clauseSchema),
  /** Adds `amount` for each started `stepLengthFt` of fence past `includedLengthFt`. */
  feeSteps: z
    .strictObject({ includedLengthFt: z.number(), stepLengthFt: z.number(), amount: z.number() })
    .nullable(),
  /** Some of the rule's conditions are missing, so it is at best check. The server never sets it. */
  isIncomplete: z.boolean().default(false),
});

/** A rule that this version cannot interpret keeps its sentence and has no limit. */
const unknownRuleSchema = z
  .union([
    citationSchema.extend({ category: categorySchema, zone: zoneSchema }),
    citationSchema.transform((rule) => ({ ...rule, category: 'other', zone: 'any' }) as const),
  ])
  .transform((rule): Rule => ({
    ...rule,
    limitValue: null,
    unit: null,
    isStatedInInches: false,
    outcome: null,
    clauses: [],
    feeSteps: null,
    isIncomplete: true,
  }));

/** Stands in for permit clauses that this version lacks or cannot interpret. */
export const UNKNOWN_PERMIT_CLAUSE = { when: {}, label: '', isRequired: null };

const formFieldSchema = z.object({
  label: z.string(),
  kind: z.enum(['text', 'checkbox', 'signature']).catch('text'),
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

/** The server's city record, as cached with a job. */
export const citySchema = z.object({
  id: z.string(),
  name: z.string(),
  state: z.string(),
  codeUrl: z.string(),
  codeUrlKind: z.enum(['code', 'city_page', 'home_page']).catch('home_page'),
  /** For a fence for which no permit clause holds. */
  permitRequired: z.boolean().nullable(),
  permitClauses: z.array(permitClauseSchema.catch(UNKNOWN_PERMIT_CLAUSE)),
  permitNote: z.string().nullable(),
  permitOffice: z.object({
    name: z.string().nullable(),
    url: z.string().nullable(),
    phone: z.string().nullable(),
    address: z.string().nullable(),
  }),
  submittals: z.array(z.string()),
  postDepthIn: z.number().nullable(),
  /** The front rules hold for all land ahead of the house, wherever the front yard line is. */
  frontYardReachesHouse: z.boolean(),
  /** A question of an unknown kind is dropped, so its clauses stay undecided. */
  questions: z
    .array(questionSchema.nullable().catch(null))
    .transform((questions) => questions.filter((question) => question !== null)),
  rules: z.array(z.union([knownRuleSchema, unknownRuleSchema])),
  formTemplateId: z.string().nullable(),
  formTemplate: formTemplateSchema.nullable(),
  cityForm: z.object({ title: z.string().nullable(), pageUrl: z.string() }).nullable(),
});

export type Rule = z.infer<typeof knownRuleSchema>;
export type FormTemplate = z.infer<typeof formTemplateSchema>;
export type City = z.infer<typeof citySchema>;

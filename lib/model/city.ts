import { z } from 'zod';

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
  /** The side and rear limit is stated for the rear yard only. */
  rearYardOnly: z.boolean(),
  /** The front limit holds for this distance from the front lot line, even beside the house. */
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

/** The server's city record, as cached with a job. */
export const citySchema = z.object({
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

export type Rule = z.infer<typeof ruleSchema>;
export type FormTemplate = z.infer<typeof formTemplateSchema>;
export type City = z.infer<typeof citySchema>;

import { type City, type Rule, UNKNOWN_PERMIT_CLAUSE } from '../city';
import type { Clause } from '../clause';
import { materialIdSchema } from '../takeoffInputs';
import type { Format1Job } from './format1Schema';

type Format1City = NonNullable<Format1Job['city']>;
type Format1Rule = Format1City['rules'][number];

/** Keeps what failed in format 1 failing, and what a condition excused from failing. */
function listClauses(rule: Format1Rule): Clause[] {
  const { category, limitValue, conditionalLimitValue, prohibitedMaterials } = rule;
  const materials = materialIdSchema.options.filter((id) => prohibitedMaterials.includes(id));
  if (materials.length > 0) {
    const label = 'in this material';
    return [{ when: { materials }, label, limitValue: null, outcome: 'prohibited' }];
  }
  if (limitValue === null || conditionalLimitValue === null) return [];
  return [
    {
      when: category === 'setback' ? {} : { heightAboveFt: limitValue },
      label: 'under the rule’s condition',
      limitValue: conditionalLimitValue,
      outcome: 'requires_review',
    },
  ];
}

function migrateRule(rule: Format1Rule): Rule {
  const { id, category, zone, limitValue, unit, text } = rule;
  const { section, codeSectionUrl, sourceKind, sourceDate } = rule;
  return {
    ...{ id, category, zone, limitValue, unit, text },
    ...{ section, codeSectionUrl, sourceKind, sourceDate },
    title: null,
    isStatedInInches: false,
    outcome: null,
    clauses: listClauses(rule),
    feeSteps: null,
    isIncomplete: true,
  };
}

/** Format 1 kept a rule's conditions, and the permit's threshold, only as prose. */
export function migrateCity(city: Format1City): City {
  return {
    ...city,
    permitClauses: city.permitNote === null ? [] : [UNKNOWN_PERMIT_CLAUSE],
    postDepthIn: null,
    frontYardReachesHouse: false,
    questions: [],
    rules: city.rules.map(migrateRule),
  };
}

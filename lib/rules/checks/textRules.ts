import { getMaterial, MATERIALS } from '@/lib/model/catalog';
import type { Rule } from '@/lib/model/city';
import { getPlan } from '@/lib/model/job';
import { getDefaultStyle } from '@/lib/model/plan';

import type { RuleContext, ZonedFencePart } from '../context';
import type { RuleCheck } from '../types';
import { describeUnknownZone, formatSegmentsSubject, YARD_NAMES, ZONE_TITLES } from '../wording';
import { createCheck, type Finding, getRuleSubject } from './createCheck';

/** A street-side yard is also a side or back yard, so side and rear rules reach into it. */
function listRuleParts(context: RuleContext, { zone }: Rule): ZonedFencePart[] {
  if (zone === 'any') return context.parts;
  if (zone !== 'side_rear') return context.partsByZone[zone];
  return context.parts.filter(({ zones }) => zones.some((partZone) => partZone !== 'front'));
}

function isZoneFenced(context: RuleContext, rule: Rule): boolean {
  return rule.zone === 'any' || listRuleParts(context, rule).length > 0;
}

function findProhibitedMaterial(context: RuleContext, rule: Rule, materialName: string): Finding {
  const { zone } = rule;
  const parts = listRuleParts(context, rule);
  if (zone === 'any') {
    return { verdict: 'fail', reason: `The city doesn’t allow ${materialName}.`, parts };
  }
  const certainParts = parts.filter(({ zones }) => zones.length === 1 && zones[0] === zone);
  if (certainParts.length > 0) {
    const reason = `${formatSegmentsSubject(context, certainParts)} ${materialName} in the ${YARD_NAMES[zone]}.`;
    return { verdict: 'fail', reason, parts: certainParts };
  }
  if (parts.every(({ zones }) => zones.length === 1)) {
    return { verdict: 'check', reason: 'Ask whether this also holds along a side street.', parts };
  }
  const { missingSiteInput } = context;
  return { verdict: 'check', reason: describeUnknownZone(context, zone), parts, missingSiteInput };
}

function compareMaterial(context: RuleContext, rule: Rule): Finding {
  const material = getMaterial(getDefaultStyle(getPlan(context.job)).materialId);
  const prohibited = MATERIALS.filter(({ id }) => rule.prohibitedMaterials.includes(id));
  if (prohibited.length === 0) return { verdict: 'check' };

  const values = {
    limitText: `No ${prohibited.map(({ name }) => name.toLowerCase()).join(' or ')}`,
    planText: material.name,
  };
  if (prohibited.includes(material)) {
    return { ...findProhibitedMaterial(context, rule, material.name.toLowerCase()), ...values };
  }
  const isStyleRegulated = context.city.rules.some(
    ({ zone, requiresOpen }) => zone === rule.zone && requiresOpen,
  );
  if (!isStyleRegulated) return { verdict: 'pass', ...values };
  const reason = 'The city also sets the style of fence here. Ask whether yours qualifies.';
  return { verdict: 'check', reason, ...values };
}

/** Null when no fence is in the rule's zone. */
export function checkMaterial(context: RuleContext, rule: Rule): RuleCheck | null {
  if (!isZoneFenced(context, rule)) return null;
  const title = rule.zone === 'any' ? 'Materials' : `${ZONE_TITLES[rule.zone]} materials`;
  return createCheck(getRuleSubject(rule), title, compareMaterial(context, rule));
}

function getTextRuleTitle({ category, zone }: Rule): string {
  if (category === 'finished_side') return 'Finished side';
  return zone === 'any' ? 'Other rule' : `${ZONE_TITLES[zone]} rule`;
}

/** A rule that cannot be computed is check. Null when no fence is in the rule's zone. */
export function checkTextRule(context: RuleContext, rule: Rule): RuleCheck | null {
  if (!isZoneFenced(context, rule)) return null;
  return createCheck(getRuleSubject(rule), getTextRuleTitle(rule), { verdict: 'check' });
}

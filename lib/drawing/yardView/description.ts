import { describeStyle } from '@/lib/model/catalog';
import type { Plan } from '@/lib/model/plan';
import { computeTotals } from '@/lib/plan/layout';
import { listNewSegments, listSegments } from '@/lib/plan/segments';
import { isBuilding, STRUCTURE_NAMES } from '@/lib/site/structures';
import { formatCount, formatFeet, formatList, formatNumber } from '@/lib/text/format';
import { groupValues } from '@/lib/utils/groupValues';
import { sumNumbers } from '@/lib/utils/numbers';

/** Says what the picture does not know. Empty when there is nothing of the kind in it. */
export function getYardViewCaption(plan: Plan): string {
  const hasSlope = listSegments(plan).some(({ elevationChangeFt }) => elevationChangeFt !== 0);
  return [
    plan.site.structures.some(isBuilding) && 'Building heights are not measured.',
    hasSlope && 'Ground is shown level.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** The picture in a sentence, for a screen reader. */
export function describeYardView(plan: Plan): string {
  const groups = groupValues(
    listNewSegments(plan),
    ({ style, heightFt }) => `${style.id}:${heightFt}`,
  );
  const fenceTexts = groups.map((segments) => {
    const [{ style, heightFt }] = segments;
    const lengthText = formatNumber(sumNumbers(segments.map(({ lengthFt }) => lengthFt)), 0);
    return `${lengthText} ft of ${describeStyle(style).toLowerCase()} fence ${formatFeet(heightFt)} high`;
  });
  const { gateCount } = computeTotals(plan);
  const parts = gateCount > 0 ? [...fenceTexts, formatCount(gateCount, 'gate')] : fenceTexts;
  const names = new Set(
    plan.site.structures.map(({ kind }) => STRUCTURE_NAMES[kind].toLowerCase()),
  );
  const surroundings = names.size > 0 ? `, with the ${formatList([...names])}` : '';
  return `A picture of the yard${surroundings}: ${parts.length > 0 ? formatList(parts) : 'no new fence yet'}.`;
}

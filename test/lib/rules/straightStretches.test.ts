import { measureStraightStretches } from '@/lib/rules/clauses/straightStretches';
import { createRuleContext } from '@/lib/rules/context';
import { createCity, createCoveredJob } from '@/test/fixtures/jobs';
import { createPlan } from '@/test/fixtures/plans';

import { parseCoordinates } from './ruleJobs';

function listStretchLengths(plan) {
  const context = createRuleContext(createCoveredJob({ plan }), createCity());
  const lengthsFt = measureStraightStretches(context);
  return context.segments.map(({ id }) => lengthsFt.get(id));
}

test('a stretch continues through a post in line and ends at a corner', () => {
  const plan = createPlan(parseCoordinates('0,0 0,40 0,70 20,70'));
  expect(listStretchLengths(plan)).toEqual([70, 70, 20]);
});

test('a stretch continues through the first post of a closed run', () => {
  const plan = createPlan(parseCoordinates('10,0 30,0 30,40 0,40 0,0'));
  plan.runs[0].isClosed = true;
  expect(listStretchLengths(plan)).toEqual([30, 40, 30, 40, 30]);
});

test('a stretch ends at a change of material', () => {
  const plan = createPlan(parseCoordinates('0,0 0,40 0,70'));
  plan.styles.push({ ...plan.styles[0], id: 'metal', materialId: 'aluminum' });
  plan.runs[0].posts[1].segmentSettings = { styleId: 'metal' };
  expect(listStretchLengths(plan)).toEqual([40, 30]);
});

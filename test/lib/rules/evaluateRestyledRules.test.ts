import { getPlan, replacePlan } from '@/lib/model/job';
import { EMPTY_SITE } from '@/lib/model/site';
import { selectMaterial } from '@/lib/plan/styleEdits';
import { evaluateRestyledRules } from '@/lib/rules/evaluateRestyledRules';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { CITIES } from '@/test/fixtures/cities';
import { createCornerYardPlan } from '@/test/fixtures/cornerYard';
import { changeJob, createCoveredJob } from '@/test/fixtures/jobs';
import { createSite } from '@/test/fixtures/plans';
import { parsePlan } from '@/test/lib/plan/support';

const wholeLotPlan = parsePlan('0.5,2 0.5,118 58,118 58,2 20,2', { site: createSite() });

const MATERIAL_IDS = ['vinyl', 'aluminum', 'chain_link'] as const;

const summarizeChecks = (checks) =>
  checks
    .filter(({ category }) => category !== 'fee')
    .map(({ id, verdict, limitText, planText, reason }) =>
      [id, verdict, limitText, planText, reason].join(' | '),
    )
    .sort();

test.each([
  ['a fence around the lot', wholeLotPlan],
  ['two styles', createCornerYardPlan()],
  ['no lot', { ...wholeLotPlan, site: EMPTY_SITE }],
])('equals a full evaluation in every city, for %s', (_name, plan) => {
  for (const city of CITIES) {
    const baseJob = changeJob(createCoveredJob({ city, plan }), { isFinishedSideOut: false });
    for (const id of MATERIAL_IDS) {
      const job = replacePlan(baseJob, selectMaterial(getPlan(baseJob), id));
      expect(summarizeChecks(evaluateRestyledRules(job, baseJob))).toEqual(
        summarizeChecks(evaluateRules(job)),
      );
    }
  }
});

test('tests the height of a panel that the gap below raises', () => {
  const styles = [{ ...wholeLotPlan.styles[0], groundGapIn: 2 }];
  const baseJob = createCoveredJob({ plan: { ...wholeLotPlan, styles } });
  const job = replacePlan(baseJob, selectMaterial(getPlan(baseJob), 'vinyl'));
  const rows = summarizeChecks(evaluateRestyledRules(job, baseJob));
  expect(rows).toEqual(summarizeChecks(evaluateRules(job)));
  expect(rows).not.toEqual(summarizeChecks(evaluateRules(baseJob)));
});

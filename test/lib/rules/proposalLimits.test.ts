import { compareMaterials } from '@/lib/materials/comparison';
import { listYardProposals, type YardProposal } from '@/lib/plan/backYard';
import { listSegments } from '@/lib/plan/segments';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { getProposalLimits } from '@/lib/rules/proposalLimits';
import { CITIES, getCity } from '@/test/fixtures/cities';
import { EXAMPLE_SITES } from '@/test/fixtures/exampleSites';
import { createCoveredJob } from '@/test/fixtures/jobs';
import { EMPTY_PLAN } from '@/test/fixtures/plans';
import { formatRuns, listHeights, parsePlan } from '@/test/lib/plan/support';

function listProposals(city, siteName) {
  const plan = { ...EMPTY_PLAN, site: EXAMPLE_SITES[siteName] };
  const limits = getProposalLimits(createCoveredJob({ city, plan }));
  return listYardProposals(plan, limits) as YardProposal[];
}

test('Duluth’s back yard keeps its setback from the alley only', () => {
  const [{ plan }] = listProposals(getCity('duluth-mn'), 'alley');
  expect(formatRuns(plan)).toEqual(['16,54 1,54 1,116 59,116 59,54 44,54']);
});

test.each([
  ['duluth-mn', true],
  ['milford-mi', false],
  ['cleveland-oh', false],
])('in %s, a solid fence around the whole lot is offered: %s', (cityId, expected) => {
  const kinds = listProposals(getCity(cityId), 'interior').map(({ kind }) => kind);
  expect(kinds.includes('whole_lot')).toBe(expected);
});

test('an open question does not lower the back yard', () => {
  const [{ plan }] = listProposals(getCity('big-lake-mn'), 'interior');
  expect(new Set(listHeights(plan))).toEqual(new Set([6]));
});

test.each([
  ['raleigh-nc', 'corner'],
  ['raleigh-nc', 'narrow_corner'],
  ['orlando-fl', 'narrow_corner'],
])('in %s, an open question leaves no notch in the fence of the %s lot', (cityId, siteName) => {
  const [{ plan }] = listProposals(getCity(cityId), siteName);
  const notches = listSegments(plan).filter(
    ({ lengthFt, heightFt }, index, segments) =>
      lengthFt < 3 &&
      heightFt < segments[index - 1]?.heightFt &&
      heightFt < segments[index + 1]?.heightFt,
  );
  expect(notches).toEqual([]);
});

test('no proposal on an interior lot fails a rule in any city', () => {
  const failures = CITIES.flatMap((city) =>
    listProposals(city, 'interior').flatMap(({ kind, plan }) =>
      evaluateRules(createCoveredJob({ city, plan }))
        .filter(({ verdict }) => verdict === 'fail')
        .map(({ title }) => `${city.id} ${kind}: ${title}`),
    ),
  );
  expect(failures).toEqual([]);
});

test('Compare fails only the solid materials in Muskegon’s front yard', () => {
  const plan = parsePlan('10,10 50,10', { site: EXAMPLE_SITES.interior, heightFt: 4 });
  const job = createCoveredJob({ city: getCity('muskegon-mi'), plan });
  const failingIds = compareMaterials(job, {}, 'default')
    .filter(({ ruleChecks }) => ruleChecks.some(({ verdict }) => verdict === 'fail'))
    .map(({ style }) => style.materialId);
  expect(failingIds).toEqual(['wood_privacy', 'wood_panel', 'vinyl']);
});

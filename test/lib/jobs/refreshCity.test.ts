import { refreshCity } from '@/lib/jobs/refreshCity';
import { getJob, saveJob } from '@/lib/jobs/store';
import { createCity, createCoveredJob } from '@/test/fixtures/jobs';

const job = createCoveredJob({ updatedAt: '2027-01-01T00:00:00.000Z' });
const stricterCity = createCity({
  rules: createCity().rules.map((rule) =>
    rule.category === 'height_side_rear' ? { ...rule, limitValue: 4 } : rule,
  ),
});

beforeEach(() => void saveJob(job));

test('a lower limit reports the row that now fails', () => {
  expect(refreshCity(job.id, stricterCity)).toMatchObject([
    { category: 'height_side_rear', verdict: 'fail' },
  ]);
});

test('the new rules are saved without changing the job’s date', () => {
  refreshCity(job.id, stricterCity);

  expect(getJob(job.id)).toMatchObject({
    updatedAt: job.updatedAt,
    property: { city: stricterCity },
  });
});

test.each([
  ['unchanged rules', createCity()],
  ['the rules of another city', { ...stricterCity, id: 'other' }],
])('%s leave the job as it is', (_name, city) => {
  refreshCity(job.id, city);

  expect(getJob(job.id)).toBe(job);
});

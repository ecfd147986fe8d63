import { getJobSubtitle, numberOptions } from '@/lib/jobs/listing';
import { EMPTY_PEOPLE } from '@/lib/model/people';
import { matchesSearch } from '@/lib/text/search';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';

const owner = { ...EMPTY_PEOPLE.owner, name: 'Sample Owner' };

test.each([
  [createCoveredJob(), 'Sampleton'],
  [createCoveredJob({ owner }), 'Sample Owner · Sampleton'],
  [createCoveredJob({ name: 'Back yard' }), '100 Sample St'],
  [createGridJob(), 'No address'],
])('the subtitle adds to the title: %#', (job, expected) => {
  expect(getJobSubtitle(job)).toBe(expected);
});

test('only jobs with one address and name are numbered, oldest first', () => {
  const jobs = [
    createCoveredJob({ id: 'copy', createdAt: '2027-01-02T00:00:00.000Z' }),
    createCoveredJob({ id: 'original', createdAt: '2027-01-01T00:00:00.000Z' }),
    createCoveredJob({ name: 'Vinyl' }),
    createGridJob(),
    createGridJob(),
  ];

  expect(Object.fromEntries(numberOptions(jobs))).toEqual({ original: 1, copy: 2 });
});

test.each([
  ['sample street', '100 Sample St', true],
  ['sample stre', '100 Sample St', true],
  ['elm rd', '8 Elm Road', true],
  ['north elm', '8 N. Elm Road', true],
  ['elm street', '8 Elm Road', false],
])('searching "%s" in "%s" gives %s', (query, address, expected) => {
  expect(matchesSearch(query, [address])).toBe(expected);
});

import { matchesCitySearch, matchesSearch } from '@/lib/text/search';

const DULUTH = { name: 'Duluth', state: 'MN' };

test.each([
  ['Mt. Airy', { name: 'Mount Airy', state: 'MD' }],
  ['st.paul', { name: 'Saint Paul', state: 'MN' }],
  ['Saint George', { name: 'St. George', state: 'UT' }],
  ['Fuquay Varina', { name: 'Fuquay-Varina', state: 'NC' }],
  ['City of Duluth', DULUTH],
  ['Duluth, MN 55802', DULUTH],
  ['Duluth,MN 55802-1234, USA', DULUTH],
  ['Duluth, Minnesota 558', DULUTH],
  ['', DULUTH],
])('"%s" finds its city', (query, city) => {
  expect(matchesCitySearch(query, city)).toBe(true);
});

test.each(['Duluth, GA 30096', 'City of Superior', '30096'])(
  '"%s" does not find Duluth',
  (query) => {
    expect(matchesCitySearch(query, DULUTH)).toBe(false);
  },
);

test('a five-digit house number is searched for outside the city search', () => {
  expect(matchesSearch('15115 Jefferson', ['15117 Jefferson Ave'])).toBe(false);
});

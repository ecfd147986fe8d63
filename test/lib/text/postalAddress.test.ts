import { formatPostalAddress, splitAddress } from '@/lib/text/postalAddress';

test.each([
  [
    '12 Oak St, Apt 2, St. Clair Shores, MI 48080',
    ['12 Oak St, Apt 2', 'St. Clair Shores', 'MI', '48080'],
  ],
  ['12 Oak St, Detroit, mi 48201-1234, USA', ['12 Oak St', 'Detroit', 'MI', '48201-1234']],
  ['12 Oak St, Duluth, Minnesota', ['12 Oak St', 'Duluth', 'MN', '']],
])('%j splits into %j', (text, expected) => {
  expect(Object.values(splitAddress(text))).toEqual(expected);
});

test.each([
  '20 Example St. Clair Shores, MI 48080',
  '20 Example Ave, Suite B Warren, MI 48088',
  '77 Lake Dr Apt 2 Troy MI 48084',
  '20 Example Ave, Warren, Macomb County, MI',
  '20 Example Ave, Macomb County, MI',
  'Unit 2, Oak St',
])('%j stays whole', (text) => {
  expect(splitAddress(text)).toEqual({ street: text, city: '', state: '', zip: '' });
});

test('a spelled-out state prints as its code', () => {
  const address = { street: '1 Oak St ', city: 'Troy', state: 'michigan', zip: '48084' };
  expect(formatPostalAddress(address)).toBe('1 Oak St, Troy, MI 48084');
});

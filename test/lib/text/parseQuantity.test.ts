import * as fc from 'fast-check';

import { formatNumber } from '@/lib/text/format';
import { MAX_QUANTITY, parseQuantity } from '@/lib/text/parseQuantity';

fc.configureGlobal({ seed: 6, numRuns: 500 });

test.each([
  ['0', 0],
  [' 080 ', 80],
  ['1,200', 1200],
  ['12.0', 12],
  ['１２', 12],
  ['  ', 'empty'],
  ['-3', 'negative'],
  ['−3.5', 'negative'],
  ['2.5', 'fractional'],
  ['2,5', 'fractional'],
  ['2½', 'fractional'],
  ['1.000', 'fractional'],
  ['1e3', 'not_a_number'],
  ['ten', 'not_a_number'],
  ['1000000', 'too_large'],
])('parses %j as %s', (text, expectedResult) => {
  expect(parseQuantity(text)).toBe(expectedResult);
});

test('parses every formatted quantity back to its value', () => {
  fc.assert(
    fc.property(fc.nat(MAX_QUANTITY), (quantity) => {
      expect(parseQuantity(formatNumber(quantity, 0))).toBe(quantity);
    }),
  );
});

test('gives an error code or an integer in range for any text', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d+,./ e-]{0,12}$/));
  fc.assert(
    fc.property(texts, (text) => {
      expect(String(parseQuantity(text))).toMatch(/^(\d{1,6}|[a-z_]+)$/);
    }),
  );
});

import * as fc from 'fast-check';

import { formatDollars } from '@/lib/text/format';
import { hasDecimalComma, MAX_PRICE, parsePrice } from '@/lib/text/parsePrice';

fc.configureGlobal({ seed: 6, numRuns: 500 });

test.each([
  ['$1,250.50', 1250.5],
  [' $ 12 ', 12],
  ['1,250', 1250],
  ['12,50', 12.5],
  ['.5', 0.5],
  ['12.', 12],
  ['12$', 12],
  ['12 USD', 12],
  ['＄１２', 12],
  ['0', 0],
])('parses %j as %d', (text, expectedPrice) => {
  expect(parsePrice(text)).toBe(expectedPrice);
});

test.each([
  '',
  '$',
  '.',
  '-5',
  '$-5',
  '1.250',
  '0,125',
  '1,2,3',
  '1e3',
  '12 50',
  '€5',
  '1000000.01',
])('refuses %j', (text) => {
  expect(parsePrice(text)).toBeNull();
});

test('parses every formatted price back to its value', () => {
  fc.assert(
    fc.property(fc.nat(MAX_PRICE * 100), (cents) => {
      expect(parsePrice(formatDollars(cents / 100))).toBe(cents / 100);
    }),
  );
});

test('gives null or a price in range for any text', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d$,. e-]{0,12}$/));
  fc.assert(
    fc.property(texts, (text) => {
      const price = parsePrice(text) ?? 0;
      expect(price >= 0 && price <= MAX_PRICE).toBe(true);
    }),
  );
});

test.each([
  ['6,40', true],
  ['6,4', true],
  ['6,400', false],
  ['$6,400.50', false],
])('%j has a decimal comma: %s', (text, expected) => {
  expect(hasDecimalComma(text)).toBe(expected);
});

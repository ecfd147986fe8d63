import * as fc from 'fast-check';

import { formatLength } from '@/lib/text/format';
import {
  explainLengthError,
  parseInches,
  parseLength,
  parseNumber,
  parseSpacing,
} from '@/lib/text/parseLength';

const SEED = 4021;

test.each([
  ['58', 58],
  ['58.5', 58.5],
  ['58.', 58],
  ['.5', 0.5],
  ['0', 0],
  [' 58 ', 58],
  ['58 ft', 58],
  ['58FT.', 58],
  ['58 feet', 58],
  ["58'", 58],
  ['58\u00A0ft\n', 58],
  ['５８', 58],
  [`58' 6"`, 58.5],
  ['58’6”', 58.5],
  ['58′ 6″', 58.5],
  [`58'-6"`, 58.5],
  ["58'6", 58.5],
  ["58' 6''", 58.5],
  ['58’ 6’’', 58.5],
  ['58 ft 6 in', 58.5],
  ['58 feet, 6 inches', 58.5],
  ['58 foot 6', 58.5],
  ['58 ft and 6 in.', 58.5],
  ['58 1/2', 58.5],
  ['58-1/2 ft', 58.5],
  ['58½', 58.5],
  ['58 ¾', 58.75],
  [`58' 1 1/2"`, 58.125],
  ['58’1½”', 58.125],
  ['6"', 0.5],
  ['48 in', 4],
  ['1,200', 1200],
  ['1,200.5 ft', 1200.5],
  ['58,5', 58.5],
])('parses %j as %d ft', (text, expectedFt) => {
  expect(parseLength(text)).toBe(expectedFt);
});

test.each([
  '',
  ' ',
  '.',
  'ft',
  'long',
  '-5',
  '58 6',
  '58-12',
  '581/2',
  '1/0',
  '1.2.3',
  '1e3',
  '12 yd',
  '4x6',
  '1,2000',
  '0,500',
  `58' 12"`,
  `58.5' 6"`,
  "58' 6'",
  '9'.repeat(400),
])('rejects %j', (text) => {
  expect(parseLength(text)).toBeNull();
});

test('reads back every length that the app displays', () => {
  fc.assert(
    fc.property(fc.nat(200000), (tenths) => parseLength(formatLength(tenths / 10)) === tenths / 10),
    { seed: SEED },
  );
});

test('gives the same length for every spelling of feet and inches', () => {
  const spellings = fc.record({
    feet: fc.nat(999),
    inches: fc.nat(11),
    feetUnit: fc.constantFrom("'", '’', '′', 'ft', ' ft', ' Ft.', ' FEET'),
    separator: fc.constantFrom('', ' ', '  ', '-', ' - ', ', '),
    inchUnit: fc.constantFrom('', '"', '”', '″', "''", 'in', ' inches'),
  });
  fc.assert(
    fc.property(spellings, ({ feet, inches, feetUnit, separator, inchUnit }) => {
      expect(parseLength(`${feet}${feetUnit}${separator}${inches}${inchUnit}`)).toBe(
        feet + inches / 12,
      );
    }),
    { seed: SEED },
  );
});

test('returns null or a finite, non-negative number for any text', () => {
  const lengthLikeTexts = fc.string({
    unit: fc.constantFrom(...`0129.,/ -'"’½`, 'ft', 'in'),
    maxLength: 8,
  });
  fc.assert(
    fc.property(fc.oneof(lengthLikeTexts, fc.string({ unit: 'binary' })), (text) => {
      const lengthFt = parseLength(text);
      return lengthFt === null || (Number.isFinite(lengthFt) && lengthFt >= 0);
    }),
    { seed: SEED, numRuns: 2000 },
  );
});

test.each([
  ['58-6', 58.5],
  ['58 - 6½', 58.542],
  ['58-1/2', 58.5],
  ['17.8m', 58.399],
  ['17,8 meters', 58.399],
  ['180 cm', 5.906],
])('reads %j as %d ft', (text, expectedFt) => {
  expect(parseLength(text)).toBeCloseTo(expectedFt, 3);
});

test.each([
  ['72¾', 72.75],
  ['91 1/2 in', 91.5],
  ['5,5', 5.5],
  ['5,5 in', 5.5],
  ['6 ft', 72],
  ['deep', null],
])('reads %j as %j in', (text, expectedIn) => {
  expect(parseInches(text)).toBe(expectedIn);
});

test.each([
  ['7½', 7.5],
  ['7,5', 7.5],
  ['7 ft', null],
  ['-7', null],
])('reads the number %j as %j', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each([
  ['58 6', '58’ 6”'],
  ["58' 14", 'less than 12'],
  ['-5', 'negative'],
  ['12 yd', '“yd”'],
  ['long', 'Enter feet'],
])('the message for %j contains %j', (text, expectedText) => {
  expect(explainLengthError(text)).toContain(expectedText);
});

test.each([
  ['72¾', 6.0625],
  ['91½ in', 7.625],
  ['7.5', 7.5],
])('reads the spacing %j as %d ft', (text, expectedFt) => {
  expect(parseSpacing(text)).toBe(expectedFt);
});

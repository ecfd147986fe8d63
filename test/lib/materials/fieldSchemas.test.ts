import {
  picketWidthFieldSchema,
  postDepthFieldSchema,
  postSpacingFieldSchema,
  priceFieldSchema,
  railCountFieldSchema,
  wasteFieldSchema,
} from '@/lib/materials/fieldSchemas';

test.each(['42', ' 42 ', '42 in', '42"', '42”', '3.5 ft', `3' 6"`])('reads %j as 42 in', (text) => {
  expect(postDepthFieldSchema.parse(text)).toBe(42);
});

test.each(['5.5', '5,5', '5 1/2', '5½', '5-1/2"'])('reads %j as 5.5 in', (text) => {
  expect(picketWidthFieldSchema.parse(text)).toBe(5.5);
});

test.each(['3', '73', '0'])('refuses the post depth %j and names the range', (text) => {
  expect(postDepthFieldSchema.safeParse(text).error?.issues[0].message).toBe(
    'Enter 12 to 72 inches.',
  );
});

test('an empty post depth or price is null', () => {
  expect([postDepthFieldSchema.parse(' '), priceFieldSchema.parse('')]).toEqual([null, null]);
});

test.each([
  ['0', 0],
  ['7.5', 7.5],
  ['7½', 7.5],
  ['7,5 percent', 7.5],
  ['10 %', 10],
  ['', undefined],
  ['-5', undefined],
  ['51', undefined],
])('reads the waste %j as %s', (text, expectedPercent) => {
  expect(wasteFieldSchema.safeParse(text).data).toBe(expectedPercent);
});

test.each([
  [' 2 ', 2],
  ['', null],
])('reads the rail count %j as %s', (text, expected) => {
  expect(railCountFieldSchema.parse(text)).toBe(expected);
});

test.each(['1', '7', '2.5', 'two'])('refuses the rail count %j and names the range', (text) => {
  expect(railCountFieldSchema.safeParse(text).error?.issues[0].message).toBe('Enter 2 to 6 rails.');
});

test('names the cause for a depth that is not a number', () => {
  expect(postDepthFieldSchema.safeParse('deep').error?.issues[0].message).toMatch(/in digits/);
});

test.each([
  ['8', 96],
  ['72¾ in', 72.75],
  ['91 1/2"', 91.5],
  ['91.5', 91.5],
  ['7-6', 90],
])('reads the spacing %j as %d in', (text, expectedIn) => {
  expect(postSpacingFieldSchema.parse(text) * 12).toBeCloseTo(expectedIn, 9);
});

test.each([
  ['$1,250.50', 125050],
  ['19.99', 1999],
  ['0.07', 7],
])('reads the price %j as %d cents', (text, expectedCents) => {
  expect(priceFieldSchema.parse(text)).toBe(expectedCents);
});

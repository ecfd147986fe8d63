import {
  formatCount,
  formatDollars,
  formatFeet,
  formatLength,
  formatList,
} from '@/lib/text/format';

test.each([
  [70, '70.0 ft'],
  [1212.04, '1,212.0 ft'],
  [1.45, '1.5 ft'],
  [-0.01, '0.0 ft'],
])('formatLength(%p) is %p', (lengthFt, expected) => {
  expect(formatLength(lengthFt)).toBe(expected);
});

test('formatFeet omits trailing zeros', () => {
  expect([6, 4.5].map(formatFeet)).toEqual(['6 ft', '4.5 ft']);
});

test('formatDollars shows cents only when there are some', () => {
  expect([45, 1250.5].map(formatDollars)).toEqual(['$45', '$1,250.50']);
});

test('formatCount uses the singular only for 1', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'gate'))).toEqual([
    '0 gates',
    '1 gate',
    '2 gates',
  ]);
});

test('formatList joins the last item with "and"', () => {
  expect(formatList(['A', 'B', 'C'])).toBe('A, B and C');
});

import * as fc from 'fast-check';

import { isValidPhone, parsePhone } from '@/lib/permit/phone';

test.each([
  '3135550142',
  '313-555-0142',
  '(313) 555-0142',
  '313.555.0142',
  ' 313 555 0142 ',
  '+1 (313) 555‑0142',
  '1-313-555-0142',
  '313/555-0142',
  '\u202a(313)\u00a0555-0142\u202c',
  'tel:+13135550142',
  '３１３５５５０１４２',
])('%j is formatted as (313) 555-0142', (text) => {
  expect(parsePhone(text)).toBe('(313) 555-0142');
});

test.each(['313-555-0142 x12', '3135550142, ext. 12', '313 555 0142 #12'])(
  '%j keeps its extension',
  (text) => {
    expect(parsePhone(text)).toBe('(313) 555-0142 ext. 12');
  },
);

test.each(['555-0142', '313555014', '31355501422', 'call me', '0135550142'])(
  '%j is invalid',
  (text) => {
    expect(isValidPhone(text)).toBe(false);
  },
);

test('a ten-digit number with another country code is valid and not rewritten', () => {
  expect(isValidPhone('+45 5555 0142')).toBe(true);
  expect(parsePhone('+45 5555 0142')).toBeNull();
});

test('separators between the digits never change the result', () => {
  const separators = fc.array(fc.constantFrom('', ' ', '-', '.', '(', ')', '–'), {
    minLength: 10,
    maxLength: 10,
  });
  fc.assert(
    fc.property(separators, (values) => {
      const text = [...'3135550142'].map((digit, index) => values[index] + digit).join('');
      expect(parsePhone(text)).toBe('(313) 555-0142');
    }),
    { seed: 1 },
  );
});

test.each(['313-555-0142 (cell)', '313-555-0142 Cell'])('%j keeps its kind', (text) => {
  expect(parsePhone(text)).toBe('(313) 555-0142 (cell)');
});

import * as fc from 'fast-check';

import { addressSchema } from '@/lib/text/address';

test.each([
  '  12 Oak St, Duluth ',
  '12 Oak St\r\nDuluth',
  '12  Oak\u00a0St ,\n Duluth\n',
  '12\tOak St,, Duluth',
])('%j is put on one line', (text) => {
  expect(addressSchema.parse(text)).toBe('12 Oak St, Duluth');
});

test('the 100-character limit applies after trimming', () => {
  expect(addressSchema.parse(` ${'1'.repeat(100)} `)).toHaveLength(100);
});

test('a blank address is refused', () => {
  expect(addressSchema.safeParse(' \n').success).toBe(false);
});

test('any text gives a message, or one line of at most 100 characters', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\n', '\r\n', '\t', ' ,'),
  );
  const property = fc.property(fc.array(fragment, { maxLength: 30 }), (fragments) => {
    const { data, error } = addressSchema.safeParse(fragments.join(''));
    expect(data ?? error?.issues[0].message).toMatch(/^.{1,100}$/);
  });
  fc.assert(property, { seed: 1 });
});

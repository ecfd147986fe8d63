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

import { applicantFormSchema } from '@/lib/permit/validation';

const listMessages = (text: string) =>
  applicantFormSchema.shape.workValue.safeParse(text).error?.issues.map(({ message }) => message) ??
  [];

test('a work value of 6,40 is refused, with its cause', () => {
  expect(listMessages('6,40')).toEqual(['A comma needs three digits after it, as in 6,400.']);
});

test.each(['6,400', '$6,400.50', ''])('a work value of %j is accepted', (text) => {
  expect(listMessages(text)).toEqual([]);
});

import { describeExpiryProblem } from '@/lib/permit/licenseExpiry';

const NOW = new Date(2028, 4, 31, 15);

test.each(['05/31/2028', '5-31-28', '2028-05-31', '05312028', 'May 31st, 2028', '5/2028', ''])(
  '%j is valid on May 31, 2028',
  (text) => {
    expect(describeExpiryProblem(text, NOW)).toBeUndefined();
  },
);

test.each(['13/45/2028', '02/30/2029', '0/2029', 'soon'])('%j is not a date', (text) => {
  expect(describeExpiryProblem(text, NOW)).toMatch('Enter a date');
});

test('an earlier day has expired', () => {
  expect(describeExpiryProblem('05/30/2028', NOW)).toMatch('expired');
});

import { getLotLineName } from '@/lib/site/sideNames';
import { createLot } from '@/test/fixtures/plans';

test.each([
  ['front', ['Front', 'Right', 'Rear', 'Left']],
  ['unknown', ['Bottom', 'Right', 'Top', 'Left']],
] as const)('a lot whose first line is %s has the lines %j', (role, expected) => {
  const lot = createLot([role, 'side_rear', 'side_rear', 'side_rear']);
  expect(lot.lotLines.map((_, index) => getLotLineName(lot, index))).toEqual(expected);
});

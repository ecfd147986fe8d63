import { getEndName, getLotLineName } from '@/lib/site/sideNames';
import { createLot } from '@/test/fixtures/plans';

test.each([
  ['front', 20, ['Front', 'Right', 'Rear', 'Left']],
  ['unknown', 20, ['South', 'East', 'North', 'West']],
  ['unknown', 310, ['Southeast', 'Northeast', 'Northwest', 'Southwest']],
  ['unknown', -90, ['East', 'North', 'West', 'South']],
  ['unknown', undefined, ['Near', 'Right', 'Far', 'Left']],
] as const)(
  'a lot whose first line is %s, at heading %s, has the lines %j',
  (role, headingDeg, expected) => {
    const lot = { ...createLot([role, 'side_rear', 'side_rear', 'side_rear']), headingDeg };

    expect(lot.lotLines.map((_, index) => getLotLineName(lot, index))).toEqual(expected);
  },
);

test.each([
  ['front', 'Rear'],
  ['unknown', 'East'],
] as const)('a segment’s end on a lot whose first line is %s is named %s', (role, expected) => {
  const lot = { ...createLot([role, 'side_rear', 'side_rear', 'side_rear']), headingDeg: 90 };

  expect(getEndName(lot, { start: { x: 5, y: 10 }, end: { x: 5, y: 40 } })).toBe(expected);
});

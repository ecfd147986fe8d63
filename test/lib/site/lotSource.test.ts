import { nameFrontStreet } from '@/lib/site/lotSource';
import { createLot } from '@/test/fixtures/plans';

test.each([
  ['12 Wren Ct, Sampleton, MI', 'Wren Ct'],
  ['12 1/2 5th Avenue NW', '5th Avenue NW'],
  ['12 Wren Ct Apt 2, Sampleton', null],
  ['', null],
])('the address %p names an unnamed front %p', (address, expectedName) => {
  const lot = createLot();
  lot.lotLines[0].streetName = null;

  const { lotLines } = nameFrontStreet(lot, address);

  expect(lotLines.map(({ streetName }) => streetName)).toEqual([expectedName, null, null, null]);
});

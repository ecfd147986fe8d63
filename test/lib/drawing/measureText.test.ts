import { joinFittingItems } from '@/lib/drawing/measureText';

test.each([
  [400, 'Sampleton · County GIS · Lot lines: county parcel map'],
  [160, 'Sampleton · County GIS'],
  [10, 'Sampleton'],
])('joinFittingItems omits the items that exceed a maxWidth of %d', (maxWidth, expected) => {
  const items = ['Sampleton', 'County GIS', 'Lot lines: county parcel map'];
  expect(joinFittingItems(items, 11, maxWidth)).toBe(expected);
});

import { doBoundsOverlap, expandBounds, getBounds } from '@/lib/geometry/bounds';
import { isPointInRing } from '@/lib/geometry/polygon';
import { EMPTY_SITE } from '@/lib/model/site';
import { createStructure } from '@/lib/site/structures';
import { createLot, createSite } from '@/test/fixtures/plans';
import { formatPoints, parsePoints } from '@/test/lib/plan/support';

const createHouseRing = (lot) => createStructure({ ...EMPTY_SITE, lot }, 'house').ring;

test('a new house is centered, behind a front yard', () => {
  expect(formatPoints(createHouseRing(createLot()))).toBe('14,25 46,25 46,55 14,55');
});

test('a new house is near the front when that is at the top', () => {
  const lot = createLot(['side_rear', 'side_rear', 'front', 'side_rear']);
  expect(getBounds(createHouseRing(lot)).maxY).toBe(95);
});

test('a new house shrinks to fit a narrow, slanted lot', () => {
  const lot = createLot(undefined, parsePoints('0,0 24,0 -6,90 -30,90'));
  expect(createHouseRing(lot).map((corner) => isPointInRing(lot.ring, corner))).not.toContain(
    false,
  );
});

test('with no lot, a new structure is at the given center', () => {
  expect(formatPoints(createStructure(EMPTY_SITE, 'shed', { x: 50, y: 20 }).ring)).toBe(
    '45,16 55,16 55,24 45,24',
  );
});

test('new structures do not overlap earlier ones', () => {
  let site = createSite();
  for (const kind of ['garage', 'shed', 'shed', 'pool', 'driveway'] as const) {
    const structure = createStructure(site, kind);
    const bounds = expandBounds(getBounds(structure.ring), -0.5);
    expect(site.structures.filter(({ ring }) => doBoundsOverlap(getBounds(ring), bounds))).toEqual(
      [],
    );
    site = { ...site, structures: [...site.structures, structure] };
  }
});

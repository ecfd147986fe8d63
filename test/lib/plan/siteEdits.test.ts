import { removeSiteItem } from '@/lib/plan/markerEdits';
import {
  setEasement,
  setFrontYardDepth,
  setLotLineRole,
  setStreetName,
} from '@/lib/plan/siteEdits';
import { dragStructureCorner, moveStructure, setStructureSize } from '@/lib/plan/structureEdits';
import { createSite, EMPTY_PLAN } from '@/test/fixtures/plans';

import { formatPoints, parsePoints, unwrapPlan } from './support';

const plan = { ...EMPTY_PLAN, site: createSite() };
const formatHouse = (result) => formatPoints(unwrapPlan(result).site.structures[0].ring);

describe('lot lines', () => {
  test('a new front turns the old one into a street side', () => {
    const { lotLines } = setLotLineRole(plan, 1, 'front').site.lot;
    expect(lotLines.map(({ role }) => role)).toEqual([
      'street_side',
      'front',
      'side_rear',
      'side_rear',
    ]);
  });

  test('a new front resets the front yard depth', () => {
    const depthPlan = unwrapPlan(setFrontYardDepth(plan, 30));
    expect(setLotLineRole(depthPlan, 1, 'front').site.frontYardDepthFt).toBeNull();
  });

  test('a front that becomes another side resets the front yard depth', () => {
    const depthPlan = unwrapPlan(setFrontYardDepth(plan, 30));
    expect(setLotLineRole(depthPlan, 0, 'alley').site.frontYardDepthFt).toBeNull();
  });

  test('a side that faces no street loses its street name', () => {
    expect(setLotLineRole(plan, 0, 'side_rear').site.lot.lotLines[0].streetName).toBeNull();
  });

  test('changing a role and back keeps the street name', () => {
    const changedPlan = setLotLineRole(setLotLineRole(plan, 0, 'side_rear'), 0, 'alley');
    expect(setLotLineRole(changedPlan, 0, 'front').site.lot).toEqual(plan.site.lot);
  });

  test.each([
    ['  Example   Ave ', 'Example Ave'],
    [' ', null],
  ])('stores the street name %j as %j', (text, expected) => {
    expect(setStreetName(plan, 0, text).site.lot.lotLines[0].streetName).toBe(expected);
  });

  test('refuses a negative front yard depth', () => {
    expect(setFrontYardDepth(plan, -1)).toHaveProperty('message');
  });
});

describe('easements', () => {
  const easementPlan = unwrapPlan(setEasement(plan, 2, 6));

  test('a side has at most one', () => {
    expect(unwrapPlan(setEasement(easementPlan, 2, 10)).site.easements).toEqual([
      { lotLineIndex: 2, widthFt: 10 },
    ]);
  });

  test('null removes it', () => {
    expect(setEasement(easementPlan, 2, null)).toEqual(plan);
  });
});

describe('structures', () => {
  test('a moved structure becomes the user’s', () => {
    const movedPlan = moveStructure(plan, 'house1', { x: 2, y: -1 });
    expect(formatHouse(movedPlan)).toBe('18,24 46,24 46,53 18,53');
    expect(movedPlan.site.structures[0].source).toBe('user');
  });

  test('a move by zero returns the same plan', () => {
    expect(moveStructure(plan, 'house1', { x: 0, y: 0 })).toBe(plan);
  });

  test('dragging a corner keeps the opposite corner', () => {
    expect(formatHouse(dragStructureCorner(plan, 'house1', 0, { x: 10.2, y: 19.7 }))).toBe(
      '10,20 44,20 44,54 10,54',
    );
  });

  test('dragging past the opposite corner stops at the minimum size', () => {
    expect(formatHouse(dragStructureCorner(plan, 'house1', 2, { x: 0, y: 0 }))).toBe(
      '16,25 18,25 18,27 16,27',
    );
  });

  test('a rotated structure is resized along its walls', () => {
    const structures = [{ ...plan.site.structures[0], ring: parsePoints('0,0 16,12 10,20 -6,8') }];
    const result = setStructureSize({ ...plan, site: createSite({ structures }) }, 'house1', 40, 5);
    expect(formatHouse(result)).toBe('0,0 32,24 29,28 -3,4');
  });

  test('removes a structure', () => {
    expect(removeSiteItem(plan, 'house1').site.structures).toEqual([]);
  });
});

import { buildSiteGeometry } from '@/lib/drawing/siteGeometry';
import { addPoints } from '@/lib/geometry/point';
import { EMPTY_PROPERTY } from '@/lib/model/property';
import {
  addLotCorner,
  bendLotLine,
  moveLotCorner,
  removeLotCorner,
  setLotLineLength,
} from '@/lib/plan/lotEdits';
import {
  removeLot,
  restoreCountyOutline,
  setPlatLot,
  setShapedLot,
  setTracedLot,
} from '@/lib/plan/lotReplacement';
import { saveNote, saveTree } from '@/lib/plan/markerEdits';
import { setEasement, setLotLineRole } from '@/lib/plan/siteEdits';
import { addStructure, rotateStructure, setStructureOutline } from '@/lib/plan/structureEdits';
import { describeOutsideItems } from '@/lib/rules/outsideLot';
import { createCornerLot, createPieLot, createRectangularLot } from '@/lib/site/lotShapes';
import { describeLotSource, getNorthDirection } from '@/lib/site/lotSource';
import { createSides } from '@/lib/site/outline';
import { solvePlat } from '@/lib/site/plat/solvePlat';
import { isCornerLot } from '@/lib/site/streetCorners';
import { findPlacement, measureToSide } from '@/lib/site/structureDistances';
import {
  createBackYardPlan,
  createLot,
  createRectangle,
  createSite,
  EMPTY_PLAN,
} from '@/test/fixtures/plans';
import { createPlat, PIE_CALLS } from '@/test/fixtures/plats';

import { formatPoints, parsePlan, parsePoints, unwrapPlan } from './support';

const plan = createBackYardPlan();
const getLot = (result) => unwrapPlan(result).site.lot;
const formatLot = (result) => formatPoints(getLot(result).ring);
const describeSides = (result) =>
  buildSiteGeometry(unwrapPlan(result).site)
    .lotLines.map(({ name, lengthFt }) => `${name} ${lengthFt.toFixed(1)}`)
    .join(', ');
const enterPlat = (basePlan, texts) =>
  setPlatLot(basePlan, solvePlat(createPlat(texts)).sides, createPlat(texts));

describe('correcting a county lot', () => {
  const movedPlan = unwrapPlan(moveLotCorner(plan, 2, { x: 50, y: 120 }));

  test('makes it the applicant’s', () => {
    expect(describeLotSource(movedPlan.site.lot)).toBe('entered by the applicant');
  });

  test('keeps the fence and reports what is outside', () => {
    expect(movedPlan.runs).toBe(plan.runs);
    expect(describeOutsideItems(movedPlan)).toBe('Over the lot line: fence C, D and E');
  });

  test('can be taken back after several edits', () => {
    const editedPlan = unwrapPlan(addLotCorner(movedPlan, 1));
    expect(restoreCountyOutline(editedPlan)).toEqual(plan);
  });

  test('keeps a role and an easement when taken back', () => {
    const editedPlan = unwrapPlan(setEasement(setLotLineRole(movedPlan, 2, 'alley'), 2, 6));
    const { lot, easements } = restoreCountyOutline(editedPlan).site;
    expect([lot.lotLines[2].role, easements]).toEqual(['alley', [{ lotLineIndex: 2, widthFt: 6 }]]);
  });

  test('gives the county’s roles back to the sides of a removed corner', () => {
    expect(restoreCountyOutline(unwrapPlan(removeLotCorner(plan, 1)))).toEqual(plan);
  });

  test('keeps an alley that was merged into a longer side when taken back', () => {
    const ring = parsePoints('-21,-41 -3,-39 8,-27 28,-27 35,19 -26,28');
    const lot = createLot(
      ['side_rear', 'alley', 'front', 'side_rear', 'side_rear', 'side_rear'],
      ring,
    );
    const countyPlan = { ...plan, site: createSite({ lot, structures: [] }) };
    expect(restoreCountyOutline(unwrapPlan(removeLotCorner(countyPlan, 1)))).toEqual(countyPlan);
  });

  test('refuses a crossing, naming both sides', () => {
    expect(moveLotCorner(plan, 2, { x: -20, y: 60 })).toEqual({
      message: 'The lot would cross itself, where the right line meets the left line.',
    });
  });
});

describe('a typed length', () => {
  test('leaves every other length as it was', () => {
    expect(describeSides(setLotLineLength(plan, 1, 126))).toBe(
      'Front 60.0, Right 126.0, Rear 60.0, Left 120.0',
    );
  });

  test('leaves the front where it was', () => {
    expect(formatLot(setLotLineLength(plan, 2, 70))).toMatch(/^0,0 60,0 /);
  });

  test.each([
    [0, '0,0 70,0 70,120 0,120'],
    [1, '0,0 60,0 60,70 0,70'],
    [2, '0,0 70,0 70,120 0,120'],
    [3, '0,0 60,0 60,70 0,70'],
  ])('of side %i can keep a rectangle', (index, expected) => {
    expect(formatLot(setLotLineLength(plan, index, 70, true))).toBe(expected);
  });

  test('is refused when the other sides cannot reach', () => {
    expect(setLotLineLength(plan, 2, 400)).toEqual({
      message: expect.stringContaining('rear line'),
    });
  });
});

describe('corners', () => {
  const easementPlan = unwrapPlan(setEasement(plan, 2, 6));

  test('an added corner leaves an easement on its side', () => {
    expect(unwrapPlan(addLotCorner(easementPlan, 1)).site.easements).toEqual([
      { lotLineIndex: 3, widthFt: 6 },
    ]);
  });

  test('adding a corner to a curve and removing it restores the curve', () => {
    const curvedPlan = unwrapPlan(bendLotLine(plan, 0, 1));
    const result = removeLotCorner(unwrapPlan(addLotCorner(curvedPlan, 0)), 1);
    expect(getLot(result).lotLines[0].radiusFt).toBeCloseTo(
      curvedPlan.site.lot.lotLines[0].radiusFt,
    );
  });

  test('a corner added near a bend in a county side is that bend', () => {
    const lotLines = [0, 1, 3].map((startIndex, index) => ({
      ...createLot().lotLines[index],
      startIndex,
      endIndex: [1, 3, 0][index],
    }));
    const bentPlan = { ...plan, site: { ...plan.site, lot: { ...plan.site.lot, lotLines } } };
    expect(formatLot(addLotCorner(bentPlan, 1, { x: 60, y: 118 }))).toBe(formatLot(plan));
  });

  test('the sides of a flag lot are named by where they lie', () => {
    const sides = createSides(parsePoints('0,0 20,0 20,90 -40,90 -40,50 0,50'));
    expect(describeSides(setShapedLot(EMPTY_PLAN, sides))).toBe(
      'Front 20.0, Right 90.0, Rear 60.0, Left 1 40.0, Left 2 40.0, Left 3 50.0',
    );
  });

  test('a triangle keeps its corners', () => {
    expect(removeLotCorner(unwrapPlan(removeLotCorner(plan, 2)), 0)).toHaveProperty('message');
  });
});

describe('a shape', () => {
  test('is centered on a fence that is already drawn', () => {
    expect(
      formatLot(setShapedLot(parsePlan('0,0 30,0 30,40'), createRectangularLot(50, 100))),
    ).toBe('-10,-30 40,-30 40,70 -10,70');
  });

  test('keeps the streets and neighbors of the lot that it replaces', () => {
    expect(getLot(setShapedLot(plan, createRectangularLot(62, 118))).lotLines).toEqual(
      plan.site.lot.lotLines,
    );
  });

  test('is removed together with its easements', () => {
    const shapedPlan = unwrapPlan(setShapedLot(EMPTY_PLAN, createRectangularLot(50, 100)));
    expect(removeLot(unwrapPlan(setEasement(shapedPlan, 2, 6)))).toEqual(EMPTY_PLAN);
  });

  test('a pie with radial sides has the radius of its street', () => {
    const lengths = { frontFt: 52.36, rearFt: 165.23, leftFt: 110, rightFt: 120 };
    const result = setShapedLot(EMPTY_PLAN, createPieLot(lengths, true));
    expect(describeSides(result)).toBe('Front 52.4, Right 120.0, Rear 165.2, Left 110.0');
    expect(getLot(result).lotLines[0].radiusFt).toBeCloseTo(50, 1);
  });

  test('a pie whose rear is out of reach is refused', () => {
    expect(createPieLot({ frontFt: 40, rearFt: 400, leftFt: 100, rightFt: 100 }, false)).toBeNull();
  });

  test.each(['left', 'right'] as const)('a corner lot has its second street on the %s', (side) => {
    const shape = createCornerLot({ widthFt: 80, depthFt: 120, radiusFt: 15 }, side);
    const { site } = unwrapPlan(setShapedLot(EMPTY_PLAN, shape));
    const streets = buildSiteGeometry(site).lotLines.filter(
      ({ lotLine }) => lotLine.role === 'street_side',
    );
    expect(streets.map(({ name }) => name.split(' ')[0].toLowerCase())).toEqual([side, side]);
    expect(streets.flatMap(({ lotLine }) => lotLine.radiusFt ?? [])).toEqual([expect.closeTo(15)]);
    expect(isCornerLot(site.lot)).toBe(true);
  });
});

describe('a plat', () => {
  const piePlan = enterPlat(EMPTY_PLAN, PIE_CALLS);

  test('puts the street at the bottom', () => {
    expect(describeSides(piePlan)).toBe('Front 52.4, Right 120.0, Rear 165.2, Left 110.0');
  });

  test('gives north', () => {
    const { x, y } = getNorthDirection({ ...EMPTY_PROPERTY, site: piePlan.site });
    // The lot's axis bears N 17°44'30" E.
    expect((Math.atan2(x, y) * 180) / Math.PI).toBeCloseTo(-17.74, 1);
  });

  test('is fitted to the county’s outline, whatever its basis of bearings', () => {
    const result = enterPlat(plan, ['N 70 W 62', 'N 20 E 122', 'N 70 W 62', 'N 20 E 122']);
    expect(formatLot(result)).toBe('-1,-1 61,-1 61,121 -1,121');
  });

  test('that starts on the side street keeps the county’s front', () => {
    const lot = createLot(['front', 'street_side', 'side_rear', 'side_rear']);
    const cornerPlan = { ...plan, site: { ...plan.site, lot } };
    expect(describeSides(enterPlat(cornerPlan, ['S 121', 'W 61', 'N 121', 'E 61']))).toBe(
      'Right 121.0, Rear 61.0, Left 121.0, Front 61.0',
    );
  });

  test('lets a house be placed by its distances to a curved front and a slanted side', () => {
    const { lot } = piePlan.site;
    const ring = createRectangle(-20, -10, 20, 20);
    const offset = findPlacement(lot, ring, [
      { side: 'Front', distanceFt: 30 },
      { side: 'Left', distanceFt: 12.5 },
    ]);
    const placedRing = ring.map((point) => addPoints(point, offset));
    expect(measureToSide(lot, placedRing, 'Front')).toBeCloseTo(30);
    expect(measureToSide(lot, placedRing, 'Left')).toBeCloseTo(12.5);
  });
});

test('a tracing that starts at any corner keeps the old front', () => {
  const sides = createSides(parsePoints('1,119 59,119 59,1 1,1'));
  const front = getLot(setTracedLot(plan, sides)).lotLines.filter(({ role }) => role === 'front');
  expect(front).toEqual([expect.objectContaining({ streetName: 'Sample St', startIndex: 2 })]);
});

describe('structures, trees and notes', () => {
  const [house] = plan.site.structures;
  const formatHouse = (result) => formatPoints(unwrapPlan(result).site.structures[0].ring);

  test('a structure turns about its center', () => {
    expect(formatHouse(rotateStructure(plan, house.id, Math.PI))).toBe('44,54 16,54 16,25 44,25');
  });

  test('an outline is stored counterclockwise', () => {
    expect(formatHouse(setStructureOutline(plan, house.id, parsePoints('0,0 0,9 9,0')))).toBe(
      '9,0 0,9 0,0',
    );
  });

  test('an outline that crosses itself is refused', () => {
    expect(setStructureOutline(plan, house.id, parsePoints('0,0 9,9 9,0 0,12'))).toEqual({
      message: 'Wall 1 would cross wall 3.',
    });
  });

  test('a house that starts over a lot corner can be placed', () => {
    const placement = findPlacement(plan.site.lot, createRectangle(-1, -4, 29, 26), [
      { side: 'Front', distanceFt: 2 },
      { side: 'Left', distanceFt: 1 },
    ]);
    expect(placement).toEqual({ x: expect.closeTo(2), y: expect.closeTo(6) });
  });

  test('distances that leave the lot give no placement', () => {
    const placement = findPlacement(plan.site.lot, house.ring, [
      { side: 'Front', distanceFt: 500 },
      { side: 'Left', distanceFt: 5 },
    ]);
    expect(placement).toBeNull();
  });

  test('the 51st structure is refused', () => {
    const fullPlan = { ...plan, site: { ...plan.site, structures: Array(50).fill(house) } };
    expect(addStructure(fullPlan, house)).toEqual({ message: expect.stringContaining('50') });
  });

  test('a long note is refused', () => {
    const note = { id: 'note', point: { x: 0, y: 0 }, text: 'x'.repeat(61) };
    expect(saveNote(plan, note)).toEqual({ message: expect.stringContaining('60 characters') });
  });

  test('saving a tree again replaces it', () => {
    const tree = { id: 'tree', point: { x: 0, y: 0 }, canopyWidthFt: 20 };
    const result = saveTree(unwrapPlan(saveTree(plan, tree)), { ...tree, canopyWidthFt: 30 });
    expect(unwrapPlan(result).site.trees).toEqual([{ ...tree, canopyWidthFt: 30 }]);
  });
});

import * as fc from 'fast-check';

import { measureText } from '@/lib/drawing/measureText';
import { drawPlotPlan, type PlotPlanInput } from '@/lib/drawing/plotPlan/drawPlotPlan';
import { drawNewFence, drawOldFence } from '@/lib/drawing/plotPlan/fenceSymbols';
import { VIEWPORT } from '@/lib/drawing/plotPlan/sheetLayout';
import type { Drawing, PathShape, TextShape } from '@/lib/drawing/shapes';
import { doBoundsOverlap, getBounds, listBoundsCorners } from '@/lib/geometry/bounds';
import { addPoints, rotatePoint } from '@/lib/geometry/point';
import { listPathEdges, listRingEdges } from '@/lib/geometry/polygon';
import { getDistanceToSegment } from '@/lib/geometry/segment';
import { getPlan } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import { listNewSegments } from '@/lib/plan/segments';
import { createGridJob } from '@/test/fixtures/jobs';
import {
  createCornerLotJob,
  createFiveAcreJob,
  createManySegmentJob,
  createMixedYardJob,
  createShorelineJob,
} from '@/test/fixtures/packetJobs';
import {
  createBackYardPlan,
  createGate,
  createLot,
  createPlan,
  createPoints,
  createRectangle,
  createSite,
} from '@/test/fixtures/plans';

function drawSheets(plan: Plan, north: PlotPlanInput['north'] = null) {
  const titleBlock = { address: '', parcelText: '', fields: [], workText: '', dateText: '' };
  return drawPlotPlan({ plan, north, sightTriangles: [], titleBlock, notes: [] });
}

const listTextShapes = ({ shapes }: Drawing) =>
  shapes.filter((shape) => shape.kind === 'text').filter(({ text }) => text !== '');
const listTexts = (sheet: Drawing) => listTextShapes(sheet).map(({ text }) => text);
const joinTexts = (plan: Plan) => listTexts(drawSheets(plan).sheets[0]).join(' ');
const findText = (sheet: Drawing, text: string) =>
  listTextShapes(sheet).find((shape) => shape.text === text)!;

function listPathPoints({ d }: PathShape) {
  return [...d.matchAll(/([\d.]+)[ ,]([\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

function listTextCorners(shape: TextShape) {
  const { text, fontSize, isBold, textAnchor = 'start', rotationDeg = 0 } = shape;
  const width = measureText(text, fontSize, isBold);
  const minX = -width * { start: 0, middle: 0.5, end: 1 }[textAnchor];
  const corners = listBoundsCorners({ minX, maxX: minX + width, minY: -0.73 * fontSize, maxY: 0 });
  return corners.map((corner) =>
    addPoints(shape, rotatePoint(corner, (rotationDeg * Math.PI) / 180)),
  );
}

const getTextBox = (shape: TextShape) => getBounds(listTextCorners(shape));

function listOverlappingTexts(sheet: Drawing) {
  const shapes = listTextShapes(sheet);
  const boxes = shapes.map(getTextBox);
  return shapes.filter((_, index) =>
    boxes.slice(0, index).some((box) => doBoundsOverlap(box, boxes[index])),
  );
}

test.each([
  '1 in = 20 ft',
  'SAMPLE ST',
  'EXAMPLE AVE',
  'ALLEY',
  '120.0 ft lot line',
  'HOUSE GARAGE DRIVEWAY POOL',
  '6 ft easement',
  'Existing fence, stays',
  'STREET-SIDE YARD',
  'B 69.5 ft 4 ft high',
  'On lot line',
  'G2: 10 ft double, swings in, 3.0 ft from the right end of D',
  'FENCE HOUSE Front 50.0 ft 25.0 ft Left 0.0 ft 16.0 ft Right 2.0 ft 16.0 ft Rear 0.5 ft 66.0 ft',
])('a corner lot’s sheet says "%s"', (expected) => {
  expect(joinTexts(getPlan(createCornerLotJob()))).toContain(expected);
});

test.each([
  'White vinyl A 58.0 ft 6 ft D 16.0 ft 6 ft Black aluminum B 65.0 ft 4 ft C 15.0 ft 4 ft',
  'Total 154.0 ft, gates included To be removed: 97.0 ft',
  'Fence to be removed 4 ft chain link',
  'Proposed white vinyl Proposed black aluminum Neighbor’s fence Fence to be removed',
  'Gas meter',
  'Tree',
])('a mixed yard’s sheet says "%s"', (expected) => {
  expect(joinTexts(getPlan(createMixedYardJob()))).toContain(expected);
});

test('a neighbor’s fence is not given the new fence’s height and style', () => {
  expect(joinTexts(getPlan(createMixedYardJob()))).not.toMatch(/Neighbor’s fence \d/);
});

test('each style and status has its own symbol without color', () => {
  const line = [{ start: { x: 0, y: 0 }, end: { x: 60, y: 0 } }];
  const symbols = [
    ...[0, 1, 2, 3, 4, 5].map((styleIndex) => drawNewFence(line, styleIndex)),
    ...(['existing', 'neighbor', 'to_remove'] as const).map((status) => drawOldFence(line, status)),
  ];
  expect(new Set(symbols.map((shapes) => JSON.stringify(shapes).replace(/#\w+/g, ''))).size).toBe(
    9,
  );
});

test('a gate in the courtyard of a U-shaped house is labeled', () => {
  const [house] = createSite().structures;
  const ring = createPoints([
    [2, 20],
    [58, 20],
    [58, 118],
    [48, 118],
    [48, 40],
    [12, 40],
    [12, 118],
    [2, 118],
  ]);
  const site = createSite({ structures: [{ ...house, ring }] });
  const plan = createPlan(
    [
      [12, 70],
      [48, 70],
    ],
    { site, gates: [createGate({ offsetFt: 16 })] },
  );
  expect(listTexts(drawSheets(plan).sheets[0])).toContain('G1');
});

test('a curved lot line has its radius and length', () => {
  const lot = createLot();
  lot.lotLines[0].radiusFt = 50;
  expect(joinTexts(createBackYardPlan({ site: createSite({ lot }) }))).toContain(
    'R=50.0 L=60.0 ft',
  );
});

test('the short lot lines of a shore are counted in one line', () => {
  expect(drawSheets(getPlan(createShorelineJob())).omissions).toEqual([
    expect.stringMatching(/^\d+ lot lines, [\d,.]+ ft in all$/),
  ]);
});

test('a fence across a lot line is marked with how far it is over', () => {
  expect(
    joinTexts(
      createPlan(
        [
          [40, 80],
          [63, 80],
        ],
        { site: createSite() },
      ),
    ),
  ).toContain('3.0 ft OVER lot line');
});

describe('with the front on the right of the plane', () => {
  const site = createSite({ lot: createLot(['side_rear', 'front', 'side_rear', 'side_rear']) });
  const [sheet] = drawSheets(createBackYardPlan({ site }), { x: 0, y: 1 }).sheets;

  test('the street is turned to the bottom', () => {
    const street = findText(sheet, 'SAMPLE ST');
    expect(street.rotationDeg).toBeCloseTo(0);
    expect(street.y).toBeGreaterThan(findText(sheet, 'HOUSE').y);
  });

  test('north turns with it, from up to right', () => {
    const [unturnedSheet] = drawSheets(createBackYardPlan(), { x: 0, y: 1 }).sheets;
    expect(findText(sheet, 'N').x).toBeGreaterThan(findText(unturnedSheet, 'N').x + 10);
  });
});

/** A pie lot on a cul-de-sac, fenced 1 ft inside its lines, with a gate near the left one. */
function createPiePlan() {
  const getArcPoint = (radiusFt: number, angleRad: number) => ({
    x: radiusFt * Math.sin(angleRad),
    y: radiusFt * Math.cos(angleRad),
  });
  const arc = Array.from({ length: 17 }, (_, index) => getArcPoint(60, (index - 8) * 0.052));
  const ring = [
    ...arc,
    ...createPoints([
      [83.5, 189.8],
      [-8.7, 212.3],
      [-77, 175.3],
    ]),
  ];
  const lot = createLot(['front', 'side_rear', 'side_rear', 'side_rear', 'side_rear'], ring);
  const lotLines = lot.lotLines.map((lotLine, index) => ({
    ...lotLine,
    startIndex: [0, 16, 17, 18, 19][index],
    endIndex: [16, 17, 18, 19, 0][index],
    ...(index === 0 && { radiusFt: 60, streetName: 'Uncovered Rd' }),
  }));
  const site = createSite({
    lot: { ...lot, lotLines },
    structures: [{ ...createSite().structures[0], ring: createRectangle(-22, 91.8, 22, 123.8) }],
  });
  const gates = [createGate({ offsetFt: 14, lastCenter: { x: -38, y: 123.8 } })];
  return createPlan(
    [
      [-22, 123.8],
      [-53.4, 123.8],
      [-75.7, 174.9],
      [-8.6, 211.2],
      [82.1, 189.1],
      [53.4, 123.8],
      [22, 123.8],
    ],
    { site, gates },
  );
}

test('the name of a cul-de-sac stays between its curbs', () => {
  const [sheet] = drawSheets(createPiePlan()).sheets;
  const band = sheet.shapes
    .filter((shape) => shape.kind === 'path')
    .find(({ strokeWidth }) => strokeWidth === 28)!;
  const centerline = listPathPoints(band);
  for (const corner of listBoundsCorners(getTextBox(findText(sheet, 'UNCOVERED RD')))) {
    const distances = listPathEdges(centerline).map((edge) => getDistanceToSegment(edge, corner));
    expect(Math.min(...distances)).toBeLessThan(10);
  }
});

test('a lot line’s label keeps 3 points from the ticks of a gate’s dimension', () => {
  const [sheet] = drawSheets(createPiePlan()).sheets;
  const label = findText(sheet, '131.5 ft lot line');
  // A dimension's lines are the shape before its text.
  const dimension = sheet.shapes[sheet.shapes.indexOf(findText(sheet, '13.4 ft')) - 1] as PathShape;

  for (const point of listPathPoints(dimension)) {
    const distances = listRingEdges(listTextCorners(label)).map((edge) =>
      getDistanceToSegment(edge, point),
    );
    expect(Math.min(...distances)).toBeGreaterThan(3);
  }
});

test('a legend lists the lot line only on a sheet that shows one', () => {
  const { sheets } = drawSheets(getPlan(createFiveAcreJob()));

  expect(sheets.map((sheet) => listTexts(sheet).includes('Lot line'))).toEqual([true, false]);
});

test('there is no north arrow when north is unknown', () => {
  expect(listTexts(drawSheets(getPlan(createGridJob())).sheets[0])).not.toContain('N');
});

test('a small fence on a large lot gets an enlarged second sheet', () => {
  const { sheets } = drawSheets(getPlan(createFiveAcreJob()));
  expect(sheets.flatMap(listTexts).filter((text) => text.startsWith('1 in'))).toEqual([
    '1 in = 100 ft',
    '1 in = 15 ft',
  ]);
});

test('each of 60 segments is tagged', () => {
  const plan = getPlan(createManySegmentJob());
  expect(listTexts(drawSheets(plan).sheets[0])).toEqual(
    expect.arrayContaining(listNewSegments(plan).map(({ label }) => label)),
  );
});

test.each([
  [8, false],
  [60, true],
])('a schedule of %d segments needs its own page: %s', (segmentCount, expected) => {
  expect(drawSheets(getPlan(createManySegmentJob(segmentCount))).needsSchedulePage).toBe(expected);
});

test('the length of a diagonal lot line is written along it', () => {
  const ring = createPoints([
    [0, 0],
    [60, 0],
    [150, 120],
    [0, 120],
  ]);
  const site = createSite({ lot: createLot(['front', 'street_side', 'alley', 'side_rear'], ring) });
  const [sheet] = drawSheets(createBackYardPlan({ site })).sheets;
  expect(findText(sheet, '150.0 ft lot line').rotationDeg).toBeCloseTo(-53.13);
});

test.each([
  ['a corner lot', createCornerLotJob],
  ['a mixed yard', createMixedYardJob],
  ['five acres', createFiveAcreJob],
  ['60 segments', createManySegmentJob],
])('every label finds room with %s', (_, createJob) => {
  expect(drawSheets(getPlan(createJob())).omissions).toEqual([]);
});

test.each([
  [5, '5.0 ft'],
  [0.7, '0.7 ft post to G1'],
])('a gate %d ft from a post is dimensioned on the plan', (offsetFt, expected) => {
  const [sheet] = drawSheets(createBackYardPlan({ gates: [createGate({ offsetFt })] })).sheets;
  const texts = listTextShapes(sheet).filter(({ x }) => x < VIEWPORT.maxX);
  expect(texts.map(({ text }) => text).join(' ')).toContain(` ${expected}`);
});

test('a neighbor on two lot lines is named once', () => {
  const lot = createLot();
  lot.lotLines[2].adjoiningAddresses = lot.lotLines[1].adjoiningAddresses;
  const [sheet] = drawSheets({ ...createBackYardPlan(), site: createSite({ lot }) }).sheets;
  expect(listTexts(sheet).filter((text) => text === '102 Sample St')).toHaveLength(1);
});

test('a distance that the house blocks is written at its lot line', () => {
  const [house] = createSite().structures;
  const ring = createPoints([
    [0, 0],
    [20, 0],
    [40, 6],
    [40, 120],
    [0, 120],
  ]);
  const site = createSite({
    lot: createLot(['front', 'front', 'side_rear', 'side_rear', 'side_rear'], ring),
    structures: [{ ...house, ring: createRectangle(0, 20, 40, 60) }],
  });
  const plan = createPlan(
    [
      [1, 60],
      [1, 119],
      [39, 119],
      [39, 60],
    ],
    { site },
  );
  expect(drawSheets(plan).omissions).toEqual([]);
  expect(joinTexts(plan)).toContain('60.0 ft to nearest fence');
});

test('a distance with no room on the plan is stated in the sidebar', () => {
  const [house] = createSite().structures;
  const site = createSite({
    lot: createLot(undefined, createRectangle(0, 0, 16, 200)),
    structures: [{ ...house, ring: createRectangle(0, 20, 16, 90) }],
  });
  const plan = createPlan(
    [
      [1, 190],
      [8, 90],
      [15, 190],
    ],
    { site },
  );
  expect(joinTexts(plan)).toContain('FENCE HOUSE Front 90.0 ft 20.0 ft Left 1.0 ft at line');
});

test('each of 200 segments is either tagged or listed as omitted', () => {
  const plan = getPlan(createManySegmentJob(200));
  const { sheets, omissions } = drawSheets(plan);
  expect([...listTexts(sheets[0]), ...omissions[0].split(/,? /)]).toEqual(
    expect.arrayContaining(listNewSegments(plan).map(({ label }) => label)),
  );
});

test('no two texts overlap, whatever the lot and the fence', () => {
  const sizeFt = fc.integer({ min: 50, max: 700 });
  const percent = fc.integer({ min: -5, max: 105 });
  const positions = fc.uniqueArray(fc.tuple(percent, percent), {
    minLength: 2,
    maxLength: 20,
    selector: String,
  });
  fc.assert(
    fc.property(sizeFt, sizeFt, positions, (widthFt, depthFt, posts) => {
      const lot = createLot(
        ['front', 'street_side', 'alley', 'side_rear'],
        createRectangle(0, 0, widthFt, depthFt),
      );
      const plan = createPlan(
        posts.map(([x, y]) => [(x * widthFt) / 100, (y * depthFt) / 100]),
        { site: createSite({ lot }) },
      );
      expect(drawSheets(plan).sheets.flatMap(listOverlappingTexts)).toEqual([]);
    }),
    { seed: 7, numRuns: 20 },
  );
});

test('no street is drawn along the front of a landlocked lot', () => {
  const lot = createLot();
  lot.lotLines[0] = { ...lot.lotLines[0], streetName: null, adjoiningAddresses: ['98 Sample St'] };

  const [sheet] = drawSheets(createBackYardPlan({ site: createSite({ lot }) })).sheets;

  expect(listTexts(sheet)).not.toContain('STREET');
});

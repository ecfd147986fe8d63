import { buildFenceGeometry, getPlanBounds } from '@/lib/drawing/fenceGeometry';
import { formatPath, formatSegmentsPath } from '@/lib/drawing/paths';
import { buildSiteGeometry, clipYardLine } from '@/lib/drawing/siteGeometry';
import { drawPlanThumbnail } from '@/lib/drawing/thumbnail';
import { listPathEdges } from '@/lib/geometry/polygon';
import { findSwingObstacle } from '@/lib/plan/gateSwing';
import {
  createGate,
  createLot,
  createRectangle,
  createSite,
  EMPTY_PLAN,
} from '@/test/fixtures/plans';
import { formatPoints, parsePlan, parsePoints } from '@/test/lib/plan/support';

describe('fence geometry', () => {
  const buildGate = (overrides) =>
    buildFenceGeometry(parsePlan('0,0 30,0', { gates: [createGate(overrides)] }))[0].gates[0];

  test.each([
    ['left', 'garage'],
    ['right', undefined],
  ])('a gate that swings %s beside a garage hits: %s', (swingSide, expectedKind) => {
    const structures = [{ id: 'garage', kind: 'garage', ring: createRectangle(0, 2, 20, 22) }];

    const obstacle = findSwingObstacle(createSite({ structures }), buildGate({ swingSide }).arcs);

    expect(obstacle?.kind).toBe(expectedKind);
  });

  test('line posts divide each span evenly', () => {
    const [{ linePosts }] = buildFenceGeometry(parsePlan('0,0 30,0', { gates: [createGate()] }));
    expect(formatPoints(linePosts)).toBe('16,0 23,0');
  });

  test('line posts of a panel fence leave one cut panel in each span', () => {
    const plan = parsePlan('0,0 30,0', { gates: [createGate()], materialId: 'vinyl' });
    expect(formatPoints(buildFenceGeometry(plan)[0].linePosts)).toBe('17,0 25,0');
  });

  test.each([
    [{}, ['5,0 5,-4']],
    [{ hingeEdge: 'end', swingSide: 'left' }, ['9,0 9,4']],
    [{ kind: 'double' }, ['5,0 5,-2', '9,0 9,-2']],
  ])('the leaves of the gate %j open from their hinges', (overrides, expected) => {
    expect(buildGate(overrides).leaves.map(({ start, end }) => formatPoints([start, end]))).toEqual(
      expected,
    );
  });

  test('a swing arc is a quarter circle from the latch to the open tip', () => {
    const [arc] = buildGate({}).arcs;
    expect(formatPoints([arc[0], arc[5], arc.at(-1)])).toBe('9,0 7.83,-2.83 5,-4');
  });

  test('the bounds cover the fence and the lot', () => {
    expect(getPlanBounds(parsePlan('-5,10 20,10', { site: createSite() }))).toEqual({
      minX: -5,
      minY: 0,
      maxX: 60,
      maxY: 120,
    });
  });

  test('an empty plan has no bounds', () => {
    expect(getPlanBounds(EMPTY_PLAN)).toBeNull();
  });
});

describe('site geometry', () => {
  test('a lot line has its length, midpoint and outward normal', () => {
    const { lengthFt, midpoint, outwardNormal } = buildSiteGeometry(createSite()).lotLines[1];
    expect([lengthFt, formatPoints([midpoint, outwardNormal])]).toEqual([120, '60,60 1,0']);
  });

  test('an easement ends on slanted adjoining sides', () => {
    const lot = createLot(undefined, parsePoints('0,0 60,0 80,100 20,100'));
    const [easement] = buildSiteGeometry(
      createSite({ lot, easements: [{ lotLineIndex: 2, widthFt: 10 }] }),
    ).easements;
    expect(formatPoints(easement.ring)).toBe('80,100 20,100 18,90 78,90');
  });

  test('a structure is labeled at its center', () => {
    expect(buildSiteGeometry(createSite()).structures).toMatchObject([
      { name: 'House', labelPoint: { x: 30, y: 39.5 } },
    ]);
  });
});

describe('path data', () => {
  const points = parsePoints('0,0 1,0 1,2');
  const toCanvas = ({ x, y }) => ({ x: x / 3, y: 10 - y });

  test('a ring is closed and rounded to hundredths', () => {
    expect(formatPath(points, toCanvas, true)).toBe('M0 10L0.33 10L0.33 8Z');
  });

  test('each segment is a subpath', () => {
    expect(formatSegmentsPath(listPathEdges(points), toCanvas)).toBe(
      'M0 10L0.33 10M0.33 10L0.33 8',
    );
  });
});

describe('thumbnail', () => {
  const palette = { fence: 'orange', lotFill: 'green', buildingFill: 'silver', textMuted: 'gray' };
  const plan = parsePlan('0,0 30,0 30,40');
  const listFenceShapes = () =>
    drawPlanThumbnail(plan, { width: 100, height: 100, palette }).shapes.filter(
      ({ stroke }) => stroke === 'orange',
    );

  test('centers the fence with y upward', () => {
    expect(listFenceShapes()).toMatchObject([{ d: 'M27.5 80L72.5 80M72.5 80L72.5 20' }]);
  });

  test('draws a gate as a leaf between two spans', () => {
    const gatedPlan = parsePlan('0,0 30,0', { gates: [createGate()] });

    const [{ d }] = drawPlanThumbnail(gatedPlan, { width: 100, height: 100, palette }).shapes;

    expect(d.match(/M/g)).toHaveLength(3);
  });

  test('is blank for an empty plan', () => {
    expect(drawPlanThumbnail(EMPTY_PLAN, { width: 100, height: 100, palette }).shapes).toEqual([]);
  });
});

test('a yard line is not drawn across a notch in the lot', () => {
  const ring = parsePoints('0,0 60,0 60,50 40,50 40,10 20,10 20,50 0,50');
  const site = createSite({ lot: { ...createLot(), ring } });

  const paths = clipYardLine(site, parsePoints('0,25 60,25'));

  expect(paths.map(formatPoints)).toEqual(['0,25 20,25', '40,25 60,25']);
});

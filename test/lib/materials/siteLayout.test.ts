import * as fc from 'fast-check';

import { layOutCorners } from '@/lib/materials/siteLayout/corners';
import { listSideLayouts } from '@/lib/materials/siteLayout/postMarks';
import { MATERIALS } from '@/lib/model/catalog';
import { changeSegments } from '@/lib/plan/segmentEdits';
import { listNewSegments } from '@/lib/plan/segments';
import { formatTapeLength } from '@/lib/text/sizes';
import { createGridJob } from '@/test/fixtures/jobs';
import { createBackYardPlan, createGate, createPlan, createRectangle } from '@/test/fixtures/plans';

function layOutSide(lengthFt, overrides, changes = {}) {
  const plan = changeSegments(
    createPlan(
      [
        [0, 0],
        [lengthFt, 0],
      ],
      overrides,
    ),
    ['a0'],
    changes,
  );
  return listSideLayouts(createGridJob({ plan }))[0];
}

function formatLengths(lengthsFt, stepIn?) {
  return lengthsFt
    .map((lengthFt) => formatTapeLength(lengthFt, stepIn).replace(/\s/, ''))
    .join(' ');
}

function formatPosts({ posts }) {
  return formatLengths(posts.map(({ distanceFt }) => distanceFt));
}

test('a tape length carries 12 inches into the next foot', () => {
  expect(formatLengths([7.995, 6.0625, 0.5 / 12])).toBe('8′0″ 6′0¾″ 0′0½″');
});

describe('posts', () => {
  test('of a built fence are evenly spaced', () => {
    expect(formatPosts(layOutSide(20, {}))).toBe('0′0″ 6′8″ 13′4″ 20′0″');
  });

  test('of a panel fence leave one cut panel', () => {
    const side = layOutSide(20, { materialId: 'vinyl' });

    expect(formatPosts(side)).toBe('0′0″ 8′0″ 16′0″ 20′0″');
    expect(side.cutPanels).toEqual([{ startFt: 16, endFt: 20 }]);
  });

  test('of a gate stand outside its opening, and the next panel is whole', () => {
    const side = layOutSide(24, { materialId: 'vinyl', gates: [createGate({ offsetFt: 5 })] });

    expect(formatPosts(side)).toBe('0′0″ 4′9½″ 9′2½″ 17′2½″ 24′0″');
  });

  test.each([
    [0, '0′0″ 4′5″ 12′0″'],
    [8, '0′0″ 7′7″ 12′0″'],
  ])('of a gate %d ft along a 12 ft side include the corner post', (offsetFt, expectedText) => {
    const side = layOutSide(12, { materialId: 'vinyl', gates: [createGate({ offsetFt })] });

    expect(formatPosts(side)).toBe(expectedText);
  });

  test('of a gate that fills its side lack a post’s width', () => {
    const { gates } = layOutSide(4, { materialId: 'vinyl', gates: [createGate({ offsetFt: 0 })] });

    expect(gates[0].shortfallFt).toBeCloseTo(5 / 12);
  });

  test('on a slope are measured along the ground', () => {
    expect(formatPosts(layOutSide(24, {}, { elevationChangeFt: -7 }))).toBe(
      '0′0″ 6′3″ 12′6″ 18′9″ 25′0″',
    );
  });

  test('are never farther apart than the spacing, and keep the gate’s opening', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...MATERIALS),
        fc.integer({ min: 60, max: 900 }),
        fc.integer({ min: 0, max: 100 }),
        ({ id, defaultSpacingFt }, tenthsFt, percent) => {
          const lengthFt = tenthsFt / 10;
          const gates = [createGate({ offsetFt: ((lengthFt - 4) * percent) / 100 })];
          const side = layOutSide(lengthFt, {
            materialId: id,
            postSpacingFt: defaultSpacingFt,
            gates,
          });
          const gapsFt = side.posts
            .slice(1)
            .map((post, index) => post.distanceFt - side.posts[index].distanceFt);
          // A span is rounded to 0.1 ft before it is divided.
          expect(Math.max(...gapsFt)).toBeLessThanOrEqual(defaultSpacingFt + 0.05);
          expect(Math.min(...gapsFt)).toBeGreaterThan(0.15);
          expect(side.gates[0].endFt - side.gates[0].startFt).toBeGreaterThan(4.15);
        },
      ),
      { seed: 21, numRuns: 200 },
    );
  });
});

describe('a corner', () => {
  const plan = createBackYardPlan();
  const { corners } = layOutCorners(plan.site, listNewSegments(plan));

  test('at the back is measured from both rear corners of the house', () => {
    // The corner is at (2, 118), and the house's rear corners at (16, 54) and (44, 54).
    expect(
      formatLengths(
        corners[2].fromPoints.map(({ distanceFt }) => distanceFt),
        1,
      ),
    ).toBe('65′6″ 76′7″');
  });

  test('is not measured through a garage', () => {
    const garage = {
      id: 'garage',
      kind: 'garage',
      source: 'user',
      ring: createRectangle(20, 70, 40, 80),
    };
    const site = { ...plan.site, structures: [...plan.site.structures, garage] };

    const { fromPoints } = layOutCorners(site, listNewSegments(plan)).corners[2];

    expect(
      formatLengths(
        fromPoints.map(({ distanceFt }) => distanceFt),
        1,
      ),
    ).not.toContain('76′7″');
  });

  test('with no house or lot is measured from the two previous corners', () => {
    const gridPlan = createPlan([
      [0, 0],
      [30, 0],
      [30, 40],
    ]);

    expect(layOutCorners(gridPlan.site, listNewSegments(gridPlan)).corners[2].fromPoints).toEqual([
      { name: 'corner 2', distanceFt: 40 },
      { name: 'corner 1', distanceFt: 50 },
    ]);
  });

  test('is measured from two lot lines that cross', () => {
    expect(corners[1].fromLotLines).toEqual([
      { name: 'Left', distanceFt: 2 },
      { name: 'Front', distanceFt: 54 },
    ]);
  });
});

// The expected values come from the tape lengths alone, in integers, without the product's layout.
import * as fc from 'fast-check';

import { sumQuantities } from '@/lib/materials/takeoff';
import { getMaterial, MATERIALS } from '@/lib/model/catalog';
import { DEFAULT_STYLE } from '@/lib/model/fenceStyle';
import type { Gate, Plan } from '@/lib/model/plan';
import { sumNumbers } from '@/lib/utils/numbers';
import { createGate, createRun, EMPTY_PLAN } from '@/test/fixtures/plans';

import { calculateForPlan } from './support';

fc.configureGlobal({ seed: 15, numRuns: 150 });

/** Tenths of a foot and quarter inches are both whole numbers of these. */
const UNITS_PER_FT = 480;
const GATE_WIDTH_FT = 4;
const PITCHES_IN = { standard: 5.5, board_on_board: 4.5, shadowbox: 9 };

const styleRecords = fc.record({
  look: fc.constantFrom(
    ...MATERIALS.flatMap(({ id, variants }) =>
      variants.map((variant) => ({ materialId: id, variantId: variant.id })),
    ),
  ),
  spacingIn: fc.constantFrom(72, 72.75, 91.5, 96),
});

/** A gate stands between each two spans. */
const sideRecords = fc.record({
  styleIndex: fc.nat(1),
  heightFt: fc.constantFrom(4, 6),
  spanTenths: fc.array(fc.integer({ min: 3, max: 500 }), { minLength: 1, maxLength: 4 }),
  grade: fc.constantFrom(0, 0, 0.05, -0.25),
  isStepped: fc.boolean(),
});

/** Each side turns at a right angle, so that the run is a staircase. */
const yards = fc
  .tuple(
    fc.tuple(styleRecords, styleRecords),
    fc.array(sideRecords, { minLength: 1, maxLength: 5 }),
  )
  .map(([styleSpecs, records]) => {
    const styles = styleSpecs.map(({ look, spacingIn }, index) => ({
      ...DEFAULT_STYLE,
      ...look,
      id: `style${index}`,
      postSpacingFt: spacingIn / 12,
    }));
    const run = createRun([[0, 0]]);
    const gates: Gate[] = [];
    const sides = records.map(({ styleIndex, heightFt, spanTenths, grade, isStepped }, index) => {
      const style = styles[styleIndex];
      const start = run.posts[index];
      const endPostId = `a${index + 1}`;
      let lengthFt = spanTenths[0] / 10;
      for (const tenths of spanTenths.slice(1)) {
        gates.push(
          createGate({
            id: `gate${gates.length}`,
            startPostId: start.id,
            endPostId,
            offsetFt: lengthFt,
          }),
        );
        lengthFt += GATE_WIDTH_FT + tenths / 10;
      }
      const slopeMethod = isStepped ? 'stepped' : 'follow_ground';
      start.segmentSettings = {
        styleId: style.id,
        heightFt,
        elevationChangeFt: grade * lengthFt,
        slopeMethod,
      };
      const [dx, dy] = index % 2 === 0 ? [lengthFt, 0] : [0, lengthFt];
      run.posts.push({ id: endPostId, x: start.x + dx, y: start.y + dy });

      const slopeFactor = isStepped ? 1 : Math.sqrt(1 + grade ** 2);
      const railSpans = spanTenths.map(
        (tenths) => (Math.round(tenths * slopeFactor) * UNITS_PER_FT) / 10,
      );
      const spacing = Math.round(style.postSpacingFt * UNITS_PER_FT);
      const bayCount = sumNumbers(railSpans.map((span) => Math.ceil(span / spacing)));
      const stepFt = isStepped ? Math.abs(grade) * style.postSpacingFt : 0;
      return { style, heightFt, spanTenths, railSpans, spacing, bayCount, stepFt };
    });
    const plan: Plan = { ...EMPTY_PLAN, runs: [run], gates, styles };
    return { plan, sides, takeoff: calculateForPlan(plan, { wastePercent: 0 }) };
  });

/** Runs `check` on each style that `isIncluded`, with the sides that are built in it. */
function assertStyles(isIncluded, check) {
  fc.assert(
    fc.property(yards, ({ sides, takeoff }) => {
      for (const style of new Set(sides.map((side) => side.style))) {
        if (!isIncluded(style)) continue;
        const styleTakeoff = takeoff.styles.find((other) => other.style === style);
        check(
          styleTakeoff,
          sides.filter((side) => side.style === style),
        );
      }
    }),
  );
}

/** The fewest panels that yield `pieces`, by trying every assignment. */
function countFewestPanels(pieces: number[], width: number, remainders: number[] = []): number {
  if (pieces.length === 0) return remainders.length;
  const [piece, ...rest] = pieces;
  const options = [...remainders, width].flatMap((remainder, index) =>
    remainder >= piece ? [Object.assign([...remainders], { [index]: remainder - piece })] : [],
  );
  return Math.min(...options.map((option) => countFewestPanels(rest, width, option)));
}

function countSidePanels({ railSpans, spacing, bayCount }) {
  const pieces = railSpans.flatMap((span) => {
    const rest = span % spacing;
    if (rest === 0) return [];
    const isSliver = span > spacing && rest < UNITS_PER_FT;
    return isSliver ? [(spacing + rest) / 2, (spacing + rest) / 2] : [rest];
  });
  return bayCount - pieces.length + countFewestPanels(pieces, spacing);
}

test('the panels fill every bay with one piece, and are no more than the bays', () => {
  assertStyles(
    ({ materialId }) => getMaterial(materialId).isPanel,
    (takeoff, sides) => {
      const panelCount = sumQuantities(takeoff, 'panel');
      expect(panelCount).toBeGreaterThanOrEqual(sumNumbers(sides.map(countSidePanels)));
      expect(panelCount).toBeLessThanOrEqual(sumNumbers(sides.map(({ bayCount }) => bayCount)));
    },
  );
});

test('the pickets fill every span', () => {
  assertStyles(
    ({ materialId, variantId }) => materialId === 'wood_privacy' && variantId !== 'horizontal',
    (takeoff, sides) => {
      const { variantId } = takeoff.style;
      const counts = sides
        .flatMap(({ spanTenths }) => spanTenths)
        .map((tenths) => Math.ceil((tenths * 12) / (PITCHES_IN[variantId] * 10)));
      const faceCount = variantId === 'shadowbox' ? 2 : 1;
      expect(sumQuantities(takeoff, 'picket')).toBe(faceCount * sumNumbers(counts));
    },
  );
});

test('the horizontal boards cover the height of every bay', () => {
  assertStyles(
    ({ variantId }) => variantId === 'horizontal',
    (takeoff, sides) => {
      const counts = sides.map(({ bayCount, heightFt }) => bayCount * (heightFt === 6 ? 13 : 9));
      expect(sumQuantities(takeoff, 'picket')).toBe(sumNumbers(counts));
    },
  );
});

test('the fabric covers the length along the ground', () => {
  assertStyles(
    ({ materialId }) => materialId === 'chain_link',
    (takeoff, sides) => {
      const length = sumNumbers(sides.flatMap(({ railSpans }) => railSpans));
      expect(sumQuantities(takeoff, 'fabric') * 50 * UNITS_PER_FT).toBeGreaterThanOrEqual(length);
    },
  );
});

test('there is a post at both ends of every bay and gate, and two where chain link meets another material', () => {
  fc.assert(
    fc.property(yards, ({ plan, sides, takeoff }) => {
      const isChainLink = sides.map(({ style }) => style.materialId === 'chain_link');
      const changeCount = isChainLink
        .slice(1)
        .filter((value, index) => value !== isChainLink[index]).length;
      const bayCount = sumNumbers(sides.map((side) => side.bayCount));
      expect(sumQuantities(takeoff, 'post')).toBe(bayCount + plan.gates.length + 1 + changeCount);
    }),
  );
});

test('the posts between bays are as long as the height, the step and the depth', () => {
  assertStyles(
    () => true,
    (takeoff, sides) => {
      const getRequiredFt = ({ heightFt, stepFt }) => heightFt + stepFt + 2;
      for (const requiredFt of sides.map(getRequiredFt)) {
        const neededCounts = sides
          .filter((side) => getRequiredFt(side) >= requiredFt)
          .map(({ bayCount, railSpans }) => bayCount - railSpans.length);
        const lines = takeoff.lines.filter(
          ({ name }) => Number(/([\d.]+) ft/.exec(name)?.[1]) >= requiredFt - 1e-9,
        );
        expect(sumQuantities({ lines }, 'post')).toBeGreaterThanOrEqual(sumNumbers(neededCounts));
      }
    },
  );
});

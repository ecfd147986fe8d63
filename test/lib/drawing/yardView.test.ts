import {
  drawYardView,
  getDefaultDirectionIndex,
  getDirectionIndexFrom,
} from '@/lib/drawing/yardView';
import { describeYardView, getYardViewCaption } from '@/lib/drawing/yardView/description';
import { YARD_PALETTES } from '@/lib/drawing/yardView/palette';
import { isPointInRing } from '@/lib/geometry/polygon';
import { getPlan } from '@/lib/model/job';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createManySegmentJob } from '@/test/fixtures/packetJobs';
import { createPlan, createRun, createSite } from '@/test/fixtures/plans';
import { parseCoordinates, parsePoints } from '@/test/lib/plan/support';

const SIZE = { width: 200, height: 200, scheme: 'light' } as const;
/** Natural wood, lit and shaded. */
const WOOD_FILLS = ['#D2A56D', '#b7905f'];
const L_SHAPED_HOUSE = {
  id: 'house',
  kind: 'house',
  source: 'user',
  ring: parsePoints('0,0 60,0 60,20 20,20 20,60 0,60'),
};

function createYardJob(postsText: string, runOverrides = {}) {
  const runs = [createRun(parseCoordinates(postsText), runOverrides)];
  const site = createSite({ lot: null, structures: [L_SHAPED_HOUSE] });
  return createGridJob({ plan: createPlan([], { runs, site, heightFt: 4 }) });
}

/** The fills that are topmost somewhere on a grid of sample points. */
function listVisibleFills(job, viewerPoint) {
  const directionIndex = getDirectionIndexFrom(job, viewerPoint);
  const polygons = drawYardView(job, { ...SIZE, directionIndex })
    .shapes.filter(({ kind, fill, opacity }) => kind === 'path' && fill && !opacity)
    .flatMap(({ d, fill }) =>
      d
        .split('M')
        .slice(1)
        .map((subpath) => ({
          fill,
          ring: parsePoints(subpath.replace('Z', '').replaceAll(' ', ',').replaceAll('L', ' ')),
        })),
    );
  const fills = new Set();
  for (let x = 0.5; x < SIZE.width; x += 3) {
    for (let y = 0.5; y < SIZE.height; y += 3) {
      fills.add(polygons.findLast(({ ring }) => isPointInRing(ring, { x, y }))?.fill);
    }
  }
  return [...fills];
}

const isWoodVisible = (job, viewerPoint) =>
  listVisibleFills(job, viewerPoint).some((fill) => WOOD_FILLS.includes(fill));
const INSIDE_THE_L = { x: 200, y: 300 };
const OUTSIDE_THE_L = { x: -200, y: -300 };

test('a fence in the inner corner of an L-shaped house shows from that side', () => {
  expect(isWoodVisible(createYardJob('20,26 26,26 26,20'), INSIDE_THE_L)).toBe(true);
});

test('the house hides that fence from the other side', () => {
  expect(isWoodVisible(createYardJob('20,26 26,26 26,20'), OUTSIDE_THE_L)).toBe(false);
});

test('the part of a fence that is inside a building is not drawn', () => {
  expect(isWoodVisible(createYardJob('2,2 58,2 58,18'), OUTSIDE_THE_L)).toBe(false);
});

test('a fence that is to be removed is absent', () => {
  const job = createYardJob('20,40 40,40', { constructionStatus: 'to_remove' });

  expect(drawYardView(job, { ...SIZE, directionIndex: 0 })).toEqual(
    drawYardView(createYardJob('20,40'), { ...SIZE, directionIndex: 0 }),
  );
});

test('an existing fence is muted', () => {
  const job = createYardJob('20,40 40,40 40,20', { constructionStatus: 'existing' });

  expect(listVisibleFills(job, INSIDE_THE_L)).toContain(YARD_PALETTES.light.existingFence);
});

test('a footprint that is far from a rectangle gets a flat roof', () => {
  expect(listVisibleFills(createYardJob('20,40 40,40'), INSIDE_THE_L)).toContain(
    YARD_PALETTES.light.flatRoof,
  );
});

test('the first view of a back yard is from behind the house', () => {
  const job = createCoveredJob();

  expect(getDefaultDirectionIndex(job)).toBe(getDirectionIndexFrom(job, { x: 30, y: 500 }));
});

test('sixty segments merge into fewer paths than segments', () => {
  expect(drawYardView(createManySegmentJob(60), SIZE).shapes.length).toBeLessThan(60);
});

test('a plan with no lot and no fence has finite coordinates', () => {
  const drawing = drawYardView(createGridJob({ plan: createPlan([]) }), SIZE);

  expect(JSON.stringify(drawing)).not.toMatch(/NaN|Infinity/);
});

test('the description names the fence, its gate and the house', () => {
  expect(describeYardView(getPlan(createCoveredJob()))).toBe(
    'A picture of the yard, with the house: 212 ft of wood privacy fence 6 ft high and 1 gate.',
  );
});

test('the caption says that buildings are not measured', () => {
  expect(getYardViewCaption(getPlan(createCoveredJob()))).toBe(
    'Building heights are not measured.',
  );
});

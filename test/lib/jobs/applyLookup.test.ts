import { getBounds } from '@/lib/geometry/bounds';
import { isPointInRing } from '@/lib/geometry/polygon';
import { projectToLatLon } from '@/lib/geometry/projection';
import { applyLookup } from '@/lib/jobs/applyLookup';
import { createJob, getPlan } from '@/lib/model/job';
import { computeTotals } from '@/lib/plan/layout';
import { createCity, createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createParcel, SAMPLE_ADDRESS } from '@/test/fixtures/lookups';
import { createBackYardPlan, createLot, createPlan, createSite } from '@/test/fixtures/plans';

const applyParcel = (job, parcel = createParcel()) =>
  applyLookup(job, { addressText: SAMPLE_ADDRESS, city: createCity(), parcel });

function isFenceOnLot(job) {
  const plan = getPlan(job);
  return plan.runs[0].posts.every((post) => isPointInRing(plan.site.lot.ring, post));
}

test('the plane is centered on the lot, with the front lot line at the bottom', () => {
  const { ring } = applyParcel(createJob()).property.site.lot!;

  expect(ring.slice(0, 2)).toEqual([
    { x: expect.closeTo(-30), y: expect.closeTo(-60) },
    { x: expect.closeTo(30), y: expect.closeTo(-60) },
  ]);
});

test('a lot with no known front has its longest side vertical', () => {
  const { lotLines } = createLot(['unknown', 'unknown', 'unknown', 'unknown']);

  const { ring } = applyParcel(createJob(), { ...createParcel(), lotLines }).property.site.lot!;

  expect(getBounds(ring)).toMatchObject({ maxX: expect.closeTo(30), maxY: expect.closeTo(60) });
});

test('a fence drawn far from the origin of the grid moves onto the lot', () => {
  const job = createGridJob({
    plan: createPlan([
      [500, 500],
      [530, 500],
    ]),
  });

  expect(isFenceOnLot(applyParcel(job))).toBe(true);
});

test('a fence moves to another lot with its length and its gate', () => {
  const job = applyParcel(createCoveredJob(), createParcel(60));

  expect(isFenceOnLot(job)).toBe(true);
  expect(computeTotals(getPlan(job))).toMatchObject({
    lengthFt: expect.closeTo(212),
    gateCount: 1,
  });
});

test('a fence that already stands on the new lot keeps its position on the ground', () => {
  const original = createCoveredJob({
    plan: createPlan(
      [
        [70, 60],
        [110, 60],
      ],
      { site: createSite() },
    ),
  });

  const job = applyParcel(original, createParcel(60));

  const [lat, lon] = projectToLatLon(original.property.origin!, getPlan(original).runs[0].posts[0]);
  expect(projectToLatLon(job.property.origin!, getPlan(job).runs[0].posts[0])).toEqual([
    expect.closeTo(lat, 8),
    expect.closeTo(lon, 8),
  ]);
});

test('repeating the lookup of an unchanged lot keeps the corrections to its site', () => {
  const site = createSite({
    lot: createLot(['front', 'street_side', 'alley', 'side_rear']),
    frontYardDepthFt: 30,
  });
  const original = createCoveredJob({ plan: createBackYardPlan({ site }) });

  expect(getPlan(applyParcel(original))).toEqual(getPlan(original));
});

test('an easement stays on the rear of a lot whose sides are listed in another order', () => {
  const site = createSite({ easements: [{ lotLineIndex: 2, widthFt: 6 }] });
  const parcel = createParcel(60);
  const [front, ...otherSides] = parcel.lotLines;

  const job = applyParcel(createCoveredJob({ plan: createBackYardPlan({ site }) }), {
    ...parcel,
    lotLines: [...otherSides, front],
  });

  expect(job.property.site.easements).toEqual([{ lotLineIndex: 1, widthFt: 6 }]);
});

test('a failed lookup of the same address changes nothing', () => {
  const job = createCoveredJob();

  expect(
    applyLookup(job, { addressText: job.property.addressText, city: null, parcel: null }),
  ).toEqual(job);
});

test('another address without a lot removes the previous lot and city', () => {
  const job = applyLookup(createCoveredJob(), {
    addressText: '5 Other Rd',
    city: null,
    parcel: null,
  });

  expect(job.property).toMatchObject({
    city: null,
    parcel: null,
    origin: null,
    site: { lot: null },
  });
});

test('a rejected lot is removed although the address is the same', () => {
  const original = createCoveredJob();

  const job = applyLookup(original, { ...original.property, parcel: null, isLotRejected: true });

  expect(job.property.site.lot).toBeNull();
});

import { getBounds } from '@/lib/geometry/bounds';
import { projectToLatLon } from '@/lib/geometry/projection';
import { applyLookup, applyLookupAtAnotherProperty, isSameProperty } from '@/lib/jobs/applyLookup';
import {
  describeLookupChange,
  getRepeatRequest,
  listPropertyLosses,
} from '@/lib/jobs/lookupNotices';
import { findOtherLotAddress } from '@/lib/jobs/lookupOutcome';
import { listMisplacedSegments } from '@/lib/jobs/placement';
import { createJob, getPlan } from '@/lib/model/job';
import { listRecipients } from '@/lib/packet/letter/recipients';
import { computeTotals } from '@/lib/plan/layout';
import { changeJob, createCity, createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createFoundOutcome, createParcel, SAMPLE_ADDRESS } from '@/test/fixtures/lookups';
import {
  createBackYardPlan,
  createLot,
  createPlan,
  createRectangle,
  createSite,
} from '@/test/fixtures/plans';

const OTHER_ADDRESS = '5 Other Rd, Sampleton, MI';
const NEIGHBOR = {
  id: 'lot:102 Sample St',
  name: 'Sample Neighbor',
  address: '102 Sample St',
  isIncluded: true,
};

const applyParcel = (job, parcel = createParcel()) =>
  applyLookup(job, createFoundOutcome({ parcel })).job;
const applyStatus = (job, status, city = null) =>
  applyLookup(job, { typedAddress: SAMPLE_ADDRESS, addressText: SAMPLE_ADDRESS, city, status }).job;
const createOtherOutcome = (changes) =>
  createFoundOutcome({ typedAddress: OTHER_ADDRESS, addressText: OTHER_ADDRESS, ...changes });
const getSite = (job) => job.property.site;
const expectPoint = (x, y) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) });

function createStructure(kind, ring = createRectangle(16, 25, 44, 54)) {
  return { id: `my-${kind}`, kind, source: 'user', ring };
}

/** A job drawn offline on a lot and house that the user entered. */
function createOfflineJob(siteChanges = {}, plan = createBackYardPlan()) {
  const site = createSite({
    lot: { ...createLot(), source: 'applicant' },
    structures: [createStructure('house')],
    ...siteChanges,
  });
  return createGridJob({ addressText: '100 sample street', plan: { ...plan, site } });
}

describe('a first lot', () => {
  test('is centered on the plane, with its front at the bottom', () => {
    expect(getSite(applyParcel(createJob())).lot.ring.slice(0, 2)).toEqual([
      expectPoint(-30, -60),
      expectPoint(30, -60),
    ]);
  });

  test('with no known front has its longest side vertical', () => {
    const { lotLines } = createLot(['unknown', 'unknown', 'unknown', 'unknown']);

    const { ring } = getSite(applyParcel(createJob(), { ...createParcel(), lotLines })).lot;

    expect(getBounds(ring)).toMatchObject({ maxX: expect.closeTo(30), maxY: expect.closeTo(60) });
  });

  test('stores the street centerlines in its plane', () => {
    const streets = [{ name: 'Sample St', path: createParcel().polygon.slice(0, 2) }];

    expect(
      getSite(applyLookup(createJob(), createFoundOutcome({ streets })).job).lot.streets,
    ).toEqual([{ name: 'Sample St', path: [expectPoint(-30, -60), expectPoint(30, -60)] }]);
  });
});

describe('a fence drawn offline', () => {
  test('is aligned by the house, wherever on its lot the user put the two', () => {
    const lot = {
      ...createLot(undefined, createRectangle(-10, -15, 60, 120)),
      source: 'applicant',
    };

    const { job, needsPlacement } = applyLookup(createOfflineJob({ lot }), createFoundOutcome());

    expect(getPlan(job).runs[0].posts[0]).toMatchObject(expectPoint(-14, -6));
    expect(needsPlacement).toBe(false);
  });

  test('is turned so that its front meets the lot’s', () => {
    const lot = {
      ...createLot(['side_rear', 'side_rear', 'front', 'side_rear']),
      source: 'applicant',
    };
    const structures = [createStructure('house', createRectangle(16, 66, 44, 95))];

    const job = applyParcel(
      createOfflineJob(
        { lot, structures },
        createPlan([
          [44, 66],
          [44, 20],
        ]),
      ),
    );

    expect(getPlan(job).runs[0].posts).toMatchObject([expectPoint(-14, -6), expectPoint(-14, 40)]);
  });

  test('is aligned by the front when a misplaced house would push it off the lot', () => {
    const structures = [createStructure('house', createRectangle(6, 15, 34, 44))];

    expect(listMisplacedSegments(getPlan(applyParcel(createOfflineJob({ structures }))))).toEqual(
      [],
    );
  });

  test.each([
    ['no lot', { lot: null }],
    ['no house', { structures: [] }],
  ])('with %s is placed by the user', (_name, siteChanges) => {
    expect(applyLookup(createOfflineJob(siteChanges), createFoundOutcome()).needsPlacement).toBe(
      true,
    );
  });

  test('that fits nowhere is placed by the user', () => {
    const job = createOfflineJob(
      {},
      createPlan([
        [-10, 100],
        [70, 100],
      ]),
    );

    expect(applyLookup(job, createFoundOutcome()).needsPlacement).toBe(true);
  });

  test('gets the real house in place of its own, and is told so', () => {
    const original = createOfflineJob({
      structures: [
        createStructure('house'),
        createStructure('pool', createRectangle(20, 80, 40, 90)),
      ],
    });

    const job = applyParcel(original);

    expect(getSite(job).structures).toMatchObject([
      { kind: 'pool' },
      { kind: 'house', source: 'recorded' },
    ]);
    expect(describeLookupChange(original, job)).toContain('The house on file replaces yours.');
  });

  test('keeps a lot entered from a survey, with the county’s outline to return to', () => {
    const lot = { ...createLot(undefined, createRectangle(0, 0, 60, 123)), source: 'survey' };

    const result = getSite(applyParcel(createOfflineJob({ lot }))).lot;

    expect(getBounds(result.ring).maxY).toBeCloseTo(63);
    expect(getBounds(result.countyOutline.ring).maxY).toBeCloseTo(60);
  });

  test('keeps an easement on the rear of a lot whose sides are listed in another order', () => {
    const [front, ...otherSides] = createParcel().lotLines;

    const job = applyParcel(createOfflineJob({ easements: [{ lotLineIndex: 2, widthFt: 6 }] }), {
      ...createParcel(),
      lotLines: [...otherSides, front],
    });

    expect(getSite(job).easements).toEqual([{ lotLineIndex: 1, widthFt: 6 }]);
  });
});

describe('the lot next door', () => {
  const chosenLotRequest = { address: SAMPLE_ADDRESS, candidateId: 'second' };
  const lotLines = createLot().lotLines.map((lotLine, index) => ({
    ...lotLine,
    adjoiningAddresses: index === 3 ? ['100 Sample St'] : [],
  }));
  const outcome = createFoundOutcome({
    chosenLotRequest,
    parcel: { ...createParcel(60), siteAddress: '102 Sample St', lotLines },
  });
  const listAddresses = (addressText) =>
    listRecipients(
      applyLookup(createCoveredJob({ recipientEdits: [NEIGHBOR] }), { ...outcome, addressText })
        .job,
    ).map(({ address }) => address);

  test('offers its own address to print', () => {
    expect(findOtherLotAddress(outcome)).toBe('102 Sample St, Sampleton, MI 48230');
  });

  test('writes to neither of the user’s possible addresses', () => {
    expect(listAddresses(SAMPLE_ADDRESS)).toEqual([]);
    expect(listAddresses(findOtherLotAddress(outcome))).toEqual(['100 Sample St']);
  });

  test('has no consent', () => {
    expect(
      applyLookup(createCoveredJob({ isLetterConfirmed: true }), outcome).job.property
        .isLetterConfirmed,
    ).toBe(false);
  });

  test('is asked for again when the lookup is repeated', () => {
    expect(getRepeatRequest(applyLookup(createCoveredJob(), outcome).job.property)).toEqual(
      chosenLotRequest,
    );
  });

  test('leaves a fence that already stands on it where it is on the ground', () => {
    const original = createCoveredJob({
      plan: createPlan(
        [
          [70, 60],
          [110, 60],
        ],
        { site: createSite() },
      ),
    });

    const { job } = applyLookup(original, outcome);

    const [lat, lon] = projectToLatLon(
      original.property.origin,
      getPlan(original).runs[0].posts[0],
    );
    expect(projectToLatLon(job.property.origin, getPlan(job).runs[0].posts[0])).toEqual([
      expect.closeTo(lat, 8),
      expect.closeTo(lon, 8),
    ]);
  });
});

describe('a repeated lookup', () => {
  const neighbors = [{ siteAddress: '102 Sample St', polygon: createParcel(60).polygon }];

  test('keeps the corrections to the site', () => {
    const lot = createLot(['front', 'street_side', 'alley', 'side_rear']);
    const original = createCoveredJob({
      plan: createBackYardPlan({ site: createSite({ lot, frontYardDepthFt: 30, structures: [] }) }),
    });

    const site = getSite(applyParcel(original));

    expect(site).toMatchObject({ frontYardDepthFt: 30, structures: [] });
    expect(site.lot.lotLines.map(({ role }) => role)).toEqual([
      'front',
      'street_side',
      'alley',
      'side_rear',
    ]);
  });

  test('keeps an outline that the user corrected', () => {
    const lot = {
      ...createLot(undefined, createRectangle(0, 0, 66, 120)),
      source: 'applicant',
      countyOutline: createLot(),
    };

    expect(getSite(applyParcel(createCoveredJob({ site: createSite({ lot }) }))).lot.ring).toEqual(
      lot.ring,
    );
  });

  describe('after its neighbors and buildings failed to load', () => {
    const { lotLines } = createLot(['front', 'unknown', 'side_rear', 'side_rear']);
    const first = applyParcel(createJob(), {
      ...createParcel(),
      lotLines,
      buildings: [],
      missingData: ['neighbors', 'buildings'],
    });
    const job = applyParcel(
      changeJob(first, { site: { ...getSite(first), structures: [createStructure('house')] } }),
      { ...createParcel(), neighbors },
    );

    test('clears the record of what was missing', () => {
      expect(first.property.missingData).toEqual(['buildings', 'neighbors']);
      expect(job.property.missingData).toEqual([]);
    });

    test('replaces the drawn house with the recorded one', () => {
      expect(getSite(job).structures).toMatchObject([{ source: 'recorded' }]);
    });

    test('adds the neighbors, and the sides that they adjoin', () => {
      expect(getSite(job).lot).toMatchObject({
        neighbors: [expect.anything()],
        lotLines: [{}, { role: 'side_rear', adjoiningAddresses: ['102 Sample St'] }, {}, {}],
      });
    });
  });

  test('keeps the neighbors that fail this time', () => {
    const first = applyParcel(createJob(), { ...createParcel(), neighbors });

    const job = applyParcel(first, { ...createParcel(), missingData: ['neighbors'] });

    expect(job.property).toMatchObject({ missingData: [], site: { lot: { neighbors: [{}] } } });
  });

  test('that fails changes nothing', () => {
    const job = createCoveredJob();

    expect(applyStatus(job, 'failed')).toEqual(job);
  });
});

describe('no lot', () => {
  test('after a failure is recorded as missing', () => {
    expect(applyStatus(createJob(), 'failed').property.missingData).toEqual(['lot']);
  });

  test('outside coverage removes a city that the user had picked', () => {
    expect(
      applyStatus(createGridJob({ city: createCity() }), 'uncovered').property.city,
    ).toBeNull();
  });

  test('after the user rejects every lot names the house among the losses', () => {
    const original = createCoveredJob();

    const job = applyStatus(original, 'rejected');

    expect(listPropertyLosses(original.property, job.property)).toEqual([
      'the lot lines',
      'the house',
    ]);
  });
});

describe('another address', () => {
  test.each([
    ['the saved address spelled differently', createOfflineJob(), createFoundOutcome(), true],
    ['a first address', createGridJob(), createOtherOutcome({}), true],
    [
      'an address on another lot',
      createCoveredJob(),
      createOtherOutcome({ parcel: createParcel(60) }),
      false,
    ],
    ['another address on the same lot', createCoveredJob(), createOtherOutcome({}), null],
    [
      'an address whose lot is not known',
      createCoveredJob(),
      createOtherOutcome({ status: 'failed' }),
      null,
    ],
  ])('%s is the same property: %#', (_name, job, outcome, expected) => {
    expect(isSameProperty(job, outcome)).toBe(expected);
  });

  test('replaces the whole property', () => {
    const site = createSite({
      structures: [createStructure('house'), createStructure('pool')],
      easements: [{ lotLineIndex: 2, widthFt: 6 }],
    });
    const original = createCoveredJob({
      site,
      recipientEdits: [NEIGHBOR],
      isLetterConfirmed: true,
      isNextToWater: true,
    });

    const { job } = applyLookupAtAnotherProperty(
      original,
      createOtherOutcome({ parcel: createParcel(300) }),
    );

    expect(job.property).toMatchObject({
      recipientEdits: [],
      isLetterConfirmed: false,
      isNextToWater: null,
      site: { structures: [{ kind: 'house', source: 'recorded' }], easements: [] },
    });
  });

  test('keeps the fence, aligned for the user to place', () => {
    const { job, needsPlacement } = applyLookupAtAnotherProperty(
      createCoveredJob(),
      createOtherOutcome({ parcel: createParcel(300) }),
    );

    expect(needsPlacement).toBe(true);
    expect(listMisplacedSegments(getPlan(job))).toEqual([]);
    expect(computeTotals(getPlan(job))).toMatchObject({
      lengthFt: expect.closeTo(212),
      gateCount: 1,
    });
  });
});

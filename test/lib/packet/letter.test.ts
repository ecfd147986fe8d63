import { getPlan, type Job } from '@/lib/model/job';
import { listFenceFacts } from '@/lib/packet/letter/fenceFacts';
import { editLetterMessage, getLetterMessage } from '@/lib/packet/letter/message';
import { createRecipientFormSchema } from '@/lib/packet/letter/recipientForm';
import { listLetterCopies, listRecipients } from '@/lib/packet/letter/recipients';
import { changeSegments } from '@/lib/plan/segmentEdits';
import { changeJob, createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createMixedYardJob } from '@/test/fixtures/packetJobs';
import {
  createGate,
  createLot,
  createPlan,
  createRectangle,
  createSite,
} from '@/test/fixtures/plans';

const listAddresses = (job: Job) => listLetterCopies(job).map(({ address }) => address);

function getFacts(job: Job, address: string) {
  const { lot } = listLetterCopies(job).find((copy) => copy.address === address)!;
  return Object.fromEntries(listFenceFacts(job, lot).map(({ label, lines }) => [label, lines]));
}

/** The rear lot line, at y = 120, borders one equally wide lot for each of `addresses`. */
function createRearFenceJob(addresses: string[], posts: [number, number][], planOptions = {}) {
  const lot = createLot();
  const widthFt = 60 / addresses.length;
  lot.lotLines[2].adjoiningAddresses = addresses;
  lot.neighbors = addresses.map((siteAddress, index) => ({
    siteAddress,
    ring: createRectangle(index * widthFt, 120, (index + 1) * widthFt, 200),
  }));
  return createCoveredJob({
    plan: createPlan(posts, { site: createSite({ lot }), ...planOptions }),
  });
}

const REAR_ADDRESSES = ['1 Example Ave', '3 Example Ave', '5 Example Ave'];
const REAR_FENCE: [number, number][] = [
  [2, 118],
  [58, 118],
];

describe('the message', () => {
  test('holds no figure from the plan', () => {
    expect(getLetterMessage(createCoveredJob())).not.toMatch(/\d|wood/);
  });

  test('still asks for its figures to be checked after an edit', () => {
    const job = createCoveredJob({ editedLetter: { text: '6 ft', hasUncheckedFigures: true } });
    expect(editLetterMessage(job, 'Hello. 6 ft')?.hasUncheckedFigures).toBe(true);
  });

  test('is not stored while it is the standard one', () => {
    const job = createCoveredJob();
    expect(editLetterMessage(job, getLetterMessage(job))).toBeNull();
  });
});

describe('the description', () => {
  test('gives each neighbor on one side only the length along their lot', () => {
    const job = createRearFenceJob(REAR_ADDRESSES, REAR_FENCE);
    expect(
      REAR_ADDRESSES.flatMap((address) => getFacts(job, address)['New fence along your lot']),
    ).toEqual(['18.0', '20.0', '18.0'].map((length) => `${length} ft of 6 ft wood privacy`));
  });

  test('gives a fence in a narrow strip to the nearer neighbor only', () => {
    const site = createSite({ lot: createLot(undefined, createRectangle(0, 0, 12, 120)) });
    const plan = createPlan(
      [
        [1, 60],
        [1, 100],
      ],
      { site },
    );
    expect(listAddresses(createCoveredJob({ plan }))).toEqual(['106 Sample St']);
  });

  test('has the plot plan’s length for a segment that barely passes the lot', () => {
    const job = createRearFenceJob(REAR_ADDRESSES, [
      [2, 118],
      [21, 118],
    ]);
    expect(getFacts(job, '1 Example Ave')['New fence along your lot']).toEqual([
      '19.0 ft of 6 ft wood privacy',
    ]);
  });

  test('names a gate only to the neighbor that it faces', () => {
    const gates = [createGate({ offsetFt: 25 })];
    const job = createRearFenceJob(REAR_ADDRESSES, REAR_FENCE, { gates });
    expect(REAR_ADDRESSES.map((address) => getFacts(job, address).Gates)).toEqual([
      undefined,
      ['4 ft single'],
      undefined,
    ]);
  });

  test('leaves out a fence that stands behind the one along the line', () => {
    const job = createRearFenceJob(['1 Example Ave'], [[20, 110], [2, 110], ...REAR_FENCE]);
    expect(getFacts(job, '1 Example Ave')['New fence along your lot']).toEqual([
      '56.0 ft of 6 ft wood privacy',
    ]);
  });

  test.each([
    [118, 118, '2.0 ft from the lot line, not on your side'],
    [120, 120, 'On the lot line'],
    [119, 115, '1.0 ft to 5.0 ft from the lot line, not on your side'],
    [119, 122, 'Up to 2.0 ft over the lot line, on your side'],
  ])('of a fence from y = %d to %d says "%s"', (startY, endY, expected) => {
    const job = createRearFenceJob(
      ['1 Example Ave'],
      [
        [2, startY],
        [58, endY],
      ],
    );
    expect(getFacts(job, '1 Example Ave').Position).toEqual([expected]);
  });

  test('states the highest point of a stepped fence', () => {
    const job = createRearFenceJob(['1 Example Ave'], REAR_FENCE);
    const plan = changeSegments(getPlan(job), [getPlan(job).runs[0].posts[0].id], {
      elevationChangeFt: 7,
      slopeMethod: 'stepped',
    });
    expect(getFacts(changeJob(job, { plan }), '1 Example Ave')['New fence along your lot']).toEqual(
      ['56.0 ft of 6 ft wood privacy, 7 ft at its highest'],
    );
  });

  test('of a mixed yard has that side’s style and the fence that comes out', () => {
    expect(getFacts(createMixedYardJob(), '104 Sample St')).toMatchObject({
      'New fence along your lot': ['58.0 ft of 6 ft white vinyl'],
      'To be removed': ['58.0 ft of 4 ft chain link'],
    });
  });

  test('covers the whole fence when the neighbor’s lot is unknown', () => {
    expect(getFacts(createGridJob(), '')['New fence, in all']).toEqual([
      '70.0 ft of 6 ft wood privacy',
    ]);
  });
});

describe('the copies', () => {
  const sideFencePlan = createPlan(
    [
      [2, 60],
      [2, 120],
    ],
    { site: createSite() },
  );
  const createEdit = (id: string, address: string, name = '') => ({
    id,
    name,
    address,
    isIncluded: true,
  });

  test('go to each lot around a back yard fence', () => {
    expect(listAddresses(createCoveredJob())).toEqual([
      '102 Sample St',
      '104 Sample St',
      '106 Sample St',
    ]);
  });

  test('skip a lot that the fence only ends at', () => {
    expect(listAddresses(createCoveredJob({ plan: sideFencePlan }))).toEqual(['106 Sample St']);
  });

  test('skip a lot that shares the lot line beyond the end of the fence', () => {
    expect(
      listAddresses(
        createRearFenceJob(REAR_ADDRESSES, [
          [2, 118],
          [21, 118],
        ]),
      ),
    ).toEqual(['1 Example Ave']);
  });

  test('skip a named neighbor whose side is no longer fenced, and keep the name', () => {
    const recipientEdits = [createEdit('lot:102 Sample St', '102 Sample St', 'Sample Neighbor')];
    expect(
      listRecipients(createCoveredJob({ plan: sideFencePlan, recipientEdits }))[1],
    ).toMatchObject({
      name: 'Sample Neighbor',
      source: 'lapsed',
      isIncluded: false,
    });
  });

  test('tell a kept neighbor that no new fence runs along their lot', () => {
    const recipientEdits = [createEdit('kept', '102 Sample St')];
    expect(
      getFacts(createCoveredJob({ plan: sideFencePlan, recipientEdits }), '102 Sample St'),
    ).toEqual({
      'New fence along your lot': ['None'],
    });
  });

  test('are one for a house that the user also added in other words', () => {
    const recipientEdits = [createEdit('added', '102 SAMPLE Street, Sampleton')];
    expect(listLetterCopies(createCoveredJob({ recipientEdits }))).toHaveLength(3);
  });

  test('are one for the units of one house', () => {
    const job = createRearFenceJob(['1 Example Ave #1', '1 Example Ave #2'], REAR_FENCE);
    expect(listLetterCopies(job)).toHaveLength(1);
  });

  test('keep a neighbor’s own side when the address becomes a mailing address', () => {
    const recipientEdits = [createEdit('lot:104 Sample St', 'PO Box 9')];
    expect(getFacts(createCoveredJob({ recipientEdits }), 'PO Box 9')).toHaveProperty('Position');
  });

  test('follow the user’s removals and additions', () => {
    const recipientEdits = [
      { ...createEdit('lot:102 Sample St', '102 Sample St'), isIncluded: false },
      createEdit('added', '9 Example Ave'),
    ];
    expect(listAddresses(createCoveredJob({ recipientEdits }))).toEqual([
      '104 Sample St',
      '106 Sample St',
      '9 Example Ave',
    ]);
  });

  test('are one blank copy when no neighbor is known', () => {
    expect(listAddresses(createGridJob())).toEqual(['']);
  });
});

test.each([
  [{ name: '', address: ' ' }, 'Enter a name or an address.'],
  [{ name: '', address: '102 sample st.' }, 'That house is already on your list.'],
  [{ name: 'a'.repeat(101), address: '' }, 'Use up to 100 characters.'],
])('the neighbor %j is refused', (values, expectedMessage) => {
  const { error } = createRecipientFormSchema(createCoveredJob(), 'added').safeParse(values);
  expect(error?.issues[0].message).toBe(expectedMessage);
});

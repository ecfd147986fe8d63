import { getPlan, type Job } from '@/lib/model/job';
import {
  dismissStaleFigures,
  editLetter,
  getLetterText,
  listStaleFigures,
  replaceStaleFigures,
} from '@/lib/packet/letter/letterText';
import { listLetterCopies } from '@/lib/packet/letter/recipients';
import { changeJob, createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { setPacketInputs } from '@/test/fixtures/packetJobs';
import {
  createBackYardPlan,
  createLot,
  createPlan,
  createRectangle,
  createSite,
} from '@/test/fixtures/plans';

const writeLetter = (job: Job, text: string) =>
  setPacketInputs(job, { editedLetter: editLetter(job, text) });
const setHeight = (job: Job, heightFt: number) =>
  changeJob(job, { plan: { ...getPlan(job), heightFt } });
const listAddresses = (job: Job) => listLetterCopies(job).map(({ address }) => address);

describe('the letter text', () => {
  test('follows the plan until it is edited', () => {
    expect(getLetterText(setHeight(createCoveredJob(), 4))).toContain(
      'wood privacy, 4 ft tall and about 212 ft long, with 1 gate',
    );
  });

  test('keeps an edit when the plan changes', () => {
    expect(getLetterText(setHeight(writeLetter(createCoveredJob(), 'A 6 ft fence.'), 4))).toBe(
      'A 6 ft fence.',
    );
  });
});

describe('a stale figure', () => {
  const createStaleJob = (text: string) => setHeight(writeLetter(createCoveredJob(), text), 4);

  test('is reported with its current value', () => {
    expect(listStaleFigures(createStaleJob('A 6 ft fence.'))).toMatchObject([
      { quotedText: '6 ft', currentText: '4 ft' },
    ]);
  });

  test.each(['A tall fence.', 'A 16 ft gate.', 'It is 2.6 ft away.'])(
    'is not found in "%s"',
    (text) => {
      expect(listStaleFigures(createStaleJob(text))).toEqual([]);
    },
  );

  test('is still reported after an unrelated edit', () => {
    expect(
      listStaleFigures(writeLetter(createStaleJob('A 6 ft fence.'), 'Hello. A 6 ft fence.')),
    ).toHaveLength(1);
  });

  test('is replaced without changing the other words', () => {
    expect(replaceStaleFigures(createStaleJob('A 16 ft gate in a 6 ft fence.'))?.text).toBe(
      'A 16 ft gate in a 4 ft fence.',
    );
  });

  test('is not replaced when the letter has it twice', () => {
    const text = 'It is 6 ft from your garage and 6 ft tall.';
    expect(replaceStaleFigures(createStaleJob(text))?.text).toBe(text);
  });

  test('is resolved by a replacement that contains it', () => {
    const plan = createBackYardPlan();
    plan.runs[0].posts[0].segmentSettings = { heightFt: 4 };
    const job = changeJob(writeLetter(createCoveredJob(), 'A 6 ft fence.'), { plan });
    expect(
      listStaleFigures(setPacketInputs(job, { editedLetter: replaceStaleFigures(job) })),
    ).toEqual([]);
  });

  test('is no longer reported once dismissed', () => {
    const job = createStaleJob('A 6 ft fence.');
    expect(
      listStaleFigures(setPacketInputs(job, { editedLetter: dismissStaleFigures(job) })),
    ).toEqual([]);
  });
});

describe('the copies', () => {
  test('go to each lot around a back yard fence', () => {
    expect(listAddresses(createCoveredJob())).toEqual([
      '102 Sample St',
      '104 Sample St',
      '106 Sample St',
    ]);
  });

  test('skip a lot that the fence only ends at', () => {
    const plan = createPlan(
      [
        [2, 60],
        [2, 120],
      ],
      { site: createSite() },
    );
    expect(listAddresses(createCoveredJob({ plan }))).toEqual(['106 Sample St']);
  });

  test('skip a lot that shares the lot line beyond the end of the fence', () => {
    const lot = createLot();
    lot.lotLines[2].adjoiningAddresses = ['1 Example Ave', '3 Example Ave'];
    lot.neighbors = [
      { siteAddress: '1 Example Ave', ring: createRectangle(0, 120, 30, 200) },
      { siteAddress: '3 Example Ave', ring: createRectangle(30, 120, 60, 200) },
    ];
    const plan = createPlan(
      [
        [2, 118],
        [22, 118],
      ],
      { site: createSite({ lot }) },
    );
    expect(listAddresses(createCoveredJob({ plan }))).toEqual(['1 Example Ave']);
  });

  test('follow the user’s removals and additions', () => {
    const job = createCoveredJob();
    const recipientEdits = [
      { ...listLetterCopies(job)[0], isIncluded: false },
      { id: 'added', name: '', address: '9 Example Ave', isIncluded: true },
    ];
    expect(listAddresses(setPacketInputs(job, { recipientEdits }))).toEqual([
      '104 Sample St',
      '106 Sample St',
      '9 Example Ave',
    ]);
  });

  test('are one blank copy when no neighbor is known', () => {
    expect(listAddresses(createGridJob())).toEqual(['']);
  });
});

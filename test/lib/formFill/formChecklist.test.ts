import { listFormItems, listSignatureTasks } from '@/lib/formFill/formChecklist';
import { createCityForm, createTextEntry } from '@/test/fixtures/permitForms';
import { createPermitJob } from '@/test/fixtures/permitJobs';

const createLine = (row: number) => ({ minX: 100, minY: 20 * row, maxX: 200, maxY: 20 * row + 13 });
const expectBlanks = (...labels: string[]) =>
  labels.map((label, row) => ({ pageIndex: 0, bounds: createLine(row), label }));
const createValueEntry = (valueKey: string) => ({
  ...createTextEntry('', createLine(0)),
  content: { kind: 'value', valueKey },
});
const createFormJob = (form, inputs = {}) =>
  createPermitJob({ cityForm: createCityForm(form), isCityFormSelected: true, ...inputs });
const listMessages = (form, inputs = {}) =>
  listFormItems(createFormJob(form, inputs)).map(({ message }) => message);

test.each([
  ['Fill in the city’s form', {}],
  ['Check the answers that came in the city’s form', { fileAnswers: 'undecided' }],
  [
    '4 empty blanks on the city’s form: Lot, Block, Zone and more',
    {
      expectedBlanks: expectBlanks('Owner', 'Lot', 'Block', 'Zone', 'Use'),
      entries: [createValueEntry('owner_name')],
    },
  ],
  [
    '1 empty blank on the city’s form: Color',
    { expectedBlanks: expectBlanks('Color'), entries: [createValueEntry('fence_color')] },
  ],
  ['1 empty blank on the city’s form: Your own text', { entries: [createTextEntry('')] }],
  [
    '1 value doesn’t fit on the city’s form',
    { entries: [createTextEntry('Long text '.repeat(20), createLine(0))] },
  ],
])('lists: %s', (expected, form) => {
  expect(listMessages(form)).toEqual([expected]);
});

test('a self-built fence leaves the contractor’s blanks empty without an item', () => {
  const form = {
    expectedBlanks: expectBlanks('Contractor'),
    entries: [createValueEntry('contractor_name')],
  };
  expect(listMessages(form, { isSelfBuilt: true })).toEqual([]);
});

test('our page needs the owner’s signature when someone else applies', () => {
  expect(listSignatureTasks(createPermitJob({ applicantRole: 'contractor' }))).toEqual([
    'Have the permit form signed by the contractor and the owner',
  ]);
});

test('the city’s form needs each signature that it labels', () => {
  expect(
    listSignatureTasks(createFormJob({ signatureLabels: ['Owner’s signature', 'Initials'] })),
  ).toEqual(['Sign the city’s form at “Owner’s signature” and “Initials”']);
});

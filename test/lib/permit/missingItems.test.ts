import type { EntryContent } from '@/lib/model/form';
import type { Job } from '@/lib/model/job';
import { listMissingPermitItems } from '@/lib/permit/missingItems';
import { createGridJob } from '@/test/fixtures/jobs';
import { createCityForm, createTextEntry } from '@/test/fixtures/permitForms';
import { COMPLETE_PERMIT_INPUTS, createPermitJob } from '@/test/fixtures/permitJobs';

const { owner, contractor } = COMPLETE_PERMIT_INPUTS;

function selectCityForm(...contents: EntryContent[]) {
  const entries = contents.map((content) => ({ ...createTextEntry(''), content }));
  return { cityForm: createCityForm({ entries }), isCityFormSelected: true };
}

const listMessages = (job: Job) => listMissingPermitItems(job).map(({ message }) => message);

test('a complete job lacks nothing', () => {
  expect(listMessages(createPermitJob())).toEqual([]);
});

test('a job without a form needs only the owner’s name and phone number', () => {
  expect(listMessages(createGridJob())).toEqual(['Add the owner’s name and phone number']);
});

test.each([
  ['Add the owner’s address', { owner: { ...owner, isAtSite: false } }],
  ['Correct the owner’s details', { owner: { ...owner, phone: '555' } }],
  ['Add the tenant’s name and phone number', { applicantRole: 'tenant' as const }],
  ['Add the contractor’s license number', { contractor: { ...contractor, licenseNumber: '' } }],
  [
    'Check the license’s expiration date',
    { contractor: { ...contractor, licenseExpiry: '1/2020' } },
  ],
  [
    'Check the contractor’s address',
    { contractor: { ...contractor, address: { ...owner.address, street: '7 Lake Dr Troy MI' } } },
  ],
  ['The permit form asks who owns the old fence', { isRemovingFence: true }],
  [
    'The permit form asks the type of work and the value of the work',
    { isReplacement: null, workValue: '' },
  ],
  [
    'Answer the permit form’s 3 questions',
    { isReplacement: null, workValue: '', isNextToWater: null },
  ],
])('asks: %s', (expected, permit) => {
  expect(listMessages(createPermitJob(permit))).toEqual([expected]);
});

test('the city’s form asks only for the answers that are placed on it', () => {
  const form = selectCityForm({ kind: 'value', valueKey: 'work_value' });
  const job = createPermitJob({ ...form, workValue: '', isNextToWater: null });
  expect(listMessages(job)).toEqual(['The permit form asks the value of the work']);
});

import type { Job } from '@/lib/jobs/schema';
import { listMissingPermitItems } from '@/lib/packet/permit/missingItems';
import { createGridJob } from '@/test/fixtures/jobs';
import { COMPLETE_PERMIT_INPUTS, createPermitJob } from '@/test/fixtures/permitJobs';

const { owner, contractor } = COMPLETE_PERMIT_INPUTS;
const EMPTY_FORM = {
  cityId: 'gp-park-mi',
  directoryName: 'form',
  displayName: 'Form.pdf',
  entries: [],
};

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
  ['Answer the permit form’s questions', { isRemovingFence: true }],
  ['Fill in the city’s form', { cityForm: EMPTY_FORM, isCityFormSelected: true }],
])('asks: %s', (expected, permit) => {
  expect(listMessages(createPermitJob(permit))).toEqual([expected]);
});

import { fireEvent, screen } from 'expo-router/testing-library';

import type { Job } from '@/lib/model/job';
import { createCoveredJob } from '@/test/fixtures/jobs';
import {
  COMPLETE_PERMIT_INPUTS,
  createPermitJob,
  DEFAULT_PERMIT_INPUTS,
} from '@/test/fixtures/permitJobs';

import {
  advanceTime,
  enterText,
  pressControl,
  readStoredJob,
  renderApp,
  restartApp,
  toggleSwitch,
} from './renderApp';

const getOptions = (job: Job) => ({ url: `/jobs/${job.id}/applicant`, jobs: [job] });
const createEmptyJob = () => createPermitJob(DEFAULT_PERMIT_INPUTS);

test('an incomplete phone number is saved, and flagged once the user leaves it', async () => {
  const job = createEmptyJob();
  await renderApp(getOptions(job));
  await enterText('Owner’s phone', '555-01');
  expect(screen.queryByText(/Enter all 10 digits/)).toBeNull();
  expect((await readStoredJob(job.id)).people.owner.phone).toBe('555-01');

  fireEvent(screen.getByLabelText('Owner’s phone'), 'blur');
  await advanceTime(0);
  expect(screen.getByText(/Enter all 10 digits/)).toBeOnTheScreen();
});

test('a saved mistake is flagged on opening, until it is corrected', async () => {
  const owner = { ...COMPLETE_PERMIT_INPUTS.owner, email: 'owner@' };
  await renderApp(getOptions(createPermitJob({ owner })));
  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  await enterText('Owner’s e-mail', 'owner@example.com ');
  expect(screen.queryByText(/Enter an e-mail address/)).toBeNull();
});

test('opening the screen does not count as an edit', async () => {
  const job = { ...createPermitJob(), updatedAt: '2026-01-01T00:00:00.000Z' };
  await renderApp(getOptions(job));
  expect(await readStoredJob(job.id)).toEqual(job);
});

test('a tenant gets fields with the matching keyboards and autofill', async () => {
  await renderApp(getOptions(createEmptyJob()));
  await pressControl('Tenant', 'radio');
  expect(screen.getByLabelText('Tenant’s phone').props).toMatchObject({
    keyboardType: 'phone-pad',
    autoComplete: 'tel',
  });
  expect(screen.getByLabelText('Tenant’s e-mail').props).toMatchObject({
    keyboardType: 'email-address',
    autoComplete: 'email',
  });
});

test('“Lives at the site” replaces the address fields', async () => {
  await renderApp(getOptions(createEmptyJob()));
  expect(screen.getByLabelText('Owner’s street address')).toBeOnTheScreen();
  await toggleSwitch('Lives at the site');
  expect(screen.queryByLabelText('Owner’s street address')).toBeNull();
});

test('“I am” hides the contractor without erasing it', async () => {
  await renderApp(getOptions(createPermitJob()));
  await pressControl('I am', 'radio');
  expect(screen.queryByLabelText('Contractor’s name')).toBeNull();
  await pressControl('A contractor', 'radio');
  expect(screen.getByLabelText('Contractor’s name')).toHaveDisplayValue('Sample Fence Co.');
});

test('the next job is offered the contractor as saved, not as edited later', async () => {
  await renderApp(getOptions(createPermitJob()));
  await pressControl('Save for my next jobs');
  await enterText('Contractor’s name', 'S');
  await enterText('License number', '');

  await restartApp(getOptions(createEmptyJob()));
  await pressControl('A contractor', 'radio');
  await pressControl('Use Sample Fence Co.');
  expect(screen.getByLabelText('License number')).toHaveDisplayValue('2100000000');
  expect(screen.queryByText('Save for my next jobs')).toBeNull();
});

test('a city without a form asks only for the owner at first', async () => {
  await renderApp(getOptions(createCoveredJob()));
  expect(screen.queryByLabelText('Contractor’s name')).toBeNull();
  expect(screen.queryByText('Existing conditions')).toBeNull();
});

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

test('“Same as the site address” replaces the address field', async () => {
  await renderApp(getOptions(createEmptyJob()));
  expect(screen.getByLabelText('Owner’s address')).toBeOnTheScreen();
  await toggleSwitch('Same as the site address');
  expect(screen.queryByLabelText('Owner’s address')).toBeNull();
});

test('“I’m building it myself” hides the contractor without erasing it', async () => {
  await renderApp(getOptions(createPermitJob()));
  await toggleSwitch('I’m building it myself');
  expect(screen.queryByLabelText('Contractor’s name')).toBeNull();
  await toggleSwitch('I’m building it myself');
  expect(screen.getByLabelText('Contractor’s name')).toHaveDisplayValue('Sample Fence Co.');
});

test('the last contractor is offered for the next job', async () => {
  await renderApp(getOptions(createEmptyJob()));
  await enterText('Contractor’s name', 'Sample Fence Co.');
  await enterText('License number', '2101');

  const nextJob = createEmptyJob();
  await restartApp(getOptions(nextJob));
  await pressControl('Use Sample Fence Co. again');
  expect(screen.getByLabelText('License number')).toHaveDisplayValue('2101');
  expect((await readStoredJob(nextJob.id)).people.contractor).toMatchObject({
    name: 'Sample Fence Co.',
    licenseNumber: '2101',
  });
});

test('a city without a form asks only for what the packet prints', async () => {
  await renderApp(getOptions(createCoveredJob()));
  expect(screen.getByLabelText('Contractor’s name')).toBeOnTheScreen();
  expect(screen.queryByLabelText('License number')).toBeNull();
  expect(screen.queryByText('Existing conditions')).toBeNull();
});

import { clearClient } from '@/lib/jobs/copies';
import { editJob, editPlan, redoPlanEdit, undoPlanEdit } from '@/lib/jobs/history';
import { getJob, saveJob, updateJobPart } from '@/lib/jobs/store';
import { changeJob, createCoveredJob } from '@/test/fixtures/jobs';

import { clearStorage } from './support';

const job = createCoveredJob({ parcelNumber: '1' });
const getProperty = () => getJob(job.id).property;
const editParcelNumber = (parcelNumber) =>
  editJob(job.id, (savedJob) => changeJob(savedJob, { parcelNumber }));
const removeFence = () => editPlan(job.id, (plan) => ({ ...plan, runs: [] }));

beforeEach(async () => {
  await clearStorage();
  saveJob(job);
});

test('undoing an edit keeps a later change to another field', () => {
  const undoEdit = editParcelNumber('2');
  updateJobPart(job.id, 'property', () => ({ addressText: '1 Other St' }));
  undoEdit();

  expect(getProperty()).toMatchObject({ parcelNumber: '1', addressText: '1 Other St' });
});

test('an edit whose field has changed again is not undone', () => {
  const undoEdit = editParcelNumber('2');
  editParcelNumber('3');

  expect(undoEdit()).toBe(false);
  expect(getProperty().parcelNumber).toBe('3');
});

test('the plan’s Undo skips an edit that the plan does not show', () => {
  removeFence();
  editParcelNumber('2');
  undoPlanEdit(job.id);

  expect(getJob(job.id).fence.design).toBe(job.fence.design);
  expect(getProperty().parcelNumber).toBe('2');
});

test('undoing a change of address takes back what was entered for the new one, and redo restores it', () => {
  editJob(job.id, (savedJob) => changeJob(savedJob, { addressText: '1 Other St' }));
  updateJobPart(job.id, 'property', () => ({ parcelNumber: '2' }));

  undoPlanEdit(job.id);
  expect(getProperty()).toEqual(job.property);
  redoPlanEdit(job.id);
  expect(getProperty()).toMatchObject({ addressText: '1 Other St', parcelNumber: '2' });
});

test('undo restores the job’s name', () => {
  editJob(job.id, (savedJob) => ({ ...savedJob, name: 'Garden' }))();

  expect(getJob(job.id).name).toBe(job.name);
});

describe('a move to another address for a new client', () => {
  const moveJob = () =>
    editJob(job.id, (savedJob) => changeJob(clearClient(savedJob), { addressText: '1 Other St' }));
  const enterWorkValue = () => updateJobPart(job.id, 'documents', () => ({ workValue: '9000' }));

  test('once undone, leaves nothing of the new client with the previous one', () => {
    moveJob();
    enterWorkValue();
    undoPlanEdit(job.id);

    expect(getJob(job.id).documents).toEqual(job.documents);
  });

  test('once redone, has the new client’s data again', () => {
    moveJob();
    enterWorkValue();
    undoPlanEdit(job.id);
    redoPlanEdit(job.id);

    expect(getJob(job.id).documents.workValue).toBe('9000');
  });

  test('can be undone from its toast after the new city’s form is selected', () => {
    const undoMove = moveJob();
    updateJobPart(job.id, 'documents', () => ({ isCityFormSelected: true }));

    expect(undoMove()).toBe(true);
  });
});

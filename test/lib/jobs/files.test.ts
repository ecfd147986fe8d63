import { createMemoryFiles } from '@/dev/memoryFiles';
import { createOptionCopy } from '@/lib/jobs/copies';
import { addPhoto, removePacketFile } from '@/lib/jobs/documentEdits';
import { deleteUnusedFiles, importFiles } from '@/lib/jobs/files';
import { recordEdit } from '@/lib/jobs/history';
import { deleteJob, saveCopy } from '@/lib/jobs/lifecycle';
import { getJob, saveJob, updateJobPart, useJobStore } from '@/lib/jobs/store';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { flushWrites } from '@/lib/storage/writeQueue';
import { createGridJob } from '@/test/fixtures/jobs';

import { clearStorage, reloadStore, runWithFullStorage, storage } from './support';

const BYTES = Uint8Array.of(1);

let files, jobId, fileName, path;

async function restartApp() {
  await flushWrites();
  await reloadStore();
  await deleteUnusedFiles(files);
}

beforeEach(async () => {
  await clearStorage();
  files = createMemoryFiles();
  const job = createGridJob();
  jobId = job.id;
  saveJob(job);
  await addPhoto(jobId, BYTES, files);
  await restartApp();
  fileName = getJob(jobId).documents.photos[0].fileName;
  path = getJobFilePath(jobId, fileName);
});

test('a removed photo keeps its file while the removal can be undone', async () => {
  recordEdit(jobId, () => removePacketFile(jobId, fileName));
  await deleteUnusedFiles(files);

  expect(files.hasFile(path)).toBe(true);
});

test('a removed photo loses its file at the next start', async () => {
  recordEdit(jobId, () => removePacketFile(jobId, fileName));
  await restartApp();

  expect(files.hasFile(path)).toBe(false);
});

test('a file outlives a removal that cannot be stored', async () => {
  await runWithFullStorage(async () => {
    updateJobPart(jobId, 'documents', () => ({ photos: [] }));
    await deleteUnusedFiles(files);
  });

  expect(files.hasFile(path)).toBe(true);
});

test('a failed import leaves none of its files', async () => {
  const failingImport = importFiles(jobId, files, async () => {
    await files.writeBytes(getJobFilePath(jobId, 'form-1/blank.pdf'), BYTES);
    throw new Error('No space left on device');
  });

  await expect(failingImport).rejects.toThrow('No space');
  expect(await files.listNames(`jobs/${jobId}`)).toEqual([fileName]);
});

test.each(['jobs/JOB/photo-2.jpg', 'jobs/other/photo.jpg', 'city-forms/form-1/blank.pdf'])(
  '%s, which a kill left without a record, is deleted at the next start',
  async (pattern) => {
    const orphanPath = pattern.replace('JOB', jobId);
    await files.writeBytes(orphanPath, BYTES);
    await restartApp();

    expect([orphanPath, path].map(files.hasFile)).toEqual([false, true]);
  },
);

test('a cleanup during an import keeps the imported file', async () => {
  const importedPath = getJobFilePath(jobId, 'photo-2.jpg');
  const hasFile = await importFiles(jobId, files, async () => {
    await files.writeBytes(importedPath, BYTES);
    await deleteUnusedFiles(files);
    return files.hasFile(importedPath);
  });

  expect(hasFile).toBe(true);
});

test('an empty key list deletes nothing', async () => {
  await files.writeBytes('city-forms/form-1/blank.pdf', BYTES);
  await storage.getAllKeys.withImplementation(async () => [], restartApp);

  expect([path, 'city-forms/form-1/blank.pdf'].map(files.hasFile)).toEqual([true, true]);
});

test('a job that the key list omits keeps its files', async () => {
  await storage.getAllKeys.withImplementation(async () => ['preference:other'], restartApp);

  expect(files.hasFile(path)).toBe(true);
});

test('an unreadable job keeps its files', async () => {
  await storage.setItem(`job:${jobId}`, '{');
  await restartApp();

  expect(files.hasFile(path)).toBe(true);
});

test('an unreadable remembered form keeps its files', async () => {
  await files.writeBytes('city-forms/form-1/blank.pdf', BYTES);
  await storage.setItem('preference:cityForm:sampleton-mi', '{');
  await restartApp();

  expect(files.hasFile('city-forms/form-1/blank.pdf')).toBe(true);
});

test('a job whose record cannot be removed keeps its files', async () => {
  storage.removeItem.mockRejectedValueOnce(new Error('disk I/O error'));
  await deleteJob(jobId, { files, cache: createMemoryFiles() });

  expect(files.hasFile(path)).toBe(true);
});

test('a duplicate keeps its files when the original is deleted', async () => {
  await saveCopy(jobId, createOptionCopy(getJob(jobId)), files);
  await deleteJob(jobId, { files, cache: createMemoryFiles() });

  const [duplicateId] = useJobStore.getState().jobsById.keys();
  expect(files.hasFile(getJobFilePath(duplicateId, fileName))).toBe(true);
});

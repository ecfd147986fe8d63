import { strToU8, unzipSync, zipSync } from 'fflate';

import {
  createBackupBytes,
  createPhotoJob,
  damageEntry,
  declareSize,
  editArchive,
} from '@/test/fixtures/archives';

import { createDeviceWithJobs, importBytes, listJobs, readState } from './support';

const MANIFEST = 'cornerpost.json';
const RECORD = 'records/sent.json';
const LAST_PHOTO = 'files/jobs/sent/photo-49.jpg';

let backup: Uint8Array;
beforeAll(async () => {
  backup = await createBackupBytes([createPhotoJob(50, { id: 'sent' })]);
});

const editBackup = (edit) => editArchive(backup, edit);
const editManifest = (changes) =>
  editBackup((entries) => Object.assign(entries[MANIFEST], changes));
const addEntries = (count, getName) =>
  editBackup((entries) =>
    Array.from({ length: count }, (_, index) => (entries[getName(index)] = new Uint8Array())),
  );

function addFile(path: string) {
  return editBackup((entries) => {
    entries[MANIFEST].filePaths.push(path);
    entries[`files/${path}`] = Uint8Array.of(1);
  });
}

function declareEntryCount(entryCount: number) {
  const bytes = backup.slice();
  new DataView(bytes.buffer).setUint16(bytes.length - 12, entryCount, true);
  return bytes;
}

async function expectRefusal(bytes: Uint8Array, expectedError: object) {
  const device = await createDeviceWithJobs([createPhotoJob(1, { id: 'local' })]);
  const [state, jobs] = [await readState(device), listJobs()];

  await expect(importBytes(device, bytes)).rejects.toMatchObject(expectedError);

  expect(await readState(device)).toEqual(state);
  expect(listJobs()).toEqual(jobs);
}

test.each([
  ['an empty file', 'truncated', () => new Uint8Array()],
  ['half an archive', 'truncated', () => backup.slice(0, backup.length >> 1)],
  ['an archive without its last byte', 'truncated', () => backup.slice(0, -1)],
  ['a PDF', 'foreign', () => strToU8('%PDF-1.7\n'.repeat(20))],
  ['another zip file', 'foreign', () => zipSync({ 'notes.txt': strToU8('notes') })],
  ['another format', 'foreign', () => editManifest({ format: 'other' })],
  ['a compressed archive', 'repacked', () => zipSync(unzipSync(backup))],
  ['an archive inside a directory', 'repacked', () => zipSync({ Backup: unzipSync(backup) })],
  ['a newer archive', 'newer_version', () => editManifest({ version: 2, jobIds: null })],
  ['a newer job', 'newer_version', () => editBackup((entries) => entries[RECORD].schemaVersion++)],
  [
    'newer prices',
    'newer_version',
    () => editManifest({ preferences: { prices: { schemaVersion: 99, value: 0 } } }),
  ],
  ['an unknown preference', 'newer_version', () => editManifest({ preferences: { future: 1 } })],
  ['a damaged record', 'corrupt', () => damageEntry(backup, RECORD)],
  ['a damaged last photo', 'corrupt', () => damageEntry(backup, LAST_PHOTO)],
  ['a damaged logo', 'corrupt', () => damageEntry(backup, 'files/company/logo-a.jpg')],
  ['a missing photo', 'corrupt', () => editBackup((entries) => delete entries[LAST_PHOTO])],
  ['an invalid job', 'corrupt', () => editBackup((entries) => delete entries[RECORD].fence)],
  [
    'a job under another id',
    'corrupt',
    () => editBackup((entries) => (entries[RECORD].id = 'local')),
  ],
  ['a job listed twice', 'corrupt', () => editManifest({ jobIds: ['sent', 'sent'] })],
  ['invalid prices', 'corrupt', () => editManifest({ preferences: { prices: { post: 'free' } } })],
  ['entries larger than the file', 'corrupt', () => declareSize(backup, /photo/, 5000)],
  ['an entry above the root', 'unsafe_name', () => addEntries(1, () => '../outside.jpg')],
  ['an absolute entry', 'unsafe_name', () => addEntries(1, () => '/outside.jpg')],
  ['an entry with backslashes', 'unsafe_name', () => addEntries(1, () => 'files\\..\\outside.jpg')],
  ['an escaped path', 'unsafe_name', () => addFile('jobs/sent/%2e%2e/local/photo-0.jpg')],
  ['a file of a job outside the archive', 'unsafe_name', () => addFile('jobs/local/photo-0.jpg')],
  ['a file in an unknown directory', 'unsafe_name', () => addFile('database/main.db')],
  ['a job id with a separator', 'unsafe_name', () => editManifest({ jobIds: ['sent/a'] })],
  [
    'a record that names another job’s photo',
    'unsafe_name',
    () =>
      editBackup(
        (entries) => (entries[RECORD].documents.photos[0].fileName = '../local/photo-0.jpg'),
      ),
  ],
  [
    'a logo that names a job’s photo',
    'unsafe_name',
    () => editManifest({ preferences: { companyLogo: { fileName: '../jobs/local/photo-0.jpg' } } }),
  ],
])('%s is refused as %s, and changes nothing', async (_, reason, createBytes) => {
  await expectRefusal(createBytes(), { reason });
});

function addPosts(entries) {
  const [run] = entries[RECORD].fence.design.runs;
  run.posts = Array.from({ length: 501 }, (_, index) => ({
    ...run.posts[0],
    id: `p${index}`,
    x: index,
  }));
}

test.each([
  ['4,000 MB in all', () => declareSize(backup, /photo/, 81e6)],
  ['100 MB for one photo or PDF', () => declareSize(backup, /photo-0/, 100e6 + 1)],
  ['8 MB for one plan', () => declareSize(backup, /records/, 8e6 + 1)],
  [
    '100 MB of plans',
    () =>
      declareSize(
        addEntries(13, (index) => `records/${index}`),
        /records/,
        8e6,
      ),
  ],
  ['2,000 jobs', () => addEntries(2000, (index) => `records/${index}`)],
  ['60,000 files', () => declareEntryCount(60_001)],
  ['500 posts', () => editBackup(addPosts)],
])(
  'an archive past %s is refused with that limit, and changes nothing',
  async (limit, createBytes) => {
    await expectRefusal(createBytes(), { message: expect.stringContaining(limit) });
  },
);

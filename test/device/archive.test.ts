import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { ARCHIVE_FILE_TYPE } from '@/lib/jobs/archive/format';
import { importArchive } from '@/lib/jobs/archive/importArchive';
import { readArchive } from '@/lib/jobs/archive/readArchive';
import { getJobContents, writeArchive } from '@/lib/jobs/archive/writeArchive';
import { cache, files } from '@/lib/services/device/files';
import { pickers } from '@/lib/services/device/pickers';
import { sharing } from '@/lib/services/device/sharing';
import {
  createPhotoJob,
  createSeededBytes,
  listJobPaths,
  TASK_OPTIONS,
} from '@/test/fixtures/archives';

jest.mock('expo-document-picker');
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image-picker');
jest.mock('expo-sharing');

const services = { files, cache };
const job = createPhotoJob(1, { id: 'sent' });
const contents = getJobContents(job, { includesCosts: false });
const [photoPath] = listJobPaths(job);
const photoBytes = createSeededBytes(1, 600_000);

function mockPickedFile(file: File) {
  jest.mocked(DocumentPicker.getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Job.cornerpost.zip', uri: file.uri, lastModified: 0 }],
  });
}

/** Returns the handles that are opened from now on. A closed one has no offset. */
function trackHandles(changeHandle = (handle) => {}) {
  const { open } = File.prototype;
  const handles = [];
  jest.spyOn(File.prototype, 'open').mockImplementation(function (mode) {
    const handle = open.call(this, mode);
    changeHandle(handle);
    handles.push(handle);
    return handle;
  });
  return handles;
}

beforeEach(() => files.writeBytes(photoPath, photoBytes));
afterEach(() => jest.restoreAllMocks());

test('a job is written, picked and imported through file handles, which are all closed', async () => {
  const handles = trackHandles();
  const { path } = await writeArchive(contents, services, TASK_OPTIONS);
  await files.deleteDirectory('jobs');
  mockPickedFile(new File(Paths.cache, path));

  await pickers.pickFile('picked/job.zip');
  const archive = await readArchive('picked/job.zip', cache, TASK_OPTIONS);
  const jobs = await importArchive(archive, archive.jobs, services, TASK_OPTIONS);

  expect(jobs).toEqual([job]);
  expect(Buffer.from(await files.readBytes(photoPath)).equals(photoBytes)).toBe(true);
  expect(handles.map(({ offset }) => offset)).toEqual([null, null, null, null, null]);
});

test('no read is longer than 256 KiB', async () => {
  const spies = [];
  trackHandles((handle) => spies.push(jest.spyOn(handle, 'readBytes')));

  await writeArchive(contents, services, TASK_OPTIONS);

  expect(spies.flatMap(({ mock }) => mock.calls.flat())).toEqual([262_144, 262_144, 75_712]);
});

test('a full disk leaves no archive and no open handle', async () => {
  const handles = trackHandles((handle) => {
    const writeBytes = handle.writeBytes.bind(handle);
    handle.writeBytes = (bytes) => {
      if (handle.offset > 100_000) throw new Error('No space left on device');
      writeBytes(bytes);
    };
  });

  await expect(writeArchive(contents, services, TASK_OPTIONS)).rejects.toThrow('No space');

  expect(cache.hasFile(contents.path)).toBe(false);
  expect(handles.map(({ offset }) => offset)).toEqual([null, null]);
});

test('a shorter archive replaces an earlier one whole', async () => {
  await writeArchive(contents, services, TASK_OPTIONS);
  await files.writeBytes(photoPath, Uint8Array.of(1));

  const { sizeBytes } = await writeArchive(contents, services, TASK_OPTIONS);

  expect(sizeBytes).toBeLessThan(100_000);
});

test('an archive is shared from the cache as a zip file', async () => {
  await sharing.shareFile(contents.path, ARCHIVE_FILE_TYPE);

  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    `${Paths.cache.uri}archives/sent/100-Sample-St-job.cornerpost.zip`,
    { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  );
});

test('the picker’s own copy is moved on iOS, and the user’s file is only copied on Android', async () => {
  await cache.writeBytes('DocumentPicker/copy.zip', Uint8Array.of(1));
  mockPickedFile(new File(Paths.cache, 'DocumentPicker/copy.zip'));

  expect(await pickers.pickFile('moved/a.zip')).toEqual({ name: 'Job.cornerpost.zip' });
  expect(await cache.readBytes('moved/a.zip')).toEqual(Uint8Array.of(1));
  expect(cache.hasFile('DocumentPicker/copy.zip')).toBe(Platform.OS === 'android');
  expect(DocumentPicker.getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    copyToCacheDirectory: Platform.OS === 'ios',
  });
});

test('on Android, a file whose provider reports no size is copied as a stream', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await cache.writeBytes('provider/pipe', new Uint8Array());
  const pipe = new File(Paths.cache, 'provider/pipe');
  mockPickedFile(pipe);

  await pickers.pickFile('streamed/a.zip');

  expect(copyAsync).toHaveBeenCalledWith({ from: pipe.uri, to: cache.getUri('streamed/a.zip') });
});

test('canceling the picker gives null', async () => {
  jest.mocked(DocumentPicker.getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickFile('picked/none.zip')).toBeNull();
});

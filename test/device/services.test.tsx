import { render, screen, waitFor } from '@testing-library/react-native';
import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Network from 'expo-network';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { AppState, Platform, Share } from 'react-native';

import { files } from '@/lib/services/device/files';
import { getCurrentAddress, LOCATION_TIMEOUT_MS } from '@/lib/services/device/location';
import { subscribeToNetwork } from '@/lib/services/device/network';
import { PdfViewer } from '@/lib/services/device/PdfViewer';
import { pickers } from '@/lib/services/device/pickers';
import { printer, RENDER_TIMEOUT_MS } from '@/lib/services/device/printer';
import { sharing } from '@/lib/services/device/sharing';

jest.mock('expo-document-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('expo-network');
jest.mock('expo-print');
jest.mock('expo-sharing');
jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');

const BYTES = Uint8Array.of(1, 2, 3);

function mockResult(mockedFunction, value) {
  mockedFunction.mockResolvedValue(value);
}

function createCacheFile(name: string) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(BYTES);
  return file;
}

describe('files', () => {
  test('written bytes are read back from a new directory', async () => {
    await files.writeBytes('jobs/a/photo.jpg', BYTES);

    expect(await files.readBytes('jobs/a/photo.jpg')).toEqual(BYTES);
  });

  test('a failed write leaves no partial file', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });

    await expect(files.writeBytes('jobs/a/page.pdf', BYTES)).rejects.toThrow('No space');
    expect(files.hasFile('jobs/a/page.pdf')).toBe(false);
  });

  test('a write that stops short without an error is rejected', async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
      write.call(this, bytes.slice(0, 1));
    });

    await expect(files.writeBytes('jobs/a/page.pdf', BYTES)).rejects.toThrow('Only 1 of');
  });

  test('a copied directory outlives its source', async () => {
    await files.writeBytes('jobs/source/photo.jpg', BYTES);

    await files.copyDirectory('jobs/source', 'jobs/copy');
    await files.deleteDirectory('jobs/source');

    expect(await files.listNames('jobs/copy')).toEqual(['photo.jpg']);
    expect(files.hasFile('jobs/source/photo.jpg')).toBe(false);
  });

  test('a missing directory is treated as empty', async () => {
    await files.copyDirectory('missing', 'destination');
    await files.deleteDirectory('missing');

    expect(await files.listNames('destination')).toEqual([]);
  });

  test('a stored path still resolves after the document directory moves', async () => {
    await files.writeBytes('jobs/a/photo.jpg', BYTES);
    await Paths.document.copy(Paths.cache);
    const movedDirectory = new Directory(Paths.cache, Paths.document.name);
    await files.deleteDirectory('jobs');
    const getDocumentDirectory = jest
      .spyOn(Paths, 'document', 'get')
      .mockReturnValue(movedDirectory);

    expect(await files.readBytes('jobs/a/photo.jpg')).toEqual(BYTES);
    getDocumentDirectory.mockRestore();
  });
});

describe('printer', () => {
  const html = '<head></head>';
  const margins = { top: 1, right: 2, bottom: 3, left: 4 };
  beforeEach(() => mockResult(Print.printToFileAsync, createCacheFile('print.pdf')));

  test('each platform gets the margins only in the form that it reads', async () => {
    await printer.renderPdf(html, margins);

    const expectedOptions = {
      ios: { html, margins },
      android: { html: expect.stringContaining('margin: 1pt 2pt 3pt 4pt'), textZoom: 100 },
    };
    expect(Print.printToFileAsync).toHaveBeenLastCalledWith(expectedOptions[Platform.OS]);
  });

  test('the rendered PDF is returned and not left in the cache', async () => {
    expect(await printer.renderPdf(html, margins)).toEqual(BYTES);
    expect(new File(Paths.cache, 'print.pdf').exists).toBe(false);
  });

  test('a render that never settles times out', async () => {
    jest.useFakeTimers();
    jest.mocked(Print.printToFileAsync).mockReturnValue(new Promise(() => {}));
    const result = printer.renderPdf(html, margins);

    jest.advanceTimersByTime(RENDER_TIMEOUT_MS);
    jest.useRealTimers();

    await expect(result).rejects.toThrow('exceeded timeoutMs');
  });

  test('the print dialog gets the file’s URI in the cache', async () => {
    mockResult(Print.printAsync, undefined);

    await printer.printFile('jobs/a/packet.pdf');

    const { uri } = new File(Paths.cache, 'jobs/a/packet.pdf');
    expect(Print.printAsync).toHaveBeenLastCalledWith({ uri });
  });

  test('cancelling the print dialog is not an error', async () => {
    jest.mocked(Print.printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(printer.printFile('packet.pdf')).resolves.toBeUndefined();
  });

  test('a failed print job is an error', async () => {
    const error = { code: 'ERR_PRINTING_JOB_FAILED' };
    jest.mocked(Print.printAsync).mockRejectedValue(error);

    await expect(printer.printFile('packet.pdf')).rejects.toBe(error);
  });
});

describe('pickers', () => {
  const createCameraResult = () => ({
    assets: [{ uri: createCacheFile('original.jpg').uri, mimeType: 'image/jpeg' }],
  });

  function mockManipulator() {
    const saveAsync = async () => createCacheFile('small.jpg');
    const image = { width: 3000, height: 4000, saveAsync, release: jest.fn() };
    const context = {
      resize: jest.fn().mockReturnThis(),
      renderAsync: async () => image,
      release: jest.fn(),
    };
    (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
    return context;
  }

  test('a denied camera is not launched', async () => {
    mockResult(ImagePicker.requestCameraPermissionsAsync, { granted: false, canAskAgain: false });

    expect(await pickers.pickPhotos('camera', 1, 'photo')).toEqual({
      status: 'denied',
      canAskAgain: false,
    });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('cancelling the photo library gives no photos', async () => {
    mockResult(ImagePicker.launchImageLibraryAsync, { canceled: true, assets: null });

    expect(await pickers.pickPhotos('library', 5, 'photo')).toMatchObject({
      status: 'picked',
      photos: [],
    });
  });

  test('a picked photo is downscaled and encoded again', async () => {
    mockResult(ImagePicker.launchImageLibraryAsync, createCameraResult());
    const context = mockManipulator();

    expect(await pickers.pickPhotos('library', 5, 'photo')).toMatchObject({ photos: [BYTES] });
    expect(context.resize).toHaveBeenCalledWith({ width: 960, height: 1280 });
  });

  test('a photo that outlived the activity is encoded for its purpose', async () => {
    mockResult(ImagePicker.getPendingResultAsync, createCameraResult());
    const context = mockManipulator();

    expect(await pickers.recoverPhotos('document')).toMatchObject({ photos: [BYTES] });
    expect(context.resize).toHaveBeenCalledWith({ width: 2250, height: 3000 });
  });

  test('with no pending result nothing is recovered', async () => {
    mockResult(ImagePicker.getPendingResultAsync, null);

    expect(await pickers.recoverPhotos('photo')).toBeNull();
  });

  test('a photo that cannot be decoded is not left in the cache', async () => {
    const file = createCacheFile('damaged.heic');
    mockResult(ImagePicker.launchImageLibraryAsync, { assets: [file] });
    const renderAsync = () => Promise.reject(new Error('Could not load the image'));
    (ImageManipulator.manipulate as jest.Mock).mockReturnValue({ renderAsync });

    expect(await pickers.pickPhotos('library', 5, 'photo')).toMatchObject({ unreadableCount: 1 });
    expect(file.exists).toBe(false);
  });

  test('cancelling the document picker gives null', async () => {
    mockResult(DocumentPicker.getDocumentAsync, { canceled: true, assets: null });

    expect(await pickers.pickPdf()).toBeNull();
  });

  test('a picked PDF reports its size before it is read', async () => {
    const { uri } = createCacheFile('copy.pdf');
    mockResult(DocumentPicker.getDocumentAsync, { assets: [{ name: 'Survey.pdf', uri }] });

    expect(await pickers.pickPdf()).toMatchObject({ name: 'Survey.pdf', sizeBytes: 3 });
  });
});

describe('location', () => {
  beforeEach(() => {
    mockResult(Location.requestForegroundPermissionsAsync, { granted: true });
    mockResult(Location.getCurrentPositionAsync, { coords: { latitude: 42, longitude: -83 } });
  });

  test('the address omits the parts that the geocoder left null', async () => {
    mockResult(Location.reverseGeocodeAsync, [
      { streetNumber: '100', street: 'Sample St', city: null, region: 'MI', postalCode: null },
    ]);

    expect(await getCurrentAddress()).toEqual({ status: 'found', address: '100 Sample St, MI' });
  });

  test('a denial is reported with canAskAgain', async () => {
    mockResult(Location.requestForegroundPermissionsAsync, { granted: false, canAskAgain: true });

    expect(await getCurrentAddress()).toEqual({ status: 'denied', canAskAgain: true });
  });

  test('no geocoder result is unavailable', async () => {
    mockResult(Location.reverseGeocodeAsync, []);

    expect(await getCurrentAddress()).toEqual({ status: 'unavailable' });
  });

  test('an approximate position gives no address', async () => {
    mockResult(Location.getCurrentPositionAsync, { coords: { accuracy: 2000 } });
    mockResult(Location.reverseGeocodeAsync, [{ street: 'Sample St' }]);

    expect(await getCurrentAddress()).toEqual({ status: 'unavailable' });
  });

  test('a position request that never settles times out', async () => {
    jest.useFakeTimers();
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));
    const result = getCurrentAddress();

    await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
    jest.useRealTimers();

    expect(await result).toEqual({ status: 'unavailable' });
  });

  test('disabled location services are unavailable', async () => {
    jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('Disabled'));

    expect(await getCurrentAddress()).toEqual({ status: 'unavailable' });
  });
});

test('a shared PDF has its file URI and type', async () => {
  await sharing.sharePdf('packet.pdf');

  expect(Sharing.shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'packet.pdf').uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('shared text goes to the system share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('12 posts');

  expect(share).toHaveBeenCalledWith({ message: '12 posts' });
});

describe('network', () => {
  test.each([
    ['NONE', false],
    ['UNKNOWN', true],
  ])('an initial connection of type %s gives isOnline %p', async (type, expected) => {
    mockResult(Network.getNetworkStateAsync, { type, isConnected: false });

    expect(await new Promise(subscribeToNetwork)).toBe(expected);
  });

  test('the state is read again when the app returns to the foreground', async () => {
    const listener = jest.fn();
    mockResult(Network.getNetworkStateAsync, { type: 'NONE' });
    subscribeToNetwork(listener);
    mockResult(Network.getNetworkStateAsync, { type: 'WIFI' });

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

    await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
  });
});

test('the PDF viewer passes its file and mode to the native view', () => {
  render(<PdfViewer uri="file:///form.pdf" isSinglePage onError={jest.fn()} />);

  expect(screen.root.props).toMatchObject({ source: 'file:///form.pdf', singlePage: true });
});

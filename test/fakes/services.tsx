import { View } from 'react-native';

import { createMemoryFiles } from '@/dev/memoryFiles';
import type { Services } from '@/lib/services/types';

import { diskFonts } from './fonts';
import { FakeMapView } from './MapView';
import { renderBlankPdf } from './printer';

function FakePdfViewer(props) {
  return <View testID="pdf-viewer" {...props} />;
}

/** Every function is a Jest mock. `fetch` fails until a test supplies one. */
export function createFakeServices(overrides: Partial<Services> = {}): Services {
  return {
    apiBaseUrl: 'http://localhost',
    fetch: jest.fn(() => Promise.reject(new TypeError('Network request failed'))),
    MapView: FakeMapView,
    PdfViewer: FakePdfViewer,
    files: createMemoryFiles(),
    cache: createMemoryFiles(),
    fonts: diskFonts,
    printer: { renderPdf: jest.fn(renderBlankPdf), printFile: jest.fn(async () => {}) },
    sharing: {
      sharePdf: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    pickers: {
      pickPhotos: jest.fn(async () => ({
        status: 'picked' as const,
        photos: [],
        unreadableCount: 0,
      })),
      recoverPhotos: jest.fn(async () => null),
      pickPdf: jest.fn(async () => null),
      pickFile: jest.fn(async () => null),
    },
    getCurrentAddress: jest.fn(async () => ({ status: 'unavailable' as const })),
    subscribeToNetwork: createFakeNetwork(true),
    playSnapHaptic: jest.fn(),
    openUrl: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    ...overrides,
  };
}

export function createFakeNetwork(isOnline: boolean): Services['subscribeToNetwork'] {
  return (listener) => {
    listener(isOnline);
    return () => {};
  };
}

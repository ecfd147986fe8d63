import { encodeToBase64 } from '@cantoo/pdf-lib';
import { Asset } from 'expo-asset';

import { getApiBaseUrl } from '@/lib/services/apiBaseUrl';
import { FONT_ASSETS } from '@/lib/services/fontAssets';
import { addPageRule } from '@/lib/services/pageRule';
import type { FontWeight, LocationResult, Services } from '@/lib/services/types';

import { loadPreviewFiles } from './files';
import { MapView } from './MapView';
import { postToPdfServer } from './pdfClient';
import { PdfViewer } from './PdfViewer';
import { createPickers } from './pickers';

const SAMPLE_ADDRESS = '100 Sample St, Grosse Pointe Park, MI';

async function readBody(response: Promise<Response>): Promise<Uint8Array> {
  return new Uint8Array(await (await response).arrayBuffer());
}

function readFont(weight: FontWeight): Promise<Uint8Array> {
  return readBody(fetch(Asset.fromModule(FONT_ASSETS[weight]).uri));
}

/** A browser has no reverse geocoder, so every position gives the sample address. */
function getCurrentAddress(): Promise<LocationResult> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve({ status: 'found', address: SAMPLE_ADDRESS }),
      (error) =>
        resolve(
          error.code === error.PERMISSION_DENIED
            ? { status: 'denied', canAskAgain: false }
            : { status: 'unavailable' },
        ),
    );
  });
}

/** Starts online whatever `navigator.onLine` says, since the API is on loopback. */
function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  window.addEventListener('online', () => listener(true), controller);
  window.addEventListener('offline', () => listener(false), controller);
  return () => controller.abort();
}

async function openUrl(url: string): Promise<void> {
  window.open(url, '_blank', 'noopener');
}

export async function createPreviewServices(): Promise<Services> {
  const files = await loadPreviewFiles('documents');
  const cache = await loadPreviewFiles('cache');
  const downloadFile = async (path: string): Promise<void> => {
    const download = path.split('/').pop();
    Object.assign(document.createElement('a'), { href: cache.getUri(path), download }).click();
  };
  return {
    apiBaseUrl: getApiBaseUrl(),
    privacyPolicyUrl: 'https://example.org/privacy',
    fetch: (request) => fetch(request),
    MapView,
    PdfViewer,
    files,
    cache,
    fonts: {
      readBytes: readFont,
      readBase64: async (weight) => encodeToBase64(await readFont(weight)),
    },
    printer: {
      renderPdf: (html, margins) => readBody(postToPdfServer('/print', addPageRule(html, margins))),
      printFile: (path) => openUrl(cache.getUri(path)),
    },
    sharing: {
      sharePdf: downloadFile,
      shareFile: downloadFile,
      shareText: (text) => navigator.clipboard.writeText(text),
    },
    pickers: createPickers(cache),
    getCurrentAddress,
    subscribeToNetwork,
    playSnapHaptic: () => undefined,
    openUrl,
    openSettings: async () => window.alert('On a phone, this opens the app’s settings.'),
  };
}

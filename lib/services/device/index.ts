import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';

import { getApiBaseUrl } from '../apiBaseUrl';
import type { Services } from '../types';
import { cache, files } from './files';
import { fonts } from './fonts';
import { getCurrentAddress } from './location';
import { getMapView } from './map';
import { subscribeToNetwork } from './network';
import { PdfViewer } from './PdfViewer';
import { pickers } from './pickers';
import { printer } from './printer';
import { sharing } from './sharing';

export const deviceServices: Services = {
  apiBaseUrl: getApiBaseUrl(),
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  fetch: (request) => fetch(request),
  MapView: getMapView(),
  PdfViewer,
  files,
  cache,
  fonts,
  printer,
  sharing,
  pickers,
  getCurrentAddress,
  subscribeToNetwork,
  playSnapHaptic: () => void Haptics.selectionAsync(),
  openUrl: async (url) => {
    await Linking.openURL(url);
  },
  openSettings: Linking.openSettings,
};

import { act, renderHook } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { showToast } from '@/components/ui/Toast';
import { useOpenUrl } from '@/components/ui/useOpenUrl';
import { ServicesContext } from '@/lib/services/context';
import { deviceServices } from '@/lib/services/device';

jest.mock('@/components/ui/Toast');
jest.mock('@/lib/services/apiBaseUrl', () => ({ getApiBaseUrl: () => 'https://api.example.org' }));
jest.mock('@/lib/services/device/map', () => ({ getMapView: () => null }));
jest.mock('react-native-pdf-renderer', () => 'PdfRendererView');

const CALL_URL = 'tel:3135550100';
const CODE_URL = 'https://example.org/code?nodeId=CH27_S27-5%20A#fences';

async function openUrl(url: string) {
  const { result } = renderHook(useOpenUrl, {
    wrapper: ({ children }) => <ServicesContext value={deviceServices}>{children}</ServicesContext>,
  });
  await act(async () => result.current(url));
}

test.each([CALL_URL, CODE_URL])('%s reaches the system unchanged', async (url) => {
  await openUrl(url);

  expect(Linking.openURL).toHaveBeenLastCalledWith(url);
});

test.each([
  [CALL_URL, 'This device can’t place calls'],
  [CODE_URL, 'Couldn’t open the link'],
])('%s is explained when no app opens it', async (url, expectedMessage) => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await openUrl(url);

  expect(showToast).toHaveBeenLastCalledWith(expectedMessage);
});

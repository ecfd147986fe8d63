import { useServices } from '@/lib/services/context';

import { showToast } from './Toast';

/** Returns a function that opens a web or tel: URL outside the app and reports a failure. */
export function useOpenUrl(): (url: string) => void {
  const services = useServices();
  return (url) => {
    const message = url.startsWith('tel:')
      ? 'This device can’t place calls'
      : 'Couldn’t open the link';
    services.openUrl(url).catch(() => showToast(message));
  };
}

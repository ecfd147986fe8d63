import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/lib/services/context';
import type { Services } from '@/lib/services/types';

const routeContext = require.context('../app', true, /\.tsx$/);

// useStartup hides the splash screen.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}

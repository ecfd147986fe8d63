import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/components/App';
import { deviceServices } from '@/lib/services/device';

registerRootComponent(() => <App services={deviceServices} />);

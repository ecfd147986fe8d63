import '@expo/metro-runtime';
import './fontScale';
import './polyfills';
import './switchThumb';

import { registerRootComponent } from 'expo';

import { App } from '@/components/App';

import { createPreviewServices } from './services';

void createPreviewServices().then((services) => {
  registerRootComponent(() => <App services={services} />);
});

// Fast Refresh in a browser needs this import to come first.
import '@expo/metro-runtime';

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { deviceAdapters } from '@/lib/device/adapters';
import { registerApp } from '@/lib/registerApp';

import { createBrowserAdapters } from './browser/adapters';
import { fakeBillingService } from './fakes/billingService';
import { DevMenu } from './menu/DevMenu';

const isBrowser = Platform.OS === 'web';
const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? '8080';

/** The dev server runs on the host that serves the bundle. An end-to-end test stores its own. */
function getApiUrl(): string {
  if (isBrowser) return localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${apiPort}`;
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0]}:${apiPort}`;
}

registerApp({
  ...(isBrowser ? createBrowserAdapters() : deviceAdapters),
  apiUrl: getApiUrl(),
  billingService: fakeBillingService,
  Overlay: DevMenu,
});

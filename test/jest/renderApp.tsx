import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { cleanup, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { DependenciesContext, type Dependencies } from '@/lib/dependencies';
import { queryClient } from '@/lib/queryClient';
import { persistOptions } from '@/lib/queryPersistence';
import { setApiUrl } from '@/services/client';
import { endSession } from '@/stores/sessionStore';

import { fakeBillingService } from '../../dev/fakes/billingService';
import { startDevServer } from '../devServer';
import { setTestApiUrl, waitUntil } from '../fixtures';
import { createTestDevice } from './device';
import { setNetworkCondition, startNetworkProxy } from './network';

interface RenderOptions {
  account?: { token: string };
  path?: string;
  device?: ReturnType<typeof createTestDevice>;
  dependencies?: Partial<Dependencies>;
}

let server: Awaited<ReturnType<typeof startDevServer>>;
let proxy: Awaited<ReturnType<typeof startNetworkProxy>>;

// Each test file that imports this module has its own server, database and clock.
beforeAll(async () => {
  server = await startDevServer();
  proxy = await startNetworkProxy(server.apiUrl);
  setTestApiUrl(server.apiUrl);
  setApiUrl(proxy.url);
});

afterAll(async () => {
  proxy.stop();
  await server.stop();
  queryClient.clear();
});

beforeEach(() => {
  // Responses from a real server arrive at any time, so they cannot be wrapped in act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  cleanup();
  endSession();
  onlineManager.setOnline(true);
  setNetworkCondition('online');
  await AsyncStorage.clear();
});

/** The persister throttles its writes, so a save can return before the cache is stored. */
async function flushQueryCache() {
  const saveTimeMs = Date.now();
  await persistQueryClientSave({ queryClient, ...persistOptions });
  await waitUntil(
    async () => ((await persistOptions.persister.restoreClient())?.timestamp ?? 0) >= saveTimeMs,
  );
}

/** Launches the whole app at `path`, signed in as `account` if one is given. */
export async function renderApp({
  account,
  path = '/',
  device = createTestDevice(),
  dependencies,
}: RenderOptions = {}) {
  if (account) device.token = account.token;
  render(
    <DependenciesContext
      value={{
        ...device.adapters,
        apiUrl: proxy.url,
        billingService: fakeBillingService,
        ...dependencies,
      }}
    >
      <ExpoRoot context={getMockContext('./app')} location={path} />
    </DependenciesContext>,
  );
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));

  /** Closes the app, drops the in-memory query cache and launches the app on the same device. */
  async function restartApp(restartPath = '/') {
    screen.unmount();
    await flushQueryCache();
    queryClient.clear();
    await renderApp({ path: restartPath, device, dependencies });
  }

  return { device, restartApp };
}

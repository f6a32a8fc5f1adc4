import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

/** With `responses_lost`, the server receives each request and the app receives nothing. */
type NetworkCondition = 'online' | 'offline' | 'server_unreachable' | 'responses_lost';

const appSockets = new Set<Socket>();
let condition: NetworkCondition = 'online';

/** Starts a TCP proxy to `serverUrl` that applies the network condition to the app's traffic. */
export async function startNetworkProxy(serverUrl: string) {
  const { hostname, port } = new URL(serverUrl);
  const proxy = createServer((appSocket) => {
    if (condition === 'offline' || condition === 'server_unreachable') {
      return appSocket.resetAndDestroy();
    }

    const serverSocket = connect(Number(port), hostname);
    appSockets.add(appSocket);
    appSocket.pipe(serverSocket);
    serverSocket.on('data', (chunk) => condition === 'online' && appSocket.write(chunk));
    serverSocket.on('error', () => appSocket.destroy()).on('close', () => appSocket.end());
    appSocket.on('error', () => serverSocket.destroy()).on('close', () => serverSocket.destroy());
  });
  await once(proxy.listen(0, hostname), 'listening');

  return {
    url: `http://${hostname}:${(proxy.address() as AddressInfo).port}`,
    stop() {
      closeConnections();
      proxy.close();
    },
  };
}

function closeConnections() {
  appSockets.forEach((socket) => socket.destroy());
  appSockets.clear();
}

export function setNetworkCondition(nextCondition: NetworkCondition) {
  if (nextCondition === condition) return;
  const isConnectionChanged = condition === 'offline' || nextCondition === 'offline';
  condition = nextCondition;
  if (condition !== 'responses_lost') closeConnections();
  if (!isConnectionChanged) return;

  const notifyApp = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  act(() => notifyApp?.({ isConnected: condition !== 'offline' } as NetInfoState));
}

/** Restores the network and waits until the app has noticed. */
export async function reconnect() {
  setNetworkCondition('online');
  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
}

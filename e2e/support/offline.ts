import type { Page } from '@playwright/test';

/**
 * Restarts the app without its API once the stored cache holds `cachedText`, and returns the
 * function that reconnects it. Airplane mode would stop the browser from loading the bundle.
 */
export async function restartOffline(page: Page, apiUrl: string, cachedText: string) {
  let isOffline = true;
  await page.waitForFunction((text) => localStorage.queryCache?.includes(text), cachedText);
  const appUrl = page.url();
  await page.goto('about:blank');
  await page.route(`${apiUrl}/**`, (route) => (isOffline ? route.abort() : route.continue()));
  await page.routeWebSocket('**/ws', (socket) =>
    isOffline ? socket.close() : socket.connectToServer(),
  );
  await page.context().setOffline(false);
  await page.goto(appUrl);
  return () => void (isOffline = false);
}

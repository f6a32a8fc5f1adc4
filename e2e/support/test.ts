import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { startDevServer } from '@test/devServer';
import { setTestApiUrl } from '@test/fixtures';

interface Fixtures {
  /** Whether the database starts with the dev seed, which takes seconds to create. */
  isSeeded: boolean;
  apiUrl: string;
  /** Opens the app on a device of its own, signed in as `account` unless that is null. */
  openApp: (
    account: { token: string } | null,
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  isSeeded: [false, { option: true }],

  apiUrl: [
    async ({ isSeeded }, provide) => {
      const runningApiUrl = process.env.E2E_API_URL;
      const server = runningApiUrl ? null : await startDevServer({ isSeeded });
      const apiUrl = server?.apiUrl ?? runningApiUrl!;
      setTestApiUrl(apiUrl);
      await provide(apiUrl);
      await server?.stop();
    },
    { auto: true },
  ],

  openApp: async ({ browser, baseURL, apiUrl }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (account, path = '/', options = {}) => {
      const localStorage = [{ name: 'apiUrl', value: apiUrl }];
      if (account) localStorage.push({ name: 'sessionToken', value: account.token });
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: baseURL!, localStorage }] },
        ...options,
      });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(path);
      return page;
    });

    if (base.info().errors.length > 0) await saveScreenshots(contexts);
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export const { expect } = test;

async function saveScreenshots(contexts: BrowserContext[]) {
  for (const [index, page] of contexts.flatMap((context) => context.pages()).entries()) {
    await page.screenshot({ path: base.info().outputPath(`device-${index + 1}.png`) });
  }
}

/** Opens the date or time field named `label` and picks `value` (YYYY-MM-DD or HH:MM). */
export async function pickDateTime(page: Page, label: string, value: string) {
  await page.getByRole('button', { name: new RegExp(`^${label}($|,)`) }).click();
  await page.getByTestId('date-time-input').fill(value);
  await page.getByRole('button', { name: 'Done', exact: true }).click();
}

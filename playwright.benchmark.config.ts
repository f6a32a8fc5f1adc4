import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

// Run by `benchmark screens`, which provides the server and its data. See docs/performance.md.
export default defineConfig({
  ...testConfig,
  testDir: 'e2e/benchmark',
  testMatch: '*.benchmark.ts',
  outputDir: 'test-results/benchmark',
  retries: 0,
  timeout: 300_000,
});

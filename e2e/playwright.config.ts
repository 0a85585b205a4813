import {defineConfig} from '@playwright/test';

import {baseConfig} from './support/baseConfig';

export default defineConfig(baseConfig, {
  testDir: 'flows',
  testMatch: '*.spec.ts',
  // The report lists a test that passes on a retry as flaky.
  retries: process.env.CI ? 1 : 0,
});

import {defineConfig} from '@playwright/test';

import {baseConfig} from './support/baseConfig';

export default defineConfig(baseConfig, {
  testDir: 'readme',
  testMatch: '*.scenes.ts',
  timeout: 180_000,
  use: {
    deviceScaleFactor: 2,
    locale: 'zh-CN',
    // The demo account's study days are those of this machine's time zone.
    timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  projects: [{name: 'readme'}],
});

import {defineConfig} from '@playwright/test';

import {baseConfig} from './support/baseConfig';

export default defineConfig<{fontScale: number}>(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.scenes.ts',
  use: {deviceScaleFactor: 2},
  projects: [
    {name: 'zh-light', use: {locale: 'zh-CN', colorScheme: 'light'}},
    {name: 'zh-dark', use: {locale: 'zh-CN', colorScheme: 'dark'}},
    {name: 'en-light', use: {locale: 'en-US', colorScheme: 'light'}},
    {name: 'en-dark', use: {locale: 'en-US', colorScheme: 'dark'}},
    {
      name: 'en-320-large-text',
      use: {
        locale: 'en-US',
        viewport: {width: 320, height: 693},
        fontScale: 1.35,
      },
    },
    {
      name: 'zh-430',
      use: {locale: 'zh-CN', viewport: {width: 430, height: 932}},
    },
  ],
});

import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

import {defineConfig} from '@playwright/test';

// The headless shell is preferred because it starts in half the time.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap(command =>
      directories.map(directory => join(directory, command)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

// Workers load this file again, and inherit the runner's value.
process.env.E2E_RUN_ID ??= String(process.pid);

export const baseConfig = defineConfig({
  globalSetup: join(__dirname, 'globalSetup.ts'),
  // Playwright empties this directory, so concurrent runs must not share it.
  outputDir: join(__dirname, '../../test-results', process.env.E2E_RUN_ID),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 20_000},
  use: {
    // The global set-up sets this before any worker loads this file.
    baseURL: process.env.E2E_PREVIEW_URL,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'Asia/Shanghai',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-gpu',
        '--disable-quic',
        '--font-render-hinting=none',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    },
  },
});

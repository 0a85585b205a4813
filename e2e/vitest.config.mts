import {fileURLToPath} from 'node:url';

import {defineConfig} from 'vitest/config';

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig({
  root: resolvePath('..'),
  resolve: {
    alias: {
      '@app': resolvePath('../src/app'),
      '@core': resolvePath('../src/core'),
      '@dev': resolvePath('../dev'),
    },
  },
  test: {
    include: ['e2e/integration/**/*.test.ts'],
    globals: true,
    // Timeouts only end a test that hangs, so a busy machine must not reach them.
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: {poll: {timeout: 120_000}},
  },
});

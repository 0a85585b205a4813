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
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev}/**/__tests__/**/*.test.ts'],
    // These need redis-server, and run with `npm run test:redis`.
    exclude: ['**/*.redis.test.ts'],
    globals: true,
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});

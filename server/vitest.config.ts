import {defineConfig} from 'vitest/config';

/** These need `redis-server`, and run with `npm run test:redis`. */
export const REDIS_TEST_PATTERN = 'src/**/__tests__/*.redis.test.ts';

export default defineConfig({
  test: {
    include: ['{src,dev}/**/__tests__/**/*.test.ts'],
    exclude: [REDIS_TEST_PATTERN],
    globals: true,
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});

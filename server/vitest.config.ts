import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev}/**/__tests__/**/*.test.ts'],
    // These need redis-server, and run with `npm run test:redis`.
    exclude: ['**/*.redis.test.ts'],
    globals: true,
    // Timeouts only end a test that hangs, so a busy machine must not reach them.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 60_000}},
  },
});

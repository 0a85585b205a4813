import {defineConfig} from 'vitest/config';

import baseConfig, {REDIS_TEST_PATTERN} from './vitest.config';

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: [REDIS_TEST_PATTERN],
    exclude: [],
    testTimeout: 120_000,
    expect: {poll: {timeout: 60_000}},
  },
});

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['platform/{common,core,server}/**/*.test.ts'],
    setupFiles: ['test/setup/vitest.ts'],
    env: { TZ: 'UTC' },
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});

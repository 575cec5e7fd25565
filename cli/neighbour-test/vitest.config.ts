import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['cli/neighbour-test/*.test.ts'],
    globalSetup: 'cli/neighbour-test/global-setup.ts',
    testTimeout: 180_000,
    expect: { poll: { timeout: 15_000 } },
  },
});

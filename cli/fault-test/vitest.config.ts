import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['cli/fault-test/*.test.ts'],
    hookTimeout: 60_000,
    disableConsoleIntercept: true,
  },
});

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['cli/package-test/*.test.ts'], testTimeout: 180_000, hookTimeout: 600_000 },
});

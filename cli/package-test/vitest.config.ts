import { defineConfig } from 'vitest/config';

if (!process.env.TEST_DATABASE_URL) throw new Error('Set TEST_DATABASE_URL to a PostgreSQL server');

export default defineConfig({
  test: { include: ['cli/package-test/*.test.ts'], testTimeout: 180_000, hookTimeout: 600_000 },
});

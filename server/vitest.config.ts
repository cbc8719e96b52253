import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const UNIT_TEST_PATTERNS = ['src/{peppol,locales,adapters}/**/*.test.ts'];
const TEMPLATE_SETUP = 'testing/create-template-database.ts';

export default defineConfig({
  test: {
    // Each test file has its own database, and sharing loaded modules saves seconds per file.
    isolate: false,
    // More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 30_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: 'operations', include: ['operations/**/*.test.ts'], globalSetup: TEMPLATE_SETUP },
      },
      { extends: true, test: { name: 'unit', include: UNIT_TEST_PATTERNS } },
      {
        extends: true,
        test: {
          name: 'database',
          include: ['{src,dev,testing}/**/*.test.ts'],
          exclude: UNIT_TEST_PATTERNS,
          globalSetup: TEMPLATE_SETUP,
        },
      },
    ],
  },
});

import { defineConfig } from 'vitest/config';

const UNIT_TEST_PATTERNS = ['src/{peppol,locales,adapters}/**/*.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 30_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'unit', include: UNIT_TEST_PATTERNS } },
      {
        extends: true,
        test: {
          name: 'database',
          include: ['{src,dev,testing}/**/*.test.ts'],
          exclude: UNIT_TEST_PATTERNS,
          globalSetup: 'testing/create-template-database.ts',
        },
      },
    ],
  },
});

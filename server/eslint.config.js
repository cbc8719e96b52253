import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

/** Each of these may import the earlier ones. Every other module may import these, and no module imports it. */
const BASE_MODULE_NAMES = ['users', 'notifications', 'companies', 'invoices', 'wallet'];
const MODULE_NAMES = readdirSync(`${import.meta.dirname}/src/modules`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

function getModuleZone(moduleName) {
  const index = BASE_MODULE_NAMES.indexOf(moduleName);
  const earlierModuleNames = index === -1 ? BASE_MODULE_NAMES : BASE_MODULE_NAMES.slice(0, index);
  // Any module may read any table.
  const tableFiles = MODULE_NAMES.map((name) => `${name}/tables.ts`);
  return {
    target: `src/modules/${moduleName}`,
    from: 'src/modules',
    except: [moduleName, ...earlierModuleNames, ...tableFiles],
  };
}

const IMPORT_ZONES = [
  ...MODULE_NAMES.map(getModuleZone),
  { target: ['src/infrastructure', 'src/peppol', 'src/adapters', 'src/locales'], from: 'src/modules' },
  { target: 'src', from: ['dev', 'testing', 'bench', 'operations'] },
];

export default defineConfig(
  { ignores: ['dist', '.data'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: { 'import-x/extensions': ['.ts'], 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: { eqeqeq: 'error', 'import-x/no-duplicates': 'error' },
  },
  {
    files: ['{src,dev,bench,operations}/**/*.ts'],
    ignores: ['**/*.test.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
);

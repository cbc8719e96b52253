// Exports the iOS and Android release bundles, prints their sizes, and fails if either holds a dev/ file or an
// unused font, icon set or locale.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_FILE = /^\/(dev|e2e|src\/testing)\//;

// An icon set is a font file too.
const FONT_FILE = /([^/]+)\.[ot]tf$/;
const USED_FONTS = ['Inter_400Regular', 'Inter_500Medium', 'Inter_600SemiBold', 'Inter_700Bold', 'Ionicons'];
const LOCALE_FILE = /\/(?:locales?|locale-data)\/([a-z]{2,3}(?:-[\w-]+)?)[./]/;
const USED_LOCALES = ['en', 'en-US', 'sk'];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'prijato-bundles-'));
const readJson = (fileName) => JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));
const getSizeBytes = (fileName) => statSync(path.join(outputDirectory, fileName)).size;
const formatSize = (sizeBytes) => `${(sizeBytes / 1e6).toFixed(2)} MB`;

function exportBundles() {
  const args = ['expo', 'export', '--source-maps', '--output-dir', outputDirectory];
  // The Hermes compiler for Linux is built for x64 only.
  if (process.platform === 'linux' && process.arch !== 'x64') args.push('--no-bytecode');
  execFileSync('npx', [...args, ...process.argv.slice(2)], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Returns the sources that match pattern and whose first capture group is not in usedNames. */
function findUnusedFiles(sources, pattern, usedNames) {
  const matches = sources.filter((source) => pattern.test(source));
  if (matches.length === 0) throw new Error(`No source matches ${pattern}, so the check could not fail`);
  return matches.filter((source) => !usedNames.includes(pattern.exec(source)[1]));
}

function checkBundle(platform) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  // If the form of the paths changed, DEVELOPMENT_FILE would silently match nothing.
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  }
  const unexpectedFiles = [
    ...sources.filter((source) => DEVELOPMENT_FILE.test(source)),
    ...findUnusedFiles(sources, FONT_FILE, USED_FONTS),
    ...findUnusedFiles(sources, LOCALE_FILE, USED_LOCALES),
  ];
  if (unexpectedFiles.length > 0) {
    throw new Error(`The ${platform} bundle holds development or unused files:\n${unexpectedFiles.join('\n')}`);
  }

  const assetBytes = assets.reduce((sum, asset) => sum + getSizeBytes(asset.path), 0);
  console.log(`${platform}: bundle ${formatSize(getSizeBytes(bundle))}, assets ${formatSize(assetBytes)}`);
}

try {
  exportBundles();
  PLATFORMS.forEach(checkBundle);
} finally {
  rmSync(outputDirectory, { recursive: true });
}

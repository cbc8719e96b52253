import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import { availableParallelism } from 'node:os';
import sirv from 'sirv';
import { OFFLINE_EXPO_ENVIRONMENT } from '../../dev/offlineExpoEnvironment.mjs';
import { API_URL, MOCK_SERVER_URL, PREVIEW_PORT } from './addresses';

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--max-workers',
    String(availableParallelism()),
    '--output-dir',
    'dist',
    'dev/browser',
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      ...OFFLINE_EXPO_ENVIRONMENT,
      // A larger young generation shortens Babel's garbage collection.
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64`,
      EXPO_PUBLIC_API_URL: API_URL,
      EXPO_PUBLIC_MOCK_SERVER_URL: MOCK_SERVER_URL,
    },
  },
);

createServer(sirv('dev/browser/dist', { single: true, etag: true })).listen(PREVIEW_PORT, 'localhost');

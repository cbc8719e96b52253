import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { concurrently } from 'concurrently';
import { OFFLINE_EXPO_ENVIRONMENT } from './offlineExpoEnvironment.mjs';

const { PORT = '4000', MOCK_SERVER_PORT = '4001', PREVIEW_PORT = '8081', PHONE_BUNDLER_PORT = '8082' } = process.env;
const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;

if (!existsSync('server/node_modules')) {
  console.error('server/node_modules is missing. Install the packages of the server: npm ci --prefix server');
  process.exit(1);
}

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address =
    process.env.LAN_ADDRESS ?? addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('no network interface has an IPv4 address; connect to a network or set LAN_ADDRESS');
  return address;
}

const host = isLan ? getLanAddress() : '127.0.0.1';
const expoEnvironment = {
  ...OFFLINE_EXPO_ENVIRONMENT,
  REACT_NATIVE_PACKAGER_HOSTNAME: isLan ? host : 'localhost',
  EXPO_PUBLIC_API_URL: `http://${host}:${PORT}`,
  EXPO_PUBLIC_MOCK_SERVER_URL: `http://${host}:${MOCK_SERVER_PORT}`,
};

console.log(`Browser preview  http://localhost:${PREVIEW_PORT}`);
console.log(`Phone bundler    http://${isLan ? host : 'localhost'}:${PHONE_BUNDLER_PORT}`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm --prefix server run --silent dev', env: { HOST: isLan ? '0.0.0.0' : host } },
    {
      name: 'browser',
      command: `expo start dev/browser --web --host localhost --port ${PREVIEW_PORT}`,
      env: expoEnvironment,
    },
    {
      name: 'phone',
      command: `expo start dev/phone --dev-client --host ${isLan ? 'lan' : 'localhost'} --port ${PHONE_BUNDLER_PORT}`,
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto', padPrefix: true },
);

await result.catch(() => (process.exitCode = 1));

import { createServer } from 'node:net';
import { once } from 'node:events';
import { expect, it } from 'vitest';
import { createDatabaseIfMissing } from './database.js';

async function findClosedPort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

it('names the address and the fix when the connection is refused', async () => {
  const address = `127.0.0.1:${await findClosedPort()}`;

  await expect(createDatabaseIfMissing(`postgres://prijato:secret@${address}/prijato`)).rejects.toThrow(
    `Cannot use PostgreSQL at ${address} (connect ECONNREFUSED ${address}). Start it, or set DATABASE_URL to its address.`,
  );
});

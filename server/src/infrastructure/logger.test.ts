import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createLogger } from './logger.js';

function logError(err) {
  const lines = [];
  createLogger('info', { write: (line) => lines.push(line) }).error({ err }, 'failed');
  return lines.join('');
}

it('logs a failed query without its parameters', () => {
  const line = logError(new DrizzleQueryError('select $1', ['Pražiareň\n    at home'], new Error('timeout')));

  expect(line).toContain('select $1');
  expect(line).not.toMatch(/Pražiareň|home/);
});

it('replaces email addresses in an error and its cause', () => {
  const line = logError(new Error('rejected <eva@ucto.example>', { cause: new Error('550 eva@ucto.example') }));

  expect(JSON.parse(line).err).toMatchObject({ message: 'rejected <[email]>', cause: { message: '550 [email]' } });
});

it('leaves out the additional properties of an error', () => {
  expect(logError(Object.assign(new Error('refused'), { headers: { authorization: 'Bearer abc' } }))).not.toContain(
    'Bearer',
  );
});

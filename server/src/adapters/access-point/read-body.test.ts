import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { readBody } from './read-body.js';

it.each([{ 'content-length': '6' }, {}])('joins the chunks of a response with the headers %j', async (headers) => {
  const body = Readable.from(['ab', 'c', 'def'].map((text) => Buffer.from(text)));

  expect(new TextDecoder().decode(await readBody({ headers, body }))).toBe('abcdef');
});

import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export function getCorpusPath(...segments: string[]): string {
  const { CONFORMANCE_DIRECTORY, INIT_CWD = '' } = process.env;
  if (!CONFORMANCE_DIRECTORY) throw new Error('CONFORMANCE_DIRECTORY must be the path of the conformance corpus');
  // npm changes the working directory to the package, and keeps the caller's in INIT_CWD.
  return resolve(INIT_CWD, CONFORMANCE_DIRECTORY, ...segments);
}

export function readCorpusFile(...segments: string[]): Buffer {
  return readFileSync(getCorpusPath(...segments));
}

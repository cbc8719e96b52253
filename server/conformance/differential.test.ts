import { gunzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { RELEASE_NAMES } from '../src/peppol/validation/releases.js';
import { validateDocument } from '../src/peppol/validation/validate-document.js';
import { parseXml } from '../src/peppol/xml/parse-xml.js';
import { readCorpusFile } from './corpus.js';

const lines = gunzipSync(readCorpusFile('differential.jsonl.gz')).toString().trim().split('\n');
const cases = lines.map((line) => JSON.parse(line));

describe.each(RELEASE_NAMES)('differential corpus under %s', (release) => {
  it.each(cases)('$name', ({ xml, findings }) => {
    const root = parseXml(Buffer.from(xml));

    expect(validateDocument(root, release).findings).toEqual(findings[release]);
  });
});

import { describe, expect, it } from 'vitest';
import { validateDocument } from '../src/peppol/validation/validate-document.js';
import { parseXml } from '../src/peppol/xml/parse-xml.js';
import { readCorpusFile } from './corpus.js';

describe.each([
  ['3.0.21', 'expected.json'],
  ['3.1.0', 'expected-3.1.0.json'],
])('official documents under %s', (release, expectedFileName) => {
  const cases = Object.entries(JSON.parse(readCorpusFile(expectedFileName).toString()));

  it('finds all 60 documents', () => {
    expect(cases).toHaveLength(60);
  });

  it.each(cases)('%s', (path, expectedFindings) => {
    const root = parseXml(readCorpusFile('documents', path));

    expect(validateDocument(root, release).findings).toEqual(expectedFindings);
  });
});

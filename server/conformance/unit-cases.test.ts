import { readdirSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { validateDocument } from '../src/peppol/validation/validate-document.js';
import { parseXml } from '../src/peppol/xml/parse-xml.js';
import { createXmlQuery } from '../src/peppol/xml/xml-query.js';
import { getCorpusPath, readCorpusFile } from './corpus.js';

const { findAll } = createXmlQuery({ '': 'http://difi.no/xsd/vefa/validator/1.0' });

const cases = readdirSync(getCorpusPath('unit-tests'), { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.xml'))
  .flatMap((path) =>
    findAll(parseXml(readCorpusFile('unit-tests', path)), 'test').map((test, index) => ({
      name: `${path}, case ${index + 1}`,
      test,
    })),
  );

describe('official unit cases of 3.0.21', () => {
  it('finds all 1,804 cases', () => {
    expect(cases).toHaveLength(1804);
  });

  it.each(cases)('$name', ({ test }) => {
    const document = test.children.find(({ name }) => name !== 'assert');

    const { findings } = validateDocument(document, '3.0.21');

    const getFlags = (expectation) =>
      findings.filter(({ id }) => id === expectation.text.trim()).map(({ flag }) => flag);
    for (const success of findAll(test, 'assert/success')) expect(getFlags(success), success.text).toEqual([]);
    for (const warning of findAll(test, 'assert/warning')) expect(getFlags(warning), warning.text).toContain('warning');
    for (const error of findAll(test, 'assert/error')) {
      expect(getFlags(error), error.text).toContain('fatal');
      const expectedCount = error.attributes.get('number');
      if (expectedCount) expect(getFlags(error), error.text).toHaveLength(Number(expectedCount));
    }
  });
});

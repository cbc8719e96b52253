import { describe, expect, it } from 'vitest';
import { parseXml } from './parse-xml.js';
import { createXmlQuery } from './xml-query.js';

const { findAll, findText } = createXmlQuery({ '': 'urn:default', p: 'urn:other' });

const parseContent = (content) => parseXml(Buffer.from(`<a xmlns="urn:default" xmlns:q="urn:other">${content}</a>`));

describe('createXmlQuery', () => {
  it('matches by namespace URI, whatever prefix the document uses', () => {
    expect(findText(parseContent('<b>default</b><q:b>other</q:b>'), 'p:b')).toBe('other');
  });

  it('returns the matches of every branch in document order', () => {
    const root = parseContent('<b><c>1</c><c>2</c></b><b/><b><c>3</c></b>');

    expect(findAll(root, 'b/c').map(({ text }) => text)).toEqual(['1', '2', '3']);
  });

  it('finds the first match in a later branch', () => {
    expect(findText(parseContent('<b/><b><c>1</c></b>'), 'b/c')).toBe('1');
  });

  it('finds children among hundreds of siblings', () => {
    const root = parseContent(`<c>1</c>${'<b/>'.repeat(500)}<q:c>2</q:c><c>3</c>`);

    expect(findAll(root, 'c').map(({ text }) => text)).toEqual(['1', '3']);
  });

  it('matches nothing below a missing element', () => {
    expect(findAll(undefined, 'b')).toEqual([]);
  });

  it('rejects a path with an unknown prefix', () => {
    expect(() => findAll(parseContent(''), 'x:b')).toThrow('"x:b"');
  });
});

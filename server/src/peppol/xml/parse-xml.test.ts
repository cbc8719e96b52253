import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseXml } from './parse-xml.js';

const parseText = (xml) => parseXml(Buffer.from(xml));
const nestElements = (depth) => '<a>'.repeat(depth) + '</a>'.repeat(depth);
const withReason = (reason) => expect.objectContaining({ name: 'XmlError', reason });

describe('parseXml', () => {
  it('resolves prefixes and the default namespace to namespace URIs', () => {
    const root = parseText('<a xmlns="urn:one" xmlns:p="urn:two"><p:b/><c xmlns=""/></a>');

    const names = [root, ...root.children].map(({ name, namespaceUri }) => `${namespaceUri} ${name}`);

    expect(names).toEqual(['urn:one a', 'urn:two b', ' c']);
  });

  it('keeps an attribute in a namespace apart from one with the same local name', () => {
    const root = parseText('<a xmlns:p="urn:two" id="1" p:id="2"/>');

    expect(Object.fromEntries(root.attributes)).toEqual({ id: '1', '{urn:two}id': '2' });
  });

  it('joins text across CDATA sections, comments and processing instructions', () => {
    expect(parseText('<a> 1<![CDATA[<2>]]><!-- c -->3<?target data?>&amp;4 </a>').text).toBe(' 1<2>3&4 ');
  });

  it('reads the elements that follow a processing instruction', () => {
    expect(parseText('<a><?target data?><b/><?target data?><c/></a>').children.map(({ name }) => name)).toEqual([
      'b',
      'c',
    ]);
  });

  it('returns any text unchanged, whitespace included', () => {
    const text = fc.string({ unit: fc.constantFrom(' ', '\n', '\t', '\u00a0', 'a', 'č', '😀', '<', '&') });
    fc.assert(
      fc.property(text, (expected) => {
        const escaped = expected.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
        expect(parseText(`<a>\n  <b>${escaped}</b>\n</a>`).children[0].text).toBe(expected);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('returns any attribute value unchanged', () => {
    const value = fc.string({ unit: fc.constantFrom(...' \n\r\t"\'<>&/=;#xač😀') });
    fc.assert(
      fc.property(value, (expected) => {
        const escaped = [...expected].map((character) => `&#${character.codePointAt(0)};`).join('');
        const [child] = parseText(`<a><b  value = '${escaped}'\n/></a>`).children;
        expect(Object.fromEntries(child.attributes)).toEqual({ value: expected });
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('ignores markup inside comments and processing instructions', () => {
    const root = parseText('<!-- <x> --><a><!--><x/>--><?target <x>?><b/><!----></a><?target?>');

    expect(root.children.map(({ name }) => name)).toEqual(['b']);
  });

  it('resolves the same tag by the declarations around it', () => {
    const root = parseText('<a xmlns:p="urn:one"><p:b/><c xmlns:p="urn:two?x&amp;y"><p:b/></c><p:b/></a>');

    const elements = [root.children[0], root.children[1].children[0], root.children[2]];

    expect(elements.map(({ namespaceUri }) => namespaceUri)).toEqual(['urn:one', 'urn:two?x&y', 'urn:one']);
  });

  it('decodes the declared encoding', () => {
    const bytes = Buffer.from('<?xml version="1.0" encoding="windows-1250"?><a>\xe8\x9e</a>', 'latin1');

    expect(parseXml(bytes).text).toBe('čž');
  });

  it('reads a text node of more than 10 MB', () => {
    expect(parseText(`<a>${'x'.repeat(11_000_000)}</a>`).text).toHaveLength(11_000_000);
  });

  it.each([
    ['no content', ''],
    ['an unclosed element', '<a><b></a>'],
    ['an undeclared prefix', '<p:a/>'],
    ['markup in a namespace URI', '<a xmlns:p="urn:>"/>'],
    ['an undeclared entity', '<a>&nbsp;</a>'],
  ])('rejects a document with %s as malformed', (_description, xml) => {
    expect(() => parseText(xml)).toThrow(withReason('malformed'));
  });

  it.each([
    ['an internal entity', '<!DOCTYPE a [<!ENTITY x "y">]><a>&x;</a>'],
    ['an external entity', `<!DOCTYPE a [<!ENTITY x SYSTEM "${import.meta.url}">]><a>&x;</a>`],
    ['no declarations', '<!DOCTYPE a><a/>'],
  ])('rejects a DTD with %s', (_description, xml) => {
    expect(() => parseText(xml)).toThrow(withReason('dtd_not_allowed'));
  });

  it('accepts 100 levels', () => {
    expect(parseText(nestElements(100)).name).toBe('a');
  });

  it.each([101, 5000])('rejects %i levels', (depth) => {
    expect(() => parseText(nestElements(depth))).toThrow(withReason('too_deep'));
  });

  it('rejects 1,000,001 elements', () => {
    expect(() => parseText(`<a>${'<b/>'.repeat(1_000_000)}</a>`)).toThrow(withReason('too_many_elements'));
  });
});

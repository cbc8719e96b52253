import { describe, expect, it } from 'vitest';
import { buildInvoiceXml } from '../../../testing/build-invoice-xml.js';
import { parseDocument } from './parse-document.js';

const SBDH_NAMESPACE = 'http://www.unece.org/cefact/namespaces/StandardBusinessDocumentHeader';

describe('parseDocument', () => {
  it.each([
    ['an empty file', '', 'malformed'],
    ['a truncated invoice', buildInvoiceXml().slice(0, -20), 'malformed'],
    ['a document with a DTD', '<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>', 'dtd_not_allowed'],
    ['an Invoice element in no namespace', '<Invoice/>', 'not_ubl'],
    ['an envelope without a payload', `<StandardBusinessDocument xmlns="${SBDH_NAMESPACE}"/>`, 'not_ubl'],
    [
      'a UBL order',
      '<Order xmlns="urn:oasis:names:specification:ubl:schema:xsd:Order-2"/>',
      'unsupported_document_type',
    ],
  ])('reports %s as unparseable', (_, xml, unparseableReason) => {
    expect(parseDocument(Buffer.from(xml))).toEqual({ unparseableReason });
  });
});

import { describe, expect, it } from 'vitest';
import { buildInvoiceXml } from '../../../testing/build-invoice-xml.js';
import { parseRoot } from '../../../testing/parse-root.js';
import { readFieldInvoice } from '../../../testing/read-field-invoice.js';
import { computeContentSha256 } from './content-hash.js';

function hashXml(xml) {
  return computeContentSha256(parseRoot(xml));
}

describe('computeContentSha256', () => {
  const xml = buildInvoiceXml();

  it('is equal for one document in two envelopes', () => {
    expect(hashXml(readFieldInvoice('sbdh-envelope.xml'))).toBe(hashXml(readFieldInvoice('sbdh-envelope-resent.xml')));
  });

  it('ignores indentation and prefixes', () => {
    expect(hashXml(xml.replaceAll('><', '>\n  <').replaceAll('cbc', 'ns2'))).toBe(hashXml(xml));
  });

  it('differs when a value differs', () => {
    expect(hashXml(buildInvoiceXml({ iban: 'SK4099980000005200300406' }))).not.toBe(hashXml(xml));
  });

  it('differs when an attribute differs', () => {
    expect(hashXml(xml.replace('unitCode="C62"', 'unitCode="KGM"'))).not.toBe(hashXml(xml));
  });

  it('still gives the hash that stored documents have', () => {
    expect(hashXml(readFieldInvoice('baseline.xml'))).toBe(
      '6c2beec4ce5ae5cc579739c708cb4c1e926bf3507a88215299e848f8911dfba3',
    );
  });
});

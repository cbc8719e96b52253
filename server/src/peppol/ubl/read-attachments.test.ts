import { describe, expect, it } from 'vitest';
import { buildInvoiceXml } from '../../../testing/build-invoice-xml.js';
import { parseInvoiceContent, parseRoot } from '../../../testing/parse-root.js';
import { readFieldInvoice } from '../../../testing/read-field-invoice.js';
import { readAttachments } from './read-attachments.js';

function readNamedAttachments(...files) {
  const attachments = files.map(([fileName, mimeType]) => ({ fileName, mimeType, content: 'content' }));
  return readAttachments(parseRoot(buildInvoiceXml({ attachments })));
}

describe('readAttachments', () => {
  it('lists embedded files in order, under safe names', () => {
    expect(readAttachments(parseRoot(readFieldInvoice('multiple-attachments.xml')))).toMatchObject([
      { index: 0, fileName: 'rozpis.csv', mimeType: 'text/csv', sizeBytes: 28, isDamaged: false },
      { index: 1, fileName: 'Faktúra č. 028-2027 (káva & čaj).pdf', mimeType: 'application/pdf', isDamaged: false },
    ]);
  });

  it('decodes base64 that is wrapped and indented', () => {
    const [attachment] = readAttachments(parseRoot(readFieldInvoice('embedded-pdf-line-wrapped.xml')));

    expect(attachment.isDamaged).toBe(false);
    expect(attachment.content.toString('latin1')).toMatch(/^%PDF-[^]+%%EOF\s*$/);
  });

  it('marks a truncated PDF as damaged', () => {
    expect(readAttachments(parseRoot(readFieldInvoice('embedded-pdf-truncated.xml')))).toMatchObject([
      { isDamaged: true },
    ]);
  });

  it.each(['', 'not base64!', 'YQ==YQ=='])('marks the content %j as damaged', (text) => {
    const root = parseInvoiceContent(`<cbc:EmbeddedDocumentBinaryObject>${text}</cbc:EmbeddedDocumentBinaryObject>`);

    expect(readAttachments(root)).toMatchObject([{ isDamaged: true }]);
  });

  it('makes equal names distinct', () => {
    const attachments = readNamedAttachments(['a.csv', 'text/csv'], ['A.CSV', 'text/csv']);

    expect(attachments.map(({ fileName }) => fileName)).toEqual(['a.csv', 'A (2).csv']);
  });

  it.each([
    ['', 'image/png', 'priloha-1.png', 'image/png'],
    ['scan.JPEG', 'image/jpeg', 'scan.jpeg', 'image/jpeg'],
    ['rozpis.csv', 'application/octet-stream', 'rozpis.csv', 'text/csv'],
    ['faktura.exe', 'application/pdf', 'faktura.exe.pdf', 'application/pdf'],
    ['login.html', 'text/html', 'login.html.bin', 'application/octet-stream'],
  ])('gives %j of type %s the name %j and the type %s', (declaredName, declaredType, fileName, mimeType) => {
    expect(readNamedAttachments([declaredName, declaredType])).toMatchObject([{ fileName, mimeType }]);
  });
});

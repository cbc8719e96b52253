import { createHash } from 'node:crypto';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { buildInvoiceXml } from '../../../testing/build-invoice-xml.js';
import { createWorkerDocumentProcessor } from './worker-document-processor.js';

const RELEASE = '3.0.21';
const processor = createWorkerDocumentProcessor();

afterAll(() => processor.close());

function encodeText(text) {
  return new TextEncoder().encode(text);
}

function buildResponse(payload) {
  return encodeText(JSON.stringify({ metadata: {}, payload, payloadFormat: 'XML' }));
}

function buildXmlWithAttachment(content) {
  return buildInvoiceXml({ attachments: [{ fileName: 'rozpis.csv', mimeType: 'text/csv', content }] });
}

describe('createWorkerDocumentProcessor', () => {
  it('returns the payload bytes, their hash and the inspection', async () => {
    const xml = buildInvoiceXml({ number: 'FV/1' });

    const document = await processor.processResponse(buildResponse(xml), RELEASE);

    expect(document.xml).toEqual(encodeText(xml));
    expect(document.payloadSha256).toBe(createHash('sha256').update(xml).digest('hex'));
    expect(document.inspection).toMatchObject({ number: 'FV/1', payableCents: 12_300, validation: 'valid' });
  });

  it('transfers the response buffer instead of copying it', async () => {
    const response = buildResponse(buildInvoiceXml());

    await processor.extractPayload(response);

    expect(response.byteLength).toBe(0);
  });

  it('leaves a buffer intact when the response is only a part of it', async () => {
    const buffer = encodeText('xx{"payload":"<a/>"}');

    await processor.extractPayload(buffer.subarray(2));

    expect(buffer.byteLength).toBe(20);
  });

  it('resolves a malformed payload as unparseable', async () => {
    const { inspection } = await processor.processResponse(buildResponse('<Invoice'), RELEASE);

    expect(inspection).toMatchObject({ documentType: 'unparseable', unparseableReason: 'malformed' });
  });

  it('rejects with the error class and reason raised in the thread', async () => {
    await expect(processor.readFields(encodeText('<Invoice'))).rejects.toMatchObject({
      name: 'DocumentProcessingError',
      reason: 'unparseable',
    });
  });

  it('returns the content of an attachment', async () => {
    const attachment = await processor.readAttachment(encodeText(buildXmlWithAttachment('a;b')), 0);

    expect(Buffer.from(attachment.content).toString()).toBe('a;b');
  });

  it('returns null for an attachment index that does not exist', async () => {
    expect(await processor.readAttachment(encodeText(buildXmlWithAttachment('a;b')), 1)).toBeNull();
  });

  it('finishes a small document before large ones that were submitted earlier', async () => {
    const smallXml = encodeText(buildInvoiceXml());
    const largeXml = encodeText(buildXmlWithAttachment(Buffer.alloc(11_000_000)));
    await processor.inspectXml(smallXml, RELEASE);

    const tasks = [largeXml, largeXml, smallXml].map((xml) => processor.inspectXml(xml, RELEASE));
    const firstResult = await Promise.race(tasks);
    await Promise.all(tasks);

    expect(firstResult.inspection.attachments).toEqual([]);
  });

  it('rejects with a timeout when a task exceeds its time limit', async () => {
    const shortTimeoutProcessor = createWorkerDocumentProcessor(1);
    onTestFinished(() => shortTimeoutProcessor.close());

    const result = shortTimeoutProcessor.processResponse(buildResponse(buildInvoiceXml()), RELEASE);

    await expect(result).rejects.toMatchObject({ reason: 'timeout' });
  });
});

import type { Readable } from 'node:stream';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

export const downloadSchema = z
  .custom<Uint8Array | Readable>()
  .meta({ type: 'string', format: 'binary', description: 'A file' });

/** Suppliers write these files, so a browser must save them, and never run them under the API's origin. */
export function setDownloadHeaders(reply: FastifyReply, fileName: string, mimeType: string): void {
  reply
    .type(mimeType)
    .header('content-disposition', contentDisposition(fileName, { fallback: fileName.replace(/[^ -~]/gu, '_') }))
    .header('content-security-policy', "sandbox; default-src 'none'");
}

import { randomInt } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { sample } from 'es-toolkit';
import type { FastifyError } from 'fastify';
import { z } from 'zod';
import type { App } from '../../src/infrastructure/http/app.js';
import { acceptRawBodies } from '../../src/infrastructure/http/raw-body.js';
import { companies } from '../../src/modules/companies/tables.js';
import { buildInvoiceXml, type InvoiceXmlOptions } from '../../testing/build-invoice-xml.js';
import { createSampleOptions } from '../demo/sample-document.js';
import { SUPPLIERS } from '../demo/suppliers.js';
import type { DevStack } from '../dev-stack.js';

/** Above the server's limit, so that an oversized document can be tried. */
const MAX_UPLOAD_BYTES = 200 * 1024 * 1024;

const querystring = z.object({
  receiver: z
    .string()
    .trim()
    .regex(/^0245:\d{10}$/),
  documentId: z
    .string()
    .optional()
    .transform((documentId) => documentId || undefined),
  sender: z.string().optional(),
});

/** Without `options`, the supplier is random; with any, it is the roastery unless they name another. */
async function buildSampleXml(
  { dependencies: { db, clock } }: DevStack,
  receiver: string,
  options: InvoiceXmlOptions,
): Promise<string> {
  const { name, ico, peppolId } = companies;
  const [buyer = { peppolId: receiver }] = await db
    .select({ name, ico, peppolId })
    .from(companies)
    .where(eq(peppolId, receiver));
  const supplier = Object.keys(options).length === 0 ? sample(Object.values(SUPPLIERS)) : SUPPLIERS.roastery;
  const defaults = createSampleOptions({
    supplier,
    buyer,
    serialNumber: randomInt(2000, 1_000_000),
    issuedAt: clock.now(),
  });
  return buildInvoiceXml({ ...defaults, ...options, supplier: { ...defaults.supplier, ...options.supplier } });
}

export function registerDocumentRoutes(app: App, getStack: () => Promise<DevStack>): void {
  app.post('/sample-documents', { schema: { querystring } }, async ({ query, body }) => {
    const stack = await getStack();
    const xml = await buildSampleXml(stack, query.receiver, (body ?? {}) as InvoiceXmlOptions);
    return { documentId: await stack.accessPoint.sendDocument({ ...query, body: xml }) };
  });

  app.register(async (scope: App) => {
    acceptRawBodies(scope);
    // The provider must decode a document to deliver it, so an unknown declared encoding is the sender's error.
    scope.setErrorHandler((error: FastifyError, _request, reply) =>
      reply.status(error.code === 'ERR_ENCODING_NOT_SUPPORTED' ? 400 : (error.statusCode ?? 500)).send(error),
    );
    scope.post('/documents', { schema: { querystring }, bodyLimit: MAX_UPLOAD_BYTES }, async ({ query, body }) => {
      const { accessPoint } = await getStack();
      return { documentId: await accessPoint.sendDocument({ ...query, body: (body as Buffer | undefined) ?? '' }) };
    });
  });
}

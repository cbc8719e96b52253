import { z } from 'zod';
import type { Dependencies } from '../../dependencies.js';
import type { App } from '../../infrastructure/http/app.js';
import { getRequestLanguage } from '../../infrastructure/http/language.js';
import { companyParamsSchema, noContentSchema } from '../../infrastructure/http/schemas.js';
import { requirePermission } from '../companies/permissions.js';
import { getInvoiceDetail } from './invoice-detail.js';
import { getInvoicePageJson } from './list-invoices.js';
import { recordPaymentStart, setPaymentStatus } from './payment-status.js';
import { requireInvoice } from './require-invoice.js';
import {
  invoiceCountsSchema,
  invoiceDetailSchema,
  invoiceListQuerySchema,
  invoicePageSchema,
  invoiceParamsSchema,
  invoiceSummarySchema,
  paymentStatusBodySchema,
} from './schemas.js';
import { getInvoiceSummary, listInvoiceCounts } from './summary.js';

export function registerInvoiceRoutes(app: App, { db, clock }: Dependencies): void {
  app.get(
    '/companies/:companyId/invoices',
    {
      schema: {
        params: companyParamsSchema,
        querystring: invoiceListQuerySchema,
        response: { 200: invoicePageSchema },
      },
    },
    async ({ userId, params, query }, reply) => {
      await requirePermission(db, userId, params.companyId, 'read');
      const json = await getInvoicePageJson(db, clock, params.companyId, query);
      // Fastify sends a string as it is, so the response schema only documents it.
      return reply.type('application/json').send(json as never);
    },
  );

  app.get(
    '/companies/:companyId/invoice-summary',
    { schema: { params: companyParamsSchema, response: { 200: invoiceSummarySchema } } },
    async ({ userId, params }) => {
      await requirePermission(db, userId, params.companyId, 'read');
      return getInvoiceSummary(db, clock, params.companyId);
    },
  );

  app.get(
    '/invoice-counts',
    { schema: { response: { 200: z.object({ items: z.array(invoiceCountsSchema) }) } } },
    async ({ userId }) => ({ items: await listInvoiceCounts(db, clock, userId) }),
  );

  app.get(
    '/invoices/:invoiceId',
    { schema: { params: invoiceParamsSchema, response: { 200: invoiceDetailSchema } } },
    async (request) => {
      const invoice = await requireInvoice(db, request.userId, request.params.invoiceId, 'read');
      return getInvoiceDetail(db, clock, invoice, getRequestLanguage(request));
    },
  );

  app.put(
    '/invoices/:invoiceId/paid',
    { schema: { params: invoiceParamsSchema, body: paymentStatusBodySchema, response: { 200: invoiceDetailSchema } } },
    async (request) => {
      const { userId, params, body } = request;
      await setPaymentStatus(db, clock, await requireInvoice(db, userId, params.invoiceId, 'pay'), { userId, ...body });
      const storedInvoice = await requireInvoice(db, userId, params.invoiceId, 'read');
      return getInvoiceDetail(db, clock, storedInvoice, getRequestLanguage(request));
    },
  );

  app.post(
    '/invoices/:invoiceId/payment-starts',
    { schema: { params: invoiceParamsSchema, response: { 204: noContentSchema } } },
    async ({ userId, params }, reply) => {
      await recordPaymentStart(db, clock, await requireInvoice(db, userId, params.invoiceId, 'pay'), userId);
      return reply.status(204).send();
    },
  );
}

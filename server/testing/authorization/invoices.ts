import { buildInvoiceXml } from '../build-invoice-xml.js';
import { createInvoiceFromXml } from '../invoice-factories.js';
import {
  expectForMembers,
  expectForOwnersAndOperators,
  expectForUsers,
  type RouteExpectation,
  type RouteExpectations,
} from './route-expectation.js';

const INVOICE_XML = buildInvoiceXml({
  attachments: [{ fileName: 'rozpis.csv', mimeType: 'text/csv', content: 'a;b' }],
});

function prepareInvoice(body?: object): RouteExpectation['prepare'] {
  return async ({ server, company }) => {
    const invoice = await createInvoiceFromXml(server, company, INVOICE_XML);
    return { pathParameters: { invoiceId: invoice.id, index: 0 }, body };
  };
}

const readInvoice = { statuses: expectForMembers(200), prepare: prepareInvoice() };

export const invoiceRouteExpectations: RouteExpectations = {
  'GET /companies/{companyId}/invoices': { statuses: expectForMembers(200) },
  'GET /companies/{companyId}/invoice-summary': { statuses: expectForMembers(200) },
  'GET /invoice-counts': { statuses: expectForUsers(200) },
  'GET /invoices/{invoiceId}': readInvoice,
  'GET /invoices/{invoiceId}/pdf': readInvoice,
  'GET /invoices/{invoiceId}/xml': readInvoice,
  'GET /invoices/{invoiceId}/fields': readInvoice,
  'GET /invoices/{invoiceId}/attachments/{index}': readInvoice,
  'PUT /invoices/{invoiceId}/paid': {
    statuses: expectForOwnersAndOperators(200),
    prepare: prepareInvoice({ paymentStatus: 'paid' }),
  },
  'POST /invoices/{invoiceId}/payment-starts': {
    statuses: expectForOwnersAndOperators(204),
    prepare: prepareInvoice(),
  },
  'GET /companies/{companyId}/export-summary': { statuses: expectForMembers(200) },
  'GET /companies/{companyId}/export': { statuses: expectForMembers(200) },
};

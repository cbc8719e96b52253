import type { TestCompany, TestUser } from './factories.js';
import type { TestServer } from './test-server.js';

/** Returns the JSON of a GET request by the company's owner, and throws unless it succeeds. */
async function getJson(server: TestServer, company: TestCompany, url: string, headers = {}) {
  const response = await server.request(company.owner, 'GET', url, undefined, headers);
  if (response.statusCode !== 200) throw new Error(`GET ${url} answered ${response.statusCode}: ${response.body}`);
  return response.json();
}

export function getInvoicePage(server: TestServer, company: TestCompany, query = {}) {
  return getJson(server, company, `/companies/${company.id}/invoices?${new URLSearchParams(query)}`);
}

export async function listInvoiceIds(server: TestServer, company: TestCompany, query = {}): Promise<string[]> {
  const { items } = await getInvoicePage(server, company, query);
  return items.map(({ id }: { id: string }) => id);
}

export function getInvoiceSummary(server: TestServer, company: TestCompany) {
  return getJson(server, company, `/companies/${company.id}/invoice-summary`);
}

export function getInvoiceDetail(server: TestServer, company: TestCompany, invoice: { id: string }, headers = {}) {
  return getJson(server, company, `/invoices/${invoice.id}`, headers);
}

export function markInvoice(
  server: TestServer,
  user: TestUser,
  invoice: { id: string },
  paymentStatus: 'paid' | 'unpaid',
  actionAgeMs?: number,
) {
  return server.request(user, 'PUT', `/invoices/${invoice.id}/paid`, { paymentStatus, actionAgeMs });
}

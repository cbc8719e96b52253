import type { TestCompany } from './factories.js';
import { readArchive } from './read-archive.js';
import type { TestServer } from './test-server.js';

export async function downloadExport(server: TestServer, company: TestCompany, query = {}, headers = {}) {
  const url = `/companies/${company.id}/export?${new URLSearchParams(query)}`;
  return readArchive((await server.request(company.owner, 'GET', url, undefined, headers)).rawPayload);
}

export function requestExportSummary(server: TestServer, company: TestCompany, query = {}) {
  return server.request(company.owner, 'GET', `/companies/${company.id}/export-summary?${new URLSearchParams(query)}`);
}

import { eq } from 'drizzle-orm';
import { companies, participants } from '../../src/modules/companies/tables.js';
import { getEmailedCode } from '../account-factories.js';
import { createDic } from '../company-factories.js';
import type { TestCompany } from '../factories.js';
import type { TestServer } from '../test-server.js';
import {
  expectForEveryone,
  expectForMembers,
  expectForOwners,
  expectForUsers,
  type RouteExpectations,
} from './route-expectation.js';

const OFFICIAL_EMAIL = 'konatel@example.com';

function createDetails() {
  return { name: 'Kaviareň Lipka s.r.o.', ico: '52104873', dic: createDic() };
}

async function requireOwnershipProof({ server, company }: { server: TestServer; company: TestCompany }) {
  await server.db.update(companies).set({ status: 'pending_registration' }).where(eq(companies.id, company.id));
  await server.db
    .insert(participants)
    .values({ peppolId: company.peppolId, isListed: true, officialEmail: OFFICIAL_EMAIL });
  return {};
}

export const companyRouteExpectations: RouteExpectations = {
  'GET /service-info': { statuses: expectForEveryone(200) },
  'GET /companies': { statuses: expectForUsers(200) },
  'POST /companies': { statuses: expectForUsers(201), prepare: async () => ({ body: createDetails() }) },
  'GET /companies/{companyId}': { statuses: expectForMembers(200) },
  'PATCH /companies/{companyId}': {
    statuses: expectForOwners(200),
    async prepare(fixture) {
      await requireOwnershipProof(fixture);
      return { body: createDetails() };
    },
  },
  'DELETE /companies/{companyId}': { statuses: expectForOwners(204) },
  'PUT /companies/{companyId}/notifications': {
    statuses: expectForMembers(200),
    prepare: async () => ({ body: { enabled: false } }),
  },
  'POST /companies/{companyId}/registration/check': { statuses: expectForMembers(200) },
  'POST /companies/{companyId}/registration/code': { statuses: expectForOwners(200), prepare: requireOwnershipProof },
  'POST /companies/{companyId}/registration/verify': {
    statuses: expectForOwners(200),
    async prepare({ server, company }) {
      await requireOwnershipProof({ server, company });
      await server.request(company.owner, 'POST', `/companies/${company.id}/registration/code`);
      return { body: { code: getEmailedCode(server, OFFICIAL_EMAIL) } };
    },
  },
  'POST /companies/{companyId}/registration/review': { statuses: expectForOwners(200), prepare: requireOwnershipProof },
  'POST /webhooks/access-point': { statuses: expectForEveryone(401) },
};

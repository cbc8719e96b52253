import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { addMember, createCompany } from '../factories.js';
import { startTestServer } from '../test-server.js';
import { accountRouteExpectations } from './accounts.js';
import { companyRouteExpectations } from './companies.js';
import { invoiceRouteExpectations } from './invoices.js';
import { CALLER_KINDS, expectForEveryone } from './route-expectation.js';
import { walletRouteExpectations } from './wallet.js';

const server = await startTestServer();

const expectations = {
  'GET /health': { statuses: expectForEveryone(200) },
  'GET /metrics': { statuses: expectForEveryone(401) },
  ...accountRouteExpectations,
  ...companyRouteExpectations,
  ...invoiceRouteExpectations,
  ...walletRouteExpectations,
};

const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));
const routes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
);

async function createCaller(callerKind, company) {
  if (callerKind === 'anonymous') return null;
  if (callerKind === 'outsider') return (await createCompany(server)).owner;
  return addMember(server, company, callerKind);
}

it('states an expectation for exactly the routes of openapi.json', () => {
  expect(Object.keys(expectations).toSorted()).toEqual(routes.toSorted());
});

describe.each(routes.filter((route) => route in expectations))('%s', (route) => {
  const { statuses, prepare } = expectations[route];

  it.each(CALLER_KINDS.map((kind) => [statuses[kind], kind]))('answers %i to the %s caller', async (status, kind) => {
    const company = await createCompany(server);
    const caller = await createCaller(kind, company);
    const { pathParameters, query, body, headers } = (await prepare?.({ server, company, caller })) ?? {};
    const [method, pathTemplate] = route.split(' ');
    const parameters = { companyId: company.id, ...pathParameters };
    const path = pathTemplate.replaceAll(/{(\w+)}/g, (_match, name) => parameters[name]);

    const response = await server.request(caller, method, `${path}?${new URLSearchParams(query)}`, body, headers);

    expect(response.statusCode, response.body).toBe(status);
  });
});

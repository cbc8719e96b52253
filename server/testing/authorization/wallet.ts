import { createTopUp } from '../wallet-factories.js';
import {
  expectForEveryone,
  expectForMembers,
  expectForOwnersAndOperators,
  type RouteExpectation,
  type RouteExpectations,
} from './route-expectation.js';

const prepareTopUpPath: RouteExpectation['prepare'] = async ({ server, company }) => ({
  pathParameters: { topUpId: (await createTopUp(server, company)).id },
});

export const walletRouteExpectations: RouteExpectations = {
  'GET /companies/{companyId}/wallet': { statuses: expectForMembers(200) },
  'GET /companies/{companyId}/wallet/transactions': { statuses: expectForMembers(200) },
  'GET /companies/{companyId}/topups': { statuses: expectForMembers(200) },
  'POST /topups': {
    statuses: expectForOwnersAndOperators(201),
    prepare: async ({ company }) => ({ body: { companyId: company.id, amountCents: 2000 } }),
  },
  'GET /topups/{topUpId}': { statuses: expectForMembers(200), prepare: prepareTopUpPath },
  'POST /topups/{topUpId}/cancel': { statuses: expectForOwnersAndOperators(200), prepare: prepareTopUpPath },
  'POST /claims': {
    statuses: expectForOwnersAndOperators(201),
    prepare: async ({ server, company }) => ({
      body: { topUpId: (await createTopUp(server, company)).id, paidOn: '2027-01-15', amountCents: 2000 },
    }),
  },
  'POST /webhooks/bank': { statuses: expectForEveryone(401) },
};

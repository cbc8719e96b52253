import { createDevice, createEmailAddress, createInvite } from '../account-factories.js';
import { addMember } from '../factories.js';
import {
  expectForEveryone,
  expectForMembers,
  expectForOwners,
  expectForUsers,
  type RouteExpectation,
  type RouteExpectations,
} from './route-expectation.js';

function createPreparation(body: object): RouteExpectation['prepare'] {
  return async () => ({ body });
}

const prepareAddress: RouteExpectation['prepare'] = async () => ({ body: { email: createEmailAddress() } });
const prepareUnsentCode = createPreparation({ email: 'unknown@example.com', code: '123456' });

export const accountRouteExpectations: RouteExpectations = {
  'POST /auth/email/start': { statuses: expectForEveryone(200), prepare: prepareAddress },
  'POST /auth/email/verify': { statuses: expectForEveryone(400), prepare: prepareUnsentCode },
  'POST /auth/nonce': { statuses: expectForEveryone(200) },
  'POST /auth/apple': {
    statuses: expectForEveryone(401),
    prepare: createPreparation({ identityToken: 'malformed', authorizationCode: 'code', nonce: 'nonce' }),
  },
  'POST /auth/apple/callback': { statuses: expectForEveryone(303), prepare: createPreparation({ state: 'state' }) },
  'POST /auth/google': { statuses: expectForEveryone(401), prepare: createPreparation({ identityToken: 'malformed' }) },
  'POST /auth/refresh': { statuses: expectForEveryone(401), prepare: createPreparation({ refreshToken: 'unknown' }) },
  'POST /auth/sign-out': { statuses: expectForEveryone(204), prepare: createPreparation({ refreshToken: 'unknown' }) },
  'POST /webhooks/apple': { statuses: expectForEveryone(401), prepare: createPreparation({ payload: 'malformed' }) },

  'GET /me': { statuses: expectForUsers(200) },
  'PATCH /me': { statuses: expectForUsers(200), prepare: createPreparation({ language: 'sk' }) },
  // The outsider is the only owner of another company.
  'DELETE /me': { statuses: { ...expectForUsers(204), outsider: 409 } },
  'PUT /me/active-company': {
    statuses: expectForMembers(200),
    prepare: async ({ company }) => ({ body: { companyId: company.id } }),
  },
  'POST /me/emails/start': { statuses: expectForUsers(200), prepare: prepareAddress },
  'POST /me/emails/verify': { statuses: expectForUsers(400), prepare: prepareUnsentCode },
  'PUT /devices': { statuses: expectForUsers(200), prepare: createPreparation({ pushToken: 'a1b2', platform: 'ios' }) },
  // The device is another member's.
  'DELETE /devices/{deviceId}': {
    statuses: expectForUsers(404),
    prepare: async ({ server, company }) => ({
      pathParameters: { deviceId: (await createDevice(server, company.owner)).id },
    }),
  },

  'GET /companies/{companyId}/members': { statuses: expectForOwners(200) },
  'PATCH /companies/{companyId}/members/{userId}': {
    statuses: expectForOwners(200),
    prepare: async ({ server, company }) => ({
      pathParameters: { userId: (await addMember(server, company, 'processor')).id },
      body: { role: 'operator' },
    }),
  },
  'DELETE /companies/{companyId}/members/{userId}': {
    statuses: expectForOwners(204),
    prepare: async ({ server, company }) => ({
      pathParameters: { userId: (await addMember(server, company, 'processor')).id },
    }),
  },
  'GET /companies/{companyId}/invites': { statuses: expectForOwners(200) },
  'POST /companies/{companyId}/invites': {
    statuses: expectForOwners(201),
    prepare: createPreparation({ email: 'invitee@example.com', role: 'operator' }),
  },
  'DELETE /invites/{inviteId}': {
    statuses: expectForOwners(204),
    prepare: async ({ server, company }) => ({
      pathParameters: { inviteId: (await createInvite(server, company)).id },
    }),
  },
  'GET /invites': { statuses: expectForUsers(200) },
  // The invite is for another address.
  'POST /invites/accept': {
    statuses: expectForUsers(400),
    prepare: async ({ server, company }) => ({ body: { code: (await createInvite(server, company)).code } }),
  },
};

import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { DEVELOPMENT_ENVIRONMENT } from '../environment.js';
import { authorizeParticipant, type MockContext } from './context.js';
import { toMetadata } from './documents.js';
import { getFaultTarget, takeFault } from './faults.js';
import { getPage, MockError } from './protocol.js';

const TOKEN_LIFETIME_SECONDS = 900;

const tokenRequestSchema = z.object({
  client_id: z.string(),
  client_secret: z.string(),
  grant_type: z.literal('client_credentials'),
});
const listQuerySchema = z.object({ status: z.literal('RECEIVED') });
const documentParamsSchema = z.object({ documentId: z.string() });

/** Where waiting documents share a documentId, a call acts on the oldest. */
export function registerSapiRoutes(app: FastifyInstance, context: MockContext): void {
  const { state, clock, faults } = context;

  app.post('/sapi/auth/token', { config: { operation: 'token' } }, async ({ body }) => {
    const { client_id: clientId, client_secret: clientSecret } = tokenRequestSchema.parse(body);
    const { ACCESS_POINT_CLIENT_ID, ACCESS_POINT_CLIENT_SECRET } = DEVELOPMENT_ENVIRONMENT;
    if (clientId !== ACCESS_POINT_CLIENT_ID || clientSecret !== ACCESS_POINT_CLIENT_SECRET) {
      throw new MockError(401, 'client credentials are invalid');
    }
    const accessToken = randomUUID();
    context.tokenExpiries.set(accessToken, clock.now().getTime() + TOKEN_LIFETIME_SECONDS * 1000);
    return { access_token: accessToken, token_type: 'Bearer', expires_in: TOKEN_LIFETIME_SECONDS };
  });

  app.get('/sapi/document/receive', { config: { operation: 'listDocuments' } }, async (request) => {
    const inbox = state.inboxes[authorizeParticipant(context, request)] ?? [];
    listQuerySchema.parse(request.query);
    const { pageItems, nextPageToken } = getPage(inbox, request.query, ({ sequenceNumber }) => sequenceNumber);
    return { documents: pageItems.map(toMetadata), nextPageToken };
  });

  app.get('/sapi/document/receive/:documentId', { config: { operation: 'getDocument' } }, async (request) => {
    const inbox = state.inboxes[authorizeParticipant(context, request)] ?? [];
    const { documentId } = documentParamsSchema.parse(request.params);
    const document = inbox.find((candidate) => candidate.documentId === documentId);
    if (!document) throw new MockError(404, 'document does not exist');
    return { metadata: toMetadata(document), payload: document.payload, payloadFormat: 'XML' };
  });

  app.post(
    '/sapi/document/receive/:documentId/acknowledge',
    { config: { operation: 'acknowledgeDocument' } },
    async (request) => {
      const receiver = authorizeParticipant(context, request);
      const { documentId } = documentParamsSchema.parse(request.params);
      const inbox = state.inboxes[receiver] ?? [];
      const document = inbox.find((candidate) => candidate.documentId === documentId);

      if (document) {
        const acknowledgedDocument = { documentId, receiver, sender: document.sender };
        if (!takeFault(faults, ['repeated_document'], getFaultTarget(request))) {
          inbox.splice(inbox.indexOf(document), 1);
          state.acknowledgedDocuments.push(acknowledgedDocument);
        }
        await context.onAcknowledge?.(acknowledgedDocument);
      } else if (
        !state.acknowledgedDocuments.some((other) => other.receiver === receiver && other.documentId === documentId)
      ) {
        throw new MockError(404, 'document does not exist');
      }
      return { documentId, status: 'ACKNOWLEDGED', acknowledgedDateTime: clock.now() };
    },
  );
}

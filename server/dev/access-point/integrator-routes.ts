import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { DEVELOPMENT_ENVIRONMENT } from '../environment.js';
import type { MockContext } from './context.js';
import { getPage, MockError } from './protocol.js';
import type { MockParticipant } from './state.js';

const { ACCESS_POINT_INTEGRATOR_ID, ACCESS_POINT_INTEGRATOR_TOKEN, ACCESS_POINT_CLIENT_ID } = DEVELOPMENT_ENVIRONMENT;
const PATH = `/v1/integrators/${ACCESS_POINT_INTEGRATOR_ID}`;
const RECEIVING_MODE = 'SEND_AND_RECEIVE';

const activationRequestSchema = z.object({
  params: z.object({ participantId: z.string() }),
  headers: z.object({ 'idempotency-key': z.uuid() }),
  body: z.object({ mode: z.literal(RECEIVING_MODE) }),
});
const accessRequestSchema = z.object({
  participants: z.array(z.object({ participant_id: z.string(), can_send: z.boolean(), can_receive: z.boolean() })),
});

async function onRequest({ headers }: FastifyRequest): Promise<void> {
  if (headers['x-integrator-token'] !== ACCESS_POINT_INTEGRATOR_TOKEN)
    throw new MockError(401, 'X-Integrator-Token is invalid');
}

export function registerIntegratorRoutes(app: FastifyInstance, { state, clock, settings }: MockContext): void {
  const isReceiving = ({ receivingFromMs = Infinity }: MockParticipant): boolean =>
    receivingFromMs <= clock.now().getTime();

  function getParticipant(peppolId: string): MockParticipant {
    const participant = state.participants.find((candidate) => candidate.peppolId === peppolId);
    if (!participant) throw new MockError(404, `participant ${peppolId} has not selected the integrator`);
    return participant;
  }

  app.get(`${PATH}/participants`, { onRequest, config: { operation: 'listParticipants' } }, async ({ query }) => {
    const { pageItems, nextPageToken } = getPage(state.participants, query, (participant) =>
      state.participants.indexOf(participant),
    );
    const participants = pageItems.map((participant) => ({
      participant_id: participant.peppolId,
      dic: participant.dic,
      legal_name: participant.legalName,
      company_email: participant.companyEmail,
      active_contract_mode: isReceiving(participant) ? RECEIVING_MODE : undefined,
    }));
    return { participants, nextPageToken };
  });

  app.post(
    `${PATH}/participants/:participantId/activations`,
    { onRequest, config: { operation: 'activateParticipant' } },
    async (request) => {
      const { params, headers } = activationRequestSchema.parse(request);
      const participant = getParticipant(params.participantId);
      const idempotencyKey = headers['idempotency-key'];
      const earlierPeppolId = state.activations[idempotencyKey];
      if (earlierPeppolId === undefined) {
        if (isReceiving(participant)) throw new MockError(409, 'participant is already active');
        state.activations[idempotencyKey] = participant.peppolId;
        participant.receivingFromMs ??=
          settings.activationDelayMs === 0 ? 0 : clock.now().getTime() + settings.activationDelayMs;
      } else if (earlierPeppolId !== participant.peppolId) {
        throw new MockError(409, 'Idempotency-Key was used for another participant');
      }
      return {
        activation_id: idempotencyKey,
        participant_id: participant.peppolId,
        mode: RECEIVING_MODE,
        status: 'PENDING',
      };
    },
  );

  const accessPath = `${PATH}/clients/${ACCESS_POINT_CLIENT_ID}/participants`;
  app.put(accessPath, { onRequest, config: { operation: 'replaceParticipantAccess' } }, async ({ body }) => {
    const { participants } = accessRequestSchema.parse(body);
    const peppolIds = participants.filter((access) => access.can_receive).map((access) => access.participant_id);
    if (!peppolIds.map(getParticipant).every(isReceiving))
      throw new MockError(409, `every participant must be ${RECEIVING_MODE}`);
    state.accessibleIds = peppolIds;
    return { client_id: ACCESS_POINT_CLIENT_ID, status: 'APPROVED', participants };
  });
}

import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { systemClock, type Clock } from '../../src/infrastructure/time.js';
import { getPeppolId } from '../../src/modules/companies/identifiers.js';
import type { MockContext, PostWebhook } from './context.js';
import { decodePayload, findSender, toMetadata } from './documents.js';
import { injectFaults, takeFault, type Fault, type Operation } from './faults.js';
import { registerIntegratorRoutes } from './integrator-routes.js';
import { sendError } from './protocol.js';
import { registerSapiRoutes } from './sapi-routes.js';
import { createEmptyState, openState, type MockDocument, type MockState } from './state.js';
import { deliverWebhook, postToLoopback, registerWebhookRoutes } from './webhooks.js';

interface MockAccessPointOptions {
  /** The server's clock, since tokens expire and webhooks carry a timestamp. */
  clock?: Clock;
  stateFilePath?: string;
  postWebhook?: PostWebhook;
  /** Awaited before each acknowledgement is answered. */
  onAcknowledge?: MockContext['onAcknowledge'];
}

export interface OutgoingDocument {
  receiver: string;
  /** Bytes are decoded by their byte order mark or XML declaration. */
  body: Uint8Array | string;
  /** Repeating one with the same body redelivers the document. */
  documentId?: string;
  /** By default the envelope's sender, or the supplier's endpoint. */
  sender?: string;
}

export interface MockAccessPoint {
  /** The settings that point the server at this mock. */
  environment: { ACCESS_POINT_SAPI_URL: string; ACCESS_POINT_GATEWAY_URL: string };
  state: MockState;
  settings: MockContext['settings'];
  traffic: { requestCounts: Partial<Record<Operation, number>>; fillerByteCount: number };
  /** The company selects this service on the tax portal. Returns its Peppol ID. */
  selectProvider(company: { dic: string; legalName: string; companyEmail?: string }): string;
  removeParticipant(peppolId: string): void;
  /** Resolves to the documentId once the webhook is answered. A receiver that is not active yet gets it later. */
  sendDocument(document: OutgoingDocument): Promise<string>;
  countWaitingDocuments(): number;
  /** Returns a copy of `fault`, whose count decreases with each occurrence. */
  addFault(fault: Fault): Fault;
  clearFaults(): void;
  revokeTokens(): void;
  /** Forgets every participant and document. */
  reset(): void;
  stop(): Promise<void>;
}

function addToInbox(
  { state, clock }: MockContext,
  { receiver, body, documentId = randomUUID(), sender }: OutgoingDocument,
): MockDocument {
  const payload = decodePayload(body);
  const delivery = { documentId, receiver, payload, sender: sender ?? findSender(payload) };
  const inbox = (state.inboxes[receiver] ??= []);
  const waitingCopy = inbox.find(
    (other) => other.documentId === documentId && other.sender === delivery.sender && other.payload === payload,
  );
  if (waitingCopy) return waitingCopy;

  const document = { ...delivery, sequenceNumber: ++state.lastSequenceNumber, createdAt: clock.now().toISOString() };
  inbox.push(document);
  return document;
}

/** Starts a provider with SAPI-SK and DataHosting's Integrator API on a free loopback port. */
export async function startMockAccessPoint(options: MockAccessPointOptions = {}): Promise<MockAccessPoint> {
  const { clock = systemClock, postWebhook = postToLoopback, onAcknowledge } = options;
  const { state, save } = openState(options.stateFilePath);
  const faults: Fault[] = [];
  const settings = { activationDelayMs: 0 };
  const context: MockContext = { state, clock, faults, settings, postWebhook, onAcknowledge, tokenExpiries: new Map() };
  const traffic: MockAccessPoint['traffic'] = { requestCounts: {}, fillerByteCount: 0 };

  const app = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 4096 } });
  app.setErrorHandler(sendError);
  app.addHook('onRequest', async ({ routeOptions: { config } }) => {
    if (config.operation) traffic.requestCounts[config.operation] = (traffic.requestCounts[config.operation] ?? 0) + 1;
  });
  app.addHook('onResponse', async ({ method }) => {
    if (method !== 'GET') save();
  });
  injectFaults(app, faults, (byteCount) => (traffic.fillerByteCount += byteCount));
  registerSapiRoutes(app, context);
  registerIntegratorRoutes(app, context);
  registerWebhookRoutes(app, context);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    environment: { ACCESS_POINT_SAPI_URL: `${url}/sapi`, ACCESS_POINT_GATEWAY_URL: `${url}/v1` },
    state,
    settings,
    traffic,
    selectProvider({ dic, legalName, companyEmail }) {
      const peppolId = getPeppolId(dic);
      const participant = state.participants.find((candidate) => candidate.peppolId === peppolId);
      if (participant) Object.assign(participant, { legalName, companyEmail });
      else state.participants.push({ peppolId, dic, legalName, companyEmail });
      save();
      return peppolId;
    },
    removeParticipant(peppolId) {
      state.participants = state.participants.filter((participant) => participant.peppolId !== peppolId);
      state.accessibleIds = state.accessibleIds.filter((id) => id !== peppolId);
      state.webhooks = state.webhooks.filter((webhook) => webhook.peppolId !== peppolId);
      save();
    },
    async sendDocument(outgoingDocument) {
      const document = addToInbox(context, outgoingDocument);
      const { documentId, receiver } = document;
      save();
      const event = 'inbox_document.received';
      for (const webhook of state.webhooks.filter(
        ({ peppolId, events }) => peppolId === receiver && events.includes(event),
      )) {
        if (!takeFault(faults, ['dropped_webhook'], { documentId }))
          await deliverWebhook(context, webhook, event, toMetadata(document));
      }
      return documentId;
    },
    countWaitingDocuments: () => Object.values(state.inboxes).reduce((count, inbox) => count + inbox.length, 0),
    addFault(fault) {
      const activeFault = { ...fault };
      faults.push(activeFault);
      return activeFault;
    },
    clearFaults: () => void faults.splice(0),
    revokeTokens: () => context.tokenExpiries.clear(),
    reset() {
      Object.assign(state, createEmptyState());
      save();
    },
    async stop() {
      await app.close();
      save.flush();
    },
  };
}

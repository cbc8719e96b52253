import { Readable } from 'node:stream';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { MockError } from './protocol.js';

const OVERSIZED_RESPONSE_BYTES = 500 * 1024 * 1024;
const CHUNK = Buffer.alloc(1024 * 1024, ' ');

export type Operation =
  | 'token'
  | 'listDocuments'
  | 'getDocument'
  | 'acknowledgeDocument'
  | 'listParticipants'
  | 'activateParticipant'
  | 'replaceParticipantAccess'
  | 'listWebhooks'
  | 'createWebhook'
  | 'deleteWebhook';

/** The request is not processed. endless_response has no Content-Length; oversized_response declares 500 MB. */
const REQUEST_FAULT_TYPES = [
  'timeout',
  'rate_limit',
  'server_error',
  'endless_response',
  'oversized_response',
] as const;

export interface Fault {
  /**
   * lost_response processes the request and closes the connection. repeated_document accepts an acknowledgement and
   * lists the document again. dropped_webhook sends no webhook for a document.
   */
  type: (typeof REQUEST_FAULT_TYPES)[number] | 'lost_response' | 'repeated_document' | 'dropped_webhook';
  /** Any operation by default. */
  operation?: Operation;
  documentId?: string;
  /** How many times the fault occurs; unlimited by default. */
  count?: number;
  /** 1 by default. */
  probability?: number;
  /** For rate_limit: the Retry-After header, "1" by default. */
  retryAfter?: string;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    operation?: Operation;
  }
}

type FaultTarget = Pick<Fault, 'operation' | 'documentId'>;

/** Returns the first fault of `types` that occurs for `target`, and counts the occurrence. */
export function takeFault(faults: Fault[], types: readonly Fault['type'][], target: FaultTarget): Fault | undefined {
  const fault = faults.find(
    ({ type, operation = target.operation, documentId = target.documentId, count, probability = 1 }) =>
      types.includes(type) &&
      operation === target.operation &&
      documentId === target.documentId &&
      count !== 0 &&
      Math.random() < probability,
  );
  if (fault?.count) fault.count--;
  return fault;
}

export function getFaultTarget({ routeOptions, params }: FastifyRequest): FaultTarget {
  return { operation: routeOptions.config.operation, documentId: (params as FaultTarget | undefined)?.documentId };
}

function sendFiller(reply: FastifyReply, totalBytes: number, onChunk: (byteCount: number) => void): FastifyReply {
  function* generateChunks(): Generator<Buffer> {
    for (let sentBytes = 0; sentBytes < totalBytes; sentBytes += CHUNK.length) {
      onChunk(CHUNK.length);
      yield CHUNK;
    }
  }
  if (totalBytes < Infinity) reply.header('content-length', totalBytes);
  return reply.type('application/json').send(Readable.from(generateChunks(), { objectMode: false }));
}

export function injectFaults(app: FastifyInstance, faults: Fault[], onFillerSent: (byteCount: number) => void): void {
  app.addHook('preHandler', async (request, reply) => {
    const fault = takeFault(faults, REQUEST_FAULT_TYPES, getFaultTarget(request));
    switch (fault?.type) {
      case 'timeout':
        return reply.hijack();
      case 'rate_limit':
        reply.header('retry-after', fault.retryAfter ?? '1');
        throw new MockError(429, 'request limit exceeded');
      case 'server_error':
        throw new MockError(500, 'injected fault');
      case 'endless_response':
        return sendFiller(reply, Infinity, onFillerSent);
      case 'oversized_response':
        return sendFiller(reply, OVERSIZED_RESPONSE_BYTES, onFillerSent);
    }
  });
  app.addHook('onSend', async (request) => {
    if (takeFault(faults, ['lost_response'], getFaultTarget(request))) request.socket.destroy();
  });
}

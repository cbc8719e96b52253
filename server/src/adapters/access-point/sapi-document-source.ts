import type { Logger } from 'pino';
import { z } from 'zod';
import type { Metrics } from '../../infrastructure/metrics.js';
import type { DocumentSource } from './access-point.js';
import { parseResponse } from './http-client.js';
import { identifierSchema, participantIdSchema } from './participant-id.js';
import type { SendAsParticipant } from './sapi-session.js';

const PAGE_SIZE = 100;

const documentPageSchema = z.object({ documents: z.array(z.unknown()), nextPageToken: z.string().nullish() });

const metadataSchema = z.object({
  documentId: identifierSchema,
  senderParticipantId: participantIdSchema,
  receiverParticipantId: participantIdSchema,
  creationDateTime: z.string().pipe(z.coerce.date()).nullable().catch(null),
});

function getDocumentPath(documentId: string): string {
  return `/document/receive/${encodeURIComponent(documentId)}`;
}

export function createSapiDocumentSource(
  baseUrl: string,
  send: SendAsParticipant,
  logger: Logger,
  metrics: Metrics,
): DocumentSource {
  return {
    async *listDocuments(peppolId) {
      let pageToken: string | undefined;
      do {
        const query = { status: 'RECEIVED', limit: PAGE_SIZE, pageToken };
        const response = await send(peppolId, { method: 'GET', baseUrl, path: '/document/receive', query });
        const page = parseResponse(documentPageSchema, response);
        for (const entry of page.documents) {
          const { data } = metadataSchema.safeParse(entry);
          if (data?.receiverParticipantId === peppolId) {
            yield {
              documentId: data.documentId,
              senderPeppolId: data.senderParticipantId,
              createdAt: data.creationDateTime,
            };
          } else {
            metrics.skippedDocumentCount.inc();
            logger.error({ peppolId }, 'access point listed a document with invalid metadata or another receiver');
          }
        }
        pageToken = page.nextPageToken ?? undefined;
      } while (pageToken);
    },
    fetchDocument: (peppolId, documentId) =>
      send(peppolId, { method: 'GET', baseUrl, path: getDocumentPath(documentId), isDownload: true }),
    async acknowledgeDocument(peppolId, documentId) {
      await send(peppolId, { method: 'POST', baseUrl, path: `${getDocumentPath(documentId)}/acknowledge` });
    },
  };
}

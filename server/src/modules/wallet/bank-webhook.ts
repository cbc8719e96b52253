import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { z } from 'zod';
import { MalformedStatementError } from '../../adapters/bank/bank-statement.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../infrastructure/http/api-error.js';
import type { App } from '../../infrastructure/http/app.js';
import { importStatement, MAX_STATEMENT_BYTES } from './import-statement.js';

const importResultSchema = z.object({
  creditedCount: z.int(),
  claimedCount: z.int(),
  repeatedCount: z.int(),
  ignoredCount: z.int(),
});

function toApiError(error: unknown): unknown {
  if (error instanceof WebhookVerificationError) {
    return new ApiError(401, 'invalid_signature', error.message, { detail: error.message });
  }
  if (error instanceof MalformedStatementError) {
    return new ApiError(400, 'malformed_statement', 'bank statement is malformed', { detail: error.message });
  }
  return error;
}

export function registerBankWebhook(app: App, dependencies: Dependencies): void {
  const verifier = new Webhook(dependencies.config.BANK_WEBHOOK_SECRET);
  const schema = {
    description: 'The body is a camt.052, .053 or .054 message, signed as the Standard Webhooks specification says.',
    response: { 200: importResultSchema },
  };

  app.post('/webhooks/bank', { schema, bodyLimit: MAX_STATEMENT_BYTES }, async ({ body, headers }) => {
    const statement = (body as Buffer | undefined) ?? Buffer.alloc(0);
    try {
      verifier.verify(statement, headers as Record<string, string>, { jsonParse: false });
      return await importStatement(dependencies, statement);
    } catch (error) {
      throw toApiError(error);
    }
  });
}

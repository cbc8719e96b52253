import { buildCamtEntry, buildCamtMessage, createSignedHeaders, type BankCredit } from '../dev/mock-bank.js';
import type { CamtMessageType } from '../src/infrastructure/config/bank-settings.js';
import type { TopUp } from '../src/modules/wallet/schemas.js';
import type { TestCompany } from './factories.js';
import type { TestServer } from './test-server.js';

export async function createTopUp(server: TestServer, company: TestCompany, amountCents = 2000): Promise<TopUp> {
  return (await server.request(company.owner, 'POST', '/topups', { companyId: company.id, amountCents })).json();
}

export function postStatement(server: TestServer, statement: string) {
  return server.request(null, 'POST', '/webhooks/bank', statement, createSignedHeaders(statement));
}

export function postBankCredit(server: TestServer, credit: BankCredit, messageType?: CamtMessageType) {
  return postStatement(server, buildCamtMessage([buildCamtEntry(credit)], messageType));
}

/** Credits `amountCents` through a top-up and the bank webhook. */
export async function fundWallet(server: TestServer, company: TestCompany, amountCents: number): Promise<void> {
  const { variableSymbol } = await createTopUp(server, company);
  await postBankCredit(server, { variableSymbol, amountCents });
}

export async function getWalletBalanceCents(server: TestServer, company: TestCompany): Promise<number> {
  return (await server.request(company.owner, 'GET', `/companies/${company.id}/wallet`)).json().balanceCents;
}

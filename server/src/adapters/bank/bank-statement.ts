import type { CamtMessageType } from '../../infrastructure/config/bank-settings.js';

/** One booked, incoming payment in euros, or the reversal of a payment. */
export interface BankPayment {
  /** The bank's AcctSvcrRef, followed by "#" and the payment's index among those of its entry that share it. */
  reference: string | null;
  amountCents: number;
  variableSymbol: string | null;
  bookedOn: string | null;
  isReversal: boolean;
}

export interface BankStatement {
  messageType: CamtMessageType;
  payments: BankPayment[];
  /** Debits, pending and zero entries, and entries in another currency or on another account. */
  ignoredEntryCount: number;
}

export class MalformedStatementError extends Error {}

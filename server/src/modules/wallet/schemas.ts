import { z } from 'zod';
import { claimStatusEnum, topUpStatusEnum, transactionTypeEnum } from './tables.js';

const MIN_TOP_UP_CENTS = 1_000;
const MAX_TOP_UP_CENTS = 100_000;
const MAX_CLAIM_CENTS = 100_000_000;

export const walletSchema = z
  .object({
    balanceCents: z.int(),
    feeCents: z.int(),
    isBalanceLow: z.boolean(),
    coveredInvoiceCount: z.int().nullable().describe('Null when the fee is zero'),
    unchargedCount: z.int(),
  })
  .meta({ id: 'Wallet' });

const walletTransactionSchema = z
  .object({
    id: z.uuid(),
    companyId: z.uuid(),
    type: z.enum(transactionTypeEnum.enumValues),
    amountCents: z.int(),
    invoiceId: z.uuid().nullable(),
    topUpId: z.uuid().nullable(),
    supplierName: z.string().nullable(),
    invoiceNumber: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'WalletTransaction' });

export const walletTransactionPageSchema = z
  .object({ items: z.array(walletTransactionSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'WalletTransactionPage' });

export const claimSchema = z
  .object({
    id: z.uuid(),
    topUpId: z.uuid().nullable(),
    paidOn: z.iso.date(),
    amountCents: z.int(),
    status: z.enum(claimStatusEnum.enumValues),
    createdAt: z.date(),
  })
  .meta({ id: 'Claim' });

const topUpSummarySchema = z
  .object({
    id: z.uuid(),
    companyId: z.uuid(),
    amountCents: z.int(),
    variableSymbol: z.string(),
    status: z.enum(topUpStatusEnum.enumValues),
    creditedCents: z.int().describe('The sum that arrived, which can differ from amountCents'),
    createdAt: z.date(),
    creditedAt: z.date().nullable(),
    expiresAt: z.date(),
    claim: claimSchema.nullable(),
  })
  .meta({ id: 'TopUpSummary' });

export const topUpSchema = topUpSummarySchema
  .extend({ payeeName: z.string(), iban: z.string(), payBySquare: z.string() })
  .meta({ id: 'TopUp' });

export const topUpPageSchema = z
  .object({ items: z.array(topUpSummarySchema), nextCursor: z.string().nullable() })
  .meta({ id: 'TopUpPage' });

export const topUpParamsSchema = z.object({ topUpId: z.uuid() });

export const newTopUpSchema = z.object({
  companyId: z.uuid(),
  amountCents: z.int('invalid_top_up_amount').min(MIN_TOP_UP_CENTS).max(MAX_TOP_UP_CENTS).multipleOf(100),
});

export const newClaimSchema = z.object({
  topUpId: z.uuid(),
  paidOn: z.iso.date('invalid_payment_date').refine((date) => date >= '2000', 'invalid_payment_date'),
  amountCents: z.int('invalid_claim_amount').min(1).max(MAX_CLAIM_CENTS),
});

export type Wallet = z.infer<typeof walletSchema>;
export type WalletTransaction = z.infer<typeof walletTransactionSchema>;
export type TopUpSummary = z.infer<typeof topUpSummarySchema>;
export type TopUp = z.infer<typeof topUpSchema>;
export type NewTopUp = z.infer<typeof newTopUpSchema>;
export type NewClaim = z.infer<typeof newClaimSchema>;

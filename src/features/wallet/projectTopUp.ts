import type { Schemas } from '../../shared/api/schemas';

interface TopUpProjection {
  chargedInvoiceCount: number;
  balanceCents: number;
  /** Null when the fee is zero. */
  coveredInvoiceCount: number | null;
}

/** Returns the state of wallet after amountCents is credited and the waiting invoices are charged. */
export function projectTopUp(wallet: Schemas['Wallet'], amountCents: number): TopUpProjection {
  const { feeCents, unchargedCount } = wallet;
  const availableCents = wallet.balanceCents + amountCents;
  const affordableCount = Math.floor(availableCents / feeCents);
  const chargedInvoiceCount = Math.min(unchargedCount, affordableCount);

  return {
    chargedInvoiceCount,
    balanceCents: availableCents - chargedInvoiceCount * feeCents,
    coveredInvoiceCount: feeCents === 0 ? null : affordableCount - chargedInvoiceCount,
  };
}

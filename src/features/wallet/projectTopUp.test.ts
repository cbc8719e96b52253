import fc from 'fast-check';
import { createWallet } from '../../testing/factories';
import { projectTopUp } from './projectTopUp';

it('deducts the fees of the waiting invoices', () => {
  const wallet = createWallet({ balanceCents: 5, feeCents: 10, unchargedCount: 3 });

  expect(projectTopUp(wallet, 2000)).toEqual({ chargedInvoiceCount: 3, balanceCents: 1975, coveredInvoiceCount: 197 });
});

it('gives no covered count when the fee is zero', () => {
  const wallet = createWallet({ balanceCents: 0, feeCents: 0 });

  expect(projectTopUp(wallet, 1000)).toEqual({ chargedInvoiceCount: 0, balanceCents: 1000, coveredInvoiceCount: null });
});

it('never overdraws, and leaves no invoice waiting that the balance covers', () => {
  const walletValues = fc.record({
    balanceCents: fc.nat(5_000),
    feeCents: fc.integer({ min: 1, max: 500 }),
    unchargedCount: fc.nat(500),
  });

  fc.assert(
    fc.property(walletValues, fc.integer({ min: 1_000, max: 100_000 }), (values, amountCents) => {
      const { balanceCents, chargedInvoiceCount } = projectTopUp(createWallet(values), amountCents);
      return balanceCents >= 0 && (chargedInvoiceCount === values.unchargedCount || balanceCents < values.feeCents);
    }),
    { seed: 1 },
  );
});

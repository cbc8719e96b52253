import { pressButton, renderInvoiceDetail } from '../testing/invoiceSteps';
import { phone } from '../testing/phone';

describe('Acceptance check 6: Pay', () => {
  it('opens a PayMe link with the exact IBAN, amount and variable symbol', async () => {
    await renderInvoiceDetail({
      iban: 'SK8999990000002946118305',
      payableCents: 124_050,
      variableSymbol: '0020270014',
    });

    await pressButton(/^Pay 1/);

    expect(phone.offeredBankLinks).toEqual([
      expect.stringContaining('https://payme.sk/?V=1&IBAN=SK8999990000002946118305&AM=1240.50&CC=EUR&VS=0020270014&'),
    ]);
  });
});

import Share from 'react-native-share';
import { pressButton, renderInvoiceDetail } from '../testing/invoiceSteps';
import { phone } from '../testing/phone';

describe('Acceptance check 7: Share', () => {
  it('offers the PDF and the XML in one share sheet', async () => {
    await renderInvoiceDetail({ number: 'FV/2027/01', fileBaseName: 'FV-2027-01' });

    await pressButton('Share');

    expect(Share.open).toHaveBeenCalledTimes(1);
    const { urls } = jest.mocked(Share.open).mock.calls[0][0];
    expect(urls.map((url) => [url.split('/').at(-1), phone.files.get(url)])).toEqual([
      ['FV-2027-01.pdf', '%PDF'],
      ['FV-2027-01.xml', '<Invoice/>'],
    ]);
  });
});

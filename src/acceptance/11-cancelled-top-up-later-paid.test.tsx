import { screen } from '@testing-library/react-native';
import { pressControl } from '../testing/companySteps';
import { createWallet } from '../testing/factories';
import { receivePush } from '../testing/phoneEvents';
import { createTopUp } from '../testing/walletFactories';
import { creditTopUp, renderWallet } from '../testing/walletSteps';

describe('Acceptance check 11: Cancelled top-up later paid', () => {
  it('shows the credit and the new balance when its push arrives', async () => {
    const state = await renderWallet({ wallet: createWallet({ balanceCents: 150 }), topUps: [createTopUp()] });
    await pressControl(/Waiting for payment/);
    await pressControl('Cancel');
    await pressControl('Cancel top-up');
    await screen.findByRole('heading', { name: 'Cancelled' });

    creditTopUp(state, 2000);
    await receivePush({ type: 'top_up_credited', companyId: 'company-1', topUpId: 'top-up-1' });

    expect(await screen.findByRole('heading', { name: 'Credited' })).toBeOnTheScreen();
    await pressControl('Done');
    expect(await screen.findByText('21,50 €')).toBeOnTheScreen();
  });
});

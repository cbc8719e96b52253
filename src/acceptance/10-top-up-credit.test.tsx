import { screen } from '@testing-library/react-native';
import { pressControl } from '../testing/companySteps';
import { createWallet } from '../testing/factories';
import { advanceTime } from '../testing/phoneEvents';
import { creditTopUp, renderWallet } from '../testing/walletSteps';

describe('Acceptance check 10: Top-up credit', () => {
  it('shows the top-up as credited and raises the balance by 20 €', async () => {
    const state = await renderWallet({ wallet: createWallet({ balanceCents: 150 }) });
    await pressControl('Top up');
    await pressControl('20 €', 'radio');
    await pressControl('Continue to payment');

    creditTopUp(state, state.topUps[0].amountCents);
    await advanceTime(3_100);

    expect(await screen.findByRole('heading', { name: 'Credited' })).toBeOnTheScreen();
    await pressControl('Done');
    expect(await screen.findByText('21,50 €')).toBeOnTheScreen();
  });
});

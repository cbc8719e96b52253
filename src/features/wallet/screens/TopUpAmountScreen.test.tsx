import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../testing/controlSteps';
import { createWallet } from '../../../testing/factories';
import { failConnection, fakeApi } from '../../../testing/fakeApi';
import { advanceTime } from '../../../testing/phoneEvents';
import { createTopUp } from '../../../testing/walletFactories';
import { renderWallet } from '../../../testing/walletSteps';

async function renderAmountStep(overrides?: Parameters<typeof renderWallet>[0]) {
  await renderWallet(overrides);
  await pressControl('Top up');
}

function getIdempotencyKeys() {
  return fakeApi.getRequests('POST /topups').map(({ headers }) => headers['Idempotency-Key']);
}

it('creates a top-up of the selected preset', async () => {
  await renderAmountStep();

  await pressControl('50 €', 'radio');
  await pressControl('Continue to payment');

  expect(fakeApi.getRequests('POST /topups')).toMatchObject([{ body: { companyId: 'company-1', amountCents: 5000 } }]);
});

it('shows a message for cents and sends nothing', async () => {
  await renderAmountStep();

  await fillField('Amount', '20,50');
  await pressControl('Continue to payment');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter whole euros, without cents.');
  expect(fakeApi.getRequests('POST /topups')).toEqual([]);
});

it('previews the balance after the fees of the waiting invoices', async () => {
  await renderAmountStep({ wallet: createWallet({ balanceCents: 0, feeCents: 10, unchargedCount: 3 }) });

  await fillField('Amount', '30');

  expect(screen.getByText('29,70 €')).toBeOnTheScreen();
});

it('lists an awaiting top-up, so that the user does not pay twice', async () => {
  await renderAmountStep({ topUps: [createTopUp()] });

  expect(screen.getByRole('heading', { name: 'Already started' })).toBeOnTheScreen();
});

it('sends one Idempotency-Key for a double tap', async () => {
  await renderAmountStep();
  const button = screen.getByRole('button', { name: 'Continue to payment' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(50);

  expect([...new Set(getIdempotencyKeys())]).toEqual([expect.any(String)]);
});

it('repeats the Idempotency-Key for a retry and changes it with the amount', async () => {
  await renderAmountStep();
  fakeApi.setRoute('POST /topups', failConnection);

  await pressControl('Continue to payment');
  await pressControl('Continue to payment');
  await pressControl('50 €', 'radio');
  await pressControl('Continue to payment');

  const [firstKey, retryKey, otherAmountKey] = getIdempotencyKeys();
  expect(retryKey).toBe(firstKey);
  expect(otherAmountKey).not.toBe(firstKey);
});

it('uses a new Idempotency-Key for a later top-up of the same amount', async () => {
  await renderAmountStep();
  await pressControl('Continue to payment');
  await pressControl('Back');

  await pressControl('Top up');
  await pressControl('Continue to payment');

  expect(new Set(getIdempotencyKeys()).size).toBe(2);
});

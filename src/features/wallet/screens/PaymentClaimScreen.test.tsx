import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../testing/controlSteps';
import { createErrorReply, fakeApi } from '../../../testing/fakeApi';
import { createClaim, createTopUp } from '../../../testing/walletFactories';
import { pickDate, renderAwaitingTopUp, renderWallet } from '../../../testing/walletSteps';

async function renderClaimForm() {
  await renderAwaitingTopUp({ createdAt: '2027-01-07T10:00:00.000Z' });
  await pressControl('Resolve a sent payment');
}

it('reports the entered date and amount', async () => {
  await renderClaimForm();

  await pickDate('Payment date', '2027-01-08');
  await fillField('Amount sent', '20,50');
  await pressControl('Report payment');

  expect(fakeApi.getRequests('POST /claims').map(({ body }) => body)).toEqual([
    { topUpId: 'top-up-1', paidOn: '2027-01-08', amountCents: 2050 },
  ]);
  expect(await screen.findByText(/Reported: 20,50\s€, sent on 8 Jan 2027/)).toBeOnTheScreen();
});

it('no longer offers to pay an awaiting top-up whose payment is reported', async () => {
  await renderClaimForm();

  await pressControl('Report payment');

  expect(await screen.findByText('Looking for your payment')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open bank app' })).toBeNull();
});

it.each([
  ['cancelled', /Cancelled/],
  ['expired', /Expired/],
])('reports a payment for a top-up with status %s', async (status, rowName) => {
  await renderWallet({ topUps: [createTopUp({ status })] });
  await pressControl(/Top-up history/);
  await pressControl(rowName);

  await pressControl('Resolve a sent payment');
  await pressControl('Report payment');

  expect(await screen.findByText('Looking for your payment')).toBeOnTheScreen();
});

it('lists an open claim on the Wallet, however old its top-up is', async () => {
  await renderWallet({
    topUps: [createTopUp({ status: 'expired', createdAt: '2026-10-01T10:00:00.000Z', claim: createClaim() })],
  });

  expect(screen.getByRole('button', { name: /Looking for your payment/ })).toBeOnTheScreen();
});

it("shows the server's field error and keeps the input", async () => {
  await renderClaimForm();
  const fieldErrors = { paidOn: 'The date cannot be in the future.' };
  fakeApi.setRoute('POST /claims', createErrorReply(400, 'invalid_payment_date', { fieldErrors }));

  await fillField('Amount sent', '19');
  await pressControl('Report payment');

  expect(screen.getByRole('alert')).toHaveTextContent(fieldErrors.paidOn);
  expect(screen.getByLabelText('Amount sent')).toHaveDisplayValue('19');
});

it('asks before discarding typed input', async () => {
  await renderClaimForm();
  await fillField('Amount sent', '19');

  await pressControl('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { fillField, pressControl } from '../../../testing/controlSteps';
import { createErrorReply, failConnection, fakeApi } from '../../../testing/fakeApi';
import { renderSignedInApp } from '../../../testing/renderApp';

beforeEach(async () => {
  await renderSignedInApp({ companies: [] });
  await pressControl('Add company');
  await fillField('Company name', 'Kaviareň Lipka s.r.o.');
  await fillField('IČO', '31333532');
  await fillField('DIČ', '2120000014');
});

it('states the fee', () => {
  expect(screen.getByText('0,10 € per received invoice')).toBeOnTheScreen();
});

it('only warns about a failed checksum', async () => {
  await fillField('IČO', '12345678');

  expect(screen.getByText(/This IČO may have a typo/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save company' })).toBeEnabled();
});

it('rejects a Peppol ID that does not match the DIČ', async () => {
  await fillField('Peppol ID', '0245:2023917465');

  expect(screen.getByText('The digits after 0245: must be the same as the DIČ.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save company' })).toBeDisabled();
});

it('shows a field error of the server under its field', async () => {
  fakeApi.setRoute('POST /companies', createErrorReply(409, 'duplicate', { fieldErrors: { dic: 'Already added.' } }));

  await pressControl('Save company');

  expect(screen.getByRole('alert', { name: 'Already added.' })).toBeOnTheScreen();
});

it('keeps the input when the server is unreachable', async () => {
  fakeApi.setRoute('POST /companies', failConnection);

  await pressControl('Save company');

  expect(screen.getByText(/No connection to the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Kaviareň Lipka s.r.o.');
});

it('asks before it discards the input', async () => {
  await pressControl('Back');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Kaviareň Lipka s.r.o.');
});

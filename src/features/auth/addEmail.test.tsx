import { fireEvent, screen } from '@testing-library/react-native';
import { createUser } from '../../testing/factories';
import { createErrorReply, fakeApi } from '../../testing/fakeApi';
import { pressAndroidBackButton } from '../../testing/phoneEvents';
import { renderSignedInApp } from '../../testing/renderApp';
import { enterCode, submitEmail } from '../../testing/signInSteps';

const RELAY_EMAIL = 'x7k2@privaterelay.appleid.com';
const RELAY_USER = createUser({
  email: RELAY_EMAIL,
  emails: [RELAY_EMAIL],
  hasRelayEmail: true,
  authProvider: 'apple',
});

beforeEach(async () => {
  fakeApi.setRoute('POST /me/emails/start', { resendAfterSeconds: 30 });
  await renderSignedInApp({ user: RELAY_USER });
  fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  fireEvent.press(await screen.findByText('Add your work email'));
  await submitEmail('jana@lipka.sk');
});

it('shows the verified address in Settings', async () => {
  fakeApi.setRoute('POST /me/emails/verify', { ...RELAY_USER, emails: [RELAY_EMAIL, 'jana@lipka.sk'] });

  await enterCode('123456');

  expect(await screen.findByText('Also verified: jana@lipka.sk')).toBeOnTheScreen();
});

it('explains that the address belongs to another account', async () => {
  fakeApi.setRoute('POST /me/emails/verify', createErrorReply(409, 'email_in_use', { message: 'Already in use.' }));

  await enterCode('123456');

  expect(screen.getByText('Already in use.')).toBeOnTheScreen();
});

it('keeps the typed address when the user goes back from the code', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('jana@lipka.sk');
});

it('returns from the code to the address on the Android back button', async () => {
  await pressAndroidBackButton();

  expect(screen.queryByLabelText('6-digit code')).toBeNull();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('jana@lipka.sk');
});

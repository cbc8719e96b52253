import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { fireEvent, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createTokenPair } from '../../testing/factories';
import { createErrorReply, fakeApi } from '../../testing/fakeApi';
import { advanceTime } from '../../testing/phoneEvents';
import { renderApp, serveAccount } from '../../testing/renderApp';
import { enterCode } from '../../testing/signInSteps';

const PROVIDER_FAILED_TEXT = 'Sign-in did not finish. Try again, or continue with email.';

async function continueWith(provider) {
  fireEvent.press(screen.getByRole('button', { name: `Continue with ${provider}` }));
  await advanceTime(1);
}

beforeEach(async () => {
  serveAccount();
  await renderApp();
});

it("signs in with Apple's token, authorization code and the server's nonce", async () => {
  jest.mocked(openAuthSessionAsync).mockImplementationOnce(async (url) => ({
    type: 'success',
    url: `prijato://auth/apple?id_token=apple-token&code=apple-code&state=${new URL(url).searchParams.get('state')}`,
  }));
  fakeApi.setRoute('POST /auth/nonce', { nonce: 'nonce-1' });
  fakeApi.setRoute('POST /auth/apple', createTokenPair());

  await continueWith('Apple');

  expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /auth/apple')[0].body).toEqual({
    identityToken: 'apple-token',
    authorizationCode: 'apple-code',
    nonce: 'nonce-1',
  });
});

it("signs in with Google's token", async () => {
  fakeApi.setRoute('POST /auth/google', createTokenPair());

  await continueWith('Google');

  expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /auth/google')[0].body).toEqual({ identityToken: 'google-token' });
});

it('repeats the call with an emailed code when the server requires one', async () => {
  fakeApi.setRoute('POST /auth/google', ({ body }) =>
    body.emailCode === '123456' ? createTokenPair() : createErrorReply(409, 'email_code_required'),
  );
  await continueWith('Google');

  await enterCode('123456');

  expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
});

it("shows no error when the user cancels the provider's dialog", async () => {
  jest.mocked(GoogleSignin.signIn).mockResolvedValueOnce({ type: 'cancelled', data: null });

  await continueWith('Google');

  expect(screen.queryByText(PROVIDER_FAILED_TEXT)).toBeNull();
  expect(fakeApi.getRequests('POST /auth/google')).toEqual([]);
});

it('suggests email when the provider fails', async () => {
  jest.mocked(GoogleSignin.hasPlayServices).mockRejectedValueOnce(new Error('Play services are missing'));

  await continueWith('Google');

  expect(await screen.findByText(PROVIDER_FAILED_TEXT)).toBeOnTheScreen();
});

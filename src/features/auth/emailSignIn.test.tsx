import { fireEvent, screen } from '@testing-library/react-native';
import { createTokenPair } from '../../testing/factories';
import { createErrorReply, failConnection, fakeApi } from '../../testing/fakeApi';
import { advanceTime } from '../../testing/phoneEvents';
import { renderApp, serveAccount } from '../../testing/renderApp';
import { enterCode, requestEmailCode } from '../../testing/signInSteps';

const START_ROUTE = 'POST /auth/email/start';
const VERIFY_ROUTE = 'POST /auth/email/verify';

beforeEach(async () => {
  serveAccount();
  fakeApi.setRoute(START_ROUTE, { resendAfterSeconds: 30 });
  fakeApi.setRoute(VERIFY_ROUTE, createTokenPair());
  await renderApp();
});

describe('email step', () => {
  it('sends the address without surrounding spaces and in lower case', async () => {
    await requestEmailCode('  Jana@Lipka.SK ');

    expect(fakeApi.getRequests(START_ROUTE)).toMatchObject([{ body: { email: 'jana@lipka.sk' } }]);
  });

  it('refuses a malformed address without a request', async () => {
    await requestEmailCode('jana@lipka');

    expect(screen.getByText('Enter an email address such as name@company.sk.')).toBeOnTheScreen();
    expect(fakeApi.getRequests(START_ROUTE)).toEqual([]);
  });

  it("shows the server's refusal and keeps the typed address", async () => {
    fakeApi.setRoute(START_ROUTE, createErrorReply(429, 'rate_limited', { message: 'Too many requests.' }));

    await requestEmailCode('jana@lipka.sk');

    expect(screen.getByText('Too many requests.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('jana@lipka.sk');
  });
});

describe('code step', () => {
  beforeEach(() => requestEmailCode('jana@lipka.sk'));

  it('opens the Inbox for a user who has an active company', async () => {
    await enterCode('123456');

    expect(await screen.findByRole('tab', { name: 'Inbox', selected: true })).toBeOnTheScreen();
  });

  it('accepts a pasted code that contains a space', async () => {
    await enterCode('123 456');

    expect(fakeApi.getRequests(VERIFY_ROUTE)).toMatchObject([{ body: { code: '123456' } }]);
  });

  it('shows the error and empties the field after a wrong code', async () => {
    fakeApi.setRoute(VERIFY_ROUTE, createErrorReply(400, 'invalid_code', { message: 'Wrong code.' }));

    await enterCode('000000');

    expect(screen.getByText('Wrong code.')).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('repeats the same code after a connection failure', async () => {
    fakeApi.setRoute(VERIFY_ROUTE, failConnection);
    await enterCode('123456');
    fakeApi.setRoute(VERIFY_ROUTE, createTokenPair());

    fireEvent.press(screen.getByRole('button', { name: 'Check the code again' }));

    expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
    expect(fakeApi.getRequests(VERIFY_ROUTE)[1].body).toMatchObject({ code: '123456' });
  });

  it('disables the field and counts down while the address is locked', async () => {
    fakeApi.setRoute(VERIFY_ROUTE, createErrorReply(429, 'email_locked', { retryAfterSeconds: 900 }));
    await enterCode('000000');

    await advanceTime(61_000);

    expect(screen.getByText('Too many tries. You can try again in 13:59.')).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toBeDisabled();
  });

  it('enables the field when the lock ends', async () => {
    fakeApi.setRoute(VERIFY_ROUTE, createErrorReply(429, 'email_locked', { retryAfterSeconds: 5 }));
    await enterCode('000000');

    await advanceTime(5_000);

    expect(screen.getByLabelText('6-digit code')).toBeEnabled();
  });

  it('offers a new code only after resendAfterSeconds', async () => {
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
    await advanceTime(30_000);

    fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

    expect(await screen.findByText('You can ask for a new code in 0:30')).toBeOnTheScreen();
    expect(fakeApi.getRequests(START_ROUTE)).toHaveLength(2);
  });
});

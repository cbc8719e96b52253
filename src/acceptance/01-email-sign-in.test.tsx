import { screen } from '@testing-library/react-native';
import { createTokenPair } from '../testing/factories';
import { fakeApi } from '../testing/fakeApi';
import { renderApp, serveAccount } from '../testing/renderApp';
import { enterCode, requestEmailCode } from '../testing/signInSteps';

it('Acceptance check 1: Email sign-in', async () => {
  serveAccount({ companies: [] });
  fakeApi.setRoute('POST /auth/email/start', { resendAfterSeconds: 30 });
  fakeApi.setRoute('POST /auth/email/verify', createTokenPair());
  await renderApp();

  await requestEmailCode('jana@lipka.sk');
  await enterCode('123456');

  expect(await screen.findByText('No companies yet')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /auth/email/verify')).toMatchObject([
    { body: { email: 'jana@lipka.sk', code: '123456' } },
  ]);
});

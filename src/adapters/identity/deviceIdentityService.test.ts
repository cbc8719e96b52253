import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { setPlatform } from '../../testing/phone';
import { createDeviceIdentityService } from './deviceIdentityService';

function createIdentity(platform) {
  setPlatform(platform);
  return createDeviceIdentityService({
    apiUrl: 'https://api.prijato.test',
    appleServicesId: 'sk.prijato.web',
    googleWebClientId: 'web-client',
    googleIosClientId: 'ios-client',
  });
}

describe('Apple on iOS', () => {
  it('passes the nonce and requests only the email', async () => {
    await createIdentity('ios').signInWithApple('nonce-1');

    expect(signInAsync).toHaveBeenCalledWith({ nonce: 'nonce-1', requestedScopes: [1] });
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(signInAsync).mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await createIdentity('ios').signInWithApple('nonce-1')).toBeNull();
  });
});

describe('Apple on Android', () => {
  it("opens Apple's web flow with the API's callback", async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type: 'dismiss' });

    await createIdentity('android').signInWithApple('nonce-1');

    const [url, redirectUrl] = jest.mocked(openAuthSessionAsync).mock.calls[0];
    expect(redirectUrl).toBe('prijato://auth/apple');
    expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
      client_id: 'sk.prijato.web',
      redirect_uri: 'https://api.prijato.test/auth/apple/callback',
      response_type: 'code id_token',
      response_mode: 'form_post',
      nonce: 'nonce-1',
    });
  });

  it('returns null when the user cancels on the web page', async () => {
    const url = 'prijato://auth/apple?error=user_cancelled_authorize';
    jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type: 'success', url });

    expect(await createIdentity('android').signInWithApple('nonce-1')).toBeNull();
  });

  it('refuses a redirect with another state', async () => {
    const url = 'prijato://auth/apple?id_token=token&code=code&state=other';
    jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type: 'success', url });

    await expect(createIdentity('android').signInWithApple('nonce-1')).rejects.toThrow('state');
  });
});

describe('Google', () => {
  it('requests a token for the configured clients', async () => {
    expect(await createIdentity('android').signInWithGoogle()).toEqual({ identityToken: 'google-token' });
    expect(GoogleSignin.configure).toHaveBeenCalledWith({ webClientId: 'web-client', iosClientId: 'ios-client' });
  });

  it('keeps no Google session on the phone', async () => {
    await createIdentity('ios').signInWithGoogle();

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });
});

import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import uuid from 'react-native-uuid';
import type { AppleCredential } from '../../services/identityService';
import { hasNativeErrorCode } from '../hasNativeErrorCode';

const AUTHORIZATION_URL = 'https://appleid.apple.com/auth/authorize';
const APP_REDIRECT_URL = 'prijato://auth/apple';

function createCredential(identityToken: string | null, authorizationCode: string | null): AppleCredential {
  if (!identityToken || !authorizationCode) {
    throw new Error('The Apple response lacks identityToken or authorizationCode');
  }
  return { identityToken, authorizationCode };
}

export async function signInWithAppleNatively(nonce: string): Promise<AppleCredential | null> {
  try {
    const result = await signInAsync({ nonce, requestedScopes: [AppleAuthenticationScope.EMAIL] });
    return createCredential(result.identityToken, result.authorizationCode);
  } catch (error) {
    if (hasNativeErrorCode(error, 'ERR_REQUEST_CANCELED')) return null;
    throw error;
  }
}

/** Apple posts the result to the API, which redirects the browser to APP_REDIRECT_URL. */
export async function signInWithAppleInBrowser(
  nonce: string,
  { apiUrl, appleServicesId }: { apiUrl: string; appleServicesId: string },
): Promise<AppleCredential | null> {
  const state = uuid.v4();
  const query = new URLSearchParams({
    client_id: appleServicesId,
    redirect_uri: `${apiUrl}/auth/apple/callback`,
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'email',
    nonce,
    state,
  });
  // Apple documents %20 for a space, where URLSearchParams writes a plus sign.
  const url = `${AUTHORIZATION_URL}?${query.toString().replaceAll('+', '%20')}`;
  const result = await openAuthSessionAsync(url, APP_REDIRECT_URL);
  if (result.type !== 'success') return null;

  const { searchParams } = new URL(result.url);
  if (searchParams.get('error') === 'user_cancelled_authorize') return null;
  if (searchParams.get('state') !== state) {
    throw new Error('The state of the Apple response differs from the state of the request');
  }
  return createCredential(searchParams.get('id_token'), searchParams.get('code'));
}

import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useHttpClient } from '../../../providers/connectivity/useHttpClient';
import { useServices } from '../../../providers/services/useServices';
import { useSessionState } from '../../../providers/session/useSessionState';
import type { ProviderCredential } from '../../../services/identityService';
import { hasErrorCode } from '../../../shared/api/apiError';
import { requestNonce, verifyProviderCredential } from '../api/authRequests';

type Provider = ProviderCredential['provider'];

/** Signs in with Apple or Google. Cancelling the provider's dialog is not an error. */
export function useProviderSignIn(): UseMutationResult<void, Error, Provider> {
  const { identity } = useServices();
  const httpClient = useHttpClient();
  const { signIn } = useSessionState();
  const navigation = useNavigation();

  async function requestCredential(provider: Provider): Promise<ProviderCredential | null> {
    if (provider === 'google') {
      const result = await identity.signInWithGoogle();
      return result && { provider, ...result };
    }
    const nonce = await requestNonce(httpClient);
    const result = await identity.signInWithApple(nonce);
    return result && { provider, nonce, ...result };
  }

  return useMutation({
    mutationFn: async (provider: Provider) => {
      const credential = await requestCredential(provider);
      if (!credential) return;
      try {
        await signIn(await verifyProviderCredential(httpClient, credential));
      } catch (error) {
        if (!hasErrorCode(error, 'email_code_required')) throw error;
        navigation.navigate('SignInProviderCode', { credential });
      }
    },
  });
}

import { GoogleSignin } from '@react-native-google-signin/google-signin';

export async function signInWithGoogle(clientIds: {
  webClientId: string;
  iosClientId: string;
}): Promise<{ identityToken: string } | null> {
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;

  // The app has its own session. Ending Google's makes the next sign-in offer every account.
  await GoogleSignin.signOut();
  const { idToken } = response.data;
  if (!idToken) throw new Error('The Google response lacks idToken; check webClientId');
  return { identityToken: idToken };
}

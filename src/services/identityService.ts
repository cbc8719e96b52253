import type { ComponentType } from 'react';

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
}

/** What the API needs to verify a sign-in with Apple or Google. */
export type ProviderCredential =
  ({ provider: 'apple'; nonce: string } & AppleCredential) | { provider: 'google'; identityToken: string };

export interface IdentityButtonProps {
  /** The official native buttons draw their own text and use label for accessibility only. */
  label: string;
  colorScheme: 'light' | 'dark';
  onPress: () => void;
}

/** Both sign-in methods resolve to null when the user cancels. */
export interface IdentityService {
  signInWithApple(nonce: string): Promise<AppleCredential | null>;
  signInWithGoogle(): Promise<{ identityToken: string } | null>;
  AppleButton: ComponentType<IdentityButtonProps>;
  GoogleButton: ComponentType<IdentityButtonProps>;
}

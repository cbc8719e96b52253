import axios from 'axios';
import { type ReactElement, useState } from 'react';
import { AppleBrandButton } from '../../src/adapters/identity/AppleBrandButton';
import type { AppleCredential, IdentityButtonProps, IdentityService } from '../../src/services/identityService';
import { Button } from '../../src/shared/ui/Button';
import { Icon } from '../../src/shared/ui/Icon';
import { Text } from '../../src/shared/ui/Text';
import { TextField } from '../../src/shared/ui/TextField';
import { Touchable } from '../../src/shared/ui/Touchable';
import { showDevDialog } from './devDialog';
import { MOCK_SERVER_URL } from './devSettings';

function AccountForm({ onSubmit }: { onSubmit: (email: string) => void }): ReactElement {
  const [email, setEmail] = useState('');
  return (
    <>
      <TextField label="Account email" inputMode="email" autoCapitalize="none" value={email} onChangeText={setEmail} />
      <Button label="Use this account" disabled={!email} onPress={() => onSubmit(email.trim())} />
    </>
  );
}

/** The mock server signs the token, so the API's real verifier checks it. */
async function requestIdentityToken(provider: 'apple' | 'google', nonce?: string): Promise<AppleCredential | null> {
  const title = provider === 'apple' ? 'Apple account' : 'Google account';
  const email = await showDevDialog<string>(title, (submit) => <AccountForm onSubmit={submit} />);
  if (email === null) return null;
  const url = `${MOCK_SERVER_URL}/identity-tokens`;
  return (await axios.post<AppleCredential>(url, { provider, email, nonce })).data;
}

function FakeGoogleButton({ label, onPress }: IdentityButtonProps): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      aria-label={label}
      className="min-h-14 flex-row items-center justify-center gap-2 rounded-2xl border border-border-strong px-4"
    >
      <Icon name="logo-google" color="foreground" />
      <Text variant="subheading">{label}</Text>
    </Touchable>
  );
}

export const fakeIdentityService: IdentityService = {
  signInWithApple: (nonce) => requestIdentityToken('apple', nonce),
  async signInWithGoogle() {
    const result = await requestIdentityToken('google');
    return result && { identityToken: result.identityToken };
  },
  AppleButton: AppleBrandButton,
  GoogleButton: FakeGoogleButton,
};

import { Platform } from 'react-native';
import type { IdentityService } from '../../services/identityService';
import type { DeviceSettings } from '../deviceSettings';
import { signInWithAppleInBrowser, signInWithAppleNatively } from './appleSignIn';
import { AppleBrandButton } from './AppleBrandButton';
import { signInWithGoogle } from './googleSignIn';
import { NativeAppleButton, NativeGoogleButton } from './nativeButtons';

export function createDeviceIdentityService(settings: DeviceSettings): IdentityService {
  const isIos = Platform.OS === 'ios';
  return {
    signInWithApple: (nonce) => (isIos ? signInWithAppleNatively(nonce) : signInWithAppleInBrowser(nonce, settings)),
    signInWithGoogle: () =>
      signInWithGoogle({
        webClientId: settings.googleWebClientId,
        iosClientId: settings.googleIosClientId,
      }),
    AppleButton: isIos ? NativeAppleButton : AppleBrandButton,
    GoogleButton: NativeGoogleButton,
  };
}

import { Pressable } from 'react-native';

function NativeButton(props) {
  return <Pressable role="button" {...props} />;
}

export const appleAuthentication = {
  AppleAuthenticationButton: NativeButton,
  AppleAuthenticationButtonStyle: { WHITE: 0, BLACK: 2 },
  AppleAuthenticationButtonType: { CONTINUE: 1 },
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(async () => ({ identityToken: 'apple-token', authorizationCode: 'apple-code' })),
};

export const googleSignIn = {
  GoogleSigninButton: Object.assign((props) => <NativeButton {...props} />, { Size: { Wide: 1 } }),
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(async () => true),
    signIn: jest.fn(async () => ({ type: 'success', data: { idToken: 'google-token' } })),
    signOut: jest.fn(async () => null),
  },
};

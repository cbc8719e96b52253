import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IdentityButtonProps } from '../../services/identityService';

const styles = StyleSheet.create({ button: { width: '100%', height: 56 } });

export function NativeAppleButton(props: IdentityButtonProps): ReactElement {
  const { BLACK, WHITE } = AppleAuthenticationButtonStyle;
  return (
    <AppleAuthenticationButton
      accessibilityLabel={props.label}
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={props.colorScheme === 'dark' ? WHITE : BLACK}
      cornerRadius={16}
      onPress={props.onPress}
      style={styles.button}
    />
  );
}

export function NativeGoogleButton(props: IdentityButtonProps): ReactElement {
  return (
    <GoogleSigninButton
      accessibilityLabel={props.label}
      size={GoogleSigninButton.Size.Wide}
      color={props.colorScheme}
      onPress={props.onPress}
      style={styles.button}
    />
  );
}

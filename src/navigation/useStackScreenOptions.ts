import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own headers. */
export function useStackScreenOptions(): NativeStackNavigationOptions {
  return { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' };
}

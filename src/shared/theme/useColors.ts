import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './tokens';

/** Returns the raw colours of the system theme, for props that do not accept a class name. */
export function useColors(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}

import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from './tokens';

const GUTTER_RATIO = 0.04;
const MIN_GUTTER = 12;

/** Returns the horizontal page padding in dp. */
export function useGutter(): number {
  const { width } = useWindowDimensions();
  return Math.max(MIN_GUTTER, Math.round(Math.min(width, MAX_CONTENT_WIDTH) * GUTTER_RATIO));
}

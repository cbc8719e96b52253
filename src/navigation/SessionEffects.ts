import { useLanguageSync } from '../providers/language/useLanguageSync';
import { usePushPrompt } from '../providers/push/usePushPrompt';
import { usePushRefresh } from '../providers/push/usePushRefresh';
import { usePushRouting } from './usePushRouting';

/** Runs the effects that last for the whole session. A component, so that they re-render no screen. */
export function SessionEffects(): null {
  useLanguageSync();
  usePushPrompt();
  usePushRefresh();
  usePushRouting();
  return null;
}

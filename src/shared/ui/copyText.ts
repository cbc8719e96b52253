import { setStringAsync } from 'expo-clipboard';
import { i18n } from '../../locales/i18n';
import { playHaptic } from './haptics';
import { showErrorToast, showToast } from './toastStore';

/** Copies text to the clipboard and confirms it by label. */
export function copyText(label: string, text: string): void {
  setStringAsync(text).then(() => {
    playHaptic('light');
    showToast({ message: i18n.t('copied', { label }), tone: 'success' });
  }, showErrorToast);
}

import { openURL } from 'expo-linking';
import { copyText } from './copyText';

/** Opens url in the system's handler. Without a handler, it copies address for use elsewhere. */
function openOrCopy(url: string, address: string): void {
  openURL(url).catch(() => copyText(address, address));
}

export function openWebPage(url: string): void {
  openOrCopy(url, url);
}

export function composeEmail(address: string, subject: string): void {
  openOrCopy(`mailto:${address}?subject=${encodeURIComponent(subject)}`, address);
}

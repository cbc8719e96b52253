// Hermes has no Intl.PluralRules, and without it i18next silently uses the English plural forms for Slovak.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/sk.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { create } from 'zustand';
import { en } from './en/namespaces';
import { sk } from './sk/namespaces';

export type Language = 'sk' | 'en';
export type LanguagePreference = Language | 'device';

const STORAGE_KEY = 'language';

function isLanguage(value: string | null): value is Language {
  return value === 'sk' || value === 'en';
}

function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isLanguage) ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, sk },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names.
  interpolation: { escapeValue: false },
});

export const useLanguagePreference = create<LanguagePreference>(() => 'device');

export function getLanguage(): Language {
  return i18n.language === 'sk' ? 'sk' : 'en';
}

async function applyLanguagePreference(preference: LanguagePreference): Promise<void> {
  useLanguagePreference.setState(preference, true);
  await i18n.changeLanguage(preference === 'device' ? getDeviceLanguage() : preference);
}

/** Applies the stored override, or the device language when there is none. */
export async function restoreLanguage(): Promise<void> {
  const storedValue = await AsyncStorage.getItem(STORAGE_KEY);
  await applyLanguagePreference(isLanguage(storedValue) ? storedValue : 'device');
}

export async function setLanguagePreference(preference: LanguagePreference): Promise<void> {
  await applyLanguagePreference(preference);
  await AsyncStorage.setItem(STORAGE_KEY, preference);
}

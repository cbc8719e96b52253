import type { LocalizedText } from '../language.js';

export const EMAIL_FOOTER_TEXTS: LocalizedText = {
  sk: 'Prijato · Elektronické faktúry zo siete Peppol vo vašom telefóne',
  en: 'Prijato · Peppol e-invoices on your phone',
};

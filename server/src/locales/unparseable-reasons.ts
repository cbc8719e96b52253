import type { UnparseableReason } from '../peppol/ubl/inspection.js';
import type { LocalizedText } from './language.js';

export const UNPARSEABLE_REASON_TEXTS: Record<UnparseableReason, LocalizedText> = {
  malformed: {
    sk: 'Súbor je poškodený alebo to nie je XML.',
    en: 'The file is damaged or is not XML.',
  },
  dtd_not_allowed: {
    sk: 'Súbor obsahuje definíciu DTD, ktorú z bezpečnostných dôvodov nespracúvame.',
    en: 'The file contains a DTD, which we do not process for security reasons.',
  },
  too_deep: {
    sk: 'Súbor má príliš zložitú štruktúru.',
    en: 'The structure of the file is too complex.',
  },
  too_many_elements: {
    sk: 'Súbor obsahuje príliš veľa údajov.',
    en: 'The file contains too much data.',
  },
  not_ubl: {
    sk: 'Súbor nie je faktúra vo formáte Peppol (UBL).',
    en: 'The file is not an invoice in the Peppol (UBL) format.',
  },
  unsupported_document_type: {
    sk: 'Tento dokument nie je faktúra ani dobropis.',
    en: 'This document is neither an invoice nor a credit note.',
  },
  processing_failed: {
    sk: 'Dokument sa nám nepodarilo spracovať. Napíšte nám na podporu a skúsime to znova.',
    en: 'We could not process this document. Contact support and we will try again.',
  },
};

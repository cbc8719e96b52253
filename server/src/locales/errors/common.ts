export const commonErrorTexts = {
  invalid_request: {
    sk: 'Skontrolujte zadané údaje a skúste to znova.',
    en: 'Check what you entered and try again.',
  },
  invalid_field: { sk: 'Táto hodnota nie je platná.', en: 'This value is not valid.' },
  invalid_character: { sk: 'Text obsahuje nepovolený znak.', en: 'The text contains a character that is not allowed.' },
  invalid_cursor: { sk: 'Zoznam sa nepodarilo načítať. Obnovte ho.', en: 'The list could not be loaded. Refresh it.' },
  invalid_page_size: { sk: 'Strana môže mať 1 až 100 položiek.', en: 'A page can have 1 to 100 items.' },
  invalid_signature: { sk: 'Podpis požiadavky nie je platný.', en: 'The signature of the request is not valid.' },
  unauthenticated: { sk: 'Prihláste sa znova.', en: 'Please sign in again.' },
  role_not_allowed: { sk: 'Prístup len na čítanie', en: 'View-only access' },
  owner_required: { sk: 'Toto môže urobiť len vlastník firmy.', en: 'Only an owner of the company can do this.' },
  not_found: {
    sk: 'Táto položka neexistuje alebo k nej už nemáte prístup.',
    en: 'This item does not exist, or you no longer have access to it.',
  },
  payload_too_large: { sk: 'Odoslané údaje sú príliš veľké.', en: 'The data sent is too large.' },
  unsupported_media_type: { sk: 'Formát údajov nie je podporovaný.', en: 'The data format is not supported.' },
  rate_limited: {
    sk: 'Príliš veľa pokusov. Chvíľu počkajte a skúste to znova.',
    en: 'Too many attempts. Wait a moment and try again.',
  },
  internal_error: {
    sk: 'Na našej strane sa niečo pokazilo. Skúste to o chvíľu znova.',
    en: 'Something went wrong on our side. Try again in a moment.',
  },
};

export const companyErrorTexts = {
  company_closed: {
    sk: 'Firma je zatvorená. Jej doklady môžete už len prezerať a exportovať.',
    en: 'The company is closed. You can only view and export its documents.',
  },
  company_suspended: {
    sk: 'Firma je pozastavená. Jej doklady môžete len prezerať a exportovať.',
    en: 'The company is suspended. You can only view and export its documents.',
  },
  company_name_required: { sk: 'Zadajte názov firmy.', en: 'Enter the company name.' },
  company_name_too_long: {
    sk: 'Názov firmy môže mať najviac 200 znakov.',
    en: 'The company name can have at most 200 characters.',
  },
  invalid_ico: {
    sk: 'IČO má 8 číslic. Staršie kratšie IČO doplňte nulami na začiatku.',
    en: 'An IČO has 8 digits. Add leading zeros to an older, shorter one.',
  },
  invalid_dic: { sk: 'DIČ má 10 číslic.', en: 'A DIČ has 10 digits.' },
  invalid_peppol_id: {
    sk: 'Peppol ID má tvar 0245: a 10 číslic vášho DIČ.',
    en: 'A Peppol ID is 0245: followed by the 10 digits of your DIČ.',
  },
  peppol_id_mismatch: { sk: 'Peppol ID sa nezhoduje s DIČ.', en: 'The Peppol ID does not match the DIČ.' },
  company_already_added: {
    sk: 'Firmu s týmto DIČ už máte pridanú.',
    en: 'You have already added a company with this DIČ.',
  },
  company_not_pending: {
    sk: 'Registrácia tejto firmy je už dokončená.',
    en: 'The registration of this company is already complete.',
  },
  company_already_registered: {
    sk: 'Firma s týmto DIČ už Prijato používa. Požiadajte jej vlastníka o pozvánku alebo napíšte podpore.',
    en: 'A company with this DIČ already uses Prijato. Ask its owner for an invite, or write to support.',
  },
  provider_not_selected: {
    sk: 'Najprv si na portáli Finančnej správy vyberte Prijato.',
    en: 'First select Prijato on the tax portal.',
  },
  ownership_already_proven: {
    sk: 'Vlastníctvo firmy je už overené.',
    en: 'Ownership of the company is already confirmed.',
  },
  official_email_missing: {
    sk: 'Finančná správa neeviduje e-mail tejto firmy. Overí ju naša podpora.',
    en: 'The tax portal has no email address for this company. Our support team will verify it.',
  },
  access_point_unavailable: {
    sk: 'Stav sa teraz nedá overiť. Skúšame to ďalej a dáme vám vedieť.',
    en: 'The status cannot be checked right now. We keep trying and will let you know.',
  },
};

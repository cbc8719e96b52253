export const invoiceErrorTexts = {
  invoice_uncharged: {
    sk: 'Faktúra sa zobrazí po dobití peňaženky.',
    en: 'Top up the wallet to view this invoice.',
  },
  payment_not_tracked: {
    sk: 'Na tomto doklade nie je čo uhradiť.',
    en: 'There is nothing to pay on this document.',
  },
  document_unreadable: {
    sk: 'Obsah tohto dokladu sa nepodarilo prečítať.',
    en: 'The content of this document could not be read.',
  },
  document_oversized: {
    sk: 'Doklad je príliš veľký, preto sme ho neprevzali. Požiadajte dodávateľa o menší.',
    en: 'This document was too large to receive. Ask the supplier for a smaller one.',
  },
  attachment_damaged: {
    sk: 'Príloha je poškodená. Požiadajte dodávateľa, aby ju poslal znova.',
    en: 'This attachment is damaged. Ask the supplier to send it again.',
  },
  search_too_long: {
    sk: 'Hľadaný text môže mať najviac 200 znakov.',
    en: 'The search text can have at most 200 characters.',
  },
  invalid_date: { sk: 'Zadajte platný dátum.', en: 'Enter a valid date.' },
  invalid_date_range: {
    sk: 'Koniec obdobia nemôže byť pred jeho začiatkom.',
    en: 'The period cannot end before it starts.',
  },
};

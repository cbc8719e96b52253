export const walletErrorTexts = {
  invalid_top_up_amount: {
    sk: 'Zadajte sumu v celých eurách od 10 do 1 000.',
    en: 'Enter a whole number of euros from 10 to 1000.',
  },
  idempotency_key_reused: {
    sk: 'Toto dobitie už existuje s inou sumou. Začnite nové.',
    en: 'This top-up already exists with another amount. Start a new one.',
  },
  top_up_already_credited: {
    sk: 'Platba už prišla a je pripísaná, preto dobitie nemožno zrušiť.',
    en: 'The payment has already been credited, so the top-up cannot be cancelled.',
  },
  invalid_claim_amount: { sk: 'Zadajte sumu, ktorú ste poslali.', en: 'Enter the amount that you sent.' },
  invalid_payment_date: {
    sk: 'Zadajte dátum, kedy ste platbu poslali. Nemôže byť v budúcnosti.',
    en: 'Enter the date on which you sent the payment. It cannot be in the future.',
  },
  malformed_statement: { sk: 'Bankový výpis sa nedá prečítať.', en: 'The bank statement cannot be read.' },
};

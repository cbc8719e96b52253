export const EMAIL_CODE_TEXTS = {
  sign_in: {
    sk: {
      heading: 'Váš prihlasovací kód',
      instruction: 'Zadajte tento kód v aplikácii Prijato. Platí 10 minút.',
      footnote: 'Kód nikomu neprezrádzajte. Ak ste oň nežiadali, tento e-mail môžete ignorovať.',
    },
    en: {
      heading: 'Your sign-in code',
      instruction: 'Enter this code in the Prijato app. It is valid for 10 minutes.',
      footnote: 'Never share this code. If you did not ask for it, you can ignore this email.',
    },
  },
  add_email: {
    sk: {
      heading: 'Potvrďte svoju adresu',
      instruction: 'Zadajte tento kód v aplikácii Prijato a adresa sa pridá k vášmu účtu. Platí 10 minút.',
      footnote: 'Kód nikomu neprezrádzajte. Ak ste oň nežiadali, tento e-mail môžete ignorovať.',
    },
    en: {
      heading: 'Confirm your address',
      instruction:
        'Enter this code in the Prijato app to add this address to your account. It is valid for 10 minutes.',
      footnote: 'Never share this code. If you did not ask for it, you can ignore this email.',
    },
  },
  company_ownership: {
    sk: {
      heading: 'Potvrďte svoju firmu',
      instruction: 'Zadajte tento kód v aplikácii Prijato a potvrďte, že firmu zastupujete. Platí 10 minút.',
      footnote: 'Kto kód zadá, získa prístup k prijatým faktúram firmy. Ak ste oň nežiadali, nikomu ho neprezrádzajte.',
    },
    en: {
      heading: 'Confirm your company',
      instruction:
        'Enter this code in the Prijato app to confirm that you represent the company. It is valid for 10 minutes.',
      footnote:
        'Whoever enters this code gets access to the company’s incoming invoices. If you did not ask for it, do not share it with anyone.',
    },
  },
};

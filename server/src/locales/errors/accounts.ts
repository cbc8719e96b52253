export const accountErrorTexts = {
  invalid_email: {
    sk: 'Zadajte e-mailovú adresu, napríklad meno@firma.sk.',
    en: 'Enter an email address, such as name@company.sk.',
  },
  malformed_code: { sk: 'Kód má 6 číslic.', en: 'The code has 6 digits.' },
  invalid_code: {
    sk: 'Kód nie je správny. Použite kód z najnovšieho e-mailu.',
    en: 'That code is not correct. Use the code from the latest email.',
  },
  code_expired: { sk: 'Platnosť kódu vypršala. Požiadajte o nový.', en: 'That code has expired. Request a new one.' },
  too_many_code_attempts: {
    sk: 'Príliš veľa nesprávnych kódov. Počkajte a potom požiadajte o nový.',
    en: 'Too many wrong codes. Wait, then request a new one.',
  },
  email_not_sent: {
    sk: 'E-mail sa nepodarilo odoslať. Skontrolujte adresu a skúste to znova.',
    en: 'The email could not be sent. Check the address and try again.',
  },
  email_in_use: {
    sk: 'Táto adresa patrí inému účtu Prijato. Odhláste sa a prihláste sa ňou.',
    en: 'This address belongs to another Prijato account. Sign out and sign in with it.',
  },
  email_code_required: {
    sk: 'Na vašu e-mailovú adresu sme poslali kód. Zadajte ho a dokončite prihlásenie.',
    en: 'We sent a code to your email address. Enter it to finish signing in.',
  },
  invalid_identity_token: {
    sk: 'Prihlásenie sa nepodarilo overiť. Skúste to znova.',
    en: 'The sign-in could not be verified. Try again.',
  },
  identity_email_missing: {
    sk: 'Tento účet nemá e-mailovú adresu. Prihláste sa e-mailom.',
    en: 'This account has no email address. Sign in with email instead.',
  },
  identity_provider_unavailable: {
    sk: 'Tento spôsob prihlásenia teraz nefunguje. Skúste to neskôr alebo sa prihláste e-mailom.',
    en: 'This way of signing in is not working right now. Try later, or sign in with email.',
  },
  sole_owner: {
    sk: 'Ste jediným vlastníkom firmy. Najprv ju odovzdajte inému členovi alebo ju zatvorte.',
    en: 'You are the only owner of a company. Hand it over to another member or close it first.',
  },
  last_owner: {
    sk: 'Firma musí mať vlastníka. Najprv urobte vlastníkom iného člena.',
    en: 'The company needs an owner. Make another member an owner first.',
  },
  already_member: { sk: 'Tento človek už je členom firmy.', en: 'This person is already a member of the company.' },
  malformed_invite_code: { sk: 'Kód pozvánky má 8 znakov.', en: 'An invite code has 8 characters.' },
  invalid_invite_code: {
    sk: 'Kód nie je správny alebo pozvánka patrí inej e-mailovej adrese.',
    en: 'That code is not correct, or the invite is for another email address.',
  },
  invite_accepted: { sk: 'Táto pozvánka už bola prijatá.', en: 'This invite has already been accepted.' },
  invite_revoked: {
    sk: 'Táto pozvánka bola zrušená. Požiadajte vlastníka firmy o novú.',
    en: 'This invite was revoked. Ask the company’s owner for a new one.',
  },
  invite_expired: {
    sk: 'Platnosť pozvánky vypršala. Požiadajte vlastníka firmy o novú.',
    en: 'This invite has expired. Ask the company’s owner for a new one.',
  },
};

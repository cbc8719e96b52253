import type { Language } from '../language.js';

interface InviteTexts {
  heading: string;
  roles: { operator: string; processor: string };
  describeSubject(companyName: string): string;
  describeInvite(inviterEmail: string | undefined, companyName: string): string;
  describeNextStep(email: string): string;
  footnote: string;
}

export const INVITE_TEXTS: Record<Language, InviteTexts> = {
  sk: {
    heading: 'Máte pozvánku do firmy',
    roles: {
      operator: 'Ako operátor môžete faktúry čítať, platiť a preposielať a dobíjať peňaženku.',
      processor: 'Ako spracovateľ môžete faktúry čítať, preposielať a exportovať.',
    },
    describeSubject: (companyName) => `Prijato: Pozvánka do firmy ${companyName}`,
    describeInvite: (inviterEmail = 'Vlastník', companyName) =>
      `${inviterEmail} vás pozýva do firmy „${companyName}“ v aplikácii Prijato.`,
    describeNextStep: (email) =>
      `Prihláste sa v aplikácii adresou ${email} a prijmite pozvánku alebo zadajte tento kód:`,
    footnote: 'Pozvánka platí 7 dní. Ak ste ju nečakali, tento e-mail môžete ignorovať.',
  },
  en: {
    heading: 'You are invited to a company',
    roles: {
      operator: 'As an operator, you can read, pay and forward its invoices and top up its wallet.',
      processor: 'As a processor, you can read, forward and export its invoices.',
    },
    describeSubject: (companyName) => `Prijato: Invite to ${companyName}`,
    describeInvite: (inviterEmail = 'An owner', companyName) =>
      `${inviterEmail} invites you to “${companyName}” in the Prijato app.`,
    describeNextStep: (email) => `Sign in to the app as ${email} and accept the invite, or enter this code:`,
    footnote: 'The invite is valid for 7 days. If you did not expect it, you can ignore this email.',
  },
};

import type { EmailContent } from '../../adapters/mail/render-email.js';
import { LOCAL_TIME_ZONE } from '../../infrastructure/time.js';
import type { Language, LocalizedText } from '../language.js';

type LocalizedEmail = Record<Language, EmailContent>;

interface CompanyIdentity {
  id: string;
  name: string;
  peppolId: string;
}

/** It names the company by DIČ only, because the name is unverified user input. */
export function getOwnershipCodeIntroduction(requesterEmail: string, dic: string): LocalizedText {
  return {
    sk: `Používateľ ${requesterEmail} chce v aplikácii Prijato prijímať faktúry firmy s DIČ ${dic}.`,
    en: `The user ${requesterEmail} wants to receive the invoices of the company with DIČ ${dic} in Prijato.`,
  };
}

export function createCompanyClosedEmail({ name }: CompanyIdentity, exportDeadline: Date): LocalizedEmail {
  const formatDeadline = (locale: string): string =>
    exportDeadline.toLocaleString(locale, { dateStyle: 'long', timeStyle: 'short', timeZone: LOCAL_TIME_ZONE });
  return {
    sk: {
      subject: `Prijato: firma ${name} je zatvorená`,
      heading: 'Firma je zatvorená',
      paragraphs: [
        `Vlastník zatvoril firmu ${name} v aplikácii Prijato. Nové faktúry sem už neprídu.`,
        `Jej doklady si môžete exportovať do ${formatDeadline('sk-SK')}. Potom ich natrvalo vymažeme. Pôvodné súbory XML musí firma uchovávať desať rokov.`,
        'Ak má firma ďalej prijímať e-faktúry, vyberte jej na portáli Finančnej správy iného poskytovateľa.',
      ],
      footnote: 'Ak v peňaženke zostal kredit, ozveme sa vlastníkovi a vrátime ho.',
    },
    en: {
      subject: `Prijato: ${name} is closed`,
      heading: 'The company is closed',
      paragraphs: [
        `An owner closed ${name} in Prijato. New invoices will no longer arrive here.`,
        `You can export its documents until ${formatDeadline('en-GB')}. After that we delete them permanently. The company must keep the original XML files for ten years.`,
        'To keep receiving e-invoices, select another provider for the company on the tax portal.',
      ],
      footnote: 'If credit is left in the wallet, we will contact the owner and return it.',
    },
  };
}

/** Administrators read English. */
function createAdministratorEmail(heading: string, ...paragraphs: string[]): LocalizedEmail {
  const content = { subject: `Prijato: ${heading}`, heading, paragraphs };
  return { sk: content, en: content };
}

export function createReviewRequestEmail({ id, peppolId }: CompanyIdentity): LocalizedEmail {
  return createAdministratorEmail(
    'Registration to review',
    `The owner of company ${id} cannot use the official email address of ${peppolId}.`,
    'Run list-registrations for the details. Check who represents the company, then run approve-registration.',
  );
}

export function createDeregistrationEmail({ id, peppolId }: CompanyIdentity): LocalizedEmail {
  return createAdministratorEmail(
    'Participant to deregister',
    `Company ${id} was closed or removed. Ask the provider to deregister ${peppolId}, if list-participant-issues still shows it.`,
    'Run list-claims to see whether a balance must be returned.',
  );
}

export function createOversizedDocumentEmail(peppolId: string, senderPeppolId: string): LocalizedEmail {
  return createAdministratorEmail(
    'Oversized document',
    `A document from ${senderPeppolId} to ${peppolId} exceeds the size limit and stays at the access point.`,
    'Run list-stalled-documents for the details.',
  );
}

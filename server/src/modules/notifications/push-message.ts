import type { PushMessage } from '../../adapters/push/push-sender.js';
import type { Language } from '../../locales/language.js';
import { PUSH_TEXTS } from '../../locales/pushes.js';
import { formatAmount } from '../../peppol/pdf/format-values.js';
import type { PushPayload } from './push.js';
import type { PushRecipient } from './push-recipients.js';

// A code point takes at most 7 bytes in twice-encoded JSON, so these lengths keep a message under 4,096 bytes.
const MAX_PAYLOAD_NAME_LENGTH = 200;
const MAX_DISPLAYED_NAME_LENGTH = 80;
const MAX_CURRENCY_LENGTH = 10;

type PushText = Pick<PushMessage, 'title' | 'body'>;

function truncateText(text: string, maxCodePointCount: number): string {
  const codePoints = Array.from(text.slice(0, 2 * maxCodePointCount + 1));
  return codePoints.length > maxCodePointCount ? `${codePoints.slice(0, maxCodePointCount - 1).join('')}…` : text;
}

function truncatePayload(payload: PushPayload): PushPayload {
  if (payload.type !== 'invoice') return payload;
  const { supplierName, currency } = payload;
  return {
    ...payload,
    supplierName: supplierName && truncateText(supplierName, MAX_PAYLOAD_NAME_LENGTH),
    currency: currency && truncateText(currency, MAX_CURRENCY_LENGTH),
  };
}

function getInvoiceText(payload: Extract<PushPayload, { type: 'invoice' }>, language: Language): PushText {
  const { supplierName, totalCents, currency } = payload;
  const texts = PUSH_TEXTS[language];
  if (supplierName === null) return { title: texts.newInvoice, body: texts.openToView };

  const title = truncateText(supplierName, MAX_DISPLAYED_NAME_LENGTH);
  if (totalCents === null) return { title, body: texts.newInvoice };
  const amount = formatAmount(totalCents, currency);
  return { title, body: totalCents < 0 ? texts.describeCredit(amount) : texts.describeInvoice(amount) };
}

function getPushText(payload: PushPayload, language: Language): PushText {
  const texts = PUSH_TEXTS[language];
  switch (payload.type) {
    case 'invoice':
      return getInvoiceText(payload, language);
    case 'reminder':
      return { title: texts.reminderTitle, body: texts.describeReminder(payload.invoiceCount) };
    case 'top_up_credited':
      return { title: texts.topUpTitle, body: texts.describeTopUp(formatAmount(payload.amountCents, 'EUR')) };
    case 'low_balance':
      return { title: texts.lowBalanceTitle, body: texts.lowBalanceBody };
    case 'company_activated':
      return { title: texts.activationTitle, body: texts.activationBody };
  }
}

export function createPushMessage(fullPayload: PushPayload, recipient: PushRecipient): PushMessage {
  const { platform, pushToken, language, companyName, hasSeveralCompanies } = recipient;
  const payload = truncatePayload(fullPayload);
  const { title, body } = getPushText(payload, language);
  const companyLine = hasSeveralCompanies ? `\n${truncateText(companyName, MAX_DISPLAYED_NAME_LENGTH)}` : '';
  return { platform, pushToken, payload, title, body: body + companyLine };
}

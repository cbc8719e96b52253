import type { Language, LocalizedText } from '../language.js';
import { accountErrorTexts } from './accounts.js';
import { commonErrorTexts } from './common.js';
import { companyErrorTexts } from './companies.js';
import { invoiceErrorTexts } from './invoices.js';
import { walletErrorTexts } from './wallet.js';

const ERROR_TEXTS = {
  ...commonErrorTexts,
  ...accountErrorTexts,
  ...companyErrorTexts,
  ...invoiceErrorTexts,
  ...walletErrorTexts,
} satisfies Record<string, LocalizedText>;

export type ErrorCode = keyof typeof ERROR_TEXTS;

export function isErrorCode(value: string): value is ErrorCode {
  return Object.hasOwn(ERROR_TEXTS, value);
}

export function getErrorText(code: ErrorCode, language: Language): string {
  return ERROR_TEXTS[code][language];
}

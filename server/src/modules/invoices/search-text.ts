import Big from 'big.js';
import { deburr } from 'es-toolkit/string';
import type { Inspection } from '../../peppol/ubl/inspection.js';

// Three values of this length, at 3 bytes per UTF-16 unit, fit in a B-tree entry of 2,704 bytes.
const MAX_VALUE_LENGTH = 250;

const AMOUNT_WITH_DIGIT_GROUPS = /(?<![\d.])(\d{1,3}(?:[ .]\d{3})+)(\.\d{1,2})(?![\d.])/g;

function normalizeText(text: string): string {
  return deburr(text.normalize('NFKC').toLowerCase())
    .replaceAll(',', '.')
    .replace(/[\p{Dash}]/gu, '-');
}

function formatAmount(amountCents: number | null): string | null {
  return amountCents === null ? null : new Big(amountCents).div(100).toFixed(2);
}

export function createSearchText(inspection: Inspection, senderPeppolId: string): string {
  const { supplierName, payeeName, number, variableSymbol, totalCents, payableCents } = inspection;
  const amounts = [formatAmount(totalCents), formatAmount(payableCents)];
  const values = new Set([supplierName ?? senderPeppolId, payeeName, number, variableSymbol, ...amounts]);
  return [...values]
    .filter((value) => value !== null)
    .map((value) => normalizeText(value).slice(0, MAX_VALUE_LENGTH).toWellFormed())
    .join(' ');
}

/** Returns one LIKE pattern for each word of `search`. "1 284,62 €" is the single word "1284.62". */
export function createSearchPatterns(search: string): string[] {
  return normalizeText(search)
    .replace(/€|(?<=\d ?)eur\b/g, ' ')
    .replace(AMOUNT_WITH_DIGIT_GROUPS, (_match, whole: string, fraction: string) => whole.replace(/\D/g, '') + fraction)
    .split(/\s+/)
    .filter((word) => word !== '')
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

import Big from 'big.js';
import type { LocalizedText } from '../../locales/language.js';
import { UNIT_LABELS } from '../../locales/pdf-labels.js';
import type { Address, Period, VatSubtotal } from '../ubl/document-fields.js';

export const MISSING_VALUE = '–';

const NO_BREAK_SPACE = '\u00a0';
const DECIMAL_FORMAT = new Intl.NumberFormat('sk', { maximumFractionDigits: 20 });
const PRICE_FORMAT = new Intl.NumberFormat('sk', { minimumFractionDigits: 2, maximumFractionDigits: 20 });
const COUNTRY_NAMES = new Intl.DisplayNames('sk', { type: 'region' });

export function formatLabel({ sk, en }: LocalizedText): string {
  return sk === en ? sk : `${sk} / ${en}`;
}

export function joinValues(values: (string | null | undefined)[], separator: string): string {
  return values.filter(Boolean).join(separator);
}

export function formatPrice(decimal: string | null): string {
  return formatDecimal(decimal, PRICE_FORMAT);
}

export function formatAmount(cents: number | null, currency: string | null = null): string {
  if (cents === null) return MISSING_VALUE;
  const amount = formatPrice(new Big(cents).div(100).toFixed());
  return joinValues([amount, currency === 'EUR' ? '€' : currency], NO_BREAK_SPACE);
}

export function formatQuantity(quantity: string | null, unitCode: string | null): string {
  return joinValues(
    [formatDecimal(quantity, DECIMAL_FORMAT), unitCode && (UNIT_LABELS.get(unitCode) ?? unitCode)],
    ' ',
  );
}

export function formatPercent(percent: string): string {
  return `${formatDecimal(percent, DECIMAL_FORMAT)}${NO_BREAK_SPACE}%`;
}

/** A category other than the standard one shows its code, which the VAT summary explains. */
export function formatVatRate({ vatCategory, vatRate }: Pick<VatSubtotal, 'vatCategory' | 'vatRate'>): string {
  return (
    joinValues([vatCategory === 'S' ? null : vatCategory, vatRate && formatPercent(vatRate)], ' ') || MISSING_VALUE
  );
}

export function formatDate(date: string | null): string | null {
  return date && date.split('-').reverse().join('.');
}

export function formatPeriod(period: Period | null): string | null {
  return period && `${formatDate(period.startDate) ?? '…'} – ${formatDate(period.endDate) ?? '…'}`;
}

export function formatIban(iban: string | null): string | null {
  return iban && iban.replace(/.{4}(?!$)/g, '$& ');
}

export function formatAddress(address: Address | null, separator: string): string {
  if (!address) return '';
  const { streetLines, postalCode, city, region, countryCode } = address;
  const country = countryCode && /^[A-Z]{2}$/.test(countryCode) ? COUNTRY_NAMES.of(countryCode) : countryCode;
  const locality = joinValues([joinValues([postalCode, city], ' '), region, country], ', ');
  return joinValues([streetLines.join(', '), locality], separator);
}

/** Intl formats a decimal string exactly, without converting it to a floating-point number. */
function formatDecimal(decimal: string | null, format: Intl.NumberFormat): string {
  return decimal === null ? MISSING_VALUE : format.format(decimal as `${number}`).replace('-', '−');
}

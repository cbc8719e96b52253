import Big from 'big.js';
import { stringify } from 'csv-stringify/sync';

/** A number is an amount in cents. */
export type CsvCell = string | number | null;

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
export const BYTE_ORDER_MARK = '\uFEFF';

const INTEGER_THAT_EXCEL_KEEPS = /^[1-9]\d{0,10}$/;
const NUMBER_OR_DATE = /^(?=.*\d)([\d\s.,:/()%€e+-]|jan|feb|mar|apr|máj|jún|júl|aug|sep|okt|nov|dec)+$/i;

/** Formats one line for an Excel with Slovak settings. Text that would start a formula gets a leading apostrophe. */
export function formatCsvLine(cells: CsvCell[]): string {
  return stringify([cells], {
    delimiter: ';',
    record_delimiter: '\r\n',
    escape_formulas: true,
    quoted_match: /[\t,]/,
    cast: {
      string: (text) => text.replace(/[\r\n]+/g, ' ').trimStart(),
      number: (cents) => ({ value: new Big(cents).div(100).toFixed(2).replace('.', ','), quoted_match: [] }),
    },
  });
}

/**
 * Excel would read "0012" as 12, "1/2027" as a date, and round a long number. A trailing tab makes it keep the text,
 * is invisible, and unlike ="0012" is no formula.
 */
export function formatIdentifier(identifier: string | null): string | null {
  if (identifier === null || INTEGER_THAT_EXCEL_KEEPS.test(identifier)) return identifier;
  return NUMBER_OR_DATE.test(identifier) ? `${identifier}\t` : identifier;
}

/** Converts YYYY-MM-DD to DD.MM.YYYY. */
export function formatDate(date: string | null): string | null {
  return date && date.split('-').toReversed().join('.');
}

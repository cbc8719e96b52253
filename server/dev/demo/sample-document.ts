import { addDays } from 'date-fns';
import { getLocalDate } from '../../src/infrastructure/time.js';
import type { InvoiceXmlOptions, PartyOptions } from '../../testing/build-invoice-xml.js';
import type { DemoSupplier } from './suppliers.js';

interface SampleDocument {
  supplier: DemoSupplier;
  buyer: Partial<PartyOptions>;
  serialNumber: number;
  issuedAt: Date;
  termDays?: number;
}

export function createSampleOptions({
  supplier,
  buyer,
  serialNumber,
  issuedAt,
  termDays = 14,
}: SampleDocument): InvoiceXmlOptions {
  const issueDate = getLocalDate(issuedAt);
  const variableSymbol = issueDate.slice(0, 4) + String(serialNumber).padStart(4, '0');
  return {
    supplier: supplier.party,
    buyer,
    number: supplier.numberPrefix + variableSymbol,
    variableSymbol,
    iban: supplier.iban,
    lines: supplier.lines,
    issueDate,
    dueDate: getLocalDate(addDays(issuedAt, termDays)),
  };
}

import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

export function getFieldInvoicePath(fileName: string): string {
  return fileURLToPath(new URL(`field-invoices/${fileName}`, import.meta.url));
}

export function readFieldInvoice(fileName: string): Buffer {
  return readFileSync(getFieldInvoicePath(fileName));
}

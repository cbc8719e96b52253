import type { TFunction } from 'i18next';
import type { Schemas } from '../../shared/api/schemas';

export type Invoice = Schemas['Invoice'];
export type InvoiceDetail = Schemas['InvoiceDetail'];
export type InvoiceFields = Schemas['InvoiceFields'];
export type InvoicesTranslator = TFunction<'invoices'>;

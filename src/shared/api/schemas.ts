import type { components } from './generated/schema';

export type Schemas = components['schemas'];

export type InvoiceFilter = 'all' | 'unpaid' | 'overdue' | 'paid';

import { integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../../infrastructure/database/columns.js';
import { companies } from '../companies/tables.js';

export const deliveryStatusEnum = pgEnum('delivery_status', ['stored', 'failed', 'oversized']);

/** Documents that were fetched or attempted, and that the access point still lists. */
export const openDeliveries = pgTable(
  'open_deliveries',
  {
    companyId: uuid()
      .notNull()
      .references(() => companies.id, { onDelete: 'cascade' }),
    documentId: text().notNull(),
    senderPeppolId: text().notNull(),
    /** A stored document waits for its acknowledgement, and a failed one for nextAttemptAt. */
    status: deliveryStatusEnum().notNull(),
    failureCount: integer().notNull().default(0),
    /** The failures that occurred while reading and validating the XML. */
    processingFailureCount: integer().notNull().default(0),
    nextAttemptAt: timestampColumn(),
    lastError: text(),
    createdAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.companyId, table.documentId] })],
);

export const companyPolls = pgTable('company_polls', {
  companyId: uuid()
    .primaryKey()
    .references(() => companies.id, { onDelete: 'cascade' }),
  polledAt: timestampColumn().notNull(),
});

export type OpenDeliveryRow = typeof openDeliveries.$inferSelect;

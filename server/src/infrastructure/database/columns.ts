import { bigint, timestamp, type PgBigInt53BuilderInitial, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

/** Millisecond precision, so that a value survives the round trip through a JavaScript Date and a cursor. */
export function timestampColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export function centsColumn(): PgBigInt53BuilderInitial<''> {
  return bigint({ mode: 'number' });
}

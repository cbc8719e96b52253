import { fillPlaceholders, sql, type Column, type Query, type SQL } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { mapValues } from 'es-toolkit/object';
import pg from 'pg';
import { DRIZZLE_OPTIONS, type Database } from './database.js';

type Fields = Record<string, Column | SQL>;

type PlainSelect<Row> = (db: Database, placeholderValues: Record<string, unknown>) => Promise<Row[]>;

export const queryBuilder = new QueryBuilder(DRIZZLE_OPTIONS);

// These give the values of Drizzle's date() and centsColumn().
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);

/**
 * Prepares a query that Drizzle builds and pg alone runs. It is for pages of wide rows, where Drizzle's mapping of each
 * field costs a sixth of the request. A field's mapWith() has no effect.
 */
export function preparePlainSelect<Selection extends Fields>(
  name: string,
  fields: Selection,
  buildQuery: (aliasedFields: Record<string, SQL.Aliased>) => { toSQL(): Query },
): PlainSelect<SelectResultFields<Selection>> {
  const { sql: text, params } = buildQuery(mapValues(fields, (field, key) => sql`${field}`.as(String(key)))).toSQL();
  return async (db, placeholderValues) => {
    const { rows } = await db.$client.query({ name, text, types }, fillPlaceholders(params, placeholderValues));
    return rows;
  };
}

/** Formats `column` as Date's toISOString() does, which saves parsing and formatting it again. */
export function selectIsoTimestamp<Value extends string | null>(column: Column): SQL<Value> {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

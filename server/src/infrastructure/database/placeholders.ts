import { getTableColumns, Param, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { mapValues } from 'es-toolkit/object';

/** Drizzle passes a placeholder's null to the column's encoder, and that of a timestamp then throws. */
function createPlaceholder(column: Column, name: string): SQL {
  const mapToDriverValue = (value: unknown): unknown => (value === null ? null : column.mapToDriverValue(value));
  return sql`${new Param(sql.placeholder(name), { mapToDriverValue })}`;
}

/** Returns the values of a prepared insert that takes a complete row of `table`. */
export function createPlaceholders<Table extends PgTable>(table: Table): Record<keyof Table['_']['columns'], SQL> {
  return mapValues(getTableColumns(table), (column, name) => createPlaceholder(column, String(name)));
}

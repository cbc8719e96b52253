import { sql, type Column, type SQL } from 'drizzle-orm';

export type Fields = Record<string, Column | SQL>;

/** Selects `fields` as the text of one JSON object. A timestamp needs selectIsoTimestamp to get the API's format. */
export function selectJsonText(fields: Fields): SQL<string> {
  const namedFields = Object.entries(fields).map(([name, field]) => sql`${field} as ${sql.identifier(name)}`);
  return sql`(select row_to_json(fields)::text from (select ${sql.join(namedFields, sql`, `)}) as fields)`;
}

/** Formats `column` as Date's toISOString() does. */
export function selectIsoTimestamp<Value extends string | null>(column: Column): SQL<Value> {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

import { sql, type Expression, type RawBuilder, type Selectable, type SqlBool } from 'kysely';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

/** The operand of `=` that matches any of `values`. Unlike `in`, it accepts an empty list. */
export function matchAny(values: readonly string[]): RawBuilder<string> {
  return sql`any(${values})`;
}

function convertToSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/**
 * Updates many rows, matched by `keyColumn`, in one statement. All `rows` have the same columns.
 * `condition` refers to the stored row as `target`.
 */
export async function updateRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  keyColumn: keyof Tables[Table] & string,
  rows: readonly Partial<Selectable<Tables[Table]>>[],
  condition?: Expression<SqlBool>,
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow).map(name => ({ name, sqlName: convertToSnakeCase(name) }));
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(columns.map(({ name, sqlName }) => [sqlName, row[name]])),
  );
  const assignments = columns
    .filter(({ name }) => name !== keyColumn)
    .map(({ name }) => sql`${sql.id(name)} = source.${sql.id(name)}`);
  // The list of keys is redundant, but stops the planner from starting with `condition` alone.
  const keys = rows.map((row: Record<string, unknown>) => row[keyColumn]);
  await sql`
    update ${sql.table(table)} target set ${sql.join(assignments)}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)}) source
    where target.${sql.id(keyColumn)} = source.${sql.id(keyColumn)}
      ${condition ? sql`and target.${sql.id(keyColumn)} = any(${keys}) and ${condition}` : sql``}
  `.execute(db);
}

import { Column, is, SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Executor } from './client.ts';
import { prepareQuery, type Bindable } from './prepareQuery.ts';

type FlatColumns = Record<string, Column | SQL>;

interface Field {
  alias: string;
  groupName?: string;
  name: string;
  column: Column | SQL;
}

/** `prepareQuery` for a selection with groups of columns, each of which becomes an object in the row. */
export function prepareNestedQuery<
  Columns extends Record<string, Column | SQL | FlatColumns>,
  Values extends object,
>(
  columns: Columns,
  buildClauses: (values: Bindable<Values>) => SQL,
): (executor: Executor, values: Values) => Promise<SelectResultFields<Columns>[]> {
  const fields = Object.entries(columns).flatMap(([name, entry]): Field[] =>
    is(entry, Column) || is(entry, SQL)
      ? [{ alias: name, name, column: entry }]
      : Object.entries(entry).map(([key, column]) => ({
          alias: `${name}.${key}`,
          groupName: name,
          name: key,
          column,
        })),
  );
  const selectRows = prepareQuery(
    Object.fromEntries(fields.map(({ alias, column }) => [alias, column])),
    buildClauses,
  );

  return async (executor, values) =>
    (await selectRows(executor, values)).map((row) => nestRow(row, fields) as SelectResultFields<Columns>);
}

function nestRow(flatRow: Record<string, unknown>, fields: Field[]): object {
  const row: Record<string, unknown> = {};
  for (const { alias, groupName, name } of fields) {
    const target = groupName ? ((row[groupName] ??= {}) as Record<string, unknown>) : row;
    target[name] = flatRow[alias];
  }
  return row;
}

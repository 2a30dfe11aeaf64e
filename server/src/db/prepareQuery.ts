import { fillPlaceholders, sql, type Column, type Placeholder, type Query, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Executor } from './client.ts';

/** `Values`, where any value may be a placeholder instead. */
export type Bindable<Values> = { [Name in keyof Values]: Values[Name] | Placeholder };

const dialect = new PgDialect({ casing: 'snake_case' });
let statementCount = 0;

/** A select or RETURNING list whose rows have the keys of `columns`. */
export function listColumns(columns: Record<string, Column | SQL>): SQL {
  const selection = Object.entries(columns).map(
    ([name, column]) => sql`${column} as ${sql.identifier(name)}`,
  );
  return sql.join(selection, sql`, `);
}

/** `prepareStatement` for a select of `columns`. */
export function prepareQuery<Columns extends Record<string, Column | SQL>, Values extends object>(
  columns: Columns,
  buildClauses: (values: Bindable<Values>) => SQL,
): (executor: Executor, values: Values) => Promise<SelectResultFields<Columns>[]> {
  return prepareStatement<Values, SelectResultFields<Columns>>(
    (values) => sql`select ${listColumns(columns)} ${buildClauses(values)}`,
  );
}

/**
 * A statement for the busiest routes. Its SQL is built once and PostgreSQL parses it once per connection,
 * for each combination of values that are present; `buildStatement` gets null or undefined for an absent one.
 * Rows skip Drizzle's mapping, so every column must be of a type that pg decodes the same way.
 */
export function prepareStatement<Values extends object, Row = never>(
  buildStatement: (values: Bindable<Values>) => SQL,
): (executor: Executor, values: Values) => Promise<Row[]> {
  const statements = new Map<string, Query & { name: string }>();

  function getStatement(values: Values): Query & { name: string } {
    const names = Object.keys(values).filter((name) => (values[name as keyof Values] ?? null) !== null);
    const key = names.join();
    let statement = statements.get(key);
    if (!statement) {
      const placeholders = Object.fromEntries(names.map((name) => [name, sql.placeholder(name)]));
      const query = buildStatement({ ...values, ...placeholders });
      statement = { ...dialect.sqlToQuery(query), name: `statement_${statementCount++}` };
      statements.set(key, statement);
    }
    return statement;
  }

  return async (executor, values) => {
    const { name, sql: text, params } = getStatement(values);
    const { rows } = await executor.$client.query(
      { name, text },
      fillPlaceholders(params, values as Record<string, unknown>),
    );
    return rows as Row[];
  };
}

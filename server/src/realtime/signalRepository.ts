import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Executor } from '../db/client.ts';
import { prepareStatement } from '../db/prepareQuery.ts';
import { encodeSignal, SIGNAL_CHANNEL, type Signal } from './signals.ts';

/** An expression that sends the result of `encodeSignal` when its transaction commits. */
export function createSignalExpression(payloads: string[] | Placeholder): SQL {
  return sql`(select count(pg_notify(${SIGNAL_CHANNEL}, payload)) from unnest(${sql.param(payloads)}::text[]) payload)`;
}

const sendPayloads = prepareStatement<{ payloads: string[] }>(
  ({ payloads }) => sql`select ${createSignalExpression(payloads)}`,
);

export async function publishSignal(executor: Executor, signal: Signal): Promise<void> {
  await sendPayloads(executor, { payloads: encodeSignal(signal) });
}

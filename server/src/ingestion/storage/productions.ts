import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.ts';
import { events } from '../../db/schema/events.ts';
import { productionKeys } from '../../db/schema/ingestion.ts';
import type { Category } from '../../vocabulary.ts';
import { isAnyOf, upsertRows } from './bulkSql.ts';

interface ProductionTraits {
  titleKey: string;
  category: Category;
  /** The ids of the venue and of each artist. */
  memberIds: string[];
}

/**
 * Returns a production id per performance. Performances with one title and category are one production when
 * they share an artist or the venue; a performance that links two productions merges them.
 */
export async function resolveProductionIds(
  executor: Executor,
  performances: ProductionTraits[],
): Promise<string[]> {
  const keyLists = performances.map(({ titleKey, category, memberIds }) =>
    memberIds.map((memberId) => `${category} ${memberId} ${titleKey}`),
  );
  const storedRows = await executor
    .select()
    .from(productionKeys)
    .where(isAnyOf(productionKeys.key, [...new Set(keyLists.flat())]));
  const storedIds = new Set(storedRows.map((row) => row.productionId));
  const idsByKey = new Map(storedRows.map((row) => [row.key, row.productionId]));
  const replacements = new Map<string, string>();
  const findRootId = (id: string): string => (replacements.has(id) ? findRootId(replacements.get(id)!) : id);

  const newKeys: string[] = [];
  for (const keys of keyLists) {
    const ids = keys.flatMap((key) => idsByKey.get(key) ?? []).map(findRootId);
    const rootId = ids.find((id) => storedIds.has(id)) ?? ids[0] ?? randomUUID();
    for (const id of ids) if (id !== rootId) replacements.set(id, rootId);
    for (const key of keys.filter((key) => !idsByKey.has(key))) {
      idsByKey.set(key, rootId);
      newKeys.push(key);
    }
  }

  const getProductionId = (key: string): string => findRootId(idsByKey.get(key)!);
  const newRows = newKeys.map((key) => ({ key, productionId: getProductionId(key) }));
  await upsertRows(executor, productionKeys, [productionKeys.key], newRows);
  const mergedIds = [...replacements.keys()].filter((id) => storedIds.has(id));
  await replaceProductionIds(executor, mergedIds, mergedIds.map(findRootId));
  return keyLists.map((keys) => getProductionId(keys[0]!));
}

async function replaceProductionIds(executor: Executor, oldIds: string[], newIds: string[]): Promise<void> {
  if (oldIds.length === 0) return;
  for (const table of [productionKeys, events]) {
    await executor.execute(sql`
      update ${table} set production_id = new_id
      from unnest(${sql.param(oldIds)}::uuid[], ${sql.param(newIds)}::uuid[]) as replacement (old_id, new_id)
      where production_id = old_id`);
  }
}

import type supertest from 'supertest';

export function getIds(items: { id: string }[]) {
  return items.map((item) => item.id);
}

export async function fetchIds(request: supertest.Test) {
  return getIds((await request.expect(200)).body.items);
}

/** Follows `nextCursor` to the end, one item per page. */
export async function fetchPagedIds(createRequest: () => supertest.Test) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const { body } = await createRequest().query({ limit: 1, cursor }).expect(200);
    ids.push(...getIds(body.items));
    cursor = body.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

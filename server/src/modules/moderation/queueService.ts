import { z } from 'zod';
import type { Executor } from '../../db/client.ts';
import { createPage, decodeCursor, instantCursorSchema, type PageQuery } from '../../http/pagination.ts';
import { mapMessage } from '../chat/messageRow.ts';
import type { Reader } from '../events/eventCard.ts';
import { mapCase } from './caseSummary.ts';
import { countOpenCases, selectContextMessages, selectQueue } from './queueRepository.ts';
import type { QueuePage } from './schemas.ts';

const queueCursorSchema = z.tuple([z.boolean(), ...instantCursorSchema.def.items]);

/** Cases with open reports: hidden targets first, then the longest waiting. */
export async function listQueue(
  executor: Executor,
  { cursor, limit }: PageQuery,
  reader: Reader,
): Promise<QueuePage> {
  const rows = await selectQueue(executor, decodeCursor(cursor, queueCursorSchema), limit + 1);
  const [contextMessages, totalCount] = await Promise.all([
    selectContextMessages(
      executor,
      rows.map(({ caseId }) => caseId),
    ),
    countOpenCases(executor),
  ]);
  const page = createPage(
    rows,
    limit,
    (row) => [row.hiddenBy === null, row.firstReportedAt, row.caseId],
    (row) => ({
      ...mapCase(row, reader),
      messages: contextMessages.filter(({ caseId }) => caseId === row.caseId).map(mapMessage),
      reportCount: row.reportCount,
      reports: row.reports.map((report) => ({
        ...report,
        createdAt: new Date(report.createdAt).toISOString(),
      })),
    }),
  );
  return { ...page, totalCount };
}

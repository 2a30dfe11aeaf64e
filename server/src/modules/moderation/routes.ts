import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { createReader } from '../events/eventCard.ts';
import { decideCase, getAction, listActions, undoAction } from './actionService.ts';
import { listQueue } from './queueService.ts';
import { createReport } from './reportService.ts';
import {
  actionParamsSchema,
  actionSchema,
  decisionSchema,
  newReportSchema,
  queuePageSchema,
  reportReceiptSchema,
  sourceStatusSchema,
} from './schemas.ts';
import { listSourceStatuses } from './sourceStatus.ts';

export const moderationRoutes: Route[] = [
  defineRoute({
    operationId: 'createReport',
    summary: "Report a user, event or message that the caller can see, or update the caller's open report",
    method: 'post',
    path: '/reports',
    access: 'member',
    body: newReportSchema,
    result: reportReceiptSchema,
    status: 201,
    handle: ({ context, viewer, body }) => createReport(context, viewer.id, body),
  }),
  defineRoute({
    operationId: 'listModerationQueue',
    summary: 'List the targets with open reports: hidden ones first, then the longest waiting',
    method: 'get',
    path: '/moderation/cases',
    access: 'moderator',
    query: pageQuerySchema,
    result: queuePageSchema,
    handle: (input) => listQueue(input.context.database, input.query, createReader(input)),
  }),
  defineRoute({
    operationId: 'decideModerationCase',
    summary: "Close a case's open reports by hiding the target, suspending its author or dismissing them",
    method: 'post',
    path: '/moderation/cases/:id/actions',
    access: 'moderator',
    params: idParamsSchema,
    body: decisionSchema,
    result: actionSchema,
    status: 201,
    handle: async (input) => {
      const { context, params, viewer, body } = input;
      const actionId = await decideCase(context, { caseId: params.id, moderatorId: viewer.id }, body);
      return getAction(context.database, actionId, createReader(input));
    },
  }),
  defineRoute({
    operationId: 'listModerationActions',
    summary: 'List the recorded actions, newest first',
    method: 'get',
    path: '/moderation/actions',
    access: 'moderator',
    query: pageQuerySchema,
    result: createPageSchema(actionSchema),
    handle: (input) => listActions(input.context.database, input.query, createReader(input)),
  }),
  defineRoute({
    operationId: 'undoModerationAction',
    summary: 'Reverse an action and reopen its reports; idempotent',
    method: 'post',
    path: '/moderation/actions/:id/undo',
    access: 'moderator',
    params: actionParamsSchema,
    handle: ({ context, params, viewer }) => undoAction(context, params.id, viewer.id),
  }),
  defineRoute({
    operationId: 'listSourceStatuses',
    summary: "List each ticket source's state and latest ingestion runs",
    method: 'get',
    path: '/moderation/sources',
    access: 'moderator',
    result: z.object({ items: z.array(sourceStatusSchema) }),
    handle: async ({ context }) => ({ items: await listSourceStatuses(context) }),
  }),
];

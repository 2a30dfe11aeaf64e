import { z } from 'zod';
import { RUN_STATES } from '../../db/schema/ingestion.ts';
import { ACTION_TYPES, REPORT_REASONS, REPORT_STATUSES, TARGET_TYPES } from '../../db/schema/moderation.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { createTextSchema, hidingCauseSchema, instantSchema, userSummarySchema } from '../../http/schemas.ts';
import { MAX_REPORT_NOTE_LENGTH, MAX_SUSPENSION_REASON_LENGTH } from '../../text/textLimits.ts';
import { SITE_IDS } from '../../vocabulary.ts';
import { messageSchema } from '../chat/schemas.ts';
import { eventCardSchema } from '../events/eventCard.ts';

const targetTypeSchema = z.enum(TARGET_TYPES).meta({ id: 'ReportTargetType' });
const reportReasonSchema = z.enum(REPORT_REASONS).meta({ id: 'ReportReason' });

export const newReportSchema = z
  .strictObject({
    targetType: targetTypeSchema,
    targetId: z.uuid(),
    reason: reportReasonSchema,
    note: createTextSchema(0, MAX_REPORT_NOTE_LENGTH).nullish(),
  })
  .meta({ id: 'NewReport' });

export const reportReceiptSchema = z
  .object({ id: z.uuid(), status: z.enum(REPORT_STATUSES) })
  .meta({ id: 'ReportReceipt' });

const openReportSchema = z
  .object({
    id: z.uuid(),
    reporterName: z.string().nullable().meta({ description: 'Null for a deleted user.' }),
    reason: reportReasonSchema,
    note: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'OpenReport' });

const caseSchema = z
  .object({
    id: z.uuid(),
    targetType: targetTypeSchema,
    targetId: z.uuid().nullable().meta({ description: 'Null for a deleted user.' }),
    hiddenBy: hidingCauseSchema.nullable(),
    author: z
      .object({ ...userSummarySchema.shape, isSuspended: z.boolean(), canBeSuspended: z.boolean() })
      .nullable()
      .meta({ description: 'The reported user, host or sender. Null for a listed event or a deleted user.' }),
    event: eventCardSchema.nullable().meta({ description: "The reported event, or the message's room." }),
    text: z.string().nullable().meta({ description: "The message's text or the event's description." }),
  })
  .meta({ id: 'ModerationCase' });

const queueItemSchema = z
  .object({
    ...caseSchema.shape,
    messages: z.array(messageSchema).meta({
      description: "The reported message among its neighbours, or a user's latest in the reporters' rooms.",
    }),
    reportCount: z.int(),
    reports: z.array(openReportSchema).meta({ description: 'The first 20 open reports.' }),
  })
  .meta({ id: 'QueueItem' });

export const queuePageSchema = createPageSchema(queueItemSchema)
  .extend({ totalCount: z.int() })
  .meta({ id: 'QueuePage' });

export const decisionSchema = z
  .discriminatedUnion('type', [
    z.strictObject({ type: z.enum(['hide', 'dismiss']) }),
    z.strictObject({ type: z.literal('suspend'), reason: createTextSchema(1, MAX_SUSPENSION_REASON_LENGTH) }),
  ])
  .meta({ id: 'ModerationDecision' });

export const actionParamsSchema = z.object({ id: z.coerce.number().pipe(z.int32().min(1)) });

export const actionSchema = z
  .object({
    id: z.int(),
    type: z.enum(ACTION_TYPES),
    case: caseSchema,
    reason: z.string().nullable(),
    moderatorName: z.string().nullable(),
    createdAt: instantSchema,
    undoneByName: z.string().nullable(),
    undoneAt: instantSchema.nullable(),
    canBeUndone: z.boolean(),
  })
  .meta({ id: 'ModerationAction' });

const sourceRunSchema = z
  .object({
    id: z.int(),
    state: z.enum(RUN_STATES),
    startedAt: instantSchema,
    durationMs: z.int().nullable(),
    listingCount: z.int(),
    newListingCount: z.int(),
    malformedItemCount: z.int(),
    failedRequestCount: z.int(),
    errors: z.array(z.string()),
  })
  .meta({ id: 'SourceRun' });

export const sourceStatusSchema = z
  .object({
    siteId: z.enum(SITE_IDS),
    siteName: z.string(),
    state: z.enum([...RUN_STATES, 'stale', 'pending', 'disabled']).meta({
      description: "The latest run's state; `stale` if that is two days old, `pending` before the first run.",
    }),
    runs: z.array(sourceRunSchema).meta({ description: 'The latest runs, newest first.' }),
  })
  .meta({ id: 'SourceStatus' });

export type NewReport = z.infer<typeof newReportSchema>;
export type ReportReceipt = z.infer<typeof reportReceiptSchema>;
export type OpenReport = z.infer<typeof openReportSchema>;
export type ModerationCase = z.infer<typeof caseSchema>;
export type QueuePage = z.infer<typeof queuePageSchema>;
export type Decision = z.infer<typeof decisionSchema>;
export type ModerationAction = z.infer<typeof actionSchema>;
export type SourceStatus = z.infer<typeof sourceStatusSchema>;

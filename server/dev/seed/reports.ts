import type { AppContext } from '../../src/context.ts';
import { reports } from '../../src/db/schema/moderation.ts';
import { users } from '../../src/db/schema/users.ts';
import { sendText } from '../../src/modules/chat/sendMessage.ts';
import { joinMeetup } from '../../src/modules/meetups/attendanceService.ts';
import { createMeetup } from '../../src/modules/meetups/hostService.ts';
import { createReport } from '../../src/modules/moderation/reportService.ts';
import type { NewReport } from '../../src/modules/moderation/schemas.ts';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time/istanbulTime.ts';
import { seedPeople, type PersonKey } from './people.ts';

const STEP_INTERVAL_MS = 9 * MINUTE_MS;

const CONVERSATION = [
  ['gizem', 'Herkese teşekkürler, çok keyifli bir sabahtı!'],
  ['tolga', 'Fotoğrafları akşam buraya atarım.'],
  ['seller', 'Tükenen konserlere yarı fiyatına bilet! Önce kapora, IBAN için yazın.'],
  ['umut', 'Burası bunun yeri değil.'],
  ['seller', 'Sana soran olmadı. İşine bak.'],
] as const;

/** Fills the moderation queue with one target of each type, unless a report exists. Nothing upcoming stays public. */
export async function seedReports(context: AppContext): Promise<void> {
  if (await context.database.$count(reports)) return;
  const now = context.clock.getNow();
  const userIds = { ...(await seedPeople(context)), seller: await seedSeller(context) };
  let stepAt = addMilliseconds(now, -4 * HOUR_MS);

  function createStepContext(): AppContext {
    const instant = (stepAt = addMilliseconds(stepAt, STEP_INTERVAL_MS));
    return { ...context, clock: { getNow: () => instant } };
  }
  const submitReport = (reporter: PersonKey, report: NewReport): Promise<unknown> =>
    createReport(createStepContext(), userIds[reporter], report);

  const place = { venueName: 'Moda Sahili', lat: 40.9798, lng: 29.0254, capacity: 20 };
  const eventId = await createMeetup(
    createStepContext(),
    {
      ...place,
      title: 'Moda’da sabah yürüyüşü',
      category: 'walk',
      startsAt: addMilliseconds(now, -3.5 * HOUR_MS),
      endsAt: addMilliseconds(now, -3 * HOUR_MS),
    },
    { hostId: userIds.gizem, language: 'tr' },
  );
  for (const guest of ['tolga', 'umut', 'seller'] as const)
    await joinMeetup(createStepContext(), { eventId, userId: userIds[guest] });
  const messageIds: string[] = [];
  for (const [sender, text] of CONVERSATION)
    messageIds.push((await sendText(createStepContext(), { eventId, userId: userIds[sender] }, { text })).id);

  const advertisementId = await createMeetup(
    createStepContext(),
    {
      ...place,
      title: 'Yarı fiyatına konser bileti teslimi',
      category: 'other',
      description: 'Tüm konserlere bilet bulunur. Yer ayırtmak için 500 TL kapora gerekir, iade yoktur.',
      startsAt: addMilliseconds(now, 3 * DAY_MS),
    },
    { hostId: userIds.seller, language: 'tr' },
  );

  const message = { targetType: 'message', targetId: messageIds[2]! } as const;
  await submitReport('gizem', {
    ...message,
    reason: 'spam',
    note: 'Buluşmaya gelmedi, sadece reklam yapıyor.',
  });
  await submitReport('tolga', { ...message, reason: 'spam' });
  await submitReport('umut', {
    targetType: 'user',
    targetId: userIds.seller,
    reason: 'abuse',
    note: 'Uyarınca tersledi.',
  });
  const advertisement = { targetType: 'event', targetId: advertisementId } as const;
  await submitReport('selin', { ...advertisement, reason: 'spam', note: 'Buluşma değil, bilet satışı.' });
  await submitReport('kerem', { ...advertisement, reason: 'other', note: 'Kaporayı alıp kayboluyor.' });
  await submitReport('defne', { ...advertisement, reason: 'spam' });
}

async function seedSeller({ database, clock }: AppContext): Promise<string> {
  const now = clock.getNow();
  const [seller] = await database
    .insert(users)
    .values({ googleSub: 'dev-seller', displayName: 'Ucuz Bilet 34', termsAcceptedAt: now, createdAt: now })
    .returning();
  return seller!.id;
}

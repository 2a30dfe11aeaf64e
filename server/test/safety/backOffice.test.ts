import { describe, expect, it } from 'vitest';
import { ingestionRuns } from '../../src/db/schema/ingestion.ts';
import { runModeratorCommand } from '../../src/modules/moderation/moderatorCommand.ts';
import { postMessage } from '../chat/support.ts';
import { createMeetup, createMember } from '../support/factories.ts';
import { startTestServer, TEST_NOW } from '../support/testServer.ts';
import { createReportFixture, fetchQueue, fileReports } from './support.ts';

const server = await startTestServer({ DISABLED_SOURCES: 'mobilet' });

describe('the queue', () => {
  it('groups reports by target and pages with hidden targets first', async () => {
    const { guest, reporters, moderator, targets } = await createReportFixture(server);
    await fileReports([guest], targets.user);
    await fileReports(reporters, targets.message);
    const firstPage = await fetchQueue(moderator, 'limit=1');
    expect(firstPage).toMatchObject({
      totalCount: 2,
      items: [{ ...targets.message, reportCount: 3, hiddenBy: 'reports' }],
    });
    expect(await fetchQueue(moderator, `limit=1&cursor=${firstPage.nextCursor}`)).toMatchObject({
      items: [{ ...targets.user, reportCount: 1, event: null }],
      nextCursor: null,
    });
  });

  it('shows a message with two neighbours on each side', async () => {
    const { author, guest, eventId, moderator } = await createReportFixture(server);
    const ids: string[] = [];
    for (const text of '1234567') ids.push((await postMessage(author, eventId, text)).id);
    await fileReports([guest], { targetType: 'message', targetId: ids[3]! });
    expect((await fetchQueue(moderator)).items[0]!.messages.map(({ text }) => text)).toEqual([...'23456']);
  });

  it("shows a user's messages only from the reporters' rooms", async () => {
    const { author, guest, moderator, targets } = await createReportFixture(server);
    await postMessage(author, (await createMeetup(server, author)).id, 'Unrelated');
    await fileReports([guest], targets.user);
    expect((await fetchQueue(moderator)).items[0]!.messages).toMatchObject([{ text: 'Cheap tickets' }]);
  });
});

describe('GET /moderation/sources', () => {
  it("gives each site's state and its seven latest runs", async () => {
    const run = { siteId: 'biletix', state: 'succeeded', startedAt: TEST_NOW } as const;
    await server.database
      .insert(ingestionRuns)
      .values([
        ...Array.from({ length: 8 }, () => run),
        { ...run, state: 'blocked' },
        { ...run, siteId: 'biletinial' },
        { ...run, siteId: 'passo', startedAt: new Date('2027-01-07') },
      ]);
    const { body } = await (await createMember(server, { isModerator: true })).api.get('/moderation/sources');
    expect(body.items).toMatchObject([
      { siteId: 'biletix', state: 'blocked', runs: { length: 7 } },
      { siteId: 'biletinial', state: 'succeeded' },
      { siteId: 'passo', state: 'stale' },
      { siteId: 'mobilet', state: 'disabled' },
      { siteId: 'bubilet', state: 'pending' },
    ]);
  });
});

describe('the moderator command', () => {
  const runCommand = (...words: string[]) => runModeratorCommand(server.database, words);

  it('grants and revokes access for a session that is already open', async () => {
    const member = await createMember(server);
    await runCommand('grant', member.id);
    await member.api.get('/moderation/cases').expect(200);
    await runCommand('revoke', member.googleSub);
    await member.api.get('/moderation/cases').expect(403);
  });

  it('finds a user by a name typed without accents', async () => {
    const member = await createMember(server, { displayName: 'Çağrı Demir' });
    expect(await runCommand('find', 'cagri', 'demir')).toContain(member.id);
  });

  it('lists only moderators', async () => {
    await createMember(server);
    const moderator = await createMember(server, { isModerator: true });
    expect((await runCommand('list')).split('\n')).toEqual([expect.stringContaining(moderator.id)]);
  });

  it('refuses a display name as the id', async () => {
    await createMember(server);
    await expect(runCommand('grant', 'Deniz')).rejects.toThrow('No user has the id "Deniz"');
  });

  it('prints the usage for an unknown command', async () => {
    await expect(runCommand('promote')).rejects.toThrow('Usage:');
  });
});

import { HOUR_MS } from '../../constants/durations';
import {
  emitBackgroundEvent,
  emitForegroundEvent,
  notifeeModule,
  notifeeState,
} from '../../test/fakeNotifee';
import { AlarmType, AndroidStyle, EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { i18n } from '../../i18n/i18n';
import { createPush } from '../../test/notificationFactories';
import type { LocalNotification } from '../notificationDisplay';
import { notifeeDisplay } from './notifeeDisplay';

const payload = {
  displayId: 'display-1',
  accountId: 'user-1',
  target: { kind: 'room', id: 'event-1' },
} as const;
const conversation = createPush().conversation!;
const MESSAGE: LocalNotification = {
  id: 'room-1',
  channel: 'message',
  title: 'New message',
  body: 'Hi',
  timestamp: Date.now(),
  conversation,
  payload,
};

async function showMessage(values: Partial<LocalNotification> = {}) {
  await notifeeDisplay.show({ ...MESSAGE, ...values });
  return notifeeState.shown.get(MESSAGE.id)!;
}

function createReminder(id: string, hoursFromNow: number): LocalNotification {
  return {
    ...MESSAGE,
    id,
    channel: 'reminder',
    conversation: null,
    timestamp: Date.now() + hoursFromNow * HOUR_MS,
  };
}

if (Platform.OS === 'android') {
  it('creates a channel per type in the current language', async () => {
    await i18n.changeLanguage('de');
    await notifeeDisplay.configure();
    const [channels] = notifeeModule.createChannels.mock.lastCall!;
    expect(channels).toHaveLength(6);
    expect(channels).toContainEqual(expect.objectContaining({ id: 'price_alert', name: 'Preisalarme' }));
  });

  it('shows a conversation in messaging style with both actions', async () => {
    expect((await showMessage()).android).toMatchObject({
      channelId: 'message',
      pressAction: { id: 'default', launchActivity: 'default' },
      style: {
        type: AndroidStyle.MESSAGING,
        title: 'Sunday walk',
        messages: [{ text: 'Hi', person: { name: 'Ece' } }],
      },
      actions: [{ title: 'Reply', input: { allowFreeFormInput: true } }, { title: 'Mark as read' }],
    });
  });

  it('offers no reply in a closed room', async () => {
    const { android } = await showMessage({ conversation: { ...conversation, canReply: false } });
    expect(android?.actions ?? []).toEqual([]);
  });

  it("escapes the users' text, which Android parses as HTML", async () => {
    const text = '<b>R&B';
    const messages = [{ ...conversation.messages[0]!, text }];
    const escapedText = '&lt;b>R&amp;B';
    expect(
      await showMessage({ title: text, body: text, conversation: { title: text, messages, canReply: true } }),
    ).toMatchObject({
      title: escapedText,
      body: escapedText,
      android: { style: { title: escapedText, messages: [{ text: escapedText }] } },
    });
  });

  it('schedules an alarm that needs no exact-alarm permission', async () => {
    await notifeeDisplay.replaceScheduled([createReminder('walk', 2)]);
    expect(notifeeState.scheduled.get('walk')?.trigger.alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  it("opens the app's notification settings", async () => {
    await notifeeDisplay.openSystemSettings();
    expect(notifeeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
} else {
  it('registers the actions in the current language', async () => {
    await i18n.changeLanguage('de');
    await notifeeDisplay.configure();
    expect(notifeeModule.setNotificationCategories.mock.lastCall![0]).toMatchObject([
      {
        id: 'conversation',
        actions: [{ id: 'reply', title: 'Antworten', input: { buttonText: 'Senden' } }, { id: 'markRead' }],
      },
    ]);
  });

  it("shows a conversation in its room's thread with the actions' category", async () => {
    expect((await showMessage()).ios).toMatchObject({ threadId: 'event-1', categoryId: 'conversation' });
  });

  it("leaves the users' text unescaped", async () => {
    expect((await showMessage({ body: '<b>R&B' })).body).toBe('<b>R&B');
  });

  it('sets the badge and resets it on clear', async () => {
    await notifeeDisplay.setBadgeCount(3);
    expect(notifeeState.badgeCount).toBe(3);
    await notifeeDisplay.clear();
    expect(notifeeState.badgeCount).toBe(0);
  });

  it("opens the app's settings", async () => {
    await notifeeDisplay.openSystemSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
}

it.each([
  [-1, false],
  [0, false],
  [1, true],
  [2, true],
])('maps authorizationStatus %d to granted %s', async (authorizationStatus, isGranted) => {
  notifeeState.authorizationStatus = authorizationStatus;
  expect(await notifeeDisplay.isPermissionGranted()).toBe(isGranted);
});

it('dismisses only the given notifications', async () => {
  for (const id of ['first', 'second']) await notifeeDisplay.show({ ...MESSAGE, id });
  await notifeeDisplay.dismiss(['first']);
  expect([...notifeeState.shown.keys()]).toEqual(['second']);
});

it('lists the payloads of the shown notifications', async () => {
  await notifeeDisplay.show(MESSAGE);
  expect(await notifeeDisplay.listShownPayloads()).toEqual([MESSAGE.payload]);
});

it('shows a silent update without a sound or a banner', async () => {
  await notifeeDisplay.show({ ...MESSAGE, isSilent: true });
  const notification = notifeeState.shown.get(MESSAGE.id);
  expect(notification).not.toHaveProperty('ios.sound');
  expect(notification).toMatchObject(
    Platform.OS === 'ios'
      ? { ios: { interruptionLevel: 'passive', foregroundPresentationOptions: { banner: false } } }
      : { android: { onlyAlertOnce: true } },
  );
});

it('moves, removes and skips scheduled notifications to match the list', async () => {
  await notifeeDisplay.replaceScheduled([createReminder('moved', 2), createReminder('removed', 3)]);
  const movedReminder = createReminder('moved', 5);
  await notifeeDisplay.replaceScheduled([createReminder('past', -1), movedReminder]);
  expect([...notifeeState.scheduled].map(([id, { trigger }]) => [id, trigger.timestamp])).toEqual([
    ['moved', movedReminder.timestamp],
  ]);
});

describe('responses', () => {
  function listenForResponses() {
    const handler = jest.fn(async () => undefined);
    notifeeDisplay.onResponse(handler);
    return handler;
  }

  it('reports a tap in the foreground and ignores a dismissal', async () => {
    const handler = listenForResponses();
    const detail = { notification: await showMessage(), pressAction: { id: 'default' } };
    emitForegroundEvent({ type: EventType.DISMISSED, detail });
    emitForegroundEvent({ type: EventType.PRESS, detail });
    expect(handler.mock.calls).toEqual([[{ action: 'open', payload }]]);
  });

  it('reports a reply in the background with its text', async () => {
    const handler = listenForResponses();
    const detail = { notification: await showMessage(), pressAction: { id: 'reply' }, input: 'On my way' };
    await emitBackgroundEvent({ type: EventType.ACTION_PRESS, detail });
    expect(handler.mock.calls).toEqual([[{ action: 'reply', text: 'On my way', payload }]]);
  });

  it('reports the tap that launched the app, but not an earlier action', async () => {
    const notification = await showMessage();
    notifeeState.initialNotification = { notification, pressAction: { id: 'reply' }, input: 'Sent already' };
    const actionHandler = listenForResponses();
    notifeeState.initialNotification = { notification, pressAction: { id: 'default' } };
    const tapHandler = listenForResponses();
    await waitFor(() => expect(tapHandler).toHaveBeenCalledWith({ action: 'open', payload }));
    expect(actionHandler).not.toHaveBeenCalled();
  });
});

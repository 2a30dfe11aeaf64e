import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { listPushes, type Push, type ServerFrame } from '../../api/generated';
import { socketClient } from '../../api/socketClient';
import type { BackgroundScheduler, PushGateway } from '../../platform/pushGateway';
import { coalesceTask, createTaskQueue } from '../../utils/taskQueue';
import { captureSession } from './captureSession';
import { ignoreRequestErrors } from './ignoreRequestErrors';

const TOKEN_KEY = 'fuaye.push.token';
const RECEIVED_KEY = 'fuaye.push.received';
/** Well above the 20 pushes that the server keeps outstanding. */
const MAX_RECEIVED_COUNT = 200;
/** After these frames, pushes may have been missed or withdrawn. */
const CATCH_UP_FRAME_TYPES: ServerFrame['type'][] = ['ready', 'resync', 'room_revoked', 'rooms_reset'];

/** The latest revision received for each group key, oldest first. */
async function loadReceivedRevisions(): Promise<Map<string, number>> {
  return new Map(JSON.parse((await AsyncStorage.getItem(RECEIVED_KEY)) ?? '[]'));
}

async function recordReceived(revisions: Map<string, number>, { groupKey, revision }: Push): Promise<void> {
  revisions.delete(groupKey);
  revisions.set(groupKey, revision);
  await AsyncStorage.setItem(RECEIVED_KEY, JSON.stringify([...revisions].slice(-MAX_RECEIVED_COUNT)));
}

/** Receives over the app's socket, and over HTTP from a background task, on resume and on reconnection. */
export function createSocketPushGateway(
  scheduler: BackgroundScheduler,
  reportError: (error: Error) => void,
): PushGateway {
  const receiveHandlers: ((push: Push) => Promise<void>)[] = [];
  const catchUpHandlers: ((outstandingPushes: Push[]) => Promise<void>)[] = [];
  // One queue orders frames and fetches, so an older response cannot withdraw a newer push.
  const enqueue = createTaskQueue();

  async function deliverPushes(pushes: Push[], isSessionCurrent: () => boolean): Promise<void> {
    const revisions = await loadReceivedRevisions();
    for (const push of pushes) {
      if (!isSessionCurrent() || push.revision <= (revisions.get(push.groupKey) ?? 0)) continue;
      for (const handler of receiveHandlers) await handler(push);
      await recordReceived(revisions, push);
    }
  }

  const catchUp = coalesceTask(async () => {
    const isSessionCurrent = captureSession();
    if (!isSessionCurrent()) return;
    const pushes = (await listPushes()).data.items;
    await deliverPushes(pushes, isSessionCurrent);
    if (!isSessionCurrent()) return;
    for (const handler of catchUpHandlers) await handler(pushes);
  }, enqueue);

  async function handleFrame(frame: ServerFrame): Promise<void> {
    const isSessionCurrent = captureSession();
    if (frame.type === 'push') await enqueue(() => deliverPushes([frame.push], isSessionCurrent));
    else if (CATCH_UP_FRAME_TYPES.includes(frame.type)) await catchUp();
  }

  return {
    start(sessionRestored) {
      void enqueue(() => sessionRestored);
      scheduler.defineTask(catchUp);
      socketClient.subscribeToFrames(
        (frame) => void handleFrame(frame).catch(ignoreRequestErrors(reportError)),
      );
      AppState.addEventListener('change', (state) => {
        if (state === 'active') catchUp().catch(ignoreRequestErrors(reportError));
      });
    },

    async register() {
      const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
      await AsyncStorage.setItem(TOKEN_KEY, token);
      await scheduler.enable();
      return token;
    },

    async unregister() {
      await enqueue(() => AsyncStorage.multiRemove([TOKEN_KEY, RECEIVED_KEY]));
      await scheduler.disable();
    },

    onReceive: (handler) => void receiveHandlers.push(handler),
    onCatchUp: (handler) => void catchUpHandlers.push(handler),
    catchUp,
  };
}

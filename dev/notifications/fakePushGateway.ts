import type { Push } from '../../src/api/generated';
import type { BackgroundScheduler, PushGateway } from '../../src/platform/pushGateway';
import { createSocketPushGateway } from '../../src/services/push/socketPushGateway';

interface FakePushGateway extends PushGateway {
  /** Hands a push to the app without the server. */
  firePush(push: Push): Promise<void>;
  /** Runs the background task as the system would, if it is enabled. */
  runBackgroundTask(): Promise<void>;
}

/** The real gateway on a scheduler that runs on demand, plus local events. */
function createFakePushGateway(): FakePushGateway {
  const receiveHandlers: ((push: Push) => Promise<void>)[] = [];
  let backgroundTask: (() => Promise<void>) | undefined;
  let isTaskEnabled = false;
  const scheduler: BackgroundScheduler = {
    defineTask: (task) => void (backgroundTask = task),
    enable: async () => void (isTaskEnabled = true),
    disable: async () => void (isTaskEnabled = false),
  };
  const gateway = createSocketPushGateway(scheduler, console.error);

  return {
    ...gateway,
    onReceive(handler) {
      receiveHandlers.push(handler);
      gateway.onReceive(handler);
    },
    async firePush(push) {
      for (const handler of receiveHandlers) await handler(push);
    },
    async runBackgroundTask() {
      if (isTaskEnabled) await backgroundTask?.();
    },
  };
}

export const fakePushGateway = createFakePushGateway();

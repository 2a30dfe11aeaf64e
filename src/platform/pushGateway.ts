import type { Push } from '../api/generated';

export interface PushGateway {
  /** Call once from the entry point. Nothing is delivered before `sessionRestored` resolves. */
  start(sessionRestored: Promise<void>): void;
  /** Returns this device's push token, which stays the same until `unregister`. */
  register(): Promise<string>;
  /** Forgets the token and everything received. Needs no network. */
  unregister(): Promise<void>;
  /** `handler` gets each revision of a push once, whichever way it arrived. */
  onReceive(handler: (push: Push) => Promise<void>): void;
  /** `handler` gets the current content of all unread pushes after each catch-up. */
  onCatchUp(handler: (outstandingPushes: Push[]) => Promise<void>): void;
  /** Fetches the pushes that were missed. */
  catchUp(): Promise<void>;
}

/** Runs a task periodically while the app is not in the foreground. */
export interface BackgroundScheduler {
  defineTask(task: () => Promise<void>): void;
  enable(): Promise<void>;
  disable(): Promise<void>;
}

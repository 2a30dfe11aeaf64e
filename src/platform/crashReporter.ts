export interface CrashReporter {
  /** Never throws; a report that cannot be delivered is dropped. */
  reportError(error: Error): void;
}

// Import this before the scheduler. It stands in for the two Expo modules that run background tasks.

const mockTasks = new Map<string, () => Promise<number>>();
const mockRegisteredNames = new Set<string>();

jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: () => Promise<number>) => mockTasks.set(name, task),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async (name: string) => void mockRegisteredNames.add(name)),
  unregisterTaskAsync: async (name: string) => void mockRegisteredNames.delete(name),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

/** Runs the registered tasks as the system would, and returns their BackgroundTaskResult values. */
export function runBackgroundTasks() {
  return Promise.all([...mockRegisteredNames].map((name) => mockTasks.get(name)!()));
}

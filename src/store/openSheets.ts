import { create } from 'zustand';

export const useOpenSheetsStore = create<{ count: number }>(() => ({ count: 0 }));

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useOpenSheetsStore.setState(({ count }) => ({ count: count + 1 }));
  return () => useOpenSheetsStore.setState(({ count }) => ({ count: count - 1 }));
}

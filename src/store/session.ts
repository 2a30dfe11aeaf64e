import { create } from 'zustand';

export interface Session {
  token: string;
  user: { id: string };
}

export const useSessionStore = create<{ session: Session | null }>(() => ({ session: null }));

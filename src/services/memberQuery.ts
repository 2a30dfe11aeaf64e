import { useSessionStore } from '../store/session';

/** The `enabled` option of a member-only query. It is read at refetch time, which can precede the render after a sign-out. */
export function useMemberQueryGuard(): () => boolean {
  const isMember = useSessionStore((state) => state.session !== null);
  return () => isMember && useSessionStore.getState().session !== null;
}

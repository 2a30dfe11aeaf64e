import { navigationRef } from '../navigators/navigationRef';
import type { RootStackParamList } from '../navigators/types';
import { useRequireMember } from './useRequireMember';

/** The returned function opens the meetup form, after sign-in for a visitor. */
export function useOpenMeetupForm(): (params?: RootStackParamList['MeetupForm']) => void {
  const requireMember = useRequireMember();
  return (params) => requireMember(() => navigationRef.navigate('MeetupForm', params));
}

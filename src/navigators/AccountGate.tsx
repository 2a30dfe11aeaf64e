import type { ReactNode } from 'react';
import { SuspendedScreen } from '../screens/account/SuspendedScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { usePreferencesStore } from '../store/preferences';
import { useSessionStore } from '../store/session';

/** Replaces the navigator during onboarding and suspension. A link that opened the app applies afterwards. */
export function AccountGate({ children }: { children: ReactNode }): ReactNode {
  const hasCompletedOnboarding = usePreferencesStore((state) => state.hasCompletedOnboarding);
  const suspension = useSessionStore((state) => state.suspension);
  if (!hasCompletedOnboarding) return <OnboardingScreen />;
  return suspension ? <SuspendedScreen reason={suspension.reason} /> : children;
}

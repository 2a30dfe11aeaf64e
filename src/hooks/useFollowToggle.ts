import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { Artist } from '../api/generated';
import { useChangeFollow, useIsFollowed } from '../services/artists';
import { playSelectionHaptic } from '../utils/haptics';
import { useRequireMember } from './useRequireMember';

interface FollowToggle {
  isFollowed: boolean;
  /** The props of the button that follows or unfollows. */
  button: { label: string; accessibilityLabel: string; icon: LucideIcon; onPress: () => void };
}

export function useFollowToggle(artist: Artist): FollowToggle {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  const isFollowed = useIsFollowed(artist.id);
  const { mutate: changeFollow } = useChangeFollow();

  function toggleFollow(): void {
    playSelectionHaptic();
    changeFollow({ artist, isFollowed: !isFollowed });
  }

  const state = isFollowed ? 'following' : 'follow';
  return {
    isFollowed,
    button: {
      label: t(`discovery.artists.${state}`),
      accessibilityLabel: t(`discovery.artists.${state}Label`, { name: artist.name }),
      icon: isFollowed ? Check : Plus,
      onPress: () => requireMember(toggleFollow),
    },
  };
}

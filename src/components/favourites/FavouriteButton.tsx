import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventCard } from '../../api/generated';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useChangeFavourite, useFavouriteState } from '../../services/favourites';
import { playSelectionHaptic } from '../../utils/haptics';
import { IconButton, type IconButtonProps } from '../ui/IconButton';

interface FavouriteButtonProps extends Pick<IconButtonProps, 'variant' | 'style'> {
  event: Pick<EventCard, 'id' | 'title'>;
}

export function FavouriteButton({ event, variant, style }: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const requireMember = useRequireMember();
  const isSaved = useFavouriteState(event.id) !== undefined;
  const { mutate: changeFavourite } = useChangeFavourite();
  const action = isSaved ? 'remove' : 'save';
  const savedColor = variant === 'overImage' ? 'accentFill' : 'accent';

  function toggleFavourite(): void {
    playSelectionHaptic();
    changeFavourite({ eventId: event.id, action });
  }

  return (
    <IconButton
      icon={Heart}
      label={t(`discovery.favourites.${action}`, { title: event.title })}
      variant={variant}
      color={isSaved ? savedColor : undefined}
      isFilled={isSaved}
      onPress={() => requireMember(toggleFavourite)}
      style={style}
    />
  );
}

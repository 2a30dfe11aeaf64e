import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Artist } from '../../api/generated';
import { useFollowToggle } from '../../hooks/useFollowToggle';
import { useFollowerCountText } from '../../hooks/useFollowerCountText';
import { useTheme } from '../../hooks/useTheme';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

export function ArtistRow({ artist, style }: { artist: Artist; style?: StyleProp<ViewStyle> }): ReactElement {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { isFollowed, button } = useFollowToggle(artist);
  const followerCountText = useFollowerCountText(artist);
  return (
    <ListRow
      title={artist.name}
      subtitle={artist.followerCount > 0 ? followerCountText : undefined}
      leading={<Avatar name={artist.name} imageUrl={artist.imageUrl} size={46} />}
      onPress={() => navigation.dispatch(StackActions.push('Artist', { artistId: artist.id }))}
      trailing={
        <Button
          {...button}
          size="small"
          variant={isFollowed ? 'secondary' : 'outline'}
          style={tw`gap-1 px-3`}
        />
      }
      style={style}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Artist } from '../../api/generated';
import { useFollowerCountText } from '../../hooks/useFollowerCountText';
import { useFollowToggle } from '../../hooks/useFollowToggle';
import { useTheme } from '../../hooks/useTheme';
import { refreshArtist, useArtistEvents } from '../../services/artists';
import { useIsOffline } from '../../store/connectivity';
import { PagedEventList } from '../event/PagedEventList';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { OfflineBanner } from '../ui/OfflineBanner';
import { SectionHeader } from '../ui/SectionHeader';

export function ArtistContent({ artist }: { artist: Artist }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const events = useArtistEvents(artist.id);
  const { isFollowed, button } = useFollowToggle(artist);

  const header = (
    <View style={tw`px-5`}>
      <View style={tw`items-center gap-1`}>
        <Avatar name={artist.name} imageUrl={artist.imageUrl} size={128} style={tw`mb-2`} />
        <AppText role="heading" variant="screenTitle" style={tw`text-center`}>
          {artist.name}
        </AppText>
        <AppText color="textMuted">{useFollowerCountText(artist)}</AppText>
      </View>
      {events.data?.length ? <SectionHeader title={t('discovery.artists.upcoming')} /> : null}
    </View>
  );

  return (
    <>
      <OfflineBanner savedAt={events.dataUpdatedAt} />
      <PagedEventList
        query={events}
        rows={events.data}
        onRefresh={() => refreshArtist(artist.id)}
        ListHeaderComponent={header}
        empty={
          <EmptyState
            isCompact
            pose="sleeping"
            title={t('discovery.noUpcomingEvents')}
            message={isFollowed ? undefined : t('discovery.artists.followHint')}
          />
        }
      />
      <BottomBar>
        <Button
          {...button}
          variant={isFollowed ? 'secondary' : 'primary'}
          isDisabled={isOffline}
          style={tw`flex-1`}
        />
      </BottomBar>
    </>
  );
}

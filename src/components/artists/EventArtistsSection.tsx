import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Artist } from '../../api/generated';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { SectionHeader } from '../ui/SectionHeader';
import { ArtistRow } from './ArtistRow';

/** A festival's line-up is cut to this many rows until it is expanded. */
const COLLAPSED_ROW_COUNT = 4;

export function EventArtistsSection({ artists }: { artists: Artist[] }): ReactElement | null {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  if (artists.length === 0) return null;

  const shownArtists = isExpanded ? artists : artists.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionHeader title={t('discovery.artists.title')} style={tw`pb-1`} />
      {shownArtists.map((artist) => (
        <ArtistRow key={artist.id} artist={artist} />
      ))}
      {shownArtists.length < artists.length && (
        <Button
          label={t('common.loadMore')}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArtistList } from '../../components/artists/ArtistList';
import { SearchField } from '../../components/ui/SearchField';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useSearchText } from '../../hooks/useSearchText';
import { useTheme } from '../../hooks/useTheme';

export function ArtistsScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { text, setText, query } = useSearchText();
  return (
    <Screen>
      <ScreenHeader title={t('discovery.artists.title')} />
      <SearchField
        label={t('discovery.artists.search')}
        value={text}
        onChangeText={setText}
        style={tw`mx-5 mb-2`}
      />
      <OfflineBanner />
      <ArtistList query={query} onClear={() => setText('')} />
    </Screen>
  );
}

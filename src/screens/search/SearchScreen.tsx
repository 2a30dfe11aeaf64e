import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '../../components/ui/SearchField';
import { SearchResultList } from '../../components/search/SearchResultList';
import { SearchSuggestions } from '../../components/search/SearchSuggestions';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { Screen } from '../../components/ui/Screen';
import { BackButton } from '../../components/ui/ScreenHeader';
import { useSearchText } from '../../hooks/useSearchText';
import { useTheme } from '../../hooks/useTheme';
import { addRecentSearch } from '../../store/recentSearches';

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { text, setText, query } = useSearchText();
  return (
    <Screen>
      <View style={tw`flex-row items-center gap-2 px-5 py-2`}>
        <BackButton />
        <SearchField
          autoFocus
          label={t('discovery.search.placeholder')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => addRecentSearch(text.trim())}
          style={tw`flex-1`}
        />
      </View>
      <OfflineBanner />
      {query ? (
        <SearchResultList query={query} onClear={() => setText('')} />
      ) : (
        <SearchSuggestions onSelect={setText} />
      )}
    </Screen>
  );
}

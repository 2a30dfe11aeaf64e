import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Building from 'lucide-react-native/icons/building';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import type { Place } from '../../api/generated';
import { useSearchText } from '../../hooks/useSearchText';
import { useTheme } from '../../hooks/useTheme';
import { usePlaceSearch } from '../../services/places';
import { usePreferencesStore } from '../../store/preferences';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { QueryContent } from '../ui/QueryContent';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { RowListSkeleton } from '../ui/Skeleton';

const PLACE_ICONS: Record<Place['kind'], LucideIcon> = {
  city: Building,
  district: MapIcon,
  neighbourhood: MapPin,
  venue: Ticket,
};

interface PlaceSearchProps {
  onSelect: (place: Place) => void;
  onClose: () => void;
}

function PlaceRow({ place, onPress }: { place: Place; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const area = place.kind === 'city' ? '' : [place.district, place.city].filter(Boolean).join(', ');
  const subtitle = [t(`map.placeKinds.${place.kind}`), area, place.isApproximate && t('map.approximate')]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      icon={PLACE_ICONS[place.kind]}
      title={place.name}
      subtitle={subtitle}
      onPress={onPress}
      trailing={null}
    />
  );
}

/** Covers its parent with a search field and its results. */
export function PlaceSearch({ onSelect, onClose }: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const homeCity = usePreferencesStore((state) => state.homeCity);
  const { text, setText, query } = useSearchText();
  const places = usePlaceSearch(query, homeCity ?? undefined);

  function renderPlaces(items: Place[]): ReactElement {
    if (items.length === 0)
      return (
        <EmptyState
          isCompact
          pose="worried"
          title={t('map.search.emptyTitle')}
          message={t('map.search.emptyMessage')}
        />
      );
    return (
      <View style={tw`px-5`}>
        {items.map((place) => (
          <PlaceRow
            key={`${place.kind}:${place.name}:${place.lat},${place.lng}`}
            place={place}
            onPress={() => onSelect(place)}
          />
        ))}
      </View>
    );
  }

  return (
    <View aria-modal style={tw`absolute inset-0`}>
      <Screen>
        <View style={tw`flex-row items-center gap-2 px-5 py-2`}>
          <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onClose} />
          <SearchField
            autoFocus
            label={t('map.search.label')}
            placeholder={t('map.search.placeholder')}
            value={text}
            onChangeText={setText}
            style={tw`flex-1`}
          />
        </View>
        <KeyboardAwareScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`grow pb-4`}>
          {/* The wrapper keeps an empty state at the top, above the keyboard. */}
          <View>
            {query === '' ? (
              <EmptyState
                isCompact
                title={t('map.search.promptTitle')}
                message={t('map.search.promptMessage')}
              />
            ) : (
              <QueryContent query={places} skeleton={<RowListSkeleton rowCount={4} />}>
                {renderPlaces}
              </QueryContent>
            )}
          </View>
          <AppText
            variant="tabLabel"
            weight="regular"
            color="textMuted"
            style={tw`mt-auto px-5 pt-4 text-center`}
          >
            {t('map.attribution')}
          </AppText>
        </KeyboardAwareScrollView>
      </Screen>
    </View>
  );
}

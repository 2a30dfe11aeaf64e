import { useIsFocused } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Place } from '../../api/generated';
import { USER_LOCATION_ZOOM } from '../../constants/map';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useEventMap } from '../../hooks/useEventMap';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLocateAction } from '../../hooks/useLocateAction';
import { useTheme } from '../../hooks/useTheme';
import { usePlatform } from '../../platform/PlatformContext';
import { useIsOffline } from '../../store/connectivity';
import type { Size } from '../../utils/geometry';
import { FilterBar } from '../filters/FilterBar';
import { FilterButton } from '../filters/FilterButton';
import { Button } from '../ui/Button';
import { OfflineBanner } from '../ui/OfflineBanner';
import { LoadErrorBanner } from './LoadErrorBanner';
import { LocationBanner } from './LocationBanner';
import { MapFooter } from './MapFooter';
import { MapTopShade } from './MapTopShade';
import { getMarkerKey, MarkerView } from './MarkerView';
import { NearbyList } from './NearbyList';
import { PlaceSearch } from './PlaceSearch';
import { PlaceSearchButton } from './PlaceSearchButton';
import { OVERLAY_STYLE } from './overlayStyle';

const CONTROLS_HEIGHT = 124;

/** The map of events with its controls, and the list and search that cover it. */
export function EventExplorer({ size }: { size: Size }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatNumber } = useFormatters();
  const { top } = useSafeAreaInsets();
  const { MapView } = usePlatform();
  const isOffline = useIsOffline();
  const eventMap = useEventMap(size);
  const { camera, markers, markerQuery, selectedMarker } = eventMap;
  const locate = useLocateAction({
    zoom: USER_LOCATION_ZOOM,
    moveCamera: camera.moveCamera,
    isBannerInitiallyVisible: true,
  });
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const [view, setView] = useState<'map' | 'list' | 'mapFailed'>('map');
  const [isSearching, setIsSearching] = useState(false);

  function closeTopLayer(): void {
    if (isSearching) setIsSearching(false);
    else if (view === 'list') setView('map');
    else eventMap.clearSelection();
  }
  useBackHandler(
    useIsFocused() && (isSearching || view === 'list' || selectedMarker !== null),
    closeTopLayer,
  );

  function selectPlace(place: Place): void {
    setIsSearching(false);
    eventMap.showPlace(place);
  }

  function renderBanner(): ReactElement | false {
    if (isOffline) return <OfflineBanner style={tw`my-1`} />;
    if (view === 'mapFailed')
      return <LoadErrorBanner message={t('map.failed.title')} onRetry={() => setView('map')} />;
    if (view === 'list') return false;
    if (markerQuery.isError) return <LoadErrorBanner onRetry={() => void markerQuery.refetch()} />;
    return (
      locate.isBannerVisible && (
        <LocationBanner
          status={locate.location.status}
          onLocate={locate.centreOnUser}
          onDismiss={locate.dismissBanner}
        />
      )
    );
  }

  const count = markerQuery.isError
    ? undefined
    : markers?.reduce((sum, marker) => sum + marker.eventCount, 0);
  const listLabel =
    count === undefined ? t('map.showList') : t('map.eventsHere', { count, total: formatNumber(count) });
  const selectedKey = selectedMarker && getMarkerKey(selectedMarker);

  return (
    <>
      {view !== 'mapFailed' && (
        // Without collapsable={false}, each aria-hidden change would unflatten this view and reparent the native map.
        <View collapsable={false} aria-hidden={isSearching || view === 'list'} style={tw`absolute inset-0`}>
          <MapView
            target={camera.target}
            userLocation={locate.location.point}
            bottomInset={footerSize?.height}
            onCameraChange={camera.handleCameraChange}
            onPress={eventMap.clearSelection}
            onLoadError={() => setView('mapFailed')}
          >
            {markers?.map((marker) => (
              <MarkerView
                key={getMarkerKey(marker)}
                marker={marker}
                isSelected={getMarkerKey(marker) === selectedKey}
                onPress={eventMap.handleMarkerPress}
              />
            ))}
          </MapView>
          <MapTopShade height={top + CONTROLS_HEIGHT} />
        </View>
      )}
      <View
        aria-hidden={isSearching}
        style={[tw.style('flex-1', view !== 'map' && 'bg-background'), { paddingTop: top }, OVERLAY_STYLE]}
      >
        <View style={[tw`flex-row items-center gap-2 px-5 pb-1 pt-2`, OVERLAY_STYLE]}>
          <PlaceSearchButton onPress={() => setIsSearching(true)} />
          <FilterButton scope="map" />
        </View>
        <FilterBar scope="map" />
        {renderBanner()}
        {view === 'map' ? (
          <View testID="map-footer" onLayout={handleFooterLayout} style={[tw`mt-auto pb-3`, OVERLAY_STYLE]}>
            <MapFooter
              eventMap={eventMap}
              locate={locate}
              listLabel={listLabel}
              width={size.width}
              onShowList={() => setView('list')}
            />
          </View>
        ) : (
          <NearbyList
            title={listLabel}
            viewport={eventMap.viewport}
            filters={eventMap.filters}
            userPoint={locate.location.point}
            onSearch={() => setIsSearching(true)}
          />
        )}
        {view === 'list' && (
          <Button
            label={t('map.showMap')}
            icon={MapIcon}
            size="small"
            onPress={closeTopLayer}
            style={tw`absolute bottom-3 self-center rounded-full px-5`}
          />
        )}
      </View>
      {isSearching && <PlaceSearch onSelect={selectPlace} onClose={closeTopLayer} />}
    </>
  );
}

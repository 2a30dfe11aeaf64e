import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PLACE_ZOOMS } from '../../constants/map';
import type { EventMap } from '../../hooks/useEventMap';
import type { LocateAction } from '../../hooks/useLocateAction';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../ui/Button';
import { EmptyAreaCard } from './EmptyAreaCard';
import { LocateButton } from './LocateButton';
import { getMarkerKey } from './MarkerView';
import { PinCarousel } from './PinCarousel';
import { OVERLAY_STYLE } from './overlayStyle';

interface MapFooterProps {
  eventMap: EventMap;
  locate: LocateAction;
  listLabel: string;
  width: number;
  onShowList: () => void;
}

/** The selected pin's cards, or the list and locate buttons. */
export function MapFooter({ eventMap, locate, listLabel, width, onShowList }: MapFooterProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { selectedMarker, markers, markerQuery, filters, camera } = eventMap;

  if (selectedMarker) {
    return (
      <PinCarousel
        key={getMarkerKey(selectedMarker)}
        marker={selectedMarker}
        filters={filters}
        userPoint={locate.location.point}
        width={width}
        onClose={eventMap.clearSelection}
      />
    );
  }

  const isEmpty = markers?.length === 0 && !markerQuery.isError;
  return (
    <View style={[tw`gap-2`, OVERLAY_STYLE]}>
      <View style={[tw`flex-row items-end justify-end gap-3 px-5`, OVERLAY_STYLE]}>
        {!isEmpty && (
          <Button
            label={!markers && markerQuery.isPending ? t('common.loading') : listLabel}
            icon={List}
            variant="outline"
            size="small"
            isLoading={!markers && markerQuery.isPending}
            onPress={onShowList}
            style={tw`mr-auto shrink`}
          />
        )}
        <LocateButton location={locate.location} onPress={locate.centreOnUser} />
      </View>
      {isEmpty && (
        <EmptyAreaCard
          centre={camera.settledCamera}
          filters={filters}
          onShowPoint={({ lat, lng }) => camera.moveCamera({ lat, lng, zoom: PLACE_ZOOMS.district })}
        />
      )}
    </View>
  );
}

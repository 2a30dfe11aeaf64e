import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import type { Place } from '../../api/generated';
import { PLACE_ZOOMS, SAME_PLACE_RADIUS_METERS } from '../../constants/map';
import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import { useDefaultCamera } from '../../hooks/useDefaultCamera';
import { useFollowDefaultCamera } from '../../hooks/useFollowDefaultCamera';
import { useLocateAction } from '../../hooks/useLocateAction';
import { useMapCamera } from '../../hooks/useMapCamera';
import { useTheme } from '../../hooks/useTheme';
import { usePlatform } from '../../platform/PlatformContext';
import { getDistanceMeters, type Point } from '../../utils/geometry';
import { AppText } from '../ui/AppText';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { DROP_PIN_HEIGHT, DropPin } from './DropPin';
import { LocateButton } from './LocateButton';
import { LocationBanner } from './LocationBanner';
import { PlaceSearch } from './PlaceSearch';
import { PlaceSearchButton } from './PlaceSearchButton';

const ATTRIBUTION_CLEARANCE = 44;

export interface PickedLocation extends Point {
  /** The search result, unless the pin was then moved away from it. */
  place: Place | null;
}

interface LocationPickerProps {
  isOpen: boolean;
  title: string;
  /** Defaults to the user's position or home city. */
  initialPoint?: Point | null;
  confirmLabel?: string;
  isConfirmDisabled?: boolean;
  isConfirming?: boolean;
  /** The picker stays open until the caller clears `isOpen`. */
  onConfirm: (location: PickedLocation) => void;
  onClose: () => void;
  /** Fields between the map and the button, such as a note. Toasts do not show above the picker. */
  children?: ReactNode;
}

/** A full-screen map that moves under a fixed pin, with place search. */
export function LocationPicker({ isOpen, ...props }: LocationPickerProps): ReactElement | null {
  useCloseOnBlur(isOpen, props.onClose);
  return isOpen ? <LocationPickerModal {...props} /> : null;
}

function LocationPickerModal(props: Omit<LocationPickerProps, 'isOpen'>): ReactElement {
  const { title, initialPoint, confirmLabel, isConfirmDisabled, isConfirming, onConfirm, onClose, children } =
    props;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { MapView } = usePlatform();
  const isMotionReduced = useReducedMotion();
  const defaultCamera = useDefaultCamera();
  const camera = useMapCamera(initialPoint ? { ...initialPoint, zoom: PLACE_ZOOMS.venue } : defaultCamera);
  useFollowDefaultCamera(defaultCamera, camera);
  const locate = useLocateAction({
    zoom: PLACE_ZOOMS.venue,
    moveCamera: camera.moveCamera,
    isBannerInitiallyVisible: false,
  });
  const [isSearching, setIsSearching] = useState(false);
  const [searchResult, setSearchResult] = useState<Place | null>(null);
  const [hasMapFailed, setHasMapFailed] = useState(false);

  function getPlaceAt(point: Point): Place | null {
    return searchResult && getDistanceMeters(searchResult, point) <= SAME_PLACE_RADIUS_METERS
      ? searchResult
      : null;
  }

  function selectPlace(place: Place): void {
    setSearchResult(place);
    setIsSearching(false);
    camera.moveCamera({ lat: place.lat, lng: place.lng, zoom: PLACE_ZOOMS[place.kind] });
  }

  function confirmLocation(): void {
    const { lat, lng } = camera.getCamera();
    onConfirm({ lat, lng, place: getPlaceAt({ lat, lng }) });
  }

  const currentPlace = getPlaceAt(camera.settledCamera);
  return (
    <Modal
      animationType={isMotionReduced ? 'fade' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={isSearching ? () => setIsSearching(false) : onClose}
    >
      <KeyboardAvoidingView aria-hidden={isSearching} behavior="padding" style={tw`flex-1 bg-background`}>
        <Screen>
          <View style={tw`flex-row items-center gap-3 px-5 py-2`}>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            <AppText role="heading" variant="section" numberOfLines={2} style={tw`flex-1`}>
              {title}
            </AppText>
          </View>
          <View style={tw`flex-1 overflow-hidden`}>
            {hasMapFailed ? (
              <EmptyState
                isCompact
                pose="worried"
                title={t('map.failed.title')}
                message={t('map.picker.failed')}
                action={{ label: t('common.retry'), onPress: () => setHasMapFailed(false) }}
              />
            ) : (
              <>
                <MapView
                  target={camera.target}
                  userLocation={locate.location.point}
                  onCameraChange={camera.handleCameraChange}
                  onPress={(point) => camera.moveCamera({ ...camera.getCamera(), ...point })}
                  onLoadError={() => setHasMapFailed(true)}
                />
                <View
                  style={[
                    tw`absolute inset-0 items-center justify-center`,
                    { paddingBottom: DROP_PIN_HEIGHT, pointerEvents: 'none' },
                  ]}
                >
                  <DropPin tone="meetup" />
                </View>
              </>
            )}
            <View style={tw`absolute inset-x-0 top-3 gap-1`}>
              <View style={tw`flex-row px-5`}>
                <PlaceSearchButton placeName={currentPlace?.name} onPress={() => setIsSearching(true)} />
              </View>
              {locate.isBannerVisible && (
                <LocationBanner
                  status={locate.location.status}
                  onLocate={locate.centreOnUser}
                  onDismiss={locate.dismissBanner}
                />
              )}
            </View>
            <View style={[tw`absolute right-5`, { bottom: ATTRIBUTION_CLEARANCE }]}>
              <LocateButton location={locate.location} onPress={locate.centreOnUser} />
            </View>
          </View>
          {children && <View style={tw`gap-3 px-5 py-3`}>{children}</View>}
          <BottomBar note={hasMapFailed ? undefined : t('map.picker.hint')}>
            <Button
              label={confirmLabel ?? t('map.picker.confirm')}
              isDisabled={
                isConfirmDisabled ||
                (hasMapFailed && !currentPlace && !initialPoint && !locate.location.point)
              }
              isLoading={isConfirming}
              onPress={confirmLocation}
              style={tw`flex-1`}
            />
          </BottomBar>
        </Screen>
      </KeyboardAvoidingView>
      {isSearching && <PlaceSearch onSelect={selectPlace} onClose={() => setIsSearching(false)} />}
    </Modal>
  );
}

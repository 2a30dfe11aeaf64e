import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SAME_PLACE_RADIUS_METERS } from '../../../constants/map';
import { useTheme } from '../../../hooks/useTheme';
import type { MeetupFormValues } from '../../../schemas/meetup';
import { getDistanceMeters } from '../../../utils/geometry';
import { LocationPicker, type PickedLocation } from '../../map/LocationPicker';
import { IconButton } from '../../ui/IconButton';
import { SelectField } from '../../ui/SelectField';
import { MeetupTextField } from './MeetupTextField';

/** Below this the pin has not moved; saving the camera's rounding error would notify the attendees. */
const SAME_POINT_METERS = 5;

/** Opens the map until a point is chosen, and then edits the place's name. */
export function PlaceField(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { setValue } = useFormContext<MeetupFormValues>();
  const { field, fieldState } = useController<MeetupFormValues, 'location'>({ name: 'location' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const fieldProps = { label: t('meetups.form.place'), icon: MapPin, error: fieldState.error?.message };

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function applyLocation({ lat, lng, place }: PickedLocation): void {
    setIsPickerOpen(false);
    const movedMeters = field.value ? getDistanceMeters(field.value, { lat, lng }) : Infinity;
    if (!place && movedMeters < SAME_POINT_METERS) return;
    if (!place && movedMeters < SAME_PLACE_RADIUS_METERS) return field.onChange({ ...field.value, lat, lng });
    field.onChange({ lat, lng, address: place?.address ?? null });
    setValue('venueName', place?.name ?? '', { shouldDirty: true, shouldValidate: place !== null });
  }

  return (
    <>
      {field.value ? (
        <MeetupTextField
          {...fieldProps}
          name="venueName"
          placeholder={t('meetups.form.placeNamePlaceholder')}
          autoCapitalize="words"
          returnKeyType="done"
          trailing={
            <IconButton
              icon={MapIcon}
              variant="plain"
              color="accent"
              label={t('meetups.form.changePlace')}
              onPress={openPicker}
              style={tw`-mr-2.5`}
            />
          }
        />
      ) : (
        <SelectField
          {...fieldProps}
          value={null}
          placeholder={t('meetups.form.placePlaceholder')}
          onPress={openPicker}
        />
      )}
      <LocationPicker
        isOpen={isPickerOpen}
        title={t('meetups.form.choosePlace')}
        initialPoint={field.value && { lat: field.value.lat, lng: field.value.lng }}
        onConfirm={applyLocation}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

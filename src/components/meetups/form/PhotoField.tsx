import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../../hooks/useTheme';
import type { MeetupFormValues } from '../../../schemas/meetup';
import type { useUploadImage } from '../../../services/images';
import { PhotoSourceSheet } from '../../account/PhotoSourceSheet';
import { EventImage } from '../../event/EventImage';
import { AppText } from '../../ui/AppText';
import { Touchable } from '../../ui/Touchable';

/** Without a photo it previews the category's artwork, which the meetup then shows. */
export function PhotoField({ upload }: { upload: ReturnType<typeof useUploadImage> }): ReactElement {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { value: photo, onChange: setPhoto } = useController<MeetupFormValues, 'photo'>({
    name: 'photo',
  }).field;
  const category = useWatch<MeetupFormValues, 'category'>({ name: 'category' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const actionLabel = t(photo ? 'meetups.form.changePhoto' : 'meetups.form.addPhoto');
  const label = upload.isPending ? t('meetups.form.uploadingPhoto') : actionLabel;

  return (
    <>
      <Touchable label={label} disabled={upload.isPending} onPress={() => setIsSheetOpen(true)}>
        <EventImage
          imageUrl={photo?.url}
          category={category}
          style={tw`h-34 items-end justify-end rounded-card`}
        >
          <View style={tw`m-2.5 flex-row items-center gap-1.5 rounded-chip bg-image-scrim px-3 py-1.5`}>
            {upload.isPending ? (
              <ActivityIndicator color={colors.onImage} />
            ) : (
              <Camera size={15} color={colors.onImage} />
            )}
            <AppText variant="caption" weight="semibold" color="onImage">
              {label}
            </AppText>
          </View>
        </EventImage>
      </Touchable>
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={(photoSource) =>
          upload.mutate(photoSource, { onSuccess: (image) => image && setPhoto(image) })
        }
        onRemove={photo ? () => setPhoto(null) : undefined}
      />
    </>
  );
}

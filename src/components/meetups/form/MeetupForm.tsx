import Info from 'lucide-react-native/icons/info';
import Ticket from 'lucide-react-native/icons/ticket';
import { useRef, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useMeetupForm } from '../../../hooks/useMeetupForm';
import type { MeetupFormValues } from '../../../schemas/meetup';
import type { MeetupSource } from '../../../schemas/meetupDraft';
import { useUploadImage } from '../../../services/images';
import { FormLayout } from '../../ui/FormLayout';
import { Banner } from '../../ui/Banner';
import { CapacityField } from './CapacityField';
import { CategoryField } from './CategoryField';
import { MeetupTextField } from './MeetupTextField';
import { PhotoField } from './PhotoField';
import { PlaceField } from './PlaceField';
import { ScheduleFields } from './ScheduleFields';

const REVEALED_FIELD_MARGIN = 12;

export function MeetupForm({ source }: { source: MeetupSource }): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldOffsetsRef = useRef<Record<string, number>>({});
  const { form, isSaving, submitForm } = useMeetupForm(source, scrollToFirstField);
  const upload = useUploadImage();
  const isEditing = source.mode === 'edit';

  function recordOffset({ nativeEvent }: LayoutChangeEvent, ...fields: (keyof MeetupFormValues)[]): void {
    for (const field of fields) fieldOffsetsRef.current[field] = nativeEvent.layout.y;
  }

  function scrollToFirstField(fields: string[]): void {
    const offset = Math.min(...fields.map((field) => fieldOffsetsRef.current[field] ?? 0));
    scrollRef.current?.scrollTo({ y: offset - REVEALED_FIELD_MARGIN });
  }

  return (
    <FormProvider {...form}>
      <FormLayout
        scrollRef={scrollRef}
        offlineNote={t('meetups.form.offline')}
        submitButton={{
          label: t(isEditing ? 'meetups.form.save' : 'meetups.form.create'),
          onPress: submitForm,
          isLoading: isSaving,
          isDisabled: upload.isPending,
        }}
      >
        <PhotoField upload={upload} />
        {source.mode === 'goTogether' && (
          <Banner icon={Ticket} tone="meetup" message={t('meetups.goTogether.formNote')} />
        )}
        {isEditing && source.event.attendeeCount > 1 && (
          <Banner icon={Info} tone="meetup" message={t('meetups.form.editNote')} />
        )}
        <View onLayout={(event) => recordOffset(event, 'title')}>
          <MeetupTextField
            name="title"
            label={t('meetups.form.title')}
            placeholder={t('meetups.form.titlePlaceholder')}
            returnKeyType="done"
          />
        </View>
        <CategoryField />
        <View onLayout={(event) => recordOffset(event, 'location', 'venueName')}>
          <PlaceField />
        </View>
        <View onLayout={(event) => recordOffset(event, 'startsAt', 'endsAt')}>
          <ScheduleFields />
        </View>
        <View onLayout={(event) => recordOffset(event, 'capacity')}>
          <CapacityField />
        </View>
        <View onLayout={(event) => recordOffset(event, 'description')}>
          <MeetupTextField
            name="description"
            label={t('meetups.form.description')}
            placeholder={t('meetups.form.descriptionPlaceholder')}
            multiline
          />
        </View>
      </FormLayout>
    </FormProvider>
  );
}

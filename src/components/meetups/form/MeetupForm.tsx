import Info from 'lucide-react-native/icons/info';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useMeetupForm } from '../../../hooks/useMeetupForm';
import type { MeetupSource } from '../../../schemas/meetupDraft';
import { useUploadImage } from '../../../services/images';
import { FormLayout } from '../../account/FormLayout';
import { Banner } from '../../ui/Banner';
import { CapacityField } from './CapacityField';
import { CategoryField } from './CategoryField';
import { MeetupTextField } from './MeetupTextField';
import { PhotoField } from './PhotoField';
import { PlaceField } from './PlaceField';
import { ScheduleFields } from './ScheduleFields';

export function MeetupForm({ source }: { source: MeetupSource }): ReactElement {
  const { t } = useTranslation();
  const { form, isSaving, submitForm } = useMeetupForm(source);
  const upload = useUploadImage();
  const isEditing = source.mode === 'edit';

  return (
    <FormProvider {...form}>
      <FormLayout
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
        <MeetupTextField
          name="title"
          label={t('meetups.form.title')}
          placeholder={t('meetups.form.titlePlaceholder')}
          returnKeyType="done"
        />
        <CategoryField />
        <PlaceField />
        <ScheduleFields />
        <CapacityField />
        <MeetupTextField
          name="description"
          label={t('meetups.form.description')}
          placeholder={t('meetups.form.descriptionPlaceholder')}
          multiline
        />
      </FormLayout>
    </FormProvider>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getProblem } from '../api/problem';
import { createMeetupSchema, type MeetupFormValues, type ValidMeetupValues } from '../schemas/meetup';
import { createInitialValues, createSubmission, type MeetupSource } from '../schemas/meetupDraft';
import { useSaveMeetup } from '../services/meetups';
import { playSuccessHaptic } from '../utils/haptics';
import { showToast } from '../utils/toast';
import { useDiscardConfirmation } from './useDiscardConfirmation';

interface MeetupFormState {
  form: UseFormReturn<MeetupFormValues, unknown, ValidMeetupValues>;
  isSaving: boolean;
  submitForm: () => void;
}

/** Validates and saves the form, then leaves it for the meetup's detail. A failed save keeps the values. */
export function useMeetupForm(
  source: MeetupSource,
  revealFields: (invalidFields: string[]) => void,
): MeetupFormState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditing = source.mode === 'edit';
  const [newEventId] = useState(() => randomUUID());
  const [defaultValues] = useState(() => createInitialValues(source, new Date()));
  const form = useForm({
    resolver: zodResolver(createMeetupSchema(isEditing ? source.event : undefined)),
    defaultValues,
    mode: 'onTouched',
  });
  const { mutate: saveMeetup, isPending, data: savedMeetup } = useSaveMeetup();
  useDiscardConfirmation(form.formState.isDirty && !savedMeetup);

  // An effect, so that the discard confirmation is off before the screen is removed.
  useEffect(() => {
    if (!savedMeetup) return;
    navigation.dispatch(
      isEditing ? StackActions.pop() : StackActions.replace('EventDetail', { eventId: savedMeetup.id }),
    );
  }, [savedMeetup, isEditing, navigation]);

  function showErrors(errors: FieldErrors<MeetupFormValues>): void {
    showToast('error', t('meetups.form.invalid'));
    revealFields(Object.keys(errors));
  }

  function setFieldError(field: keyof MeetupFormValues, message: string): void {
    form.setError(field, { message });
    revealFields([field]);
  }

  /** Shows the rules that only the server can check beside their fields. */
  function showRefusal(error: Error): void {
    const problem = getProblem(error);
    if (problem?.errors?.some(({ path }) => path === 'lat'))
      setFieldError('location', t('meetups.rules.locationAbroad'));
    if (problem?.code === 'capacity_below_attendee_count')
      setFieldError('capacity', t('errors.capacity_below_attendee_count'));
  }

  function saveValues(values: ValidMeetupValues): void {
    saveMeetup(createSubmission(values, source, newEventId, new Date()), {
      onError: showRefusal,
      onSuccess() {
        playSuccessHaptic();
        showToast('success', t(isEditing ? 'meetups.form.saved' : 'meetups.form.created'));
      },
    });
  }

  return {
    form,
    isSaving: isPending,
    submitForm() {
      Keyboard.dismiss();
      void form.handleSubmit(saveValues, showErrors)();
    },
  };
}

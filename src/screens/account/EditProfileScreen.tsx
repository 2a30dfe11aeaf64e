import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { FormProvider, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AvatarField } from '../../components/account/AvatarField';
import { DisplayNameField } from '../../components/account/DisplayNameField';
import { AppText } from '../../components/ui/AppText';
import { FormLayout } from '../../components/ui/FormLayout';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useTheme } from '../../hooks/useTheme';
import { profileSchema } from '../../schemas/account';
import { useUpdateMe } from '../../services/account';
import { useUploadImage } from '../../services/images';
import { useMember } from '../../store/session';
import { showToast } from '../../utils/toast';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const member = useMember();
  const updateMe = useUpdateMe();
  const uploadImage = useUploadImage({ isAvatar: true });
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName: member?.displayName ?? '',
      avatar: member?.avatarUrl ? { url: member.avatarUrl } : null,
    },
  });
  const { field: avatarField } = useController({ control: form.control, name: 'avatar' });
  useDiscardConfirmation(form.formState.isDirty && member !== null && !updateMe.isSuccess);

  // The screen closes after the render that turns off the discard confirmation.
  useEffect(() => {
    if (updateMe.isSuccess) navigation.goBack();
  }, [updateMe.isSuccess, navigation]);

  const submitForm = form.handleSubmit(({ displayName, avatar }) =>
    updateMe.mutate(
      { displayName, avatarImageId: avatar && avatar.id },
      { onSuccess: () => showToast('success', t('account.editProfile.saved')) },
    ),
  );

  return (
    <Screen>
      <ScreenHeader title={t('account.profile.edit')} />
      <FormProvider {...form}>
        <FormLayout
          submitButton={{
            label: t('common.save'),
            onPress: () => void submitForm(),
            isLoading: updateMe.isPending,
            isDisabled: uploadImage.isPending,
          }}
        >
          <AvatarField
            name={member?.displayName ?? ''}
            imageUrl={avatarField.value?.url}
            isUploading={uploadImage.isPending}
            onSelectSource={(source) =>
              uploadImage.mutate(source, { onSuccess: (image) => image && avatarField.onChange(image) })
            }
            onRemove={() => avatarField.onChange(null)}
          />
          <DisplayNameField />
          <AppText variant="caption" color="textMuted" style={tw`-mt-3`}>
            {t('account.firstSignIn.subtitle')}
          </AppText>
        </FormLayout>
      </FormProvider>
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { firstSignInSchema } from '../../schemas/account';
import { useCompleteProfile } from '../../services/signIn';
import type { Credentials } from '../../store/session';
import { CheckboxRow } from '../ui/CheckboxRow';
import { DisplayNameField } from './DisplayNameField';
import { FormLayout } from '../ui/FormLayout';
import { LegalLinks } from './LegalLinks';
import { MascotHeading } from './MascotHeading';

interface FirstSignInFormProps {
  credentials: Credentials;
  onComplete: () => void;
}

export function FirstSignInForm({ credentials, onComplete }: FirstSignInFormProps): ReactElement {
  const { t } = useTranslation();
  const completeProfile = useCompleteProfile(credentials);
  const form = useForm({
    resolver: zodResolver(firstSignInSchema),
    defaultValues: { displayName: '', hasAcceptedTerms: false },
  });
  const submitForm = form.handleSubmit(({ displayName }) =>
    completeProfile.mutate(displayName, { onSuccess: onComplete }),
  );

  return (
    <FormProvider {...form}>
      <FormLayout
        submitButton={{
          label: t('account.firstSignIn.submit'),
          onPress: () => void submitForm(),
          isLoading: completeProfile.isPending,
        }}
      >
        <MascotHeading
          title={t('account.firstSignIn.title')}
          subtitle={t('account.firstSignIn.subtitle')}
          pose="happy"
        />
        <DisplayNameField />
        <Controller
          control={form.control}
          name="hasAcceptedTerms"
          render={({ field, fieldState }) => (
            <CheckboxRow
              label={t('account.firstSignIn.acceptTerms')}
              isChecked={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <LegalLinks documents={['terms', 'privacy']} />
      </FormLayout>
    </FormProvider>
  );
}

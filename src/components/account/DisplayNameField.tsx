import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../ui/TextField';

/** Edits `displayName` of the enclosing FormProvider's form. */
export function DisplayNameField(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<{ displayName: string }>({ name: 'displayName' });
  return (
    <TextField
      label={t('account.displayName.label')}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

import type { ReactElement } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import type { MeetupFormValues } from '../../../schemas/meetup';
import { TextField, type TextFieldProps } from '../../ui/TextField';

type TextFieldName = FieldPathByValue<MeetupFormValues, string>;

/** Edits one text value of the enclosing meetup form. `error` takes precedence over the field's own. */
export function MeetupTextField({
  name,
  error,
  ...props
}: TextFieldProps & { name: TextFieldName }): ReactElement {
  const { field, fieldState } = useController<MeetupFormValues, TextFieldName>({ name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error ?? fieldState.error?.message}
      {...props}
    />
  );
}

import { Controller } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** A TextField bound to the field `name` of the surrounding FormProvider. */
export function FormTextField({ name, ...fieldProps }: TextFieldProps & { name: string }) {
  return (
    <Controller
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}

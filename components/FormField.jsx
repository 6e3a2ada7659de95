import { Controller } from 'react-hook-form';
import { TextField } from './TextField';

/** A TextField bound to the string field `name` of a react-hook-form `control`. `setFocus(name)` focuses it. */
export function FormField({ control, name, ...textFieldProps }) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...textFieldProps}
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}

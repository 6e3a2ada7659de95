import { DISPLAY_NAME_INPUT_PROPS, FULL_NAME_INPUT_PROPS } from '../../constants/inputProps';
import { FormField } from '../FormField';

/** The `fullName` and `displayName` fields of a `useServerForm`. The return key continues to `nextFieldName`. */
export function NameFields({ control, getNextFieldProps, nextFieldName }) {
  return (
    <>
      <FormField
        control={control}
        name="fullName"
        label="Full name"
        {...FULL_NAME_INPUT_PROPS}
        {...getNextFieldProps('displayName')}
      />
      <FormField
        control={control}
        name="displayName"
        label="Display name"
        hint="What other riders see on the leaderboard."
        {...DISPLAY_NAME_INPUT_PROPS}
        {...getNextFieldProps(nextFieldName)}
      />
    </>
  );
}

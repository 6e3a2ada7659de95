import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../api/errors';
import { useDependencies } from '../context/DependenciesContext';

/**
 * A react-hook-form whose `submit()` validates with `schema` and passes the parsed values to `onSubmit`.
 * A rejection keeps the typed values. Its field errors go to their fields, and any other error to `submitError`.
 * `errorFields` maps an error code to the field that displays it. `getNextFieldProps(name)` and `lastFieldProps`
 * set a field's return key.
 */
export function useServerForm({ schema, defaultValues, errorFields = {}, onSubmit }) {
  const { haptics } = useDependencies().services;
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [submitError, setSubmitError] = useState(null);
  const [hasSucceeded, setHasSucceeded] = useState(false);
  const { isSubmitting } = form.formState;

  function showError(error) {
    const errorField = errorFields[error.code];
    const fieldErrors = errorField ? { [errorField]: getErrorMessage(error) } : (error.fieldErrors ?? {});
    const invalidNames = Object.keys(defaultValues).filter((name) => fieldErrors[name]);
    invalidNames.forEach((name, index) =>
      form.setError(name, { message: fieldErrors[name] }, { shouldFocus: index === 0 }),
    );
    if (invalidNames.length === 0) setSubmitError(error);
  }

  async function sendValues(values) {
    try {
      await onSubmit(values);
      setHasSucceeded(true);
    } catch (error) {
      haptics.signalFailure();
      showError(error);
    }
  }

  async function submit() {
    // The return key stays active while the submit button is disabled.
    if (isSubmitting) return;
    setSubmitError(null);
    await form.handleSubmit(sendValues, () => haptics.signalFailure())();
  }

  return {
    form,
    control: form.control,
    submit,
    isSubmitting,
    hasSucceeded,
    submitError,
    getNextFieldProps: (name) => ({
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(name),
    }),
    lastFieldProps: { returnKeyType: 'go', onSubmitEditing: submit },
  };
}

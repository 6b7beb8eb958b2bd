import { useFormik } from 'formik';
import { useState } from 'react';
import { object } from 'yup';

import { getMessageForCode } from '../utils/errorMessages';

/** Returns the user's words for each error of the server that belongs to one of `fieldNames`. */
function getFieldMessages(error, fieldNames) {
  return Object.fromEntries(
    fieldNames
      .map((name) => [name, getMessageForCode(error.fieldErrors?.[name], error.details)])
      .filter(([, message]) => message),
  );
}

/**
 * Formik, with the server's errors shown beside their fields and the return key moving through
 * the fields in the order of `fields`.
 *
 * @param {{ fields: Record<string, import('yup').Schema>, initialValues?: object, onSubmit: Function }} options
 */
export function useForm({ fields, initialValues = {}, onSubmit }) {
  const fieldNames = Object.keys(fields);
  const [inputs] = useState(() => new Map());
  const [failure, setFailure] = useState(null);

  /** Brings the first error into view, which can have been scrolled away from the button. */
  function focusFirstError(errors) {
    inputs.get(fieldNames.find((name) => errors[name]))?.focus();
  }

  const formik = useFormik({
    initialValues: Object.fromEntries(fieldNames.map((name) => [name, initialValues[name] ?? ''])),
    validationSchema: object(fields),
    async onSubmit(values) {
      setFailure(null);
      try {
        await onSubmit(values);
      } catch (error) {
        const fieldMessages = getFieldMessages(error, fieldNames);
        setFailure({ error, values, fieldMessages });
        focusFirstError(fieldMessages);
      }
    },
  });

  function submitForm() {
    if (formik.isSubmitting) return;
    formik.submitForm();
    formik.validateForm().then(focusFirstError);
  }

  function getFieldError(name) {
    if (formik.submitCount > 0 && formik.errors[name]) return formik.errors[name];
    const isUnchanged = failure?.values[name] === formik.values[name];
    return isUnchanged ? failure.fieldMessages[name] : undefined;
  }

  function getFieldProps(name) {
    const nextName = fieldNames[fieldNames.indexOf(name) + 1];
    return {
      ref(input) {
        inputs.set(name, input);
      },
      value: formik.values[name],
      error: getFieldError(name),
      onChangeText: formik.handleChange(name),
      returnKeyType: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: nextName ? () => inputs.get(nextName).focus() : submitForm,
    };
  }

  const hasFieldFailure = Object.keys(failure?.fieldMessages ?? {}).length > 0;
  return {
    values: formik.values,
    isDirty: formik.dirty,
    getFieldProps,
    /** The props of SubmitButton. */
    submitProps: {
      onPress: submitForm,
      isLoading: formik.isSubmitting,
      error: hasFieldFailure ? null : failure?.error,
    },
  };
}

import {zodResolver} from '@hookform/resolvers/zod';
import {useRef, useState} from 'react';
import {get, useForm} from 'react-hook-form';
import {useToast} from '~context/ToastContext';

function findErrorMessage(errors) {
  return (
    errors.message ?? findErrorMessage(Object.values(errors).find(Boolean))
  );
}

/**
 * A react-hook-form form that validates with a zod `schema` and sends its values through
 * `mutation` (useApiMutation). The server's field errors appear beside their fields;
 * an error without a mounted field becomes a toast.
 *
 * Options:
 * - buildVariables(values): converts the parsed values to the mutation's variables
 * - fieldAliases: server field name to form field name, where they differ
 * - successMessage, onSuccess, onError: as useApiMutation takes them
 * - the others go to useForm, such as `defaultValues`
 *
 * Returns the form with `submit()` and `isPending`. Pass it as `form` to the components in components/Form.
 */
export function useApiForm({
  schema,
  mutation,
  buildVariables = values => values,
  fieldAliases = {},
  successMessage,
  onSuccess,
  onError,
  ...formOptions
}) {
  const form = useForm({resolver: zodResolver(schema), ...formOptions});
  const showToast = useToast();
  const [mountedFields] = useState(() => new Set());
  const isSavedRef = useRef(false);

  const showFieldErrors = error => {
    const fieldErrors = Object.entries(error.fields ?? {})
      .map(([name, message]) => [fieldAliases[name] ?? name, message])
      .filter(([name]) => mountedFields.has(name));
    fieldErrors.forEach(([name, message], index) =>
      form.setError(
        name,
        {type: 'server', message},
        {shouldFocus: index === 0},
      ),
    );
    return fieldErrors.length > 0;
  };

  const sendValues = values =>
    mutation.submit(buildVariables(values), {
      successMessage,
      onSuccess: response => {
        isSavedRef.current = true;
        return onSuccess?.(response);
      },
      onError: error => onError?.(error) === true || showFieldErrors(error),
      onRetry: submit,
    });

  const showUnmountedError = errors => {
    if (![...mountedFields].some(name => get(errors, name)?.message)) {
      showToast({tone: 'danger', message: findErrorMessage(errors)});
    }
  };

  function submit() {
    return mutation.isPending
      ? undefined
      : form.handleSubmit(sendValues, showUnmountedError)();
  }

  return {
    ...form,
    submit,
    isPending: mutation.isPending,
    mountedFields,
    isSavedRef,
  };
}

import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useRef} from 'react';
import {invalidateTopics} from '~api/topics';
import {useToast} from '~context/ToastContext';

const createIdempotencyKey = () =>
  Array.from({length: 3}, () => Math.random().toString(36).slice(2)).join('');

/**
 * Wraps a write. `callEndpoint(variables, requestConfig)` gets an Idempotency-Key
 * that stays the same until the server has answered, so a retry creates no duplicate.
 * `topics` are refetched after success and after failure.
 *
 * Returns `{submit, isPending, variables}`. `submit(variables, options)` takes:
 * - successMessage: toast text, or a function of the response
 * - onSuccess(response)
 * - onError(error): returns true to suppress the error toast
 * - onRetry(): replaces the toast's default Retry, which sends `variables` again
 */
export function useApiMutation(callEndpoint, topics = []) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const keyRef = useRef(null);
  const mutation = useMutation({
    mutationFn: variables => {
      keyRef.current ??= createIdempotencyKey();
      return callEndpoint(variables, {
        headers: {'Idempotency-Key': keyRef.current},
      });
    },
    onSettled: (_, error) => {
      if (!error?.isRetryable) {
        keyRef.current = null;
      }
      invalidateTopics(queryClient, topics);
    },
  });

  const submit = (variables, options = {}) => {
    const {successMessage, onSuccess, onError} = options;
    const {onRetry = () => submit(variables, options)} = options;
    showToast(null);
    return mutation.mutateAsync(variables).then(
      response => {
        if (successMessage) {
          showToast({
            message:
              typeof successMessage === 'function'
                ? successMessage(response)
                : successMessage,
          });
        }
        return onSuccess?.(response);
      },
      error => {
        if (error.code !== 'unauthenticated' && onError?.(error) !== true) {
          showToast({
            tone: 'danger',
            message: error.message,
            action: error.isRetryable && {label: 'Retry', onPress: onRetry},
          });
        }
      },
    );
  };

  return {submit, isPending: mutation.isPending, variables: mutation.variables};
}

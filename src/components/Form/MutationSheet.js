import ConfirmSheet from '~components/Common/ConfirmSheet';

/**
 * A ConfirmSheet that sends `variables` through `mutation`, and closes once that succeeds.
 *
 * Props: mutation (useApiMutation), variables, successMessage, onSuccess, onError, and those of ConfirmSheet.
 */
const MutationSheet = ({
  mutation,
  variables,
  successMessage,
  onSuccess,
  onError,
  ...props
}) => (
  <ConfirmSheet
    isPending={mutation.isPending}
    onConfirm={() =>
      mutation.submit(variables, {
        successMessage,
        onError,
        onSuccess: response => {
          props.onClose();
          onSuccess?.(response);
        },
      })
    }
    {...props}
  />
);

export default MutationSheet;

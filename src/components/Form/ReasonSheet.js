import * as z from 'zod';
import {reasonSchema} from '~domain/schemas/fields';
import {useApiForm} from '~hooks/useApiForm';
import FormSheet from './FormSheet';
import TextField from './TextField';

const schema = z.object({reason: reasonSchema});

/**
 * Confirms a destructive action that needs a reason, sends `{...variables, reason}` and closes.
 *
 * Props: mutation (useApiMutation), variables, hint, successMessage, onSuccess, and those of FormSheet.
 */
const ReasonSheet = ({
  mutation,
  variables,
  hint,
  successMessage,
  onSuccess,
  ...props
}) => {
  const form = useApiForm({
    schema,
    mutation,
    defaultValues: {reason: ''},
    buildVariables: values => ({...variables, ...values}),
    successMessage,
    onSuccess: response => {
      props.onClose();
      onSuccess?.(response);
    },
  });
  return (
    <FormSheet form={form} isDestructive {...props}>
      <TextField
        form={form}
        name="reason"
        label="Reason"
        type="multiline"
        hint={hint}
      />
    </FormSheet>
  );
};

export default ReasonSheet;

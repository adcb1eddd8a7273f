import FormSheet from '~components/Form/FormSheet';
import {requestNotesSchema} from '~domain/schemas/requests';
import {useApiForm} from '~hooks/useApiForm';
import {useEditRequestNotes} from '~hooks/useRequests';
import NotesField from '../form/NotesField';

/**
 * Edits the notes of all services of a request.
 *
 * Props: request, onClose.
 */
const NotesSheet = ({request: {id, level, notes}, onClose}) => {
  const form = useApiForm({
    schema: requestNotesSchema,
    mutation: useEditRequestNotes(),
    defaultValues: {level, notes},
    buildVariables: values => ({id, ...values}),
    successMessage: 'Notes saved.',
    onSuccess: onClose,
  });
  return (
    <FormSheet title="Edit notes" form={form} onClose={onClose}>
      <NotesField form={form} label="Notes" />
    </FormSheet>
  );
};

export default NotesSheet;

import {useWatch} from 'react-hook-form';
import TextField from '~components/Form/TextField';

/**
 * The notes of a request, with who can read them.
 *
 * Props: form (has `level` and `notes`), label.
 */
const NotesField = ({form, label}) => {
  const level = useWatch({control: form.control, name: 'level'});
  return (
    <TextField
      form={form}
      name="notes"
      type="multiline"
      label={label}
      hint={
        level === 'home'
          ? 'Only the agency and the carer who comes can read this.'
          : 'Providers read this before they claim, so leave out patients’ details.'
      }
    />
  );
};

export default NotesField;

import FormSheet from '~components/Form/FormSheet';
import TextField from '~components/Form/TextField';
import {createNewQualificationSchema} from '~domain/schemas/agency';
import {useUpdateAgency} from '~hooks/useAgency';
import {useApiForm} from '~hooks/useApiForm';

/**
 * Adds a qualification to the agency's list.
 *
 * Props: qualifications (the current list), onClose.
 */
const NewQualificationSheet = ({qualifications, onClose}) => {
  const form = useApiForm({
    schema: createNewQualificationSchema(qualifications),
    mutation: useUpdateAgency(),
    defaultValues: {name: ''},
    buildVariables: ({name}) => ({
      previousQualifications: qualifications,
      qualifications: [...qualifications, name],
    }),
    fieldAliases: {qualifications: 'name'},
    successMessage: 'Qualification added.',
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title="New qualification" onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label="Name"
        hint="It is printed on invoices."
        autoFocus
      />
    </FormSheet>
  );
};

export default NewQualificationSheet;

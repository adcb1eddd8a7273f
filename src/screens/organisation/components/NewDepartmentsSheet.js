import FormSheet from '~components/Form/FormSheet';
import TextField from '~components/Form/TextField';
import {departmentBatchSchema} from '~domain/schemas/organisation';
import {formatCount} from '~domain/text';
import {useApiForm} from '~hooks/useApiForm';
import {useCreateDepartments} from '~hooks/useUnits';

function describeResult({departments, skippedNames}) {
  const addedText = `${formatCount(departments.length, 'department')} added.`;
  return skippedNames.length === 0
    ? addedText
    : `${addedText} ${formatCount(skippedNames.length, 'was', 'were')} already there or archived.`;
}

/**
 * Adds one or many departments to a location.
 *
 * Props: location, onClose.
 */
const NewDepartmentsSheet = ({location, onClose}) => {
  const form = useApiForm({
    schema: departmentBatchSchema,
    mutation: useCreateDepartments(),
    defaultValues: {locationId: location.id, names: ''},
    successMessage: describeResult,
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={`New departments in ${location.name}`}
      onClose={onClose}>
      <TextField
        form={form}
        name="names"
        label="Names, one per line"
        type="multiline"
        rows={6}
        autoFocus
        hint="You can paste a list. Empty lines and repeated names are skipped."
      />
    </FormSheet>
  );
};

export default NewDepartmentsSheet;

import FormSheet from '~components/Form/FormSheet';
import InstitutionFields, {
  EMPTY_INSTITUTION,
} from '~components/Unit/InstitutionFields';
import {useUser} from '~context/SessionContext';
import {institutionSchema} from '~domain/schemas/organisation';
import {useApiForm} from '~hooks/useApiForm';
import {useCreateInstitution} from '~hooks/useUnits';

/**
 * Creates the institution of an admin who has none.
 *
 * Props: onClose.
 */
const NewInstitutionSheet = ({onClose}) => {
  const {agencyName} = useUser();
  const form = useApiForm({
    schema: institutionSchema,
    mutation: useCreateInstitution(),
    defaultValues: EMPTY_INSTITUTION,
    successMessage: ({name}) => `${name} has been created.`,
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title="New institution"
      message={`You can request services at once. They show “Not yet verified” until ${agencyName} has checked your institution.`}
      submitLabel="Create"
      onClose={onClose}>
      <InstitutionFields form={form} />
    </FormSheet>
  );
};

export default NewInstitutionSheet;

import FormSheet from '~components/Form/FormSheet';
import {locationSchema} from '~domain/schemas/organisation';
import {useApiForm} from '~hooks/useApiForm';
import {useCreateLocation} from '~hooks/useUnits';
import UnitFields from './UnitFields';

/**
 * Adds a location.
 *
 * Props: institution, onClose.
 */
const NewLocationSheet = ({institution, onClose}) => {
  const form = useApiForm({
    schema: locationSchema,
    mutation: useCreateLocation(),
    defaultValues: {
      institutionId: institution.id,
      name: '',
      address: '',
      postalCode: '',
      city: '',
      costCenterCode: '',
    },
    successMessage: ({name}) => `${name} is added.`,
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title="New location" onClose={onClose}>
      <UnitFields
        form={form}
        level="location"
        inheritedCostCenterCode={institution.costCenterCode}
      />
    </FormSheet>
  );
};

export default NewLocationSheet;

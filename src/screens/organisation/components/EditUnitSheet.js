import FormSheet from '~components/Form/FormSheet';
import {UNIT_CHANGE_SCHEMAS} from '~domain/schemas/organisation';
import {useApiForm} from '~hooks/useApiForm';
import {useUpdateUnit} from '~hooks/useUnits';
import UnitFields from './UnitFields';

/**
 * Renames a unit and edits its other fields.
 *
 * Props: unit, onClose.
 */
const EditUnitSheet = ({unit, onClose}) => {
  const {id, level, inheritedCostCenterCode} = unit;
  const form = useApiForm({
    schema: UNIT_CHANGE_SCHEMAS[level],
    mutation: useUpdateUnit(),
    // Without `archived`, so that saving cannot undo what a colleague has just archived.
    defaultValues: {...unit, archived: undefined},
    buildVariables: changes => ({id, level, ...changes}),
    successMessage: 'Changes saved.',
    onSuccess: onClose,
  });
  return (
    <FormSheet form={form} title={`Edit ${level}`} onClose={onClose}>
      <UnitFields {...{form, level, inheritedCostCenterCode}} />
    </FormSheet>
  );
};

export default EditUnitSheet;

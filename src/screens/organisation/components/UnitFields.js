import AddressFields from '~components/Form/AddressFields';
import TextField from '~components/Form/TextField';
import InstitutionFields from '~components/Unit/InstitutionFields';

/**
 * The editable fields of a unit.
 *
 * Props: form (useApiForm), level, inheritedCostCenterCode.
 */
const UnitFields = ({form, level, inheritedCostCenterCode}) => (
  <>
    {level === 'institution' ? (
      <InstitutionFields form={form} />
    ) : (
      <TextField form={form} name="name" label="Name" />
    )}
    {level === 'location' && <AddressFields form={form} />}
    {level === 'department' && (
      <TextField
        form={form}
        name="arrivalInstructions"
        label="Arrival instructions (optional)"
        type="multiline"
        hint="Providers see this with each service: entrance, parking, whom to ask for."
      />
    )}
    <TextField
      form={form}
      name="costCenterCode"
      label="Cost centre (optional)"
      type="code"
      hint={
        inheritedCostCenterCode
          ? `Printed on invoices. If empty, ${inheritedCostCenterCode} is inherited.`
          : 'Printed on invoices and in exports.'
      }
    />
  </>
);

export default UnitFields;

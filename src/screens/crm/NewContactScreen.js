import SegmentedControl from '~components/Common/SegmentedControl';
import Field from '~components/Form/Field';
import FormScreen from '~components/Form/FormScreen';
import {CONTACT_TYPES, contactSchema} from '~domain/schemas/crm';
import {useApiForm} from '~hooks/useApiForm';
import {useCreateContact} from '~hooks/useContacts';
import ContactFormFields from './components/ContactFormFields';
import {resolveContactType, TYPE_LABELS} from './contactLabels';
import {buildEmptyValues} from './contactValues';

const TYPE_OPTIONS = CONTACT_TYPES.map(value => ({
  value,
  label: TYPE_LABELS[value],
}));

/** Adds a contact without a login. Params: type (optional). */
const NewContactScreen = ({route, navigation}) => {
  const form = useApiForm({
    schema: contactSchema,
    mutation: useCreateContact(),
    defaultValues: buildEmptyValues(resolveContactType(route.params?.type)),
    successMessage: contact => `${contact.name} is added.`,
    onSuccess: ({id}) => navigation.replace('ContactDetail', {id}),
  });
  return (
    <FormScreen form={form} title="New contact" submitLabel="Save contact">
      <Field
        form={form}
        name="type"
        label="Type"
        hint="A contact starts without a login. You can act for them, and invite them later.">
        {({value, onChange}) => (
          <SegmentedControl
            role="radio"
            label="Type"
            options={TYPE_OPTIONS}
            value={value}
            onChange={type => {
              form.clearErrors();
              onChange(type);
            }}
          />
        )}
      </Field>
      <ContactFormFields form={form} />
    </FormScreen>
  );
};

export default NewContactScreen;

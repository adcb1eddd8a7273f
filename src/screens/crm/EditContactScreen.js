import {useState} from 'react';
import FormScreen from '~components/Form/FormScreen';
import Content from '~components/Layout/Content';
import {getReadableData} from '~components/Layout/QueryView';
import Screen from '~components/Layout/Screen';
import {contactSchema} from '~domain/schemas/crm';
import {useApiForm} from '~hooks/useApiForm';
import {useGoBack} from '~hooks/useAppNavigation';
import {useContact, useUpdateContact} from '~hooks/useContacts';
import ContactFormFields from './components/ContactFormFields';
import {getContactName} from './contactLabels';
import {buildContactValues, pickChangedValues} from './contactValues';

const TITLE = 'Edit contact';

const EditContactForm = ({contact}) => {
  const [defaultValues] = useState(() => buildContactValues(contact));
  const form = useApiForm({
    schema: contactSchema,
    mutation: useUpdateContact(),
    defaultValues,
    buildVariables: values => ({
      id: contact.id,
      ...pickChangedValues(values, defaultValues),
    }),
    successMessage: 'Contact saved.',
    onSuccess: useGoBack(),
  });
  return (
    <FormScreen form={form} title={TITLE} subtitle={getContactName(contact)}>
      <ContactFormFields form={form} hasLogin={contact.hasLogin} />
    </FormScreen>
  );
};

/** Changes a contact's details. Params: id. */
const EditContactScreen = ({route}) => {
  const query = useContact(route.params.id);
  const contact = getReadableData(query);
  return contact ? (
    <EditContactForm key={contact.id} contact={contact} />
  ) : (
    <Screen title={TITLE}>
      <Content query={query} />
    </Screen>
  );
};

export default EditContactScreen;

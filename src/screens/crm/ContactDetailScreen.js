import Screen from '~components/Layout/Screen';
import {useContact} from '~hooks/useContacts';
import ContactDetail from './components/ContactDetail';
import {getContactName, TYPE_LABELS} from './contactLabels';

/** One contact on a page of its own. Params: id. */
const ContactDetailScreen = ({route, navigation}) => {
  const {id} = route.params;
  const {data: contact} = useContact(id);
  return (
    <Screen
      title={TYPE_LABELS[contact?.type] ?? 'Contact'}
      subtitle={contact && getContactName(contact)}>
      <ContactDetail
        key={id}
        id={id}
        onOpenContact={next => navigation.setParams({id: next.id})}
      />
    </Screen>
  );
};

export default ContactDetailScreen;

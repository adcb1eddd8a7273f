import {useState} from 'react';
import SegmentedControl from '~components/Common/SegmentedControl';
import Content from '~components/Layout/Content';
import {getReadableData} from '~components/Layout/QueryView';
import {useContact} from '~hooks/useContacts';
import ContactActions from './ContactActions';
import ContactNotices from './ContactNotices';
import ContactOverview from './ContactOverview';
import ContactSummary from './ContactSummary';
import HistorySection from './HistorySection';
import ProviderServices from './ProviderServices';
import RequestedServices from './RequestedServices';

const VIEW_OPTIONS = [
  {value: 'overview', label: 'Overview'},
  {value: 'services', label: 'Services'},
  {value: 'history', label: 'History'},
];

/**
 * The content and footer of a contact's page. Give it `id` as its key, so that another contact resets it.
 *
 * Props: id, onOpenContact({id, type}) for "Approve and next".
 */
const ContactDetail = ({id, onOpenContact}) => {
  const query = useContact(id);
  const contact = getReadableData(query);
  const [view, setView] = useState('overview');
  const showServices = () => setView('services');
  const Services =
    contact?.type === 'provider' ? ProviderServices : RequestedServices;
  return (
    <>
      <Content query={query}>
        {() => (
          <>
            <ContactSummary contact={contact} />
            <ContactNotices contact={contact} />
            <SegmentedControl
              label="Contact page"
              options={VIEW_OPTIONS}
              value={view}
              onChange={setView}
            />
            {view === 'overview' && (
              <ContactOverview
                contact={contact}
                onShowServices={showServices}
              />
            )}
            {view === 'services' && <Services contact={contact} />}
            {view === 'history' && <HistorySection contactId={id} />}
          </>
        )}
      </Content>
      {contact && (
        <ContactActions
          contact={contact}
          onOpenContact={onOpenContact}
          onOffer={showServices}
        />
      )}
    </>
  );
};

export default ContactDetail;

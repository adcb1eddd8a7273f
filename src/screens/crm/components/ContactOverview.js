import {useNavigation} from '@react-navigation/native';
import {friendlyFormatIBAN} from 'ibantools';
import DetailsSection from '~components/Common/DetailsSection';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import StatCards from '~components/Common/StatCards';
import {formatAddress, formatRate, joinParts} from '~utils/format';
import {getContactName} from '../contactLabels';
import NotesSection from './NotesSection';
import QualificationsSection from './QualificationsSection';

const DETAIL_BUILDERS = {
  provider: ({providerProfile: profile}) => ({
    'Business name': profile.businessName,
    Address: formatAddress(profile),
    'Chamber of commerce number': profile.chamberOfCommerceNo,
    IBAN: friendlyFormatIBAN(profile.iban),
    VAT: joinParts(profile.vatLiable ? 'Charged' : 'Exempt', profile.vatNo),
    'Default rate':
      profile.hourlyRateDefault && formatRate(profile.hourlyRateDefault),
  }),
  client: ({clientProfile: profile}) => ({
    'Home address': formatAddress({...profile, address: profile.homeAddress}),
    'Name on invoices': profile.billingName,
  }),
  institution: contact => ({
    'Billing address': formatAddress({
      ...contact,
      address: contact.billingAddress,
    }),
    Admins: contact.admins.map(getContactName).join(', '),
  }),
};

/**
 * The first view of a contact's page: key figures, qualifications or organisation, notes and details.
 *
 * Props: contact, onShowServices.
 */
const ContactOverview = ({contact, onShowServices}) => {
  const navigation = useNavigation();
  const {id, type, status, recentHours} = contact;
  const {openCount, offeredCount, assignedCount} = contact.upcoming;
  const stats = [
    {
      label: 'Upcoming',
      value: String(openCount + offeredCount + assignedCount),
      caption:
        joinParts(
          assignedCount && `${assignedCount} assigned`,
          offeredCount && `${offeredCount} offered`,
          openCount && `${openCount} open`,
        ) || 'No services',
      icon: 'calendar-month-outline',
      onPress: onShowServices,
    },
    {
      label: 'Approved hours',
      value: recentHours,
      caption: 'Last 30 days',
      icon: 'clock-check-outline',
    },
  ];
  return (
    <>
      {status !== 'pending' && <StatCards stats={stats} />}
      {type === 'provider' && <QualificationsSection provider={contact} />}
      {type === 'institution' && (
        <ListCard>
          <ListRow
            icon="sitemap-outline"
            title="Organisation"
            subtitle="Locations, departments, rates and team"
            onPress={() =>
              navigation.navigate('Organisation', {institutionId: id})
            }
          />
        </ListCard>
      )}
      <NotesSection contactId={id} />
      <DetailsSection
        title="Details"
        values={DETAIL_BUILDERS[type](contact)}
        onEdit={() => navigation.navigate('EditContact', {id})}
      />
    </>
  );
};

export default ContactOverview;

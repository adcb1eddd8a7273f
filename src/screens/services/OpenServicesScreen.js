import {useState} from 'react';
import AccountStatusView from '~components/Account/AccountStatusView';
import Section from '~components/Common/Section';
import PagedList from '~components/Layout/PagedList';
import TabScreen from '~components/Layout/TabScreen';
import {useUser} from '~context/SessionContext';
import {useOpenTab} from '~hooks/useAppNavigation';
import {
  OFFER_FILTER,
  OPEN_SERVICE_FILTER,
  useServices,
} from '~hooks/useServices';
import {QUALIFICATION_ICON} from '~utils/icons';
import FilterChips from './components/FilterChips';
import OfferSection from './components/OfferSection';
import OpenServiceCard from './components/OpenServiceCard';

const TITLE = 'Open services';

const renderService = service => <OpenServiceCard service={service} />;

// "50+" until the last page is loaded, which spares the busiest route a count query.
function formatMatchCount({data, hasNextPage}, isFiltered) {
  const {length} = data.items;
  const subject = isFiltered ? 'your filters' : 'your qualifications';
  const count = hasNextPage ? `${length}+` : length || 'None';
  return `${count} ${count === 1 ? 'matches' : 'match'} ${subject}`;
}

const OpenServiceList = () => {
  const {confirmedQualifications} = useUser().providerProfile;
  const openTab = useOpenTab();
  const [filter, setFilter] = useState({});
  const [openChip, setOpenChip] = useState(null);
  const isFiltered = Object.values(filter).some(Boolean);
  const options = {meta: {isEssential: !isFiltered}};
  const offerQuery = useServices({...OFFER_FILTER, ...filter}, options);
  const query = useServices({...OPEN_SERVICE_FILTER, ...filter}, options);

  const describeEmptyList = () => {
    if (isFiltered) {
      return {
        icon: 'filter-remove-outline',
        title: 'No open services match',
        message: 'Try other dates or another place.',
        action: {label: 'Clear filters', onPress: () => setFilter({})},
      };
    }
    if (confirmedQualifications.length === 0) {
      return {
        icon: QUALIFICATION_ICON,
        title: 'No confirmed qualification yet',
        message:
          'Add your qualifications to your profile. Services appear here once the agency has confirmed them.',
        action: {label: 'Open profile', onPress: () => openTab('Profile')},
      };
    }
    return {
      icon: 'briefcase-search-outline',
      title: 'No open services',
      message: 'New services appear here as soon as they are requested.',
    };
  };

  return (
    <TabScreen
      title={TITLE}
      subtitle={
        query.data
          ? formatMatchCount(query, isFiltered)
          : 'Services that you can claim'
      }>
      <PagedList
        query={query}
        header={
          <>
            <FilterChips filter={filter} onPress={setOpenChip} />
            <OfferSection query={offerQuery} />
            <Section title="Open to claim" />
          </>
        }
        renderItem={renderService}
        wideColumnCount={2}
        empty={describeEmptyList()}
      />
      {openChip && (
        <openChip.Sheet
          filter={filter}
          onChange={changes => setFilter({...filter, ...changes})}
          onClose={() => setOpenChip(null)}
        />
      )}
    </TabScreen>
  );
};

/** A provider's offers, and the services that they can claim. */
const OpenServicesScreen = () =>
  useUser().status === 'active' ? (
    <OpenServiceList />
  ) : (
    <TabScreen title={TITLE} width="list">
      <AccountStatusView />
    </TabScreen>
  );

export default OpenServicesScreen;

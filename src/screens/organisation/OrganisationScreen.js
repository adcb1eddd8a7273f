import AccountStatusView from '~components/Account/AccountStatusView';
import EmptyState from '~components/Common/EmptyState';
import Content from '~components/Layout/Content';
import Screen from '~components/Layout/Screen';
import SegmentedScreen from '~components/Layout/SegmentedScreen';
import TeamView from '~components/Team/TeamView';
import {useUser} from '~context/SessionContext';
import {useOpenTab} from '~hooks/useAppNavigation';
import {useInstitution} from '~hooks/useUnits';
import {LEVEL_ICONS} from '~utils/icons';
import LocationsView from './components/LocationsView';
import RatesView from './components/RatesView';

const VIEWS = [
  {
    value: 'locations',
    label: 'Locations',
    icon: LEVEL_ICONS.location,
    renderView: (institution, header) => (
      <LocationsView institution={institution}>{header}</LocationsView>
    ),
  },
  {
    value: 'rates',
    label: 'Rates',
    icon: 'currency-eur',
    renderView: (institution, header) => (
      <RatesView institution={institution}>{header}</RatesView>
    ),
  },
  {
    value: 'team',
    label: 'Team',
    icon: 'account-group-outline',
    renderView: ({id}, header) => (
      <TeamView institutionId={id}>{header}</TeamView>
    ),
  },
];

const InstitutionScreen = ({id}) => {
  const query = useInstitution(id);
  return (
    <SegmentedScreen
      title="Organisation"
      subtitle={query.data?.name}
      width="list"
      query={query}
      views={VIEWS}
    />
  );
};

/** An institution's units, rates and team. Params: institutionId (an admin's own by default), view. */
const OrganisationScreen = ({route}) => {
  const user = useUser();
  const openTab = useOpenTab();
  const institutionId = route.params?.institutionId ?? user.institutionId;
  if (user.status === 'blocked') {
    return (
      <Screen title="Organisation">
        <AccountStatusView />
      </Screen>
    );
  }
  return institutionId ? (
    <InstitutionScreen id={institutionId} />
  ) : (
    <Screen title="Organisation">
      <Content>
        <EmptyState
          icon={LEVEL_ICONS.institution}
          title="Choose an institution"
          message="Open an institution in the CRM to manage its organisation."
          action={{label: 'Open the CRM', onPress: () => openTab('Crm')}}
        />
      </Content>
    </Screen>
  );
};

export default OrganisationScreen;

import Section from '~components/Common/Section';
import Content from '~components/Layout/Content';
import SegmentedScreen from '~components/Layout/SegmentedScreen';
import RateList from '~components/Rate/RateList';
import TeamView from '~components/Team/TeamView';
import {useAgency} from '~hooks/useAgency';
import AgencySummary from './components/AgencySummary';
import QualificationSection from './components/QualificationSection';
import RegistrationCodeSection from './components/RegistrationCodeSection';

const VIEWS = [
  {
    value: 'general',
    label: 'General',
    icon: 'cog-outline',
    renderView: (agency, header) => (
      <Content>
        {header}
        <AgencySummary agency={agency} />
      </Content>
    ),
  },
  {
    value: 'rates',
    label: 'Rates',
    icon: 'currency-eur',
    renderView: (agency, header) => (
      <Content>
        {header}
        <Section
          title="Standard rates"
          description="For home care, and for institutions without a rate of their own.">
          <RateList />
        </Section>
        <QualificationSection qualifications={agency.qualifications} />
      </Content>
    ),
  },
  {
    value: 'team',
    label: 'Team',
    icon: 'account-group-outline',
    renderView: (agency, header) => (
      <TeamView>
        {header}
        <RegistrationCodeSection agency={agency} />
      </TeamView>
    ),
  },
];

/** The agency's details, invoicing settings, rates, qualifications and team. Params: view. */
const AgencySettingsScreen = () => {
  const query = useAgency();
  return (
    <SegmentedScreen
      title="Agency settings"
      subtitle={query.data?.name}
      query={query}
      views={VIEWS}
    />
  );
};

export default AgencySettingsScreen;

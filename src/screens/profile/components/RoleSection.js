import QualificationPill from '~components/Account/QualificationPill';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Notice from '~components/Common/Notice';
import Section from '~components/Common/Section';
import {useUser} from '~context/SessionContext';
import {formatUnitPath} from '~domain/labels';
import {formatAddress, formatRate, joinParts} from '~utils/format';
import {LEVEL_ICONS, QUALIFICATION_ICON} from '~utils/icons';
import ScreenRow from './ScreenRow';

const ProviderSection = ({providerProfile: profile}) => (
  <Section title="My work">
    <ListCard>
      {profile.qualifications.map(name => (
        <ListRow
          key={name}
          icon={QUALIFICATION_ICON}
          title={name}
          trailing={
            <QualificationPill
              isConfirmed={profile.confirmedQualifications.includes(name)}
            />
          }
        />
      ))}
      <ScreenRow
        screen="Qualifications"
        icon="certificate-outline"
        title="Qualifications and rate"
        subtitle={joinParts(
          profile.registrationNo
            ? `Registration no. ${profile.registrationNo}`
            : 'No registration number',
          profile.hourlyRateDefault && formatRate(profile.hourlyRateDefault),
        )}
      />
      <ScreenRow
        screen="BillingDetails"
        icon="bank-outline"
        title="Billing details"
        subtitle={
          joinParts(
            profile.businessName,
            profile.iban && `IBAN ending in ${profile.iban.slice(-4)}`,
          ) || 'Add your business and IBAN'
        }
      />
    </ListCard>
  </Section>
);

const ClientSection = ({clientProfile: profile}) => (
  <Section title="My home">
    <ListCard>
      <ScreenRow
        screen="HomeAddress"
        icon={LEVEL_ICONS.home}
        title="Home address"
        subtitle={
          formatAddress({...profile, address: profile.homeAddress}) ||
          'Add your address'
        }
      />
    </ListCard>
  </Section>
);

const AdminSection = ({institutionName, institutionStatus, agencyName}) => (
  <Section title={institutionName}>
    {institutionStatus === 'pending' && (
      <Notice
        tone="warning"
        title="Not yet verified"
        message={`You can already request services. Offers and invoices follow once ${agencyName} has checked your institution.`}
      />
    )}
    <ListCard>
      <ScreenRow
        screen="Organisation"
        icon={LEVEL_ICONS.institution}
        title="Organisation"
        subtitle="Locations, departments, rates and team"
      />
    </ListCard>
  </Section>
);

const PlannerSection = ({institutionName, scopes}) => (
  <Section title="I plan for" description={institutionName}>
    <ListCard>
      {scopes.map(scope => (
        <ListRow
          key={scope.departmentId ?? scope.locationId}
          icon={LEVEL_ICONS[scope.departmentId ? 'department' : 'location']}
          title={formatUnitPath(scope)}
          subtitle={
            scope.departmentId
              ? 'This department'
              : 'This location and all its departments'
          }
        />
      ))}
      {scopes.length === 0 && (
        <ListRow
          icon="map-marker-question-outline"
          tone="warning"
          title="Nothing yet"
          subtitle="Ask an admin to assign a location or department to you."
        />
      )}
    </ListCard>
  </Section>
);

const CoordinatorSection = ({agencyName}) => (
  <Section title={agencyName}>
    <ListCard>
      <ScreenRow
        screen="AgencySettings"
        icon="cog-outline"
        title="Agency settings"
        subtitle="Details, invoicing, rates and team"
      />
    </ListCard>
  </Section>
);

const SECTIONS_BY_ROLE = {
  provider: ProviderSection,
  client: ClientSection,
  institution_admin: AdminSection,
  planner: PlannerSection,
  agency: CoordinatorSection,
};

/** The part of Profile that depends on the role of the signed-in member. */
const RoleSection = () => {
  const user = useUser();
  const Content = SECTIONS_BY_ROLE[user.role];
  return <Content {...user} />;
};

export default RoleSection;

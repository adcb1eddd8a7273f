import Card from '~components/Common/Card';
import Column from '~components/Common/Column';
import IconTile from '~components/Common/IconTile';
import ListCard from '~components/Common/ListCard';
import Row from '~components/Common/Row';
import Section from '~components/Common/Section';
import Text from '~components/Common/Text';
import ConnectionNotice from '~components/Layout/ConnectionNotice';
import Content from '~components/Layout/Content';
import {useUser} from '~context/SessionContext';
import AgencyRow from './AgencyRow';
import ProfileChecklist from './ProfileChecklist';

function describeStatus({status, role, agencyName, institutionName}) {
  const isProvider = role === 'provider';
  if (status === 'pending') {
    return {
      icon: 'account-clock-outline',
      tone: 'warning',
      title: 'Awaiting approval.',
      message: `${agencyName} checks every new account. You get a message as soon as you can ${isProvider ? 'claim services' : 'ask for care'}.`,
    };
  }
  return {
    icon: 'account-lock-outline',
    tone: 'danger',
    title: `${institutionName ?? 'Your account'} is blocked.`,
    message: isProvider
      ? 'You cannot take new services. You can still submit hours for past services and read your invoices.'
      : 'You cannot make new requests. You can still approve hours for past services and read your invoices.',
  };
}

/** The body of a TabScreen for a pending or blocked user, in place of Open services or Requests. */
const AccountStatusView = () => {
  const user = useUser();
  const {icon, tone, title, message} = describeStatus(user);
  return (
    <Content>
      <ConnectionNotice />
      <Card>
        <Row gap="md" align="flex-start">
          <IconTile icon={icon} tone={tone} size={52} />
          <Column gap="xs" isFlexible>
            <Text variant="section" role="heading" aria-level={2}>
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </Column>
        </Row>
      </Card>
      {user.status === 'pending' && <ProfileChecklist />}
      <Section title="Your agency">
        <ListCard>
          <AgencyRow />
        </ListCard>
      </Section>
    </Content>
  );
};

export default AccountStatusView;

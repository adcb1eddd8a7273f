import {useState} from 'react';
import CodeField from '~components/Account/CodeField';
import Card from '~components/Common/Card';
import IconTile from '~components/Common/IconTile';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Row from '~components/Common/Row';
import Section from '~components/Common/Section';
import {showRefusal} from '~components/Form/RefusalNotice';
import ConnectionNotice from '~components/Layout/ConnectionNotice';
import Content from '~components/Layout/Content';
import TabScreen from '~components/Layout/TabScreen';
import {useUser} from '~context/SessionContext';
import {ROLE_LABELS} from '~domain/labels';
import {redemptionSchema} from '~domain/schemas/accounts';
import {useRedeemCode} from '~hooks/useAccount';
import {useApiForm} from '~hooks/useApiForm';
import NewInstitutionSheet from './components/NewInstitutionSheet';
import SubmitButton from './components/SubmitButton';

const describeResult = ({hasMembership, institutionName, agencyName}) =>
  hasMembership
    ? `Welcome to ${institutionName ?? agencyName}.`
    : `Your agency is now ${agencyName}. That code is not a personal invitation.`;

/** The first tab of a coordinator, admin or planner who belongs to no agency or institution yet. */
const JoinScreen = ({navigation}) => {
  const {role} = useUser();
  const [isCreating, setIsCreating] = useState(false);
  const form = useApiForm({
    schema: redemptionSchema,
    mutation: useRedeemCode(),
    defaultValues: {invitationCode: ''},
    successMessage: describeResult,
    onSuccess: () => form.reset(),
    onError: error => showRefusal(form, error),
  });
  return (
    <TabScreen title="Welcome" subtitle={ROLE_LABELS[role]} width="form">
      <Content>
        <ConnectionNotice />
        <Card>
          <Row gap="md">
            <IconTile icon="key-outline" tone="warning" size={52} />
            <Section
              title="Enter your invitation code"
              description={`You get it from ${role === 'agency' ? 'a coordinator of your agency' : 'an admin of your institution'}.`}
              isFlexible
            />
          </Row>
          <CodeField form={form} />
          <SubmitButton form={form} label="Join" />
        </Card>
        <Section title="No code?">
          <ListCard>
            {role === 'institution_admin' && (
              <ListRow
                icon="domain-plus"
                title="Create a new institution"
                subtitle="If yours does not use Curashift yet"
                onPress={() => setIsCreating(true)}
              />
            )}
            <ListRow
              icon="account-switch-outline"
              title="I picked the wrong role"
              subtitle="Delete this account and register again"
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </ListCard>
        </Section>
      </Content>
      {isCreating && (
        <NewInstitutionSheet onClose={() => setIsCreating(false)} />
      )}
    </TabScreen>
  );
};

export default JoinScreen;

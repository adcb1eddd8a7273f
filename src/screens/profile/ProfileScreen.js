import Button from '~components/Common/Button';
import ListCard from '~components/Common/ListCard';
import Section from '~components/Common/Section';
import BillingNotice from '~components/Invoice/BillingNotice';
import ConnectionNotice from '~components/Layout/ConnectionNotice';
import Content from '~components/Layout/Content';
import TabScreen from '~components/Layout/TabScreen';
import {useUser} from '~context/SessionContext';
import {ROLE_LABELS} from '~domain/labels';
import {useSignOut} from '~hooks/useAccount';
import AgencySection from './components/AgencySection';
import IdentityCard from './components/IdentityCard';
import RoleSection from './components/RoleSection';
import ScreenRow from './components/ScreenRow';

/** The signed-in user's details and settings. */
const ProfileScreen = () => {
  const {role, hasMembership} = useUser();
  const signOut = useSignOut();
  return (
    <TabScreen title="Profile" subtitle={ROLE_LABELS[role]} width="form">
      <Content>
        <ConnectionNotice />
        <IdentityCard />
        {hasMembership && (
          <>
            <BillingNotice />
            <RoleSection />
            {role !== 'agency' && <AgencySection />}
          </>
        )}
        <Section title="Account">
          <ListCard>
            {hasMembership && (
              <ScreenRow
                screen="NotificationSettings"
                icon="bell-outline"
                title="Notification settings"
              />
            )}
            <ScreenRow
              screen="ChangePassword"
              icon="lock-outline"
              title="Change password"
            />
            <ScreenRow
              screen="DeleteAccount"
              icon="trash-can-outline"
              tone="danger"
              title="Delete account"
            />
          </ListCard>
        </Section>
        <Button
          variant="secondary"
          icon="logout"
          label="Sign out"
          onPress={signOut}
        />
      </Content>
    </TabScreen>
  );
};

export default ProfileScreen;

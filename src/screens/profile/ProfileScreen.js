import Avatar from '~components/Common/Avatar';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Content from '~components/Layout/Content';
import TabScreen from '~components/Layout/TabScreen';
import {useUser} from '~context/SessionContext';
import {ROLE_LABELS} from '~domain/labels';
import {useSignOut} from '~hooks/useAccount';

/** The signed-in user's details and settings. */
const ProfileScreen = () => {
  const user = useUser();
  const signOut = useSignOut();
  return (
    <TabScreen title="Profile" subtitle={ROLE_LABELS[user.role]} width="form">
      <Content>
        <ListCard>
          <ListRow
            leading={<Avatar name={user.name} />}
            title={user.name}
            subtitle={user.email}
          />
          <ListRow icon="logout" title="Sign out" onPress={signOut} />
        </ListCard>
      </Content>
    </TabScreen>
  );
};

export default ProfileScreen;

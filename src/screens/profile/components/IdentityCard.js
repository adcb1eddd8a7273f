import {StyleSheet} from 'react-native';
import Avatar from '~components/Common/Avatar';
import Column from '~components/Common/Column';
import ListCard from '~components/Common/ListCard';
import Pill from '~components/Common/Pill';
import Row from '~components/Common/Row';
import Text from '~components/Common/Text';
import {useUser} from '~context/SessionContext';
import {spacing} from '~theme';
import ScreenRow from './ScreenRow';

/** The signed-in user's name, e-mail address, status and phone number. */
const IdentityCard = () => {
  const {name, email, phone, status, hasMembership} = useUser();
  return (
    <ListCard>
      <Row gap="md" style={styles.identity}>
        <Avatar name={name || email} size={60} />
        <Column isFlexible>
          {name ? <Text variant="section">{name}</Text> : null}
          <Text variant="meta">{email}</Text>
          {hasMembership && (
            <Row style={styles.status}>
              <Pill status={status} />
            </Row>
          )}
        </Column>
      </Row>
      <ScreenRow
        screen="PersonalDetails"
        icon="account-outline"
        title="Name and phone"
        subtitle={phone || 'Add your phone number'}
      />
    </ListCard>
  );
};

const styles = StyleSheet.create({
  identity: {paddingVertical: spacing.md},
  status: {marginTop: spacing.xs},
});

export default IdentityCard;

import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Button from '~components/Common/Button';
import Notice from '~components/Common/Notice';
import Row from '~components/Common/Row';
import {useUser} from '~context/SessionContext';
import {formatFieldList, listMissingBillingFields} from '~domain/billing';
import {spacing} from '~theme';

/** Tells a provider which billing details are missing. Renders nothing once they are complete, or for other roles. */
const BillingNotice = () => {
  const navigation = useNavigation();
  const {providerProfile} = useUser();
  const missingFields = providerProfile
    ? listMissingBillingFields(providerProfile)
    : [];
  if (missingFields.length === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="file-alert-outline"
      title="Your billing details are incomplete"
      message={`Add your ${formatFieldList(missingFields)}. Until then your invoices are on hold.`}>
      <Row style={styles.actions}>
        <Button
          isCompact
          variant="secondary"
          label="Add billing details"
          onPress={() => navigation.navigate('BillingDetails')}
        />
      </Row>
    </Notice>
  );
};

const styles = StyleSheet.create({
  actions: {marginTop: spacing.xs},
});

export default BillingNotice;

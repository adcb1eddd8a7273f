import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import Button from '~components/Common/Button';
import Row from '~components/Common/Row';
import Footer from '~components/Layout/Footer';
import ApprovalSheet from './ApprovalSheet';
import BlockSheet from './BlockSheet';
import OfferSheet from './OfferSheet';
import UnblockSheet from './UnblockSheet';

/**
 * The footer of a contact's page: the main action for its type and status, and Block.
 *
 * Props: contact, onOpenContact({id, type}), onOffer (after a service is offered).
 */
const ContactActions = ({contact, onOpenContact, onOffer}) => {
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState(null);
  const {id, type, status} = contact;
  const sheetProps = {contact, onClose: () => setSheetName(null)};

  const getMainAction = () => {
    if (status === 'pending') {
      return {label: 'Approve', onPress: () => setSheetName('approve')};
    }
    if (status === 'blocked') {
      return {label: 'Unblock', onPress: () => setSheetName('unblock')};
    }
    if (type === 'provider') {
      return {label: 'Offer a service', onPress: () => setSheetName('offer')};
    }
    const params = type === 'client' ? {clientId: id} : {unitId: id};
    return {
      label: 'Request for them',
      onPress: () => navigation.navigate('NewRequest', params),
    };
  };

  return (
    <>
      <Footer>
        <Row>
          {status !== 'blocked' && (
            <Button
              variant="dangerOutline"
              icon="cancel"
              label="Block"
              onPress={() => setSheetName('block')}
            />
          )}
          <Button isFlexible {...getMainAction()} />
        </Row>
      </Footer>
      {sheetName === 'approve' && (
        <ApprovalSheet {...sheetProps} onOpenContact={onOpenContact} />
      )}
      {sheetName === 'block' && <BlockSheet {...sheetProps} />}
      {sheetName === 'unblock' && <UnblockSheet {...sheetProps} />}
      {sheetName === 'offer' && (
        <OfferSheet {...sheetProps} onOffer={onOffer} />
      )}
    </>
  );
};

export default ContactActions;

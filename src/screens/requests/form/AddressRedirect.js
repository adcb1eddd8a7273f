import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import EmptyState from '~components/Common/EmptyState';
import Content from '~components/Layout/Content';
import {useToast} from '~context/ToastContext';

const MESSAGE = 'First add your address, so that your carer can find you.';

/** Opens HomeAddress once for a client without an address, and stays behind it in case they go back without one. */
const AddressRedirect = () => {
  const navigation = useNavigation();
  const showToast = useToast();
  useEffect(() => {
    navigation.navigate('HomeAddress');
    showToast({tone: 'info', message: MESSAGE});
  }, [navigation, showToast]);
  return (
    <Content>
      <EmptyState
        icon="home-outline"
        title="Where do you need care?"
        message={MESSAGE}
        action={{
          label: 'Add my address',
          variant: 'primary',
          onPress: () => navigation.navigate('HomeAddress'),
        }}
      />
    </Content>
  );
};

export default AddressRedirect;

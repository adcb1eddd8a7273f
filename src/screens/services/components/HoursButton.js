import {useNavigation} from '@react-navigation/native';
import Button from '~components/Common/Button';

/**
 * Opens the Hours form of a service whose hours are missing or rejected.
 *
 * Props: service, and those of Button.
 */
const HoursButton = ({service, ...props}) => {
  const navigation = useNavigation();
  return (
    <Button
      label="Submit hours"
      requiresConnection
      onPress={() => navigation.navigate('Hours', {serviceId: service.id})}
      {...props}
    />
  );
};

export default HoursButton;

import {useNavigation} from '@react-navigation/native';
import Checklist from '~components/Common/Checklist';
import {useUser} from '~context/SessionContext';
import {useAgencySetup} from '~hooks/useAgency';
import {LEVEL_ICONS} from '~utils/icons';

/** A coordinator's steps from a new agency to a working one. Renders nothing once they are done, or for another role. */
const AgencyChecklist = () => {
  const isCoordinator = useUser().role === 'agency';
  const navigation = useNavigation();
  const {data: setup} = useAgencySetup({enabled: isCoordinator});
  if (!setup) {
    return null;
  }
  const openSettings = view => navigation.navigate('AgencySettings', {view});
  const steps = [
    {
      title: 'Fill in your agency’s details',
      subtitle: 'Name, address and the number that people call',
      icon: 'card-account-details-outline',
      isDone: setup.hasDetails,
      onPress: () => navigation.navigate('AgencyDetails'),
    },
    {
      title: 'Set your standard rates',
      subtitle: 'An hourly rate per qualification',
      icon: 'currency-eur',
      // An agency that has services without a standard rate sets its rates elsewhere.
      isDone: setup.hasRate || setup.hasService,
      onPress: () => openSettings('rates'),
    },
    {
      title: 'Welcome your first provider',
      subtitle: 'Share your registration code, then approve them',
      icon: 'account-check-outline',
      isDone: setup.hasProvider,
      onPress: () => openSettings('team'),
    },
    {
      title: 'Welcome an institution or client',
      subtitle: 'Share the same code, or add them in the CRM',
      icon: LEVEL_ICONS.institution,
      isDone: setup.hasRecipient,
      onPress: () => openSettings('team'),
    },
  ];
  return steps.every(step => step.isDone) ? null : (
    <Checklist title="Set up your agency" steps={steps} />
  );
};

export default AgencyChecklist;

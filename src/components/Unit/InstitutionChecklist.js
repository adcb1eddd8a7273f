import {useNavigation} from '@react-navigation/native';
import Checklist from '~components/Common/Checklist';
import {useUser} from '~context/SessionContext';
import {useInstitutionSetup} from '~hooks/useUnits';
import {LEVEL_ICONS} from '~utils/icons';

/** An admin's steps from a new institution to its first request. Renders nothing after that request, or for another role. */
const InstitutionChecklist = () => {
  const {role, status, institutionId} = useUser();
  const navigation = useNavigation();
  const isActiveAdmin = role === 'institution_admin' && status === 'active';
  const {data: setup} = useInstitutionSetup(institutionId, {
    enabled: isActiveAdmin,
  });
  if (!isActiveAdmin || !setup || setup.hasService) {
    return null;
  }
  const openOrganisation = view => navigation.navigate('Organisation', {view});
  return (
    <Checklist
      title="Get started"
      steps={[
        {
          title: 'Add a location',
          subtitle: 'A building where providers come to work',
          icon: LEVEL_ICONS.location,
          isDone: setup.hasLocation,
          onPress: () => openOrganisation('locations'),
        },
        {
          title: 'Add its departments',
          subtitle: 'Optional: to request for one team',
          icon: LEVEL_ICONS.department,
          isDone: setup.hasDepartment,
          onPress: () => openOrganisation('locations'),
        },
        {
          title: 'Invite a planner',
          subtitle: 'Optional: they request and approve hours',
          icon: 'account-plus-outline',
          isDone: setup.hasPlanner,
          onPress: () => openOrganisation('team'),
        },
        {
          title: 'Send your first request',
          subtitle: 'Qualified providers see it at once',
          icon: 'send-outline',
          onPress: () => navigation.navigate('NewRequest'),
        },
      ]}
    />
  );
};

export default InstitutionChecklist;

import {useNavigation} from '@react-navigation/native';
import Checklist from '~components/Common/Checklist';
import {useUser} from '~context/SessionContext';
import {listMissingBillingFields} from '~domain/billing';
import {QUALIFICATION_ICON} from '~utils/icons';

const listProviderSteps = profile => [
  {
    screen: 'Qualifications',
    icon: QUALIFICATION_ICON,
    title: 'Qualifications',
    subtitle: 'They decide which services you see',
    isDone: profile.qualifications.length > 0,
  },
  {
    screen: 'BillingDetails',
    icon: 'bank-outline',
    title: 'Billing details',
    subtitle: 'Needed before your first invoice',
    isDone: listMissingBillingFields(profile).length === 0,
  },
];

const listClientSteps = profile => [
  {
    screen: 'HomeAddress',
    icon: 'home-outline',
    title: 'Home address',
    subtitle: 'Where the care provider comes',
    isDone: Boolean(profile.homeAddress && profile.postalCode && profile.city),
  },
];

/** The steps that complete the profile of the signed-in provider or client. */
const ProfileChecklist = () => {
  const navigation = useNavigation();
  const {name, phone, providerProfile, clientProfile} = useUser();
  const steps = [
    {
      screen: 'PersonalDetails',
      icon: 'account-outline',
      title: 'Name and phone',
      subtitle: 'So that the agency can reach you',
      isDone: Boolean(name && phone),
    },
    ...(providerProfile
      ? listProviderSteps(providerProfile)
      : listClientSteps(clientProfile)),
  ];
  return (
    <Checklist
      title="Complete your profile"
      steps={steps.map(({screen, ...step}) => ({
        ...step,
        onPress: () => navigation.navigate(screen),
      }))}
    />
  );
};

export default ProfileChecklist;

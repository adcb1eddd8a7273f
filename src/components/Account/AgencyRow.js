import CallButton from '~components/Common/CallButton';
import ListRow from '~components/Common/ListRow';
import {useUser} from '~context/SessionContext';
import {useAgency} from '~hooks/useAgency';

/** The user's agency with its phone number and a Call button, as a row of a ListCard. */
const AgencyRow = () => {
  const {agencyName} = useUser();
  const {name = agencyName, phone} = useAgency().data ?? {};
  return (
    <ListRow
      icon="account-tie-outline"
      title={name}
      subtitle={phone || 'No phone number yet'}
      action={<CallButton phone={phone} name={name} />}
    />
  );
};

export default AgencyRow;

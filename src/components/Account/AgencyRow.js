import Button from '~components/Common/Button';
import ListRow from '~components/Common/ListRow';
import {useUser} from '~context/SessionContext';
import {useAgency} from '~hooks/useAgency';
import {dialPhone} from '~utils/links';

/** The user's agency with its phone number and a Call button, as a row of a ListCard. */
const AgencyRow = () => {
  const {agencyName} = useUser();
  const {name = agencyName, phone} = useAgency().data ?? {};
  return (
    <ListRow
      icon="handshake-outline"
      title={name}
      subtitle={phone || 'Your agency'}
      action={
        phone ? (
          <Button
            variant="secondary"
            isCompact
            icon="phone-outline"
            label="Call"
            aria-label={`Call ${name}`}
            onPress={() => dialPhone(phone)}
          />
        ) : null
      }
    />
  );
};

export default AgencyRow;

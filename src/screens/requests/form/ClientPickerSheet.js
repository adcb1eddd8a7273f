import {useState} from 'react';
import {useContacts} from '~hooks/useContacts';
import {useDebouncedValue} from '~hooks/useDebouncedValue';
import {LEVEL_ICONS} from '~utils/icons';
import SearchSheet from './SearchSheet';

/**
 * Lets a coordinator pick an approved home care client.
 *
 * Props: value (a client's id), onChange(client), onClose.
 */
const ClientPickerSheet = ({value, onChange, onClose}) => {
  const [search, setSearch] = useState('');
  const query = useContacts({
    type: 'client',
    status: 'active',
    search: useDebouncedValue(search),
  });
  return (
    <SearchSheet
      {...{value, onChange, onClose, query, search}}
      title="Who needs care at home?"
      searchLabel="Search clients"
      onSearchChange={setSearch}
      describeItem={({name, email, city}) => ({
        icon: LEVEL_ICONS.home,
        label: name || email,
        description: city,
      })}
      empty={{
        icon: 'magnify',
        title: 'No clients found',
        message: 'A client appears here once they are approved in the CRM.',
      }}
    />
  );
};

export default ClientPickerSheet;

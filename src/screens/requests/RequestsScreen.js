import {useState} from 'react';
import AccountStatusView from '~components/Account/AccountStatusView';
import TabScreen from '~components/Layout/TabScreen';
import {useUser} from '~context/SessionContext';
import {DEFAULT_REQUEST_FILTER} from '~hooks/useRequests';
import RequestList from './components/RequestList';

/** The requests of an institution's staff or of a home care client, by status. */
const RequestsScreen = ({navigation}) => {
  const {status, institutionName} = useUser();
  const [filter, setFilter] = useState(DEFAULT_REQUEST_FILTER);
  const changeFilter = changes => setFilter({...filter, ...changes});
  const action = status === 'active' && {
    label: 'New request',
    onPress: () => {
      // The new request is then in the list that the form returns to.
      changeFilter({status: 'open'});
      navigation.navigate('NewRequest');
    },
  };
  return (
    <TabScreen
      title="Requests"
      subtitle={institutionName ?? 'Care at your home'}
      action={action}>
      {status === 'pending' ? (
        <AccountStatusView />
      ) : (
        <RequestList
          filter={filter}
          onFilterChange={changeFilter}
          action={action}
        />
      )}
    </TabScreen>
  );
};

export default RequestsScreen;

import {useUser} from '~context/SessionContext';
import {useService} from '~hooks/useServices';
import ProviderDetail from './components/ProviderDetail';
import RequesterDetail from './components/RequesterDetail';

/** One service and what the user can do with it. Params: id. */
const ServiceDetailScreen = ({route}) => {
  const {id} = route.params;
  const Detail =
    useUser().role === 'provider' ? ProviderDetail : RequesterDetail;
  return <Detail key={id} query={useService(id)} />;
};

export default ServiceDetailScreen;

import Button from '~components/Common/Button';
import Content from '~components/Layout/Content';
import Footer from '~components/Layout/Footer';
import Screen from '~components/Layout/Screen';
import ServiceCard from '~components/Service/ServiceCard';
import {useGoBack} from '~hooks/useAppNavigation';
import {useClaimService, useService} from '~hooks/useServices';

/** One service and what the user can do with it. Params: id. */
const ServiceDetailScreen = ({route}) => {
  const query = useService(route.params.id);
  const claim = useClaimService();
  const goBack = useGoBack();
  return (
    <Screen title="Service" subtitle={query.data?.institutionName}>
      <Content query={query}>
        {service => <ServiceCard service={service} onPress={null} />}
      </Content>
      {query.data?.status === 'open' && (
        <Footer>
          <Button
            label="Claim"
            requiresConnection
            isLoading={claim.isPending}
            onPress={() =>
              claim.submit(query.data, {
                successMessage: 'The service is yours.',
                onSuccess: goBack,
              })
            }
          />
        </Footer>
      )}
    </Screen>
  );
};

export default ServiceDetailScreen;

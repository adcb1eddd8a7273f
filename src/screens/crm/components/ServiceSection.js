import Section from '~components/Common/Section';
import Text from '~components/Common/Text';
import NextPageButton from '~components/Layout/NextPageButton';
import QueryView from '~components/Layout/QueryView';
import ServiceCard from '~components/Service/ServiceCard';
import {useServices} from '~hooks/useServices';

const PAGE_SIZE = 10;

/**
 * A titled list of services on a contact's page.
 *
 * Props: title, filter (of useServices), emptyMessage, getCardProps(service) (further props of ServiceCard).
 */
const ServiceSection = ({title, filter, emptyMessage, getCardProps}) => {
  const query = useServices({...filter, limit: PAGE_SIZE});
  return (
    <Section title={title}>
      <QueryView query={query} hasNotice={false}>
        {({items}) =>
          items.length === 0 ? (
            <Text color="textSecondary">{emptyMessage}</Text>
          ) : (
            items.map(service => (
              <ServiceCard
                key={service.id}
                service={service}
                {...getCardProps(service)}
              />
            ))
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <NextPageButton query={query} label="Show later services" />
      )}
    </Section>
  );
};

export default ServiceSection;

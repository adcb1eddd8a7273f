import Column from '~components/Common/Column';
import EmptyState from '~components/Common/EmptyState';
import Sheet from '~components/Common/Sheet';
import Text from '~components/Common/Text';
import NextPageButton from '~components/Layout/NextPageButton';
import QueryView from '~components/Layout/QueryView';
import {useToday} from '~context/SessionContext';
import {usePlanningServices} from '~hooks/usePlanning';
import {groupByDate} from '../groupByDate';
import PlanningServiceCard from './PlanningServiceCard';

/**
 * The services behind a grid block, a general row or an alert.
 *
 * Props: title, filter (of usePlanningServices), actions (usePlanningState).
 */
const ServiceListSheet = ({title, filter, actions}) => {
  const today = useToday();
  const query = usePlanningServices(filter);
  const renderDates = ({items}) =>
    items.length === 0 ? (
      <EmptyState icon="calendar-blank-outline" title="No services" />
    ) : (
      groupByDate(items, today).map(section => (
        <Column key={section.title} gap="sm">
          <Text variant="label">{section.title}</Text>
          {section.services.map(service => (
            <PlanningServiceCard
              key={service.id}
              service={service}
              onOpen={actions.openService}
            />
          ))}
        </Column>
      ))
    );
  return (
    <Sheet title={title} onClose={actions.closeSheet}>
      <QueryView query={query}>{renderDates}</QueryView>
      {query.hasNextPage && <NextPageButton query={query} label="Show more" />}
    </Sheet>
  );
};

export default ServiceListSheet;

import EmptyState from '~components/Common/EmptyState';
import Pill from '~components/Common/Pill';
import Content from '~components/Layout/Content';
import {getReadableData} from '~components/Layout/QueryView';
import Screen from '~components/Layout/Screen';
import {useGoBack} from '~hooks/useAppNavigation';
import {formatServiceTitle} from '../serviceText';
import SummaryCard from './SummaryCard';

/**
 * The header, summary and query states of Service detail, for every role.
 *
 * Props:
 * - query: useService
 * - pill: replaces the status pill
 * - children, renderFooter: `service => element`
 */
const DetailFrame = ({query, pill, renderFooter, children}) => {
  const goBack = useGoBack();
  const service = getReadableData(query);
  return (
    <Screen
      title={service ? formatServiceTitle(service) : 'Service'}
      subtitle={service?.institutionName ?? service?.clientName}
      headerRight={service && (pill || <Pill status={service.status} />)}>
      {query.error?.status === 404 ? (
        <Content>
          <EmptyState
            icon="calendar-remove-outline"
            title="This service is no longer available"
            message="It may have been taken, cancelled or moved to another location."
            action={{label: 'Go back', onPress: goBack}}
          />
        </Content>
      ) : (
        <Content query={query}>
          {() => (
            <>
              <SummaryCard service={service} />
              {children(service)}
            </>
          )}
        </Content>
      )}
      {service && renderFooter(service)}
    </Screen>
  );
};

export default DetailFrame;

import {useMemo, useState} from 'react';
import Button from '~components/Common/Button';
import Row from '~components/Common/Row';
import Section from '~components/Common/Section';
import Content from '~components/Layout/Content';
import Footer from '~components/Layout/Footer';
import PagedList from '~components/Layout/PagedList';
import {getReadableData} from '~components/Layout/QueryView';
import Screen from '~components/Layout/Screen';
import {getServiceNoun} from '~components/Service/getServiceNoun';
import {useUser} from '~context/SessionContext';
import {groupBy} from '~domain/groupBy';
import {useRequest} from '~hooks/useRequests';
import {useServices} from '~hooks/useServices';
import {capitalizeText} from '~utils/format';
import CancellationSheet from './components/CancellationSheet';
import RequestCard from './components/RequestCard';
import RequestDateCard from './components/RequestDateCard';
import RequestFacts from './components/RequestFacts';

function groupByDate(services = []) {
  return Array.from(
    groupBy(services, ({date}) => date),
    ([id, group]) => ({id, services: group}),
  );
}

/** One request, with its services by date. Params: id. */
const RequestDetailScreen = ({navigation, route}) => {
  const {id} = route.params;
  const user = useUser();
  const requestQuery = useRequest(id);
  const serviceQuery = useServices({requestId: id});
  const dateGroups = useMemo(
    () => groupByDate(serviceQuery.data?.items),
    [serviceQuery.data],
  );
  const [cancellation, setCancellation] = useState(null);
  const request = getReadableData(requestQuery);
  if (!request) {
    return (
      <Screen title="Request">
        <Content query={requestQuery} />
      </Screen>
    );
  }

  const isActive = user.status === 'active';
  const canChange =
    isActive && (user.role === 'agency' || user.id === request.requesterId);
  const canCancelRest = canChange && request.cancellableCount > 0;
  return (
    <Screen
      title="Request"
      subtitle={request.institutionName ?? request.clientName}>
      <PagedList
        query={serviceQuery}
        items={dateGroups}
        header={
          <>
            <RequestCard request={request} />
            <RequestFacts
              request={request}
              canChange={canChange}
              onCancelAndCopy={
                canCancelRest && (() => setCancellation({isCopied: true}))
              }
            />
            <Section title={`${capitalizeText(getServiceNoun(user))}s`} />
          </>
        }
        renderItem={({id: date, services}) => (
          <RequestDateCard
            date={date}
            services={services}
            onCancel={canChange && setCancellation}
          />
        )}
      />
      {isActive && (
        <Footer>
          <Row align="stretch">
            {canCancelRest && (
              <Button
                isFlexible
                variant="dangerOutline"
                label={
                  request.cancellableCount < request.requestedCount
                    ? 'Cancel the rest'
                    : 'Cancel request'
                }
                onPress={() => setCancellation({})}
              />
            )}
            <Button
              isFlexible
              icon="content-copy"
              label="Copy"
              onPress={() =>
                navigation.navigate('NewRequest', {copyRequestId: id})
              }
            />
          </Row>
        </Footer>
      )}
      {cancellation && (
        <CancellationSheet
          request={request}
          target={cancellation}
          onClose={() => setCancellation(null)}
        />
      )}
    </Screen>
  );
};

export default RequestDetailScreen;

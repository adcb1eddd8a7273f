import {useState} from 'react';
import EmptyState from '~components/Common/EmptyState';
import Skeleton from '~components/Common/Skeleton';
import Content from '~components/Layout/Content';
import {getReadableData} from '~components/Layout/QueryView';
import Screen from '~components/Layout/Screen';
import {useNow} from '~context/SessionContext';
import {canSubmitHours} from '~domain/serviceStatus';
import {useGoBack} from '~hooks/useAppNavigation';
import {useService} from '~hooks/useServices';
import {useTimesheet} from '~hooks/useTimesheets';
import HoursForm from './components/HoursForm';

/** Returns the EmptyState props that say why `service` takes no hours. */
function describeRefusal({status, timesheet}) {
  if (timesheet && timesheet.status !== 'rejected') {
    return {
      icon: 'clock-check-outline',
      title: `${timesheet.hours} hours ${timesheet.status}`,
      message: 'The hours of this service have already been submitted.',
    };
  }
  if (status !== 'assigned') {
    return {
      icon: 'calendar-remove-outline',
      title: `This service is ${status}`,
      message: 'Hours can only be submitted for an assigned service.',
    };
  }
  return {
    icon: 'clock-outline',
    title: 'This service has not started yet',
    message: 'You can submit hours once it has.',
  };
}

/** Submits or corrects the hours of a service. Params: serviceId. */
const HoursScreen = ({route}) => {
  const now = useNow();
  const goBack = useGoBack();
  const serviceQuery = useService(route.params.serviceId);
  const service = getReadableData(serviceQuery);
  const rejectedId =
    service?.timesheet?.status === 'rejected' && service.timesheet.id;
  const rejectedQuery = useTimesheet(rejectedId);
  const refusal =
    service && !canSubmitHours(service, now) && describeRefusal(service);
  const isLoaded =
    service &&
    (!rejectedId || (rejectedQuery.data && !rejectedQuery.isFetching));

  // The form keeps the data that it opened with, so that a refetch cannot discard typed values.
  const [formProps, setFormProps] = useState(null);
  if (!formProps && isLoaded && !refusal) {
    setFormProps({service, rejectedTimesheet: rejectedQuery.data});
  }

  return formProps ? (
    <HoursForm {...formProps} onSaved={goBack} />
  ) : (
    <Screen title="Hours">
      <Content query={rejectedId ? rejectedQuery : serviceQuery}>
        {() =>
          refusal ? (
            <EmptyState
              {...refusal}
              action={{label: 'Go back', onPress: goBack}}
            />
          ) : (
            <Skeleton />
          )
        }
      </Content>
    </Screen>
  );
};

export default HoursScreen;

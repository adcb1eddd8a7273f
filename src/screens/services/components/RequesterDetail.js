import {useNavigation} from '@react-navigation/native';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Section from '~components/Common/Section';
import HistoryList from '~components/History/HistoryList';
import {useIsOnline} from '~context/ConnectionContext';
import {useUser} from '~context/SessionContext';
import {LEVEL_LABELS} from '~domain/labels';
import {formatMoney} from '~domain/money';
import {isAllocatable} from '~domain/serviceStatus';
import {useServiceHistory} from '~hooks/useServices';
import {formatRate} from '~utils/format';
import {QUALIFICATION_ICON} from '~utils/icons';
import AllocateButton from './AllocateButton';
import CancellationFooter from './CancellationFooter';
import CandidateSection from './CandidateSection';
import DetailFrame from './DetailFrame';
import NotesCard from './NotesCard';
import OutcomeNotice from './OutcomeNotice';
import ProviderCard from './ProviderCard';
import RequesterRow from './RequesterRow';
import UnitRow from './UnitRow';

function describeCost(service) {
  const fee =
    Number(service.feePerHour) > 0
      ? ` The agency adds a fee of ${formatRate(service.feePerHour)}.`
      : '';
  return `Before breaks and any VAT.${fee}`;
}

const RequestCard = ({service}) => {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="currency-eur"
        title={`${formatMoney(service.plannedCost)} as planned`}
        subtitle={describeCost(service)}
      />
      <RequesterRow service={service} />
      {service.isRequestInScope && (
        <ListRow
          icon="clipboard-text-outline"
          title="View request"
          subtitle={`${LEVEL_LABELS[service.level]} request, with all its dates`}
          onPress={() =>
            navigation.navigate(
              'RequestDetail',
              {id: service.requestId},
              {pop: true},
            )
          }
        />
      )}
    </ListCard>
  );
};

const HistorySection = ({service}) => {
  const query = useServiceHistory(service.id);
  return useIsOnline() || query.data ? (
    <Section title="History">
      <HistoryList query={query} />
    </Section>
  ) : null;
};

/**
 * Service detail for the users who have the service in scope. A blocked user can only read it.
 *
 * Props: query (useService).
 */
const RequesterDetail = ({query}) => {
  const isActive = useUser().status === 'active';
  return (
    <DetailFrame
      query={query}
      renderFooter={service =>
        isActive && <CancellationFooter service={service} />
      }>
      {service => (
        <>
          <OutcomeNotice service={service} />
          <ProviderCard service={service} />
          <ListCard
            footer={
              isActive &&
              isAllocatable(service) && <AllocateButton service={service} />
            }>
            <UnitRow service={service} />
            <ListRow
              icon={QUALIFICATION_ICON}
              title={service.qualification}
              subtitle="Required qualification"
            />
          </ListCard>
          {isActive && service.status === 'open' && (
            <CandidateSection service={service} />
          )}
          <NotesCard service={service} />
          <RequestCard service={service} />
          <HistorySection service={service} />
        </>
      )}
    </DetailFrame>
  );
};

export default RequesterDetail;

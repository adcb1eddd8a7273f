import {useState} from 'react';
import CallButton from '~components/Common/CallButton';
import ListCard from '~components/Common/ListCard';
import ListRow from '~components/Common/ListRow';
import Notice from '~components/Common/Notice';
import Pill from '~components/Common/Pill';
import {useToday, useUser} from '~context/SessionContext';
import {isUnfilled} from '~domain/serviceStatus';
import {formatCount} from '~domain/text';
import {QUALIFICATION_ICON} from '~utils/icons';
import {formatOfferDeadline} from '../serviceText';
import AssignmentFooter from './AssignmentFooter';
import ClaimFooter from './ClaimFooter';
import DetailFrame from './DetailFrame';
import NotesCard from './NotesCard';
import OutcomeNotice from './OutcomeNotice';
import RequesterRow from './RequesterRow';
import TakenFooter from './TakenFooter';
import UnitRow from './UnitRow';

// sameDayServiceCount is absent while the service comes from a cached list.
function describeSchedule({hasOverlap, sameDayServiceCount}) {
  if (hasOverlap) {
    return 'Overlaps a service in your schedule';
  }
  if (sameDayServiceCount > 0) {
    return `You have ${formatCount(sameDayServiceCount, 'other service')} that day`;
  }
  return sameDayServiceCount === 0
    ? 'Nothing else in your schedule that day'
    : 'Fits in your schedule';
}

const OfferNotice = ({service}) => {
  const today = useToday();
  return (
    <Notice
      tone="offer"
      icon="timer-sand"
      title="Offered to you"
      message={
        service.offerExpiresAt
          ? `Reply by ${formatOfferDeadline(service, today)}. After that it is open to everyone.`
          : 'Accept it if you worked this service, then submit your hours.'
      }
    />
  );
};

const FactsCard = ({service, isAvailable}) => {
  const {confirmedQualifications} = useUser().providerProfile;
  const isQualified = confirmedQualifications.includes(service.qualification);
  return (
    <ListCard>
      <UnitRow
        service={service}
        action={
          <CallButton name={service.clientName} phone={service.clientPhone} />
        }
      />
      <ListRow
        icon={QUALIFICATION_ICON}
        title={service.qualification}
        subtitle={
          isQualified
            ? 'You have this qualification'
            : 'Not confirmed in your profile'
        }
      />
      {isAvailable && (
        <ListRow
          icon="account-multiple-outline"
          tone={service.hasOverlap ? 'warning' : undefined}
          title={formatCount(service.positionCount ?? 1, 'position')}
          subtitle={describeSchedule(service)}
        />
      )}
      <RequesterRow
        service={service}
        action={
          service.requesterId !== service.clientId && (
            <CallButton
              name={service.requesterName}
              phone={service.requesterPhone}
            />
          )
        }
      />
      {!service.isVerified && (
        <ListRow
          icon="shield-alert-outline"
          tone="warning"
          title="Not yet verified"
          subtitle="The agency has not checked this institution yet."
        />
      )}
    </ListCard>
  );
};

/**
 * Service detail for a provider.
 *
 * Props: query (useService).
 */
const ProviderDetail = ({query}) => {
  const {data, error} = query;
  // A provider learns that a service is taken from a 409 on the claim, or from a 404 on a live refetch.
  const [takenVersion, setTakenVersion] = useState(null);
  const isTaken = data?.version === takenVersion;
  if (!isTaken && error?.status === 404 && data && isUnfilled(data)) {
    setTakenVersion(data.version);
  }

  const renderFooter = service => {
    if (isTaken) {
      return <TakenFooter service={service} />;
    }
    if (isUnfilled(service)) {
      return (
        <ClaimFooter
          service={service}
          hasChanged={takenVersion !== null}
          onTaken={() => setTakenVersion(service.version)}
        />
      );
    }
    return (
      service.status === 'assigned' && <AssignmentFooter service={service} />
    );
  };

  return (
    <DetailFrame
      query={isTaken ? {data} : query}
      pill={isTaken && <Pill tone="neutral" label="Taken" />}
      renderFooter={renderFooter}>
      {service => (
        <>
          {service.status === 'offered' && !isTaken && (
            <OfferNotice service={service} />
          )}
          <OutcomeNotice service={service} />
          <FactsCard
            service={service}
            isAvailable={isUnfilled(service) && !isTaken}
          />
          <NotesCard service={service} />
        </>
      )}
    </DetailFrame>
  );
};

export default ProviderDetail;

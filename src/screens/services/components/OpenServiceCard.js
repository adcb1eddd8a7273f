import {memo} from 'react';
import Pill from '~components/Common/Pill';
import Tag from '~components/Common/Tag';
import ServiceCard from '~components/Service/ServiceCard';
import {useToday} from '~context/SessionContext';
import {formatRate} from '~utils/format';
import {LEVEL_ICONS, QUALIFICATION_ICON} from '~utils/icons';
import {formatOfferDeadline} from '../serviceText';

function formatArea({level, city, cities, postalCode}) {
  return level === 'home'
    ? `${city} ${postalCode}`.trim()
    : (city ?? cities?.join(', '));
}

const DeadlinePill = ({service}) => {
  const today = useToday();
  return (
    <Pill
      tone="offer"
      label={
        service.offerExpiresAt
          ? `Reply by ${formatOfferDeadline(service, today)}`
          : 'Confirm past service'
      }
    />
  );
};

/**
 * An open or offered service with its rate and what a provider weighs before opening it.
 *
 * Props: service.
 */
const OpenServiceCard = ({service}) => {
  const area = formatArea(service);
  return (
    <ServiceCard
      service={service}
      pill={<Pill tone="accent" label={formatRate(service.rate)} />}
      tags={
        <>
          <Tag icon={QUALIFICATION_ICON} label={service.qualification} />
          {area ? (
            <Tag
              icon={
                service.level === 'home'
                  ? LEVEL_ICONS.home
                  : 'map-marker-outline'
              }
              label={area}
            />
          ) : null}
          {service.cities && (
            <Tag icon={LEVEL_ICONS.institution} label="Location follows" />
          )}
          {service.positionCount > 1 && (
            <Tag
              icon="account-multiple-outline"
              label={`${service.positionCount} positions`}
            />
          )}
          {service.status === 'offered' && <DeadlinePill service={service} />}
          {service.hasOverlap && <Pill tone="warning" label="Overlaps" />}
          {!service.isVerified && (
            <Pill tone="warning" label="Not yet verified" />
          )}
        </>
      }
    />
  );
};

export default memo(OpenServiceCard);

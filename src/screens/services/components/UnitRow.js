import ListRow from '~components/Common/ListRow';
import {useUser} from '~context/SessionContext';
import {formatUnitPath} from '~domain/labels';
import {formatAddress, joinParts} from '~utils/format';
import {LEVEL_ICONS} from '~utils/icons';

/**
 * Where a service takes place, as far as the user may know.
 *
 * Props: service, and those of ListRow.
 */
const UnitRow = ({service, ...props}) => {
  const {departmentId, locationId, cities} = service;
  const isOwnHome = service.clientId === useUser().id;
  const allocatedLevel =
    (departmentId && 'department') ||
    (locationId && 'location') ||
    service.level;
  return (
    <ListRow
      icon={LEVEL_ICONS[allocatedLevel]}
      title={isOwnHome ? 'At your home' : formatUnitPath(service)}
      subtitle={
        cities
          ? joinParts('Location follows', cities.join(', '))
          : formatAddress(service)
      }
      {...props}
    />
  );
};

export default UnitRow;

import {formatUnitPath} from '~domain/labels';
import {joinParts} from './format';

/** formatUnitPath, preceded by the institution for a coordinator, whose lists mix institutions. */
export const formatPathForUser = (service, {role}) =>
  joinParts(
    role === 'agency' && service.locationId && service.institutionName,
    formatUnitPath(service),
  );

/** Display text that screens, notifications and invoices share. */
import {formatDate} from './dates.js';
import {formatTimeRange} from './time.js';

export const ROLE_LABELS = {
  provider: 'Care provider',
  institution_admin: 'Institution admin',
  planner: 'Location planner',
  client: 'Home care client',
  agency: 'Agency coordinator',
};

export const LEVEL_LABELS = {
  institution: 'Institution',
  location: 'Location',
  department: 'Department',
  home: 'Home care',
};

export const PRIVATE_CLIENT_LABEL = 'Private client';

/** Returns "Lindenhof › Dementia care", "Lindenhof", the institution's name or the client's name. */
export function formatUnitPath(service) {
  const {institutionName, locationName, departmentName, clientName} = service;
  return departmentName
    ? `${locationName} › ${departmentName}`
    : locationName || institutionName || clientName || PRIVATE_CLIENT_LABEL;
}

/** One line for notifications and mail. It never contains a client's name or service notes. */
export function describeService(service) {
  const unitPath = formatUnitPath({...service, clientName: null});
  return `${formatDate(service.date)}, ${formatTimeRange(service)} · ${service.qualification} · ${unitPath}`;
}

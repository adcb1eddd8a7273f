export const ROLES = [
  'provider',
  'institution_admin',
  'planner',
  'client',
  'agency',
];
export const REQUESTER_ROLES = ROLES.filter(role => role !== 'provider');
export const INSTITUTION_ROLES = ['institution_admin', 'planner'];
export const ORGANISATION_EDITOR_ROLES = ['institution_admin', 'agency'];

export const ACCOUNT_STATUSES = ['pending', 'active', 'blocked'];
/** Account statuses that may read past work and submit or approve its hours. */
export const SETTLEMENT_STATUSES = ['active', 'blocked'];

export const UNIT_LEVELS = ['institution', 'location', 'department'];
export const REQUEST_LEVELS = [...UNIT_LEVELS, 'home'];

export const SERVICE_STATUSES = [
  'open',
  'offered',
  'assigned',
  'completed',
  'cancelled',
];
export const TIMESHEET_STATUSES = ['submitted', 'approved', 'rejected'];

export const NOTIFICATION_CATEGORIES = [
  'offers',
  'urgentServices',
  'serviceChanges',
  'hours',
  'invoices',
  'accounts',
];

export const LIMITS = {
  bodyBytes: 256 * 1024,
  nameLength: 200,
  notesLength: 4000,
  minPasswordLength: 10,
  maxPasswordLength: 128,
  workerCount: 20,
  servicesPerRequest: 500,
  yearsAhead: 2,
  daysBack: 14,
  serviceHours: 16,
  startDeviationHours: 12,
  maxRateCents: 99999,
  defaultPageSize: 50,
  maxPageSize: 200,
  failedSignIns: 10,
  failedSignInWindowMinutes: 15,
  registrationsPerHour: 100,
  callsPerMinute: 1200,
  sessionIdleDays: 30,
  invitationDays: 14,
};

/**
 * Who may call each route. The table states the product's rules and imports nothing from the server.
 *
 * A row is `[route, access, scope, input, outcomes]`:
 * - access: the roles and account states that pass the checks before any id is resolved
 * - scope: the accounts that have the ids of `input` in scope, or ANY; the others get 404
 * - input: valid path parameters, and the valid query or body
 * - outcomes: what those in scope get, by caller, account state or account; else `default`, else 200
 */
import {PASSWORD} from '../../../dev/logins.js';

const allowRoles = (...roles) => ({roles, states: ['active']});
const allowStates = (access, ...states) => ({
  ...access,
  states: [...access.states, ...states],
});

const PUBLIC = {};
const PROVIDERS = allowRoles('provider');
const COORDINATORS = allowRoles('agency');
const ISSUERS = allowRoles('provider', 'agency');
const EDITORS = allowRoles('institution_admin', 'agency');
const REQUESTERS = allowRoles(...EDITORS.roles, 'planner', 'client');
const PROVIDERS_OR_BLOCKED = allowStates(PROVIDERS, 'blocked');
const ISSUERS_OR_BLOCKED = allowStates(ISSUERS, 'blocked');
const APPROVERS = allowStates(REQUESTERS, 'blocked');
const APPROVED = allowStates(
  allowRoles(...REQUESTERS.roles, 'provider'),
  'blocked',
);
const MEMBERS = allowStates(APPROVED, 'pending');
const USERS = allowStates(MEMBERS, 'uninvited');
const UNBLOCKED = {...USERS, states: ['active', 'pending', 'uninvited']};

const ANY = null;
const AGENCY = ['coordinator'];
const INSTITUTION = [...AGENCY, 'admin'];
export const DEPARTMENT_SCOPE = [...INSTITUTION, 'planner'];
export const HOME_SCOPE = [...AGENCY, 'client'];

const CREATED = {default: '201'};
const NO_CONTENT = {default: '204'};
const FORBIDDEN = '403 forbidden';
const CONFLICT = '409 invalid_state';

const mapAdmins = outcome => ({
  admin: outcome,
  otherAdmin: outcome,
  unverifiedAdmin: outcome,
  foreignAdmin: outcome,
});

const currentPassword = PASSWORD;
const newPassword = 'another password';
const qualification = 'Nurse';
const name = 'Changed';
const reason = 'A mistake';
const ADDRESS = {name, postalCode: '3511 AA', city: 'Utrecht'};
const PERIOD = {from: '2026-11-01', to: '2026-11-30'};

// prettier-ignore
const listAccountRows = ({provider: {email}, agency, notification, resetCode}) => [
  ['GET /', PUBLIC, ANY, {}, {default: '302'}],
  ['GET /app', PUBLIC, ANY, {}, {default: '302'}],
  ['GET /app/*', PUBLIC, ANY, {'*': 'schedule'}],
  ['GET /health', PUBLIC, ANY, {}, NO_CONTENT],
  ['GET /openapi.json', PUBLIC, ANY],
  ['POST /auth/register', PUBLIC, ANY, {email: 'new@example.org', password: PASSWORD, role: 'provider'}, CREATED],
  ['POST /auth/login', PUBLIC, ANY, {email, password: PASSWORD}],
  ['POST /auth/forgot-password', PUBLIC, ANY, {email}, NO_CONTENT],
  ['POST /auth/reset-password', PUBLIC, ANY, {code: resetCode, newPassword}],
  ['POST /auth/logout', USERS, ANY, {}, NO_CONTENT],
  ['GET /me', USERS, ANY],
  ['PATCH /me', USERS, ANY, {name}],
  ['PUT /me/password', USERS, ANY, {currentPassword, newPassword}, NO_CONTENT],
  // Refused for those with assigned services, and for the last coordinator of an agency.
  ['DELETE /me', USERS, ANY, {currentPassword}, {...NO_CONTENT, provider: CONFLICT, admin: CONFLICT, client: CONFLICT, coordinator: CONFLICT, foreignCoordinator: CONFLICT, uninvited: '204'}],
  ['POST /invitations/redeem', UNBLOCKED, ANY, {invitationCode: agency.registrationCode}, {active: CONFLICT}],
  ['GET /me/badges', MEMBERS, ANY],
  ['GET /me/mail-settings', MEMBERS, ANY],
  ['PATCH /me/mail-settings', MEMBERS, ANY, {offers: false}],
  ['GET /notifications', MEMBERS, ANY],
  ['POST /notifications/read', MEMBERS, ['provider'], {id: notification.id}, NO_CONTENT],
  ['GET /agency', MEMBERS, ANY],
  ['PATCH /agency', COORDINATORS, ANY, {name}],
  ['GET /agency/setup', COORDINATORS, ANY],
  ['POST /agency/registration-code', COORDINATORS, ANY],
];

// prettier-ignore
const listCrmRows = ({provider: {id}, client, institution, note}) => [
  ['GET /crm/contact-counts', COORDINATORS, ANY],
  ['POST /crm/contacts/:id/qualifications', COORDINATORS, AGENCY, {id, qualification}],
  ['DELETE /crm/contacts/:id/qualifications', COORDINATORS, AGENCY, {id, qualification}],
  ['DELETE /crm/contacts/:id/notes/:noteId', COORDINATORS, AGENCY, {id, noteId: note.id}, NO_CONTENT],
  ...Object.entries({provider: {id}, client: {id: client.id}, institution: {id: institution.id}}).flatMap(([type, contact]) => [
    ['GET /crm/contacts', COORDINATORS, ANY, {type}],
    ['POST /crm/contacts', COORDINATORS, ANY, {type, ...ADDRESS, billingAddress: 'Dam 1'}, CREATED],
    ['GET /crm/contacts/:id', COORDINATORS, AGENCY, contact],
    ['PATCH /crm/contacts/:id', COORDINATORS, AGENCY, {...contact, name}],
    ['POST /crm/contacts/:id/approve', COORDINATORS, AGENCY, contact],
    ['POST /crm/contacts/:id/block', COORDINATORS, AGENCY, contact],
    ['POST /crm/contacts/:id/unblock', COORDINATORS, AGENCY, contact],
    ['GET /crm/contacts/:id/history', COORDINATORS, AGENCY, contact],
    ['GET /crm/contacts/:id/notes', COORDINATORS, AGENCY, contact],
    ['POST /crm/contacts/:id/notes', COORDINATORS, AGENCY, {...contact, text: 'Called'}, CREATED],
  ]),
];

// prettier-ignore
const listOrganisationRows = ({institution: {id: institutionId}, locationA: {id: locationId}, departmentA, planner, invitation}) => [
  ['POST /institutions', {...EDITORS, uninvitedRole: 'institution_admin'}, ANY, {...ADDRESS, billingAddress: 'Dam 1'}, {...CREATED, ...mapAdmins(CONFLICT), uninvited: '201'}],
  ['GET /institutions/:id', EDITORS, INSTITUTION, {id: institutionId}],
  ['GET /institutions/:id/setup', EDITORS, INSTITUTION, {id: institutionId}],
  ['PATCH /institutions/:id', EDITORS, INSTITUTION, {id: institutionId, name}],
  ['POST /locations', EDITORS, INSTITUTION, {...ADDRESS, institutionId, address: 'Dam 1'}, CREATED],
  ['PATCH /locations/:id', EDITORS, INSTITUTION, {id: locationId, archived: true}],
  ['POST /departments', EDITORS, INSTITUTION, {locationId, name}, CREATED],
  ['POST /departments/batch', EDITORS, INSTITUTION, {locationId, names: 'Ward 1\nWard 2'}, CREATED],
  ['PATCH /departments/:id', EDITORS, INSTITUTION, {id: departmentA.id, name}],
  ['GET /units', APPROVERS, ANY],
  ['GET /units', APPROVERS, [...DEPARTMENT_SCOPE, 'otherPlanner'], {institutionId}],
  ['GET /units/:id', EDITORS, INSTITUTION, {id: locationId}],
  ['GET /rates', EDITORS, INSTITUTION, {unitId: locationId}],
  ['GET /rates', EDITORS, ANY, {}, mapAdmins(FORBIDDEN)],
  ['PUT /rates', EDITORS, INSTITUTION, {level: 'location', unitId: locationId, qualification, rate: '45.00'}],
  ['PUT /rates', EDITORS, ANY, {level: 'agency', qualification, rate: '45.00'}, mapAdmins(FORBIDDEN)],
  ['POST /invitations', EDITORS, INSTITUTION, {role: 'planner', institutionId, scopes: [{locationId}]}, CREATED],
  ['POST /invitations', EDITORS, ANY, {role: 'agency'}, {...CREATED, ...mapAdmins(FORBIDDEN)}],
  ['GET /invitations', EDITORS, ANY],
  ['GET /invitations', EDITORS, INSTITUTION, {institutionId}],
  ['DELETE /invitations/:id', EDITORS, INSTITUTION, {id: invitation.id}, NO_CONTENT],
  ['GET /members', EDITORS, ANY],
  ['GET /members', EDITORS, INSTITUTION, {institutionId}],
  ['DELETE /members/:id', EDITORS, INSTITUTION, {id: planner.id}, NO_CONTENT],
  ['PUT /planners/:id/scopes', EDITORS, INSTITUTION, {id: planner.id, scopes: [{locationId, departmentId: departmentA.id}]}],
];

// prettier-ignore
const listCollectionRows = ({provider}) => [
  ['GET /services', APPROVED, ANY, {}, {blockedProvider: '403 account_blocked'}],
  ['GET /services', APPROVED, ANY, {status: 'open'}, {blocked: '403 account_blocked'}],
  ['GET /services', APPROVED, ANY, {providerId: provider.id}, {default: FORBIDDEN, coordinator: '200', foreignCoordinator: '404 not_found', blockedProvider: '403 account_blocked'}],
  ['GET /schedule', PROVIDERS_OR_BLOCKED, ANY],
  ['GET /requests', APPROVERS, ANY],
  ['GET /requests/recent', REQUESTERS, ANY],
  ...['summary', 'grid', 'calendar', 'services'].map(view => [`GET /planning/${view}`, APPROVERS, ANY, PERIOD]),
  ['GET /timesheets', APPROVED, ANY],
  ['GET /timesheets', APPROVED, ANY, {providerId: provider.id}],
  ['GET /invoices', MEMBERS, ANY],
  ['GET /invoices', MEMBERS, ANY, {status: 'draft'}],
  ['GET /invoices', MEMBERS, ANY, {search: 'Visser'}],
  ['GET /invoices/summary', MEMBERS, ANY],
  ['GET /invoice-exports', MEMBERS, ANY, {format: 'csv'}],
  ['GET /invoice-exports', MEMBERS, ANY, {format: 'zip'}],
  ['POST /invoice-runs', COORDINATORS, ANY, {}, CREATED],
  ['GET /invoice-runs/preview', COORDINATORS, ANY],
  ['GET /invoice-runs/latest', COORDINATORS, ANY],
];

/** The rows for the work at one department or home. `scope` names the requesters who have it in scope. */
function listWorkRows({provider}, work, scope) {
  const {unit, open, offered, assigned, ended, cancelled, timesheet} = work;
  const parties = [...scope, 'provider'];
  const pickVersion = ({id, version}) => ({id, version});
  const request = {id: open.requestId};
  const invoice = {id: work.invoice.id};
  const draft = {
    level: unit.level,
    unitId: unit.id,
    date: '2026-11-20',
    start: '07:00',
    end: '15:00',
    qualification,
    workerCount: 1,
  };
  // prettier-ignore
  return [
    ['POST /services', REQUESTERS, scope, draft, CREATED],
    ['POST /services/preview', REQUESTERS, scope, {...draft, repeat: {weekdays: [1, 5], until: '2026-11-30'}}],
    ['GET /candidates', REQUESTERS, scope, draft],
    ...['summary', 'grid', 'calendar', 'services'].map(view => [`GET /planning/${view}`, APPROVERS, scope, {...PERIOD, unitId: unit.id}]),
    ['GET /requests/:id', APPROVERS, scope, request],
    ['PATCH /requests/:id', REQUESTERS, scope, {...request, notes: 'Ring twice'}, {planner: FORBIDDEN}],
    ['POST /requests/:id/cancel', REQUESTERS, scope, {...request, reason}, {planner: FORBIDDEN}],
    ['POST /requests/:id/take-over', REQUESTERS, scope, request],
    ['GET /services/:id', APPROVED, parties, {id: ended.id}],
    ['GET /services/:id', APPROVED, [...parties, 'otherProvider'], {id: open.id}, {blockedProvider: '404 not_found'}],
    ['GET /services/:id/history', APPROVERS, scope, {id: ended.id}],
    ['GET /services/:id/candidates', REQUESTERS, scope, {id: open.id}],
    ['GET /services/:id/other-positions', PROVIDERS, ['provider', 'otherProvider'], {id: open.id}],
    ['POST /services/:id/claim', PROVIDERS, ['provider', 'otherProvider'], pickVersion(open)],
    ['POST /services/:id/accept', ISSUERS, [...parties, 'otherProvider'], pickVersion(offered), {otherProvider: '409 service_taken'}],
    ['POST /services/:id/decline', PROVIDERS, parties, pickVersion(offered)],
    ['POST /services/:id/withdraw', PROVIDERS, parties, pickVersion(assigned)],
    ['POST /services/:id/offer', REQUESTERS, [...scope, 'unverifiedAdmin'], {...pickVersion(open), providerId: provider.id}, {unverifiedAdmin: FORBIDDEN}],
    ['POST /services/:id/reopen', REQUESTERS, scope, pickVersion(offered)],
    ['POST /services/:id/cancel', REQUESTERS, scope, {...pickVersion(assigned), reason}, {planner: FORBIDDEN}],
    ['POST /services/:id/restore', COORDINATORS, scope, pickVersion(cancelled)],
    ['POST /timesheets', ISSUERS_OR_BLOCKED, parties, {serviceId: ended.id, actualStart: ended.startsAt, actualEnd: ended.endsAt, breakMinutes: 0}, CREATED],
    ['GET /timesheets/:id', APPROVED, parties, {id: timesheet.id}],
    ['POST /timesheets/:id/approve', APPROVERS, scope, pickVersion(timesheet)],
    ['POST /timesheets/:id/reject', APPROVERS, scope, {...pickVersion(timesheet), reason}],
    ['POST /timesheets/approve', APPROVERS, scope, {timesheets: [pickVersion(timesheet)]}],
    ['GET /invoices/:id', MEMBERS, parties, invoice],
    ['GET /invoices/:id', MEMBERS, parties, {id: work.draftInvoice.id}],
    ['GET /invoices/:id/pdf', MEMBERS, parties, invoice],
    ['PUT /invoices/:id/payment', ISSUERS_OR_BLOCKED, parties, {...invoice, paidOn: '2026-11-09'}],
    ['DELETE /invoices/:id/payment', ISSUERS_OR_BLOCKED, parties, invoice],
    ['POST /invoices/:id/credit', COORDINATORS, scope, {...invoice, reason}, CREATED],
    ['POST /invoices/:id/reissue', COORDINATORS, scope, {id: work.creditedInvoice.id, lines: [{timesheetId: work.creditedInvoice.lines[0].timesheetId, breakMinutes: 30}]}, CREATED],
  ];
}

/** Lists `{route, access, scope, input, outcomes}` for `data`, the result of createRouteData. */
export function listExpectations(data) {
  const {id, version} = data.locationService;
  const allocation = {id, version, unitId: data.departmentA.id};
  return [
    ...listAccountRows(data),
    ...listCrmRows(data),
    ...listOrganisationRows(data),
    ...listCollectionRows(data),
    ...listWorkRows(data, data.departmentWork, DEPARTMENT_SCOPE),
    ...listWorkRows(data, data.homeWork, HOME_SCOPE),
    ['POST /services/:id/allocate', REQUESTERS, DEPARTMENT_SCOPE, allocation],
  ].map(([route, access, scope, input = {}, outcomes = {}]) => ({
    route,
    access,
    scope,
    input,
    outcomes,
  }));
}

function findAccessError({roles, states, uninvitedRole}, {role, state}) {
  if (!role) {
    return '401 unauthenticated';
  }
  if (state === 'uninvited') {
    const isAdmitted = states.includes(state) || role === uninvitedRole;
    return isAdmitted ? undefined : '403 membership_required';
  }
  if (!roles.includes(role)) {
    return FORBIDDEN;
  }
  return states.includes(state) ? undefined : `403 account_${state}`;
}

/** Returns the status and error code, such as "404 not_found", that `caller` (see CALLERS) must get. */
export function getExpectedOutcome({access, scope, outcomes}, caller) {
  return (
    (access !== PUBLIC && findAccessError(access, caller)) ||
    (scope !== ANY && !scope.includes(caller.account) && '404 not_found') ||
    outcomes[caller.name] ||
    outcomes[caller.state] ||
    outcomes[caller.account] ||
    outcomes.default ||
    '200'
  );
}

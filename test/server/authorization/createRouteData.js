import {
  approveHours,
  claimService,
  createClient,
  createInstitution,
  createMember,
  createProvider,
  registerAccount,
  requestServices,
  submitHours,
} from '../../../dev/builders.js';
import {createBaseData} from '../../../dev/seed/createBaseData.js';
import {createContext} from '../../../server/core/context.js';
import {initializeDefaultAgency} from '../../../server/modules/agency/createAgency.js';
import {CODE_PATTERN, createSecondAgency} from '../../support/accounts.js';
import {DEFAULT_NOW} from '../../support/fixture.js';
import {creditInvoice, listInvoices} from '../../support/invoices.js';
import {applyAction} from '../../support/serviceActions.js';

/** Creates a service, timesheet or invoice of the base provider in each state that a route needs. */
async function createWork(base, requester, unit, times) {
  const {coordinator, provider} = base;
  const requestService = async (date, preferredProviderId) => {
    const fields = {...times, date, preferredProviderId};
    return (await requestServices(requester, unit, fields))[0];
  };
  const recordService = async date =>
    applyAction(provider, 'accept', await requestService(date, provider.id));
  const recordHours = async date =>
    submitHours(provider, await recordService(date));
  const issueInvoice = async date => {
    await approveHours(requester, await recordHours(date));
    await coordinator.post('/invoice-runs');
    const [{id}] = await listInvoices(provider);
    return provider.get(`/invoices/${id}`);
  };
  const work = {
    unit,
    open: await requestService('2026-11-10'),
    offered: await requestService('2026-11-11', provider.id),
    assigned: await claimService(provider, await requestService('2026-11-12')),
    ended: await recordService('2026-11-02'),
    cancelled: await applyAction(
      coordinator,
      'cancel',
      await recordService('2026-11-03'),
      {reason: 'Nobody came'},
    ),
    timesheet: await recordHours('2026-11-04'),
    unbilledTimesheet: await recordHours('2026-11-05'),
    invoice: await issueInvoice('2026-11-06'),
    creditedInvoice: await issueInvoice('2026-11-07'),
  };
  await creditInvoice(base, work.creditedInvoice);
  return work;
}

async function addDraftInvoice(requester, work) {
  await approveHours(requester, work.unbilledTimesheet);
  [work.draftInvoice] = await listInvoices(requester, 'status=draft');
}

/** Creates the accounts that have none of the work in scope. Those of the second agency are `foreign`. */
async function createUnrelatedAccounts(
  fixture,
  {coordinator, admin, locationB},
) {
  const createAdmin = async (approver, fields) =>
    (await createInstitution(approver, fields)).admin;
  const foreignCoordinator = await createSecondAgency(fixture);
  const foreignDetails = {invitationCode: foreignCoordinator.registrationCode};
  return {
    pendingProvider: await createProvider(coordinator, {isApproved: false}),
    pendingClient: await createClient(coordinator, {isApproved: false}),
    uninvitedAdmin: await registerAccount(admin, {role: 'institution_admin'}),
    uninvitedPlanner: await registerAccount(admin, {role: 'planner'}),
    uninvitedCoordinator: await registerAccount(admin, {role: 'agency'}),
    unverifiedAdmin: await createAdmin(coordinator, {isApproved: false}),
    otherProvider: await createProvider(coordinator),
    otherClient: await createClient(coordinator),
    otherAdmin: await createAdmin(coordinator),
    otherPlanner: await createMember(admin, {
      scopes: [{locationId: locationB.id}],
    }),
    foreignCoordinator,
    foreignProvider: await createProvider(foreignCoordinator, foreignDetails),
    foreignAdmin: await createAdmin(foreignCoordinator, {
      adminDetails: foreignDetails,
    }),
  };
}

/** Fills the database of startRestorableServer with everything that listExpectations refers to. */
export async function createRouteData(fixture) {
  const {server, clock, mailer, anonymous} = fixture;
  clock.setTime(Date.parse(DEFAULT_NOW));
  const base = await createBaseData(
    anonymous,
    initializeDefaultAgency(createContext(server.dependencies)),
  );
  const {coordinator, admin, planner, provider, client, departmentA} = base;
  const home = {level: 'home', id: client.id};
  const departmentWork = await createWork(base, admin, departmentA);
  const homeWork = await createWork(base, client, home, {
    start: '18:00',
    end: '20:00',
  });
  // After the last invoice run, which would issue these drafts.
  await addDraftInvoice(admin, departmentWork);
  await addDraftInvoice(client, homeWork);
  const [locationService] = await requestServices(admin, base.locationA, {
    date: '2026-11-13',
  });
  await anonymous.post('/auth/forgot-password', {email: provider.email});
  await server.jobs.runDueJobs();
  const resetMail = mailer.messages.find(({subject}) => /Reset/.test(subject));
  return {
    ...base,
    accounts: {
      anonymous,
      provider,
      admin,
      planner,
      client,
      coordinator,
      ...(await createUnrelatedAccounts(fixture, base)),
    },
    departmentWork,
    homeWork,
    locationService,
    agency: await coordinator.get('/agency'),
    note: await coordinator.post(`/crm/contacts/${provider.id}/notes`, {
      text: 'Prefers nights',
    }),
    invitation: await admin.post('/invitations', {role: 'planner'}),
    notification: (await provider.get('/notifications')).items[0],
    resetCode: resetMail.text.match(CODE_PATTERN)[0],
  };
}

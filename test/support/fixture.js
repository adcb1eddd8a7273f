import {createApiClient, createHttpTransport} from '../../dev/apiClient.js';
import {
  approveHours,
  claimService,
  requestServices,
  submitHours,
} from '../../dev/builders.js';
import {createBaseData} from '../../dev/seed/createBaseData.js';
import {startDevServer} from '../../dev/server/startDevServer.js';

/** A Monday. Sessions expire after 30 days without use, so pass another `now` for a distant date. */
export const DEFAULT_NOW = '2026-11-09T06:00:00+01:00';

/**
 * Starts the real server on loopback with an empty in-memory database and a
 * frozen clock. `testContext.after` closes it. `options` go to startDevServer.
 */
export async function startEmptyServer(
  testContext,
  {now = DEFAULT_NOW, ...options} = {},
) {
  const devServer = await startDevServer({now: Date.parse(now), ...options});
  testContext.after(() => devServer.close());
  const anonymous = createApiClient(createHttpTransport(devServer.url));
  return {
    url: devServer.url,
    invitationCode: devServer.invitationCode,
    server: devServer.instance.server,
    database: devServer.instance.database,
    anonymous,
    /** `dateTime` without an offset is in Europe/Amsterdam. */
    setClock: dateTime => anonymous.put('/dev/clock', {now: dateTime}),
    runJobs: () => anonymous.post('/dev/jobs'),
    listMail: async () => (await anonymous.get('/dev/mail')).items,
  };
}

/** startEmptyServer plus the accounts and units of createBaseData. */
export async function startFixture(testContext, options) {
  const fixture = await startEmptyServer(testContext, options);
  return {
    ...fixture,
    ...(await createBaseData(fixture.anonymous, fixture.invitationCode)),
  };
}

/**
 * Requests a service, claims it, moves the clock to its end and submits its hours.
 * Returns the timesheet. `request` needs `date`; `hours` overrides the planned times.
 */
export async function createSubmittedTimesheet(fixture, options) {
  const {
    requester = fixture.admin,
    unit = fixture.departmentA,
    provider = fixture.provider,
    hours,
    ...request
  } = options;
  await fixture.setClock(`${request.date}T00:00`);
  const [service] = await requestServices(requester, unit, request);
  await claimService(provider, service);
  await fixture.setClock(service.endsAt);
  return submitHours(provider, service, hours);
}

/** createSubmittedTimesheet, approved by the coordinator. */
export async function createApprovedTimesheet(fixture, options) {
  return approveHours(
    fixture.coordinator,
    await createSubmittedTimesheet(fixture, options),
  );
}

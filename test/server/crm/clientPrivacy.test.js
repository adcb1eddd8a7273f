import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createApiClient, createHttpTransport} from '../../../dev/apiClient.js';
import {
  claimService,
  createClient,
  createProvider,
  requestServices,
  submitHours,
} from '../../../dev/builders.js';
import {connectSocket} from '../../support/connectSocket.js';
import {startFixture} from '../../support/fixture.js';
import {waitUntil} from '../../support/waitUntil.js';
import {buildContactPath} from './support.js';

const MARKERS = {
  name: 'MarkerName',
  street: 'MarkerStreet',
  phone: '06 9999 1234',
  notes: 'MarkerNotes',
  email: 'markermail@example.org',
  crmNote: 'MarkerCrmNote',
};

function listMarkerKeys(text) {
  return Object.keys(MARKERS).filter(key => text.includes(MARKERS[key]));
}

/** Returns an API client for `account` that appends the headers and body of each response to `responses`. */
function createRecordingClient(url, account, responses) {
  const transport = createHttpTransport(url);
  const recordResponse = async request => {
    const response = await transport(request);
    responses.push(JSON.stringify(response.headers), response.rawPayload);
    return response;
  };
  return {...account, ...createApiClient(recordResponse, account.token)};
}

/** Requests a home service for a client with MARKERS, and records all that its `provider` receives or causes. */
async function startScenario(testContext, {isOffered}) {
  const logLines = [];
  const responses = [];
  const stream = {write: line => logLines.push(line)};
  const fixture = await startFixture(testContext, {
    config: {logger: {level: 'trace', stream}},
  });
  const {coordinator, url} = fixture;
  const provider = createRecordingClient(url, fixture.provider, responses);
  const {events} = await connectSocket(testContext, url, provider);
  const client = await createClient(coordinator, {
    name: MARKERS.name,
    phone: MARKERS.phone,
    email: MARKERS.email,
    profile: {homeAddress: MARKERS.street},
  });
  await coordinator.post(buildContactPath(client, 'notes'), {
    text: MARKERS.crmNote,
  });
  // A start within 24 hours causes mail to qualified providers.
  const [service] = await requestServices(client, null, {
    date: '2026-11-09',
    notes: MARKERS.notes,
    preferredProviderId: isOffered ? provider.id : undefined,
  });
  const path = `/services/${service.id}`;
  const sendAction = async (account, action, body) => {
    const {version} = await coordinator.get(path);
    return account.post(`${path}/${action}`, {version, ...body});
  };
  return {
    ...fixture,
    ...{client, provider, service, sendAction, events, logLines, responses},
  };
}

async function readAllRoutes({client, provider, service}) {
  for (const path of [
    '/services',
    '/services?status=offered',
    '/services?status=open&groupIdentical=true&area=houten',
    `/services?area=${MARKERS.street}`,
    `/services?requestId=${service.requestId}`,
    `/services?unitId=${client.id}`,
    `/services/${service.id}`,
    `/services/${service.id}/other-positions`,
    `/services/${service.id}/history`,
    `/services/${service.id}/candidates`,
    `/requests/${service.requestId}`,
    '/planning/services?from=2026-11-09&to=2026-11-09',
    '/schedule',
    '/schedule?needsHours=true',
    '/timesheets',
    '/invoices',
    '/invoices?status=draft',
    '/invoice-exports?format=csv',
    '/notifications',
    buildContactPath(client),
    buildContactPath(client, 'notes'),
  ]) {
    assert.ok((await provider.send('GET', path)).status < 500, `path=${path}`);
  }
}

/** Assigns the service through the unrecorded API client, because an assignee may read the markers. */
async function assignProvider({provider, anonymous, service}) {
  const assignee = anonymous.cloneWithToken(provider.token);
  assert.deepEqual(
    listMarkerKeys(JSON.stringify(await claimService(assignee, service))),
    ['name', 'street', 'phone', 'notes'],
  );
}

const OFFER_SCENARIOS = {
  'has an offer': ({service}) => assert.equal(service.status, 'offered'),
  declined: ({provider, sendAction}) => sendAction(provider, 'decline'),
  'let an offer expire': ({setClock}) => setClock('2026-11-09T06:30'),
  'had an offer cancelled': ({client, sendAction}) =>
    sendAction(client, 'cancel', {reason: `${MARKERS.name} is in hospital`}),
};

const CLAIM_SCENARIOS = {
  'sees an open service': ({service}) => assert.equal(service.status, 'open'),
  'lost a claim': async ({coordinator, provider, service}) => {
    await claimService(await createProvider(coordinator), service);
    await assert.rejects(claimService(provider, service), /service_taken/);
  },
  'gets an overlap error': async ({admin, institution, provider, service}) => {
    const [other] = await requestServices(admin, institution, {
      date: service.date,
    });
    await claimService(provider, other);
    await assert.rejects(claimService(provider, service), /service_overlap/);
  },
  withdrew: async scenario => {
    await assignProvider(scenario);
    await scenario.sendAction(scenario.provider, 'withdraw');
  },
  'had an assignment cancelled': async scenario => {
    await assignProvider(scenario);
    await OFFER_SCENARIOS['had an offer cancelled'](scenario);
  },
  'was blocked': async scenario => {
    await assignProvider(scenario);
    await scenario.coordinator.post(
      buildContactPath(scenario.provider, 'block'),
    );
  },
  'submits hours over 24 hours after the end': async scenario => {
    await assignProvider(scenario);
    await scenario.setClock('2026-11-10T15:01');
    await submitHours(scenario.provider, scenario.service);
  },
};

for (const [title, runScenario] of Object.entries({
  ...OFFER_SCENARIOS,
  ...CLAIM_SCENARIOS,
})) {
  test(`a client’s details do not reach a provider who ${title}`, async t => {
    const scenario = await startScenario(t, {
      isOffered: title in OFFER_SCENARIOS,
    });
    const {coordinator, events, provider} = scenario;

    await runScenario(scenario);
    await scenario.runJobs();
    await readAllRoutes(scenario);
    // Socket events arrive in order, so the signal of this write follows all earlier ones.
    const eventCount = events.length;
    await coordinator.patch(buildContactPath(provider), {name: 'Renamed'});
    await waitUntil(() => events.slice(eventCount).flat().includes('account'));

    const messages = (await scenario.listMail()).filter(
      message => message.to === provider.email,
    );
    for (const [channel, entries] of Object.entries({
      responses: scenario.responses,
      logLines: scenario.logLines,
      events: events.map(event => JSON.stringify(event)),
      mail: messages.map(message => JSON.stringify(message)),
    })) {
      assert.ok(entries.length > 0, `No entries: channel=${channel}`);
      assert.deepEqual(listMarkerKeys(entries.join('\n')), [], channel);
    }
  });
}

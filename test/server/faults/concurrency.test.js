import assert from 'node:assert/strict';
import {test} from 'node:test';
import {requestServices} from '../../../dev/builders.js';
import {createContext} from '../../../server/core/context.js';
import {startSession} from '../../../server/modules/accounts/sessions.js';
import {getRelativeDate, startFileFixture} from '../../support/fileFixture.js';

const PROVIDER_COUNT = 200;

// Contacts with a session, because one address can register only 100 accounts an hour.
async function createProviderSessions({coordinator, server}, providerCount) {
  const accounts = [];
  for (let index = 0; index < providerCount; index += 1) {
    const {id} = await coordinator.post('/crm/contacts', {
      type: 'provider',
      name: `Provider ${index}`,
      providerProfile: {qualifications: ['Nurse']},
    });
    accounts.push(startSession(createContext(server.dependencies), id));
  }
  return accounts;
}

/** Sends all `[provider, service]` claims at once, spread over `processes`, and counts the responses by status. */
async function sendClaims(processes, claims) {
  const responses = await Promise.all(
    claims.map(([provider, {id, version}], index) =>
      processes[index % processes.length]
        .connectAccount(provider)
        .send('POST', `/services/${id}/claim`, {version}),
    ),
  );
  return responses.reduce(
    (counts, {status}) => ({...counts, [status]: (counts[status] ?? 0) + 1}),
    {},
  );
}

async function startProcesses(fixture, processCount) {
  await fixture.saveFile();
  const processes = [];
  while (processes.length < processCount) {
    processes.push(await fixture.startProcess());
  }
  return processes;
}

for (const processCount of [1, 2]) {
  test(`${PROVIDER_COUNT} simultaneous claims on one service have one winner with processCount=${processCount}`, async t => {
    const fixture = await startFileFixture(t);
    const providers = await createProviderSessions(fixture, PROVIDER_COUNT);
    const [service] = await requestServices(
      fixture.admin,
      fixture.departmentA,
      {date: getRelativeDate(5)},
    );
    const processes = await startProcesses(fixture, processCount);

    const counts = await sendClaims(
      processes,
      providers.map(provider => [provider, service]),
    );

    assert.deepEqual(counts, {200: 1, 409: PROVIDER_COUNT - 1});
  });

  test(`a provider who claims 10 overlapping services at once gets one with processCount=${processCount}`, async t => {
    const fixture = await startFileFixture(t);
    const rounds = [];
    for (const provider of await createProviderSessions(fixture, 20)) {
      const services = await requestServices(
        fixture.admin,
        fixture.departmentA,
        {date: getRelativeDate(5), workerCount: 10},
      );
      rounds.push(services.map(service => [provider, service]));
    }
    const processes = await startProcesses(fixture, processCount);

    for (const claims of rounds) {
      assert.deepEqual(await sendClaims(processes, claims), {200: 1, 422: 9});
    }
  });
}

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createProvider, requestServices} from '../../../dev/builders.js';
import {connectSocket} from '../../support/connectSocket.js';
import {startFixture} from '../../support/fixture.js';
import {waitUntil} from '../../support/waitUntil.js';

for (const token of [undefined, 'unknown', {toString: null}]) {
  test(`a socket with token ${JSON.stringify(token)} is refused`, async t => {
    const {url} = await startFixture(t);

    await assert.rejects(connectSocket(t, url, {token}), /unauthenticated/);
  });
}

test('a new service is signalled only to users in scope and qualified active providers', async t => {
  const fixture = await startFixture(t);
  const {admin, client, coordinator, planner, provider} = fixture;
  const accounts = {
    admin,
    client,
    coordinator,
    planner,
    provider,
    pendingProvider: await createProvider(coordinator, {isApproved: false}),
    unqualifiedProvider: await createProvider(coordinator, {
      profile: {qualifications: ['Care assistant']},
    }),
  };
  const eventsByName = {};
  for (const [name, account] of Object.entries(accounts)) {
    eventsByName[name] = (await connectSocket(t, fixture.url, account)).events;
  }
  const listRecipients = topic =>
    Object.keys(accounts).filter(name =>
      eventsByName[name].flat().includes(topic),
    );

  await requestServices(admin, fixture.departmentB, {date: '2026-11-20'});
  // Events arrive in order, so the sentinel proves that no earlier event is still in transit.
  const userIds = Object.values(accounts).map(account => account.id);
  fixture.server.dependencies.emitter.emit('signals', [
    {topics: ['sentinel'], userIds},
  ]);
  await waitUntil(() => listRecipients('sentinel').length === userIds.length);

  assert.deepEqual(listRecipients('services'), ['admin', 'coordinator']);
  assert.deepEqual(listRecipients('openServices'), ['provider']);
});

test('a request for 20 services causes one event that names only topics', async t => {
  const {url, admin, departmentA, provider} = await startFixture(t);
  const {events} = await connectSocket(t, url, provider);

  await requestServices(admin, departmentA, {
    date: '2026-11-20',
    workerCount: 20,
  });
  await waitUntil(() => events.length > 0);

  assert.deepEqual(events, [['openServices']]);
});

test('signing out closes the socket of that session', async t => {
  const {url, provider} = await startFixture(t);
  const {socket, events} = await connectSocket(t, url, provider);

  await provider.post('/auth/logout');
  await waitUntil(() => socket.disconnected);

  assert.deepEqual(events, []);
});

test('a signal to an idle session writes nothing to the database', async t => {
  const {url, server, database, provider, setClock} = await startFixture(t);
  const {events} = await connectSocket(t, url, provider);
  await setClock('2026-11-20T12:00');
  const changeQuery = database.prepare('SELECT total_changes()').pluck();
  const expectedChangeCount = changeQuery.get();

  server.dependencies.emitter.emit('signals', [
    {topics: ['services'], userIds: [provider.id]},
  ]);
  await waitUntil(() => events.length > 0);

  assert.equal(changeQuery.get(), expectedChangeCount);
});

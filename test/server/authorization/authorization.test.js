import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {createMember} from '../../../dev/builders.js';
import {buildRequest} from './buildRequest.js';
import {CALLERS} from './callers.js';
import {createRouteData} from './createRouteData.js';
import {
  DEPARTMENT_SCOPE,
  HOME_SCOPE,
  getExpectedOutcome,
  listExpectations,
} from './expectations.js';
import {startRestorableServer} from './startRestorableServer.js';

const fixture = await startRestorableServer();
after(() => fixture.close());
const data = await createRouteData(fixture);
const expectations = listExpectations(data);
const readersByMarker = mapMarkerReaders(data);
const snapshots = await createSnapshots(data);

async function createSnapshots({coordinator, admin, planner, ...others}) {
  const initial = fixture.createSnapshot();
  for (const {id} of [others.provider, others.client, others.institution]) {
    await coordinator.post(`/crm/contacts/${id}/block`);
  }
  const blocked = fixture.createSnapshot();
  await fixture.restoreSnapshot(initial);
  const successor = await createMember(coordinator, {role: 'agency'});
  for (const {id} of [admin, planner, coordinator]) {
    await successor.delete(`/members/${id}`);
  }
  return {initial, blocked, removed: fixture.createSnapshot()};
}

function listWorkMarkers({unit, open, ...entities}, scope) {
  const privateMarkers = Object.values(entities)
    .flatMap(({id, requestId, number}) => [id, requestId, number])
    .filter(Boolean);
  return [
    [privateMarkers, [...scope, 'provider']],
    [[open.id], [...scope, 'provider', 'otherProvider']],
  ];
}

/** Maps strings that identify data to the only accounts whose responses may contain them. */
function mapMarkerReaders({accounts, provider, client, planner, ...others}) {
  const staff = [...DEPARTMENT_SCOPE, 'otherPlanner'];
  const providers = ['provider', 'otherProvider'];
  // prettier-ignore
  const rows = [
    ...listWorkMarkers(others.departmentWork, DEPARTMENT_SCOPE),
    ...listWorkMarkers(others.homeWork, HOME_SCOPE),
    [[others.institution.id], [...staff, ...providers]],
    [[others.locationA.id, others.departmentA.id, others.departmentA.name], [...DEPARTMENT_SCOPE, ...providers]],
    [[others.locationB.id, others.departmentB.id], ['coordinator', 'admin', 'otherPlanner']],
    [[provider.id, provider.name], [...staff, 'provider', 'client', 'otherAdmin', 'otherClient']],
    [[provider.email], ['coordinator', 'provider']],
    [[client.id, client.name], [...HOME_SCOPE, 'provider']],
    [[client.email], HOME_SCOPE],
    [[planner.email], [...DEPARTMENT_SCOPE, 'removedPlanner']],
    [[others.coordinator.email], ['coordinator', 'removedCoordinator']],
    [[others.invitation.id], ['coordinator', 'admin']],
    [[others.note.text, others.agency.registrationCode, others.agency.iban], ['coordinator']],
    [[others.notification.id], ['provider']],
    [[accounts.pendingProvider.id], ['coordinator', 'pendingProvider']],
    [[accounts.foreignProvider.id], ['foreignCoordinator', 'foreignProvider']],
    [[accounts.foreignCoordinator.id], ['foreignCoordinator']],
  ];
  return new Map(
    rows.flatMap(([markers, readers]) =>
      markers.map(marker => [marker, readers]),
    ),
  );
}

async function callRoute(caller, route, input) {
  const {method, url, body} = buildRequest(route, input);
  const {token} = data.accounts[caller.account];
  await fixture.restoreSnapshot(snapshots[caller.snapshot]);
  return fixture.server.inject({
    method,
    url,
    body,
    headers: token && {authorization: `Bearer ${token}`},
  });
}

test('every registered route has an expectation', () => {
  // Fastify adds a HEAD route to each GET route. It must refuse the same callers.
  const expectedRoutes = expectations.flatMap(({route}) => [
    route,
    route.replace('GET', 'HEAD'),
  ]);
  assert.deepEqual(
    fixture.routes.toSorted(),
    [...new Set(expectedRoutes)].sort(),
  );
});

for (const caller of CALLERS) {
  test(`${caller.name} gets the expected status from every route, and no data outside their scope`, async () => {
    const reader = caller.state === 'blocked' ? caller.account : caller.name;
    const failures = [];
    const receivedMarkers = new Set();
    for (const expectation of expectations) {
      const {route, input} = expectation;
      const label = `${route} ${JSON.stringify(input)}`;
      const expected = getExpectedOutcome(expectation, caller);
      const {statusCode, body} = await callRoute(caller, route, input);
      const actual =
        statusCode < 400
          ? String(statusCode)
          : `${statusCode} ${JSON.parse(body).code}`;
      if (actual !== expected) {
        failures.push(`${label}: expected=${expected}, actual=${actual}`);
      }
      if (route.startsWith('GET') && statusCode >= 400) {
        const head = await callRoute(
          caller,
          route.replace('GET', 'HEAD'),
          input,
        );
        assert.equal(head.statusCode, statusCode, `HEAD differs from ${label}`);
      }
      // Signing in and claiming give the caller access to what the response holds.
      if (/^POST \/auth\/|\/claim$/.test(route) && statusCode < 400) {
        continue;
      }
      for (const [marker, readers] of readersByMarker) {
        if (body.includes(marker)) {
          receivedMarkers.add(marker);
          if (!readers.includes(reader)) {
            failures.push(`${label}: response contains marker=${marker}`);
          }
        }
      }
    }
    assert.deepEqual(failures, []);

    // Shows that a leak of each marker would be detected.
    for (const [marker, readers] of readersByMarker) {
      assert.ok(
        readers[0] !== caller.name || receivedMarkers.has(marker),
        `no response contains marker=${marker}`,
      );
    }
  });
}

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  approveHours,
  claimService,
  requestServices,
  submitHours,
} from '../../../dev/builders.js';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {createSubmittedTimesheet, startFixture} from '../../support/fixture.js';
import {
  applyAction,
  listNotifiedIds,
  listSortedIds,
  sendAction,
} from '../../support/serviceActions.js';

const date = '2026-11-10';
const reason = 'The ward is closed';

test('a service cancelled before its start needs a reason, and cannot be restored', async t => {
  const fixture = await startFixture(t);
  const {admin, coordinator, departmentA, provider} = fixture;
  const service = await claimService(
    provider,
    (await requestServices(admin, departmentA, {date}))[0],
  );

  assertFieldError(
    await sendAction(admin, 'cancel', service, {reason: ' '}),
    'reason',
    /reason/,
  );
  const cancelled = await applyAction(admin, 'cancel', service, {reason});

  assert.deepEqual(listNotifiedIds(fixture, /cancelled/), [provider.id]);
  assert.deepEqual((await provider.get('/schedule')).items, []);
  assertError(
    await sendAction(coordinator, 'restore', cancelled),
    409,
    'invalid_state',
  );
});

test('hours of a service cancelled after its start are kept, and settled after a restore', async t => {
  const fixture = await startFixture(t);
  const {admin, coordinator, provider} = fixture;
  const {id, service} = await createSubmittedTimesheet(fixture, {date});

  const cancelled = await applyAction(admin, 'cancel', service, {reason});

  assert.deepEqual(cancelled.timesheet, {
    id,
    status: 'rejected',
    hours: '8.00',
    rejectReason: reason,
  });
  assert.deepEqual(
    listNotifiedIds(fixture, /cancelled after its start/),
    listSortedIds(coordinator, provider),
  );
  assertError(await sendAction(admin, 'restore', cancelled), 403, 'forbidden');

  const restored = await applyAction(coordinator, 'restore', cancelled);

  assert.deepEqual(
    [restored.status, restored.providerId, restored.cancelReason],
    ['assigned', provider.id, null],
  );
  assert.deepEqual(
    listNotifiedIds(fixture, /restored/),
    listSortedIds(admin, provider),
  );
  const approved = await approveHours(
    coordinator,
    await submitHours(provider, restored),
  );
  assert.equal(approved.id, id);
  assertError(
    await sendAction(admin, 'cancel', approved.service, {reason}),
    409,
    'invalid_state',
  );
});

test('restoreService refuses to book the provider twice', async t => {
  const {admin, coordinator, departmentA, provider, setClock} =
    await startFixture(t);
  const [first, second] = await requestServices(admin, departmentA, {
    date,
    workerCount: 2,
  });
  const claimed = await claimService(provider, first);
  await setClock(first.startsAt);
  const cancelled = await applyAction(admin, 'cancel', claimed, {reason});
  await claimService(provider, second);

  assertError(
    await sendAction(coordinator, 'restore', cancelled),
    422,
    'service_overlap',
  );
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';

const HEADERS = {'idempotency-key': 'form-1'};

function sendRequest(requester, unit, workerCount = 3) {
  const body = {
    level: unit.level,
    unitId: unit.id,
    date: '2026-11-20',
    start: '07:00',
    end: '15:00',
    qualification: 'Nurse',
    workerCount,
  };
  return requester.send('POST', '/services', body, HEADERS);
}

test('a repeated Idempotency-Key returns the first response and creates nothing', async t => {
  const {admin, departmentA} = await startFixture(t);

  const [first, second] = await Promise.all([
    sendRequest(admin, departmentA),
    sendRequest(admin, departmentA),
  ]);

  assert.equal(second.status, 201);
  assert.deepEqual(second.body, first.body);
  assert.equal((await admin.get('/services')).items.length, 3);
});

test('a repeated Idempotency-Key with another body returns 422', async t => {
  const {admin, departmentA} = await startFixture(t);
  await sendRequest(admin, departmentA);

  assertError(
    await sendRequest(admin, departmentA, 2),
    422,
    'idempotency_key_reused',
  );
});

test('an Idempotency-Key belongs to one user and expires after 24 hours', async t => {
  const {admin, planner, departmentA, setClock} = await startFixture(t);
  await sendRequest(admin, departmentA);
  await sendRequest(planner, departmentA);
  await setClock('2026-11-10T06:00');
  await sendRequest(admin, departmentA);

  assert.equal((await admin.get('/services')).items.length, 9);
});

test('a stored response does not contain the invitation code in plain text', async t => {
  const {admin, database} = await startFixture(t);

  const {code} = await admin.post('/invitations', {role: 'planner'}, HEADERS);

  assert.equal(
    (await admin.post('/invitations', {role: 'planner'}, HEADERS)).code,
    code,
  );
  assert.equal(database.serialize().includes(code), false);
});

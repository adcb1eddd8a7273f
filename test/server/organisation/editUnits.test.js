import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createInstitution, registerAccount} from '../../../dev/builders.js';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';
import {listUnitNames} from '../../support/units.js';

const INSTITUTION = {
  name: 'Riverside Care',
  billingAddress: 'Kade 3',
  postalCode: '3431 AB',
  city: 'Nieuwegein',
};

test('a self-registered institution is unverified, logged, and announced to the coordinators', async t => {
  const {coordinator} = await startFixture(t);

  const {admin, institution} = await createInstitution(coordinator, {
    ...INSTITUTION,
    isApproved: false,
  });

  const [notification] = (await coordinator.get('/notifications')).items;
  const history = await coordinator.get(
    `/crm/contacts/${institution.id}/history`,
  );
  assert.equal(institution.status, 'pending');
  assert.equal((await admin.get('/me')).institutionId, institution.id);
  assert.match(notification.body, /Riverside Care in Nieuwegein/);
  assert.deepEqual(
    history.items.map(event => event.type),
    ['account.register'],
  );
});

test('an admin creates one institution, also with two simultaneous calls', async t => {
  const {anonymous, coordinator} = await startFixture(t);
  const admin = await registerAccount(anonymous, {role: 'institution_admin'});

  const responses = await Promise.all([
    admin.send('POST', '/institutions', INSTITUTION),
    admin.send('POST', '/institutions', INSTITUTION),
  ]);

  const names = await listUnitNames(coordinator);
  assert.deepEqual(responses.map(({status}) => status).sort(), [201, 409]);
  assert.equal(names.filter(name => name === INSTITUTION.name).length, 1);
});

test('only an invited coordinator creates a verified institution', async t => {
  const {anonymous, coordinator} = await startFixture(t);
  const uninvited = await registerAccount(anonymous, {role: 'agency'});

  assertError(
    await uninvited.send('POST', '/institutions', INSTITUTION),
    403,
    'membership_required',
  );
  assert.equal(
    (await coordinator.post('/institutions', INSTITUTION)).status,
    'active',
  );
});

test('PATCH changes the given fields of a unit and keeps the others', async t => {
  const {admin, institution, locationA, departmentB} = await startFixture(t);

  for (const [unit, changes] of [
    [departmentB, {}],
    [departmentB, {name: 'Zorg; "Één"', arrivalInstructions: '側門\nBell 2'}],
    [locationA, {city: 'De Bilt', institutionId: institution.id}],
    [institution, {billingAddress: 'Postbus 12', costCenterCode: '=1+1'}],
  ]) {
    assert.deepEqual(await admin.patch(`/${unit.level}s/${unit.id}`, changes), {
      ...unit,
      ...(unit === institution && {status: 'active'}),
      ...changes,
    });
  }
});

test('invalid changes name their field and store nothing', async t => {
  const {admin, institution, locationA, locationB, departmentA} =
    await startFixture(t);
  const readTree = () => admin.get(`/institutions/${institution.id}`);
  const expectedTree = await readTree();

  for (const [unit, field, value, expectedMessage] of [
    [departmentA, 'name', 'Ward 🏥', /“🏥” cannot be printed/],
    [departmentA, 'name', '  ', /Enter a name/],
    [departmentA, 'name', 'x'.repeat(201), /200 characters/],
    [departmentA, 'locationId', locationB.id, /cannot move/],
    [locationA, 'institutionId', locationB.id, /cannot move/],
    [locationA, 'address', 'شارع 1', /“ش” cannot be printed/],
    [locationA, 'archived', 'yes', /not valid/],
    [institution, 'city', null, /Fill in/],
  ]) {
    const body = {costCenterCode: 'Changed', [field]: value};
    assertFieldError(
      await admin.send('PATCH', `/${unit.level}s/${unit.id}`, body),
      field,
      expectedMessage,
    );
  }

  assert.deepEqual(await readTree(), expectedTree);
});

test('a cost centre is inherited from the nearest parent that has one', async t => {
  const {admin, institution, locationA, departmentA} = await startFixture(t);
  const setAndReadCode = async (unit, costCenterCode) => {
    await admin.patch(`/${unit.level}s/${unit.id}`, {costCenterCode});
    return (await admin.get(`/units/${departmentA.id}`))
      .inheritedCostCenterCode;
  };

  assert.equal(await setAndReadCode(departmentA, '4110'), null);
  assert.equal(await setAndReadCode(institution, '4000'), '4000');
  assert.equal(await setAndReadCode(locationA, '4100'), '4100');
  assert.equal(await setAndReadCode(locationA, ''), '4000');
});

test('a batch adds each new name once, or nothing if a line is invalid', async t => {
  const {admin, locationA, planner} = await startFixture(t);
  const sendBatch = names =>
    admin.send('POST', '/departments/batch', {locationId: locationA.id, names});

  assertFieldError(await sendBatch('Valid\r\n病棟'), 'names', /Line 2: “病”/);
  const {status, body} = await sendBatch(
    'Hospice\r\n\r\ndementia CARE\r\n hospice \r\n<b>A</b>\r\n',
  );

  assert.equal(status, 201);
  assert.deepEqual(
    body.departments.map(({name}) => name),
    ['Hospice', '<b>A</b>'],
  );
  assert.deepEqual(body.skippedNames, ['dementia CARE']);
  assert.equal((await listUnitNames(planner)).length, 4);
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createDepartment,
  createInstitution,
  createMember,
} from '../../../dev/builders.js';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';
import {listUnitNames} from '../../support/units.js';

const ALL_NAMES = [
  'Alderbrook Care',
  'Lindenhof',
  'Dementia care',
  'Parkzicht',
  'Hospice',
];

test('GET /units lists what each role may request for, in tree order', async t => {
  const {admin, client, coordinator, institution, planner, provider} =
    await startFixture(t);
  await createInstitution(coordinator, {name: 'Riverside Care'});
  const filter = `?institutionId=${institution.id}`;

  assert.deepEqual(await listUnitNames(admin), ALL_NAMES);
  assert.deepEqual(await listUnitNames(coordinator), [
    ...ALL_NAMES,
    'Riverside Care',
  ]);
  assert.deepEqual(await listUnitNames(coordinator, filter), ALL_NAMES);
  assert.deepEqual(await listUnitNames(planner, filter), [
    'Lindenhof',
    'Dementia care',
  ]);
  assert.deepEqual(await listUnitNames(await createMember(admin)), []);
  assert.deepEqual(await client.get('/units'), {items: [], nextCursor: null});
  assertError(await provider.send('GET', '/units'), 403, 'forbidden');
  assertFieldError(
    await admin.send('GET', '/units?includeArchived=maybe'),
    'includeArchived',
    /true or false/,
  );
});

test('a planner of one department gets that department with the names of its parents', async t => {
  const {admin, institution, locationB, departmentB} = await startFixture(t);
  await createDepartment(admin, locationB, {name: 'Somatic care'});
  const planner = await createMember(admin, {
    scopes: [{locationId: locationB.id, departmentId: departmentB.id}],
  });

  assert.deepEqual((await planner.get('/units')).items, [
    {
      id: departmentB.id,
      level: 'department',
      name: 'Hospice',
      parentId: locationB.id,
      institutionId: institution.id,
      institutionName: 'Alderbrook Care',
      locationId: locationB.id,
      locationName: 'Parkzicht',
      archived: false,
    },
  ]);
});

test('a location scope covers later departments, sorted with numbers by value', async t => {
  const {admin, locationA, planner} = await startFixture(t);

  await admin.post('/departments/batch', {
    locationId: locationA.id,
    names: 'Ward 10\nward 2\nÉén',
  });

  assert.deepEqual(await listUnitNames(planner), [
    'Lindenhof',
    'Dementia care',
    'Één',
    'ward 2',
    'Ward 10',
  ]);
});

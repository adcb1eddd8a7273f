import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {requestServices} from '../../../dev/builders.js';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';

const buildEntry = (unit, rate) => ({
  level: unit.level,
  unitId: unit.id,
  qualification: 'Nurse',
  rate,
});

test('GET /rates names the nearest parent with a rate, for any combination of rates', async t => {
  const {admin, coordinator, institution, locationA, departmentA} =
    await startFixture(t);
  const owners = [
    departmentA,
    locationA,
    institution,
    {level: 'agency', name: 'Northgate Mediation'},
  ];
  const rateArbitrary = fc.option(
    fc.integer({min: 1, max: 999}).map(euros => `${euros}.50`),
  );

  const assertInheritance = async rates => {
    for (const [index, owner] of owners.entries()) {
      await coordinator.put('/rates', buildEntry(owner, rates[index]));
    }
    const sourceIndex = rates.findIndex((rate, index) => index > 0 && rate);
    const source = owners[sourceIndex];
    const {items} = await admin.get(`/rates?unitId=${departmentA.id}`);
    assert.deepEqual(
      items.find(item => item.qualification === 'Nurse'),
      {
        ...buildEntry(departmentA, rates[0]),
        inheritedRate: rates[sourceIndex] ?? null,
        inheritedFrom: source ? {level: source.level, name: source.name} : null,
      },
    );
  };

  await fc.assert(
    fc.asyncProperty(
      fc.tuple(...owners.map(() => rateArbitrary)),
      assertInheritance,
    ),
    {
      seed: 20261109,
      numRuns: 40,
      examples: [[[null, null, null, null]], [[null, null, null, '1.50']]],
    },
  );
});

test('a changed rate applies to new services only', async t => {
  const {admin, locationA, departmentA} = await startFixture(t);
  const [earlier] = await requestServices(admin, departmentA, {
    date: '2026-11-12',
  });

  const entry = await admin.put('/rates', {
    ...buildEntry(locationA, '€ 46,5'),
    qualification: 'nurse',
  });

  const [later] = await requestServices(admin, departmentA, {
    date: '2026-11-13',
  });
  assert.deepEqual(entry, buildEntry(locationA, '46.50'));
  assert.equal((await admin.get(`/services/${earlier.id}`)).rate, '40.00');
  assert.equal(later.rate, '46.50');
});

test('an admin cannot manage the agency’s rates or store an invalid one', async t => {
  const {admin, locationA} = await startFixture(t);
  const sendRate = fields =>
    admin.send('PUT', '/rates', {...buildEntry(locationA, '41'), ...fields});

  assertError(await admin.send('GET', '/rates'), 403, 'forbidden');
  assertError(await sendRate({level: 'agency'}), 403, 'forbidden');
  assertError(await sendRate({level: 'department'}), 404, 'not_found');
  assertFieldError(await sendRate({unitId: null}), 'unitId', /Choose/);
  assertFieldError(await sendRate({rate: '0'}), 'rate', /0.01 to 999.99/);
  assertFieldError(await sendRate({rate: '1000'}), 'rate', /0.01 to 999.99/);
  assertFieldError(
    await sendRate({qualification: 'Pilot'}),
    'qualification',
    /“Pilot”/,
  );
});

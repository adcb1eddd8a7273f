import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  claimService,
  createProvider,
  requestServices,
} from '../../../dev/builders.js';
import {startFixture} from '../../support/fixture.js';
import {buildServiceRequest} from '../../support/requests.js';

function getPreview({admin, departmentA}, fields) {
  return admin.post(
    '/services/preview',
    buildServiceRequest(departmentA, fields),
  );
}

test('the rate comes from the request, the nearest level, or last the preferred provider', async t => {
  const fixture = await startFixture(t);
  const {coordinator, institution, locationA, departmentA} = fixture;
  const qualification = 'Support worker';
  const provider = await createProvider(coordinator, {
    profile: {qualifications: [qualification], hourlyRateDefault: '30'},
  });
  const getRate = async fields => {
    const preview = await getPreview(fixture, {
      qualification,
      preferredProviderId: provider.id,
      ...fields,
    });
    return [
      preview.rate,
      preview.rateSource,
      preview.rateUnitName,
      preview.estimatedTotal,
    ];
  };

  assert.deepEqual(await getRate({preferredProviderId: null}), [
    null,
    null,
    null,
    null,
  ]);
  assert.deepEqual(await getRate(), ['30.00', 'provider', null, '240.00']);
  for (const [{level, id, name = null}, rate, expectedTotal] of [
    [{level: 'agency'}, '31.00', '248.00'],
    [institution, '32.00', '256.00'],
    [locationA, '33.00', '264.00'],
    [departmentA, '34.00', '272.00'],
  ]) {
    await coordinator.put('/rates', {level, unitId: id, qualification, rate});
    assert.deepEqual(await getRate(), [rate, level, name, expectedTotal]);
  }
  assert.deepEqual(await getRate({rate: '35'}), [
    '35.00',
    'request',
    null,
    '280.00',
  ]);
});

test('the preview totals real hours across a clock change, with the fee apart, and stores nothing', async t => {
  const fixture = await startFixture(t);
  await fixture.coordinator.patch('/agency', {feePerHour: '2.50'});

  const preview = await getPreview(fixture, {
    date: '2027-03-20',
    start: '23:00',
    end: '07:00',
    workerCount: 2,
    repeat: {weekdays: [6], until: '2027-03-27'},
  });

  assert.deepEqual(
    [
      preview.serviceCount,
      preview.estimatedTotal,
      preview.feePerHour,
      preview.estimatedFee,
    ],
    [4, '1200.00', '2.50', '75.00'],
  );
  assert.deepEqual((await fixture.admin.get('/requests')).items, []);
});

test('the preview counts candidates on the first date and names the dates on which the preferred provider is busy', async t => {
  const fixture = await startFixture(t);
  const {client, provider} = fixture;
  const [service] = await requestServices(client, null, {date: '2026-11-18'});
  await claimService(provider, service);
  const fields = {
    preferredProviderId: provider.id,
    repeat: {weekdays: [3], until: '2026-11-25'},
  };

  const preview = await getPreview(fixture, fields);

  assert.deepEqual(
    [preview.candidateCount, preview.busyDates],
    [1, ['2026-11-18']],
  );
  assert.equal(
    (await getPreview(fixture, {...fields, date: '2026-11-12'})).candidateCount,
    0,
  );
});

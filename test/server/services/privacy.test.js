import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  approveHours,
  claimService,
  createProvider,
  requestServices,
  submitHours,
} from '../../../dev/builders.js';
import {assertError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';
import {applyAction, sendAction} from '../../support/serviceActions.js';

const REQUEST = {date: '2026-11-10', notes: 'The key is with the neighbour'};

function listContainedValues(response, values) {
  return values.filter(value => JSON.stringify(response).includes(value));
}

async function startHomeFixture(t) {
  const fixture = await startFixture(t);
  const {client, provider} = fixture;
  const [service] = await requestServices(client, null, REQUEST);
  const privateValues = [
    client.id,
    client.name,
    service.clientPhone,
    'Kerkstraat',
    '3991 KL',
    REQUEST.notes,
  ];
  const listReadableValues = async () => {
    const paths = ['/services', '/schedule', `/services/${service.id}`];
    return listContainedValues(
      await Promise.all(paths.map(path => provider.get(path))),
      privateValues,
    );
  };
  return {...fixture, service, privateValues, listReadableValues};
}

test('a client’s details reach the assigned provider only, until 24 hours after the end', async t => {
  const {
    client,
    listMail,
    listReadableValues,
    privateValues,
    provider,
    runJobs,
    service,
    setClock,
  } = await startHomeFixture(t);
  const {city, postalCode, clientName} = await provider.get(
    `/services/${service.id}`,
  );
  assert.deepEqual(
    [city, postalCode, clientName],
    ['Houten', '3991', 'Private client'],
  );
  assert.deepEqual(await listReadableValues(), []);

  const offer = await applyAction(client, 'offer', service, {
    providerId: provider.id,
  });
  assert.deepEqual(await listReadableValues(), []);

  await applyAction(provider, 'accept', offer);
  await setClock('2026-11-11T15:00');
  assert.deepEqual(await listReadableValues(), privateValues);

  await setClock('2026-11-11T15:01');
  await runJobs();
  const providerMail = (await listMail()).filter(
    mail => mail.to === provider.email,
  );
  assert.deepEqual(await listReadableValues(), []);
  assert.deepEqual(listContainedValues(providerMail, privateValues), []);
});

for (const [outcome, endAssignment] of Object.entries({
  withdrawn: ({provider}, service) =>
    applyAction(provider, 'withdraw', service),
  cancelled: ({client}, service) =>
    applyAction(client, 'cancel', service, {
      reason: `${client.name} is in hospital`,
    }),
  completed: async ({client, provider, setClock}, service) => {
    await setClock(service.endsAt);
    await approveHours(client, await submitHours(provider, service));
  },
})) {
  test(`a client’s details are hidden again once the service is ${outcome}`, async t => {
    const fixture = await startHomeFixture(t);

    await endAssignment(
      fixture,
      await claimService(fixture.provider, fixture.service),
    );

    assert.deepEqual(await fixture.listReadableValues(), []);
  });
}

test('a provider learns nothing about the provider of a reopened or cancelled service', async t => {
  const {admin, coordinator, departmentA, provider} = await startFixture(t);
  const otherProvider = await createProvider(coordinator);
  const [service] = await requestServices(admin, departmentA, REQUEST);
  const path = `/services/${service.id}`;

  const reopened = await applyAction(
    provider,
    'withdraw',
    await claimService(provider, service),
  );
  assert.deepEqual(
    listContainedValues(await otherProvider.get(path), [
      provider.id,
      provider.name,
    ]),
    [],
  );
  assertError(
    await otherProvider.send('GET', `${path}/history`),
    403,
    'forbidden',
  );

  const cancelled = await applyAction(
    admin,
    'cancel',
    await claimService(provider, reopened),
    {reason: 'Not needed'},
  );
  assertError(await otherProvider.send('GET', path), 404, 'not_found');
  assertError(
    await sendAction(otherProvider, 'claim', cancelled),
    409,
    'service_taken',
  );
  assert.equal((await provider.get(path)).cancelReason, 'Not needed');
});

test('a requester has the provider’s phone only while the service is offered or assigned', async t => {
  const {admin, departmentA, provider} = await startFixture(t);
  const {phone} = await provider.get('/me');
  const [offer] = await requestServices(admin, departmentA, {
    ...REQUEST,
    preferredProviderId: provider.id,
  });
  await applyAction(provider, 'accept', offer);

  const assigned = await admin.get(`/services/${offer.id}`);
  const cancelled = await applyAction(admin, 'cancel', assigned, {
    reason: 'Not needed',
  });

  assert.deepEqual(
    [offer, assigned, cancelled].map(service => service.providerPhone),
    [phone, phone, null],
  );
});

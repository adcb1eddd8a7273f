import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  claimService,
  createInstitution,
  createProvider,
  requestServices,
} from '../../../dev/builders.js';
import {assertError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';
import {listNotificationTitles, sendRequest} from '../../support/requests.js';
import {applyAction} from '../../support/serviceActions.js';

test('only active, qualified providers hear of a service within 24 hours, without the client’s details', async t => {
  const {client, coordinator, provider, runJobs, listMail} =
    await startFixture(t);
  const otherProviders = [
    await createProvider(coordinator, {isApproved: false}),
    await createProvider(coordinator, {
      profile: {qualifications: ['Support worker']},
    }),
  ];
  await requestServices(client, null, {date: '2026-11-10', start: '06:01'});
  await requestServices(client, null, {
    date: '2026-11-10',
    start: '06:00',
    notes: 'Key safe 4711',
  });
  await runJobs();

  const expectedTitle = 'An open service starts within 24 hours';
  assert.deepEqual(await listNotificationTitles(provider, 'urgentServices'), [
    expectedTitle,
  ]);
  for (const otherProvider of otherProviders) {
    assert.deepEqual(
      await listNotificationTitles(otherProvider, 'urgentServices'),
      [],
    );
  }
  const mail = (await listMail()).filter(({subject}) =>
    subject.includes(expectedTitle),
  );
  assert.deepEqual(
    mail.map(({to}) => to),
    [provider.email],
  );
  assert.doesNotMatch(
    mail[0].text,
    new RegExp(`Key safe|Kerkstraat|${client.name}`),
  );
});

test('an unverified institution requests without mail and cannot make offers', async t => {
  const {coordinator, provider, runJobs, listMail} = await startFixture(t);
  const {admin, institution} = await createInstitution(coordinator, {
    isApproved: false,
  });
  await runJobs();
  const mailCount = (await listMail()).length;

  assertError(
    await sendRequest(admin, institution, {preferredProviderId: provider.id}),
    403,
    'forbidden',
  );
  const [service] = await requestServices(admin, institution, {
    date: '2026-11-09',
  });
  await claimService(provider, service);
  await runJobs();

  assert.equal(
    (await listNotificationTitles(provider, 'urgentServices')).length,
    1,
  );
  assert.equal((await listMail()).length, mailCount);
});

test('a request is announced once, when it first has an open service within 24 hours', async t => {
  const {admin, coordinator, departmentA, provider, runJobs, setClock} =
    await startFixture(t);
  const otherProvider = await createProvider(coordinator);
  const countAnnouncementsAt = async dateTime => {
    await setClock(dateTime);
    await runJobs();
    return (await listNotificationTitles(otherProvider, 'urgentServices'))
      .length;
  };
  const [service] = await requestServices(admin, departmentA, {
    date: '2026-11-11',
    repeat: {weekdays: [3], until: '2026-11-18'},
  });
  assert.equal(await countAnnouncementsAt('2026-11-10T06:59'), 0);
  const assigned = await claimService(provider, service);
  assert.equal(await countAnnouncementsAt('2026-11-10T12:00'), 0);

  await applyAction(provider, 'withdraw', assigned);

  assert.equal(await countAnnouncementsAt('2026-11-10T12:01'), 1);
  assert.equal(await countAnnouncementsAt('2026-11-17T12:00'), 1);
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {claimService, requestServices} from '../../../dev/builders.js';
import {PASSWORD} from '../../../dev/logins.js';
import {assertError} from '../../support/assertions.js';
import {
  createApprovedTimesheet,
  createSubmittedTimesheet,
  startFixture,
} from '../../support/fixture.js';
import {buildContactPath} from './support.js';

/** Creates an invoice and a submitted timesheet for `options.requester` at `options.unit`. */
async function createPastWork(fixture, options) {
  const {coordinator} = fixture;
  await createApprovedTimesheet(fixture, {...options, date: '2026-11-10'});
  await coordinator.post('/invoice-runs');
  const timesheet = await createSubmittedTimesheet(fixture, {
    ...options,
    date: '2026-11-11',
  });
  return {
    timesheet,
    service: await coordinator.get(`/services/${timesheet.serviceId}`),
    invoice: (await coordinator.get('/invoices')).items[0],
  };
}

function listSharedCalls(account, {service, invoice}) {
  return [
    ['POST', '/auth/login', {email: account.email, password: PASSWORD}],
    ['PATCH', '/me', {phone: '06 1111 2222'}],
    ['GET', '/agency'],
    ['GET', '/notifications'],
    ['GET', `/services/${service.id}`],
    ['GET', '/timesheets'],
    ['GET', '/invoices'],
    ['GET', '/invoices/summary'],
    ['GET', `/invoices/${invoice.id}`],
    ['GET', `/invoices/${invoice.id}/pdf`],
    ['GET', '/invoice-exports?format=csv'],
  ];
}

async function assertCalls(testContext, account, {refusedCalls, allowedCalls}) {
  const formatTitle = ([method, path]) =>
    `${method} ${path.replace(/[\da-f-]{36}/g, ':id')}`;
  for (const call of refusedCalls) {
    await testContext.test(`refuses ${formatTitle(call)}`, async () => {
      assertError(await account.send(...call), 403, 'account_blocked');
    });
  }
  for (const call of allowedCalls) {
    await testContext.test(`allows ${formatTitle(call)}`, async () => {
      const {status, body} = await account.send(...call);
      assert.ok(status < 300, `status=${status}, code=${body.code}`);
    });
  }
}

test('a blocked provider can settle past work and start none', async t => {
  const fixture = await startFixture(t);
  const {admin, coordinator, departmentA, provider} = fixture;
  const pastWork = await createPastWork(fixture);
  const [worked, open] = await requestServices(admin, departmentA, {
    date: '2026-11-12',
    repeat: {weekdays: [4, 5], until: '2026-11-13'},
  });
  await claimService(provider, worked);
  await fixture.setClock(worked.endsAt);
  await coordinator.post(buildContactPath(provider, 'block'));
  const hours = {
    serviceId: worked.id,
    actualStart: worked.startsAt,
    actualEnd: worked.endsAt,
    breakMinutes: 0,
  };

  await assertCalls(t, provider, {
    refusedCalls: [
      ['GET', '/services'],
      ['GET', '/services?status=open'],
      ['GET', `/services/${open.id}/other-positions`],
      ['POST', `/services/${open.id}/claim`, open],
      ['POST', `/services/${open.id}/accept`, open],
    ],
    allowedCalls: [
      ...listSharedCalls(provider, pastWork),
      ['GET', '/schedule'],
      ['POST', '/timesheets', hours],
    ],
  });
  assertError(
    await provider.send('GET', `/services/${open.id}`),
    404,
    'not_found',
  );
  assertError(
    await coordinator.send('POST', `/services/${open.id}/offer`, {
      version: open.version,
      providerId: provider.id,
    }),
    422,
    'provider_inactive',
  );
  const candidates = await admin.get(`/services/${open.id}/candidates`);
  assert.deepEqual(candidates.items, []);
  await admin.post(`/timesheets/${pastWork.timesheet.id}/approve`);
  assert.equal((await coordinator.post('/invoice-runs')).issuedCount, 1);
});

for (const [accountKey, contactKey] of [
  ['client', 'client'],
  ['admin', 'institution'],
  ['planner', 'institution'],
]) {
  test(`a blocked ${accountKey} can settle past work and request none`, async t => {
    const fixture = await startFixture(t);
    const {coordinator, [accountKey]: account, [contactKey]: contact} = fixture;
    const unit =
      contactKey === 'client'
        ? {level: 'home', id: contact.id}
        : fixture.departmentA;
    const pastWork = await createPastWork(fixture, {requester: account, unit});
    const {service, timesheet} = pastWork;
    await coordinator.post(buildContactPath(contact, 'block'));

    await assertCalls(t, account, {
      refusedCalls: [
        ['POST', '/services'],
        ['POST', '/services/preview'],
        ['GET', '/services?status=open'],
        ['GET', `/services/${service.id}/candidates`],
        ['POST', `/services/${service.id}/offer`],
        ...(accountKey === 'admin'
          ? [['POST', '/invitations', {role: 'planner'}]]
          : []),
      ],
      allowedCalls: [
        ...listSharedCalls(account, pastWork),
        ['GET', '/services'],
        ['GET', '/requests'],
        ['GET', `/requests/${service.requestId}`],
        [
          'GET',
          `/planning/summary?unitId=${unit.id}&from=2026-11-09&to=2026-11-15`,
        ],
        ['POST', `/timesheets/${timesheet.id}/approve`],
      ],
    });
    await assert.rejects(
      requestServices(coordinator, unit, {date: '2026-11-20'}),
      /status=422.*blocked/,
    );
    assert.equal((await coordinator.post('/invoice-runs')).issuedCount, 1);
  });
}

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createClient,
  createInstitution,
  createProvider,
} from '../../../dev/builders.js';
import {createApprovedTimesheet, startFixture} from '../../support/fixture.js';
import {listInvoices, listInvoiceTotals} from '../../support/invoices.js';

async function listRunReasons({coordinator}) {
  return (await coordinator.post('/invoice-runs')).skipped.flatMap(
    draft => draft.reasons,
  );
}

async function countHoldNotifications(account) {
  const {items} = await account.get('/notifications');
  return items.filter(({title}) => title === 'An invoice is on hold').length;
}

test('a run holds the draft of an incomplete issuer and reminds them weekly', async t => {
  const fixture = await startFixture(t);
  const {coordinator} = fixture;
  const provider = await createProvider(coordinator, {
    profile: {iban: '', vatLiable: true},
  });
  await createApprovedTimesheet(fixture, {date: '2026-11-10', provider});
  await createApprovedTimesheet(fixture, {date: '2026-11-10'});
  const expectedReason = 'Missing for Visser Nursing: IBAN and VAT number.';

  const preview = await coordinator.get('/invoice-runs/preview');
  assert.deepEqual(
    [
      preview.readyCount,
      preview.heldCount,
      preview.heldAmount,
      preview.holds[0].reason,
    ],
    [1, 1, '320.00', expectedReason],
  );
  const {issuedCount, skipped} = await coordinator.post('/invoice-runs');
  assert.deepEqual(
    [issuedCount, skipped[0].issuerId, skipped[0].recipientId],
    [1, provider.id, fixture.institution.id],
  );
  assert.deepEqual(await listRunReasons(fixture), [expectedReason]);
  assert.equal(await countHoldNotifications(provider), 1);

  await fixture.setClock('2026-11-17T04:00');
  await fixture.runJobs();
  await fixture.runJobs();
  assert.equal(await countHoldNotifications(provider), 2);

  await provider.patch('/me', {
    providerProfile: {iban: 'NL91ABNA0417164300', vatLiable: false},
  });
  assert.deepEqual(await listRunReasons(fixture), []);
  assert.deepEqual(await listInvoiceTotals(provider), ['320.00']);
});

test('an unverified institution holds its drafts, also once blocked, unless includeIncomplete is set', async t => {
  const fixture = await startFixture(t);
  const {coordinator} = fixture;
  const {admin, institution} = await createInstitution(coordinator, {
    name: 'Birchwood',
    isApproved: false,
  });
  await createApprovedTimesheet(fixture, {
    date: '2026-11-10',
    requester: admin,
    unit: institution,
  });
  await fixture.setClock('2026-11-17T04:00');
  await fixture.runJobs();
  assert.equal(await countHoldNotifications(coordinator), 1);

  await coordinator.post(`/crm/contacts/${institution.id}/block`);
  assert.deepEqual(await listRunReasons(fixture), [
    'Birchwood is not yet verified.',
  ]);
  assert.deepEqual(
    await coordinator.post('/invoice-runs', {includeIncomplete: true}),
    {issuedCount: 1, skipped: []},
  );
});

test('a client without a printable name is asked for a billing name', async t => {
  const fixture = await startFixture(t);
  const requester = await createClient(fixture.coordinator, {name: '王芳'});
  await createApprovedTimesheet(fixture, {
    date: '2026-11-10',
    requester,
    unit: null,
  });

  assert.deepEqual(await listRunReasons(fixture), [
    'Missing for Private client: billing name.',
  ]);
  assert.equal(await countHoldNotifications(requester), 1);
});

test('an incomplete agency holds only its fee invoice', async t => {
  const fixture = await startFixture(t);
  await fixture.coordinator.patch('/agency', {feePerHour: '2.00', vatNo: ''});
  await createApprovedTimesheet(fixture, {date: '2026-11-10'});

  assert.deepEqual(await listRunReasons(fixture), [
    'Missing for Northgate Mediation: VAT number.',
  ]);
  assert.deepEqual(
    (await listInvoices(fixture.admin)).map(({type}) => type),
    ['provider_to_client'],
  );
});

import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createCoordinator,
  createInstitution,
  createMember,
  createProvider,
  registerAccount,
} from '../../../dev/builders.js';
import {createContext} from '../../../server/core/context.js';
import {insertInvitation} from '../../../server/modules/accounts/invitations.js';
import {createAgency} from '../../../server/modules/agency/createAgency.js';
import {assertError} from '../../support/assertions.js';
import {createApprovedTimesheet, startFixture} from '../../support/fixture.js';
import {
  createIssuedInvoice,
  listInvoices,
  listInvoiceTotals,
} from '../../support/invoices.js';

test('a planner reads only their lines, in drafts, lists, totals and the detail', async t => {
  const fixture = await startFixture(t);
  const {planner, locationA, locationB} = fixture;
  const hiddenTimesheet = await createApprovedTimesheet(fixture, {
    date: '2026-11-10',
    unit: fixture.departmentB,
  });
  assert.deepEqual(await listInvoices(planner, 'status=draft'), []);
  await createApprovedTimesheet(fixture, {date: '2026-11-11'});

  const assertPartialView = async (query, summaryKey) => {
    const [item] = await listInvoices(planner, query);
    const detail = await planner.get(`/invoices/${item.id}`);
    const summary = await planner.get('/invoices/summary');
    assert.deepEqual(
      [
        item.total,
        detail.total,
        summary[summaryKey].amount,
        detail.lines.length,
        detail.pdfKey,
      ],
      ['320.00', '320.00', '320.00', 1, null],
    );
    assert.doesNotMatch(
      JSON.stringify([item, detail, summary]),
      /640\.00|Hospice/,
    );
  };
  await assertPartialView('status=draft', 'unbilled');
  await fixture.coordinator.post('/invoice-runs');
  await assertPartialView('search=visser', 'outstanding');
  assertError(
    await planner.send('GET', `/timesheets/${hiddenTimesheet.id}`),
    404,
    'not_found',
  );

  await fixture.admin.put(`/planners/${planner.id}/scopes`, {
    scopes: [locationA, locationB].map(({id}) => ({
      locationId: id,
      departmentId: null,
    })),
  });
  assert.deepEqual(
    await listInvoices(planner),
    await listInvoices(fixture.admin),
  );
});

test('invoices and drafts are invisible outside their parties, scope and agency', async t => {
  const fixture = await startFixture(t);
  const {coordinator} = fixture;
  const invoice = await createIssuedInvoice(fixture, {date: '2026-11-10'});
  await createApprovedTimesheet(fixture, {date: '2026-11-11'});
  const [draft] = await listInvoices(coordinator, 'status=draft');
  const context = createContext(fixture.server.dependencies);
  const {code} = insertInvitation(context, {
    agencyId: createAgency(context, {name: 'Other'}),
    role: 'agency',
  });
  const accounts = [
    fixture.client,
    await createProvider(coordinator, {isApproved: false}),
    await createMember(fixture.admin, {scopes: []}),
    await createMember(fixture.admin, {
      scopes: [{locationId: fixture.locationB.id}],
    }),
    (await createInstitution(coordinator, {name: 'Birchwood'})).admin,
    await createCoordinator(fixture.anonymous, {invitationCode: code}),
  ];

  for (const account of accounts) {
    for (const query of ['', 'status=draft', `search=${invoice.number}`]) {
      assert.deepEqual(await listInvoices(account, query), []);
    }
    for (const id of [invoice.id, draft.id, 'draft_x']) {
      assertError(
        await account.send('GET', `/invoices/${id}`),
        404,
        'not_found',
      );
    }
    assert.doesNotMatch(
      JSON.stringify(await account.get('/invoices/summary')),
      /320/,
    );
  }
  const sendCredit = account =>
    account.send('POST', `/invoices/${invoice.id}/credit`, {
      reason: 'Wrong rate',
    });
  assertError(await sendCredit(accounts.at(-1)), 404, 'not_found');
  assertError(await sendCredit(fixture.provider), 403, 'forbidden');
  assertError(
    await fixture.admin.send('POST', '/invoice-runs'),
    403,
    'forbidden',
  );
  assert.equal(
    (
      await accounts.at(-1).post('/invoice-runs', {
        agencyId: (await coordinator.get('/agency')).id,
      })
    ).issuedCount,
    0,
  );
  const uninvited = await registerAccount(fixture.anonymous, {role: 'agency'});
  assertError(
    await uninvited.send('GET', '/invoices'),
    403,
    'membership_required',
  );
});

test('a draft does not tell a provider who the client is', async t => {
  const fixture = await startFixture(t);
  const {client, provider} = fixture;
  await createApprovedTimesheet(fixture, {
    date: '2026-11-10',
    requester: client,
    unit: null,
  });
  const [{id}] = await listInvoices(provider, 'status=draft');
  const query = `status=draft&search=${client.name}`;

  assert.deepEqual((await provider.get(`/invoices/${id}`)).recipient, {
    name: 'Private client',
  });
  assert.deepEqual(await listInvoiceTotals(provider, query), []);
  assert.deepEqual(await listInvoiceTotals(fixture.coordinator, query), [
    '320.00',
  ]);
});

test('search ignores case and accents, and reads operators as text', async t => {
  const fixture = await startFixture(t);
  const provider = await createProvider(fixture.coordinator, {
    profile: {businessName: 'Zoë Łąka "Zorg"'},
  });
  await createIssuedInvoice(fixture, {date: '2026-11-10'});
  await createIssuedInvoice(fixture, {
    date: '2026-11-11',
    provider,
    rate: '50',
  });
  const expectedTotalsBySearch = {
    ZOE: ['400.00'],
    zo: ['400.00'],
    'brook laka': ['400.00'],
    '"zorg': ['400.00'],
    'cs0001-00001': ['320.00'],
    álder: ['400.00', '320.00'],
    '%': [],
    'zoe OR visser*': [],
    '😀': [],
  };

  for (const [search, expectedTotals] of Object.entries(
    expectedTotalsBySearch,
  )) {
    assert.deepEqual(
      await listInvoiceTotals(fixture.admin, new URLSearchParams({search})),
      expectedTotals,
      search,
    );
  }
});

test('search for a very frequent term gives the same result', async t => {
  const fixture = await startFixture(t);
  await createIssuedInvoice(
    fixture,
    {date: '2026-11-10', rate: '45'},
    {date: '2026-11-11', requester: fixture.client, unit: null},
  );
  fixture.database
    .exec(`WITH RECURSIVE counter (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counter LIMIT 2000)
    INSERT INTO invoice_search SELECT id, search_text FROM counter, invoices`);

  assert.deepEqual(
    await listInvoiceTotals(fixture.provider, 'search=alderbrook'),
    ['360.00'],
  );
});

test('the list pages newest first across states, and filters by issue date', async t => {
  const fixture = await startFixture(t);
  const {coordinator} = fixture;
  await createIssuedInvoice(fixture, {date: '2026-11-10', rate: '10'});
  const {id} = await createIssuedInvoice(fixture, {
    date: '2026-11-11',
    rate: '20',
  });
  await createIssuedInvoice(fixture, {date: '2026-11-12', rate: '30'});
  await coordinator.put(`/invoices/${id}/payment`, {paidOn: '2026-11-12'});

  const {items, nextCursor} = await coordinator.get('/invoices?limit=2');
  assert.deepEqual(
    items.map(({total}) => total),
    ['240.00', '160.00'],
  );
  assert.deepEqual(
    await listInvoiceTotals(coordinator, `cursor=${nextCursor}`),
    ['80.00'],
  );
  assert.deepEqual(
    await listInvoiceTotals(coordinator, 'from=2026-11-11&to=2026-11-11'),
    ['160.00'],
  );
  for (const query of [
    'from=soon',
    'status=lost',
    'limit=0',
    `status=draft&cursor=${nextCursor}`,
  ]) {
    assertError(
      await coordinator.send('GET', `/invoices?${query}`),
      422,
      'validation_failed',
    );
  }
});

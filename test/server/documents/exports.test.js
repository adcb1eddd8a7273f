import assert from 'node:assert/strict';
import {buffer} from 'node:stream/consumers';
import {test} from 'node:test';
import {setImmediate} from 'node:timers/promises';
import {parse} from 'csv-parse/sync';
import {createDepartment} from '../../../dev/builders.js';
import {createContext} from '../../../server/core/context.js';
import {createZipStream} from '../../../server/modules/documents/createZipStream.js';
import {findInvoice} from '../../../server/modules/invoices/queries.js';
import {assertFieldError} from '../../support/assertions.js';
import {
  downloadPdf,
  issueInvoices,
  issueWeeklyInvoices,
  readZipEntries,
} from '../../support/documents.js';
import {startFixture} from '../../support/fixture.js';
import {waitUntil} from '../../support/waitUntil.js';

const parseCsv = content => parse(content, {bom: true, columns: true});

async function downloadRecords(account, query = '') {
  return parseCsv(await account.get(`/invoice-exports?format=csv${query}`));
}

async function downloadEntries(account) {
  return readZipEntries(await account.get('/invoice-exports?format=zip'));
}

test('a CSV has a byte-order mark and one record per line, and negative amounts stay numbers', async context => {
  const fixture = await startFixture(context);
  const {admin, coordinator} = fixture;
  await admin.patch(`/locations/${fixture.locationA.id}`, {
    costCenterCode: '4120',
  });
  const [invoice] = await issueWeeklyInvoices(fixture, 1);
  const credit = await coordinator.post(`/invoices/${invoice.id}/credit`, {
    reason: 'Wrong hours',
  });

  const {headers, body} = await admin.send(
    'GET',
    '/invoice-exports?format=csv',
  );

  const expectedRecord = {
    invoiceNumber: invoice.number,
    issueDate: '2026-11-10',
    dueDate: '2026-12-10',
    issuer: 'Visser Nursing',
    recipient: 'Alderbrook Care',
    date: '2026-11-10',
    unit: 'Lindenhof › Dementia care',
    costCenterCode: '4120',
    description: 'Nurse, 07:00–15:00',
    hours: '8.00',
    rate: '40.00',
    amount: '320.00',
    vatRate: '',
    paidOn: '',
    creditedInvoiceNumber: '',
  };
  assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
  assert.equal(body.toString('hex', 0, 3), 'efbbbf');
  assert.deepEqual(parseCsv(body), [
    {
      ...expectedRecord,
      invoiceNumber: credit.number,
      hours: '-8.00',
      amount: '-320.00',
      creditedInvoiceNumber: invoice.number,
    },
    expectedRecord,
  ]);
});

test('formulas, markup, separators and quotes in names stay text in a CSV', async context => {
  const fixture = await startFixture(context);
  const {admin, locationA} = fixture;
  await admin.patch(`/locations/${locationA.id}`, {name: '=1+1'});
  const unit = await createDepartment(admin, locationA, {
    name: '<b>A</b>, Zorg; "Één"',
    costCenterCode: '-1+2',
  });
  await issueInvoices(fixture, [{unit, date: '2026-11-10'}]);

  const [record] = await downloadRecords(admin);

  assert.equal(record.unit, `'=1+1 › ${unit.name}`);
  assert.equal(record.costCenterCode, "'-1+2");
});

test('an export has only the lines and PDFs that the user reads', async context => {
  const fixture = await startFixture(context);
  const {planner, locationB} = fixture;
  const [ownInvoice] = await issueWeeklyInvoices(fixture, 1);
  const [mixedInvoice] = await issueInvoices(fixture, [
    {date: '2026-11-16', unit: locationB},
    {date: '2026-11-17'},
  ]);
  await issueInvoices(fixture, [{date: '2026-11-18', unit: locationB}]);

  const entries = await downloadEntries(planner);
  const records = await downloadRecords(planner);

  assert.deepEqual(Object.keys(entries), [
    'invoices.csv',
    `${ownInvoice.number}.pdf`,
  ]);
  assert.deepEqual(parseCsv(entries['invoices.csv']), records);
  assert.deepEqual(
    records.map(({invoiceNumber, unit, amount}) => [
      invoiceNumber,
      unit,
      amount,
    ]),
    [mixedInvoice, ownInvoice].map(({number}) => [
      number,
      'Lindenhof › Dementia care',
      '320.00',
    ]),
  );
  assert.deepEqual(await downloadRecords(fixture.client), []);
  assert.deepEqual(Object.keys(await downloadEntries(fixture.client)), [
    'invoices.csv',
  ]);
});

test('from and to include their issue dates, and invalid parameters are refused', async context => {
  const fixture = await startFixture(context);
  const {provider} = fixture;
  for (const date of ['2026-11-10', '2026-11-11', '2026-11-12']) {
    await issueInvoices(fixture, [{date}]);
  }
  const requestExport = query =>
    provider.send('GET', `/invoice-exports?${query}`);

  const records = await downloadRecords(
    provider,
    '&from=2026-11-11&to=2026-11-11',
  );

  assert.deepEqual(
    records.map(record => record.issueDate),
    ['2026-11-11'],
  );
  assertFieldError(await requestExport('format=xls'), 'format', /CSV or ZIP/);
  assertFieldError(
    await requestExport('format=csv&from=2026-02-30'),
    'from',
    /date that exists/,
  );
  assertFieldError(
    await requestExport('format=zip&from=2026-11-12&to=2026-11-11'),
    'to',
    /on or after/,
  );
});

test('a ZIP that spans several pages has every PDF once', async context => {
  const fixture = await startFixture(context);
  const invoices = await issueWeeklyInvoices(fixture, 30);

  const {'invoices.csv': csv, ...pdfs} = await downloadEntries(fixture.admin);

  assert.deepEqual(
    parseCsv(csv).map(record => record.invoiceNumber),
    invoices.map(invoice => invoice.number),
  );
  assert.equal(Object.keys(pdfs).length, 30);
  for (const invoice of invoices) {
    assert.deepEqual(
      pdfs[`${invoice.number}.pdf`],
      await downloadPdf(fixture.admin, invoice),
    );
  }
});

test('a ZIP stream stops reading while its consumer pauses, and leaves the database writable', async context => {
  const fixture = await startFixture(context);
  const [{id}] = await issueWeeklyInvoices(fixture, 1);
  const serverContext = createContext(fixture.server.dependencies);
  let readCount;
  const stream = createZipStream(serverContext, {
    *[Symbol.iterator]() {
      for (readCount = 0; readCount < 200; readCount += 1) {
        yield {...findInvoice(serverContext, id), number: readCount};
      }
    },
  });

  await waitUntil(() => stream.writableNeedDrain);
  await issueInvoices(fixture, [{date: '2026-11-11'}]);

  assert.ok(readCount < 20, `readCount=${readCount}`);
  assert.equal(
    Object.keys(await readZipEntries(await buffer(stream))).length,
    201,
  );
});

test('a ZIP download fails instead of omitting a PDF that cannot be rendered', async context => {
  const fixture = await startFixture(context);
  await issueWeeklyInvoices(fixture, 1);
  context.mock.method(fixture.server.dependencies.pdfPool, 'run', async () => {
    await setImmediate();
    throw new Error('Worker exited');
  });

  await assert.rejects(
    fixture.admin.get('/invoice-exports?format=zip'),
    /terminated/,
  );
});

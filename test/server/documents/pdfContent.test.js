import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createProvider} from '../../../dev/builders.js';
import {listDates} from '../../../domain/dates.js';
import {findUnprintableCharacter} from '../../../domain/text.js';
import {FONTS} from '../../../server/modules/documents/pdf/fonts.js';
import {
  downloadPdf,
  extractPageTexts,
  issueInvoices,
  scanQrCode,
} from '../../support/documents.js';
import {startFixture} from '../../support/fixture.js';

function assertIncludes(text, expectedParts) {
  assert.deepEqual(
    expectedParts.filter(part => !text.includes(part)),
    [],
    `text=${text}`,
  );
}

async function readPdf({coordinator}, invoice) {
  const pdf = await downloadPdf(coordinator, invoice);
  const pages = await extractPageTexts(pdf);
  return {pdf, pages, text: pages.join(' ')};
}

test('a PDF shows the parties, dates, grouped lines, VAT and a payment code, and no service notes', async context => {
  const fixture = await startFixture(context);
  const {admin, coordinator, departmentA, locationB} = fixture;
  await admin.patch(`/departments/${departmentA.id}`, {costCenterCode: '4120'});
  const provider = await createProvider(coordinator, {
    profile: {vatLiable: true, vatNo: 'NL123456789B01'},
  });
  const service = {
    provider,
    end: '14:30',
    rate: '41.00',
    notes: 'Confidential',
  };
  const [invoice] = await issueInvoices(fixture, [
    {...service, date: '2026-11-10'},
    {...service, date: '2026-11-11', unit: locationB},
    {...service, date: '2026-11-12'},
  ]);

  const {pdf, text} = await readPdf(fixture, invoice);

  assertIncludes(text, [
    `Invoice ${invoice.number}`,
    'From Visser Nursing Molenpad 7 3701 AB Zeist Chamber of Commerce no. 65432109 VAT no. NL123456789B01',
    'To Alderbrook Care Singel 10 3511 GA Utrecht',
    'Issue date Due date Period 12 Nov 2026 12 Dec 2026 9–15 Nov 2026 (week 46)',
    'Lindenhof › Dementia care Cost centre 4120 Tue 10 Nov 2026 Nurse, 07:00–14:30 7.50 €41.00 €307.50 Thu 12 Nov 2026',
    'Subtotal 15.00 €615.00 Parkzicht, general Wed 11 Nov 2026',
    'Total excluding VAT €922.50 VAT 21% €193.73 Total €1,116.23',
    'IBAN NL91 ABNA 0417 1643 00',
    'Issued by Northgate Mediation on behalf of Visser Nursing',
    'Page 1 of 1',
  ]);
  assert.doesNotMatch(text, /Confidential|Exempt/);
  assert.equal(
    await scanQrCode(pdf),
    `BCD\n002\n1\nSCT\n\nVisser Nursing\nNL91ABNA0417164300\nEUR1116.23\n\n\n${invoice.number}`,
  );
});

test('Polish, Turkish and Cyrillic letters and markup are extracted unchanged', async context => {
  const fixture = await startFixture(context);
  const businessName = 'Zorg Łąka Işık Дом';
  const name = '=1+1 <b>A</b> Zorg; "Één" (office) \\';
  await fixture.admin.patch(`/departments/${fixture.departmentA.id}`, {name});
  const provider = await createProvider(fixture.coordinator, {
    profile: {businessName},
  });
  const [invoice] = await issueInvoices(fixture, [
    {provider, date: '2026-11-10'},
  ]);

  const {pdf, text} = await readPdf(fixture, invoice);

  assertIncludes(text, [
    `From ${businessName}`,
    `on behalf of ${businessName}`,
    name,
    'Exempt from VAT',
  ]);
  assert.equal((await scanQrCode(pdf)).split('\n')[5], businessName);
});

test('56 lines appear once each, with a table header and a number on every page', async context => {
  const fixture = await startFixture(context);
  const services = listDates('2026-11-16', '2026-11-22').flatMap(date =>
    Array.from({length: 8}, (_, index) => ({
      date,
      start: `${10 + index}:00`,
      end: `${10 + index}:45`,
      rate: '41.00',
    })),
  );
  const [invoice] = await issueInvoices(fixture, services);

  const {pdf, pages, text} = await readPdf(fixture, invoice);

  assert.deepEqual(
    text.match(/\d+ Nov 2026 Nurse, \S+ 0\.75 €41\.00 €30\.75/g),
    services.map(
      ({date, start, end}) =>
        `${date.slice(8)} Nov 2026 Nurse, ${start}–${end} 0.75 €41.00 €30.75`,
    ),
  );
  assert.ok(pages.length > 1);
  pages.forEach((page, index) =>
    assertIncludes(page, [
      'Date Description Hours Rate Amount',
      `Page ${index + 1} of ${pages.length}`,
    ]),
  );
  assertIncludes(pages.at(-1), ['(continued)', 'Total €1,722.00']);
  assert.match(await scanQrCode(pdf, pages.length), /\nEUR1722\.00\n/);
});

test('a credit invoice names its original and reason and has no payment code, and a reissue names what it replaces', async context => {
  const fixture = await startFixture(context);
  const {coordinator} = fixture;
  const [original] = await issueInvoices(fixture, [{date: '2026-11-10'}]);
  const credit = await coordinator.post(`/invoices/${original.id}/credit`, {
    reason: `Wrong\nhours 時 ${'W'.repeat(3900)} end`,
  });
  const replacement = await coordinator.post(
    `/invoices/${original.id}/reissue`,
    {lines: []},
  );

  const {pdf, pages, text} = await readPdf(fixture, credit);

  assertIncludes(text, [
    `Credit invoice ${credit.number}`,
    `Credits invoice ${original.number} in full. Reason: Wrong hours \ufffd`,
    'W end',
    '−8.00 €40.00 −€320.00',
    'Total −€320.00 No payment is due',
  ]);
  assert.equal(await scanQrCode(pdf, pages.length), undefined);
  assertIncludes((await readPdf(fixture, replacement)).text, [
    `Replaces invoice ${original.number}`,
  ]);
});

test('home care is addressed to the client, and its fee is invoiced in the name of the agency', async context => {
  const fixture = await startFixture(context);
  await fixture.coordinator.patch('/agency', {feePerHour: '2.50'});
  const invoices = await issueInvoices(fixture, [
    {requester: fixture.client, unit: null, date: '2026-11-10'},
  ]);
  const readText = async type =>
    (
      await readPdf(
        fixture,
        invoices.find(invoice => invoice.type === type),
      )
    ).text;

  const feeText = await readText('agency_to_client');

  assertIncludes(await readText('provider_to_client'), [
    'To Willem Bakker Kerkstraat 18 3991 KL Houten',
    'Home care',
  ]);
  assertIncludes(feeText, [
    'From Northgate Mediation',
    'VAT 21% €4.20 Total €24.20',
    'NL02 ABNA 0123 4567 89',
  ]);
  assert.doesNotMatch(feeText, /on behalf of/);
});

test('an invoice issued without an IBAN has no payment code', async context => {
  const fixture = await startFixture(context);
  const provider = await createProvider(fixture.coordinator, {
    profile: {iban: '', address: '', chamberOfCommerceNo: ''},
  });
  const [invoice] = await issueInvoices(
    fixture,
    [{provider, date: '2026-11-10'}],
    {includeIncomplete: true},
  );

  const {pdf, text} = await readPdf(fixture, invoice);

  assertIncludes(text, ['Please pay €320.00']);
  assert.doesNotMatch(text, /IBAN|Chamber|scan|null|undefined/);
  assert.equal(await scanQrCode(pdf), undefined);
});

test('200-character names are printed in full, and cut to 70 characters in the payment code', async context => {
  const fixture = await startFixture(context);
  const businessName = 'Ж'.repeat(200);
  const name = 'W'.repeat(200);
  await fixture.admin.patch(`/departments/${fixture.departmentA.id}`, {name});
  const provider = await createProvider(fixture.coordinator, {
    profile: {businessName},
  });
  const [invoice] = await issueInvoices(fixture, [
    {provider, date: '2026-11-10'},
  ]);

  const {pdf, pages, text} = await readPdf(fixture, invoice);

  assertIncludes(text.replaceAll(' ', ''), [`From${businessName}`, name]);
  assert.equal(
    (await scanQrCode(pdf, pages.length)).split('\n')[5],
    'Ж'.repeat(70),
  );
});

test('both fonts have a glyph for every printable character', () => {
  const printableCodePoints = Array.from(
    {length: 0x110000},
    (_, codePoint) => codePoint,
  ).filter(
    codePoint => !findUnprintableCharacter(String.fromCodePoint(codePoint)),
  );
  assert.ok(printableCodePoints.length > 1000);
  for (const font of Object.values(FONTS)) {
    assert.deepEqual(
      printableCodePoints
        .filter(codePoint => !font.hasGlyphForCodePoint(codePoint))
        .map(codePoint => codePoint.toString(16)),
      [],
    );
  }
});

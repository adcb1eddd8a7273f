import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertFieldError} from '../../support/assertions.js';
import {startFixture} from '../../support/fixture.js';
import {buildServiceRequest, sendRequest} from '../../support/requests.js';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

/** Returns a function that sends its argument as `field`, a name or a dotted path, together with `otherFields`. */
function createFieldSender(account, route, field, otherFields) {
  return value =>
    account.send(...route.split(' '), {
      ...otherFields,
      ...field.split('.').reduceRight((child, key) => ({[key]: child}), value),
    });
}

/** Asserts for each `[account, route, field, otherFields]` that it takes `validValue` and refuses `invalidValue`. */
async function assertFieldLimit(
  rows,
  validValue,
  invalidValue,
  expectedPattern,
) {
  for (const [account, route, field, otherFields] of rows) {
    const sendValue = createFieldSender(account, route, field, otherFields);
    assertFieldError(await sendValue(invalidValue), field, expectedPattern);
    const {status} = await sendValue(validValue);
    assert.ok(status < 300, `${route}: field=${field}, status=${status}`);
  }
}

function listPrintedFields(fixture) {
  const {coordinator, admin, provider, client} = fixture;
  const {institution, locationA, departmentA} = fixture;
  // prettier-ignore
  return [
    [coordinator, 'PATCH /agency', '', 'name address postalCode city chamberOfCommerceNo vatNo vatExemptionText'],
    [provider, 'PATCH /me', 'providerProfile.', 'businessName address postalCode city chamberOfCommerceNo vatNo'],
    [client, 'PATCH /me', 'clientProfile.', 'billingName homeAddress postalCode city'],
    [admin, `PATCH /institutions/${institution.id}`, '', 'name billingAddress postalCode city costCenterCode'],
    [coordinator, `PATCH /crm/contacts/${institution.id}`, '', 'name billingAddress city'],
    [admin, `PATCH /locations/${locationA.id}`, '', 'name costCenterCode'],
    [admin, `PATCH /departments/${departmentA.id}`, '', 'name costCenterCode'],
  ].flatMap(([account, route, prefix, names]) =>
    names.split(' ').map(name => [account, route, prefix + name]),
  );
}

test('a printed field takes 200 characters and refuses 201', async t => {
  const rows = listPrintedFields(await startFixture(t));
  await assertFieldLimit(rows, 'É'.repeat(200), 'É'.repeat(201), /200/);
});

test('a printed field takes Latin, Greek and Cyrillic, and names any other character', async t => {
  const rows = listPrintedFields(await startFixture(t));
  await assertFieldLimit(rows, 'Łąka Σπίτι Дом', 'Care 家', /“家”/);
});

test('a person’s name takes 200 characters of any script and refuses 201', async t => {
  const {coordinator, provider} = await startFixture(t);
  const rows = [
    [provider, 'PATCH /me', 'name'],
    [coordinator, 'POST /crm/contacts', 'name', {type: 'client'}],
  ];
  await assertFieldLimit(rows, '𠮷'.repeat(200), '𠮷'.repeat(201), /200/);
});

test('a note or reason takes 4,000 characters of any script and refuses 4,001', async t => {
  const {admin, departmentA} = await startFixture(t);
  const {requestId} = (await sendRequest(admin, departmentA)).body;
  const rows = [
    [admin, 'POST /services', 'notes', buildServiceRequest(departmentA)],
    [admin, `PATCH /requests/${requestId}`, 'notes'],
    [admin, `POST /requests/${requestId}/cancel`, 'reason'],
    [admin, `PATCH /departments/${departmentA.id}`, 'arrivalInstructions'],
  ];
  await assertFieldLimit(rows, '𠮷'.repeat(4000), '𠮷'.repeat(4001), /4,000/);
});

test('every rate field takes 0.01 to 999.99', async t => {
  const {coordinator, admin, provider, departmentA} = await startFixture(t);
  const agencyRate = {level: 'agency', qualification: 'Nurse'};
  const rows = [
    [coordinator, 'PUT /rates', 'rate', agencyRate],
    [admin, 'POST /services', 'rate', buildServiceRequest(departmentA)],
    [provider, 'PATCH /me', 'providerProfile.hourlyRateDefault'],
  ];
  await assertFieldLimit(rows, '0.01', '0.00', /0.01 to 999.99/);
  await assertFieldLimit(rows, '999.99', '1000.00', /0.01 to 999.99/);
});

test('a service can be requested exactly 2 years ahead', async t => {
  const {admin, departmentA} = await startFixture(t);
  const row = [
    admin,
    'POST /services',
    'date',
    buildServiceRequest(departmentA),
  ];
  await assertFieldLimit([row], '2028-11-09', '2028-11-10', /2 years/);
});

test('a request holds 500 services, and a page holds 50 by default and 200 at most', async t => {
  const {admin, departmentA} = await startFixture(t);
  const sendRepeat = until =>
    sendRequest(admin, departmentA, {
      workerCount: 20,
      repeat: {weekdays: EVERY_DAY, until},
    });
  const countItems = async query =>
    (await admin.get(`/services?${query}`)).items.length;

  assertFieldError(await sendRepeat('2026-12-06'), 'repeat.until', /500/);
  assert.equal(await countItems(''), 0);
  assert.equal((await sendRepeat('2026-12-05')).body.services.length, 500);
  assert.equal(await countItems(''), 50);
  assert.equal(await countItems('limit=200'), 200);
});

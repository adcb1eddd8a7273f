import assert from 'node:assert/strict';
import {test} from 'node:test';
import {assertError, assertFieldError} from '../../support/assertions.js';
import {createApprovedTimesheet, startFixture} from '../../support/fixture.js';
import {buildContactPath, listEventTypes} from './support.js';

test('notes are stored once per idempotency key, listed newest first and deleted', async t => {
  const {coordinator, institution} = await startFixture(t);
  const path = buildContactPath(institution, 'notes');
  const listTexts = async () =>
    (await coordinator.get(path)).items.map(note => note.text);
  const headers = {'idempotency-key': 'first'};

  const note = await coordinator.post(path, {text: ' First '}, headers);
  await coordinator.post(path, {text: ' First '}, headers);
  await coordinator.post(path, {text: '<b>第二</b>\nline'});

  assert.deepEqual(await listTexts(), ['<b>第二</b>\nline', 'First']);
  assert.deepEqual((await coordinator.get(path)).items[1], note);
  assert.equal(note.authorId, coordinator.id);
  await coordinator.delete(`${path}/${note.id}`);
  assert.deepEqual(await listTexts(), ['<b>第二</b>\nline']);
});

test('createNote returns 422 for an empty or overlong text', async t => {
  const {coordinator, provider} = await startFixture(t);
  const sendNote = text =>
    coordinator.send('POST', buildContactPath(provider, 'notes'), {text});

  assertFieldError(await sendNote(' \n'), 'text', /Write a note/);
  assertFieldError(await sendNote('a'.repeat(4001)), 'text', /4,000/);
  assert.equal((await sendNote('a'.repeat(4000))).status, 201);
});

test('listContactHistory filters the events of both parties by category', async t => {
  const fixture = await startFixture(t);
  const {client, coordinator, institution, provider} = fixture;
  await createApprovedTimesheet(fixture, {date: '2026-11-10'});
  await coordinator.post('/invoice-runs');

  for (const [contact, query, expectedTypes] of [
    [provider, 'limit=2', ['invoice.issue', 'service.complete']],
    [provider, 'category=services', ['service.claim']],
    [provider, 'category=hours', ['service.complete', 'timesheet.submit']],
    [institution, 'category=services', ['service.claim', 'request.create']],
    [institution, 'category=invoices', ['invoice.issue']],
    [
      institution,
      'category=account&limit=2',
      ['account.invite', 'account.approve'],
    ],
    [client, 'category=services', []],
  ]) {
    assert.deepEqual(
      await listEventTypes(coordinator, contact, query),
      expectedTypes,
    );
  }
  assertError(
    await coordinator.send(
      'GET',
      buildContactPath(client, 'history?category=x'),
    ),
    422,
    'validation_failed',
  );
});

test('the event log refuses every change except erasing a reason', async t => {
  const {database} = await startFixture(t);

  for (const sql of [
    'DELETE FROM events',
    "UPDATE events SET type = 'account.block'",
    "UPDATE events SET details_json = '{}'",
  ]) {
    assert.throws(() => database.exec(sql), /append-only/);
  }
  assert.doesNotThrow(() =>
    database.exec(
      "UPDATE events SET details_json = json_remove(details_json, '$.reason')",
    ),
  );
});

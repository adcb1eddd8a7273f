import assert from 'node:assert/strict';
import {test} from 'node:test';
import {approveHours} from '../../../dev/builders.js';
import {listMailTo} from '../../support/accounts.js';
import {assertError} from '../../support/assertions.js';
import {
  DEFAULT_NOW,
  createSubmittedTimesheet,
  startFixture,
} from '../../support/fixture.js';
import {applyAction, sendAction} from '../../support/serviceActions.js';

/** Submits hours, then sets the clock back to before the start of their service. */
async function startWithClockSetBack(testContext) {
  const fixture = await startFixture(testContext);
  const timesheet = await createSubmittedTimesheet(fixture, {
    date: '2026-11-10',
  });
  await fixture.setClock(DEFAULT_NOW);
  return {...fixture, timesheet};
}

test('after the clock is set back, queued mail is sent', async t => {
  const fixture = await startWithClockSetBack(t);
  const messages = await listMailTo(fixture, fixture.admin, /submitted/);
  assert.equal(messages.length, 1);
});

test('after the clock is set back, no withdrawal or block releases a service with hours', async t => {
  const {coordinator, provider, institution, timesheet} =
    await startWithClockSetBack(t);
  assertError(
    await sendAction(provider, 'withdraw', timesheet.service),
    422,
    'service_started',
  );
  for (const {id} of [provider, institution]) {
    await coordinator.post(`/crm/contacts/${id}/block`);
  }
  assert.equal((await approveHours(coordinator, timesheet)).status, 'approved');
});

test('after the clock is set back, a cancelled service with hours can be restored', async t => {
  const {coordinator, admin, timesheet} = await startWithClockSetBack(t);
  const cancelled = await applyAction(admin, 'cancel', timesheet.service, {
    reason: 'A mistake',
  });
  const {status} = await applyAction(coordinator, 'restore', cancelled);
  assert.equal(status, 'assigned');
});

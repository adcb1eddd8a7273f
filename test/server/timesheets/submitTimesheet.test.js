import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createApprovedTimesheet, startFixture} from '../../support/fixture.js';

test('submitTimesheet computes hours and amount across midnight', async t => {
  const timesheet = await createApprovedTimesheet(await startFixture(t), {
    date: '2026-11-10',
    start: '23:00',
    end: '07:00',
    hours: {
      actualStart: '2026-11-10T22:45',
      actualEnd: '2026-11-11T07:15',
      breakMinutes: 30,
    },
  });

  assert.equal(timesheet.actualEnd, '2026-11-11T07:15:00+01:00');
  assert.equal(timesheet.hours, '8.00');
  assert.equal(timesheet.amount, '320.00');
  assert.equal(timesheet.service.status, 'completed');
});

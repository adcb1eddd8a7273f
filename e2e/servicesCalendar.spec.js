import {readFile} from 'node:fs/promises';
import {claimService, requestServices} from '../dev/builders.js';
import {findButton, findText, openApp} from './support/actions.js';
import {expect, test} from './support/test.js';

test.use({
  timezoneId: 'America/Curacao',
  serverOptions: {now: '2026-07-13T09:00:00+02:00'},
});

async function downloadEvent(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    findButton(page, 'Add to calendar').click(),
  ]);
  const text = await readFile(await download.path(), 'utf8');
  return text.replaceAll('\r\n ', '').split('\r\n');
}

test('a service reads in the agency’s time on a device in another time zone', async ({
  page,
  fixture,
}) => {
  await requestServices(fixture.admin, fixture.departmentA, {
    date: '2026-11-16',
    start: '00:30',
    end: '07:00',
  });
  await openApp(page, fixture, fixture.provider);

  await page.getByRole('button', {name: 'Mon 16 Nov 00:30–07:00'}).click();

  await expect(findText(page, 'Mon 16 Nov · 6.5 hours')).toBeVisible();
  await expect(findText(page, '00:30–07:00')).toBeVisible();
});

test('the calendar file has the instants, the address and a stable id, and no notes', async ({
  page,
  fixture,
}) => {
  const {client, provider} = fixture;
  const [service] = await requestServices(client, null, {
    date: '2026-07-14',
    start: '23:00',
    end: '07:00',
    notes: 'Insulin at midnight',
  });
  await claimService(provider, service);
  await openApp(page, fixture, provider, `/services/${service.id}`);

  const lines = await downloadEvent(page);

  expect(lines).toEqual(
    expect.arrayContaining([
      `UID:${service.id}`,
      'DTSTART:20260714T210000Z',
      'DTEND:20260715T050000Z',
      'LOCATION:Kerkstraat 18\\, 3991 KL Houten',
    ]),
  );
  expect(lines.join()).not.toContain('Insulin');
  expect(lines.join()).not.toContain(client.name);
  expect(await downloadEvent(page)).toContain(`UID:${service.id}`);
});

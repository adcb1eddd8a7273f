import {createMember, requestServices} from '../dev/builders.js';
import {issueWeeklyInvoices} from '../test/support/documents.js';
import {findButton, findField, findText, openApp} from './support/actions.js';
import {DESKTOP_VIEWPORT, NARROW_VIEWPORT} from './support/browser.js';
import {checkScreen} from './support/checkScreen.js';
import {expect, test} from './support/test.js';

test.describe('on a narrow phone', () => {
  test.use({viewport: NARROW_VIEWPORT});

  test('Register is visible without scrolling', async ({
    page,
    emptyFixture,
  }) => {
    await openApp(page, emptyFixture, null);
    await expect(findButton(page, 'Register')).toBeInViewport({ratio: 1});
  });

  test('the first invoice is visible without scrolling, and a 60-character unit name fits on it', async ({
    page,
    fixture,
  }) => {
    const name = 'Verpleeghuisafdeling'.repeat(3);
    await fixture.admin.patch(`/departments/${fixture.departmentA.id}`, {name});
    const [{number}] = await issueWeeklyInvoices(fixture, 1);
    const card = page.getByRole('button', {name: number});
    await openApp(page, fixture, fixture.provider, '/invoices');
    await expect(findButton(page, 'Show chart')).toBeVisible();
    await expect(card).toBeInViewport({ratio: 1});

    await findButton(page, 'Show chart').click();
    await expect(
      page.getByRole('img', {name: '€320.00 invoiced'}),
    ).toBeVisible();
    await checkScreen(page, 'invoices-chart');

    await card.click();
    await expect(findButton(page, 'Open PDF')).toBeEnabled();
    const {x, width} = await findText(page, name).boundingBox();
    expect(x + width).toBeLessThan(NARROW_VIEWPORT.width);
  });
});

test('the grid collapses a location without requests, and Today returns to the current week', async ({
  page,
  fixture,
}) => {
  const findGroup = (name, expanded) =>
    page.getByRole('button', {name: new RegExp(`^${name} `), expanded});
  await requestServices(fixture.admin, fixture.departmentA, {
    date: '2026-11-10',
  });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await openApp(page, fixture, fixture.admin, '/planning');
  await expect(findGroup('Lindenhof', true)).toBeVisible();
  await expect(findGroup('Parkzicht', false)).toBeVisible();

  await findButton(page, 'Next week').click();
  await expect(findGroup('Parkzicht', true)).toBeVisible();
  await findButton(page, 'Today').click();
  await expect(findText(page, '9–15 Nov')).toBeVisible();

  await findButton(page, 'Show month').click();
  await page.getByRole('button', {name: 'Totals for'}).click();
  await checkScreen(page, 'planning-totals-period');
});

test('a sheet asks before it discards typed values, and keeps them otherwise', async ({
  page,
  fixture,
}) => {
  await openApp(page, fixture, fixture.admin, '/organisation');
  await findButton(page, 'Add location').click();
  await findField(page, 'Name').fill('Bosrand');
  await findButton(page, 'Close').click();
  await checkScreen(page, 'discard-changes');
  await findButton(page, 'Keep editing').click();
  await expect(findField(page, 'Name')).toHaveValue('Bosrand');

  await findButton(page, 'Go back').click();
  await findButton(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a planner without scope and the admin of a blocked institution are told whom to ask', async ({
  page,
  fixture,
}) => {
  const {admin, coordinator, institution} = fixture;
  await openApp(page, fixture, await createMember(admin, {scopes: []}));
  await expect(findText(page, 'Ask your institution’s admin')).toBeVisible();
  await checkScreen(page, 'requests-no-scope');

  await coordinator.post(`/crm/contacts/${institution.id}/block`);
  await openApp(page, fixture, admin, '/organisation');
  await expect(findButton(page, 'Call Northgate Mediation')).toBeVisible();
  await checkScreen(page, 'organisation-blocked');
});

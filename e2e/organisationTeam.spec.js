import {registerAccount} from '../dev/builders.js';
import {listUnitNames} from '../test/support/units.js';
import {findButton, findField, findText, openApp} from './support/actions.js';
import {checkScreen} from './support/checkScreen.js';
import {expect, test} from './support/test.js';

test('an admin invites a planner with a scope, changes it and removes them', async ({
  page,
  fixture,
}) => {
  const memberRow = page.getByRole('button', {name: /^Joris Smit/});
  const findOption = name => page.getByRole('checkbox', {name});
  await openApp(page, fixture, fixture.admin, '/organisation?view=team');
  await findButton(page, 'Invite a planner or admin').click();
  await findField(page, 'E-mail address (optional)').fill('joris@example.org');
  await findOption('Hospice').click();
  await checkScreen(page, 'team-invite');
  await findButton(page, 'Create invitation').click();
  const invitationCode = await findText(
    page,
    /^\w{4}-\w{4}-\w{4}$/,
  ).textContent();
  await checkScreen(page, 'team-invitation-code');
  await findButton(page, 'Done').click();
  await expect(findButton(page, 'Revoke joris@example.org')).toBeVisible();
  await checkScreen(page, 'team');

  const planner = await registerAccount(fixture.anonymous, {
    role: 'planner',
    name: 'Joris Smit',
    invitationCode,
  });
  expect(await listUnitNames(planner)).toEqual(['Hospice']);

  await memberRow.click();
  await checkScreen(page, 'team-member');
  await findText(page, 'Locations and departments').click();
  await findOption('Parkzicht').click();
  await expect(findOption('Hospice')).toBeDisabled();
  await checkScreen(page, 'team-scope');
  await findButton(page, 'Save').click();
  await expect
    .poll(() => listUnitNames(planner))
    .toEqual(['Parkzicht', 'Hospice']);

  await memberRow.click();
  await findButton(page, 'Remove from the team').click();
  await checkScreen(page, 'team-remove');
  await findButton(page, 'Remove').click();
  await expect(findText(page, 'Joris Smit is removed.')).toBeVisible();
  await expect(memberRow).toHaveCount(0);
  await openApp(page, fixture, planner);
  await expect(
    findText(page, 'Enter your invitation code').first(),
  ).toBeVisible();
});

test('an admin who leaves the team is back at the invitation code', async ({
  page,
  fixture,
}) => {
  await openApp(page, fixture, fixture.admin, '/profile');
  await page.getByRole('button', {name: /^Organisation/}).click();
  await page.getByRole('tab', {name: 'Team'}).click();
  await findText(page, 'Hanna de Boer (you)').click();
  await findButton(page, 'Leave the team').click();
  await findButton(page, 'Leave').click();

  await expect(page.getByRole('navigation').getByRole('tab')).toHaveCount(2);
  await expect(findText(page, 'Alderbrook Care')).toHaveCount(0);
  await page.getByRole('navigation').getByRole('tab').first().click();
  await expect(
    findText(page, 'Enter your invitation code').first(),
  ).toBeVisible();
});

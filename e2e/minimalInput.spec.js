import {findButton, findField, findText, openTab} from './support/actions.js';
import {fillFields} from './support/fields.js';
import {chooseOption, findSendButton} from './support/requests.js';
import {
  addUnits,
  claimOpenService,
  downloadOnlyInvoice,
  findRow,
  openApprovals,
  registerInstitution,
  submitFirstHours,
} from './support/steps.js';
import {expect, test} from './support/test.js';

async function requestThreeNurses(page, date) {
  await findButton(page, 'New request').click();
  await findField(page, 'Date').fill(date);
  await chooseOption(page, 'Qualification', /^Nurse/);
  await findButton(page, 'More workers').click({clickCount: 2});
  await fillFields(page, {'Hourly rate': '40'});
  await findSendButton(page).click();
  await expect(findSendButton(page)).toBeHidden();
}

test('accounts without a name, a rate or billing details still reach an invoice', async ({
  createUserPage,
  emptyFixture,
}) => {
  test.slow();
  const providerPage = await createUserPage('Care provider', {
    'E-mail address': 'provider@example.org',
  });
  await expect(findText(providerPage, 'Awaiting approval.')).toBeVisible();
  const coordinatorPage = await createUserPage('Agency coordinator', {
    'E-mail address': 'coordinator@example.org',
    'Invitation code': emptyFixture.invitationCode,
  });
  await findRow(coordinatorPage, 'provider@example.org').click();
  await findButton(coordinatorPage, 'Approve').click();
  await expect(
    findText(
      coordinatorPage,
      'Without a qualification they see no open services.',
    ),
  ).toBeInViewport();
  await coordinatorPage.getByRole('checkbox', {name: /^Nurse/}).click();
  await findButton(coordinatorPage.getByRole('dialog'), 'Approve').click();
  await findButton(coordinatorPage, 'Back').click();

  const adminPage = await createUserPage('Institution admin', {
    'E-mail address': 'admin@example.org',
  });
  await registerInstitution(adminPage, 'Meadow Care');
  await findRow(adminPage, 'Add a location').click();
  await addUnits(adminPage, 'Oeverhof', 'Hospice');
  await findButton(adminPage, 'Back').click();
  await requestThreeNurses(adminPage, '2026-11-10');
  await openTab(adminPage, 'Planning');
  await expect(findRow(adminPage, /07:00–15:00.*Open/)).toHaveCount(3);
  await claimOpenService(providerPage, '3 positions');
  await requestThreeNurses(adminPage, '2026-11-11');
  await claimOpenService(providerPage, '3 positions');

  await emptyFixture.setClock('2026-11-12T09:00');
  await providerPage.reload();
  for (const expectedCount of [1, 2]) {
    await submitFirstHours(providerPage, {
      'Actual start': '09:00',
      'Actual end': '17:30',
      'Break in minutes': '30',
    });
    await expect(findText(providerPage, '8.00 hours · €320.00')).toHaveCount(
      expectedCount,
    );
  }
  await openApprovals(adminPage);
  for (const expectedCount of [1, 0]) {
    await findButton(adminPage, 'Approve').first().click();
    await expect(findButton(adminPage, 'Approve')).toHaveCount(expectedCount);
  }

  await openTab(coordinatorPage, 'Invoices');
  await findButton(coordinatorPage, 'Run invoicing').click();
  await findButton(coordinatorPage, 'Issue anyway').click();
  await findButton(coordinatorPage, 'Issue all').click();
  expect(await downloadOnlyInvoice(adminPage, '€640.00')).toEqual(
    await downloadOnlyInvoice(providerPage, '€640.00'),
  );
});

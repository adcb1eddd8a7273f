import {
  createInstitution,
  createLocation,
  createMember,
  requestServices,
} from '../dev/builders.js';
import {findButton, findField, findText, openApp} from './support/actions.js';
import {checkScreen} from './support/checkScreen.js';
import {fillFields} from './support/fields.js';
import {expect, test} from './support/test.js';

const LONG_LOCATION_NAME =
  'Woonzorgcentrum Sint Elisabeth aan de Oude Kromme Rijn Noord';
const LONG_DEPARTMENT_NAME =
  'Psychogeriatrische revalidatieafdeling tweede verdieping west';

const findRow = (page, name) => page.getByRole('button', {name});

/** Grows the fixture's institution to 6 locations and 25 departments. */
async function createLargeTree({admin, institution, locationA}) {
  const locations = [locationA];
  for (const name of [
    LONG_LOCATION_NAME,
    'De Wiekslag',
    'Zonnehoek',
    'Beukenstein',
  ]) {
    locations.push(
      await createLocation(admin, institution, {
        name,
        city: 'Houten',
        costCenterCode: '4100',
      }),
    );
  }
  const names = [
    LONG_DEPARTMENT_NAME,
    'Somatic care',
    'Rehabilitation',
    'Ward 10',
    'Ward 2',
  ];
  for (const {id} of locations) {
    await admin.post('/departments/batch', {
      locationId: id,
      names: names.slice(0, id === locationA.id ? 3 : 5).join('\n'),
    });
  }
  return locations;
}

test('a new admin builds an organisation from the checklist', async ({
  page,
  fixture,
}) => {
  const {admin} = await createInstitution(fixture.coordinator, {
    name: 'Riverside Care',
    isApproved: false,
  });
  await openApp(page, fixture, admin);
  await expect(findText(page, '0 of 4 done')).toBeVisible();
  await checkScreen(page, 'institution-checklist');
  await findRow(page, 'Add a location').click();
  await expect(findText(page, 'No locations yet')).toBeVisible();
  await checkScreen(page, 'organisation-empty');

  await findButton(page, 'Add location').click();
  await fillFields(page, {
    Name: 'Oeverhof 🏥',
    'Street and number': 'Kade 3',
    'Postal code': '3431 ab',
    City: 'Nieuwegein',
    'Cost centre (optional)': '4100',
  });
  await findButton(page, 'Save').click();
  await expect(findText(page, '“🏥” cannot be printed')).toBeVisible();
  await checkScreen(page, 'organisation-new-location');
  await findField(page, 'Name').fill('Oeverhof');
  await findButton(page, 'Save').click();

  await findButton(page, 'Add departments to Oeverhof').click();
  await findField(page, 'Names, one per line').fill(
    'Hospice\n\n• <b>A</b>\nhospice\n',
  );
  await checkScreen(page, 'organisation-new-departments');
  await findButton(page, 'Save').click();
  await expect(findText(page, '2 departments added.')).toBeVisible();
  await expect(findRow(page, '<b>A</b>')).toBeVisible();

  await findRow(page, 'Hospice').click();
  await expect(findText(page, '4100 (inherited)')).toBeVisible();
  await findButton(page, 'Edit details').click();
  await fillFields(page, {
    Name: 'Palliative care',
    'Arrival instructions (optional)': 'Ring at the side door.',
  });
  await checkScreen(page, 'organisation-edit-department');
  await findButton(page, 'Save').click();
  await expect(
    page.getByRole('heading', {name: 'Palliative care'}),
  ).toBeVisible();
  await expect(findText(page, 'Ring at the side door.')).toBeVisible();

  await findButton(page, 'Back').click();
  await expect(findRow(page, 'Palliative care')).toBeVisible();
  await findButton(page, 'Edit institution').click();
  await findField(page, 'Billing address').fill('Postbus 12');
  await findButton(page, 'Save').click();
  await expect(findText(page, 'Postbus 12, 3511 GA Utrecht')).toBeVisible();
  await findButton(page, 'Back').click();
  await expect(findText(page, '2 of 4 done')).toBeVisible();
});

test('an admin assigns a planner to a location, archives it and restores it', async ({
  page,
  fixture,
}) => {
  await requestServices(fixture.admin, fixture.departmentB, {
    date: '2026-11-12',
    workerCount: 3,
  });
  const countPlannerUnits = async () =>
    (await fixture.planner.get('/units')).items.length;
  await openApp(page, fixture, fixture.admin, '/organisation');
  await findRow(page, /^Parkzicht/).click();
  await page.getByRole('switch', {name: 'Eva Mulder'}).click();
  await expect(page.getByRole('switch', {name: 'Eva Mulder'})).toBeChecked();
  expect(await countPlannerUnits()).toBe(4);
  await checkScreen(page, 'unit');

  await findButton(page, 'Archive location').click();
  await expect(
    findText(page, '3 future services will stay planned.'),
  ).toBeVisible();
  await checkScreen(page, 'unit-archive');
  await findButton(page, 'Archive').click();
  await expect(page.getByRole('heading', {name: 'Archived'})).toBeVisible();
  expect(await countPlannerUnits()).toBe(2);
  await checkScreen(page, 'organisation-archived');

  await findButton(page, 'Restore Parkzicht').click();
  await expect(findRow(page, 'Hospice')).toBeVisible();
  expect(await countPlannerUnits()).toBe(4);
});

test('a rate of a location is inherited by its departments until it is removed', async ({
  page,
  fixture,
}) => {
  const selectUnit = async name => {
    await findRow(page, /^Rates of/).click();
    await page.getByRole('radio', {name}).click();
  };
  const nurseRow = findRow(page, /^Nurse/);
  await openApp(page, fixture, fixture.admin, '/organisation');
  await page.getByRole('tab', {name: 'Rates'}).click();
  await selectUnit('Lindenhof');
  await expect(nurseRow).toContainText('From Northgate Mediation');

  await nurseRow.click();
  await findField(page, 'Hourly rate').fill('1.250');
  await findButton(page, 'Save').click();
  await expect(findText(page, 'thousands or decimals')).toBeVisible();
  await findField(page, 'Hourly rate').fill('€ 46,5');
  await findButton(page, 'Save').click();
  await expect(nurseRow).toContainText('Own rate, instead of €40.00');

  await selectUnit('Dementia care');
  await expect(nurseRow).toContainText('From Lindenhof');
  await expect(nurseRow).toContainText('€46.50/h');
  await checkScreen(page, 'organisation-rates');

  await findRow(page, /^Lindenhof Nurse/).click();
  await nurseRow.click();
  await checkScreen(page, 'organisation-rate');
  await findButton(page, 'Remove this rate').click();
  await expect(nurseRow).toContainText('€40.00/h');
});

test('a coordinator searches 6 locations and 25 departments with long names', async ({
  page,
  fixture,
}) => {
  const locations = await createLargeTree(fixture);
  await createMember(fixture.admin, {
    name: 'Annemarie van der Heijden-Oosterhuis',
    email: 'annemarie.vanderheijden-oosterhuis@alderbrook-care.example.org',
    scopes: locations.map(({id}) => ({locationId: id})),
  });
  await openApp(
    page,
    fixture,
    fixture.coordinator,
    `/organisation?institutionId=${fixture.institution.id}`,
  );
  await expect(findText(page, '25 departments')).toBeVisible();
  await checkScreen(page, 'organisation');

  await findField(page, 'Search by name or city').fill('ELÍSABETH psycho');
  await expect(findRow(page, /^Ward/)).toHaveCount(0);
  await checkScreen(page, 'organisation-search');
  await findRow(page, LONG_DEPARTMENT_NAME).click();
  await expect(
    findText(page, `Plans for all of ${LONG_LOCATION_NAME}`),
  ).toBeVisible();
  await checkScreen(page, 'unit-long-name');
  await findButton(page, 'Back').click();

  await page.getByRole('tab', {name: 'Team'}).click();
  await expect(
    findText(page, 'Beukenstein, De Wiekslag and 3 more'),
  ).toBeVisible();
  await checkScreen(page, 'team-long-names');

  await page.getByRole('tab', {name: 'Rates'}).click();
  await findRow(page, /^Rates of/).click();
  await checkScreen(page, 'unit-picker');
  await findField(page, 'Search locations and departments').fill('hospice');
  await expect(page.getByRole('radio')).toContainText('Department · Parkzicht');
  await page.keyboard.press('Enter');
  await expect(findButton(page, 'Rates of: Parkzicht › Hospice')).toBeVisible();
});

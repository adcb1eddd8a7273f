import {
  claimService,
  createInstitution,
  createProvider,
  requestServices,
} from '../dev/builders.js';
import {applyAction} from '../test/support/serviceActions.js';
import {findButton, findField, findText, openApp} from './support/actions.js';
import {checkScreen} from './support/checkScreen.js';
import {startTapCounter} from './support/startTapCounter.js';
import {expect, test} from './support/test.js';

const date = '2026-11-10';
const TAKEN_MESSAGE = 'This service was just taken.';
const ASSIGNED_MESSAGE = 'The service is yours.';

const findCard = (page, name) => page.getByRole('button', {name});

async function countScheduledServices(provider) {
  return (await provider.get('/schedule')).items.length;
}

async function createOpenServices(fixture) {
  const {
    admin,
    client,
    coordinator,
    departmentA,
    departmentB,
    institution,
    provider,
  } = fixture;
  await coordinator.post(`/crm/contacts/${provider.id}/approve`, {
    qualifications: ['Nurse', 'Care assistant'],
  });
  await admin.patch(`/departments/${departmentA.id}`, {
    arrivalInstructions:
      'Use the side entrance and report to the team office on the second floor.',
  });
  await requestServices(admin, departmentB, {
    date: '2026-11-11',
    rate: '44',
    preferredProviderId: provider.id,
  });
  await requestServices(admin, departmentA, {
    date,
    start: '15:00',
    end: '23:00',
    workerCount: 3,
    rate: '46',
    notes:
      'Two groups of eight residents. Medication rounds are at 17:00 and 21:00.',
  });
  await requestServices(client, null, {
    date: '2026-11-12',
    start: '08:00',
    end: '10:00',
  });
  await claimService(
    provider,
    (await requestServices(admin, departmentB, {date: '2026-11-12'}))[0],
  );
  await requestServices(admin, institution, {date: '2026-11-17'});
  const unverified = await createInstitution(coordinator, {
    name: 'Stichting Woonzorgcentrum Het Verscholen Esdoornlaantje Oost',
    isApproved: false,
  });
  await requestServices(unverified.admin, unverified.institution, {
    date: '2026-11-24',
    qualification: 'Care assistant',
    rate: '31',
  });
}

test('a provider claims an open service in two taps', async ({
  page,
  fixture,
}) => {
  await createOpenServices(fixture);
  await openApp(page, fixture, fixture.provider);

  await expect(findText(page, '4 match your qualifications')).toBeVisible();
  await expect(findCard(page, /€/)).toHaveText([
    /Parkzicht › Hospice.*Zeist.*Reply by 18:15/,
    /15:00–23:00.*€46.00\/h.*Lindenhof › Dementia care.*Nurse.*3 positions/,
    /Private client.*Houten 3991.*Overlaps/,
    /Alderbrook Care.*Utrecht, Zeist.*Location follows/,
    /Not yet verified/,
  ]);
  await checkScreen(page, 'open-services');

  const getTapCount = await startTapCounter(page);
  await findCard(page, 'Dementia care').click();
  await expect(
    findText(page, 'Nothing else in your schedule that day'),
  ).toBeVisible();
  await checkScreen(page, 'service-open');
  await findButton(page, 'Claim').click();

  await expect(findText(page, ASSIGNED_MESSAGE)).toBeVisible();
  await expect(findCard(page, 'Dementia care')).toContainText('2 positions');
  expect(await getTapCount()).toBe(2);
  expect(await countScheduledServices(fixture.provider)).toBe(2);
});

test('open services are filtered by dates, place and qualification', async ({
  page,
  fixture,
}) => {
  await createOpenServices(fixture);
  await openApp(page, fixture, fixture.provider);
  const cards = findCard(page, /€/);

  await findButton(page, 'Near').click();
  await findField(page, 'City or postal code').fill('utrecht');
  await checkScreen(page, 'open-services-near');
  await findButton(page, 'Apply').click();
  await expect(cards).toHaveText([/Dementia care/, /Location follows/]);

  await findButton(page, 'Dates').click();
  await checkScreen(page, 'open-services-dates');
  await page.getByRole('radio', {name: 'Next week'}).click();
  await expect(cards).toHaveText([/Location follows/]);

  await findButton(page, 'Dates: Next week').click();
  await findField(page, 'From').fill(date);
  await findField(page, 'Until').fill('2026-11-12');
  await findButton(page, 'Apply').click();
  await expect(cards).toHaveText([/Dementia care/]);

  await findButton(page, 'Qualification').click();
  await checkScreen(page, 'open-services-qualification');
  await page.getByRole('radio', {name: 'Care assistant'}).click();
  await expect(findText(page, 'No open services match')).toBeVisible();
  await checkScreen(page, 'open-services-empty');
  await findButton(page, 'Clear filters').click();
  await expect(cards).toHaveCount(5);
});

test('of two providers who claim at the same time, one is told that the service was just taken', async ({
  page,
  createPage,
  fixture,
}) => {
  const providers = [
    fixture.provider,
    await createProvider(fixture.coordinator),
  ];
  const [service] = await requestServices(fixture.admin, fixture.departmentA, {
    date,
  });
  const pages = [page, await createPage()];
  // Both claims are held until both are sent, so neither page hears of the other's first.
  const heldRoutes = [];
  const holdClaim = route =>
    heldRoutes.push(route) === pages.length &&
    Promise.all(heldRoutes.map(held => held.continue()));
  for (const [index, providerPage] of pages.entries()) {
    await providerPage.route('**/claim', holdClaim);
    await openApp(providerPage, fixture, providers[index]);
    await findCard(providerPage, 'Dementia care').click();
  }

  await Promise.all(
    pages.map(providerPage => findButton(providerPage, 'Claim').click()),
  );

  const readProviderId = async () =>
    (await fixture.admin.get(`/services/${service.id}`)).providerId;
  await expect.poll(readProviderId).not.toBeNull();
  const [winnerPage, loserPage] =
    (await readProviderId()) === providers[0].id ? pages : pages.toReversed();
  await expect(findText(winnerPage, ASSIGNED_MESSAGE)).toBeVisible();
  await expect(findText(loserPage, TAKEN_MESSAGE)).toBeVisible();
  await findButton(loserPage, 'Back to open services').click();
  await expect(findText(loserPage, 'No open services')).toBeVisible();
});

test('a provider whose open service is taken meanwhile claims another position', async ({
  page,
  fixture,
}) => {
  const otherProvider = await createProvider(fixture.coordinator);
  const [service] = await requestServices(fixture.admin, fixture.departmentA, {
    date,
    workerCount: 3,
  });
  await openApp(page, fixture, fixture.provider);
  await findCard(page, 'Dementia care').click();
  await expect(findButton(page, 'Claim')).toBeEnabled();

  await claimService(otherProvider, service);

  await expect(findText(page, TAKEN_MESSAGE)).toBeVisible();
  await checkScreen(page, 'service-taken');
  await findButton(page, 'Claim another position').click();
  await expect(findText(page, ASSIGNED_MESSAGE)).toBeVisible();
  expect(await countScheduledServices(fixture.provider)).toBe(1);
});

test('a service that was taken and has reopened can be claimed', async ({
  page,
  fixture,
}) => {
  const otherProvider = await createProvider(fixture.coordinator);
  const [service] = await requestServices(fixture.admin, fixture.departmentB, {
    date,
  });
  await openApp(page, fixture, fixture.provider, `/services/${service.id}`);
  await expect(findButton(page, 'Claim')).toBeEnabled();
  const claimed = await claimService(otherProvider, service);
  await findButton(page, 'Back to open services').click();
  await expect(findText(page, 'No open services')).toBeVisible();

  await applyAction(otherProvider, 'withdraw', claimed);
  await findCard(page, 'Hospice').click();
  await findButton(page, 'Claim').click();

  await expect(findText(page, ASSIGNED_MESSAGE)).toBeVisible();
});

test('an overlapping claim is refused with the service that it overlaps', async ({
  page,
  fixture,
}) => {
  const {admin, departmentA, departmentB, provider} = fixture;
  const [assigned] = await requestServices(admin, departmentA, {
    date,
    start: '08:00',
    end: '16:00',
  });
  await requestServices(admin, departmentB, {
    date,
    start: '14:00',
    end: '20:00',
  });
  await claimService(provider, assigned);
  await openApp(page, fixture, provider);

  await findCard(page, 'Overlaps').click();
  await findButton(page, 'Claim').click();

  await expect(
    findText(page, 'This overlaps your service on Tue 10 Nov, 08:00–16:00.'),
  ).toBeVisible();
  expect(await countScheduledServices(provider)).toBe(1);
});

test('a provider accepts one offer and declines another', async ({
  page,
  fixture,
}) => {
  const {admin, client, departmentA, provider} = fixture;
  const preferredProviderId = provider.id;
  await requestServices(admin, departmentA, {date, preferredProviderId});
  await requestServices(client, null, {
    date: '2026-11-20',
    preferredProviderId,
  });
  await openApp(page, fixture, provider);

  await findCard(page, 'Private client').click();
  await expect(findText(page, 'Reply by Tue 06:00')).toBeVisible();
  await checkScreen(page, 'service-offer');
  await findButton(page, 'Accept').click();
  await expect(findText(page, ASSIGNED_MESSAGE)).toBeVisible();
  await findCard(page, 'Dementia care').click();
  await findButton(page, 'Decline').click();

  await expect(findText(page, 'You declined the offer.')).toBeVisible();
  await expect(findText(page, '1 matches your qualifications')).toBeVisible();
  await expect(findText(page, 'Offered to you')).toHaveCount(0);
  expect(await countScheduledServices(provider)).toBe(1);
});

test('a provider withdraws before the start, and can only call after it', async ({
  page,
  fixture,
}) => {
  const {client, provider} = fixture;
  const services = await requestServices(client, null, {
    date,
    repeat: {weekdays: [2, 3], until: '2026-11-11'},
    notes: 'The key is with the neighbour at number 20.',
  });
  const [started, upcoming] = await Promise.all(
    services.map(service => claimService(provider, service)),
  );
  await fixture.setClock('2026-11-10T08:00');

  await openApp(page, fixture, provider, `/services/${upcoming.id}`);
  await expect(findText(page, 'Kerkstraat 18, 3991 KL Houten')).toBeVisible();
  await checkScreen(page, 'service-assigned');
  await findButton(page, 'Withdraw').click();
  await checkScreen(page, 'service-withdraw');
  await findButton(page.getByRole('dialog'), 'Withdraw').click();
  await expect(findCard(page, 'Private client')).toBeVisible();

  await openApp(page, fixture, provider, `/services/${started.id}`);
  await expect(findButton(page, 'Call')).toBeEnabled();
  await expect(findButton(page, 'Submit hours')).toBeEnabled();
  await expect(findButton(page, 'Withdraw')).toHaveCount(0);
  await checkScreen(page, 'service-started');

  await applyAction(client, 'cancel', started, {
    reason: 'Admitted to hospital',
  });
  await expect(findText(page, 'This service was cancelled')).toBeVisible();
  await expect(findText(page, /Kerkstraat|neighbour|hospital/)).toHaveCount(0);
});

test('offline, a service opens from the cached list with Claim disabled', async ({
  page,
  context,
  fixture,
}) => {
  await requestServices(fixture.admin, fixture.departmentA, {date});
  await openApp(page, fixture, fixture.provider);
  await expect(findCard(page, 'Dementia care')).toBeVisible();

  await context.setOffline(true);
  await findCard(page, 'Dementia care').click();

  await expect(findText(page, 'Lindenlaan 12, 3581 CD Utrecht')).toBeVisible();
  await expect(findText(page, /Last updated 0[56]:\d\d/)).toBeVisible();
  await expect(findButton(page, 'Claim')).toBeDisabled();
  await checkScreen(page, 'service-offline');
  await context.setOffline(false);
  await expect(findButton(page, 'Claim')).toBeEnabled();
});

test('a link to an unavailable service leads back to the list', async ({
  page,
  fixture,
}) => {
  await openApp(page, fixture, fixture.provider, '/services/unknown');

  await expect(
    findText(page, 'This service is no longer available'),
  ).toBeVisible();
  await checkScreen(page, 'service-unavailable');
  await findButton(page, 'Go back').click();

  await expect(findText(page, 'No open services')).toBeVisible();
});

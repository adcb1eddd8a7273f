import {join} from 'node:path';
import {build} from 'vite';
import {claimService, requestServices} from '../dev/builders.js';
import {
  findButton,
  findField,
  findText,
  openApp,
  openTab,
} from './support/actions.js';
import {expect, test} from './support/test.js';

const PROJECT_DIRECTORY = join(import.meta.dirname, '..');

test.describe.configure({mode: 'default'});
test.use({
  serverOptions: {config: {webDirectory: join(PROJECT_DIRECTORY, 'dist/dev')}},
});
test.beforeAll(() =>
  build({
    configFile: join(PROJECT_DIRECTORY, 'dev/vite.config.js'),
    logLevel: 'error',
  }),
);

test('a refused calendar permission is explained, and the app keeps working', async ({
  page,
  fixture,
}) => {
  const [service] = await requestServices(fixture.admin, fixture.departmentA, {
    date: '2026-11-10',
  });
  await claimService(fixture.provider, service);
  await openApp(page, fixture, fixture.provider, `/services/${service.id}`);
  await findText(page, 'Dev tools').click();
  await findField(page, 'Calendar permission').uncheck();

  await findButton(page, 'Add to calendar').click();
  await expect(findText(page, 'Calendar access is off')).toBeVisible();
  await findButton(page, 'Not now').click();
  await findButton(page, 'Back').click();
  await openTab(page, 'Schedule');
  await page.getByRole('button', {name: 'Dementia care'}).click();

  await findButton(page, 'Add to calendar').click();
  await findButton(page, 'Open settings').click();
  await findButton(page, 'Add to calendar').click();
  await findButton(page, 'Add to calendar').click();
  await expect(page.getByRole('alert')).toContainText('already');
  await expect(findText(page, '1 calendar event')).toBeVisible();
});

test('the dev toolbar resets the data, switches login and goes offline', async ({
  page,
  emptyFixture,
}) => {
  await openApp(page, emptyFixture, null);
  await findText(page, 'Dev tools').click();
  const code = findText(page, /First coordinator’s code: \w{4}-/);

  await findButton(page, 'Reset to empty').click();
  await expect(code).toBeVisible();
  await findButton(page, 'Reset to sample data').click();
  await expect(code).toBeHidden({timeout: 60_000});
  await findButton(page, 'Care provider').click();
  await expect(findText(page, 'Offered to you')).toBeVisible();
  await findButton(page, 'Agency coordinator').click();
  await expect(page.getByRole('heading', {name: 'CRM'})).toBeVisible();

  await findField(page, 'Offline').check();
  await expect(findText(page, 'You are offline.')).toBeVisible();
  await page.reload();
  await findText(page, 'Dev tools').click();
  await expect(findField(page, 'Offline')).toBeChecked();
});

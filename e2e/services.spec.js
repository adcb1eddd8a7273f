import {requestServices} from '../dev/builders.js';
import {findButton, findText, openApp, signIn} from './support/actions.js';
import {checkScreen} from './support/checkScreen.js';
import {expect, test} from './support/test.js';

test('a provider signs in and claims an open service', async ({
  page,
  fixture,
}) => {
  await requestServices(fixture.admin, fixture.departmentA, {
    date: '2026-11-10',
  });
  await openApp(page, fixture, null);
  await signIn(page, fixture.provider.email);
  await checkScreen(page, 'open-services');

  await page.getByRole('button', {name: 'Dementia care'}).click();
  await checkScreen(page, 'service-detail');
  await findButton(page, 'Claim').click();

  await expect(findText(page, 'No open services')).toBeVisible();
  expect((await fixture.provider.get('/schedule')).items).toHaveLength(1);
});

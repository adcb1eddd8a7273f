/** Writes the README's images to docs/screenshots, from the browser build and the sample data. */
import {join} from 'node:path';
import {chromium, expect} from '@playwright/test';
import {createApiClient, createHttpTransport} from '../dev/apiClient.js';
import {LOGINS, PASSWORD} from '../dev/logins.js';
import {startDevServer} from '../dev/server/startDevServer.js';
import {openApp} from '../e2e/support/actions.js';
import {
  DESKTOP_VIEWPORT,
  LAUNCH_OPTIONS,
  PHONE_VIEWPORT,
} from '../e2e/support/browser.js';

const PROJECT_DIRECTORY = join(import.meta.dirname, '..');
const LAYOUT_DELAY_MS = 1500;

const devServer = await startDevServer({
  seed: true,
  now: Date.parse('2027-01-15T11:42+01:00'),
  config: {webDirectory: join(PROJECT_DIRECTORY, 'dist/web')},
});
const api = createApiClient(createHttpTransport(devServer.url));

async function signIn({email}) {
  const {token} = await api.post('/auth/login', {email, password: PASSWORD});
  return api.cloneWithToken(token);
}

const provider = await signIn(LOGINS.provider);
const admin = await signIn(LOGINS.admin);
const [invoice] = (await provider.get('/invoices')).items;
const browser = await chromium.launch(LAUNCH_OPTIONS);

for (const [name, account, path, viewport = PHONE_VIEWPORT] of [
  ['new-request', admin, '/new-request'],
  ['open-services', provider, '/open-services'],
  ['schedule', provider, '/schedule'],
  ['invoice', provider, `/invoices/${invoice.id}`],
  ['planning', admin, '/planning', DESKTOP_VIEWPORT],
]) {
  const page = await browser.newPage({viewport});
  await openApp(page, devServer, account, path);
  await page.getByRole('main').waitFor();
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
  if (name === 'new-request') {
    await page.getByRole('button', {name: 'Hospice · Day'}).click();
  }
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({
    path: join(PROJECT_DIRECTORY, `docs/screenshots/${name}.png`),
  });
  await page.close();
}
await browser.close();
await devServer.close();

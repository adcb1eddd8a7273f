import {join, relative} from 'node:path';
import {build, normalizePath} from 'vite';
import {findButton} from './support/actions.js';
import {
  MAX_SCRIPT_SIZE_KB,
  measureScriptSize,
} from './support/measureScriptSize.js';
import {expect, test} from './support/test.js';

const PROJECT_DIRECTORY = join(import.meta.dirname, '..');

test('the JavaScript of the production build is within its size budget', () => {
  const sizeKb = measureScriptSize(join(PROJECT_DIRECTORY, 'dist/web'));

  expect(sizeKb).toBeGreaterThan(0);
  expect(sizeKb).toBeLessThanOrEqual(MAX_SCRIPT_SIZE_KB);
});

test('the production build holds no module from dev/', async () => {
  const {output} = await build({
    logLevel: 'silent',
    build: {outDir: test.info().outputPath()},
  });

  const directories = output
    .flatMap(file => file.moduleIds ?? [])
    .map(id => normalizePath(relative(PROJECT_DIRECTORY, id)).split('/')[0]);
  expect(directories).toEqual(expect.arrayContaining(['domain', 'src', 'web']));
  expect(directories).not.toContain('dev');
});

test('assets are compressed and cached for a year, and the page and the service worker are revalidated', async ({
  request,
  emptyFixture: {url},
}) => {
  const readHeaders = async path => (await request.get(url + path)).headers();
  const html = await (await request.get(`${url}/app/`)).text();

  for (const extension of ['js', 'css', 'ttf']) {
    const [path] = html.match(`/app/assets/[\\w-]+\\.${extension}`);
    expect(await readHeaders(path), path).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'public, max-age=31536000, immutable',
      vary: expect.stringMatching(/accept-encoding/i),
    });
  }
  for (const path of ['/app/', '/app/schedule', '/app/sw.js']) {
    expect(await readHeaders(path), path).toMatchObject({
      'cache-control': 'public, max-age=0',
    });
  }
});

test('the splash stays until the icon font has loaded', async ({
  page,
  emptyFixture: {url},
}) => {
  let fontRoute;
  await page.route(/MaterialDesignIcons.*\.ttf/, route => (fontRoute = route));
  const splash = page.getByRole('img', {name: 'Curashift'});

  await page.goto(`${url}/app/`, {waitUntil: 'commit'});
  await expect(findButton(page, 'Sign in')).toBeAttached();
  await expect(splash).toBeVisible();

  await fontRoute.continue();
  await expect(splash).toBeHidden();
});

test('the app opens when its fonts fail to load', async ({
  page,
  emptyFixture: {url},
}) => {
  await page.route(/\.ttf$/, route => route.abort());

  await page.goto(`${url}/app/`);

  await expect(findButton(page, 'Sign in')).toBeVisible();
  await expect(page.getByRole('img', {name: 'Curashift'})).toBeHidden();
});

import {requestServices} from '../dev/builders.js';
import {findButton, findText, openApp} from './support/actions.js';
import {chooseOption, findOption, findSendButton} from './support/requests.js';
import {startTapCounter} from './support/startTapCounter.js';
import {expect, test} from './support/test.js';

const chooseHospice = page => chooseOption(page, 'Where', 'Hospice');
const NEXT_DAY_SHIFT = {
  departmentName: 'Hospice',
  date: '2026-11-10',
  start: '07:00',
  end: '15:00',
};

const JOBS = [
  {
    title: 'repeating a recent request for its next occurrence',
    maxTapCount: 3,
    fillForm: page => findButton(page, 'Dementia care · Evening · 2').click(),
    expectedCount: 2,
    expectedLast: {
      departmentName: 'Dementia care',
      date: '2026-11-09',
      start: '15:00',
    },
  },
  {
    title: 'a department request for the next day shift',
    maxTapCount: 6,
    fillForm: chooseHospice,
    expectedCount: 1,
    expectedLast: NEXT_DAY_SHIFT,
  },
  {
    title: 'a department request for 3 workers',
    maxTapCount: 8,
    fillForm: async page => {
      await chooseHospice(page);
      await findButton(page, 'More workers').click({clickCount: 2});
    },
    expectedCount: 3,
    expectedLast: NEXT_DAY_SHIFT,
  },
  {
    title: 'requesting Friday and Saturday nights for 6 weeks',
    maxTapCount: 10,
    fillForm: async page => {
      await chooseHospice(page);
      await findOption(page, 'Night').click();
      await page.getByRole('checkbox', {name: 'Friday'}).click();
      await page.getByRole('checkbox', {name: 'Saturday'}).click();
      await findOption(page, '6 weeks').click();
    },
    expectedCount: 12,
    expectedLast: {
      departmentName: 'Hospice',
      date: '2026-12-19',
      start: '23:00',
      end: '07:00',
    },
  },
];

test.use({serverOptions: {now: '2026-11-09T12:00:00+01:00'}});

for (const {
  title,
  maxTapCount,
  fillForm,
  expectedCount,
  expectedLast,
} of JOBS) {
  test(`${title} takes at most ${maxTapCount} taps`, async ({
    page,
    fixture,
  }) => {
    const {admin, departmentA} = fixture;
    await requestServices(admin, departmentA, {
      date: '2027-01-04',
      start: '15:00',
      end: '23:00',
      workerCount: 2,
    });
    await openApp(page, fixture, admin);
    const getTapCount = await startTapCounter(page);

    await findButton(page, 'New request').click();
    await fillForm(page);
    await findSendButton(page).click();

    await expect(findText(page, /services? requested\./)).toBeVisible();
    const tapCount = await getTapCount();
    expect(tapCount).toBeGreaterThanOrEqual(3);
    expect(tapCount).toBeLessThanOrEqual(maxTapCount);
    const {items} = await admin.get('/services?to=2026-12-31');
    expect(items).toHaveLength(expectedCount);
    expect(items.at(-1)).toMatchObject({
      ...expectedLast,
      qualification: 'Nurse',
    });
  });
}

import { expect, test, type Page } from '@playwright/test';
import { getColors } from '../../src/theme/colors';
import { openApp, pressControl, restartApp } from '../browser/previewPage';

const TODAY_CELL = /21 March 2027, Today/;

/** Starts the app, then turns on airplane mode. Returns a list that receives every later request. */
async function openOffline(
  page: Page,
  query?: Parameters<typeof openApp>[1],
): Promise<string[]> {
  await openApp(page, query);
  // The preview loads its fonts on first use. A phone has them in the app.
  await page.evaluate(() =>
    Promise.all(Array.from(document.fonts, font => font.load())),
  );
  const requestedUrls: string[] = [];
  page.on('request', request => requestedUrls.push(request.url()));
  await page.context().setOffline(true);
  return requestedUrls;
}

function toCssColor(hexColor: string): string {
  const channels = [1, 3, 5].map(offset =>
    parseInt(hexColor.slice(offset, offset + 2), 16),
  );
  return `rgb(${channels.join(', ')})`;
}

function getCells(page: Page, name: RegExp) {
  return page.getByRole('button', { name });
}

function getVisibleText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .first();
}

async function pickDate(
  page: Page,
  fieldName: RegExp,
  date: string,
): Promise<void> {
  await pressControl(page, fieldName);
  await page.locator('input[type=date]').last().fill(date);
}

async function addPeriod(page: Page, startDate: string): Promise<void> {
  await pressControl(page, 'Add a period');
  await pickDate(page, /^Start date/, startDate);
  await pressControl(page, 'Save');
}

async function editHappyEntry(page: Page): Promise<void> {
  await pressControl(page, /^Happy,/);
  await pressControl(page, 'Calendar', 'tab');
  await pressControl(page, TODAY_CELL);
  await pressControl(page, /^Happy · 3 of 5/);
  await pressControl(page, /^Elated,/, 'radio');
  await page.getByRole('textbox', { name: 'Note' }).fill('walk helped');
  await pressControl(page, 'Save');
}

test('1. empty app', async ({ page }) => {
  await openApp(page, { scenario: 'fresh' });
  await pressControl(page, 'Get started');
  await expect(getVisibleText(page, 'Phase unknown')).toBeVisible();
  await expect(getVisibleText(page, 'Needs 3 periods')).toBeVisible();

  await pressControl(page, 'Calendar', 'tab');
  await expect(getCells(page, /\d March 2027(, Today)?$/)).toHaveCount(31);

  await pressControl(page, 'Statistics', 'tab');
  await expect(getVisibleText(page, 'Not enough data yet.')).toBeVisible();
});

test.describe('12. offline use', () => {
  let requestedUrls: string[];

  test.afterEach(() => expect(requestedUrls).toEqual([]));

  test('2. one-tap anger', async ({ page }) => {
    requestedUrls = await openOffline(page);
    await pressControl(page, /^Angry,/);
    await expect(getVisibleText(page, 'Angry, saved')).toBeVisible();

    await pressControl(page, 'Calendar', 'tab');
    const fills = await getCells(page, TODAY_CELL).evaluate(cell =>
      Array.from(
        cell.querySelectorAll('div'),
        element => getComputedStyle(element).backgroundColor,
      ),
    );
    expect(fills).toContain(toCssColor(getColors('coral', 'light').anger2));
  });

  test('3. edit a mood entry', async ({ page }) => {
    requestedUrls = await openOffline(page);
    await editHappyEntry(page);
    await expect(
      page.getByRole('button', { name: /Elated · 5 of 5.*walk helped/ }),
    ).toBeVisible();
  });

  test('4. delete a mood entry', async ({ page }) => {
    requestedUrls = await openOffline(page);
    await editHappyEntry(page);
    await pressControl(page, /^Elated · 5 of 5/);
    await pressControl(page, 'Delete mood');
    await pressControl(page, 'Delete');
    await expect(
      getVisibleText(page, 'No moods logged this day.'),
    ).toBeVisible();

    await pressControl(page, 'Back');
    await expect(getCells(page, /21 March 2027, Today$/)).toBeVisible();
  });

  test('5. prediction threshold', async ({ page }) => {
    requestedUrls = await openOffline(page);
    await pressControl(page, 'Periods');
    await addPeriod(page, '2027-01-01');
    await addPeriod(page, '2027-01-29');
    await addPeriod(page, '2027-02-26');
    await expect(getVisibleText(page, '28 days')).toBeVisible();
    await expect(getVisibleText(page, 'Next period: 26 March')).toBeVisible();

    await pressControl(page, 'Back');
    await expect(getVisibleText(page, 'PMS')).toBeVisible();
  });

  test('6. PMS phase', async ({ page }) => {
    requestedUrls = await openOffline(page, { scenario: 'threePeriods' });
    await expect(page.getByLabel(/PMS.*5 days until period/)).toBeVisible();

    await pressControl(page, 'Calendar', 'tab');
    await expect(getCells(page, /March 2027.*PMS/)).toHaveText([
      '19',
      '20',
      '21',
      '22',
      '23',
      '24',
      '25',
    ]);
  });

  test('7. period validation', async ({ page }) => {
    requestedUrls = await openOffline(page);
    await pressControl(page, 'Periods');
    await pressControl(page, 'Add a period');
    await pickDate(page, /^Start date/, '2027-03-10');
    await pickDate(page, /^End date/, '2027-03-08');
    await pressControl(page, 'Save');
    await expect(page.getByRole('alert')).toContainText(
      'The end is before the start',
    );

    await pressControl(page, 'Back');
    await pressControl(page, 'Discard');
    await expect(getVisibleText(page, 'No periods yet')).toBeVisible();
  });

  test('8. symptom severity', async ({ page }) => {
    requestedUrls = await openOffline(page);
    await page.getByRole('button', { name: /^Bloating:/ }).dblclick();
    await expect(
      page.getByRole('button', { name: 'Bloating: Moderate' }),
    ).toBeVisible();

    await pressControl(page, 'Statistics', 'tab');
    await expect(
      page.getByLabel(/Bloating: 1 day\. Mild: 0, moderate: 1/),
    ).toBeVisible();
  });
});

test('9. share card options', async ({ page }) => {
  async function shareCard(): Promise<number[] | undefined> {
    await pressControl(page, 'Share');
    const bytesHandle = await page.waitForFunction(() => {
      const file = window.ebbnotePreview.adapters.shareSheet.sharedFiles.pop();
      return file && Array.from(file.bytes);
    });
    return bytesHandle.jsonValue();
  }

  await openApp(page, { scenario: 'threePeriods' });
  await pressControl(page, /^Angry,/);
  await pressControl(page, 'Share');
  await expect(getVisibleText(page, 'Feeling angry')).toBeVisible();
  const pngBeforeAnySymptom = await shareCard();
  await pressControl(page, 'Back');
  await pressControl(page, /^Bloating:/);
  await pressControl(page, 'Share');
  await expect(getVisibleText(page, 'Bloating · mild')).toBeVisible();
  expect(await shareCard()).not.toEqual(pngBeforeAnySymptom);

  await pressControl(page, 'Symptoms', 'switch');

  expect(await shareCard()).toEqual(pngBeforeAnySymptom);
});

test('10. reminder permission denied', async ({ page }) => {
  await openApp(page, { notifications: 'denied' });
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, /^Reminders/);
  await pressControl(page, 'Add reminder');
  await pressControl(page, 'Save');

  await expect(
    page.getByRole('switch', { name: /^Reminder at 21:00/ }),
  ).not.toBeChecked();
  await expect(
    page.getByRole('button', { name: 'Open system settings' }),
  ).toBeVisible();
});

test('11. theme and dark mode', async ({ page }) => {
  const { accent, accentStrong } = getColors('lavender', 'dark');

  async function expectLavenderInDarkMode(): Promise<void> {
    await pressControl(page, 'Today', 'tab');
    await expect(page.getByRole('button', { name: 'Add a mood' })).toHaveCSS(
      'background-color',
      toCssColor(accent),
    );
    await pressControl(page, 'Share');
    await expect(getVisibleText(page, 'note')).toHaveCSS(
      'color',
      toCssColor(accentStrong),
    );
  }

  await openApp(page);
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Lavender', 'radio');
  await pressControl(page, 'Dark', 'radio');
  await expectLavenderInDarkMode();

  await restartApp(page);
  await expectLavenderInDarkMode();
});

test('a new user’s three periods give a prediction that survives a reload', async ({
  page,
}) => {
  await openApp(page, { scenario: 'fresh' });
  await pressControl(page, 'Get started');
  await pressControl(page, 'Log your period to see phases');
  await pickDate(page, /^Period 1 start/, '2027-02-26');
  await pressControl(page, /^Period 2 start/);
  await pressControl(page, 'Use 29 January');
  await pressControl(page, /^Period 3 start/);
  await pressControl(page, 'Use 1 January');
  await pressControl(page, 'Save');

  await restartApp(page);

  await expect(page.getByLabel(/PMS.*5 days until period/)).toBeVisible();
});

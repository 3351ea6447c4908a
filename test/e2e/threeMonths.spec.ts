import { expect, test, type Page } from '@playwright/test';
import { listDates } from '../../src/domain/date';
import { DOUBLE_TAP_MILLISECONDS } from '../../src/hooks/useSinglePress';
import {
  collectConsoleProblems,
  openApp,
  pressControl,
  TIME_ZONE,
} from '../browser/previewPage';

const PATTERN_SENTENCE =
  'Anger was higher in the week before your period in 3 of 3 cycles.';

/** Leaves the app and returns to it at the local date and time `now`. */
async function resumeApp(
  page: Page,
  now: string,
  timeZone = TIME_ZONE,
): Promise<void> {
  await page.evaluate(
    device => {
      const { appLifecycle, clock } = window.ebbnotePreview.adapters;
      appLifecycle.setState('background');
      clock.setTimeZone(device.timeZone);
      clock.setNow(device.now);
      appLifecycle.setState('active');
    },
    { now, timeZone },
  );
}

async function pressControls(
  page: Page,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) {
    await pressControl(page, name);
  }
}

/** The button ignores a press that follows another one at the speed of a double tap. */
async function pressPeriodButton(page: Page, name: string): Promise<void> {
  await pressControl(page, name);
  await page.waitForTimeout(DOUBLE_TAP_MILLISECONDS);
}

async function logMoodDaily(
  page: Page,
  mood: RegExp,
  startDate: string,
  endDate: string,
): Promise<void> {
  for (const date of listDates({ startDate, endDate })) {
    await resumeApp(page, `${date}T20:00`);
    await pressControl(page, mood);
  }
}

async function expectText(page: Page, text: string | RegExp): Promise<void> {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
}

function countCycleNotifications(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      window.ebbnotePreview.adapters.notifier.scheduled.filter(
        ({ instant }) => instant !== undefined,
      ).length,
  );
}

function listSharedPaths(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    window.ebbnotePreview.adapters.shareSheet.sharedFiles.map(
      ({ path }) => path,
    ),
  );
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('three months from a fresh install end in a pattern that survives a restore', async ({
  page,
}, testInfo) => {
  const consoleProblems = collectConsoleProblems(page);
  await openApp(page, { scenario: 'fresh', now: '2027-01-10T20:00' });

  await test.step('three earlier periods give a prediction', async () => {
    await pressControls(page, 'Get started', 'Log your period to see phases');
    await pressControl(page, /^Period 1 start/);
    await page.locator('input[type=date]').fill('2026-12-18');
    await pressControls(page, /^Period 2 start/, 'Use 20 November');
    await pressControls(page, /^Period 3 start/, 'Use 23 October');
    await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport();
    await pressControl(page, 'Save');
    await expectText(page, /^Likely between 13.* and 17 January/);
  });

  await test.step('the check-in starts with a reminder', async () => {
    await pressControl(page, 'Start with a reminder');
    await pressControl(page, /^Low mood: 5/, 'radio');
    await pressControl(page, 'Done');
    await expectText(page, '1 of 12 rated');
  });

  await test.step('a new day opens Today at the top', async () => {
    await page.getByText('No symptoms today').scrollIntoViewIfNeeded();
    await resumeApp(page, '2027-01-11T08:00');
    await expect(
      page.getByRole('img', { name: /^PMS, 4 days/ }),
    ).toBeInViewport({ ratio: 1 });
  });

  await test.step('a cycle reminder covers the days before the period', async () => {
    await pressControl(page, 'Settings', 'tab');
    await pressControls(page, /^Reminders/, 'Add reminder');
    await pressControl(page, 'Before my period', 'radio');
    await pressControls(page, 'Save', 'Back');
    await pressControl(page, 'Today', 'tab');
    await expect.poll(() => countCycleNotifications(page)).toBe(4);
  });

  await test.step('a late period is logged and its end is forgotten', async () => {
    await logMoodDaily(page, /^Furious,/, '2027-01-11', '2027-01-14');
    await resumeApp(page, '2027-01-18T09:00');
    await expectText(page, 'Period late by 3 days');
    await pressPeriodButton(page, 'Period started');
    await logMoodDaily(page, /^Happy,/, '2027-01-22', '2027-01-25');
    await resumeApp(page, '2027-02-03T09:00');
    await pressControl(page, 'It ended on 22 January');
  });

  await test.step('Day Detail moves the start', async () => {
    await pressControl(page, 'Calendar', 'tab');
    await pressControls(
      page,
      'Previous month',
      /^Sunday, 17 January/,
      'Mark as period start',
      'Move its start to 17 January',
    );
    await expectText(page, 'First day of period');
    await pressControl(page, 'Back');
    await pressControl(page, 'Today', 'tab');
  });

  await test.step('a start keeps its date after westward travel', async () => {
    await logMoodDaily(page, /^Angry,/, '2027-02-10', '2027-02-13');
    await resumeApp(page, '2027-02-14T05:00');
    await pressPeriodButton(page, 'Period started');
    await resumeApp(page, '2027-02-13T22:00', 'America/Los_Angeles');
    await pressPeriodButton(page, 'Edit period');
    await expectText(page, '14 February 2027');
    await pressControl(page, 'Back');
    await resumeApp(page, '2027-02-18T09:00');
    await pressPeriodButton(page, 'Period ended');
    await logMoodDaily(page, /^Happy,/, '2027-02-19', '2027-02-22');
  });

  await test.step('the card is shared on a bad day', async () => {
    await logMoodDaily(page, /^Angry,/, '2027-03-10', '2027-03-13');
    await pressControl(page, 'Share');
    await expectText(page, 'Feeling angry');
    await pressControl(page, 'Share');
    await expect
      .poll(() => listSharedPaths(page))
      .toContainEqual(expect.stringMatching(/2027-03-13\.png$/));
    await pressControl(page, 'Back');
  });

  await test.step('the third cycle completes the pattern and the report', async () => {
    await resumeApp(page, '2027-03-15T09:00');
    await pressPeriodButton(page, 'Period started');
    await resumeApp(page, '2027-03-19T09:00');
    await pressPeriodButton(page, 'Period ended');
    await logMoodDaily(page, /^Happy,/, '2027-03-20', '2027-03-23');
    await resumeApp(page, '2027-04-10T09:00');
    await pressControl(page, 'Statistics', 'tab');
    await expectText(page, PATTERN_SENTENCE);
    await pressControls(
      page,
      /^Your pattern/,
      /^Report for your doctor/,
      'Share PDF',
    );
    await expect
      .poll(() => listSharedPaths(page))
      .toContainEqual(expect.stringMatching(/\.pdf$/));
    await pressControls(page, 'Back', 'Back');
  });

  await test.step('the lock hides the diary until it is unlocked', async () => {
    await pressControl(page, 'Settings', 'tab');
    await pressControl(page, /^App lock/, 'switch');
    await expectText(page, /^App lock is on/);
    await page.evaluate(() => {
      window.ebbnotePreview.adapters.authenticator.result = 'cancelled';
    });
    await resumeApp(page, '2027-04-10T12:00');
    await expectText(page, 'Your diary is locked');
    await page.evaluate(() => {
      window.ebbnotePreview.adapters.authenticator.result = 'authenticated';
    });
    await pressControl(page, 'Unlock');
  });

  await test.step('a backup restores the diary after delete-all', async () => {
    const backupPath = testInfo.outputPath('backup.json');
    const download = page.waitForEvent('download');
    await pressControls(
      page,
      /^Delete all data/,
      'Export all data',
      'Save backup',
    );
    await (await download).saveAs(backupPath);
    await pressControl(page, 'Back');
    await page.getByRole('textbox').fill('delete');
    const fileChooser = page.waitForEvent('filechooser');
    await pressControls(
      page,
      'Delete everything',
      'Restore or import a diary',
      'Choose a file',
    );
    await (await fileChooser).setFiles(backupPath);
    await pressControls(page, 'Restore', 'Done');
    await pressControl(page, 'Statistics', 'tab');
    await expectText(page, PATTERN_SENTENCE);
    await expect.poll(() => countCycleNotifications(page)).toBe(3);
  });

  expect(consoleProblems).toEqual([]);
});

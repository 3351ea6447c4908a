import { StyleSheet } from 'react-native';
import { getColors } from '../../src/theme';
import { createPeriod } from '../support/createPeriods';
import {
  enterText,
  getButton,
  pickDateTime,
  pressControl,
  renderApp,
  screen,
} from '../support/renderApp';

const TWO_PERIODS = [createPeriod('2027-01-01'), createPeriod('2027-01-29')];

const TODAY_CELL = /March 21, 2027, Today/;

/** Returns the day numbers of the visible calendar cells whose label matches `pattern`. */
function listMarkedDays(pattern) {
  return screen
    .queryAllByRole('button', { name: /^\w+day, \w+ \d+, 2027/ })
    .map(cell => cell.props.accessibilityLabel)
    .filter(label => pattern.test(label))
    .map(label => Number(label.match(/\d+/)[0]));
}

function hasFill(element, color) {
  return (
    element.findAll(
      node => StyleSheet.flatten(node.props.style)?.backgroundColor === color,
    ).length > 0
  );
}

async function openTodayDetail() {
  await pressControl('Calendar', 'tab');
  await pressControl(TODAY_CELL);
}

async function openNewPeriod(startDate) {
  await pressControl('Periods');
  await pressControl('Add a period');
  await pressControl(/^Start date/);
  await pickDateTime(startDate);
}

async function checkOneTapAnger() {
  await renderApp();
  await pressControl(/^Angry,/);
  expect(screen.getByText('Angry, saved')).toBeOnTheScreen();

  await pressControl('Calendar', 'tab');
  const cell = getButton(TODAY_CELL);
  expect(hasFill(cell, getColors('coral', 'light').anger2)).toBe(true);
}

async function checkMoodEdit() {
  await renderApp();
  await pressControl(/^Happy,/);
  await openTodayDetail();

  await pressControl(/^Happy · 3 of 5/);
  await pressControl(/^Elated,/, 'radio');
  await enterText('Note', 'walk helped');
  await pressControl('Save');

  expect(getButton('Elated · 5 of 5')).toHaveTextContent(/walk helped/);
}

async function checkMoodDeletion() {
  await checkMoodEdit();

  await pressControl(/^Elated · 5 of 5/);
  await pressControl('Delete mood');
  await pressControl('Delete');

  expect(screen.getByText('No moods logged this day.')).toBeOnTheScreen();
  await pressControl('Back');
  expect(listMarkedDays(/Today/)).toEqual([21]);
  expect(listMarkedDays(/happiness/)).toEqual([]);
}

async function checkPredictionThreshold() {
  await renderApp({ diary: { periods: TWO_PERIODS } });
  expect(screen.getByText('Phase unknown')).toBeOnTheScreen();

  await openNewPeriod('2027-02-26');
  await pressControl('Save');

  expect(screen.getByText('28 days')).toBeOnTheScreen();
  expect(screen.getByText('Next period: March 26')).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen.getByText('PMS')).toBeOnTheScreen();
}

async function checkPmsPhase() {
  await renderApp({ scenario: 'threePeriods' });
  expect(screen.getByLabelText(/PMS.*5 days until period/)).toBeOnTheScreen();

  await pressControl('Calendar', 'tab');
  expect(listMarkedDays(/PMS/)).toEqual([19, 20, 21, 22, 23, 24, 25]);
}

async function checkPeriodValidation() {
  const { readDiary } = await renderApp();
  await openNewPeriod('2027-03-10');
  await pressControl(/^End date/);
  await pickDateTime('2027-03-08');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /The end is before the start/,
  );
  expect((await readDiary()).periods).toEqual([]);
}

async function checkSymptomSeverity() {
  const { readDiary } = await renderApp();
  await pressControl(/^Bloating:/);
  await pressControl(/^Bloating:/);
  expect((await readDiary()).symptomEntries).toMatchObject([
    { symptom: 'bloating', severity: 'moderate' },
  ]);

  await pressControl('Statistics', 'tab');
  expect(
    screen.getByLabelText(
      /Bloating: 1 day\. Mild: 0, moderate: 1, severe: 0\./,
    ),
  ).toBeOnTheScreen();
}

const OFFLINE_CHECKS = [
  ['2. one tap saves anger and shades today’s cell', checkOneTapAnger],
  ['3. an edited mood shows its new level and note', checkMoodEdit],
  ['4. a deleted mood leaves Day Detail and the calendar', checkMoodDeletion],
  ['5. the third period starts the prediction', checkPredictionThreshold],
  ['6. 21 March is PMS, and 19 to 25 March are tinted', checkPmsPhase],
  ['7. an end before the start is refused', checkPeriodValidation],
  ['8. two taps save moderate, counted once', checkSymptomSeverity],
];

test('1. a fresh install has no phase, no marks and no statistics', async () => {
  await renderApp({ scenario: null });
  await pressControl('Get started');
  expect(screen.getByText('Phase unknown')).toBeOnTheScreen();
  expect(screen.getByText('Needs 3 periods')).toBeOnTheScreen();

  await pressControl('Calendar', 'tab');
  expect(listMarkedDays(/2027(, Today)?$/)).toHaveLength(31);

  await pressControl('Statistics', 'tab');
  expect(screen.getByText('Not enough data yet.')).toBeOnTheScreen();
});

test.each(OFFLINE_CHECKS)('%s', (_title, expectCheckPasses) =>
  expectCheckPasses(),
);

test('9. with symptoms off, the shared card has the phase and the mood only', async () => {
  const { adapters } = await renderApp({ scenario: 'threePeriods' });
  await pressControl(/^Angry,/);
  await pressControl(/^Bloating:/);
  await pressControl('Share');

  await pressControl('Symptoms', 'switch');
  await pressControl('Share');

  const [{ text: capturedText }] = adapters.shareSheet.sharedFiles;
  expect(capturedText).toMatch(/PMS[^]*Feeling angry/);
  expect(capturedText).not.toContain('Bloating');
});

test('10. without permission, a reminder is saved disabled and a banner links to settings', async () => {
  const { adapters, readDiary } = await renderApp({ notifications: 'denied' });
  await pressControl('Settings', 'tab');
  await pressControl(/^Reminders/);
  await pressControl('Add reminder');
  await pressControl(/^Time/);
  await pickDateTime('21:00');
  await pressControl('Save');
  expect((await readDiary()).reminders).toMatchObject([
    { time: '21:00', enabled: false },
  ]);

  await pressControl('Open system settings');
  expect(adapters.links.systemSettingsOpenCount).toBe(1);
});

test('11. lavender and dark mode apply at once and survive a restart', async () => {
  const { accent, accentStrong, text } = getColors('lavender', 'dark');

  async function expectLavenderInDarkMode() {
    for (const name of ['Settings', 'Statistics', 'Calendar', 'Today']) {
      await pressControl(name, 'tab');
      expect(screen.getByRole('heading', { name })).toHaveStyle({
        color: text,
      });
    }
    expect(getButton('Add a mood')).toHaveStyle({
      backgroundColor: accent,
    });
    await pressControl('Share');
    expect(screen.getAllByText('note')[0]).toHaveStyle({ color: accentStrong });
  }

  const { restartApp } = await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl('Lavender', 'radio');
  await pressControl('Dark', 'radio');
  await expectLavenderInDarkMode();

  await restartApp();
  await expectLavenderInDarkMode();
});

describe('12. offline', () => {
  const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
  const originalApis = NETWORK_APIS.map(name => [name, globalThis[name]]);

  afterEach(() => Object.assign(globalThis, Object.fromEntries(originalApis)));

  test.each(OFFLINE_CHECKS)(
    '%s, with no network call',
    async (_title, expectCheckPasses) => {
      const callNetwork = jest.fn(() => {
        throw new Error('The device is in airplane mode');
      });
      NETWORK_APIS.forEach(name => (globalThis[name] = callNetwork));

      await expectCheckPasses();

      expect(callNetwork).not.toHaveBeenCalled();
    },
  );
});

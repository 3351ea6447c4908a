import { parseWidgetTimeline } from '../../src/domain/widget';
import thai from '../../src/i18n/catalogs/th.json';
import {
  enterText,
  pickDate,
  pressControl,
  pressControls,
  renderApp,
  screen,
} from '../support/renderApp';

async function chooseLanguage(languageName, options = {}) {
  const app = await renderApp({ scenario: 'threePeriods', ...options });
  await pressControls('Settings', /^Language/, languageName);
  return app;
}

function readWidgetHeadline({ widgetHost }) {
  return parseWidgetTimeline(widgetHost.timelineJson).entries[0].headline;
}

describe('a language override', () => {
  test('is stored', async () => {
    const { readDiary } = await chooseLanguage('日本語');
    expect((await readDiary()).settings.language).toBe('ja');
  });

  test('changes the visible text at once', async () => {
    await chooseLanguage('Deutsch');
    expect(screen.getByRole('heading', { name: 'Sprache' })).toBeOnTheScreen();
  });

  test('changes the widget at once', async () => {
    const { adapters } = await chooseLanguage('Deutsch');
    expect(readWidgetHeadline(adapters)).toBe('5 Tage');
  });

  test('survives a restart', async () => {
    const { restartApp } = await chooseLanguage('Deutsch');
    await restartApp();
    expect(screen.getByRole('tab', { name: 'Heute' })).toBeSelected();
  });

  test('is removed by "Same as phone"', async () => {
    const { readDiary } = await chooseLanguage(/Same as phone/, {
      diary: { settings: { language: 'en' } },
    });
    expect((await readDiary()).settings.language).toBeNull();
  });
});

test('Thai shows the year 2570 and stores 2027', async () => {
  const { readDiary } = await renderApp({ locale: 'th-TH' });
  await pressControls(
    thai.shell.tabs.Settings,
    new RegExp(`^${thai.settings.treatments}`),
    thai.treatments.add,
  );
  await enterText(thai.treatments.name, 'Calcium');

  await pickDate(thai.treatments.startDate, '2027-02-26');
  expect(screen.getByText('26 กุมภาพันธ์ 2570')).toBeOnTheScreen();

  await pressControl(thai.common.actions.save);
  expect((await readDiary()).treatments).toMatchObject([
    { startDate: '2027-02-26' },
  ]);
});

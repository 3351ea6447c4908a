import { fireEvent } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  createDayNote,
  createMoodEntry,
  createSymptomEntry,
} from '../support/createEntries';
import {
  advanceTimers,
  renderApp,
  screen,
  swipePager,
  within,
} from '../support/renderApp';

const getButton = name => screen.getByRole('button', { name });
const queryButton = name => screen.queryByRole('button', { name });

async function openCalendar(options) {
  const app = await renderApp(options);
  await app.user.press(screen.getByRole('tab', { name: 'Calendar' }));
  return app;
}

async function openJournal(options) {
  const app = await openCalendar(options);
  await app.user.press(screen.getByRole('radio', { name: 'Journal' }));
  return app;
}

function getCellLabels(options) {
  return screen
    .getAllByLabelText(/^\w+day, \w+ \d+, \d{4}/, options)
    .map(cell => cell.props.accessibilityLabel);
}

function listMarkedDays(mark) {
  return getCellLabels()
    .filter(label => label.split(', ').includes(mark))
    .map(label => Number(label.match(/\d+/)[0]));
}

function expectMonth(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('the month view', () => {
  it('marks only today in an empty diary', async () => {
    await openCalendar();
    expect(getCellLabels().filter(label => !label.endsWith('2027'))).toEqual([
      'Sunday, March 21, 2027, Today',
    ]);
  });

  it.each([
    ['Period day', [1, 2]],
    ['PMS', [19, 20, 21, 22, 23, 24, 25]],
    ['Predicted period day', [26, 27, 28, 29, 30]],
  ])('marks "%s" after three periods', async (mark, expectedDays) => {
    await openCalendar({ scenario: 'threePeriods' });
    expect(listMarkedDays(mark)).toEqual(expectedDays);
  });

  it('reads a cell as a sentence with all its marks', async () => {
    await openCalendar({
      scenario: 'threePeriods',
      diary: {
        moodEntries: [
          createMoodEntry({ kind: 'anger', level: 3 }),
          createMoodEntry({ kind: 'anger', level: 1 }),
          createMoodEntry({ kind: 'happiness', level: 2 }),
        ],
        symptomEntries: [createSymptomEntry()],
      },
    });
    expect(getCellLabels()).toContain(
      'Sunday, March 21, 2027, Today, PMS, Strongest anger: Furious, Strongest happiness: Glad, 1 symptom',
    );
  });

  it('shows a mood that was logged on another tab', async () => {
    const { user } = await openCalendar();
    await user.press(screen.getByRole('tab', { name: 'Today' }));
    await user.press(getButton(/^Angry, /));
    await user.press(screen.getByRole('tab', { name: 'Calendar' }));
    expect(listMarkedDays('Strongest anger: Angry')).toEqual([21]);
  });

  it('opens the day that is tapped', async () => {
    const { user } = await openCalendar();
    await user.press(getButton(/March 10, 2027/));
    expect(
      screen.getByRole('heading', { name: 'Wednesday, March 10' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Previous month', 'February 2027'],
    ['Next month', 'April 2027'],
  ])('pages with "%s"', async (buttonName, expectedMonth) => {
    const { user } = await openCalendar();
    await user.press(getButton(buttonName));
    expectMonth(expectedMonth);
  });

  it('pages with a swipe', async () => {
    await openCalendar();
    await swipePager('previous');
    expect(getCellLabels()[0]).toBe('Monday, February 1, 2027');
  });

  it('jumps back to today', async () => {
    const { user } = await openCalendar();
    await swipePager('next');
    await swipePager('next');
    await user.press(getButton('Back to today'));
    expectMonth('March 2027');
    expect(queryButton('Back to today')).toBeNull();
  });

  it('renders three months of ten years and exposes one', async () => {
    await openCalendar({ scenario: 'tenYears' });
    expect(getCellLabels({ includeHiddenElements: true })).toHaveLength(
      28 + 31 + 30,
    );
    expect(getCellLabels()).toHaveLength(31);
  });

  it('moves to the new month at midnight', async () => {
    const { advanceTime } = await openCalendar({ now: '2027-03-31T23:59' });
    await advanceTime(2 * 60_000);
    expectMonth('April 2027');
  });

  it.each([
    [{ locale: 'en-US' }, 'Sun'],
    [{ locale: 'en-GB' }, 'Mon'],
    [{ locale: 'en-GB', diary: { settings: { firstWeekday: 6 } } }, 'Sat'],
  ])('with %j starts the week on %s', async (options, expectedLabel) => {
    await openCalendar(options);
    const [firstLabel] = screen.getAllByText(/^(Mon|Sat|Sun)$/, {
      includeHiddenElements: true,
    });
    expect(firstLabel).toHaveTextContent(expectedLabel);
  });
});

describe('the Periods row', () => {
  it('names the next predicted start', async () => {
    await openCalendar({ scenario: 'threePeriods' });
    expect(getButton(/28-day cycle · next on March 26/)).toBeOnTheScreen();
  });

  it('does not call a past date the next period', async () => {
    const app = await openCalendar({ scenario: 'threePeriods' });
    await app.sendToBackground();
    app.adapters.clock.setNow('2027-03-28T09:00');
    await app.returnToForeground();
    expect(getButton(/Period late by 2 days/)).toBeOnTheScreen();
  });

  it('opens Periods', async () => {
    const { user } = await openCalendar();
    await user.press(getButton(/Add your periods/));
    expect(screen.getByRole('heading', { name: 'Periods' })).toBeOnTheScreen();
  });
});

describe('the journal', () => {
  const diary = {
    moodEntries: [
      createMoodEntry({ note: 'Coffee at the café' }),
      createMoodEntry({ date: '2026-12-24', kind: 'anger', note: 'Traffic' }),
    ],
    symptomEntries: [createSymptomEntry({ date: '2027-03-10' })],
    dayNotes: [createDayNote({ date: '2027-03-20', text: 'Slept well' })],
  };
  const listDayTitles = () =>
    screen
      .queryAllByRole('button')
      .flatMap(button =>
        within(button).queryAllByText(/^(Today|Yesterday|\w+day, .*)$/),
      )
      .map(text => text.props.children);

  async function searchNotes(user, text) {
    await user.type(screen.getByLabelText('Search notes'), text);
  }

  it('offers to write the first entry', async () => {
    const { user } = await openJournal();
    await user.press(getButton('Write your first entry'));
    expect(screen.getByRole('heading', { name: 'New mood' })).toBeOnTheScreen();
  });

  it('lists the days of a diary without periods, newest first', async () => {
    await openJournal({ diary });
    expect(listDayTitles()).toEqual([
      'Today',
      'Yesterday',
      'Wednesday, March 10',
      'Thursday, December 24, 2026',
    ]);
  });

  it('searches notes without case or accents', async () => {
    const { user } = await openJournal({ diary });
    await searchNotes(user, 'CAFE');
    expect(listDayTitles()).toEqual(['Today']);
  });

  it('filters by mood', async () => {
    const { user } = await openJournal({ diary });
    await user.press(screen.getByRole('radio', { name: 'Anger' }));
    expect(listDayTitles()).toEqual(['Thursday, December 24, 2026']);
  });

  it('filters by symptom', async () => {
    const { user } = await openJournal({ diary });
    await user.press(screen.getByRole('radio', { name: 'Symptom' }));
    await user.press(await screen.findByRole('radio', { name: 'Headache' }));
    await advanceTimers(1000);
    expect(listDayTitles()).toEqual(['Wednesday, March 10']);
  });

  it('offers all entries again when nothing matches', async () => {
    const { user } = await openJournal({ diary });
    await searchNotes(user, '%');
    await user.press(getButton('Show all entries'));
    expect(listDayTitles()).toHaveLength(4);
  });

  it('shows an edited note on return from the editor', async () => {
    const { user } = await openJournal({ diary });
    await user.press(getButton(/Traffic/));
    await user.type(screen.getByLabelText('Note'), ' jam');
    await user.press(getButton('Save'));
    expect(await screen.findByText('Traffic jam')).toBeOnTheScreen();
  });

  it('loads ten years one page at a time', async () => {
    await openJournal({ scenario: 'tenYears' });
    const getList = () => screen.UNSAFE_getByType(FlatList);
    expect(getList().props.data).toHaveLength(30);
    fireEvent(getList(), 'endReached');
    await advanceTimers();
    expect(getList().props.data).toHaveLength(60);
  });
});

test('the calendar returns to the current month on a new day', async () => {
  const { user, advanceTime } = await openCalendar();
  await user.press(getButton('Previous month'));

  await advanceTime(24 * 60 * 60 * 1000);

  expect(screen.getByRole('heading', { name: 'March 2027' })).toBeVisible();
});

test.each([
  ['No symptoms this day', { symptomFreeDays: [{ date: '2027-03-20' }] }],
  [
    '1 of 12 rated',
    {
      checkInRatings: [
        {
          date: '2027-03-20',
          item: 'lowMood',
          rating: 5,
          enteredDate: '2027-03-20',
        },
      ],
    },
  ],
])('the journal lists a day with only "%s"', async (expectedText, diary) => {
  await openJournal({ diary });

  expect(screen.getByText(expectedText)).toBeVisible();
});

import { act, fireEvent } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import {
  createDayNote,
  createMoodEntry,
  createSymptomEntry,
} from '../support/createEntries';
import {
  advanceTimers,
  getButton,
  pressControl,
  queryButton,
  renderApp,
  screen,
  swipePager,
  within,
} from '../support/renderApp';

async function openCalendar(options) {
  const app = await renderApp(options);
  await pressControl('Calendar', 'tab');
  return app;
}

async function openJournal(options) {
  const app = await openCalendar(options);
  await pressControl('Journal', 'radio');
  return app;
}

function listCellLabels(options) {
  return screen
    .getAllByLabelText(/^\w+day, \w+ \d+, \d{4}/, options)
    .map(cell => cell.props.accessibilityLabel);
}

function listMarkedDays(mark) {
  return listCellLabels()
    .filter(label => label.split(', ').includes(mark))
    .map(label => Number(label.match(/\d+/)[0]));
}

function expectMonth(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('the month view', () => {
  test('marks only today in an empty diary', async () => {
    await openCalendar();
    expect(listCellLabels().filter(label => !label.endsWith('2027'))).toEqual([
      'Sunday, March 21, 2027, Today',
    ]);
  });

  test.each([
    ['Period day', [1, 2]],
    ['PMS', [19, 20, 21, 22, 23, 24, 25]],
    ['Predicted period day', [26, 27, 28, 29, 30]],
  ])('marks "%s" after three periods', async (mark, expectedDays) => {
    await openCalendar({ scenario: 'threePeriods' });
    expect(listMarkedDays(mark)).toEqual(expectedDays);
  });

  test('reads a cell as a sentence with all its marks', async () => {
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
    expect(listCellLabels()).toContain(
      'Sunday, March 21, 2027, Today, PMS, Strongest anger: Furious, Strongest happiness: Glad, 1 symptom',
    );
  });

  test('shows a mood that was logged on another tab', async () => {
    await openCalendar();
    await pressControl('Today', 'tab');
    await pressControl(/^Angry, /);
    await pressControl('Calendar', 'tab');
    expect(listMarkedDays('Strongest anger: Angry')).toEqual([21]);
  });

  test('opens the day that is tapped', async () => {
    await openCalendar();
    await pressControl(/March 10, 2027/);
    expect(
      screen.getByRole('heading', { name: 'Wednesday, March 10' }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Previous month', 'February 2027'],
    ['Next month', 'April 2027'],
  ])('pages with "%s"', async (buttonName, expectedMonth) => {
    await openCalendar();
    await pressControl(buttonName);
    expectMonth(expectedMonth);
  });

  test('pages with a swipe', async () => {
    await openCalendar();
    await swipePager('previous');
    expect(listCellLabels()[0]).toBe('Monday, February 1, 2027');
  });

  test('jumps back to today', async () => {
    await openCalendar();
    await swipePager('next');
    await swipePager('next');
    await pressControl('Back to today');
    expectMonth('March 2027');
    expect(queryButton('Back to today')).toBeNull();
  });

  test('renders three months of ten years and exposes one', async () => {
    await openCalendar({ scenario: 'tenYears' });
    expect(listCellLabels({ includeHiddenElements: true })).toHaveLength(
      28 + 31 + 30,
    );
    expect(listCellLabels()).toHaveLength(31);
  });

  test('moves to the new month at midnight', async () => {
    const { advanceTime } = await openCalendar({ now: '2027-03-31T23:59' });
    await advanceTime(2 * 60_000);
    expectMonth('April 2027');
  });

  test.each([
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
  test('names the next predicted start', async () => {
    await openCalendar({ scenario: 'threePeriods' });
    expect(getButton(/28-day cycle · next on March 26/)).toBeOnTheScreen();
  });

  test('does not call a past date the next period', async () => {
    const app = await openCalendar({ scenario: 'threePeriods' });
    await app.sendToBackground();
    app.adapters.clock.setNow('2027-03-28T09:00');
    await app.returnToForeground();
    expect(getButton(/Period late by 2 days/)).toBeOnTheScreen();
  });

  test('opens Periods', async () => {
    await openCalendar();
    await pressControl(/Add your periods/);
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

  test('offers to write the first entry', async () => {
    await openJournal();
    await pressControl('Write your first entry');
    expect(screen.getByRole('heading', { name: 'New mood' })).toBeOnTheScreen();
  });

  test('lists the days of a diary without periods, newest first', async () => {
    await openJournal({ diary });
    expect(listDayTitles()).toEqual([
      'Today',
      'Yesterday',
      'Wednesday, March 10',
      'Thursday, December 24, 2026',
    ]);
  });

  test('searches notes without case or accents', async () => {
    const { user } = await openJournal({ diary });
    await searchNotes(user, 'CAFE');
    expect(listDayTitles()).toEqual(['Today']);
  });

  test('filters by mood', async () => {
    await openJournal({ diary });
    await pressControl('Anger', 'radio');
    expect(listDayTitles()).toEqual(['Thursday, December 24, 2026']);
  });

  test('filters by symptom', async () => {
    const { user } = await openJournal({ diary });
    await pressControl('Symptom', 'radio');
    await user.press(await screen.findByRole('radio', { name: 'Headache' }));
    await advanceTimers(1000);
    expect(listDayTitles()).toEqual(['Wednesday, March 10']);
  });

  test('offers all entries again when nothing matches', async () => {
    const { user } = await openJournal({ diary });
    await searchNotes(user, '%');
    await pressControl('Show all entries');
    expect(listDayTitles()).toHaveLength(4);
  });

  test('clears the search field when all entries are shown again', async () => {
    const { user } = await openJournal({ diary });
    await searchNotes(user, '%');
    await pressControl('Show all entries');
    expect(screen.getByLabelText('Search notes')).toHaveDisplayValue('');
  });

  test('keeps a pending search when the list reaches its end', async () => {
    await openJournal({ scenario: 'sixMonths' });
    const { onEndReached } = screen.UNSAFE_getByType(FlatList).props;

    await act(async () => {
      fireEvent.changeText(screen.getByLabelText('Search notes'), 'walk');
      onEndReached();
    });

    expect(screen.getByLabelText('Search notes')).toHaveDisplayValue('walk');
  });

  test('shows an edited note on return from the editor', async () => {
    const { user } = await openJournal({ diary });
    await pressControl(/Traffic/);
    await user.type(screen.getByLabelText('Note'), ' jam');
    await pressControl('Save');
    expect(await screen.findByText('Traffic jam')).toBeOnTheScreen();
  });

  test('loads ten years one page at a time', async () => {
    await openJournal({ scenario: 'tenYears' });
    const getList = () => screen.UNSAFE_getByType(FlatList);
    expect(getList().props.data).toHaveLength(30);
    fireEvent(getList(), 'endReached');
    await advanceTimers();
    expect(getList().props.data).toHaveLength(60);
  });
});

test('the calendar returns to the current month on a new day', async () => {
  const { advanceTime } = await openCalendar();
  await pressControl('Previous month');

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

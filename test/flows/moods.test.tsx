import { createMoodEntry } from '../support/createEntries';
import {
  advanceTimers,
  enterText,
  expectNoWriteError,
  pickDateTime,
  pressControl,
  renderApp,
  screen,
} from '../support/renderApp';

const MINUTE_MILLISECONDS = 60_000;
/** The row on Today that names the latest mood and its time. */
const ENTRY_ROW_NAME = / at \d/;

describe('one-tap moods', () => {
  test('Undo removes the entry', async () => {
    const { readDiary } = await renderApp();
    await pressControl(/^Angry,/);
    await pressControl('Undo');
    expect((await readDiary()).moodEntries).toEqual([]);
  });

  test('Add note edits the entry that was just saved', async () => {
    const { readDiary } = await renderApp();
    await pressControl(/^Glad,/);
    await pressControl('Add note');
    await enterText('Note', 'Sun on the balcony');
    await pressControl('Save');
    expect((await readDiary()).moodEntries).toMatchObject([
      { kind: 'happiness', level: 2, note: 'Sun on the balcony' },
    ]);
  });

  test('a failed write shows an error instead of the confirmation', async () => {
    const { adapters } = await renderApp();
    adapters.disk.isFull = true;
    await pressControl(/^Angry,/);
    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.queryByText('Angry, saved')).toBeNull();
  });

  test('the toast times out', async () => {
    await renderApp();
    await pressControl(/^Angry,/);
    await advanceTimers(10_000);
    expect(screen.queryByText('Angry, saved')).toBeNull();
  });

  test('the toast has no timeout while a screen reader is on', async () => {
    const { adapters, changeDevice } = await renderApp();
    await changeDevice(() =>
      adapters.accessibility.setState({ isScreenReaderEnabled: true }),
    );
    await pressControl(/^Angry,/);
    await advanceTimers(MINUTE_MILLISECONDS);
    expect(screen.getByText('Angry, saved')).toBeOnTheScreen();
  });
});

describe('local days', () => {
  test.each([
    'America/Los_Angeles',
    'Europe/Berlin',
    'Asia/Tokyo',
    'Pacific/Kiritimati',
  ])(
    'entries at 23:30 and 00:30 in %s fall on consecutive days',
    async timeZone => {
      const { advanceTime, readDiary } = await renderApp({
        now: '2027-03-21T23:30',
        timeZone,
      });
      await pressControl(/^Angry,/);
      await advanceTime(60 * MINUTE_MILLISECONDS);
      await pressControl(/^Happy,/);
      expect((await readDiary()).moodEntries.map(entry => entry.date)).toEqual([
        '2027-03-21',
        '2027-03-22',
      ]);
    },
  );

  test('resuming the next morning shows the new day', async () => {
    const { adapters, sendToBackground, returnToForeground } =
      await renderApp();
    await sendToBackground();
    adapters.clock.setNow('2027-03-22T07:30');
    await returnToForeground();
    expect(screen.getByText('Monday, March 22')).toBeOnTheScreen();
  });

  test('a symptom tap reads the clock even before the screen has refreshed', async () => {
    const { adapters, readDiary } = await renderApp();
    adapters.clock.setNow('2027-03-22T00:00');
    await pressControl(/^Acne:/);
    expect((await readDiary()).symptomEntries).toMatchObject([
      { date: '2027-03-22' },
    ]);
  });

  test('editing a note after travel keeps the entry’s day and time', async () => {
    const { adapters, readDiary } = await renderApp({
      now: '2027-03-21T00:30',
    });
    await pressControl(/^Angry,/);
    const [{ date, recordedAt, utcOffsetMinutes }] = (await readDiary())
      .moodEntries;
    await pressControl(ENTRY_ROW_NAME);

    adapters.clock.setTimeZone('America/Los_Angeles');
    await enterText('Note', 'Jet lag');
    await pressControl('Save');

    expect((await readDiary()).moodEntries).toMatchObject([
      { date, recordedAt, utcOffsetMinutes, note: 'Jet lag' },
    ]);
  });

  test('before 04:00 Today links to yesterday', async () => {
    await renderApp({ now: '2027-03-22T03:59' });
    await pressControl(/Log for yesterday/);
    expect(
      screen.getByRole('heading', { name: 'Sunday, March 21' }),
    ).toBeOnTheScreen();
  });

  test('the link to yesterday disappears at 04:00', async () => {
    const { advanceTime } = await renderApp({ now: '2027-03-22T03:59' });
    await advanceTime(MINUTE_MILLISECONDS);
    expect(screen.queryByText('Log for yesterday')).toBeNull();
  });
});

describe('mood editor', () => {
  async function openNewMood() {
    const app = await renderApp();
    await pressControl('Add a mood');
    await pressControl(/^Furious,/, 'radio');
    return app;
  }

  test('a new entry needs a mood', async () => {
    await renderApp();
    await pressControl('Add a mood');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Choose how you felt/);
  });

  test('an entry can be dated back', async () => {
    const { readDiary } = await openNewMood();
    await pressControl(/^Date:/);
    await pickDateTime('2027-03-18');
    await pressControl('Save');
    expect((await readDiary()).moodEntries).toMatchObject([
      { date: '2027-03-18', kind: 'anger', level: 3 },
    ]);
  });

  test('a time in the future is refused', async () => {
    const { readDiary } = await openNewMood();
    await pressControl(/^Time:/);
    await pickDateTime('18:00');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/hasn’t come yet/);
    expect((await readDiary()).moodEntries).toEqual([]);
  });

  test('a note over 500 characters is refused with the excess', async () => {
    const { readDiary } = await openNewMood();
    await enterText('Note', 'a'.repeat(503));
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Remove 3 characters/);
    expectNoWriteError();
    expect((await readDiary()).moodEntries).toEqual([]);
  });

  test('the limit counts an emoji as one character', async () => {
    const { readDiary } = await openNewMood();
    const note = '😤'.repeat(500);
    await enterText('Note', note);
    await pressControl('Save');
    expect((await readDiary()).moodEntries).toMatchObject([{ note }]);
  });

  test('a failed write keeps the typed note', async () => {
    const { adapters } = await openNewMood();
    await enterText('Note', 'Keep this');
    adapters.disk.isFull = true;
    await pressControl('Save');
    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Keep this');
  });

  test('choosing the saved mood again is not an edit', async () => {
    await renderApp({ diary: { moodEntries: [createMoodEntry()] } });
    await pressControl(ENTRY_ROW_NAME);
    await pressControl(/^Happy,/, 'radio');
    await pressControl('Back');
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test.each([
    { mood: 'Elated', expectedOrigin: 'user' },
    { mood: 'Happy', expectedOrigin: 'import' },
  ])(
    'an imported Happy entry saved as $mood has origin $expectedOrigin',
    async ({ mood, expectedOrigin }) => {
      const { readDiary } = await renderApp({
        diary: { moodEntries: [createMoodEntry({ origin: 'import' })] },
      });
      await pressControl(ENTRY_ROW_NAME);
      await pressControl(new RegExp(`^${mood},`), 'radio');
      await pressControl('Save');
      expect((await readDiary()).moodEntries).toMatchObject([
        { origin: expectedOrigin },
      ]);
    },
  );

  test('leaving an edited form asks first', async () => {
    await openNewMood();
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('discarding returns to the previous screen without saving', async () => {
    const { readDiary } = await openNewMood();
    await pressControl('Back');
    await pressControl('Discard');
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect((await readDiary()).moodEntries).toEqual([]);
  });
});

describe('the toast', () => {
  test('a press on its message dismisses it', async () => {
    const { user } = await renderApp();
    await pressControl(/^Happy,/);

    await user.press(screen.getByRole('status'));

    expect(screen.queryByRole('status')).toBeNull();
  });

  test('is gone after the app was in the background', async () => {
    const { sendToBackground, returnToForeground } = await renderApp();
    await pressControl(/^Happy,/);

    await sendToBackground();
    await returnToForeground();

    expect(screen.queryByRole('status')).toBeNull();
  });
});

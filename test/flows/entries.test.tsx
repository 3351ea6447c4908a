import { createMoodEntry } from '../support/createEntries';
import {
  advanceTimers,
  pickDateTime,
  renderApp,
  screen,
} from '../support/renderApp';

const MINUTE = 60_000;

const getButton = name => screen.getByRole('button', { name });

async function openLatestMood(user) {
  await user.press(getButton(/ at \d/));
}

describe('first launch', () => {
  test('the privacy note leads to Today and does not return after a restart', async () => {
    const { user, restartApp } = await renderApp({ scenario: null });
    expect(
      screen.getByText('Everything stays on this phone'),
    ).toBeOnTheScreen();

    await user.press(getButton('Get started'));
    await restartApp();

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('one-tap moods', () => {
  test('Undo removes the entry', async () => {
    const { user, readDiary } = await renderApp();
    await user.press(getButton(/^Angry,/));
    await user.press(getButton('Undo'));
    expect((await readDiary()).moodEntries).toEqual([]);
  });

  test('Add note edits the entry that was just saved', async () => {
    const { user, readDiary } = await renderApp();
    await user.press(getButton(/^Glad,/));
    await user.press(getButton('Add note'));
    await user.paste(screen.getByLabelText('Note'), 'Sun on the balcony');
    await user.press(getButton('Save'));
    expect((await readDiary()).moodEntries).toMatchObject([
      { kind: 'happiness', level: 2, note: 'Sun on the balcony' },
    ]);
  });

  test('a failed write shows an error instead of the confirmation', async () => {
    const { user, adapters } = await renderApp();
    adapters.disk.isFull = true;
    await user.press(getButton(/^Angry,/));
    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.queryByText('Angry, saved')).toBeNull();
  });

  test('the toast times out', async () => {
    const { user } = await renderApp();
    await user.press(getButton(/^Angry,/));
    await advanceTimers(10_000);
    expect(screen.queryByText('Angry, saved')).toBeNull();
  });

  test('the toast waits for a screen reader user', async () => {
    const { user, adapters, changeDevice } = await renderApp();
    await changeDevice(() =>
      adapters.accessibility.setState({ isScreenReaderEnabled: true }),
    );
    await user.press(getButton(/^Angry,/));
    await advanceTimers(MINUTE);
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
      const { user, advanceTime, readDiary } = await renderApp({
        now: '2027-03-21T23:30',
        timeZone,
      });
      await user.press(getButton(/^Angry,/));
      await advanceTime(60 * MINUTE);
      await user.press(getButton(/^Happy,/));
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
    const { user, adapters, readDiary } = await renderApp();
    adapters.clock.setNow('2027-03-22T00:00');
    await user.press(getButton(/^Acne:/));
    expect((await readDiary()).symptomEntries).toMatchObject([
      { date: '2027-03-22' },
    ]);
  });

  test('editing a note after travel keeps the entry’s day and time', async () => {
    const { user, adapters, readDiary } = await renderApp({
      now: '2027-03-21T00:30',
    });
    await user.press(getButton(/^Angry,/));
    const [{ date, recordedAt, utcOffsetMinutes }] = (await readDiary())
      .moodEntries;
    await openLatestMood(user);

    adapters.clock.setTimeZone('America/Los_Angeles');
    await user.paste(screen.getByLabelText('Note'), 'Jet lag');
    await user.press(getButton('Save'));

    expect((await readDiary()).moodEntries).toMatchObject([
      { date, recordedAt, utcOffsetMinutes, note: 'Jet lag' },
    ]);
  });

  test('a check-in stays reachable when travel puts its day ahead', async () => {
    const date = '2027-03-22';
    const { user } = await renderApp({
      diary: {
        checkInRatings: [{ date, item: 'sleep', rating: 4, enteredDate: date }],
      },
    });
    await user.press(screen.getByRole('tab', { name: 'Calendar' }));
    await user.press(getButton(/March 22/));
    expect(getButton(/check-in/i)).toBeOnTheScreen();
  });

  test('before 04:00 Today links to yesterday', async () => {
    const { user } = await renderApp({ now: '2027-03-22T03:59' });
    await user.press(getButton(/Log for yesterday/));
    expect(
      screen.getByRole('heading', { name: 'Sunday, March 21' }),
    ).toBeOnTheScreen();
  });

  test('the link to yesterday disappears at 04:00', async () => {
    const { advanceTime } = await renderApp({ now: '2027-03-22T03:59' });
    await advanceTime(MINUTE);
    expect(screen.queryByText('Log for yesterday')).toBeNull();
  });
});

describe('mood editor', () => {
  async function openNewMood() {
    const app = await renderApp();
    await app.user.press(getButton('Add a mood'));
    await app.user.press(screen.getByRole('radio', { name: /^Furious,/ }));
    return app;
  }

  test('a new entry needs a mood', async () => {
    const { user } = await renderApp();
    await user.press(getButton('Add a mood'));
    await user.press(getButton('Save'));
    expect(screen.getByRole('alert')).toHaveTextContent(/Choose how you felt/);
  });

  test('an entry can be dated back', async () => {
    const { user, readDiary } = await openNewMood();
    await user.press(getButton(/^Date:/));
    await pickDateTime('2027-03-18');
    await user.press(getButton('Save'));
    expect((await readDiary()).moodEntries).toMatchObject([
      { date: '2027-03-18', kind: 'anger', level: 3 },
    ]);
  });

  test('a time in the future is refused', async () => {
    const { user, readDiary } = await openNewMood();
    await user.press(getButton(/^Time:/));
    await pickDateTime('18:00');
    await user.press(getButton('Save'));
    expect(screen.getByRole('alert')).toHaveTextContent(/hasn’t come yet/);
    expect((await readDiary()).moodEntries).toEqual([]);
  });

  test('a note over 500 characters is refused with the excess', async () => {
    const { user, readDiary } = await openNewMood();
    await user.paste(screen.getByLabelText('Note'), 'a'.repeat(503));
    await user.press(getButton('Save'));
    expect(screen.getByRole('alert')).toHaveTextContent(/Remove 3 characters/);
    expect((await readDiary()).moodEntries).toEqual([]);
  });

  test('the limit counts an emoji as one character', async () => {
    const { user, readDiary } = await openNewMood();
    const note = '😤'.repeat(500);
    await user.paste(screen.getByLabelText('Note'), note);
    await user.press(getButton('Save'));
    expect((await readDiary()).moodEntries).toMatchObject([{ note }]);
  });

  test('a failed write keeps the typed note', async () => {
    const { user, adapters } = await openNewMood();
    await user.paste(screen.getByLabelText('Note'), 'Keep this');
    adapters.disk.isFull = true;
    await user.press(getButton('Save'));
    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Keep this');
  });

  test('choosing the saved mood again is not an edit', async () => {
    const { user } = await renderApp({
      diary: { moodEntries: [createMoodEntry()] },
    });
    await openLatestMood(user);
    await user.press(screen.getByRole('radio', { name: /^Happy,/ }));
    await user.press(getButton('Back'));
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test.each([
    { mood: 'Elated', expectedOrigin: 'user' },
    { mood: 'Happy', expectedOrigin: 'import' },
  ])(
    'an imported Happy entry saved as $mood has origin $expectedOrigin',
    async ({ mood, expectedOrigin }) => {
      const { user, readDiary } = await renderApp({
        diary: { moodEntries: [createMoodEntry({ origin: 'import' })] },
      });
      await openLatestMood(user);
      await user.press(
        screen.getByRole('radio', { name: new RegExp(`^${mood},`) }),
      );
      await user.press(getButton('Save'));
      expect((await readDiary()).moodEntries).toMatchObject([
        { origin: expectedOrigin },
      ]);
    },
  );

  test('leaving an edited form asks first', async () => {
    const { user } = await openNewMood();
    await user.press(getButton('Back'));
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('discarding returns to the previous screen without saving', async () => {
    const { user, readDiary } = await openNewMood();
    await user.press(getButton('Back'));
    await user.press(getButton('Discard'));
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect((await readDiary()).moodEntries).toEqual([]);
  });
});

describe('symptoms', () => {
  test('taps step through every severity and back to none', async () => {
    const { user } = await renderApp();
    for (const severity of ['Mild', 'Moderate', 'Severe', 'Not logged']) {
      await user.press(getButton(/^Cramps:/));
      expect(getButton(`Cramps: ${severity}`)).toBeOnTheScreen();
    }
  });

  test('a long press clears a symptom', async () => {
    const { user, readDiary } = await renderApp();
    await user.press(getButton(/^Cramps:/));
    await user.longPress(getButton(/^Cramps:/), { duration: 600 });
    expect((await readDiary()).symptomEntries).toEqual([]);
  });

  test('"No symptoms today" marks the day', async () => {
    const { user, readDiary } = await renderApp();
    await user.press(
      screen.getByRole('checkbox', { name: /No symptoms today/ }),
    );
    expect((await readDiary()).symptomFreeDays).toEqual([
      { date: '2027-03-21' },
    ]);
  });

  test('logging a symptom clears the mark', async () => {
    const { user, readDiary } = await renderApp({
      diary: { symptomFreeDays: [{ date: '2027-03-21' }] },
    });
    await user.press(getButton(/^Nausea:/));
    expect((await readDiary()).symptomFreeDays).toEqual([]);
  });
});

describe('check-in', () => {
  const getRating = name => screen.getByRole('radio', { name });

  test('accepting the offer turns it on and adds a reminder', async () => {
    const { user, readDiary } = await renderApp({ notifications: 'granted' });
    await user.press(getButton('Start with a reminder'));
    await advanceTimers();
    expect(await readDiary()).toMatchObject({
      settings: { checkInEnabled: true },
      reminders: [{ time: '21:00', enabled: true }],
    });
  });

  test('a dismissed offer does not return', async () => {
    const { user, restartApp } = await renderApp();
    await user.press(getButton('Dismiss'));
    await restartApp();
    expect(screen.queryByText('Preparing for an appointment?')).toBeNull();
  });

  test('a rating is saved at once and skipped items stay missing', async () => {
    const { user, readDiary } = await renderApp();
    await user.press(getButton('Low or overwhelmed?'));
    await user.press(getRating(/^Low mood: 5/));
    expect((await readDiary()).checkInRatings).toEqual([
      {
        date: '2027-03-21',
        item: 'lowMood',
        rating: 5,
        enteredDate: '2027-03-21',
      },
    ]);
  });

  test('pressing the selected rating removes it', async () => {
    const { user, readDiary } = await renderApp();
    await user.press(getButton('Low or overwhelmed?'));
    await user.press(getRating(/^Low mood: 5/));
    await user.press(getRating(/^Low mood: 5/));
    expect((await readDiary()).checkInRatings).toEqual([]);
  });

  test('before 04:00 it rates yesterday', async () => {
    const { user, readDiary } = await renderApp({ now: '2027-03-22T01:00' });
    await user.press(getButton('Low or overwhelmed?'));
    await user.press(getRating(/^Anxiety: 2/));
    expect((await readDiary()).checkInRatings).toMatchObject([
      { date: '2027-03-21', enteredDate: '2027-03-22' },
    ]);
  });

  test('it takes the day note', async () => {
    const { user } = await renderApp();
    await user.press(getButton('Low or overwhelmed?'));
    await user.press(getButton(/Add a day note/));
    await user.paste(screen.getByLabelText('Day note'), 'Slept badly');
    await user.press(getButton('Save'));
    expect(screen.getByText('Slept badly')).toBeOnTheScreen();
  });
});

describe('Get help', () => {
  async function openHelp(locale = 'en-GB') {
    const app = await renderApp({ locale });
    await app.user.press(getButton('Get help'));
    return app;
  }

  test('a crisis line is dialed only on a tap', async () => {
    const { user, adapters } = await openHelp();
    expect(adapters.links.openedUrls).toEqual([]);
    await user.press(getButton(/^Call Samaritans/));
    expect(adapters.links.openedUrls).toEqual(['tel:116123']);
  });

  test('the user can choose another region', async () => {
    const { user } = await openHelp();
    await user.press(getButton(/Region/));
    await user.press(screen.getByRole('radio', { name: 'United States' }));
    await advanceTimers(1000);
    expect(getButton(/^Call 988/)).toBeOnTheScreen();
  });

  test('a region with no confirmed line says so', async () => {
    await openHelp('en-AQ');
    expect(screen.getByText(/no confirmed crisis line/)).toBeOnTheScreen();
  });

  test('the saved contact can be called', async () => {
    const { user, adapters } = await openHelp();
    await user.press(getButton('Write your plan'));
    await user.paste(screen.getByLabelText('Someone you trust'), 'Sam');
    await user.paste(
      screen.getByLabelText('Their phone number'),
      '+44 7700 900123',
    );
    await user.press(getButton('Save'));
    await user.press(getButton(/^Call Sam,/));
    expect(adapters.links.openedUrls).toEqual(['tel:+447700900123']);
  });
});

describe('the toast', () => {
  test('a press on its message dismisses it', async () => {
    const { user } = await renderApp();
    await user.press(getButton(/^Happy,/));

    await user.press(screen.getByRole('status'));

    expect(screen.queryByRole('status')).toBeNull();
  });

  test('is gone after the app was in the background', async () => {
    const { user, sendToBackground, returnToForeground } = await renderApp();
    await user.press(getButton(/^Happy,/));

    await sendToBackground();
    await returnToForeground();

    expect(screen.queryByRole('status')).toBeNull();
  });
});
